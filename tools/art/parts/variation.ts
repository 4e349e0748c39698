import type {Vector3} from 'three';
import type {Mesh} from '../geometry/mesh';
import {type NoiseOptions, warpPosition} from '../geometry/noise';
import {deformMesh} from '../geometry/transform';
import type {Style} from '../style';

interface Distortion extends NoiseOptions {
    amplitude: number;
}

const OFFSET_PER_SEED = 7.3;

/** Returns `style` with noise and spots that depend on `seed`, so that pieces built by one function differ. */
export function offsetNoise(style: Style, seed: number): Style {
    const offsetPosition = (position: Vector3): Vector3 => position.clone().addScalar(OFFSET_PER_SEED * seed);
    return {
        ...style,
        sampleNoise: (position, options) => style.sampleNoise(offsetPosition(position), options),
        sampleSpots: (position, options) => style.sampleSpots(offsetPosition(position), options),
    };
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
