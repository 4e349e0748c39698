import {blendColors} from '../../geometry/color';
import {TAU, evaluateGaussian, evaluateSmoothstep} from '../../geometry/math';
import {type Mesh, shadeMesh} from '../../geometry/mesh';
import {getStreakPosition} from '../../geometry/noise';
import {type SweepOptions, createSweep} from '../../geometry/sweep';
import {type Arrangement, arrangePieces} from '../../parts/arrangement';
import type {Style} from '../../style';

const PALETTE = {
    cream: {realistic: 0xe8c794, toy: 0xf4cc88},
    ivory: 0xf0dcb4,
    toasted: {realistic: 0xcc9450, toy: 0xe8ac5c},
    skin: {realistic: 0x8c5628, toy: 0xd09448},
};
/** Darker than the main kernel, so that an accessory in front of it keeps its outline. */
const ACCESSORY_PALETTE = {
    ...PALETTE,
    cream: {realistic: 0xe0b478, toy: 0xe0a050},
    toasted: {realistic: 0xc08440, toy: 0xd08c3c},
};
const SHAPE: SweepOptions = {
    path: [
        [-0.58, 0, 0.92],
        [-0.85, 0, 0.3],
        [-0.55, 0, -0.28],
        [0.1, 0, -0.46],
        [0.7, 0, -0.18],
        [0.92, 0, 0.3],
        [0.76, 0, 0.76],
    ],
    radius: [
        [0, 0.5],
        [0.25, 0.56],
        [0.55, 0.53],
        [0.8, 0.41],
        [1, 0.31],
    ],
    capLength: 0.14,
    resolution: [240, 420],
};
const ARRANGEMENT: Arrangement = {
    mainPose: {realistic: {rotation: [-20, 38, 0]}, toy: {rotation: [-10, 10, 0]}},
    accessoryPoses: {
        realistic: [
            {scale: 0.6, rotation: [44, 170, 0], position: [-1.3, -1.6, 0]},
            {scale: 0.56, rotation: [-26, -16, 0], position: [0.3, -1.45, 0]},
        ],
        toy: [
            {scale: 0.42, rotation: [30, 170, 0], position: [-0.9, -2, 0]},
            {scale: 0.4, rotation: [-12, -44, 0], position: [0.85, -0.7, 0]},
        ],
    },
    face: {expression: 'wink', size: 0.8, offset: [-0.06, -0.46], roll: -8},
};

function createKernel(style: Style, styledPalette: typeof PALETTE): Mesh {
    const palette = style.resolveValues(styledPalette);
    return shadeMesh(createSweep(SHAPE), 'satin', ({position, u, v}) => {
        const patch = style.sampleNoise(position, {frequency: 1.2, octaves: 4});
        const grain = style.sampleNoise(position, {frequency: 20, octaves: 3});
        const streak = style.sampleNoise(getStreakPosition(u, v, {axialScale: 1.1}), {frequency: 2.6, octaves: 4});
        const endFade = evaluateSmoothstep(0, 0.08, Math.min(v, 1 - v));
        const seam = evaluateGaussian(Math.cos(u * TAU) - 0.15 + 0.02 * patch, 0.035) * Math.sqrt(endFade);
        const speck = style.sampleSpots(position, {frequency: 6, radius: 0.16 + 0.1 * grain, density: 0.35});
        const scuff = evaluateSmoothstep(0.45, 0.7, style.sampleNoise(position, {frequency: 3.1, octaves: 4}));
        const dent = style.sampleNoise(position, {frequency: 1.05});
        return {
            color: blendColors(
                palette.cream,
                [
                    palette.toasted,
                    0.55 * patch - 0.25 * streak * endFade + 0.5 * evaluateSmoothstep(0.25, 0.5, Math.abs(v - 0.5)),
                ],
                [palette.ivory, 0.2 * grain + 0.55 * scuff - 0.3 * patch],
                [palette.skin, 0.55 * seam + 0.65 * speck],
            ),
            roughness: 0.46 + 0.2 * scuff,
            height: 0.028 * dent + 0.008 * streak * endFade + 0.001 * grain - 0.003 * scuff - 0.025 * seam,
        };
    });
}

export default function buildCashew(style: Style): Mesh[] {
    return arrangePieces(style, ARRANGEMENT, [createKernel(style, PALETTE)], [createKernel(style, ACCESSORY_PALETTE)]);
}
