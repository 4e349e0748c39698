import {type DrupeletFruit, createDrupeletFruit} from '../../builders/drupelets';
import {createOvalProfile} from '../../geometry/lathe';
import type {Mesh} from '../../geometry/mesh';
import {transformMesh} from '../../geometry/transform';
import {type Arrangement, arrangePieces} from '../../parts/arrangement';
import {createLeaf} from '../../parts/leaf';
import {GREEN_STEM, createStem} from '../../parts/stem';
import {distortGroup} from '../../parts/variation';
import type {Style} from '../../style';

const RED_FRUIT: DrupeletFruit = {
    profile: createOvalProfile({radius: 0.5, halfHeight: 1.25, exponent: 2.7}),
    drupeletCount: {realistic: 130, toy: 88},
    drupeletRadius: {realistic: 0.16, toy: 0.195},
    palette: {
        ripe: {realistic: 0x8c0c22, toy: 0xcc2450},
        unripe: {realistic: 0xd03840, toy: 0xec4c6c},
        base: {realistic: 0x8c2420, toy: 0xa81840},
        bristle: 0x3c2414,
    },
    material: 'berry',
    roughness: 0.22,
    bristleLength: 0.5,
};
const PURPLE_FRUIT: DrupeletFruit = {
    ...RED_FRUIT,
    palette: {
        ripe: {realistic: 0x1c0818, toy: 0x5c1c6c},
        unripe: {realistic: 0x5c1034, toy: 0x8c3498},
        base: {realistic: 0x480a20, toy: 0x481458},
        bristle: 0x9a7448,
    },
    faceArea: {radii: [0.54, 0.44], centerZ: 0.15},
};
const STALK = {
    ...GREEN_STEM,
    path: [
        [0, 0, 1.2],
        [0.02, 0, 1.7],
        [0.22, 0, 2.1],
    ],
    radius: {realistic: 0.042, toy: 0.07},
} as const;
const LEAF = {
    length: {realistic: 2.3, toy: 1.85},
    width: {realistic: 1.6, toy: 1.2},
    widestAt: 0.33,
    roundness: 0.3,
    toothCount: 22,
    veinCount: 6,
    bend: 0.4,
};
const LEAF_POSE = {rotation: [104, -158, -14], position: [0, 0.5, 0.2]} as const;
const DISTORTION = {frequency: 0.8, amplitude: 0.06};
const ARRANGEMENT: Arrangement = {
    mainPose: {realistic: {rotation: [-8, 30, 0]}, toy: {scale: [1.15, 1.1, 1], rotation: [-6, 8, 0]}},
    accessoryPoses: {
        realistic: [{scale: 0.8, rotation: [0, 72, 16], position: [0.7, -1.35, 0]}],
        toy: [{scale: 0.66, rotation: [0, 20, 0], position: [1.2, -0.5, 0]}],
    },
    face: {expression: 'smile', size: 0.72, offset: [0.02, 0.08], roll: -7, lineColor: 0xfce8ff, blushColor: 0xf880c0},
};

function createMulberry(style: Style, fruit: DrupeletFruit): Mesh[] {
    const meshes = [...createDrupeletFruit(style, fruit), createStem(style, style.resolveValues(STALK))];
    return distortGroup(style, meshes, DISTORTION);
}

export default function buildMulberry(style: Style): Mesh[] {
    const leaf = transformMesh(createLeaf(style, style.resolveValues(LEAF)), LEAF_POSE);
    return arrangePieces(
        style,
        ARRANGEMENT,
        [...createMulberry(style, PURPLE_FRUIT), leaf],
        createMulberry(style, RED_FRUIT),
    );
}
