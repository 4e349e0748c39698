import {type MelonSection, createMelonFlesh} from '../../builders/melon';
import {blendColors} from '../../geometry/color';
import {createOvalProfile} from '../../geometry/lathe';
import {evaluateSmoothstep} from '../../geometry/math';
import type {Mesh} from '../../geometry/mesh';
import {getStreakPosition} from '../../geometry/noise';
import {type Arrangement, arrangePieces} from '../../parts/arrangement';
import {type Body, createLengthwiseHalf, createWhole} from '../../parts/body';
import {GREEN_STEM, createStem} from '../../parts/stem';
import type {Style} from '../../style';

const PALETTE = {cream: {realistic: 0xe8e09c, toy: 0xe2e490}, green: 0xc8d078, fleck: 0xece8c4, scar: 0xa08c54};
const OVAL = {radius: 1, halfHeight: 1.1, exponent: 2.05};
const SECTION: MelonSection = {
    palette: {
        skin: {realistic: 0xd4d490, toy: 0xe2e490},
        outerRind: 0x84ac38,
        innerRind: {realistic: 0xa4c450, toy: 0x78c844},
        flesh: {realistic: 0xd4e094, toy: 0xb4e478},
        lightFlesh: {realistic: 0xbcd470, toy: 0xa4dc64},
        core: {realistic: 0xdcd890, toy: 0xdcf0a0},
    },
    rindThickness: {realistic: 0.1, toy: 0.16},
    rindBlur: {realistic: 0.08, toy: 0.02},
    coarseness: 0.6,
    cavity: {radius: 0.5, depth: 0.17},
    seeds: {
        realistic: {
            radii: [0.026, 0.062, 0.012],
            color: 0xe4bc70,
            material: 'wet',
            rows: [
                {radius: 0.36, count: 42},
                {radius: 0.25, count: 26},
                {radius: 0.16, count: 12},
            ],
            arc: 360,
            jitter: 0.03,
        },
        toy: {
            radii: [0.055, 0.1, 0.03],
            color: 0xf0c060,
            material: 'vinyl',
            rows: [{radius: 0.24, count: 8}],
            arc: 360,
            jitter: 0,
        },
    },
};
const STEM = {
    ...GREEN_STEM,
    palette: {base: 0x9c9c54, tip: 0x8c7844, cut: 0xc0b080},
    path: [
        [0, 0, 1.05],
        [0, 0, 1.14],
        [0.04, 0, 1.24],
    ],
    radius: {realistic: 0.034, toy: 0.075},
} as const;
const ARRANGEMENT: Arrangement = {
    mainPose: {realistic: {rotation: [24, -52, 0]}, toy: {rotation: [4, -10, 0]}},
    accessoryPoses: {
        realistic: [{scale: 0.9, rotation: [45, 14, -14], position: [1.05, -1.6, 0]}],
        toy: [{scale: 0.62, rotation: [56, 6, 10], position: [1.15, -1.05, 0]}],
    },
    face: {expression: 'wink', offset: [-0.08, 0.08], roll: 6},
};

function createBody({realism, resolveValues, sampleNoise, sampleSpots}: Style): Body {
    const palette = resolveValues(PALETTE);
    return {
        profile: createOvalProfile(OVAL),
        asymmetry: 0.022 * realism,
        material: 'waxy',
        shadeSkin: ({position, u, v}) => {
            const streak = sampleNoise(getStreakPosition(u, v, {axialScale: 0.5}), {frequency: 2.5, octaves: 4});
            const patch = sampleNoise(position, {frequency: 1.3, octaves: 5});
            const crack = sampleNoise(getStreakPosition(u, v, {axialScale: 14}), {frequency: 6, octaves: 2});
            const scar = evaluateSmoothstep(0.6, 0.85, crack) * evaluateSmoothstep(0.1, 0.6, patch);
            return {
                color: blendColors(
                    palette.cream,
                    [palette.green, 0.25 + 0.3 * patch + 0.22 * streak + 0.7 * evaluateSmoothstep(0.82, 1, v)],
                    [palette.fleck, 0.6 * sampleSpots(position, {frequency: 26, radius: 0.35})],
                    [palette.scar, 0.6 * (scar + sampleSpots(position, {frequency: 8, radius: 0.1, density: 0.5}))],
                ),
                roughness: 0.42 + 0.06 * patch,
                height: 0.002 * streak + 0.001 * scar,
            };
        },
    };
}

export default function buildHoneydew(style: Style): Mesh[] {
    const body = createBody(style);
    const stem = createStem(style, style.resolveValues(STEM));
    const whole = [createWhole(body), stem];
    const half = createLengthwiseHalf(style, body, createMelonFlesh(style, SECTION));
    return arrangePieces(style, ARRANGEMENT, whole, half);
}
