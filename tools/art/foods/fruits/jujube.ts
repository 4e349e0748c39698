import {
    type StoneFruit,
    type StoneFruitHalf,
    createStoneFruitBody,
    createStoneFruitHalf,
} from '../../builders/stoneFruit';
import {blendColors} from '../../geometry/color';
import {evaluateGaussian, createVector} from '../../geometry/math';
import type {Mesh} from '../../geometry/mesh';
import {sampleNoise} from '../../geometry/noise';
import {poseAccessory, poseGroup} from '../../geometry/pose';
import {type Transform, transformMesh} from '../../geometry/transform';
import {createWhole} from '../../parts/body';
import {createLeaf} from '../../parts/leaf';
import {createStem} from '../../parts/stem';
import {type ToyFaceOptions, addToyFace} from '../../parts/toyFace';
import {distortGroup} from '../../parts/variation';
import type {Style, Styled} from '../../style';

interface Fruit {
    meanPigment: Styled<number>;
    /** Degrees about the fruit's own axis, so that each one shows different patches. */
    spin: number;
    hasLeaf: boolean;
    pose: Transform;
    face: ToyFaceOptions;
}

const JUJUBE: StoneFruit = {
    palette: {
        ground: {realistic: 0xbcb858, toy: 0xd0d46c},
        flush: {realistic: 0xa4501c, toy: 0xc05c24},
        darkFlush: {realistic: 0x7c2812, toy: 0xa8381c},
        lenticel: 0xb8924c,
    },
    profile: [
        [0, -1.27],
        [0.25, -1.28],
        [0.66, -1.04],
        [0.94, -0.5],
        [1, 0.1],
        [0.9, 0.7],
        [0.62, 1.16],
        [0.3, 1.3],
        [0.1, 1.22],
        [0, 1.16],
    ],
    resolution: [480, 340],
    material: 'polished',
    roughness: 0.3,
    pigment: {mean: 1, gradient: [0.25, 0, 0.75], patchAmplitude: 0.75, grainAmplitude: 0.16},
    creaseDepth: 0,
    asymmetry: 0.06,
};
const STEM = {
    path: [
        [0, 0, 1.12],
        [0.02, 0, 1.4],
        [0.12, 0, 1.62],
    ],
    radius: {realistic: 0.032, toy: 0.075},
} as const;
const LEAF = {length: {realistic: 1.5, toy: 1.15}, width: 0.66, roundness: 0.5, veinCount: 3, toothCount: 26};
const LEAF_POSE = {rotation: [-55, -30, 176], position: [0.03, 0, 1.42]} as const;
const FRUITS: Fruit[] = [
    {
        meanPigment: {realistic: 0.95, toy: 1.6},
        spin: 0,
        hasLeaf: true,
        pose: {rotation: [4, 8, 0], position: [0.4, 1.3, 0]},
        face: {expression: 'smile', offset: [0, 0.4], size: 0.9},
    },
    {
        meanPigment: {realistic: 0.25, toy: 1.05},
        spin: 130,
        hasLeaf: false,
        pose: {rotation: [14, -32, 0], position: [-1.2, -0.2, 0]},
        face: {expression: 'laugh', roll: 14},
    },
];
const DENTS = {frequency: 1.6, octaves: 3, amplitude: 0.014};
const HALF: StoneFruitHalf = {
    palette: {flesh: 0xe0e0a0, lightFlesh: 0xf4f0cc, cavity: 0xd8cc84, skin: 0x9c381c},
    stoneRadii: [0.24, 0.66, 0.2],
    stoneColor: 0xb0743c,
};
const HALF_POSE = {scale: 0.8, rotation: [52, 0, 0], position: [1.75, -0.5, 0]} as const;
const DRIED_PALETTE = {ridge: 0x9c2418, furrow: 0x5c120c};
const WRINKLES = {frequency: 1.9, octaves: {realistic: 2, toy: 1}};
const WRINKLE_SCALE = {realistic: createVector(1, 1, 0.55), toy: createVector(1, 1, 0.3)};
const DRIED_POSE = {scale: [0.6, 0.6, 0.72], rotation: [0, 88, -14], position: [0.3, -1.9, 0]} as const;

function createDriedFruit(style: Style): Mesh {
    const wrinkles = style.resolveValues(WRINKLES);
    const wrinkleScale = style.selectValue(WRINKLE_SCALE);
    return createWhole({
        ...JUJUBE,
        shadeSkin: ({position}) => {
            const furrow = evaluateGaussian(sampleNoise(position.clone().multiply(wrinkleScale), wrinkles), 0.38);
            return {
                color: blendColors(DRIED_PALETTE.ridge, [DRIED_PALETTE.furrow, 0.7 * furrow]),
                height: -0.065 * furrow,
            };
        },
    });
}

export default function buildJujube(style: Style): Mesh[] {
    const stem = createStem(style, style.resolveValues(STEM));
    const leaf = transformMesh(createLeaf(style, style.resolveValues(LEAF)), LEAF_POSE);
    const fruits = FRUITS.flatMap(({meanPigment, spin, hasLeaf, pose, face}) => {
        const body = createStoneFruitBody(style, {
            ...JUJUBE,
            pigment: {...JUJUBE.pigment, mean: style.selectValue(meanPigment)},
        });
        const fruit = transformMesh(createWhole(body), {rotation: [0, 0, spin]});
        const group = poseGroup(distortGroup(style, hasLeaf ? [fruit, stem, leaf] : [fruit, stem], DENTS), pose);
        return addToyFace(style, group, face);
    });
    const half = createStoneFruitHalf(style, createStoneFruitBody(style, JUJUBE), HALF);
    return [...fruits, ...poseAccessory(half, HALF_POSE), ...poseGroup([createDriedFruit(style)], DRIED_POSE)];
}
