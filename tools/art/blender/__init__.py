"""Modules of the Cycles driver, render_scene.py. They run inside Blender."""
