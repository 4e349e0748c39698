import {
    type StoneFruit,
    type StoneFruitHalf,
    createStoneFruitBody,
    createStoneFruitHalf,
} from '../../builders/stoneFruit';
import type {Mesh} from '../../geometry/mesh';
import {poseAccessory, poseGroup} from '../../geometry/pose';
import {transformMesh} from '../../geometry/transform';
import {createWhole} from '../../parts/body';
import {createLeaf} from '../../parts/leaf';
import {addToyFace} from '../../parts/toyFace';
import type {Style} from '../../style';

const APRICOT: StoneFruit = {
    palette: {
        ground: {realistic: 0xf8b42c, toy: 0xffbc40},
        flush: {realistic: 0xf8901a, toy: 0xff9c2c},
        darkFlush: {realistic: 0xe4501e, toy: 0xff7434},
        lenticel: 0xe0701e,
    },
    profile: [
        [0, -1],
        [0.28, -0.97],
        [0.68, -0.72],
        [0.94, -0.28],
        [0.98, 0.18],
        [0.83, 0.63],
        [0.53, 0.91],
        [0.25, 0.94],
        [0.08, 0.83],
        [0, 0.79],
    ],
    resolution: [560, 320],
    material: 'satin',
    roughness: 0.62,
    pigment: {mean: 0.44, gradient: [-0.32, -0.1, 0.2], patchAmplitude: 0.22, grainAmplitude: 0.17},
    creaseDepth: 0.1,
};
const HALF: StoneFruitHalf = {
    palette: {
        flesh: {realistic: 0xf89818, toy: 0xffb040},
        lightFlesh: {realistic: 0xfcb840, toy: 0xffc860},
        cavity: 0xe4780e,
        skin: {realistic: 0xe87414, toy: 0xff8c24},
    },
    stoneColor: 0x7c421a,
    stoneRadii: [0.36, 0.5, 0.17],
};
const LEAF = {
    length: {realistic: 1.1, toy: 0.8},
    width: {realistic: 0.66, toy: 0.58},
    widestAt: 0.4,
    toothCount: 40,
    veinCount: 5,
};
const LEAF_POSE = {
    realistic: {rotation: [-30, -48, 128], position: [0, 0, 0.85]},
    toy: {rotation: [-50, -50, 225], position: [0, 0, 0.84]},
} as const;
const WHOLE_POSE = {realistic: {rotation: [22, -12, 14]}, toy: {rotation: [4, -2, -50]}} as const;
const REAR_POSE = {scale: 0.9, rotation: [14, 24, -20], position: [1.4, 1.4, 0]} as const;
const HALF_POSE = {
    realistic: {scale: 0.9, rotation: [42, 12, -10], position: [1.35, -1.4, 0]},
    toy: {scale: 0.66, rotation: [54, 8, 8], position: [1.35, -0.95, 0]},
} as const;
const FACE = {expression: 'wink', offset: [0.06, 0], size: 0.95, blushColor: 0xff5c50} as const;

export default function buildApricot(style: Style): Mesh[] {
    const body = createStoneFruitBody(style, APRICOT);
    const fruit = createWhole(body);
    const leaf = transformMesh(createLeaf(style, style.resolveValues(LEAF)), style.selectValue(LEAF_POSE));
    return [
        ...addToyFace(style, poseGroup([fruit, leaf], style.selectValue(WHOLE_POSE)), FACE),
        ...poseAccessory([fruit], REAR_POSE),
        ...poseAccessory(createStoneFruitHalf(style, body, HALF), style.selectValue(HALF_POSE)),
    ];
}
