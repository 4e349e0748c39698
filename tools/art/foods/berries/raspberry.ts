import {type DrupeletFruit, createDrupeletFruit} from '../../builders/drupelets';
import type {Mesh} from '../../geometry/mesh';
import {transformMesh} from '../../geometry/transform';
import {type Arrangement, arrangePieces} from '../../parts/arrangement';
import {createCalyx} from '../../parts/calyx';
import {GREEN_STEM, createStem} from '../../parts/stem';
import type {Style} from '../../style';

const PICKED_FRUIT: DrupeletFruit = {
    profile: [
        [0, -0.95],
        [0.36, -0.82],
        [0.68, -0.35],
        [0.82, 0.2],
        [0.78, 0.56],
        [0.62, 0.8],
    ],
    drupeletCount: {realistic: 104, toy: 62},
    drupeletRadius: {realistic: 0.2, toy: 0.25},
    palette: {
        ripe: {realistic: 0xca1a3c, toy: 0xe81e4c},
        unripe: {realistic: 0xe45472, toy: 0xfa4a70},
        base: {realistic: 0xd81834, toy: 0xe82450},
        bristle: 0xd8a868,
    },
    material: 'berry',
    roughness: 0.38,
    bristleLength: 0.9,
};
const WHOLE_FRUIT: DrupeletFruit = {
    ...PICKED_FRUIT,
    profile: [...PICKED_FRUIT.profile, [0.3, 0.86], [0, 0.82]],
    drupeletCount: {realistic: 118, toy: 72},
    faceArea: {radii: [0.66, 0.46], centerZ: 0.05},
};
const CALYX = {
    count: 5,
    lift: {realistic: 28, toy: 26},
    length: 0.8,
    width: {realistic: 0.36, toy: 0.4},
    widestAt: 0.3,
    bend: 0.7,
};
const CALYX_POSE = {position: [0, 0, 1.05]} as const;
const STEM = {
    ...GREEN_STEM,
    path: [
        [0, 0, 0.8],
        [0.02, 0, 1.3],
        [0.18, 0, 1.62],
    ],
    radius: {realistic: 0.04, toy: 0.075},
} as const;
const ARRANGEMENT: Arrangement = {
    mainPose: {realistic: {rotation: [-2, -12, 0]}, toy: {rotation: [-2, -6, 0]}},
    accessoryPoses: {
        realistic: [{scale: 0.9, rotation: [56, 0, -16], position: [1.25, -1.55, 0]}],
        toy: [{scale: 0.58, rotation: [54, 0, -10], position: [1.35, -0.9, 0]}],
    },
    face: {expression: 'laugh', size: 0.85, roll: 5, offset: [0, -0.08], blushColor: 0xffaab8},
};

export default function buildRaspberry(style: Style): Mesh[] {
    const fruit = createDrupeletFruit(style, WHOLE_FRUIT);
    const calyx = transformMesh(createCalyx(style, style.resolveValues(CALYX)), CALYX_POSE);
    const stem = createStem(style, style.resolveValues(STEM));
    return arrangePieces(style, ARRANGEMENT, [...fruit, calyx, stem], createDrupeletFruit(style, PICKED_FRUIT));
}
