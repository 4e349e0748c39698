import {blendColors} from '../../geometry/color';
import {TAU, evaluateGaussian, evaluateSmoothstep, createVector} from '../../geometry/math';
import type {Mesh, Shader} from '../../geometry/mesh';
import {getStreakPosition} from '../../geometry/noise';
import {poseGroup} from '../../geometry/pose';
import {transformMesh} from '../../geometry/transform';
import {createWhole} from '../../parts/body';
import {createLeaf} from '../../parts/leaf';
import {createStem} from '../../parts/stem';
import {addToyFace} from '../../parts/toyFace';
import type {Style} from '../../style';

const PALETTE = {
    ground: 0xdcc257,
    flush: {realistic: 0xd9552f, toy: 0xff6a3c},
    red: {realistic: 0xbb1c20, toy: 0xee2530},
    darkRed: {realistic: 0x830f1a, toy: 0xee2530},
    lenticel: 0xe8bd80,
    russet: 0x7d7428,
};
const PROFILE = [
    [0, -0.72],
    [0.16, -0.8],
    [0.4, -0.87],
    [0.72, -0.67],
    [0.95, -0.25],
    [1, 0.18],
    [0.86, 0.61],
    [0.55, 0.84],
    [0.26, 0.79],
    [0.09, 0.62],
    [0, 0.5],
] as const;
const PALE_PATCH_CENTER = createVector(0.85, -0.5, 0.3);
const STEM = {
    path: [
        [0, 0, 0.5],
        [-0.02, 0, 0.9],
        [-0.13, 0, 1.24],
    ],
    radius: {realistic: 0.034, toy: 0.07},
} as const;
const LEAF = {length: {realistic: 1.05, toy: 0.82}, width: {realistic: 0.54, toy: 0.48}, bend: 0.7, toothCount: 30};
const LEAF_POSE = {rotation: [42, -32, 8], position: [-0.02, 0, 0.93]} as const;
const POSE = {realistic: {rotation: [15, -7, 0]}, toy: {rotation: [3, -4, 0], scale: [1.04, 1, 1]}} as const;
const FACE = {offset: [0, -0.04], size: 1.08, roll: 4, blushColor: 0xff9a9a} as const;

function createSkinShader({realism, resolveValues, sampleNoise, sampleSpots}: Style): Shader {
    const palette = resolveValues(PALETTE);
    return ({position, u, v}) => {
        const waver = 0.0016 * sampleNoise(position, {frequency: 11, octaves: 2});
        const streakPosition = getStreakPosition(u + waver, v, {axialScale: 0.36});
        const streak =
            0.55 * sampleNoise(streakPosition, {frequency: 6, octaves: 3}) +
            0.45 * sampleNoise(streakPosition, {frequency: 27, octaves: 2});
        const patch = sampleNoise(position, {frequency: 1.3, octaves: 3});
        const mottle = sampleNoise(position, {frequency: 38, octaves: 2});
        const lenticel = sampleSpots(position, {frequency: 15, radius: 0.17});
        const cavity = realism * evaluateSmoothstep(0.79, 0.93, v + 0.04 * streak);
        const pallor =
            evaluateGaussian(position.distanceTo(PALE_PATCH_CENTER), 0.75) + 0.7 * evaluateSmoothstep(0.35, 0.1, v);
        const pigment = 0.8 - 0.4 * realism * pallor + 0.14 * patch + 0.22 * streak + 0.15 * mottle - 0.75 * cavity;
        const shoulderLobe = realism * Math.cos(5 * u * TAU) * evaluateGaussian(v - 0.76, 0.1);
        return {
            color: blendColors(
                palette.ground,
                [palette.flush, evaluateSmoothstep(0.08, 0.48, pigment)],
                [palette.red, evaluateSmoothstep(0.35, 0.78, pigment)],
                [palette.darkRed, evaluateSmoothstep(0.72, 1.2, pigment)],
                [palette.lenticel, 0.7 * lenticel],
                [palette.russet, realism * evaluateSmoothstep(0.88, 0.96, v + 0.05 * streak)],
            ),
            roughness: 0.29 + 0.05 * patch + 0.2 * lenticel + 0.2 * cavity,
            height: 0.011 * shoulderLobe + 0.004 * sampleNoise(position, {frequency: 2.4}) - 0.0005 * lenticel,
        };
    };
}

export default function buildApple(style: Style): Mesh[] {
    const asymmetry = 0.045 * style.realism;
    const fruit = createWhole({profile: PROFILE, asymmetry, material: 'waxy', shadeSkin: createSkinShader(style)});
    const stem = createStem(style, style.resolveValues(STEM));
    const leaf = transformMesh(createLeaf(style, style.resolveValues(LEAF)), LEAF_POSE);
    return addToyFace(style, poseGroup([fruit, stem, leaf], style.selectValue(POSE)), FACE);
}
