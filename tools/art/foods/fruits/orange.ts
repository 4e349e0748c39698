import {type Citrus, createCitrusHalf, createWholeCitrus} from '../../builders/citrus';
import {createOvalProfile} from '../../geometry/lathe';
import type {Mesh} from '../../geometry/mesh';
import {type Arrangement, arrangePieces} from '../../parts/arrangement';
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
const ARRANGEMENT: Arrangement = {
    mainPose: {realistic: {rotation: [22, -10, 0]}, toy: {rotation: [4, -5, 0]}},
    accessoryPoses: {
        realistic: [{scale: 0.9, rotation: [48, 0, -2], position: [1.05, -1.5, 0]}],
        toy: [{scale: 0.56, rotation: [56, 0, 12], position: [1.08, -0.95, 0]}],
    },
    face: {expression: 'wink', offset: [-0.05, 0.04], roll: 5, blushColor: 0xff5c48},
};

export default function buildOrange(style: Style): Mesh[] {
    const whole = createWholeCitrus(style, ORANGE, {hasLeaf: true});
    const half = createCitrusHalf(style, ORANGE);
    return arrangePieces(style, ARRANGEMENT, whole, half);
}
