import {createCrinkledBlade, createFoliage} from '../../builders/rootFoliage';
import {createTaproot} from '../../builders/taproot';
import type {Mesh} from '../../geometry/mesh';
import {poseGroup} from '../../geometry/pose';
import {addToyFace} from '../../parts/toyFace';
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
    color: {realistic: 0xcc1c3c, toy: 0xe81c44},
    zones: [
        {color: 0xe8648a, range: [-0.52, -0.76]},
        {color: 0xf4ece0, range: [-0.64, -0.86]},
    ],
    palette: {groove: 0x90283a, lenticel: 0xf0c0bc},
    rings: {frequency: 7, strength: 0.42},
    roughness: 0.36,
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
            length: 3.05,
            radius: 0.055,
            tipRadius: 0.008,
            bladeStart: 0.8,
            baseColor: 0xb85058,
            color: 0xa4c060,
        },
        toy: {length: 0.8, radius: 0.085, tipRadius: 0.05, bladeStart: 0.35, baseColor: 0x7cd048, color: 0x48b43c},
    },
    leaves: [
        {lean: 19, azimuth: 175, scale: 0.88},
        {lean: 8, azimuth: 85, scale: 1.05},
        {lean: 19, azimuth: -20, scale: 0.8},
    ],
} as const;
const FRONT_POSE = {
    realistic: {rotation: [-58, 22, 0], position: [-0.05, -0.8, 0]},
    toy: {position: [0, -0.3, 0]},
} as const;
const SIDE_POSES = {
    realistic: [
        {rotation: [-48, 40, 0], position: [-1.35, 0.3, 0]},
        {scale: 0.92, rotation: [-54, -18, 0], position: [1.3, 0.15, 0]},
    ],
    toy: [
        {scale: 0.88, rotation: [0, 6, 0], position: [-1.3, 0.75, 0]},
        {scale: 0.88, rotation: [0, -6, 0], position: [1.3, 0.75, 0]},
    ],
} as const;
const FACE = {expression: 'laugh', offset: [0, 0.34], size: 1.05, blushColor: 0xffa8b4} as const;

export default function buildRadish(style: Style): Mesh[] {
    const blade = createCrinkledBlade(style, style.resolveValues(BLADE));
    const plant = [
        ...createTaproot(style, style.resolveValues(ROOT)),
        ...createFoliage(style, style.resolveValues(FOLIAGE), blade),
    ];
    return [
        ...addToyFace(style, poseGroup(plant, style.selectValue(FRONT_POSE)), FACE),
        ...style.selectValue(SIDE_POSES).flatMap(pose => poseGroup(plant, pose)),
    ];
}
