import {CITRUS_LEAF, type Citrus, type CitrusPeel, createCitrusHalf, createWholeCitrus} from '../../builders/citrus';
import {createFruitingTwig} from '../../builders/fruitingTwig';
import {createOvalProfile} from '../../geometry/lathe';
import type {Mesh} from '../../geometry/mesh';
import {poseAccessory, poseGroup} from '../../geometry/pose';
import {GREEN_STEM} from '../../parts/stem';
import type {Style} from '../../style';

const KUMQUAT: CitrusPeel = {
    palette: {peel: {realistic: 0xf88a06, toy: 0xff9410}, peelPatch: 0xfca812, pore: 0xdc6802},
    // Half the usual radius makes the oil glands large relative to the fruit.
    profile: createOvalProfile({radius: 0.47, halfHeight: 0.62, exponent: 2.15}),
    resolution: [380, 260],
    lumpHeight: 0.002,
    cavityDepth: 0.01,
};
const TOY_HALF: Citrus = {
    ...KUMQUAT,
    palette: {
        ...KUMQUAT.palette,
        peelPatch: 0xff9410,
        pith: 0xfff0c0,
        pulp: 0xffa010,
        lightPulp: 0xffc030,
        darkPulp: 0xf08808,
    },
    profile: createOvalProfile({radius: 1, halfHeight: 1.3}),
    segmentCount: 5,
    rindThickness: 0.22,
};
const TOY_HALF_POSE = {scale: 0.48, rotation: [62, 0, 6], position: [0.66, -0.9, 0]} as const;
const TWIG = {
    ...GREEN_STEM,
    path: [
        [-0.75, 0.36, 1.25],
        [-0.1, 0.24, 1.32],
        [0.45, 0.4, 1.45],
        [0.85, 0.7, 2.05],
    ],
    radius: {realistic: 0.042, toy: 0.07},
} as const;
const LEAF = {...CITRUS_LEAF, length: {realistic: 1.3, toy: 0.95}, width: 0.44, bend: 0.6};
const LEAF_POSES = [
    {twigRatio: 0.01, rotation: [-50, -38, 166], scale: 0.85},
    {twigRatio: 0.3, rotation: [-52, -60, 160]},
    {twigRatio: 0.42, rotation: [-58, -86, 150], scale: 0.9},
    {twigRatio: 0.72, rotation: [42, -22, 12], scale: 0.85},
] as const;
const FACE = {size: 0.56, blushColor: 0xff5c48};
const FRUITS = [
    {twigRatio: 0.3, pose: {rotation: [-28, 12, 0], position: [-0.34, -0.4, 0]}, face: {...FACE, expression: 'laugh'}},
    {
        twigRatio: 0.08,
        pose: {scale: 0.94, rotation: [-4, 36, 0], position: [-1.2, 0.24, 0]},
        face: {...FACE, size: 0.5, expression: 'calm', roll: -16},
    },
    {twigRatio: 0.56, pose: {scale: 0.97, rotation: [-4, -26, 0], position: [0.74, 0.28, 0]}},
] as const;
const LOOSE_FRUIT_POSE = {rotation: [0, 86, -38], position: [0.82, -0.92, 0]} as const;

export default function buildKumquat(style: Style): Mesh[] {
    const fruit = createWholeCitrus(style, KUMQUAT, {hasLeaf: false});
    const twig = createFruitingTwig(style, {
        twig: style.resolveValues(TWIG),
        leaf: style.resolveValues(LEAF),
        leafPoses: LEAF_POSES,
        fruits: FRUITS.map(attachment => ({...attachment, mesh: fruit[0]})),
    });
    const loosePiece = style.isToy
        ? poseAccessory(createCitrusHalf(style, TOY_HALF), TOY_HALF_POSE)
        : poseGroup(fruit, LOOSE_FRUIT_POSE);
    return [...twig, ...loosePiece];
}
