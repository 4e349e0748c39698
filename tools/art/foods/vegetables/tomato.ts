import {blendColors} from '../../geometry/color';
import {evaluateGaussian, evaluateSmoothstep} from '../../geometry/math';
import type {Mesh, Shader} from '../../geometry/mesh';
import {getStreakPosition} from '../../geometry/noise';
import {poseGroup} from '../../geometry/pose';
import {sampleSectors} from '../../geometry/sectors';
import {transformGroup} from '../../geometry/transform';
import {createWhole} from '../../parts/body';
import {createCalyx} from '../../parts/calyx';
import {createHairs} from '../../parts/hairs';
import {GREEN_STEM, createStem} from '../../parts/stem';
import {addToyFace} from '../../parts/toyFace';
import {distortGroup} from '../../parts/variation';
import type {Style} from '../../style';

const PALETTE = {
    red: {realistic: 0xd2200e, toy: 0xe82010},
    darkRed: 0xb4120c,
    shoulder: {realistic: 0xe4541a, toy: 0xff5a2c},
    cavity: 0xc89a2c,
    speck: 0xf09a50,
};
const PROFILE = [
    [0, -0.76],
    [0.36, -0.75],
    [0.76, -0.54],
    [0.99, -0.12],
    [0.98, 0.28],
    [0.78, 0.61],
    [0.46, 0.75],
    [0.18, 0.7],
    [0, 0.64],
] as const;
const LOBES = {count: 6, irregularity: {realistic: 0.14, toy: 0}};
const CALYX = {
    count: 6,
    length: {realistic: 0.68, toy: 0.72},
    width: {realistic: 0.17, toy: 0.29},
    widestAt: 0.3,
    roundness: {realistic: 0, toy: 0.2},
    lift: {realistic: 19, toy: 32},
    bend: {realistic: -0.15, toy: 0.95},
    fold: {realistic: -0.5, toy: 0},
    veinCount: 2,
    palette: {dark: 0x3c681a, light: 0x6c982c, vein: 0x7c9c3c},
};
const CALYX_DISTORTION = {frequency: 3.5, amplitude: 0.022};
const CALYX_POSE = {position: [0, 0, 0.7]} as const;
const STEM = {
    ...GREEN_STEM,
    palette: {base: 0x486c1e, tip: 0x5e8428, cut: 0xa4ac60},
    path: [
        [0, 0, 0.62],
        [0, 0.02, 0.92],
        [0.05, 0.06, 1.12],
        [0.19, 0.1, 1.24],
    ],
    radius: {realistic: 0.05, toy: 0.075},
} as const;
const STEM_FUZZ = {count: 500, length: 0.03, radius: 0.0014, color: 0xdce8c0};
const POSE = {realistic: {rotation: [16, -7, 0]}, toy: {rotation: [12, 4, 0], scale: [1.04, 1, 1]}} as const;
const FACE = {expression: 'joy', offset: [0, -0.1], size: 1.05, roll: -4, blushColor: 0xffa49a} as const;

function createSkinShader({realism, resolveValues, sampleNoise, sampleSpots}: Style): Shader {
    const palette = resolveValues(PALETTE);
    const lobes = resolveValues(LOBES);
    return ({position, u, v}) => {
        const patch = sampleNoise(position, {frequency: 1.1, octaves: 3});
        const streak = sampleNoise(getStreakPosition(u, v, {axialScale: 0.5}), {frequency: 7, octaves: 3});
        const crease = Math.sin(Math.PI * sampleSectors(u, 1, lobes).offset) ** 4 * evaluateGaussian(v - 0.82, 0.15);
        return {
            color: blendColors(
                palette.red,
                [palette.darkRed, -0.6 * patch],
                [palette.shoulder, 0.7 * evaluateSmoothstep(0.62, 0.95, v + 0.05 * streak) + 0.22 * patch],
                [palette.cavity, realism * evaluateSmoothstep(0.9, 0.98, v + 0.025 * streak)],
                [palette.speck, 0.3 * sampleSpots(position, {frequency: 44, radius: 0.22})],
            ),
            roughness: 0.23 + 0.05 * sampleNoise(position, {frequency: 7, octaves: 3}),
            height:
                -0.045 * crease +
                0.003 * sampleNoise(position, {frequency: 2.6}) +
                0.00015 * sampleNoise(position, {frequency: 34}),
        };
    };
}

function createSepals(style: Style): Mesh[] {
    const calyx = createCalyx(style, style.resolveValues(CALYX));
    return transformGroup(distortGroup(style, [calyx], CALYX_DISTORTION), CALYX_POSE);
}

export default function buildTomato(style: Style): Mesh[] {
    const asymmetry = 0.035 * style.realism;
    const fruit = createWhole({profile: PROFILE, asymmetry, material: 'polished', shadeSkin: createSkinShader(style)});
    const stem = createStem(style, style.resolveValues(STEM));
    const fuzz = style.isToy ? [] : [createHairs(stem, STEM_FUZZ)];
    return addToyFace(style, poseGroup([fruit, ...createSepals(style), stem, ...fuzz], style.selectValue(POSE)), FACE);
}
