import {createOpenPod} from '../../builders/openPod';
import {type Pod, createPod} from '../../builders/pod';
import type {Tuple3} from '../../geometry/math';
import type {Mesh} from '../../geometry/mesh';
import {type PilePose, createPile} from '../../geometry/pile';
import {poseAccessory} from '../../geometry/pose';
import {createSeed} from '../../parts/seed';
import {addToyFace} from '../../parts/toyFace';
import {distortGroup} from '../../parts/variation';
import type {Style, Styled} from '../../style';

const BEAN: Pod = {
    colors: {
        realistic: [
            [0, 0xb0c060],
            [0.2, 0x90b448],
            [0.85, 0x84ac44],
            [0.96, 0xa0b450],
            [1, 0x70542c],
        ],
        toy: [
            [0, 0x48b83c],
            [1, 0x64c83c],
        ],
    },
    patchColor: 0x548c30,
    radius: {realistic: 0.115, toy: 0.2},
    taper: [
        [0, 0.4],
        [0.06, 0.9],
        [0.3, 1],
        [0.88, 0.98],
        [0.92, 0.7],
        [0.95, 0.24],
        [1, 0.12],
    ],
    depthRatio: 0.95,
    seeds: {count: 6, range: [0.05, 0.9], constriction: 0.13},
    sutureColor: 0x44802c,
    unevenness: 0.08,
    material: 'berry',
    roughness: 0.42,
    cap: {
        radius: 0.07,
        length: 0.08,
        stemRadius: {realistic: 0.024, toy: 0.04},
        stemLength: 0.26,
    },
};
const POD_LENGTH = 3.5;
const DISTORTION = {frequency: 0.35, amplitude: 0.07};
/** `bend` is the sideways offset of a pod's ends. The first pod carries the toy's face. */
const PODS: Styled<(PilePose & {bend: number})[]> = {
    realistic: [
        {bend: 0.2, rotation: [-90, 0, 58], position: [0.45, 0.55, 0], scale: 0.85, isAccessory: true},
        {bend: 0.15, rotation: [-90, 0, 60], position: [0.4, 0.85, 0], scale: 0.85, isAccessory: true},
        {bend: -0.1, rotation: [-90, 0, 240], position: [0.5, 1.08, 0], scale: 0.8, isAccessory: true},
        {bend: -0.2, rotation: [-88, 0, 72], position: [0.35, 0.75, 0], scale: 0.85, isAccessory: true},
        {bend: 0.2, rotation: [-88, 0, 50], position: [0.4, 0.85, 0], scale: 0.8, isAccessory: true},
        {bend: -0.35, rotation: [-68, 0, -34], position: [-0.55, 0.3, 0]},
        {bend: -0.1, rotation: [-70, 0, -34], position: [-0.25, 0.2, 0], scale: 1.05},
        {bend: 0.12, rotation: [-71, 0, -33], position: [0, -0.05, 0]},
        {bend: 0.4, rotation: [-73, 0, -31], position: [0.3, -0.2, 0]},
        {bend: -0.25, rotation: [-68, 0, -46], position: [-0.2, -0.05, 0], scale: 1.05},
    ],
    toy: [
        {bend: 0.12, rotation: [-8, 2, 0], position: [0, -0.5, 0], scale: [2.2, 1.3, 1.05]},
        {bend: -0.25, rotation: [-8, -5, 0], position: [-0.66, 0.4, 0], scale: [1.15, 1, 1]},
        {bend: -0.35, rotation: [-8, -14, 0], position: [-1.2, 1.4, 0], scale: [1.15, 1, 0.88]},
    ],
};
const OPEN_POD_POSE = {
    realistic: {rotation: [-90, 30, -58], position: [0.55, -1.85, 0], scale: 0.8},
    toy: {rotation: [-8, 14, 0], position: [1, 0, 0], scale: [1.4, 1.2, 1]},
} as const;
const SEED = {radii: {realistic: [0.15, 0.06, 0.07], toy: [0.2, 0.13, 0.12]}, color: 0xd8eca0, taper: 0} as const;
const LINING_COLOR = {realistic: 0xacd070, toy: 0x58b840};
const FACE = {expression: 'smile', size: 0.62, offset: [-0.02, 0.36], blushColor: 0xff9a86} as const;

function getPodPath(bend: number): Tuple3[] {
    return [1, 0.33, -0.33, -1].map(level => [bend * level * level, 0, (level * POD_LENGTH) / 2]);
}

export default function buildGreenBean(style: Style): Mesh[] {
    const pods = createPile(style.selectValue(PODS), ({bend}, seed) =>
        distortGroup(style, createPod(style, BEAN, getPodPath(bend), seed), DISTORTION, seed),
    );
    const openPod = createOpenPod(style, BEAN, {
        path: getPodPath(0.25),
        bean: createSeed(style.resolveValues(SEED)),
        liningColor: style.selectValue(LINING_COLOR),
    });
    return [...addToyFace(style, pods, FACE), ...poseAccessory(openPod, style.selectValue(OPEN_POD_POSE))];
}
