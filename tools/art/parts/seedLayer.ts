import {MathUtils, type Vector3} from 'three';
import {type ColorInput, blendColors} from '../geometry/color';
import {createVector} from '../geometry/math';
import {type Mesh, mergeMeshes} from '../geometry/mesh';
import {createInstance} from '../geometry/scatter';
import {transformMesh} from '../geometry/transform';
import type {Style} from '../style';

interface SeedLayerOptions {
    /** Points of a cut face. */
    sites: readonly {position: Vector3}[];
    /** Largest random deviation of a seed from the direction of the face's center, in degrees. */
    maxYawDegrees: number;
    /** Largest random offset along Z. */
    depth: number;
    /** Multiplies the colors of the darkest seeds. */
    tint?: ColorInput;
}

const MAX_TILT_DEGREES = 22;
const SCALE_VARIATION = 0.15;
/** With this normal, createInstance turns a template by 90 degrees about X. */
const FRONT_NORMAL = createVector(0, -1, 0);

/** Returns a copy of `seed` at each site. Equal options give equal transforms, so that one layer can enclose another. */
export function createSeedLayer(style: Style, seed: Mesh, options: SeedLayerOptions): Mesh {
    const {sites, maxYawDegrees, depth, tint = 0xffffff} = options;
    const getJitter = style.createJitter(sites.length);
    const seeds = sites.map(({position: {x, y, z}}) => {
        const seedTint = blendColors(0xffffff, [tint, getJitter()]);
        return transformMesh(createInstance(seed, {position: createVector(), normal: FRONT_NORMAL, tint: seedTint}), {
            scale: 1 + SCALE_VARIATION * getJitter(),
            rotation: [
                MAX_TILT_DEGREES * getJitter() - 90,
                MAX_TILT_DEGREES * getJitter(),
                MathUtils.radToDeg(Math.atan2(y, x)) + 90 + maxYawDegrees * getJitter(),
            ],
            position: [x, y, z + depth * getJitter()],
        });
    });
    return mergeMeshes(seeds);
}
