import {type DrupeletFruit, createDrupeletFruit} from '../../builders/drupelets';
import {createOvalProfile} from '../../geometry/lathe';
import type {Mesh} from '../../geometry/mesh';
import {transformGroup, transformMesh} from '../../geometry/transform';
import {type Arrangement, arrangePieces} from '../../parts/arrangement';
import {createCalyx} from '../../parts/calyx';
import {createLeaf} from '../../parts/leaf';
import {GREEN_STEM, createStem} from '../../parts/stem';
import type {Style} from '../../style';

const FRUIT: DrupeletFruit = {
    profile: createOvalProfile({radius: 0.74, halfHeight: 1, exponent: 2.2}),
    drupeletCount: {realistic: 84, toy: 62},
    drupeletRadius: {realistic: 0.225, toy: 0.26},
    palette: {
        ripe: {realistic: 0x0b0910, toy: 0x1e1434},
        unripe: {realistic: 0x241226, toy: 0x46306e},
        base: {realistic: 0x1c0610, toy: 0x180e2a},
        bristle: 0x8a6a44,
    },
    material: 'polished',
    roughness: 0.22,
    bristleLength: 0.4,
};
const FACE_AREA = {radii: [0.64, 0.48], centerZ: 0} as const;
const CALYX = {count: 5, lift: 14, length: 0.5, width: 0.24, bend: 0.7};
const STEM = {
    ...GREEN_STEM,
    path: [
        [0, 0, -0.1],
        [0, 0, 0.25],
        [-0.1, 0, 0.5],
    ],
    radius: {realistic: 0.04, toy: 0.07},
} as const;
const LEAF = {
    length: {realistic: 1.7, toy: 1.25},
    width: {realistic: 1.05, toy: 0.78},
    toothCount: 26,
    lobes: {realistic: {count: 13, depth: 0.12}, toy: {count: 6, depth: 0.2}},
    veinCount: 9,
    bend: 0.6,
} as const;
const LEAF_POSE = {
    realistic: {rotation: [62, 8, 10], position: [0, 0, 0.25]},
    toy: {rotation: [60, -14, 8], position: [0, 0, 0.2]},
} as const;
const TOP_POSE = {position: [0, 0, 1.2]} as const;
const ARRANGEMENT: Arrangement = {
    mainPose: {realistic: {rotation: [0, -22, 0]}, toy: {rotation: [-6, -8, 0]}},
    accessoryPoses: {
        realistic: [{scale: 0.88, rotation: [0, -84, -36], position: [1.45, -1.6, 0]}],
        toy: [{scale: 0.55, rotation: [0, 28, 0], position: [1.3, -0.7, 0]}],
    },
    face: {expression: 'wink', size: 0.76, roll: 7, lineColor: 0xf4e6ff, blushColor: 0xf07ab8},
};

function createTop(style: Style): Mesh[] {
    const leaf = transformMesh(createLeaf(style, style.resolveValues(LEAF)), style.selectValue(LEAF_POSE));
    return transformGroup([createCalyx(style, CALYX), createStem(style, style.resolveValues(STEM)), leaf], TOP_POSE);
}

export default function buildBlackberry(style: Style): Mesh[] {
    const sprig = [...createDrupeletFruit(style, {...FRUIT, faceArea: FACE_AREA}), ...createTop(style)];
    return arrangePieces(style, ARRANGEMENT, sprig, createDrupeletFruit(style, FRUIT));
}
