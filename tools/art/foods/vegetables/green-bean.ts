import {type Pod, createPod} from '../../builders/pod';
import type {Tuple3} from '../../geometry/math';
import type {Mesh} from '../../geometry/mesh';
import {poseGroup} from '../../geometry/pose';
import {addToyFace} from '../../parts/toyFace';
import type {Style} from '../../style';

const BEAN: Pod = {
    colors: {
        realistic: [
            [0, 0x78a83c],
            [0.2, 0x78ac40],
            [0.9, 0x7cb040],
            [1, 0x88ac40],
        ],
        toy: [
            [0, 0x2c9c34],
            [1, 0x4cb838],
        ],
    },
    patchColor: 0x548c30,
    radius: {realistic: 0.115, toy: 0.2},
    taper: [
        [0, 0.4],
        [0.06, 0.9],
        [0.3, 1],
        [0.84, 1],
        [0.93, 0.36],
        [1, 0.08],
    ],
    depthRatio: 0.95,
    seeds: {count: 6, range: [0.05, 0.9], constriction: 0.06},
    sutureColor: 0x44802c,
    unevenness: 0.05,
    material: 'satin',
    roughness: 0.5,
    cap: {
        radius: {realistic: 0.07, toy: 0.13},
        length: 0.08,
        stemRadius: {realistic: 0.024, toy: 0.055},
        stemLength: 0.26,
    },
};
/** The x of each pod at four heights, from its stem to its tip. The first pod carries the toy's face. */
const PODS = {
    realistic: [
        {xs: [0.35, 0.18, -0.1, -0.55], y: -0.24, lift: 0},
        {xs: [-0.75, -0.42, -0.42, -0.8], y: 0, lift: 0.25},
        {xs: [-0.25, -0.16, -0.14, 0.05], y: 0, lift: 0.1},
        {xs: [0.05, 0.12, 0.2, 0.5], y: 0.04, lift: 0.35},
        {xs: [0.85, 0.5, 0.48, 0.85], y: 0, lift: 0.3},
    ],
    toy: [
        {xs: [0.3, -0.1, -0.1, 0.35], y: -0.3, lift: 0},
        {xs: [-1.15, -0.95, -0.95, -1.3], y: 0.2, lift: 0},
        {xs: [-0.45, -0.58, -0.55, -0.4], y: 0, lift: 0.15},
        {xs: [0.9, 0.42, 0.4, 0.85], y: 0, lift: 0.3},
        {xs: [1.55, 0.9, 0.85, 1.4], y: 0.1, lift: 0.45},
    ],
};
const FRONT_BEAN: Pod = {...BEAN, radius: {realistic: 0.12, toy: 0.29}, colors: {...BEAN.colors, toy: [[0, 0x74d044]]}};
const POD_LENGTH = 3.5;
const POSE = {realistic: {rotation: [-34, 50, -8]}, toy: {rotation: [-10, 22, 0]}} as const;
const FACE = {expression: 'smile', size: 0.42, offset: [-0.14, 0.3], blushColor: 0xff9a86} as const;

export default function buildGreenBean(style: Style): Mesh[] {
    const pods = style.selectValue(PODS).flatMap(({xs, y, lift}, seed) => {
        const path = xs.map((x, index): Tuple3 => [x, y, lift + POD_LENGTH * (1 - index / (xs.length - 1))]);
        return createPod(style, seed === 0 ? FRONT_BEAN : BEAN, path, seed);
    });
    return poseGroup(addToyFace(style, pods, FACE), style.selectValue(POSE));
}
