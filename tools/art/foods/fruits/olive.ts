import {createFruitingTwig} from '../../builders/fruitingTwig';
import {type StoneFruit, createStoneFruitBody} from '../../builders/stoneFruit';
import type {Mesh} from '../../geometry/mesh';
import {createWhole} from '../../parts/body';
import {distortGroup} from '../../parts/variation';
import type {Style} from '../../style';

const GREEN_OLIVE: StoneFruit = {
    palette: {
        ground: {realistic: 0xb4b03c, toy: 0xb0b838},
        flush: {realistic: 0x8c9422, toy: 0x8ea028},
        darkFlush: {realistic: 0x66701a, toy: 0x748c20},
        lenticel: 0xd0d088,
    },
    profile: [
        [0, -1.38],
        [0.14, -1.35],
        [0.46, -1.18],
        [0.82, -0.72],
        [1, 0],
        [0.88, 0.68],
        [0.55, 1.15],
        [0.2, 1.32],
        [0, 1.29],
    ],
    resolution: [400, 260],
    material: 'waxy',
    roughness: 0.3,
    bloomOpacity: 0.1,
    pigment: {mean: 0.6, gradient: [0, 0, -0.18], patchAmplitude: 0.28, grainAmplitude: 0.12},
    creaseDepth: 0,
    asymmetry: 0.045,
};
const BLACK_OLIVE: StoneFruit = {
    ...GREEN_OLIVE,
    palette: {
        ground: {realistic: 0x4c1c2c, toy: 0x58405e},
        flush: {realistic: 0x22101a, toy: 0x3c2c46},
        darkFlush: {realistic: 0x120a12, toy: 0x2c2236},
        lenticel: 0x4c3438,
    },
};
const RIPENING_OLIVE: StoneFruit = {
    ...GREEN_OLIVE,
    palette: {...GREEN_OLIVE.palette, ground: 0x9ca030, flush: 0x84602c, darkFlush: 0x54202c},
    pigment: {mean: 0.4, gradient: [0.1, 0, -0.5], patchAmplitude: 0.35, grainAmplitude: 0.22},
    asymmetry: 0.09,
};
const DISTORTION = {frequency: 0.9, octaves: 2, amplitude: 0.022};
const TWIG = {
    path: [
        [-1.45, 0.6, 1.3],
        [-0.6, 0.35, 1.3],
        [0.15, 0.3, 1.42],
        [0.7, 0.5, 1.7],
    ],
    radius: {realistic: 0.036, toy: 0.065},
    palette: {base: 0x7a6c4c, tip: 0x868252, cut: 0xc0b48c},
} as const;
const LEAF = {
    length: {realistic: 1.2, toy: 0.95},
    width: {realistic: 0.28, toy: 0.32},
    widestAt: 0.52,
    roundness: 0.3,
    bend: {realistic: 1, toy: 0.4},
    twist: {realistic: 0.9, toy: 0},
    veinCount: 0,
    midribWidth: 0.035,
    palette: {dark: 0x3c5a2c, light: 0x6c8850, vein: 0xb8c490},
    toyPalette: {dark: 0x3e8448, light: 0x7cb468, vein: 0x34743c},
};
const LEAF_POSES = [
    {twigRatio: 0.16, rotation: [-45, -72, 150], scale: 0.8},
    {twigRatio: 0.18, rotation: [48, -48, 22]},
    {twigRatio: 0.48, rotation: [60, -78, 50], scale: 1.05},
    {twigRatio: 0.5, rotation: [35, -42, 40]},
    {twigRatio: 0.84, rotation: [45, -6, -8], scale: 0.95},
    {twigRatio: 0.98, rotation: [60, -70, 25], scale: 0.75},
    {twigRatio: 0.98, rotation: [50, -34, 0], scale: 0.8},
] as const;
const EXTRA_LEAF_POSES = [
    {twigRatio: 0.32, rotation: [-110, -40, 200], scale: 0.85},
    {twigRatio: 0.62, rotation: [10, -24, -42], scale: 0.9},
    {twigRatio: 0.72, rotation: [150, -64, 120], scale: 0.8},
] as const;
const LEFT_FRUIT = {
    twigRatio: 0.36,
    pose: {scale: 0.47, rotation: [-22, 30, 0], position: [-1.02, -0.08, 0]},
    face: {size: 0.52, expression: 'smile', roll: -12},
} as const;
const MIDDLE_FRUIT = {
    twigRatio: 0.52,
    pose: {scale: 0.5, rotation: [-34, -14, 0], position: [0.04, -0.5, 0]},
    face: {size: 0.56, expression: 'joy', lineColor: 0xfff0e0},
} as const;
const RIGHT_FRUIT = {twigRatio: 0.76, pose: {scale: 0.46, rotation: [-8, -42, 0], position: [1, 0.12, 0]}} as const;

export default function buildOlive(style: Style): Mesh[] {
    const greenOlive = createWhole(createStoneFruitBody(style, GREEN_OLIVE));
    const blackOlive = createWhole(createStoneFruitBody(style, BLACK_OLIVE));
    const rightOlive = style.isToy ? greenOlive : createWhole(createStoneFruitBody(style, RIPENING_OLIVE));
    const sprig = createFruitingTwig(style, {
        twig: style.resolveValues(TWIG),
        leaf: style.resolveValues(LEAF),
        leafPoses: style.isToy ? LEAF_POSES : [...LEAF_POSES, ...EXTRA_LEAF_POSES],
        fruits: [
            {...LEFT_FRUIT, mesh: greenOlive},
            {...MIDDLE_FRUIT, mesh: blackOlive},
            {...RIGHT_FRUIT, mesh: rightOlive},
        ],
    });
    return distortGroup(style, sprig, DISTORTION);
}
