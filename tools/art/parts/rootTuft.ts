import {createVector} from '../geometry/math';
import {type Mesh, mergeMeshes} from '../geometry/mesh';
import {packDirections} from '../geometry/scatter';
import type {Style, Styled} from '../style';
import {createTube} from './stem';

interface RootTuft {
    count: Styled<number>;
    /** Radius of the plate from which the roots grow. */
    plateRadius: number | Styled<number>;
    length: number | Styled<number>;
    /** Defaults to fresh, pale roots. */
    palette?: Record<'base' | 'tip', number | Styled<number>>;
}

const PALETTE = {base: {realistic: 0xf0e4c4, toy: 0xf4e0b0}, tip: {realistic: 0xd4bc88, toy: 0xecd098}};
const ROOT = {
    radius: {realistic: 0.011, toy: 0.045},
    tipRadius: {realistic: 0.005, toy: 0.04},
    capLength: 0.15,
    resolution: {realistic: [6, 24], toy: [20, 60]},
} as const;

/** Returns fibrous roots that hang from the origin. */
export function createRootTuft(style: Style, tuft: RootTuft, seed = 0): Mesh {
    const {count, plateRadius, length, palette = PALETTE} = style.resolveValues(tuft);
    const {base, tip} = style.resolveValues(palette);
    const getJitter = style.createJitter(seed);
    const roots = packDirections({count, minZ: 0.55}).map(({x, y, z}) => {
        const rootLength = length * (1 + 0.45 * getJitter());
        const path = [-0.15, 0.35, 0.7, 1].map(ratio =>
            createVector(x, y, -z)
                .addScaledVector(createVector(getJitter(), getJitter(), getJitter()), 0.25)
                .multiplyScalar(ratio * rootLength)
                .addScaledVector(createVector(x, y), plateRadius)
                .toArray(),
        );
        return createTube({...style.resolveValues(ROOT), path, color: base, tipColor: tip});
    });
    return mergeMeshes(roots);
}
