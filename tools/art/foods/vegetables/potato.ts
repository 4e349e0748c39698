import {createTuberBody} from '../../builders/tuber';
import {createOvalProfile} from '../../geometry/lathe';
import type {Mesh} from '../../geometry/mesh';
import {poseGroup} from '../../geometry/pose';
import {createWhole} from '../../parts/body';
import {addToyFace} from '../../parts/toyFace';
import type {Style} from '../../style';

const TUBER = {
    color: {realistic: 0xd4a864, toy: 0xcc964e},
    palette: {light: 0xdebc7c, dark: 0xa87a42, cork: 0x9c7648, speck: 0x6a4624},
    lumpiness: {realistic: 0.1, toy: 0.075},
    eyes: {realistic: {count: 17, radius: 0.125, color: 0x54361c}, toy: {count: 28, radius: 0.1, color: 0x8c5426}},
};
const OVAL = {radius: 0.98, halfHeight: {realistic: 1.42, toy: 1.3}, exponent: 2.3};
const LARGE_POSE = {realistic: {rotation: [0, 70, 24]}, toy: {rotation: [0, -12, 0]}} as const;
const SMALL_POSE = {
    realistic: {scale: [0.72, 0.8, 0.74], rotation: [0, 94, -22], position: [1, -1.55, 0]},
    toy: {scale: 0.6, rotation: [0, 82, -8], position: [1.15, -1.05, 0]},
} as const;
const LARGE_FACE = {expression: 'smile', offset: [-0.05, 0.2], roll: 8} as const;
const SMALL_FACE = {expression: 'calm', size: 0.62, roll: -4} as const;

function createPotato(style: Style, seed: number): Mesh[] {
    const profile = createOvalProfile(style.resolveValues(OVAL));
    return [createWhole(createTuberBody(style, {...style.resolveValues(TUBER), profile, seed}))];
}

export default function buildPotato(style: Style): Mesh[] {
    return [
        ...addToyFace(style, poseGroup(createPotato(style, 1), style.selectValue(LARGE_POSE)), LARGE_FACE),
        ...addToyFace(style, poseGroup(createPotato(style, 2), style.selectValue(SMALL_POSE)), SMALL_FACE),
    ];
}
