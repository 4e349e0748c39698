import {createGrid} from '../geometry/grid';
import {
    TAU,
    clampValue,
    easeInOutSine,
    evaluateGaussian,
    getFractionalPart,
    mixValues,
    evaluateSmoothstep,
    createVector,
} from '../geometry/math';
import type {Mesh, Vertex} from '../geometry/mesh';
import type {Style} from '../style';
import {type BladeOptions, type BladeSample, finishBlade} from './blade';

export interface LeafOptions extends BladeOptions {
    width: number;
    /** Fraction of the length at which the leaf is widest. */
    widestAt?: number;
    /** From 0 (pointed) to 1 (elliptical). */
    roundness?: number;
    /** Slope of each half, away from the midrib. */
    fold?: number;
    /** Side veins per half. */
    veinCount?: number;
    /** As a fraction of `width`. */
    midribWidth?: number;
    /** Saw teeth per margin, in the realistic style. */
    toothCount?: number;
    /** Rounded lobes per margin. `depth` is a fraction of the half width. */
    lobes?: {count: number; depth: number};
    /** Waves per margin. `height` is a fraction of `width`. */
    ruffles?: {count: number; height: number};
}

const VERTICES_PER_UNIT = 240;
const VERTEX_COUNT_LIMITS = [24, 420] as const;
const TOOTH_DEPTH = 0.07;

/** Returns 0 at a `lengthRatio` of 0 or 1, and 1 at `widestAt`. */
export function getOutlineArch(lengthRatio: number, widestAt: number): number {
    return Math.sin(Math.PI * lengthRatio ** (Math.log(0.5) / Math.log(widestAt)));
}

/** Returns the local width as a fraction of `width`. */
function getWidthRatio(style: Style, {widestAt = 0.44, roundness, lobes}: LeafOptions, lengthRatio: number): number {
    const tipRoundness = roundness ?? style.selectValue({realistic: 0, toy: 0.45});
    const arch = getOutlineArch(lengthRatio, widestAt);
    const taper = 1 - 0.45 * (1 - tipRoundness) * evaluateSmoothstep(0.65, 1, lengthRatio);
    const sinus = lobes ? lobes.depth * (1 - Math.abs(Math.sin(lengthRatio * lobes.count * Math.PI))) : 0;
    return arch ** mixValues(0.85, 0.5, tipRoundness) * taper * (1 - sinus) + 0.04 * (1 - lengthRatio);
}

function createSheet(style: Style, options: LeafOptions): Mesh {
    const {length, width, fold = 0.3 * style.realism, toothCount = 0, ruffles = {count: 0, height: 0}} = options;
    const getVertexCount = (size: number): number => clampValue(size * VERTICES_PER_UNIT, ...VERTEX_COUNT_LIMITS);
    const creaseRadius = style.selectValue({realistic: 0.01, toy: width / 4});
    return createGrid({resolution: [getVertexCount(length * 1.3), getVertexCount(width)]}, (u, v) => {
        const lengthRatio = easeInOutSine(u);
        const side = 2 * (style.isToy ? easeInOutSine(v) : v) - 1;
        const serration = 1 + style.realism * TOOTH_DEPTH * getFractionalPart(lengthRatio * toothCount) * side ** 6;
        const x = lengthRatio * length;
        const y = (side * width * getWidthRatio(style, options, lengthRatio) * serration) / 2;
        const ripple = style.sampleNoise(createVector(x, y * 0.4, length * 9), {frequency: 2.6});
        const ruffle = ruffles.height * Math.sin(lengthRatio * ruffles.count * TAU + 2 * ripple + side);
        const marginHeight = (0.09 * ripple + ruffle) * width * ((2 * y) / width) ** 2;
        return createVector(x, y, Math.hypot(y, creaseRadius) * fold + marginHeight);
    });
}

function sampleBlade(style: Style, options: LeafOptions, {position, u, v}: Vertex): BladeSample {
    const {width, veinCount = 7, midribWidth = style.selectValue({realistic: 0.02, toy: 0.07})} = options;
    const lengthRatio = easeInOutSine(u);
    const lateral = Math.abs(position.y) / width;
    const midrib = evaluateGaussian(lateral, midribWidth * (1.15 - lengthRatio));
    if (style.isToy) {
        const profile = Math.sin(v * Math.PI) * Math.sqrt(getWidthRatio(style, options, lengthRatio));
        const toyThickness = Math.min(0.17 * width, 0.11) * profile;
        return {vein: midrib * evaluateSmoothstep(0.9, 0.6, lengthRatio), furrow: 0, toyThickness};
    }
    const stagger = (v > 0.5 ? 0.4 : 0) + 0.07 * style.sampleNoise(position, {frequency: 6});
    const veinOffset = getFractionalPart((lengthRatio - 0.4 * lateral * (1 + lateral)) * veinCount + stagger) - 0.5;
    return {
        vein: 0.9 * midrib + 0.45 * evaluateGaussian(veinOffset, 0.05 * (1 - lateral)),
        furrow: evaluateGaussian(veinOffset, 0.22) * evaluateSmoothstep(0, 0.1, lateral) + 0.6 * midrib,
        toyThickness: 0,
    };
}

/** Returns a leaf with one midrib. Its base is at the origin, it points along +X and it faces +Z. */
export function createLeaf(style: Style, options: LeafOptions): Mesh {
    return finishBlade(style, createSheet(style, options), options, vertex => sampleBlade(style, options, vertex));
}
