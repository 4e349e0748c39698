import {type Citrus, createCitrusHalf, createWholeCitrus} from '../../builders/citrus';
import type {Mesh} from '../../geometry/mesh';
import {poseAccessory, poseGroup} from '../../geometry/pose';
import {addToyFace} from '../../parts/toyFace';
import type {Style} from '../../style';

const POMELO: Citrus = {
    palette: {
        peel: {realistic: 0xacc02e, toy: 0xc2d638},
        peelPatch: {realistic: 0xe0d848, toy: 0xcada3c},
        pore: 0x7ea022,
        pith: {realistic: 0xeee6cc, toy: 0xfffcf0},
        pulp: {realistic: 0xe8cc74, toy: 0xf8d868},
        lightPulp: 0xf4e2a0,
        darkPulp: 0xd0ac50,
    },
    profile: [
        [0, -0.9],
        [0.35, -0.9],
        [0.76, -0.68],
        [1, -0.22],
        [0.99, 0.24],
        [0.8, 0.66],
        [0.52, 0.96],
        [0.3, 1.12],
        [0, 1.17],
    ],
    segmentCount: {realistic: 13, toy: 9},
    rindThickness: {realistic: 0.31, toy: 0.36},
    asymmetry: 0.035,
    lumpHeight: 0.005,
    cavityDepth: 0.05,
};
const WHOLE_POSE = {realistic: {scale: 1.1, rotation: [6, -5, 0]}, toy: {scale: 1.1, rotation: [2, -4, 0]}} as const;
const HALF_POSE = {
    realistic: {scale: 0.98, rotation: [48, 0, -10], position: [1.2, -1.65, 0]},
    toy: {scale: 0.68, rotation: [56, 0, 10], position: [1.28, -1.1, 0]},
} as const;
const FACE = {expression: 'calm', offset: [-0.08, -0.1], size: 1.1, roll: 4} as const;

export default function buildPomelo(style: Style): Mesh[] {
    const whole = poseGroup(createWholeCitrus(style, POMELO, {hasLeaf: true}), style.selectValue(WHOLE_POSE));
    const half = poseAccessory(createCitrusHalf(style, POMELO), style.selectValue(HALF_POSE));
    return [...addToyFace(style, whole, FACE), ...half];
}
