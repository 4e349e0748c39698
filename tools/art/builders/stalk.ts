import {blendColors} from '../geometry/color';
import {type ColorStops, sampleColorStops} from '../geometry/colorStops';
import {
    type Tuple2,
    type Tuple3,
    createRamp,
    evaluateGaussian,
    getFractionalPart,
    evaluateSmoothstep,
} from '../geometry/math';
import {type Mesh, type Shader, shadeMesh} from '../geometry/mesh';
import {getStreakPosition} from '../geometry/noise';
import {createPathCurve, createSweep} from '../geometry/sweep';
import type {Style, Styled} from '../style';

interface Ribs {
    count: number;
    /** As a fraction of the radius. */
    height: number;
}

/** A species of fleshy, fibrous stalk. */
export interface Stalk {
    /** From the base to the tip. */
    colors: ColorStops | Styled<ColorStops>;
    streakColor: number;
    radius: number | Styled<number>;
    /** [v, fraction of the radius] keyframes. */
    taper: readonly Tuple2[];
    /** Vertex counts around and along the stalk. */
    resolution: Tuple2;
    /** Color of both end faces. */
    cutColor?: number | Styled<number>;
    ribs?: Ribs | Styled<Ribs>;
    /** A channel along the stalk, at the angle `u`. `depth` is a fraction of the radius. */
    groove?: {u: number; depth: number};
    /** Opacity of short dashes in `streakColor`. */
    flecking?: number;
}

const GROOVE_WIDTH_TURNS = 0.13;
const CUT_CAP_LENGTH = 0.008;
const NO_RIBS = {count: 0, height: 0};

function createStalkShader(style: Style, stalk: Stalk, capLength: number, seed: number): Shader {
    const {colors, radius, cutColor, flecking = 0, ribs = NO_RIBS} = style.resolveValues(stalk);
    return ({position, u, v}) => {
        const streakPosition = getStreakPosition(u, v + seed, {axialScale: 0.8});
        const streak = style.sampleNoise(streakPosition, {frequency: 2, octaves: 4});
        const fleck = style.sampleNoise(getStreakPosition(u, v + seed, {axialScale: 7}), {frequency: 7});
        const patch = style.sampleNoise(position, {frequency: 2.2, octaves: 2});
        const side = evaluateSmoothstep(0.4 * capLength, capLength, Math.min(v, 1 - v));
        const furrow = side * Math.sin((u + 0.006 * streak) * ribs.count * Math.PI) ** 4;
        const skinColor = blendColors(sampleColorStops(colors, v + 0.06 * streak + 0.03 * patch), [
            stalk.streakColor,
            0.22 * streak + 0.12 * patch + 0.25 * furrow + flecking * evaluateSmoothstep(0.3, 0.8, fleck),
        ]);
        return {
            color: blendColors(cutColor ?? skinColor, [skinColor, side]),
            roughness: 0.34 + 0.06 * patch,
            height: radius * side * (0.012 * streak + 0.025 * patch - ribs.height * furrow),
        };
    };
}

export function createStalk(style: Style, stalk: Stalk, path: readonly Tuple3[], seed = 0): Mesh {
    const {resolution, groove = {u: 0, depth: 0}} = stalk;
    const {radius} = style.resolveValues(stalk);
    const capLength = style.isToy ? (0.6 * radius) / createPathCurve(path).getLength() : CUT_CAP_LENGTH;
    const getTaper = createRamp(stalk.taper);
    const getSectionScale = (u: number, v: number): number =>
        getTaper(v) *
        (1 - groove.depth * evaluateGaussian(getFractionalPart(u - groove.u + 0.5) - 0.5, GROOVE_WIDTH_TURNS));
    const sweep = createSweep({path, radius, resolution, capLength, getSectionScale});
    return shadeMesh(sweep, 'satin', createStalkShader(style, stalk, capLength, seed));
}
