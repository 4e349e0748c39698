import {type ColorInput, blendColors} from '../geometry/color';
import {mixValues, createVector} from '../geometry/math';
import {type Mesh, type Vertex, mergeMeshes} from '../geometry/mesh';
import {createRandom} from '../geometry/noise';
import {createInstance, scatterRandomly} from '../geometry/scatter';
import {createTube} from './stem';

interface HairOptions {
    count: number;
    /** Length of the longest hairs; most are shorter. */
    length: number;
    radius?: number;
    color: ColorInput;
    tipColor?: ColorInput;
    /** Random deviation from the normal: 0 is upright, 2 is tangled. */
    spread?: number;
    /** Offset of the tip toward world +Z, as a fraction of `length`. */
    curl?: number;
    /** Returns the probability that a hair grows at `vertex`. */
    getCoverage?: (vertex: Vertex) => number;
}

const DARKEST_TINT = 0xc0a078;
const MIN_LENGTH_RATIO = 0.35;
const SHORT_HAIR_LENGTH = 0.12;

/** Returns fuzz, bristles or fibers that grow on `surface`, as one mesh. */
export function createHairs(surface: Mesh, options: HairOptions): Mesh {
    const {count, length, radius = 0.003, color, tipColor, spread = 1.6, curl = 0.4, getCoverage} = options;
    const getRandom = createRandom(count);
    const template = createTube({
        path: [
            [0, 0, -0.1 * length],
            [0, 0.2 * curl * length, 0.5 * length],
            [0, curl * length, length],
        ],
        radius,
        tipRadius: radius * 0.35,
        color,
        tipColor,
        resolution: length < SHORT_HAIR_LENGTH ? [3, 4] : [4, 11],
    });
    const sites = scatterRandomly(surface, {count}).filter(site => getRandom() < (getCoverage?.(site) ?? 1));
    const hairs = sites.map(({position, normal}) =>
        createInstance(template, {
            position,
            normal: normal.addScaledVector(createVector(getRandom(), getRandom(), getRandom()).subScalar(0.5), spread),
            scale: mixValues(MIN_LENGTH_RATIO, 1, getRandom() ** 2),
            tint: blendColors(0xffffff, [DARKEST_TINT, getRandom()]),
        }),
    );
    return {...mergeMeshes(hairs), material: 'hair'};
}
