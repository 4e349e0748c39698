import {createTuberBody, createTuberFlesh} from '../../builders/tuber';
import {bendAxis} from '../../geometry/axisBend';
import type {Mesh} from '../../geometry/mesh';
import {poseAccessory, poseGroup} from '../../geometry/pose';
import {createCrosswiseHalf, createWhole} from '../../parts/body';
import {createHairs} from '../../parts/hairs';
import {addToyFace} from '../../parts/toyFace';
import type {Style} from '../../style';

const SKIN_COLOR = {realistic: 0x963c48, toy: 0xa42c5c};
const TUBER = {
    profile: {
        realistic: [
            [0, -2.35],
            [0.07, -2.28],
            [0.16, -1.95],
            [0.5, -1.35],
            [0.78, -0.5],
            [0.8, 0.35],
            [0.6, 1.2],
            [0.26, 1.8],
            [0.11, 2.1],
            [0, 2.15],
        ],
        toy: [
            [0, -1.85],
            [0.13, -1.76],
            [0.3, -1.4],
            [0.7, -0.8],
            [0.87, 0],
            [0.7, 0.8],
            [0.3, 1.4],
            [0.13, 1.76],
            [0, 1.85],
        ],
    },
    resolution: [380, 560],
    color: SKIN_COLOR,
    palette: {light: 0xb05858, dark: 0x6c2438, cork: 0xb48c74, speck: 0x50242a},
    lumpiness: {realistic: 0.12, toy: 0.04},
    eyes: {realistic: {count: 20, radius: 0.1, color: 0x4c2424}, toy: {count: 22, radius: 0.09, color: 0x64143c}},
    wrinkleHeight: 0.006,
} as const;
const FLESH = {
    color: {realistic: 0xeca038, toy: 0xffc23c},
    skinColor: SKIN_COLOR,
    ringColor: 0xd87420,
    speckColor: {realistic: 0xf8c464, toy: 0xffa028},
    specks: {realistic: {frequency: 13, radius: 0.4}, toy: {frequency: 5, radius: 0.35}},
};
const ROOTLETS = {count: 26, length: 0.22, radius: 0.006, color: 0xb88c70};
const BEND = {curvature: -0.14};
const WHOLE_POSE = {realistic: {rotation: [0, 66, 24]}, toy: {rotation: [0, 36, 0]}} as const;
const HALF_POSE = {
    realistic: {scale: [0.95, 0.95, 0.75], rotation: [74, 0, -40], position: [0.6, -1.95, 0]},
    toy: {scale: 0.72, rotation: [76, 0, -38], position: [0.6, -1.35, 0]},
} as const;
const FACE = {expression: 'cat', offset: [0.05, 0.2], size: 0.9, roll: -14, blushColor: 0xff9ab0} as const;

export default function buildSweetPotato(style: Style): Mesh[] {
    const body = createTuberBody(style, style.resolveValues(TUBER));
    const root = bendAxis(createWhole(body), BEND);
    const whole = style.isToy ? [root] : [root, createHairs(root, ROOTLETS)];
    const half = createCrosswiseHalf(style, body, createTuberFlesh(style, style.resolveValues(FLESH)));
    return [
        ...addToyFace(style, poseGroup(whole, style.selectValue(WHOLE_POSE)), FACE),
        ...poseAccessory(half, style.selectValue(HALF_POSE)),
    ];
}
