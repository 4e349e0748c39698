import {blendColors} from '../geometry/color';
import {type LatheOptions, createEllipsoid} from '../geometry/lathe';
import {TAU, type Tuple3, evaluateGaussian, mixValues, evaluateSmoothstep, createVector} from '../geometry/math';
import {type Mesh, type Shader, shadeMesh} from '../geometry/mesh';
import {getStreakPosition, sampleNoise as sampleUnstyledNoise} from '../geometry/noise';
import {deformMesh} from '../geometry/transform';
import type {MaterialName} from '../materials';
import {type Body, createLengthwiseHalf} from '../parts/body';
import type {Flesh} from '../parts/cutFace';
import {getRindCoverage} from '../parts/rind';
import type {Style, Styled} from '../style';

/** One species. The profile should have a radius of about 1 and the stem at the top. */
export interface StoneFruit extends LatheOptions {
    palette: Record<'ground' | 'flush' | 'darkFlush' | 'lenticel', number | Styled<number>>;
    material: MaterialName;
    roughness: number;
    /** The skin shows `ground` at pigment 0, `flush` at 0.6 and `darkFlush` at 1.2. */
    pigment: {mean: number; gradient: Tuple3; patchAmplitude: number; grainAmplitude: number};
    /** Depth of the suture, which faces the camera. */
    creaseDepth: number;
    /** Opacity of the wax film. */
    bloomOpacity?: number;
}

export interface StoneFruitSection {
    palette: Record<'flesh' | 'lightFlesh' | 'cavity' | 'skin', number | Styled<number>>;
    /** Half the width, length and thickness of the stone. */
    stoneRadii: Tuple3;
}

export interface StoneFruitHalf extends StoneFruitSection {
    stoneColor: number;
}

const BLOOM_COLOR = 0x8f96bc;
const FURROW_COLOR = 0x4a220e;
const CREASE = {turns: 0.75, width: 0.085, rounding: 0.018};
const SKIN_THICKNESS = {realistic: 0.012, toy: 0.09};
const STONE_CAVITY_DEPTH = 0.06;
const STONE_TAPER = 0.22;
const FURROW_FREQUENCY = {realistic: 11, toy: 5};

function createSkinShader(style: Style, fruit: StoneFruit): Shader {
    const {realism, sampleNoise, sampleSpots} = style;
    const palette = style.resolveValues(fruit.palette);
    const {mean, patchAmplitude, grainAmplitude} = fruit.pigment;
    const gradient = createVector(...fruit.pigment.gradient);
    const bloomOpacity = realism * (fruit.bloomOpacity ?? 0);
    return ({position, u, v}) => {
        const streak = sampleNoise(getStreakPosition(u, v, {axialScale: 0.8}), {frequency: 4, octaves: 3});
        const patch = sampleNoise(position, {frequency: 0.85, octaves: 5}) + 0.22 * streak;
        const grain = sampleNoise(position, {frequency: 27, octaves: 2});
        const pigment = mean + gradient.dot(position) + patchAmplitude * patch + grainAmplitude * grain;
        const lenticel = sampleSpots(position, {frequency: 19, radius: 0.22});
        const bloomNoise = sampleNoise(position, {frequency: 1.4, octaves: 5}) + 0.2 * grain + 0.15 * streak;
        const bloom = bloomOpacity * evaluateSmoothstep(-0.75, 0.55, bloomNoise);
        const creaseDistance = (u - CREASE.turns) * TAU * Math.hypot(position.x, position.y);
        const crease = Math.exp(-Math.hypot(creaseDistance, CREASE.rounding) / CREASE.width);
        const poleFade = evaluateSmoothstep(0, 0.09, Math.min(v, 1 - v));
        return {
            color: blendColors(
                palette.ground,
                [palette.flush, evaluateSmoothstep(0, 0.65, pigment)],
                [palette.darkFlush, evaluateSmoothstep(0.5, 1.2, pigment) + 3 * fruit.creaseDepth * crease ** 2],
                [palette.lenticel, 0.6 * lenticel],
                [BLOOM_COLOR, bloom],
            ),
            roughness: fruit.roughness + 0.03 * patch + 0.6 * bloom,
            height: 0.003 * sampleNoise(position, {frequency: 2.2}) - fruit.creaseDepth * crease * poleFade,
        };
    };
}

export function createStoneFruitBody(style: Style, fruit: StoneFruit): Body {
    return {...fruit, asymmetry: (fruit.asymmetry ?? 0.03) * style.realism, shadeSkin: createSkinShader(style, fruit)};
}

function createStone(style: Style, section: StoneFruitHalf): Mesh {
    const palette = style.resolveValues(section.palette);
    const frequency = style.selectValue(FURROW_FREQUENCY);
    const ellipsoid = createEllipsoid({radii: section.stoneRadii, segmentCount: 260});
    const stone = deformMesh(ellipsoid, point => {
        const lengthRatio = point.y / section.stoneRadii[1];
        return point.setX(point.x * (1 - STONE_TAPER * lengthRatio ** 2));
    });
    return shadeMesh(stone, 'satin', ({position}) => {
        const ridgeNoise = sampleUnstyledNoise(createVector(position.x, 0.4 * position.y, position.z), {frequency});
        const furrow = evaluateGaussian(ridgeNoise, 0.3);
        const grain = style.sampleNoise(position, {frequency: 16, octaves: 3});
        const fleshResidue = evaluateSmoothstep(0.1, 0.9, style.sampleNoise(position, {frequency: 4, octaves: 4}));
        return {
            color: blendColors(
                section.stoneColor,
                [FURROW_COLOR, 0.25 * furrow - 0.3 * grain],
                [palette.flesh, 0.55 * fleshResidue],
            ),
            roughness: 0.4,
            height: 0.005 * grain - 0.007 * furrow,
        };
    });
}

/** Returns the flesh of a lengthwise cut, with fibers that radiate from the cavity of the stone. */
export function createStoneFruitFlesh(style: Style, section: StoneFruitSection, cavityDepth = 0): Flesh {
    const {realism, sampleNoise} = style;
    const palette = style.resolveValues(section.palette);
    const skinThickness = style.selectValue(SKIN_THICKNESS);
    const [stoneHalfWidth, stoneHalfLength] = section.stoneRadii;
    return {
        shadeFace: ({position, u, v, depth}) => {
            const fiber = sampleNoise(getStreakPosition(u, v, {axialScale: 0.45}), {frequency: 7, octaves: 4});
            const patch = sampleNoise(position, {frequency: 3, octaves: 4});
            const stoneDistance = Math.hypot(position.x / stoneHalfWidth, position.y / stoneHalfLength);
            const cavity = evaluateSmoothstep(1.14, 0.95, stoneDistance + 0.06 * fiber);
            return {
                color: blendColors(
                    palette.flesh,
                    [palette.lightFlesh, 0.5 * evaluateGaussian(depth - 0.3, 0.18) + 0.3 * fiber + 0.25 * patch],
                    [
                        palette.cavity,
                        mixValues(0.5, 1, cavity) * evaluateSmoothstep(1.6, 0.95, stoneDistance - 0.35 * fiber),
                    ],
                    [palette.cavity, 0.5 * realism * evaluateSmoothstep(0.13, 0, depth + 0.03 * patch)],
                    [palette.skin, getRindCoverage(depth, skinThickness)],
                ),
                roughness: 0.22,
                height: 0.0014 * fiber + 0.004 * patch - cavityDepth * cavity,
            };
        },
    };
}

/** Returns a lengthwise half that holds its stone. */
export function createStoneFruitHalf(style: Style, body: Body, half: StoneFruitHalf): Mesh[] {
    const flesh = createStoneFruitFlesh(style, half, STONE_CAVITY_DEPTH);
    return [...createLengthwiseHalf(style, body, flesh), createStone(style, half)];
}
