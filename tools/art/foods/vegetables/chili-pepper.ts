import {type Pod, createPod} from '../../builders/pod';
import type {Mesh} from '../../geometry/mesh';
import {type Arrangement, arrangePieces} from '../../parts/arrangement';
import type {Style} from '../../style';

const CHILI: Pod = {
    colors: {
        realistic: [
            [0, 0xc8140e],
            [1, 0xd41c0c],
        ],
        toy: [
            [0, 0xf02420],
            [1, 0xe41418],
        ],
    },
    patchColor: 0xac0c0c,
    radius: {realistic: 0.27, toy: 0.46},
    taper: [
        [0, 0.6],
        [0.07, 0.95],
        [0.22, 1],
        [0.55, 0.8],
        [0.85, 0.4],
        [1, 0.09],
    ],
    depthRatio: 0.9,
    unevenness: 0.055,
    material: 'polished',
    roughness: 0.2,
    cap: {
        radius: {realistic: 0.24, toy: 0.42},
        length: {realistic: 0.13, toy: 0.2},
        stemRadius: {realistic: 0.04, toy: 0.085},
        stemLength: 0.62,
    },
};
const FRONT_PATH = [
    [0.85, 0, 2.5],
    [0.75, 0, 1.6],
    [0.2, 0, 0.65],
    [-0.7, 0, 0.2],
    [-1.45, 0, 0.35],
] as const;
const BACK_PATH = [
    [0.55, 0, 2.6],
    [0.3, 0, 1.7],
    [-0.3, 0, 0.85],
    [-1, 0, 0.5],
    [-1.55, 0, 0.62],
] as const;
const ARRANGEMENT: Arrangement = {
    mainPose: {realistic: {rotation: [-50, 6, 0]}, toy: {rotation: [-10, 0, 0]}},
    accessoryPoses: {
        realistic: [
            {scale: 0.7, rotation: [-48, -2, 0], position: [0.06, 0.34, 0]},
            {rotation: [-58, 0, 0], position: [0.05, 0.8, 0]},
        ],
        toy: [{scale: 0.85, rotation: [-10, -24, 0], position: [0.05, 1.2, 0]}],
    },
    face: {expression: 'wink', size: 0.6, offset: [0.8, 0.48], roll: -12, blushColor: 0xffa090},
};

export default function buildChiliPepper(style: Style): Mesh[] {
    return arrangePieces(
        style,
        ARRANGEMENT,
        createPod(style, CHILI, FRONT_PATH),
        createPod(style, CHILI, BACK_PATH, 1),
    );
}
