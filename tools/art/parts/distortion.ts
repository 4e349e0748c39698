import type {Mesh} from '../geometry/mesh';
import {type NoiseOptions, warpPosition} from '../geometry/noise';
import {deformMesh} from '../geometry/transform';
import type {Style} from '../style';

export interface Distortion extends NoiseOptions {
    amplitude: number;
}

/** Warps a realistic piece by a noise pattern that `seed` selects, so that its copies differ. A toy stays regular. */
export function distortGroup(style: Style, meshes: Mesh[], distortion: Distortion, seed = 0): Mesh[] {
    if (style.isToy) {
        return meshes;
    }
    return meshes.map(mesh =>
        deformMesh(mesh, point => warpPosition(point.addScalar(seed), distortion).subScalar(seed)),
    );
}
