"""Builds Cycles materials from the presets of materials.ts. The socket names are those of Blender 3."""
from typing import Any

import bpy

SURFACE_ATTRIBUTE = 'surface'  # Per-vertex linear RGB, with roughness in the alpha channel.
COAT_ROUGHNESS = 0.09


def add_node(tree: bpy.types.NodeTree, node_type: str, inputs: dict[Any, Any]) -> bpy.types.Node:
    """Adds a node. `inputs` maps a socket name or index to a constant or to the output socket of another node."""
    node = tree.nodes.new(node_type)
    for key, value in inputs.items():
        if isinstance(value, bpy.types.NodeSocket):
            tree.links.new(value, node.inputs[key])
        else:
            node.inputs[key].default_value = value
    return node


def add_rim_tint(tree: bpy.types.NodeTree, color: bpy.types.NodeSocket, rim: dict[str, Any]) -> bpy.types.NodeSocket:
    """Blends `color` toward the rim color at grazing angles, as fuzz and wax bloom do."""
    facing = add_node(tree, 'ShaderNodeLayerWeight', {'Blend': 0.3}).outputs['Facing']
    weight = add_node(tree, 'ShaderNodeMapRange', {0: facing, 4: rim['weight']}).outputs[0]
    return add_node(tree, 'ShaderNodeMixRGB', {0: weight, 1: color, 2: [*rim['color'], 1]}).outputs[0]


def add_bump(tree: bpy.types.NodeTree, bump: dict[str, float]) -> bpy.types.NodeSocket:
    """Returns the normal tilted by vector noise, which takes one noise lookup where a Bump node takes three."""
    geometry = add_node(tree, 'ShaderNodeNewGeometry', {}).outputs
    noise_inputs = {'Vector': geometry['Position'], 'Scale': bump['frequency'], 'Detail': 0}
    noise = add_node(tree, 'ShaderNodeTexNoise', noise_inputs).outputs['Color']
    offset = add_node(tree, 'ShaderNodeVectorMath', {0: noise, 1: [-0.5] * 3})
    tilted = add_node(tree, 'ShaderNodeVectorMath', {0: offset.outputs[0], 1: [bump['slope']] * 3})
    tilted.operation = 'MULTIPLY_ADD'
    tree.links.new(geometry['Normal'], tilted.inputs[2])
    normalized = add_node(tree, 'ShaderNodeVectorMath', {0: tilted.outputs[0]})
    normalized.operation = 'NORMALIZE'
    return normalized.outputs[0]


def create_material(name: str, preset: dict[str, Any]) -> bpy.types.Material:
    material = bpy.data.materials.new(name)
    material.use_nodes = True
    material.cycles.sample_as_light = False
    tree = material.node_tree
    attribute = add_node(tree, 'ShaderNodeAttribute', {})
    attribute.attribute_name = SURFACE_ATTRIBUTE
    color = attribute.outputs['Color']
    if 'rim' in preset:
        color = add_rim_tint(tree, color, preset['rim'])
    inputs = {
        'Base Color': color,
        'Roughness': preset.get('roughness', attribute.outputs['Alpha']),
        'Specular': preset['specular'],
        'Clearcoat': preset.get('coat', 0),
        'Clearcoat Roughness': COAT_ROUGHNESS,
        'Transmission': preset.get('transmission', 0),
        'IOR': 1.35,
        'Emission': color if 'emission' in preset else (0, 0, 0, 1),
        'Emission Strength': preset.get('emission', 0),
    }
    if 'bump' in preset:
        inputs['Normal'] = add_bump(tree, preset['bump'])
    shader = add_node(tree, 'ShaderNodeBsdfPrincipled', inputs).outputs[0]
    if 'translucency' in preset:
        layer = add_node(tree, 'ShaderNodeBsdfTranslucent', {'Color': color}).outputs[0]
        shader = add_node(tree, 'ShaderNodeMixShader', {0: preset['translucency'], 1: shader, 2: layer}).outputs[0]
    tree.links.new(shader, tree.nodes['Material Output'].inputs['Surface'])
    return material
