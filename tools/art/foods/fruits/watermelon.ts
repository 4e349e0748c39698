import {type MelonSection, createMelonFlesh} from '../../builders/melon';
import {blendColors} from '../../geometry/color';
import {createOvalProfile} from '../../geometry/lathe';
import {TAU, fract, smoothstep} from '../../geometry/math';
import type {Mesh} from '../../geometry/mesh';
import {sampleCells, warpPosition} from '../../geometry/noise';
import {poseAccessory, poseGroup} from '../../geometry/pose';
import {type Body, createWedge, createWhole} from '../../parts/body';
import {createTube} from '../../parts/stem';
import {addToyFace} from '../../parts/toyFace';
import type {Style} from '../../style';

const PALETTE = {
    ground: {realistic: 0x5c9034, toy: 0x62c83e},
    lightGround: 0x9cbc62,
    stripe: {realistic: 0x123812, toy: 0x1c8434},
    vein: 0x2f6420,
};
const OVAL = {radius: 1, halfHeight: 1.04, exponent: 2.08};
const STRIPES = {
    count: {realistic: 14, toy: 10},
    waveAmplitude: {realistic: 0, toy: 0.06},
    blur: {realistic: 0.05, toy: 0.02},
};
const SECTION: MelonSection = {
    palette: {
        skin: {realistic: 0x1c4a16, toy: 0x24963a},
        outerRind: {realistic: 0x9cc45c, toy: 0xc6f090},
        innerRind: {realistic: 0xe4eabc, toy: 0xf8ffe0},
        flesh: {realistic: 0xe02c34, toy: 0xf8303e},
        lightFlesh: {realistic: 0xf66a66, toy: 0xff4450},
        core: {realistic: 0xc81624, toy: 0xf8303e},
    },
    rindThickness: {realistic: 0.125, toy: 0.19},
    rindBlur: {realistic: 0.05, toy: 0.01},
    coarseness: 1,
    seeds: {
        realistic: {
            radii: [0.021, 0.038, 0.01],
            color: 0x1e100a,
            taper: 0.4,
            rows: [
                {radius: 0.42, count: 6},
                {radius: 0.58, count: 9},
            ],
            arc: 160,
            jitter: 0.045,
        },
        toy: {
            radii: [0.04, 0.068, 0.022],
            color: 0x1e100a,
            taper: 0.45,
            rows: [
                {radius: 0.32, count: 3},
                {radius: 0.6, count: 5},
            ],
            arc: 160,
            jitter: 0,
        },
    },
};
const STEM = {
    path: [
        [0, 0, 1],
        [0, 0, 1.17],
        [0.1, 0, 1.32],
        [0.26, 0.03, 1.35],
        [0.31, 0.06, 1.22],
        [0.2, 0, 1.18],
        [0.2, -0.08, 1.33],
        [0.34, -0.08, 1.45],
        [0.48, -0.05, 1.43],
    ],
    radius: {realistic: 0.04, toy: 0.065},
    tipRadius: {realistic: 0.012, toy: 0.035},
    color: {realistic: 0x56702a, toy: 0x24963a},
    tipColor: {realistic: 0x7c6836, toy: 0x54bc3c},
    smoothing: 0.025,
    resolution: [24, 160],
} as const;
const WHOLE_POSE = {
    realistic: {rotation: [8, -16, 0]},
    toy: {scale: [1.06, 1.06, 0.96], rotation: [3, -5, 0]},
} as const;
const WEDGE_ANGLE = {realistic: 62, toy: 44};
const WEDGE_POSE = {
    realistic: {scale: 0.92, rotation: [9, -2, -19], position: [0.72, -1.55, 0]},
    toy: {scale: 0.72, rotation: [-4, -14, 16], position: [0.85, -1.25, 0]},
} as const;
const FACE = {offset: [-0.04, 0.12], roll: 5, blushColor: 0xff8a8a} as const;

function createBody({realism, resolveValues, sampleNoise}: Style): Body {
    const palette = resolveValues(PALETTE);
    const {count, waveAmplitude, blur} = resolveValues(STRIPES);
    return {
        profile: createOvalProfile(OVAL),
        asymmetry: 0.015 * realism,
        material: 'waxy',
        shadeSkin: ({position, u, v}) => {
            const fray = sampleNoise(position, {frequency: 6, octaves: 4});
            const patch = sampleNoise(position, {frequency: 1.7, octaves: 2});
            const grain = sampleNoise(position, {frequency: 26, octaves: 2});
            const phase = u * count + 0.15 * fray + waveAmplitude * Math.sin(7 * v * TAU);
            const stripeDistance = 0.5 - Math.abs(fract(phase) - 0.5) + 0.04 * patch + 0.06 * grain;
            const veinCell = sampleCells(warpPosition(position, {frequency: 14, amplitude: 0.015}), {frequency: 20});
            return {
                color: blendColors(
                    palette.ground,
                    [palette.lightGround, realism * stripeDistance + 0.25 * patch + 0.2 * grain],
                    [palette.vein, 0.55 * realism * smoothstep(0.18, 0, veinCell.edge)],
                    [
                        palette.stripe,
                        smoothstep(blur, -blur, stripeDistance - 0.2 - 0.03 * realism) * (0.94 + 0.2 * fray),
                    ],
                ),
                roughness: 0.3 + 0.05 * patch,
                height: 0.002 * patch,
            };
        },
    };
}

export default function buildWatermelon(style: Style): Mesh[] {
    const body = createBody(style);
    const whole = poseGroup([createWhole(body), createTube(style.resolveValues(STEM))], style.selectValue(WHOLE_POSE));
    const wedge = createWedge(style, body, {
        ...createMelonFlesh(style, SECTION),
        angle: style.selectValue(WEDGE_ANGLE),
    });
    return [...addToyFace(style, whole, FACE), ...poseAccessory(wedge, style.selectValue(WEDGE_POSE))];
}
