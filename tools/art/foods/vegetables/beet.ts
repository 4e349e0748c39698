import {createCrinkledBlade} from '../../builders/crinkledBlade';
import {createFoliage} from '../../builders/rootFoliage';
import {createTaproot, createTaprootBody} from '../../builders/taproot';
import {blendColors} from '../../geometry/color';
import {TAU, evaluateSmoothstep, createVector} from '../../geometry/math';
import type {Mesh} from '../../geometry/mesh';
import {getStreakPosition} from '../../geometry/noise';
import {type Arrangement, arrangePieces} from '../../parts/arrangement';
import {createSlice} from '../../parts/body';
import type {Flesh} from '../../parts/cutFace';
import {distortGroup} from '../../parts/variation';
import type {Style} from '../../style';

const SKIN_COLOR = {realistic: 0x5c1a2c, toy: 0x981844};
const FLESH_PALETTE = {
    flesh: {realistic: 0x620424, toy: 0x980c3c},
    ring: {realistic: 0x9c1848, toy: 0xe44484},
    juice: 0x3c0212,
};
const RING_COUNT = {realistic: 5.2, toy: 3.5};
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
            {color: 0x5c4034, range: [0.25, 0.9]},
        ],
        toy: [],
    },
    palette: {groove: 0x34141a, lenticel: 0x9c7068},
    rings: {frequency: 9, strength: 1},
    roughness: 0.52,
    tailBend: {curvature: -0.9, maxZ: -1},
} as const;
const BLADE = {
    length: {realistic: 2.05, toy: 1.2},
    width: {realistic: 1.35, toy: 0.8},
    widestAt: 0.4,
    lobes: {count: 4, depth: 0.06},
    palette: {dark: 0x386c20, light: 0x80b03c, vein: 0x9c1c40},
    toyPalette: {dark: 0x24883c, light: 0x54bc3c, vein: 0xc01450},
};
const FOLIAGE = {
    crown: {z: 0.95, radius: 0.15},
    petiole: {
        realistic: {
            length: 2.8,
            radius: 0.062,
            tipRadius: 0.006,
            bladeStart: 0.9,
            baseColor: 0x54202a,
            color: 0x9c2044,
        },
        toy: {length: 1, radius: 0.085, tipRadius: 0.06, bladeStart: 0.6, baseColor: 0xa41448, color: 0xcc2058},
    },
    leaves: {
        realistic: [
            {lean: 31, azimuth: 178, scale: 0.84},
            {lean: 17, azimuth: 150, scale: 0.98},
            {lean: 12, azimuth: 70, scale: 1.04},
            {lean: 11, azimuth: -125, scale: 0.68},
            {lean: 10, azimuth: -25, scale: 0.9},
            {lean: 42, azimuth: 160, scale: 0.78},
            {lean: 23, azimuth: -8, scale: 0.74},
        ],
        toy: [
            {lean: 22, azimuth: 188, scale: 0.9},
            {lean: 10, azimuth: 130, scale: 1.04},
            {lean: 5, azimuth: -60, scale: 0.92},
            {lean: 23, azimuth: 8, scale: 0.92},
        ],
    },
    curl: 1,
} as const;
const LEAF_SCARS = {
    crown: {z: 0.93, radius: 0.25},
    petiole: {length: 0.14, radius: 0.085, tipRadius: 0.035, baseColor: 0x3c2420, color: 0x5c3830},
    leaves: Array.from({length: 14}, (_, index) => ({
        lean: 8 + index,
        azimuth: 137 * index,
        scale: 1.2 - 0.04 * index,
    })),
};
const DISTORTION = {frequency: 0.75, octaves: 3, amplitude: 0.035};
const SLICE = {level: 0.62, thickness: {realistic: 0.95, toy: 0.22}};
const SLICE_DISTORTION = {frequency: 0.55, amplitude: 0.05};
const ARRANGEMENT: Arrangement = {
    mainPose: {realistic: {rotation: [-18, 56, 0]}, toy: {rotation: [0, 8, 0]}},
    accessoryPoses: {
        realistic: [{scale: 0.92, rotation: [41, 0, -5], position: [1.45, -1.3, 0]}],
        toy: [{scale: 0.68, rotation: [64, 0, 8], position: [1.25, -0.9, 0]}],
    },
    face: {expression: 'laugh', offset: [-0.04, 0.24], size: 1.05, roll: -6, blushColor: 0xff6c98},
};

function createFlesh(style: Style): Flesh {
    const palette = style.resolveValues(FLESH_PALETTE);
    const ringCount = style.selectValue(RING_COUNT);
    const skinColor = style.selectValue(SKIN_COLOR);
    return {
        shadeFace: ({position, u, v, depth}) => {
            const drift = 0.085 * style.sampleNoise(position, {frequency: 0.8, octaves: 4});
            const ray = style.sampleNoise(getStreakPosition(u, v, {axialScale: 1.1}), {frequency: 11, octaves: 3});
            const stain = style.sampleNoise(position, {frequency: 1.4, octaves: 3});
            const grain = style.sampleNoise(position, {frequency: 17, octaves: 2});
            const knifeMark = style.sampleNoise(createVector(position.x + 0.6 * position.y, 0.1 * position.y), {
                frequency: 7,
            });
            const ring = evaluateSmoothstep(-0.5, 1.1, Math.cos((v ** 1.3 + drift) * ringCount * TAU) + 0.8 * ray);
            return {
                color: blendColors(
                    palette.flesh,
                    [palette.ring, ring * (0.8 - 0.3 * style.realism + 0.3 * ray - 0.45 * stain)],
                    [palette.juice, 0.45 * stain + 0.15 * grain + 0.4 * style.realism * v ** 4],
                    [skinColor, evaluateSmoothstep(0.04, 0.02, depth)],
                ),
                roughness: 0.27,
                height: 0.0002 * grain + 0.002 * knifeMark + 0.001 * ring,
            };
        },
    };
}

export default function buildBeet(style: Style): Mesh[] {
    const root = style.resolveValues(ROOT);
    const blade = createCrinkledBlade(style, style.resolveValues(BLADE));
    const whole = [
        ...distortGroup(style, createTaproot(style, root), DISTORTION),
        ...createFoliage(style, style.resolveValues(FOLIAGE), blade),
        ...(style.isToy ? [] : createFoliage(style, LEAF_SCARS)),
    ];
    const slice = createSlice(style, createTaprootBody(style, root), {
        ...createFlesh(style),
        ...style.resolveValues(SLICE),
    });
    return arrangePieces(style, ARRANGEMENT, whole, distortGroup(style, slice, SLICE_DISTORTION));
}
