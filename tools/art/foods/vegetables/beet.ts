import {createCrinkledBlade, createFoliage} from '../../builders/rootFoliage';
import {createTaproot, createTaprootBody} from '../../builders/taproot';
import {blendColors} from '../../geometry/color';
import {TAU, smoothstep} from '../../geometry/math';
import type {Mesh} from '../../geometry/mesh';
import {getStreakPosition} from '../../geometry/noise';
import {poseAccessory, poseGroup} from '../../geometry/pose';
import {createSlice} from '../../parts/body';
import type {Flesh} from '../../parts/cutFace';
import {addToyFace} from '../../parts/toyFace';
import type {Style} from '../../style';

const SKIN_COLOR = {realistic: 0x5c1a2c, toy: 0x981844};
const FLESH_PALETTE = {flesh: {realistic: 0x6c0626, toy: 0x980c3c}, ring: {realistic: 0xa01848, toy: 0xe44484}};
const RING_COUNT = {realistic: 6.5, toy: 3.5};
const ROOT = {
    profile: {
        realistic: [
            [0, -2.15],
            [0.018, -2.1],
            [0.055, -1.55],
            [0.17, -1.12],
            [0.5, -0.8],
            [0.87, -0.42],
            [1, 0.06],
            [0.84, 0.55],
            [0.48, 0.84],
            [0.26, 0.97],
            [0, 1],
        ],
        toy: [
            [0, -1.4],
            [0.08, -1.34],
            [0.2, -1.05],
            [0.55, -0.78],
            [0.92, -0.4],
            [1.05, 0.08],
            [0.88, 0.6],
            [0.46, 0.92],
            [0, 1],
        ],
    },
    resolution: [440, 480],
    color: SKIN_COLOR,
    zones: {
        realistic: [
            {color: 0x842040, range: [-0.2, -1.1]},
            {color: 0x4c302c, range: [0.35, 0.95]},
        ],
        toy: [],
    },
    palette: {groove: 0x34141a, lenticel: 0x9c7068},
    rings: {frequency: 9, strength: 1},
    roughness: 0.52,
    tailBend: {curvature: -0.9, maxZ: -1},
} as const;
const BLADE = {
    length: {realistic: 1.7, toy: 1.2},
    width: {realistic: 1.2, toy: 0.8},
    widestAt: 0.4,
    lobes: {count: 4, depth: 0.06},
    palette: {dark: 0x3c7420, light: 0x74a838, vein: 0x9c1c40},
    toyPalette: {dark: 0x24883c, light: 0x54bc3c, vein: 0xc01450},
};
const FOLIAGE = {
    crown: {z: 0.95, radius: 0.15},
    petiole: {
        realistic: {
            length: 2.55,
            radius: 0.058,
            tipRadius: 0.01,
            bladeStart: 1.05,
            baseColor: 0x6c1430,
            color: 0xb01c48,
        },
        toy: {length: 1, radius: 0.085, tipRadius: 0.06, bladeStart: 0.6, baseColor: 0xa41448, color: 0xcc2058},
    },
    leaves: [
        {lean: 22, azimuth: 188, scale: 0.9},
        {lean: 10, azimuth: 130, scale: 1.04},
        {lean: 5, azimuth: -60, scale: 0.92},
        {lean: 23, azimuth: 8, scale: 0.92},
    ],
} as const;
const WHOLE_POSE = {realistic: {rotation: [-12, 42, 0]}, toy: {rotation: [0, 8, 0]}} as const;
const SLICE_POSE = {
    realistic: {scale: 0.88, rotation: [53, 0, -4], position: [1.4, -1.1, 0]},
    toy: {scale: 0.68, rotation: [64, 0, 8], position: [1.25, -0.9, 0]},
} as const;
const FACE = {expression: 'laugh', offset: [-0.04, 0.24], size: 1.05, roll: -6, blushColor: 0xff6c98} as const;

function createFlesh(style: Style): Flesh {
    const palette = style.resolveValues(FLESH_PALETTE);
    const ringCount = style.selectValue(RING_COUNT);
    const skinColor = style.selectValue(SKIN_COLOR);
    return {
        shadeFace: ({position, u, v, depth}) => {
            const drift = 0.045 * style.sampleNoise(position, {frequency: 0.9, octaves: 3});
            const ray = style.sampleNoise(getStreakPosition(u, v, {axialScale: 0.7}), {frequency: 16, octaves: 2});
            const ring = smoothstep(-0.5, 1.1, Math.cos((v ** 1.3 + drift) * ringCount * TAU) + 0.5 * ray);
            return {
                color: blendColors(
                    palette.flesh,
                    [palette.ring, ring * (0.8 + 0.3 * ray)],
                    [skinColor, smoothstep(0.04, 0.02, depth)],
                ),
                roughness: 0.26,
                height: 0.0006 * ray + 0.001 * ring,
            };
        },
    };
}

export default function buildBeet(style: Style): Mesh[] {
    const root = style.resolveValues(ROOT);
    const blade = createCrinkledBlade(style, style.resolveValues(BLADE));
    const whole = [...createTaproot(style, root), ...createFoliage(style, style.resolveValues(FOLIAGE), blade)];
    const slice = createSlice(style, createTaprootBody(style, root), {
        ...createFlesh(style),
        level: 0.62,
        thickness: 0.22,
    });
    return [
        ...addToyFace(style, poseGroup(whole, style.selectValue(WHOLE_POSE)), FACE),
        ...poseAccessory(slice, style.selectValue(SLICE_POSE)),
    ];
}
