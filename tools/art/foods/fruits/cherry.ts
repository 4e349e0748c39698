import {type StoneFruit, createStoneFruitBody} from '../../builders/stoneFruit';
import type {Tuple3} from '../../geometry/math';
import type {Mesh} from '../../geometry/mesh';
import {poseGroup} from '../../geometry/pose';
import {transformGroup, transformMesh} from '../../geometry/transform';
import {createWhole} from '../../parts/body';
import {createLeaf} from '../../parts/leaf';
import {GREEN_STEM, createStem} from '../../parts/stem';
import {addToyFace} from '../../parts/toyFace';
import type {Style} from '../../style';

const CHERRY: StoneFruit = {
    palette: {
        ground: {realistic: 0xd02a26, toy: 0xf43040},
        flush: {realistic: 0xac0a1a, toy: 0xde1430},
        darkFlush: {realistic: 0x600410, toy: 0xc00c2c},
        lenticel: 0xb02a2c,
    },
    profile: [
        [0, -0.9],
        [0.22, -0.9],
        [0.6, -0.7],
        [0.9, -0.28],
        [1, 0.2],
        [0.87, 0.62],
        [0.56, 0.84],
        [0.26, 0.8],
        [0.09, 0.67],
        [0, 0.63],
    ],
    resolution: [480, 280],
    material: 'polished',
    roughness: 0.15,
    pigment: {mean: 0.7, gradient: [0.1, 0, -0.14], patchAmplitude: 0.22, grainAmplitude: 0.12},
    creaseDepth: 0.03,
    asymmetry: 0.04,
};
const JOINT = {realistic: [0.4, 0, 4.2], toy: [0.15, 0, 3.5]} as const;
const STEM_RADIUS = {realistic: 0.052, toy: 0.085};
const FRUITS = [
    {
        pose: {rotation: [0, 12, -55], position: [-1.02, -0.3, 0]},
        stemBase: [-0.95, -0.4, 1.45],
        stemBow: -0.2,
    },
    {
        pose: {
            realistic: {scale: 0.96, rotation: [10, 6, 110], position: [1.02, 0.25, 0]},
            toy: {scale: 0.9, rotation: [-40, 0, 180], position: [0.85, 0.25, 0]},
        },
        stemBase: {realistic: [1.1, 0.22, 1.4], toy: [0.85, -0.14, 1.2]},
        stemBow: 0.22,
    },
] as const;
const SPUR = {
    path: [
        [0, 0, -0.14],
        [0, 0, 0.04],
        [-0.05, 0, 0.2],
    ],
    radius: {realistic: 0.095, toy: 0.13},
} as const;
const LEAF = {
    length: {realistic: 2, toy: 1.5},
    width: {realistic: 0.95, toy: 0.8},
    bend: 0.7,
    veinCount: 9,
    toothCount: 36,
};
const LEAF_POSE = {rotation: [-62, 6, 184]} as const;
const FACE = {expression: 'wink', size: 1.15, roll: -6, blushColor: 0xff8f9a} as const;

function createPedicel(style: Style, base: Tuple3, bow: number): Mesh {
    const joint = style.selectValue(JOINT);
    const midpoint: Tuple3 = [(base[0] + joint[0]) / 2 + bow, base[1] / 2, (base[2] + joint[2]) / 2];
    return createStem(style, {...GREEN_STEM, path: [base, midpoint, joint], radius: style.selectValue(STEM_RADIUS)});
}

function createSpur(style: Style): Mesh[] {
    const leaf = transformMesh(createLeaf(style, style.resolveValues(LEAF)), LEAF_POSE);
    return transformGroup([createStem(style, style.resolveValues(SPUR)), leaf], {position: style.selectValue(JOINT)});
}

export default function buildCherry(style: Style): Mesh[] {
    const fruit = createWhole(createStoneFruitBody(style, CHERRY));
    const cherries = FRUITS.map(style.resolveValues).flatMap(({pose, stemBase, stemBow}) => [
        ...poseGroup([fruit], pose),
        createPedicel(style, stemBase, stemBow),
    ]);
    return [...addToyFace(style, cherries, FACE), ...createSpur(style)];
}
