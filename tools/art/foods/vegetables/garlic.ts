import {createBulbBody, createWholeBulb} from '../../builders/bulb';
import {bendAxis} from '../../geometry/axisBend';
import {TAU, evaluateSmoothstep} from '../../geometry/math';
import type {Mesh} from '../../geometry/mesh';
import {getStreakPosition} from '../../geometry/noise';
import {poseGroup} from '../../geometry/pose';
import {sampleSectors} from '../../geometry/sectors';
import {createWhole} from '../../parts/body';
import {addToyFace} from '../../parts/toyFace';
import type {Style} from '../../style';

const BULB = {
    profile: [
        [0, -0.62],
        [0.22, -0.66],
        [0.62, -0.63],
        [0.95, -0.33],
        [1.02, 0.04],
        [0.82, 0.42],
        [0.44, 0.68],
        [0.19, 0.9],
        [0.12, 1.15],
        [0.12, 1.38],
        [0, 1.42],
    ],
    color: {realistic: 0xeee4d2, toy: 0xe4d8c8},
    veinColor: {realistic: 0xd4c0a8, toy: 0xa884a8},
    palette: {light: 0xf8f4ec, dark: 0xd4b8b4, dry: 0xbca070},
    veinCount: {realistic: 70, toy: 6},
    material: 'satin',
    roughness: 0.45,
} as const;
const LOBES = {count: {realistic: 9, toy: 6}, irregularity: {realistic: 0.16, toy: 0}, depth: 0.23};
const WHOLE = {
    flaps: [
        {uRange: [0.53, 0.66], vRange: [0.5, 0.97]},
        {uRange: [0.72, 0.87], vRange: [0.6, 0.97]},
    ],
    flapColor: 0xf6f0e4,
    neckZ: 0.88,
    rootLength: 0.11,
} as const;
const CLOVE = {
    ...BULB,
    profile: [
        [0, -0.56],
        [0.11, -0.54],
        [0.25, -0.34],
        [0.3, -0.05],
        [0.22, 0.28],
        [0.08, 0.54],
        [0.03, 0.72],
        [0, 0.75],
    ],
    resolution: [300, 160],
    color: {realistic: 0xecd0b0, toy: 0xe0bc98},
    veinColor: {realistic: 0xb07c78, toy: 0xb88090},
    palette: {light: 0xf0e2c8, dark: 0xb47480, dry: 0xa48050},
    veinCount: {realistic: 26, toy: 6},
    roughness: 0.33,
} as const;
const CLOVE_BEND = {curvature: 1.15};
const WHOLE_POSE = {realistic: {rotation: [2, -10, 0]}, toy: {rotation: [0, -3, 0]}} as const;
const CLOVE_POSES = [
    {rotation: [0, -62, 170], position: [1.15, -0.85, 0]},
    {scale: 0.92, rotation: [15, -78, 15], position: [0.05, -1.55, 0]},
] as const;
const FACE = {expression: 'surprise', offset: [0, -0.2], size: 0.9, roll: 3} as const;

function createHead(style: Style): Mesh[] {
    const lobes = style.resolveValues(LOBES);
    const getSectionScale = (u: number, v: number): number => {
        const variation = style.sampleNoise(getStreakPosition(u, v, {axialScale: 1}), {frequency: 1.4});
        const crest = Math.hypot(Math.cos(Math.PI * sampleSectors(u + 0.008 * variation, 1, lobes).offset), 0.14);
        return 1 - lobes.depth * (1 - crest + 0.2 * variation) * evaluateSmoothstep(0.88, 0.6, v);
    };
    return createWholeBulb(style, createBulbBody(style, {...style.resolveValues(BULB), getSectionScale}), WHOLE);
}

/** Returns a crescent with a rounded triangular section, whose inner edge faces +X. */
function createClove(style: Style): Mesh {
    const getSectionScale = (u: number): number => 1 + 0.11 * Math.cos(3 * u * TAU);
    return bendAxis(createWhole(createBulbBody(style, {...style.resolveValues(CLOVE), getSectionScale})), CLOVE_BEND);
}

export default function buildGarlic(style: Style): Mesh[] {
    const head = poseGroup(createHead(style), style.selectValue(WHOLE_POSE));
    const clove = createClove(style);
    return [...addToyFace(style, head, FACE), ...CLOVE_POSES.flatMap(pose => poseGroup([clove], pose))];
}
