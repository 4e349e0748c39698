"""Cycles driver. Reads scene.json and scene.bin in the given directory; writes image.raw and silhouette.raw there."""
import json
import sys
from pathlib import Path
from typing import Any

import bpy
import numpy as np

from blender.compositing import apply_tone_map, composite_over_shadow, unpremultiply_image
from blender.denoise import denoise_image
from blender.materials import SURFACE_ATTRIBUTE, add_node, create_material
from blender.studio import add_object, build_studio

Manifest = dict[str, Any]  # Written by pipeline/blender.ts.

FRAMING_VERTEX_STRIDE = 7
REMOTE_LOCATION = (0, 0, -1000)
SHADOW_SIZE = 72
SILHOUETTE_SAMPLE_COUNT = 1  # The mask is antialiased when it is downscaled.


def create_mesh(positions: np.ndarray, colors: np.ndarray, indices: np.ndarray) -> bpy.types.Mesh:
    triangle_count = len(indices) // 3
    mesh = bpy.data.meshes.new('part')
    mesh.vertices.add(len(positions) // 3)
    mesh.vertices.foreach_set('co', positions)
    mesh.loops.add(len(indices))
    mesh.loops.foreach_set('vertex_index', indices)
    mesh.polygons.add(triangle_count)
    mesh.polygons.foreach_set('loop_start', np.arange(0, len(indices), 3, dtype=np.uint32))
    mesh.polygons.foreach_set('loop_total', np.full(triangle_count, 3, np.uint32))
    mesh.polygons.foreach_set('use_smooth', np.ones(triangle_count, bool))
    mesh.attributes.new(SURFACE_ATTRIBUTE, 'FLOAT_COLOR', 'POINT').data.foreach_set('color', colors)
    return mesh


def add_part(mesh: bpy.types.Mesh) -> bpy.types.Object:
    # Cycles keeps the BVH of a mesh between passes only when it is instanced, so add a second, remote instance.
    add_object('instance', mesh).location = REMOTE_LOCATION
    return add_object('part', mesh)


def load_parts(manifest: Manifest, scene_directory: Path) -> tuple[list[bpy.types.Object], np.ndarray]:
    """Returns one object per mesh of `manifest`, and a subsample of their vertex positions."""
    materials = {name: create_material(name, preset) for name, preset in manifest['materials'].items()}
    parts, points = [], []
    with open(scene_directory / 'scene.bin', 'rb') as stream:
        for entry in manifest['meshes']:
            positions = np.fromfile(stream, np.float32, entry['vertexCount'] * 3)
            colors = np.fromfile(stream, np.float32, entry['vertexCount'] * 4)
            indices = np.fromfile(stream, np.uint32, entry['indexCount'])
            mesh = create_mesh(positions, colors, indices)
            mesh.materials.append(materials[entry['material']])
            parts.append(add_part(mesh))
            points.append(positions.reshape(-1, 3)[::FRAMING_VERTEX_STRIDE])
    return parts, np.concatenate(points)


def configure_cycles(scene: bpy.types.Scene) -> None:
    scene.render.engine = 'CYCLES'
    scene.render.film_transparent = True
    scene.render.use_persistent_data = True
    scene.use_nodes = True
    scene.view_layers[0].cycles.denoising_store_passes = True
    cycles = scene.cycles
    cycles.use_denoising = False
    cycles.use_adaptive_sampling = False
    cycles.caustics_reflective = False
    cycles.caustics_refractive = False
    cycles.max_bounces = 5
    cycles.diffuse_bounces = 3
    cycles.glossy_bounces = 1
    cycles.filter_width = 1.2
    cycles.sample_clamp_indirect = 4


def render_passes(scene_directory: Path, size: int, sample_count: int, pass_names: list[str]) -> np.ndarray:
    """Returns one linear premultiplied RGBA image (bottom row first) per entry of `pass_names`."""
    scene = bpy.context.scene
    scene.render.resolution_x = scene.render.resolution_y = size
    scene.cycles.samples = sample_count
    scene.node_tree.nodes.clear()
    layers = scene.node_tree.nodes.new('CompositorNodeRLayers')
    for pass_name in pass_names:
        output = add_node(scene.node_tree, 'CompositorNodeOutputFile', {0: layers.outputs[pass_name]})
        output.base_path = str(scene_directory)
        output.file_slots[0].path = pass_name
        output.format.file_format = 'OPEN_EXR'
        output.format.color_mode = 'RGBA'
        output.format.exr_codec = 'NONE'
    bpy.ops.render.render()
    images = np.empty((len(pass_names), size * size * 4), np.float32)
    for pass_name, pixels in zip(pass_names, images):
        bpy.data.images.load(str(scene_directory / f'{pass_name}0001.exr')).pixels.foreach_get(pixels)
    return images.reshape(-1, size, size, 4)


def render_color(manifest: Manifest, scene_directory: Path) -> tuple[np.ndarray, np.ndarray]:
    """Returns the denoised sRGB image and its coverage."""
    pass_names = ['Image', 'Denoising Albedo', 'Denoising Normal']
    passes = render_passes(scene_directory, manifest['size'], manifest['sampleCount'], pass_names)
    coverage = passes[0][..., 3:]
    # Unpremultiply before denoising; otherwise denoised color and noisy alpha disagree and edges alias.
    noisy, albedo, normal = (unpremultiply_image(pixels, coverage) for pixels in passes)
    buffers = {'color': noisy, 'albedo': np.clip(albedo, 0, 1), 'normal': np.clip(normal, -1, 1)}
    denoised = denoise_image(buffers, manifest['denoiserPath'], manifest['denoiserQuality'], manifest['threadCount'])
    return apply_tone_map(denoised + manifest['grain'] * (noisy - denoised)), coverage


def render_alpha(scene_directory: Path, size: int, sample_count: int) -> np.ndarray:
    bpy.context.scene.cycles.max_bounces = 0
    return render_passes(scene_directory, size, sample_count, ['Image'])[0][..., 3]


def write_pixels(path: Path, pixels: np.ndarray) -> None:
    """Writes 8-bit channels, top row first."""
    path.write_bytes((np.clip(pixels[::-1], 0, 1) * 255 + 0.5).astype(np.uint8).tobytes())


def render_scene(scene_directory: Path) -> None:
    manifest = json.loads((scene_directory / 'scene.json').read_text())
    bpy.data.batch_remove(list(bpy.data.objects))
    configure_cycles(bpy.context.scene)
    parts, points = load_parts(manifest, scene_directory)
    floor = build_studio(bpy.context.scene, manifest['imageStyle'], points)
    color, coverage = render_color(manifest, scene_directory)

    accessories = [part for part, entry in zip(parts, manifest['meshes']) if entry['isAccessory']]
    silhouette = coverage
    if accessories and manifest['imageStyle'] == 'realistic':
        for part in accessories:
            part.visible_camera = False
        silhouette = render_alpha(scene_directory, manifest['size'], SILHOUETTE_SAMPLE_COUNT)
    write_pixels(scene_directory / 'silhouette.raw', silhouette)

    for part in parts:
        part.visible_camera = False
    floor.visible_camera = floor.is_shadow_catcher = True
    for light in bpy.data.lights:
        light.energy *= 0.25  # Ambient light then dominates, which keeps the shadow under the food.
    occlusion = render_alpha(scene_directory, SHADOW_SIZE, manifest['shadowSampleCount'])
    write_pixels(scene_directory / 'image.raw', composite_over_shadow(color, coverage, occlusion))


if __name__ == '__main__':
    render_scene(Path(sys.argv[-1]))
