import {blendColors} from '../geometry/color';
import type {LatheOptions} from '../geometry/lathe';
import {type Tuple2, type Tuple3, evaluateGaussian, evaluateSmoothstep, createVector} from '../geometry/math';
import type {Mesh, Shader} from '../geometry/mesh';
import {type SpotOptions, getStreakPosition, sampleSpots} from '../geometry/noise';
import {type Transform, transformMesh} from '../geometry/transform';
import type {MaterialName} from '../materials';
import {type Body, createLengthwiseHalf} from '../parts/body';
import type {Flesh} from '../parts/cutFace';
import {getRindCoverage} from '../parts/rind';
import {createSeed} from '../parts/seed';
import type {Style, Styled} from '../style';

type PomeColorName = 'ground' | 'patch' | 'blush' | 'lenticel' | 'russet';

/** One species of pear, quince or loquat. The profile should have a radius of about 1. */
export interface Pome extends LatheOptions {
    palette: Record<PomeColorName, number | Styled<number>>;
    material: MaterialName;
    roughness: number;
    lenticels: Styled<SpotOptions>;
    blushCenter: Tuple3;
    /** 0 confines the russet to both ends, and 1 covers most of the skin. */
    russetCoverage: number;
    /** Height of the broad bumps of the skin. */
    lumpHeight: number;
}

export interface PomeSection {
    palette: Record<'flesh' | 'lightFlesh' | 'core' | 'skin', number | Styled<number>>;
    /** Half the width and length of the core. */
    coreRadii: Tuple2;
}

export interface ToyPomeHalf extends PomeSection {
    seedPoses: readonly Transform[];
}

const SKIN_THICKNESS = {realistic: 0.012, toy: 0.085};
const BLEMISH_COLOR = 0x4e3014;
const BLUSH_RADIUS = 0.8;
const TOY_SEED = {radii: [0.07, 0.13, 0.05], color: 0x6c3014} as const;

function createSkinShader(style: Style, pome: Pome): Shader {
    const {realism, sampleNoise} = style;
    const palette = style.resolveValues(pome.palette);
    const lenticels = style.selectValue(pome.lenticels);
    const blushCenter = createVector(...pome.blushCenter);
    return ({position, u, v}) => {
        const patch = sampleNoise(position, {frequency: 0.9, octaves: 4});
        const streak = sampleNoise(getStreakPosition(u, v, {axialScale: 0.9}), {frequency: 4, octaves: 3});
        const grain = sampleNoise(position, {frequency: 30, octaves: 2});
        const lenticel = sampleSpots(position, lenticels);
        const fineLenticel = style.sampleSpots(position, {frequency: 2.1 * lenticels.frequency, radius: 0.3});
        const blush = evaluateGaussian(position.distanceTo(blushCenter), BLUSH_RADIUS);
        const endWeight = evaluateSmoothstep(0.86, 0.98, v) + evaluateSmoothstep(0.16, 0.03, v);
        const russetNoise = 0.5 * sampleNoise(position, {frequency: 1.9, octaves: 5}) + 0.3 * grain + 0.12 * streak;
        const russet = realism * evaluateSmoothstep(0.45, 1.05, russetNoise + pome.russetCoverage + endWeight);
        return {
            color: blendColors(
                palette.ground,
                [palette.patch, evaluateSmoothstep(0.2, 1, v) + 0.4 * patch + 0.12 * streak + 0.15 * grain],
                [palette.blush, blush * (0.7 + 0.25 * grain + 0.2 * streak)],
                [palette.russet, 0.85 * russet],
                [palette.lenticel, 0.85 * lenticel + 0.4 * fineLenticel],
                [BLEMISH_COLOR, 0.75 * style.sampleSpots(position, {frequency: 5, radius: 0.11, density: 0.4})],
            ),
            roughness: pome.roughness + 0.05 * patch + 0.3 * russet + 0.2 * lenticel,
            height:
                pome.lumpHeight * sampleNoise(position, {frequency: 1.25}) +
                0.0022 * sampleNoise(position, {frequency: 4.5, octaves: 2}) +
                0.0006 * lenticel,
        };
    };
}

export function createPomeBody(style: Style, pome: Pome): Body {
    return {...pome, asymmetry: (pome.asymmetry ?? 0.04) * style.realism, shadeSkin: createSkinShader(style, pome)};
}

/** Returns the granular flesh of a lengthwise cut, around an outlined core. */
export function createPomeFlesh(style: Style, section: PomeSection): Flesh {
    const palette = style.resolveValues(section.palette);
    const skinThickness = style.selectValue(SKIN_THICKNESS);
    const [coreHalfWidth, coreHalfLength] = section.coreRadii;
    return {
        shadeFace: ({position, depth}) => {
            const patch = style.sampleNoise(position, {frequency: 3, octaves: 3});
            const granule = style.sampleNoise(position, {frequency: 28, octaves: 2});
            const coreDistance = Math.hypot(position.x / coreHalfWidth, position.y / coreHalfLength) + 0.06 * patch;
            const core =
                0.45 * evaluateSmoothstep(1.05, 0.95, coreDistance) + 0.45 * evaluateGaussian(coreDistance - 1, 0.07);
            return {
                color: blendColors(
                    palette.flesh,
                    [palette.lightFlesh, 0.6 * evaluateSmoothstep(0, 0.25, depth) + 0.25 * patch + 0.35 * granule],
                    [palette.core, core + 0.6 * evaluateGaussian(position.x, 0.035)],
                    [palette.skin, getRindCoverage(depth, skinThickness)],
                ),
                roughness: 0.28,
                height: 0.003 * patch + 0.0012 * granule,
            };
        },
    };
}

export function createToyPomeHalf(style: Style, pome: Pome, half: ToyPomeHalf): Mesh[] {
    const seeds = half.seedPoses.map(pose => transformMesh(createSeed(TOY_SEED), pose));
    return [...createLengthwiseHalf(style, createPomeBody(style, pome), createPomeFlesh(style, half)), ...seeds];
}
