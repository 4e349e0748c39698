import {blendColors} from '../geometry/color';
import {type ColorStops, sampleColorStops} from '../geometry/colorStops';
import {createLathe} from '../geometry/lathe';
import {
    TAU,
    type Tuple2,
    type Tuple3,
    clampValue,
    createRamp,
    evaluateGaussian,
    evaluateSmoothstep,
} from '../geometry/math';
import {type Mesh, type Shader, shadeMesh} from '../geometry/mesh';
import {getStreakPosition} from '../geometry/noise';
import {createInstance} from '../geometry/scatter';
import {createPathCurve, createSweep} from '../geometry/sweep';
import type {MaterialName} from '../materials';
import {GREEN_STEM, createStem} from '../parts/stem';
import type {Style, Styled} from '../style';

/** A species of closed, elongated seed pod. v runs from the stem to the tip. */
export interface Pod {
    colors: Styled<ColorStops>;
    patchColor: number;
    radius: Styled<number>;
    /** [v, fraction of the radius] keyframes. */
    taper: readonly Tuple2[];
    /** Thickness toward the camera, as a fraction of the width. */
    depthRatio: number;
    /** Bulges within `range` of v. `constriction` is the fraction of the thickness lost between two of them. */
    seeds?: {count: number; range: Tuple2; constriction: number};
    /** Color of the lengthwise seams. */
    sutureColor?: number;
    /** Defaults to the two seams of a legume. */
    sutureCount?: number;
    getSectionScale?: (u: number, v: number) => number;
    /** Height of the dents and wrinkles, as a fraction of the radius. */
    unevenness: number;
    material: MaterialName;
    roughness: number;
    /** The calyx that covers `length` of the stem end, and its stem. */
    cap: Record<'radius' | 'length' | 'stemRadius' | 'stemLength', number | Styled<number>>;
}

const RESOLUTION: Tuple2 = [160, 420];
const CALYX_COLOR = {realistic: 0x5c8428, toy: 0x38a63a};
const SUTURE_WIDTH = 0.12;

function getConstriction({seeds}: Pod, v: number): number {
    if (!seeds) {
        return 0;
    }
    const [start, end] = seeds.range;
    const phase = clampValue((v - start) / (end - start)) * seeds.count;
    return seeds.constriction * Math.abs(Math.cos(phase * Math.PI)) ** 3;
}

function createPodShader(style: Style, pod: Pod, seed: number): Shader {
    const {colors, radius, patchColor, sutureColor, sutureCount = 2, unevenness} = style.resolveValues(pod);
    return ({position, u, v}) => {
        const point = position.clone().addScalar(seed);
        const patch = style.sampleNoise(point, {frequency: 1.9, octaves: 3});
        const dent = style.sampleNoise(point, {frequency: 2.6, octaves: 2});
        const streak = style.sampleNoise(getStreakPosition(u, v + seed, {axialScale: 2}), {frequency: 3, octaves: 3});
        const grain = style.sampleNoise(point, {frequency: 42});
        const blemish = style.sampleSpots(point, {frequency: 9, radius: 0.14, density: 0.2});
        const suture =
            sutureColor === undefined ? 0 : evaluateGaussian(Math.cos(u * sutureCount * Math.PI), SUTURE_WIDTH);
        const endFade = evaluateSmoothstep(0, 0.1, Math.min(v, 1 - v));
        return {
            color: blendColors(
                sampleColorStops(colors, v),
                [patchColor, 0.3 * style.realism + 0.35 * patch + 0.22 * streak + 0.12 * grain + blemish],
                [patchColor, getConstriction(pod, v)],
                [sutureColor ?? patchColor, 0.7 * suture],
            ),
            roughness: pod.roughness + 0.05 * patch,
            height:
                radius *
                endFade *
                (unevenness * (dent + 0.15 * streak) + 0.04 * suture + 0.006 * pod.roughness * grain),
        };
    };
}

function createHull(style: Style, pod: Pod, path: readonly Tuple3[], seed: number): Mesh {
    const getTaper = createRamp(pod.taper);
    const getSectionScale = (u: number, v: number): number => {
        const constriction = getConstriction(pod, v);
        const depth = pod.depthRatio * (1 - constriction);
        const width = 1 - 0.45 * constriction;
        const ellipseRadius = 1 / Math.hypot(Math.cos(u * TAU) / depth, Math.sin(u * TAU) / width);
        return getTaper(v) * ellipseRadius * (pod.getSectionScale?.(u, v) ?? 1);
    };
    const radius = style.selectValue(pod.radius);
    const capLength = style.selectValue({realistic: 0.008, toy: 0.025});
    const sweep = createSweep({path, radius, capLength, resolution: RESOLUTION, getSectionScale});
    return shadeMesh(sweep, pod.material, createPodShader(style, pod, seed));
}

/** Returns the calyx and the stem, which points along +Z from the origin. */
function createCap(style: Style, pod: Pod): Mesh[] {
    const {radius, length, stemRadius, stemLength} = style.resolveValues(pod.cap);
    const profile: Tuple2[] = [
        [0.5 * radius, -length],
        [radius, -length],
        [0.92 * radius, -0.35 * length],
        [0.5 * radius, 0.15 * length],
        [0.8 * stemRadius, 0.5 * length],
    ];
    const calyx = shadeMesh(createLathe({profile, resolution: [80, 48]}), 'satin', ({position, u}) => {
        const wrinkle = style.sampleNoise(position, {frequency: 12, octaves: 2});
        return {
            color: blendColors(style.selectValue(CALYX_COLOR), [GREEN_STEM.palette.cut, 0.4 * wrinkle]),
            height: 0.04 * radius * (wrinkle + Math.cos(5 * u * TAU)),
        };
    });
    const path: Tuple3[] = [
        [0, 0, 0],
        [0, 0.06 * stemLength, 0.55 * stemLength],
        [0, 0.42 * stemLength, stemLength],
    ];
    return [calyx, createStem(style, {path, radius: stemRadius, ...GREEN_STEM})];
}

/** Returns the hull, then its cap. `path` starts at the stem end. */
export function createPod(style: Style, pod: Pod, path: readonly Tuple3[], seed = 0): Mesh[] {
    const curve = createPathCurve(path);
    const stemEnd = {position: curve.getPoint(0), normal: curve.getTangent(0).negate()};
    return [createHull(style, pod, path, seed), ...createCap(style, pod).map(part => createInstance(part, stemEnd))];
}
