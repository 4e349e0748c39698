import {
    type StoneFruit,
    type StoneFruitHalf,
    createStoneFruitBody,
    createStoneFruitHalf,
} from '../../builders/stoneFruit';
import type {Mesh} from '../../geometry/mesh';
import {transformMesh} from '../../geometry/transform';
import {type Arrangement, arrangePieces} from '../../parts/arrangement';
import {createWhole} from '../../parts/body';
import {createLeaf} from '../../parts/leaf';
import {createStem} from '../../parts/stem';
import type {Style} from '../../style';

const PLUM: StoneFruit = {
    palette: {
        ground: {realistic: 0x962842, toy: 0xb040a8},
        flush: {realistic: 0x581640, toy: 0x86309e},
        darkFlush: {realistic: 0x281030, toy: 0x622690},
        lenticel: 0x9a6468,
    },
    profile: [
        [0, -1.08],
        [0.25, -1.03],
        [0.64, -0.78],
        [0.93, -0.33],
        [1, 0.15],
        [0.86, 0.63],
        [0.55, 0.95],
        [0.25, 1.01],
        [0.08, 0.92],
        [0, 0.87],
    ],
    material: 'bloom',
    roughness: 0.24,
    pigment: {mean: 0.68, gradient: [0.1, 0, -0.22], patchAmplitude: 0.3, grainAmplitude: 0.08},
    creaseDepth: 0.075,
    bloomOpacity: 0.42,
};
const HALF: StoneFruitHalf = {
    palette: {
        flesh: {realistic: 0xdc961c, toy: 0xffb626},
        lightFlesh: {realistic: 0xecbe4c, toy: 0xffd04a},
        cavity: {realistic: 0xb04c16, toy: 0xf08a18},
        skin: {realistic: 0x5a1030, toy: 0x86309e},
    },
    stoneColor: 0x9c5a26,
    stoneRadii: [0.29, 0.46, 0.17],
};
const STEM = {
    path: [
        [0, 0, 0.85],
        [-0.02, 0, 1.15],
        [-0.14, 0, 1.42],
    ],
    radius: {realistic: 0.028, toy: 0.065},
} as const;
const LEAF = {length: {realistic: 1.1, toy: 0.8}, width: {realistic: 0.52, toy: 0.45}, bend: 0.8, toothCount: 34};
const LEAF_POSE = {rotation: [48, -26, 38], position: [-0.02, 0, 1.15]} as const;
const ARRANGEMENT: Arrangement = {
    mainPose: {realistic: {rotation: [16, -6, -18]}, toy: {rotation: [4, -4, -52]}},
    accessoryPoses: {
        realistic: [{scale: 0.88, rotation: [47, 8, -14], position: [1.1, -1.5, 0]}],
        toy: [{scale: 0.58, rotation: [56, 6, 12], position: [1.12, -1, 0]}],
    },
    face: {expression: 'smile', offset: [0, 0.06], size: 0.95, roll: 4, blushColor: 0xff7ab8},
};

export default function buildPlum(style: Style): Mesh[] {
    const body = createStoneFruitBody(style, PLUM);
    const stem = createStem(style, style.resolveValues(STEM));
    const leaf = transformMesh(createLeaf(style, style.resolveValues(LEAF)), LEAF_POSE);
    const whole = [createWhole(body), stem, leaf];
    const half = createStoneFruitHalf(style, body, HALF);
    return arrangePieces(style, ARRANGEMENT, whole, half);
}
