import {createFoliage} from '../../builders/rootFoliage';
import {createTaproot} from '../../builders/taproot';
import type {Mesh} from '../../geometry/mesh';
import {poseGroup, poseOnSupports} from '../../geometry/pose';
import {addToyFace} from '../../parts/toyFace';
import {distortGroup} from '../../parts/variation';
import type {Style} from '../../style';

const ROOT = {
    profile: {
        realistic: [
            [0, -2.9],
            [0.025, -2.85],
            [0.07, -2.2],
            [0.17, -1.35],
            [0.33, -0.4],
            [0.57, 0.5],
            [0.7, 1.15],
            [0.6, 1.56],
            [0.34, 1.68],
            [0.18, 1.62],
            [0, 1.6],
        ],
        toy: [
            [0, -1.7],
            [0.1, -1.62],
            [0.24, -0.9],
            [0.55, 0],
            [0.84, 0.85],
            [0.78, 1.42],
            [0.42, 1.68],
            [0, 1.64],
        ],
    },
    color: {realistic: 0xeed8a8, toy: 0xe8cc8c},
    zones: {
        realistic: [
            {color: 0xd8b87c, range: [-0.6, -2.6]},
            {color: 0x846434, range: [1.3, 1.85]},
        ],
        toy: [],
    },
    palette: {groove: 0xb48848, lenticel: 0xd4b47c},
    rings: {frequency: 10, strength: 1},
    toyGrooves: [
        [0.62, 1.36],
        [0.86, -0.05],
        [0.64, -0.4],
        [0.84, -0.8],
    ],
    roughness: 0.58,
    soilOpacity: 0.55,
    tailBend: {curvature: -0.2, maxZ: -0.9},
} as const;
const TRIMMED_TOP = {
    crown: {z: 1.62, radius: 0.14},
    petiole: {
        realistic: {length: 0.42, radius: 0.105, tipRadius: 0.06, baseColor: 0x6c5430, color: 0x94904c},
        toy: {length: 0.48, radius: 0.1, tipRadius: 0.11, baseColor: 0x88d048, color: 0x58bc3c},
    },
    leaves: [
        {lean: 17, azimuth: 185, scale: 0.95},
        {lean: 9, azimuth: 115, scale: 1.15},
        {lean: 12, azimuth: 50, scale: 1.05},
        {lean: 17, azimuth: -15, scale: 0.95},
        {lean: 10, azimuth: -100, scale: 0.8},
    ],
} as const;
const LARGE_POSE = {
    realistic: {rotation: [0, 57, 40], position: [0, 0.1, 0]},
    toy: {rotation: [0, -10, 0], position: [-0.6, -0.3, 0]},
} as const;
const SMALL_POSE = {
    realistic: {scale: [0.86, 0.86, 0.92], rotation: [77, 0, 68], position: [0.55, 0.15, 0]},
    toy: {scale: 0.88, rotation: [0, 17, 0], position: [0.45, 0.3, 0]},
} as const;
const DISTORTION = {frequency: 0.42, octaves: 3, amplitude: 0.08};
const FACE = {expression: 'joy', offset: [0, 0.72], size: 0.88, roll: 9} as const;

export default function buildParsnip(style: Style): Mesh[] {
    const plant = [
        ...createTaproot(style, style.resolveValues(ROOT)),
        ...createFoliage(style, style.resolveValues(TRIMMED_TOP)),
    ];
    const small = poseGroup(distortGroup(style, plant, DISTORTION, 2), style.selectValue(SMALL_POSE));
    const supports = style.isToy ? [] : small;
    const large = poseOnSupports(distortGroup(style, plant, DISTORTION), supports, style.selectValue(LARGE_POSE));
    return [...addToyFace(style, large, FACE), ...small];
}
