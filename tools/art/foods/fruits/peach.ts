import {type StoneFruit, createStoneFruitBody} from '../../builders/stoneFruit';
import type {Mesh} from '../../geometry/mesh';
import {poseGroup} from '../../geometry/pose';
import {createWhole} from '../../parts/body';
import {createHairs} from '../../parts/hairs';
import {createLeaf} from '../../parts/leaf';
import {addToyFace} from '../../parts/toyFace';
import type {Style} from '../../style';

const PEACH: StoneFruit = {
    palette: {
        ground: {realistic: 0xfac466, toy: 0xffcf96},
        flush: {realistic: 0xf4724a, toy: 0xff9488},
        darkFlush: {realistic: 0xc42838, toy: 0xff6680},
        lenticel: 0xee9a70,
    },
    profile: [
        [0, -1.09],
        [0.09, -1.05],
        [0.27, -0.94],
        [0.6, -0.76],
        [0.9, -0.38],
        [1.01, 0.1],
        [0.88, 0.56],
        [0.56, 0.85],
        [0.27, 0.86],
        [0, 0.68],
    ],
    material: 'velvet',
    roughness: 0.8,
    pigment: {mean: 0.58, gradient: [0.26, 0, -0.42], patchAmplitude: 0.4, grainAmplitude: 0.17},
    creaseDepth: 0.1,
};
const FUZZ = {count: 30000, length: 0.022, radius: 0.0008, color: 0xfff0ea};
const POSE = {realistic: {rotation: [8, 168, 24]}, toy: {scale: [1.04, 1.04, 1], rotation: [0, 180, 48]}} as const;
const LEAF = {
    length: {realistic: 1.4, toy: 1.05},
    width: {realistic: 0.46, toy: 0.5},
    bend: 0.5,
    veinCount: 12,
    toothCount: 46,
    ruffles: {realistic: {count: 4, height: 0.07}, toy: {count: 0, height: 0}},
};
const LEAF_POSES = {
    realistic: [
        {rotation: [44, -17, 14], position: [0.1, -0.82, 0]},
        {scale: 0.85, rotation: [-32, -16, 184], position: [0.12, -0.82, 0]},
    ],
    toy: [
        {rotation: [52, -24, 0], position: [0.02, -0.95, 0]},
        {rotation: [-52, -28, 180], position: [0.02, -0.95, 0]},
    ],
} as const;
const FACE = {expression: 'calm', offset: [-0.1, 0], size: 0.98, blushColor: 0xff4f6e} as const;

export default function buildPeach(style: Style): Mesh[] {
    const skin = createWhole(createStoneFruitBody(style, PEACH));
    const fruit = poseGroup(style.isToy ? [skin] : [skin, createHairs(skin, FUZZ)], style.selectValue(POSE));
    const leaf = createLeaf(style, style.resolveValues(LEAF));
    return [
        ...addToyFace(style, fruit, FACE),
        ...style.selectValue(LEAF_POSES).flatMap(pose => poseGroup([leaf], pose)),
    ];
}
