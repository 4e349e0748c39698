import {type Berry, createBerry} from '../../builders/berry';
import {createOvalProfile} from '../../geometry/lathe';
import type {Mesh} from '../../geometry/mesh';
import {transformGroup, transformMesh} from '../../geometry/transform';
import {type Arrangement, arrangePieces} from '../../parts/arrangement';
import {createHairs} from '../../parts/hairs';
import {createPalmateLeaf} from '../../parts/palmateLeaf';
import {GREEN_STEM, createStem} from '../../parts/stem';
import type {Style} from '../../style';

const BERRY: Berry = {
    profile: createOvalProfile({radius: 1, halfHeight: 1.12}),
    resolution: [480, 170],
    material: 'glassy',
    roughness: 0.28,
    palette: {
        skin: {realistic: 0xb4d044, toy: 0x8cc42c},
        light: {realistic: 0xd4dc60, toy: 0xb0e048},
        dark: {realistic: 0x98b830, toy: 0x7cc02c},
        scar: 0x5c3c1c,
    },
    scarLength: 0.035,
    veins: {count: 13, color: 0xecf4b8, opacity: 0.85},
    remnant: {length: 0.34, radius: 0.1},
};
const STALK = {
    ...GREEN_STEM,
    path: [
        [0, 0, 1.05],
        [0.02, 0, 1.35],
        [0.16, 0, 1.6],
    ],
    radius: {realistic: 0.03, toy: 0.06},
} as const;
const BRISTLES = {count: 320, length: 0.11, radius: 0.004, color: 0xf0f4d0, spread: 0.5};
const LEAF = {length: {realistic: 1.35, toy: 1.1}, lobeDepth: 0.32, spread: 250, toothCount: 25, bend: 0.3};
const LEAF_POSE = {rotation: [76, 0, 10], position: [0.85, 0.55, 0.15]} as const;
const ARRANGEMENT: Arrangement = {
    mainPose: {realistic: {rotation: [8, -48, 0]}, toy: {rotation: [-12, -40, 0]}},
    accessoryPoses: {
        realistic: [
            {scale: 0.82, rotation: [0, -112, -42], position: [1.3, -1.35, 0]},
            {scale: 0.7, rotation: [0, 106, 36], position: [-0.5, -2.1, 0]},
        ],
        toy: [
            {scale: 0.52, rotation: [0, -124, -60], position: [1.55, 0, 0]},
            {scale: 0.44, rotation: [0, 120, 40], position: [-0.85, -1.1, 0]},
        ],
    },
    face: {expression: 'wink', roll: 10},
};

export default function buildGooseberry(style: Style): Mesh[] {
    const berry = transformGroup(createBerry(style, BERRY), {rotation: [180, 0, 0]});
    const bristles = style.isToy ? [] : [createHairs(berry[0], BRISTLES)];
    const fruit = [...berry, ...bristles, createStem(style, style.resolveValues(STALK))];
    const leaf = transformMesh(createPalmateLeaf(style, style.resolveValues(LEAF)), LEAF_POSE);
    return arrangePieces(style, ARRANGEMENT, [...fruit, leaf], fruit);
}
