import type {Mesh} from './mesh';
import {type Transform, deformMesh, transformGroup} from './transform';

const BLEND_HEIGHT = 0.14;

/** Transforms limp `meshes`, then bends whatever is below the floor onto it. Layers keep their order along Z. */
export function drapeOnFloor(meshes: readonly Mesh[], transform: Transform = {}): Mesh[] {
    return transformGroup(meshes, transform).map(mesh =>
        deformMesh(mesh, point => point.setZ((point.z + Math.hypot(point.z, BLEND_HEIGHT)) / 2)),
    );
}
