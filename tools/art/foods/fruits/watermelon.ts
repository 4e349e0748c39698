import {type MelonSection, createMelonFlesh} from '../../builders/melon';
import {blendColors} from '../../geometry/color';
import {createOvalProfile} from '../../geometry/lathe';
import {TAU, getFractionalPart, evaluateSmoothstep, createVector} from '../../geometry/math';
import type {Mesh} from '../../geometry/mesh';
import {sampleCells, warpPosition} from '../../geometry/noise';
import {type Arrangement, arrangePieces} from '../../parts/arrangement';
import {type Body, createWedge, createWhole} from '../../parts/body';
import {createTube, createTwig} from '../../parts/stem';
import {distortGroup} from '../../parts/variation';
import type {Style} from '../../style';

const PALETTE = {
    ground: {realistic: 0x5c9034, toy: 0x62c83e},
    lightGround: 0x9cbc62,
    stripe: {realistic: 0x123812, toy: 0x1c8434},
    vein: 0x2f6420,
    fieldSpot: 0xd0c060,
    scar: 0xb0a468,
};
const FIELD_SPOT_CENTER = createVector(-0.72, -0.6, -0.35);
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
    coarseness: 0.9,
    juiciness: 0.8,
    seeds: {
        realistic: {
            radii: [0.02, 0.038, 0.009],
            color: 0x2c140a,
            taper: 0.4,
            rows: [
                {radius: 0.38, count: 5},
                {radius: 0.58, count: 9},
            ],
            arc: 160,
            jitter: 0.065,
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
const DRY_STEM = {
    path: [
        [0, 0, 1],
        [0, 0, 1.14],
        [0.08, 0, 1.27],
        [0.22, -0.03, 1.27],
        [0.3, -0.08, 1.18],
        [0.43, -0.06, 1.17],
        [0.48, 0, 1.28],
    ],
    radius: 0.034,
    tipRadius: 0.014,
    nodeCount: 3,
    palette: {base: 0x5c7030, tip: 0x7c6840, cut: 0xb4a070},
} as const;
const TOY_STEM = {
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
    radius: 0.065,
    tipRadius: 0.035,
    color: 0x24963a,
    tipColor: 0x54bc3c,
    smoothing: 0.025,
    resolution: [24, 160],
} as const;
const WEDGE_ANGLE = {realistic: 62, toy: 44};
const WEDGE_DISTORTION = {frequency: 1.3, octaves: 4, amplitude: 0.011};
const ARRANGEMENT: Arrangement = {
    mainPose: {
        realistic: {scale: [0.97, 0.97, 1.12], rotation: [4, -46, 8]},
        toy: {scale: [1.06, 1.06, 0.96], rotation: [3, -5, 0]},
    },
    accessoryPoses: {
        realistic: [{scale: [1.08, 0.97, 0.97], rotation: [7, -3, -15], position: [0.62, -1.62, 0]}],
        toy: [{scale: 0.72, rotation: [-4, -14, 16], position: [0.85, -1.25, 0]}],
    },
    face: {offset: [-0.04, 0.12], roll: 5, blushColor: 0xff8a8a},
};

function createBody({realism, resolveValues, sampleNoise}: Style): Body {
    const palette = resolveValues(PALETTE);
    const {count, waveAmplitude, blur} = resolveValues(STRIPES);
    return {
        profile: createOvalProfile(OVAL),
        asymmetry: 0.03 * realism,
        material: 'waxy',
        shadeSkin: ({position, u, v}) => {
            const fray = sampleNoise(position, {frequency: 6, octaves: 4});
            const patch = sampleNoise(position, {frequency: 1.7, octaves: 2});
            const grain = sampleNoise(position, {frequency: 26, octaves: 2});
            const phase = u * count + 0.15 * fray + waveAmplitude * Math.sin(7 * v * TAU);
            const stripeDistance = 0.5 - Math.abs(getFractionalPart(phase) - 0.5) + 0.08 * patch + 0.09 * grain;
            const veinCell = sampleCells(warpPosition(position, {frequency: 14, amplitude: 0.015}), {frequency: 20});
            const fieldSpot =
                realism * evaluateSmoothstep(0.6, 0.15, position.distanceTo(FIELD_SPOT_CENTER) + 0.1 * fray);
            const scar = evaluateSmoothstep(0.8, 1, sampleNoise(position, {frequency: 3.1, octaves: 5}));
            return {
                color: blendColors(
                    palette.ground,
                    [palette.lightGround, realism * stripeDistance + 0.25 * patch + 0.2 * grain],
                    [palette.vein, 0.55 * realism * evaluateSmoothstep(0.18, 0, veinCell.edge)],
                    [
                        palette.stripe,
                        evaluateSmoothstep(blur, -blur, stripeDistance - 0.2 - 0.03 * realism) * (0.94 + 0.2 * fray),
                    ],
                    [palette.fieldSpot, 0.85 * fieldSpot],
                    [palette.scar, 0.7 * scar],
                ),
                roughness: 0.44 + 0.1 * patch,
                height: 0.004 * patch + 0.0012 * fray + 0.008 * realism * stripeDistance,
            };
        },
    };
}

export default function buildWatermelon(style: Style): Mesh[] {
    const body = createBody(style);
    const stem = style.isToy ? createTube(TOY_STEM) : createTwig(style, DRY_STEM);
    const whole = [createWhole(body), stem];
    const wedge = createWedge(style, body, {
        ...createMelonFlesh(style, SECTION),
        angle: style.selectValue(WEDGE_ANGLE),
    });
    return arrangePieces(style, ARRANGEMENT, whole, distortGroup(style, wedge, WEDGE_DISTORTION));
}
