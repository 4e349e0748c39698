import {
    type StoneFruit,
    type StoneFruitSection,
    createStoneFruitBody,
    createStoneFruitFlesh,
} from '../../builders/stoneFruit';
import type {Mesh} from '../../geometry/mesh';
import {transformMesh} from '../../geometry/transform';
import {type Arrangement, arrangePieces} from '../../parts/arrangement';
import {createWedge, createWhole} from '../../parts/body';
import {createLeaf} from '../../parts/leaf';
import {createStem} from '../../parts/stem';
import type {Style} from '../../style';

const NECTARINE: StoneFruit = {
    palette: {
        ground: {realistic: 0xf4ac28, toy: 0xffc424},
        flush: {realistic: 0xd8341a, toy: 0xf84c2c},
        darkFlush: {realistic: 0x860e1a, toy: 0xc4142c},
        lenticel: 0xe8843c,
    },
    profile: [
        [0, -0.97],
        [0.26, -0.94],
        [0.66, -0.73],
        [0.94, -0.3],
        [1, 0.15],
        [0.86, 0.6],
        [0.56, 0.88],
        [0.28, 0.9],
        [0.1, 0.78],
        [0, 0.72],
    ],
    material: 'polished',
    roughness: 0.32,
    pigment: {mean: 0.92, gradient: [-0.22, 0, -0.42], patchAmplitude: 0.33, grainAmplitude: 0.12},
    creaseDepth: 0.1,
};
const SECTION: StoneFruitSection = {
    palette: {
        flesh: {realistic: 0xfcc024, toy: 0xffc42c},
        lightFlesh: {realistic: 0xffd850, toy: 0xffd850},
        cavity: {realistic: 0xc8381a, toy: 0xf8702c},
        skin: {realistic: 0xa8181a, toy: 0xe8302e},
    },
    stoneRadii: [0.37, 0.34, 0.2],
};
const TOY_PIGMENT = {...NECTARINE.pigment, mean: 0.56, gradient: [-0.28, 0.1, 0.72]} as const;
const TOY_STEM = {
    path: [
        [0, 0, 0.7],
        [0, 0, 1],
        [-0.06, -0.06, 1.2],
    ],
    radius: 0.065,
} as const;
const TOY_LEAF = {length: 1.2, width: 0.42, bend: 1};
const TOY_LEAF_POSE = {rotation: [50, -36, 58], position: [0, 0, 1]} as const;
const WEDGE = {angle: 60, hollow: 0.36};
const ARRANGEMENT: Arrangement = {
    mainPose: {realistic: {rotation: [30, -16, 8]}, toy: {rotation: [12, 4, -44]}},
    accessoryPoses: {
        realistic: [{scale: 0.92, rotation: [-2, -7, 16], position: [0.85, -1.35, 0]}],
        toy: [{scale: 0.7, rotation: [2, -12, 18], position: [0.92, -1.15, 0]}],
    },
    face: {expression: 'joy', offset: [0.04, 0.04], size: 0.95, roll: 4, blushColor: 0xffa08a},
};

export default function buildNectarine(style: Style): Mesh[] {
    const body = createStoneFruitBody(style, style.isToy ? {...NECTARINE, pigment: TOY_PIGMENT} : NECTARINE);
    const sprig = style.isToy
        ? [createStem(style, TOY_STEM), transformMesh(createLeaf(style, TOY_LEAF), TOY_LEAF_POSE)]
        : [];
    const whole = [createWhole(body), ...sprig];
    const wedge = createWedge(style, body, {...createStoneFruitFlesh(style, SECTION), ...WEDGE});
    return arrangePieces(style, ARRANGEMENT, whole, wedge);
}
