import {
    type StoneFruit,
    type StoneFruitHalf,
    createStoneFruitBody,
    createStoneFruitHalf,
} from '../../builders/stoneFruit';
import {blendColors} from '../../geometry/color';
import {evaluateGaussian, evaluateSmoothstep, createVector} from '../../geometry/math';
import type {Mesh} from '../../geometry/mesh';
import {poseAccessory, poseGroup} from '../../geometry/pose';
import {type Body, createWhole} from '../../parts/body';
import {createHairs} from '../../parts/hairs';
import {createLeaf} from '../../parts/leaf';
import {addToyFace} from '../../parts/toyFace';
import {distortGroup} from '../../parts/variation';
import type {Style} from '../../style';

const PEACH: StoneFruit = {
    palette: {
        ground: {realistic: 0xf8bc54, toy: 0xffcf96},
        flush: {realistic: 0xee6c48, toy: 0xff9488},
        darkFlush: {realistic: 0xa8242c, toy: 0xff6680},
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
const MARBLING = {color: 0x9c202c, scale: createVector(1, 1, 0.5)};
const HALF: StoneFruitHalf = {
    palette: {flesh: 0xf6b038, lightFlesh: 0xfccc60, cavity: 0xb82c20, skin: 0xcc4830},
    stoneRadii: [0.33, 0.45, 0.22],
    stoneColor: 0x8c4024,
};
const HALF_RESOLUTION = [480, 200] as const;
const HALF_POSE = {scale: 0.72, rotation: [46, 0, -12], position: [1.05, -1.3, 0]} as const;
const DISTORTION = {frequency: 1.1, octaves: 2, amplitude: 0.025};
const FUZZ = {count: 22000, length: 0.02, radius: 0.0007, color: 0xfff0ea};
const POSE = {realistic: {rotation: [12, 166, 22]}, toy: {scale: [1.04, 1.04, 1], rotation: [0, 180, 48]}} as const;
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
        {scale: 0.8, rotation: [-50, -30, 172], position: [-0.42, -0.55, 0]},
        {rotation: [-30, -10, 212], position: [0.05, -0.72, 0]},
    ],
    toy: [
        {rotation: [52, -24, 0], position: [0.02, -0.95, 0]},
        {rotation: [-52, -28, 180], position: [0.02, -0.95, 0]},
    ],
} as const;
const FACE = {expression: 'calm', offset: [-0.1, 0], size: 0.98, blushColor: 0xff4f6e} as const;

/** Returns a body with a rounded suture that fades before the tip, and a marbled flush. */
function createRealisticBody(style: Style): Body {
    const body = createStoneFruitBody(style, {...PEACH, creaseDepth: 0});
    return {
        ...body,
        shadeSkin: vertex => {
            const {position, u, v} = vertex;
            const {color, height = 0} = body.shadeSkin(vertex);
            const patch = style.sampleNoise(position, {frequency: 1.2, octaves: 2});
            const marbling = style.sampleNoise(position.clone().multiply(MARBLING.scale), {frequency: 8, octaves: 4});
            const sutureOffset = u - 0.75 + 0.003 * patch;
            const suture =
                (evaluateGaussian(sutureOffset, 0.034) + 0.4 * evaluateGaussian(sutureOffset, 0.009)) *
                evaluateSmoothstep(0.05, 0.38, v);
            return {
                color: blendColors(color, [
                    MARBLING.color,
                    0.3 * evaluateSmoothstep(0, 0.6, marbling + 0.5 * patch - 0.4 * position.z) + 0.12 * suture ** 4,
                ]),
                height: height - 0.075 * suture - 0.022 * evaluateGaussian(v, 0.04),
            };
        },
    };
}

function createHalf(style: Style): Mesh[] {
    const body = createStoneFruitBody(style, {...PEACH, resolution: HALF_RESOLUTION});
    return poseAccessory(distortGroup(style, createStoneFruitHalf(style, body, HALF), DISTORTION), HALF_POSE);
}

export default function buildPeach(style: Style): Mesh[] {
    const skin = createWhole(style.isToy ? createStoneFruitBody(style, PEACH) : createRealisticBody(style));
    const fruit = poseGroup(style.isToy ? [skin] : [skin, createHairs(skin, FUZZ)], style.selectValue(POSE));
    const leaf = createLeaf(style, style.resolveValues(LEAF));
    return [
        ...addToyFace(style, fruit, FACE),
        ...style
            .selectValue(LEAF_POSES)
            .flatMap((pose, index) => poseGroup(distortGroup(style, [leaf], DISTORTION, index), pose)),
        ...(style.isToy ? [] : createHalf(style)),
    ];
}
