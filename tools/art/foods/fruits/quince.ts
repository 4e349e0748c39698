import {type Pome, type ToyPomeHalf, createPomeBody, createToyPomeHalf} from '../../builders/pome';
import {TAU, evaluateGaussian, evaluateSmoothstep} from '../../geometry/math';
import type {Mesh} from '../../geometry/mesh';
import {poseAccessory, poseGroup} from '../../geometry/pose';
import {transformMesh} from '../../geometry/transform';
import {createWhole} from '../../parts/body';
import {createHairs} from '../../parts/hairs';
import {createLeaf} from '../../parts/leaf';
import {createStem} from '../../parts/stem';
import {addToyFace} from '../../parts/toyFace';
import type {Style} from '../../style';

const QUINCE: Pome = {
    palette: {
        ground: {realistic: 0xf4cc26, toy: 0xf6cc20},
        patch: {realistic: 0xe6d038, toy: 0xe6d22c},
        blush: 0xf0b81c,
        lenticel: {realistic: 0xc8a42c, toy: 0xf8e898},
        russet: 0xbca670,
    },
    profile: [
        [0, -0.76],
        [0.16, -0.84],
        [0.4, -0.93],
        [0.76, -0.72],
        [1, -0.25],
        [0.98, 0.22],
        [0.78, 0.62],
        [0.55, 0.9],
        [0.4, 1.12],
        [0.22, 1.17],
        [0.08, 1.06],
        [0, 1.02],
    ],
    getSectionScale: getRibScale,
    material: 'waxy',
    roughness: 0.42,
    lenticels: {realistic: {frequency: 12, radius: 0.16}, toy: {frequency: 7, radius: 0.2}},
    blushCenter: [0.4, -0.8, -0.2],
    russetCoverage: 0.4,
    asymmetry: 0.07,
    lumpHeight: 0.032,
};
const TOY_QUINCE: Pome = {
    ...QUINCE,
    profile: [
        [0, -0.66],
        [0.16, -0.74],
        [0.45, -0.84],
        [0.84, -0.62],
        [1.04, -0.15],
        [1, 0.35],
        [0.78, 0.72],
        [0.52, 0.9],
        [0.4, 1.1],
        [0.22, 1.16],
        [0, 1.02],
    ],
    getSectionScale: (u, v) =>
        1 +
        Math.cos(7 * (u - 0.75) * TAU) * (0.13 - 0.115 * evaluateGaussian(v - 0.46, 0.2)) +
        0.035 * Math.sin(3 * u * TAU + 12 * v),
};
const TOY_HALF: ToyPomeHalf = {
    palette: {flesh: 0xf8e4a0, lightFlesh: 0xfcf0c4, core: 0xe0b458, skin: 0xf6cc20},
    coreRadii: [0.42, 0.5],
    seedPoses: [-0.19, 0, 0.19].flatMap(y => [
        {rotation: [0, 0, -65], position: [-0.17, y, 0.08]},
        {rotation: [0, 0, 65], position: [0.17, y, 0.08]},
    ]),
};
const TOY_HALF_POSE = {scale: 0.6, rotation: [64, 0, 8], position: [1.12, -1.15, 0]} as const;
const FUZZ = {count: 42000, length: 0.04, radius: 0.0013, color: 0xf4ead8, spread: 3};
const STEM = {
    path: [
        [0, 0, 1],
        [0, 0, 1.25],
        [-0.07, 0, 1.44],
    ],
    radius: {realistic: 0.045, toy: 0.075},
} as const;
const LEAF = {
    length: {realistic: 1.25, toy: 0.95},
    width: {realistic: 0.88, toy: 0.7},
    roundness: 0.6,
    bend: 0.8,
    veinCount: 6,
};
const LEAF_POSE = {rotation: [52, -30, 12], position: [0, 0, 1.3]} as const;
const POSE = {realistic: {rotation: [12, -14, 0]}, toy: {rotation: [4, -5, 0]}} as const;
const FACE = {expression: 'surprise', offset: [-0.04, -0.04], roll: 5, blushColor: 0xff8a5c} as const;

/** Five uneven ribs, which are shallowest at the equator. */
function getRibScale(u: number, v: number): number {
    const rib = Math.cos(5 * u * TAU + 1.2 * Math.sin(2 * u * TAU) + 2 * v);
    return 1 + rib * (0.095 - 0.055 * evaluateGaussian(v - 0.45, 0.25));
}

function createFuzz({sampleNoise}: Style, fruit: Mesh): Mesh {
    return createHairs(fruit, {
        ...FUZZ,
        getCoverage: ({position, v}) =>
            evaluateSmoothstep(0.4, 1.1, v + 0.7 * sampleNoise(position, {frequency: 1.9, octaves: 3})),
    });
}

export default function buildQuince(style: Style): Mesh[] {
    const fruit = createWhole(createPomeBody(style, style.isToy ? TOY_QUINCE : QUINCE));
    const fuzz = style.isToy ? [] : [createFuzz(style, fruit)];
    const stem = createStem(style, style.resolveValues(STEM));
    const leaf = transformMesh(createLeaf(style, style.resolveValues(LEAF)), LEAF_POSE);
    const whole = addToyFace(style, poseGroup([fruit, ...fuzz, stem, leaf], style.selectValue(POSE)), FACE);
    return style.isToy
        ? [...whole, ...poseAccessory(createToyPomeHalf(style, TOY_QUINCE, TOY_HALF), TOY_HALF_POSE)]
        : whole;
}
