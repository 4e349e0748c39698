import {createGourdBody, createGourdStem} from '../../builders/gourd';
import {bendAxis} from '../../geometry/axisBend';
import {blendColors} from '../../geometry/color';
import {createGrid} from '../../geometry/grid';
import {
    TAU,
    createRamp,
    evaluateGaussian,
    getFractionalPart,
    mixValues,
    evaluateSmoothstep,
    createVector,
} from '../../geometry/math';
import {type Mesh, shadeMesh} from '../../geometry/mesh';
import {getStreakPosition, sampleNoise, warpPosition} from '../../geometry/noise';
import {poseAccessory, poseGroup} from '../../geometry/pose';
import {transformGroup} from '../../geometry/transform';
import {type Body, createSlice, createWhole} from '../../parts/body';
import {createCalyx} from '../../parts/calyx';
import {getRindCoverage} from '../../parts/rind';
import {addToyFace} from '../../parts/toyFace';
import type {Style} from '../../style';

const COROLLA_PALETTE = {base: 0x98b038, yellow: 0xfcc81c, tip: 0xfca010, vein: 0x98a828};
const GOURD = {
    profile: {
        realistic: [
            [0, -1.9],
            [0.28, -1.82],
            [0.52, -1.45],
            [0.58, -0.7],
            [0.52, 0.4],
            [0.46, 1.3],
            [0.4, 1.72],
            [0.24, 1.9],
            [0, 1.92],
        ],
        toy: [
            [0, -1.9],
            [0.42, -1.76],
            [0.72, -1.25],
            [0.78, -0.5],
            [0.7, 0.5],
            [0.6, 1.35],
            [0.38, 1.82],
            [0, 1.92],
        ],
    },
    resolution: [420, 640],
    color: {realistic: 0x2a5218, toy: 0x247830},
    stripeColor: {realistic: 0x6c9038, toy: 0x84cc50},
    palette: {dark: 0x122c10, light: 0x386420, fleck: 0xa8c070},
    ribs: {count: 8, depth: -0.04},
    stripes: {
        width: 0.12,
        opacity: [
            [0, 0.4],
            [1, 0.55],
        ],
    },
    flecks: {frequency: 26, radius: 0.52},
    roughness: 0.3,
} as const;
const TOY_SLICE = {level: 0.42, thickness: 0.3};
const TOY_SLICE_PALETTE = {flesh: 0xfcf0c0, core: 0xf0d880, skin: 0x247830};
const TOY_SLICE_POSES = [
    {scale: 0.9, rotation: [72, 0, -8], position: [1.65, -0.45, 0]},
    {scale: 0.85, rotation: [60, 0, 8], position: [0.55, -1, 0]},
] as const;
const STEM = {
    path: [
        [0, 0, 1.8],
        [0, 0, 2.15],
        [0.08, 0, 2.48],
    ],
    radius: [
        [0, 0.34],
        [0.35, 0.23],
        [1, 0.2],
    ],
    palette: {
        realistic: {ridge: 0x8ca848, furrow: 0x30541c, cut: 0xd0cc94},
        toy: {ridge: 0x90cc50, furrow: 0x4c9c34, cut: 0xc8e488},
    },
} as const;
const PETAL_COUNT = 5;
const COROLLA = {
    length: 1.5,
    radius: [
        [0, 0.14],
        [0.25, 0.27],
        [0.55, 0.36],
        [0.8, 0.56],
        [1, 0.8],
    ],
} as const;
const TOY_COROLLA = {
    count: PETAL_COUNT,
    length: 1.5,
    width: 0.85,
    widestAt: 0.6,
    lift: 78,
    bend: 1.1,
    toyPalette: {dark: 0xffd020, light: 0xffb414, vein: 0xf49010},
};
const SEPALS = {
    count: PETAL_COUNT,
    length: 0.55,
    width: {realistic: 0.09, toy: 0.22},
    lift: 45,
    bend: -0.4,
    irregularity: 0.4,
};
const BLOSSOM_POSE = {rotation: [160, 0, 0], position: [0, 0, -1.82]} as const;
const BEND = {curvature: 0.08};
const POSE = {
    realistic: {scale: [1.1, 1.1, 1], rotation: [0, -118, 38]},
    toy: {scale: [1.02, 1.02, 0.98], rotation: [0, -144, 0]},
} as const;
const FACE = {expression: 'laugh', offset: [0.2, 0.4], size: 1.04, roll: -24, lineColor: 0xfff4d8} as const;

/** Returns a crumpled trumpet of fused, pointed petals that opens toward +Z. */
function createCorolla(): Mesh {
    const getRadius = createRamp(COROLLA.radius);
    const getPetalOffset = (u: number): number => Math.abs(getFractionalPart(u * PETAL_COUNT) - 0.5);
    const trumpet = createGrid({resolution: [400, 140], isPeriodic: true}, (u, v) => {
        const progress = v * mixValues(1, 0.62, (2 * getPetalOffset(u)) ** 1.2);
        const radius = getRadius(progress) * (1 - 0.5 * progress * getPetalOffset(u));
        const angle = u * TAU + 0.5 * progress ** 2;
        const position = createVector(radius * Math.cos(angle), radius * Math.sin(angle), progress * COROLLA.length);
        return warpPosition(position, {frequency: 1.8, octaves: 3, amplitude: 0.07 * progress ** 2});
    });
    return shadeMesh(trumpet, 'papery', ({u, v}) => {
        const crease = sampleNoise(getStreakPosition(u, v, {axialScale: 0.7}), {frequency: 7, octaves: 3});
        const vein =
            evaluateGaussian(getPetalOffset(u), 0.035) + 0.6 * evaluateGaussian(getPetalOffset(u) - 0.2, 0.025);
        return {
            color: blendColors(
                COROLLA_PALETTE.base,
                [COROLLA_PALETTE.yellow, evaluateSmoothstep(0.08, 0.45, v)],
                [COROLLA_PALETTE.tip, evaluateSmoothstep(0.45, 1, v + 0.2 * crease)],
                [COROLLA_PALETTE.vein, vein * (1 - 0.75 * v)],
            ),
            roughness: 0.6,
            height: 0.014 * vein + 0.01 * crease * v,
        };
    });
}

function createBlossom(style: Style): Mesh[] {
    const corolla = style.isToy ? createCalyx(style, TOY_COROLLA) : createCorolla();
    return transformGroup([corolla, createCalyx(style, style.resolveValues(SEPALS))], BLOSSOM_POSE);
}

function createToySlices(style: Style, body: Body): Mesh[] {
    const {flesh, core, skin} = TOY_SLICE_PALETTE;
    const slice = createSlice(style, body, {
        ...TOY_SLICE,
        shadeFace: ({u, v, depth}) => ({
            color: blendColors(
                flesh,
                [core, evaluateSmoothstep(0.5, 0.42, v + 0.04 * Math.cos(6 * u * TAU))],
                [skin, getRindCoverage(depth, 0.07)],
            ),
        }),
    });
    return TOY_SLICE_POSES.flatMap(pose => poseAccessory(slice, pose));
}

export default function buildZucchini(style: Style): Mesh[] {
    const body = createGourdBody(style, style.resolveValues(GOURD));
    const fruit = createWhole(body);
    const stem = createGourdStem(style, style.resolveValues(STEM));
    const whole = [fruit, stem, ...createBlossom(style)].map(mesh => bendAxis(mesh, BEND));
    const slices = style.isToy ? createToySlices(style, body) : [];
    return [...addToyFace(style, poseGroup(whole, style.selectValue(POSE)), FACE), ...slices];
}
