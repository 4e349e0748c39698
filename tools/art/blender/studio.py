"""The camera, lights and floor that all images of one style share. Lengths are in scene radii, angles in degrees."""
import math
from typing import NamedTuple

import bpy
import numpy as np
from mathutils import Vector

CAMERA_DISTANCE = 7.0
LIGHT_DISTANCE = 5.0
FLOOR_SIZE = 7.0
FRAME_FILL = 0.86


class Softbox(NamedTuple):
    azimuth: float
    elevation: float
    size: tuple[float, float]
    radiance: float
    color: tuple[float, float, float] = (1, 1, 1)


class Studio(NamedTuple):
    camera_elevation: float
    world_radiance: float
    floor_albedo: float
    is_floor_reflected: bool
    softbox_shape: str
    softboxes: list[Softbox]


STUDIOS = {
    'realistic': Studio(
        camera_elevation=20,
        world_radiance=0.3,
        floor_albedo=0.68,
        is_floor_reflected=False,  # The reflection desaturates the lower half of dark glossy skins.
        softbox_shape='RECTANGLE',
        softboxes=[
            Softbox(azimuth=-54, elevation=36, size=(2.5, 3.9), radiance=10, color=(1, 0.98, 0.95)),
            Softbox(azimuth=66, elevation=16, size=(2, 4), radiance=1.9, color=(0.96, 0.98, 1)),
            Softbox(azimuth=140, elevation=48, size=(3, 2.2), radiance=6),
        ],
    ),
    'toy': Studio(
        camera_elevation=15,
        world_radiance=0.36,
        floor_albedo=0.85,
        is_floor_reflected=True,
        softbox_shape='ELLIPSE',
        softboxes=[
            Softbox(azimuth=-44, elevation=44, size=(2.8, 2.8), radiance=11.5, color=(1, 0.97, 0.93)),
            Softbox(azimuth=60, elevation=10, size=(4, 4), radiance=0.8, color=(0.97, 0.97, 1)),
            Softbox(azimuth=135, elevation=35, size=(3, 3), radiance=6),
        ],
    ),
}


def add_object(name: str, data: bpy.types.ID) -> bpy.types.Object:
    instance = bpy.data.objects.new(name, data)
    bpy.context.scene.collection.objects.link(instance)
    return instance


def aim_object(instance: bpy.types.Object, target: Vector, azimuth: float, elevation: float, distance: float) -> None:
    """Positions `instance` on a sphere around `target`, facing it. Azimuth 0 is the -Y side."""
    yaw, pitch = math.radians(azimuth), math.radians(elevation)
    direction = Vector((math.sin(yaw) * math.cos(pitch), -math.cos(yaw) * math.cos(pitch), math.sin(pitch)))
    instance.location = target + direction * distance
    instance.rotation_euler = direction.to_track_quat('Z', 'Y').to_euler()


def frame_points(camera: bpy.types.Object, points: np.ndarray) -> None:
    """Sets the focal length and lens shift so that `points` are centered and span FRAME_FILL of the image."""
    view_points = (points - np.array(camera.location)) @ np.array(camera.rotation_euler.to_matrix())
    projected = view_points[:, :2] / -view_points[:, 2:]
    extent = (projected.max(0) - projected.min(0)).max() / FRAME_FILL
    camera.data.lens = camera.data.sensor_width / extent
    camera.data.shift_x, camera.data.shift_y = (projected.max(0) + projected.min(0)) / 2 / extent - (0, 0.01)


def build_studio(scene: bpy.types.Scene, image_style: str, points: np.ndarray) -> bpy.types.Object:
    """Adds the camera, lights and world, all scaled to `points`. Returns the floor."""
    studio = STUDIOS[image_style]
    center = Vector((points.min(0) + points.max(0)) / 2)
    radius = float(np.linalg.norm(points - np.array(center), axis=1).max())

    scene.camera = add_object('camera', bpy.data.cameras.new('camera'))
    aim_object(scene.camera, center, 0, studio.camera_elevation, radius * CAMERA_DISTANCE)
    frame_points(scene.camera, points)

    for softbox in studio.softboxes:
        light = bpy.data.lights.new('softbox', 'AREA')
        light.shape = studio.softbox_shape
        light.size, light.size_y = (length * radius for length in softbox.size)
        light.color = softbox.color
        light.energy = softbox.radiance * math.pi * light.size * light.size_y
        aim_object(add_object('softbox', light), center, softbox.azimuth, softbox.elevation, radius * LIGHT_DISTANCE)
    scene.world = bpy.data.worlds.new('world')
    scene.world.color = [studio.world_radiance] * 3

    bpy.ops.mesh.primitive_plane_add(size=radius * FLOOR_SIZE, location=(center.x, center.y, 0))
    floor = bpy.context.object
    floor.visible_camera = False
    floor.visible_glossy = studio.is_floor_reflected
    floor.active_material = bpy.data.materials.new('floor')
    floor.active_material.diffuse_color = [studio.floor_albedo] * 3 + [1]
    floor.active_material.specular_intensity = 0
    return floor
