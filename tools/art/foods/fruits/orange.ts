import {type Citrus, createCitrusBody, createCitrusFlesh, createWholeCitrus} from '../../builders/citrus';
import {createOvalProfile} from '../../geometry/lathe';
import type {Mesh} from '../../geometry/mesh';
import {poseAccessory, poseGroup} from '../../geometry/pose';
import {createCrosswiseHalf} from '../../parts/body';
import {addToyFace} from '../../parts/toyFace';
import type {Style} from '../../style';

const ORANGE: Citrus = {
    palette: {
        peel: {realistic: 0xee820c, toy: 0xff8812},
        peelPatch: 0xf69a14,
        pore: 0xe06c05,
        pith: {realistic: 0xf3e3ba, toy: 0xfff4d8},
        pulp: {realistic: 0xf58404, toy: 0xff9412},
        lightPulp: 0xffab14,
        darkPulp: 0xdc6602,
    },
    profile: createOvalProfile({radius: 1, halfHeight: 0.95, exponent: 2.08}),
    segmentCount: {realistic: 11, toy: 8},
    rindThickness: {realistic: 0.14, toy: 0.2},
    lumpHeight: 0.005,
    cavityDepth: 0.06,
};
const WHOLE_POSE = {realistic: {rotation: [22, -10, 0]}, toy: {rotation: [4, -5, 0]}} as const;
const HALF_POSE = {
    realistic: {scale: 0.9, rotation: [48, 0, -2], position: [1.05, -1.5, 0]},
    toy: {scale: 0.56, rotation: [56, 0, 12], position: [1.08, -0.95, 0]},
} as const;
const FACE = {expression: 'wink', offset: [-0.05, 0.04], roll: 5, blushColor: 0xff5c48} as const;

export default function buildOrange(style: Style): Mesh[] {
    const whole = poseGroup(createWholeCitrus(style, ORANGE, {hasLeaf: true}), style.selectValue(WHOLE_POSE));
    const half = createCrosswiseHalf(style, createCitrusBody(style, ORANGE), createCitrusFlesh(style, ORANGE));
    return [...addToyFace(style, whole, FACE), ...poseAccessory(half, style.selectValue(HALF_POSE))];
}
