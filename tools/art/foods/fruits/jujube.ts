import {type StoneFruit, createStoneFruitBody} from '../../builders/stoneFruit';
import type {Mesh} from '../../geometry/mesh';
import {poseGroup} from '../../geometry/pose';
import {type Transform, transformMesh} from '../../geometry/transform';
import {createWhole} from '../../parts/body';
import {createLeaf} from '../../parts/leaf';
import {createStem} from '../../parts/stem';
import {type ToyFaceOptions, addToyFace} from '../../parts/toyFace';
import type {Style} from '../../style';

interface Fruit {
    meanPigment: number;
    /** Degrees about the fruit's own axis, so that each one shows different patches. */
    spin: number;
    hasLeaf: boolean;
    pose: Transform;
    face?: ToyFaceOptions;
}

const JUJUBE: StoneFruit = {
    palette: {
        ground: {realistic: 0xbcc45c, toy: 0xc0dc58},
        flush: {realistic: 0xa4501c, toy: 0xb85226},
        darkFlush: {realistic: 0x8c3414, toy: 0xa43c20},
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
    pigment: {mean: 0, gradient: [0.25, 0, 0.75], patchAmplitude: 1.7, grainAmplitude: 0.22},
    toyPatchAmplitude: 1.5,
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
        meanPigment: 0.35,
        spin: 0,
        hasLeaf: true,
        pose: {rotation: [4, 8, 0], position: [0.3, 1.5, 0]},
        face: {expression: 'smile', offset: [0, 0.4], size: 0.9},
    },
    {
        meanPigment: -0.2,
        spin: 130,
        hasLeaf: false,
        pose: {rotation: [14, -32, 0], position: [-1.2, -0.2, 0]},
        face: {expression: 'laugh', roll: 14},
    },
    {
        meanPigment: 1.1,
        spin: 250,
        hasLeaf: false,
        pose: {scale: 0.95, rotation: [0, 80, -16], position: [1.05, -1.1, 0]},
    },
];

export default function buildJujube(style: Style): Mesh[] {
    const stem = createStem(style, style.resolveValues(STEM));
    const leaf = transformMesh(createLeaf(style, style.resolveValues(LEAF)), LEAF_POSE);
    return FRUITS.flatMap(({meanPigment, spin, hasLeaf, pose, face}) => {
        const body = createStoneFruitBody(style, {...JUJUBE, pigment: {...JUJUBE.pigment, mean: meanPigment}});
        const fruit = transformMesh(createWhole(body), {rotation: [0, 0, spin]});
        const group = poseGroup(hasLeaf ? [fruit, stem, leaf] : [fruit, stem], pose);
        return face ? addToyFace(style, group, face) : group;
    });
}
