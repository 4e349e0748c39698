import {blendColors} from '../../geometry/color';
import {createEllipsoid, createLathe, createOvalProfile} from '../../geometry/lathe';
import {evaluateGaussian, evaluateSmoothstep, createVector} from '../../geometry/math';
import {type Mesh, type Shader, shadeMesh} from '../../geometry/mesh';
import {sampleNoise, warpPosition} from '../../geometry/noise';
import {poseGroup} from '../../geometry/pose';
import {transformMesh} from '../../geometry/transform';
import {getReliefWeight} from '../../parts/faceArea';
import {addToyFace} from '../../parts/toyFace';
import type {Style} from '../../style';

const PALETTE = {brown: 0x602610, dark: 0x240c08, amber: 0xa0561a, blister: 0xb88450, cap: 0xc89c58};
const TOY_PALETTE = {brown: 0x94421e, wrinkle: 0x541e10};
const OVAL = {radius: {realistic: 0.7, toy: 0.84}, halfHeight: 1.4, exponent: 2.5};
const CAP = {radii: {realistic: [0.17, 0.17, 0.07], toy: [0.24, 0.24, 0.11]}, segmentCount: 80} as const;
const FACE_AREA = {radii: [0.72, 0.5], centerZ: 0.22} as const;
const POSES = {
    realistic: [
        {rotation: [0, -90, 16], position: [-0.6, -0.95, 0]},
        {scale: 0.96, rotation: [0, 90, -64], position: [1.6, -0.1, 0]},
        {rotation: [0, -42, 22], position: [-0.2, 0.5, 0]},
    ],
    toy: [
        {rotation: [0, -6, 0]},
        {scale: 0.76, rotation: [0, -14, 180], position: [1.5, 0.45, 0]},
        {scale: 0.56, rotation: [0, -90, 165], position: [1.05, -1.2, 0]},
    ],
} as const;
const FACE = {expression: 'laugh', size: 0.92, offset: [0, 0.04], roll: 6} as const;

function createWrinkledSkinShader(seed: number): Shader {
    return ({position, v}) => {
        const noisePosition = warpPosition(position.clone().addScalar(seed * 7), {
            frequency: 1.4,
            octaves: 2,
            amplitude: 0.055,
        });
        const stretchedPosition = noisePosition.clone().multiply(createVector(1, 1, 0.22));
        // The absolute value of the noise makes sharp creases between rounded folds.
        const fold = Math.hypot(sampleNoise(stretchedPosition, {frequency: 2.3}), 0.07) ** 0.7;
        const wrinkle = Math.abs(sampleNoise(stretchedPosition, {frequency: 7}));
        const crinkle = Math.abs(
            sampleNoise(noisePosition.clone().multiply(createVector(0.5, 0.5, 1)), {frequency: 11, octaves: 2}),
        );
        const patch = sampleNoise(noisePosition, {frequency: 0.9, octaves: 2});
        const blister = evaluateSmoothstep(0.3, 0.9, patch) * evaluateSmoothstep(0.25, 0, crinkle);
        return {
            color: blendColors(
                PALETTE.brown,
                [PALETTE.amber, fold * (0.35 + 0.6 * patch + 0.3 * wrinkle)],
                [PALETTE.dark, 0.7 * evaluateSmoothstep(0.45, 0.1, fold) - 0.4 * patch],
                [PALETTE.blister, 0.45 * blister],
            ),
            roughness: 0.28 + 0.3 * blister,
            height:
                (0.09 * (fold - 0.5) + 0.015 * wrinkle - 0.005 * crinkle + 0.04 * patch) *
                evaluateSmoothstep(1, 0.92, v),
        };
    };
}

function createToySkinShader(style: Style): Shader {
    return ({position, v}) => {
        const fold = sampleNoise(position.clone().multiply(createVector(1, 1, 0.4)), {frequency: 1.9});
        const weight = getReliefWeight(style, position, FACE_AREA) * evaluateSmoothstep(0.04, 0.18, Math.min(v, 1 - v));
        const wrinkle = weight * evaluateGaussian(fold, 0.3);
        return {color: blendColors(TOY_PALETTE.brown, [TOY_PALETTE.wrinkle, wrinkle]), height: -0.055 * wrinkle};
    };
}

function createDate(style: Style, seed: number): Mesh[] {
    const surface = createLathe({profile: createOvalProfile(style.resolveValues(OVAL)), resolution: [440, 420]});
    const fruit = shadeMesh(surface, 'peel', style.isToy ? createToySkinShader(style) : createWrinkledSkinShader(seed));
    const cap = shadeMesh(createEllipsoid(style.resolveValues(CAP)), 'matte', ({position, v}) => {
        const grain = style.sampleNoise(position, {frequency: 9, octaves: 3});
        const scar = evaluateSmoothstep(0.85, 0.92, v);
        return {
            color: blendColors(PALETTE.cap, [PALETTE.brown, 0.4 * grain + 0.6 * scar]),
            roughness: 0.7,
            height: 0.018 * grain - 0.02 * scar,
        };
    });
    return [fruit, transformMesh(cap, {position: [0, 0, OVAL.halfHeight]})];
}

export default function buildDate(style: Style): Mesh[] {
    const dates = style.selectValue(POSES).flatMap((pose, index) => poseGroup(createDate(style, index), pose));
    return addToyFace(style, dates, FACE);
}
