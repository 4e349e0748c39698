import {createCrinkledBlade} from '../../builders/crinkledBlade';
import {createFoliage} from '../../builders/rootFoliage';
import {createTaproot} from '../../builders/taproot';
import type {Mesh} from '../../geometry/mesh';
import {poseGroup} from '../../geometry/pose';
import {addToyFace} from '../../parts/toyFace';
import type {Style} from '../../style';

const ROOT = {
    profile: {
        realistic: [
            [0, -1.85],
            [0.016, -1.8],
            [0.045, -1.35],
            [0.13, -0.98],
            [0.42, -0.75],
            [0.85, -0.46],
            [1.04, 0.02],
            [0.9, 0.48],
            [0.5, 0.74],
            [0.22, 0.8],
            [0, 0.82],
        ],
        toy: [
            [0, -1.2],
            [0.09, -1.14],
            [0.2, -0.92],
            [0.55, -0.74],
            [0.95, -0.42],
            [1.1, 0.02],
            [0.94, 0.5],
            [0.5, 0.77],
            [0, 0.82],
        ],
    },
    resolution: [440, 480],
    color: {realistic: 0xf0e8d2, toy: 0xe8e0d0},
    zones: {
        realistic: [
            {color: 0xc47ca4, range: [-0.2, 0.25]},
            {color: 0x843468, range: [0, 0.6]},
            {color: 0x645038, range: [0.72, 0.88]},
        ],
        toy: [{color: 0xa440b8, range: [0.18, 0.45]}],
    },
    palette: {groove: 0x987868, lenticel: 0xd4b8a8},
    rings: {frequency: 8, strength: 0.72},
    roughness: 0.42,
    tailBend: {curvature: -0.9, maxZ: -0.9},
} as const;
const BLADE = {
    length: {realistic: 1.6, toy: 1.15},
    width: {realistic: 0.9, toy: 0.72},
    widestAt: 0.6,
    lobes: {realistic: {count: 6, depth: 0.5}, toy: {count: 3, depth: 0.16}},
    palette: {dark: 0x3c7828, light: 0x70a63c, vein: 0xb4d084},
};
const FOLIAGE = {
    crown: {z: 0.78, radius: 0.15},
    petiole: {
        realistic: {
            length: 2.15,
            radius: 0.06,
            tipRadius: 0.008,
            bladeStart: 0.7,
            baseColor: 0x9c7880,
            color: 0xa8c870,
        },
        toy: {length: 0.8, radius: 0.09, tipRadius: 0.05, bladeStart: 0.4, baseColor: 0x88d048, color: 0x48b43c},
    },
    leaves: [
        {lean: 23, azimuth: 190, scale: 0.88},
        {lean: 11, azimuth: 140, scale: 1.05},
        {lean: 11, azimuth: 35, scale: 1.02},
        {lean: 24, azimuth: -10, scale: 0.85},
        {lean: 9, azimuth: -100, scale: 0.7},
    ],
} as const;
const POSE = {realistic: {rotation: [0, 44, 4]}, toy: {rotation: [0, -6, 0]}} as const;
const FACE = {expression: 'cat', offset: [0, -0.08], size: 1.05, roll: 6} as const;

export default function buildTurnip(style: Style): Mesh[] {
    const root = createTaproot(style, style.resolveValues(ROOT));
    const blade = createCrinkledBlade(style, style.resolveValues(BLADE));
    const foliage = createFoliage(style, style.resolveValues(FOLIAGE), blade);
    return addToyFace(style, poseGroup([...root, ...foliage], style.selectValue(POSE)), FACE);
}
