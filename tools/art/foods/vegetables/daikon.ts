import {createCrinkledBlade} from '../../builders/crinkledBlade';
import {createFoliage} from '../../builders/rootFoliage';
import {createTaproot} from '../../builders/taproot';
import type {Mesh} from '../../geometry/mesh';
import {poseGroup} from '../../geometry/pose';
import {addToyFace} from '../../parts/toyFace';
import {distortGroup} from '../../parts/variation';
import type {Style} from '../../style';

const ROOT = {
    profile: {
        realistic: [
            [0, -3.2],
            [0.016, -3.15],
            [0.05, -2.75],
            [0.22, -2.42],
            [0.48, -1.75],
            [0.63, -0.6],
            [0.65, 0.6],
            [0.6, 1.5],
            [0.46, 1.98],
            [0.24, 2.14],
            [0, 2.16],
        ],
        toy: [
            [0, -2],
            [0.09, -1.93],
            [0.27, -1.58],
            [0.62, -1],
            [0.78, 0],
            [0.78, 1.1],
            [0.68, 1.75],
            [0.38, 2.1],
            [0, 2.16],
        ],
    },
    color: {realistic: 0xf0e8d4, toy: 0xe4e0d4},
    zones: {
        realistic: [
            {color: 0xa8c85c, range: [0.2, 1.7]},
            {color: 0x84a040, range: [1.85, 2.25]},
        ],
        toy: [{color: 0x98d450, range: [1.35, 2.1]}],
    },
    palette: {groove: 0xb8a884, lenticel: 0xe8dcc0},
    rings: {frequency: 5, strength: 0.7},
    toyGrooves: [
        [0.6, -0.5],
        [0.88, -0.85],
        [0.64, -1.2],
    ],
    roughness: 0.38,
    soilOpacity: 0.16,
    tailBend: {curvature: -0.7, maxZ: -2.45},
} as const;
const BLADE = {
    length: {realistic: 2.3, toy: 1.55},
    width: {realistic: 1.2, toy: 0.8},
    widestAt: 0.66,
    lobes: {realistic: {count: 9, depth: 0.85}, toy: {count: 4, depth: 0.22}},
    palette: {dark: 0x38741e, light: 0x6ca432, vein: 0xa8c870},
};
const FOLIAGE = {
    crown: {z: 2.1, radius: 0.16},
    petiole: {
        realistic: {length: 2.7, radius: 0.07, tipRadius: 0.01, bladeStart: 0.55, baseColor: 0xc0d488, color: 0xa0c460},
        toy: {length: 0.9, radius: 0.1, tipRadius: 0.05, bladeStart: 0.05, baseColor: 0x88d048, color: 0x48b43c},
    },
    curl: 0.9,
    leaves: {
        realistic: [
            {lean: 58, azimuth: 180, scale: 0.95},
            {lean: 38, azimuth: 160, scale: 1.1},
            {lean: 28, azimuth: 215, scale: 1.05},
            {lean: 21, azimuth: 150, scale: 1},
            {lean: 20, azimuth: 255, scale: 0.8},
            {lean: 12, azimuth: 70, scale: 0.85},
            {lean: 11, azimuth: -25, scale: 0.68},
        ],
        toy: [
            {lean: 56, azimuth: 150, scale: 0.85},
            {lean: 50, azimuth: 85, scale: 0.9},
            {lean: 50, azimuth: 20, scale: 0.8},
            {lean: 22, azimuth: 185, scale: 0.9},
            {lean: 12, azimuth: 135, scale: 1.02},
            {lean: 11, azimuth: 40, scale: 1.05},
            {lean: 22, azimuth: -5, scale: 0.9},
            {lean: 10, azimuth: -85, scale: 0.8},
        ],
    },
} as const;
const POSE = {realistic: {rotation: [0, 84, 44]}, toy: {rotation: [0, 22, 0]}} as const;
const DISTORTION = {frequency: 0.35, octaves: 3, amplitude: 0.06};
const FACE = {expression: 'calm', offset: [0.02, 0.15], size: 0.98, roll: -18} as const;

export default function buildDaikon(style: Style): Mesh[] {
    const root = createTaproot(style, style.resolveValues(ROOT));
    const blade = createCrinkledBlade(style, style.resolveValues(BLADE));
    const foliage = createFoliage(style, style.resolveValues(FOLIAGE), blade);
    const plant = distortGroup(style, [...root, ...foliage], DISTORTION);
    return addToyFace(style, poseGroup(plant, style.selectValue(POSE)), FACE);
}
