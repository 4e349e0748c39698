import {MathUtils} from 'three';
import {createGrid} from '../geometry/grid';
import {clampValue, evaluateGaussian, getFractionalPart, evaluateSmoothstep, createVector} from '../geometry/math';
import type {Mesh, Vertex} from '../geometry/mesh';
import type {Style} from '../style';
import {type BladeOptions, type BladeSample, finishBlade} from './blade';

interface Outline {
    lobeCount: number;
    /** Depth of the gaps between lobes, as a fraction of the lobe length. */
    lobeDepth: number;
    /** Degrees that the lobes cover: about 310 for a vine leaf, 130 for a fan. */
    spread: number;
    /** Teeth on the whole margin, in the realistic style. */
    toothCount: number;
}

type PalmateLeafOptions = BladeOptions & Partial<Outline>;
type PalmateLeaf = BladeOptions & Outline;

const DEFAULT_OUTLINE: Outline = {lobeCount: 5, lobeDepth: 0.3, spread: 310, toothCount: 45};
const TOOTH_DEPTH = 0.16;

/** Returns the position across a lobe, in [-0.5, 0.5); its main vein is at 0. */
function getLobeOffset({lobeCount}: PalmateLeaf, v: number): number {
    return getFractionalPart(v * lobeCount) - 0.5;
}

/** u runs from the base to the margin, and v around the fan. */
function createSheet(style: Style, leaf: PalmateLeaf): Mesh {
    const {length, lobeDepth, spread, toothCount} = leaf;
    const resolution = [clampValue(length * 140, 16, 160), clampValue(length * 700, 120, 800)] as const;
    return createGrid({resolution}, (u, v) => {
        const angle = (v - 0.5) * MathUtils.degToRad(spread);
        const sinus = Math.abs(Math.sin(getLobeOffset(leaf, v) * Math.PI)) ** (style.isToy ? 3 : 1.3);
        const tooth = style.realism * TOOTH_DEPTH * Math.abs(getFractionalPart(v * toothCount) - 0.5);
        const marginRadius = length * (0.78 + 0.22 * Math.cos(angle)) * (1 - lobeDepth * sinus);
        const radius = marginRadius * Math.sin((u * Math.PI) / 2) * (1 - tooth);
        const position = createVector(radius * Math.cos(angle), radius * Math.sin(angle));
        return position.setZ(0.08 * radius * style.sampleNoise(position, {frequency: 1.6 / length}));
    });
}

function sampleBlade(style: Style, leaf: PalmateLeaf, {position, u, v}: Vertex): BladeSample {
    const radius = position.length() / leaf.length;
    const veinDistance = (Math.abs(getLobeOffset(leaf, v)) * MathUtils.degToRad(leaf.spread) * radius) / leaf.lobeCount;
    const mainVein = evaluateGaussian(veinDistance, (style.isToy ? 0.035 : 0.013) * (1.15 - radius));
    const sideVeinOffset = getFractionalPart((radius - 1.1 * veinDistance) * 7) - 0.5;
    const sideEdgeFade = Math.sqrt(evaluateSmoothstep(0, 0.06, Math.min(v, 1 - v)));
    return {
        vein: 0.9 * mainVein + 0.4 * style.realism * evaluateGaussian(sideVeinOffset, 0.05),
        furrow: evaluateGaussian(veinDistance, 0.04) + 0.6 * evaluateGaussian(sideVeinOffset, 0.22),
        toyThickness: 0.09 * leaf.length * Math.sin(u * Math.PI) ** 0.8 * sideEdgeFade,
    };
}

/** Returns a leaf whose lobes radiate from its base (vine, currant, celery, ginkgo), oriented as in createLeaf. */
export function createPalmateLeaf(style: Style, options: PalmateLeafOptions): Mesh {
    const leaf = {...DEFAULT_OUTLINE, ...options};
    return finishBlade(style, createSheet(style, leaf), leaf, vertex => sampleBlade(style, leaf, vertex));
}
