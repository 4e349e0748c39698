import {createCrinkledBlade} from '../../builders/crinkledBlade';
import {createFoliage} from '../../builders/rootFoliage';
import {createTaproot, createTaprootBody} from '../../builders/taproot';
import {blendColors} from '../../geometry/color';
import type {Mesh} from '../../geometry/mesh';
import {poseAccessory, poseGroup} from '../../geometry/pose';
import {transformGroup} from '../../geometry/transform';
import {createLengthwiseHalf} from '../../parts/body';
import {getRindCoverage} from '../../parts/rind';
import {addToyFace} from '../../parts/toyFace';
import {distortGroup} from '../../parts/variation';
import type {Style} from '../../style';

const ROOT = {
    profile: {
        realistic: [
            [0, -1.85],
            [0.015, -1.8],
            [0.035, -1.4],
            [0.08, -1.05],
            [0.26, -0.8],
            [0.62, -0.52],
            [0.8, 0],
            [0.67, 0.48],
            [0.32, 0.74],
            [0, 0.78],
        ],
        toy: [
            [0, -1.42],
            [0.07, -1.36],
            [0.13, -1.05],
            [0.36, -0.78],
            [0.72, -0.47],
            [0.87, 0],
            [0.72, 0.5],
            [0.35, 0.75],
            [0, 0.78],
        ],
    },
    resolution: [240, 320],
    color: {realistic: 0xc41634, toy: 0xe81c44},
    zones: [
        {color: 0xe8648a, range: [-0.52, -0.76]},
        {color: 0xf4ece0, range: [-0.64, -0.86]},
    ],
    palette: {groove: 0x90283a, lenticel: 0xf0c0bc},
    rings: {frequency: 7, strength: 0.58},
    roughness: 0.42,
    tailBend: {curvature: -0.8, maxZ: -0.9},
} as const;
const BLADE = {
    length: {realistic: 2.4, toy: 1.35},
    width: {realistic: 1.4, toy: 0.85},
    widestAt: 0.64,
    lobes: {realistic: {count: 5, depth: 0.6}, toy: {count: 3, depth: 0.14}},
    palette: {dark: 0x3e7c20, light: 0x74ac34, vein: 0xa8c870},
};
const FOLIAGE = {
    crown: {z: 0.74, radius: 0.1},
    petiole: {
        realistic: {
            length: 2.9,
            radius: 0.085,
            tipRadius: 0.006,
            bladeStart: 0.65,
            baseColor: 0xa83c4c,
            color: 0xa4c060,
        },
        toy: {length: 0.8, radius: 0.085, tipRadius: 0.05, bladeStart: 0.35, baseColor: 0x7cd048, color: 0x48b43c},
    },
    leaves: {
        realistic: [
            {lean: 30, azimuth: 125, scale: 0.88},
            {lean: 14, azimuth: 130, scale: 0.92},
            {lean: 22, azimuth: -130, scale: 1.05},
            {lean: 24, azimuth: -65, scale: 0.84},
            {lean: 30, azimuth: -95, scale: 0.55},
        ],
        toy: [
            {lean: 19, azimuth: 175, scale: 0.88},
            {lean: 8, azimuth: 85, scale: 1.05},
            {lean: 19, azimuth: -20, scale: 0.8},
        ],
    },
    curl: 0.75,
} as const;
const DISTORTION = {frequency: 0.55, octaves: 2, amplitude: 0.08};
const FRONT_POSE = {
    realistic: {scale: 1.04, rotation: [-62, 0, -44], position: [-0.15, -0.95, 0]},
    toy: {position: [0, -0.3, 0]},
} as const;
const SIDE_POSES = {
    realistic: [
        {scale: [0.9, 0.9, 1.02], rotation: [-62, 0, -32], position: [-1.58, 0.15, 0]},
        {scale: [0.9, 0.9, 0.82], rotation: [-64, 0, 34], position: [1.45, -0.55, 0]},
    ],
    toy: [
        {scale: 0.88, rotation: [0, 6, 0], position: [-1.3, 0.75, 0]},
        {scale: 0.88, rotation: [0, -6, 0], position: [1.3, 0.75, 0]},
    ],
} as const;
const TOY_FLESH_COLOR = 0xfcf4ec;
const TOY_HALF_POSE = {scale: 0.62, rotation: [-16, 12, 0], position: [1.15, -1.25, 0]} as const;
const FACE = {expression: 'laugh', offset: [0, 0.34], size: 1.05, blushColor: 0xffa8b4} as const;

/** Returns an upright lengthwise half that faces the camera. */
function createToyHalf(style: Style): Mesh[] {
    const half = createLengthwiseHalf(style, createTaprootBody(style, style.resolveValues(ROOT)), {
        shadeFace: ({depth}) => ({color: blendColors(TOY_FLESH_COLOR, [ROOT.color.toy, getRindCoverage(depth, 0.1)])}),
    });
    return transformGroup(half, {rotation: [90, 0, 0]});
}

export default function buildRadish(style: Style): Mesh[] {
    const blade = createCrinkledBlade(style, style.resolveValues(BLADE));
    const foliage = createFoliage(style, style.resolveValues(FOLIAGE), blade);
    const plant = [...createTaproot(style, style.resolveValues(ROOT)), ...foliage];
    return [
        ...addToyFace(style, poseGroup(plant, style.selectValue(FRONT_POSE)), FACE),
        ...style
            .selectValue(SIDE_POSES)
            .flatMap((pose, index) => poseGroup(distortGroup(style, plant, DISTORTION, index), pose)),
        ...(style.isToy ? poseAccessory([...createToyHalf(style), ...foliage], TOY_HALF_POSE) : []),
    ];
}
