import {type Citrus, createCitrusHalf, createWholeCitrus} from '../../builders/citrus';
import {createOvalProfile} from '../../geometry/lathe';
import type {Mesh} from '../../geometry/mesh';
import {type Arrangement, arrangePieces} from '../../parts/arrangement';
import type {Style} from '../../style';

const GRAPEFRUIT: Citrus = {
    palette: {
        peel: {realistic: 0xf4903a, toy: 0xffa644},
        peelPatch: {realistic: 0xf8bc38, toy: 0xffae44},
        pore: 0xe8802a,
        pith: {realistic: 0xf6dcc0, toy: 0xfff0e0},
        pulp: {realistic: 0xdc3020, toy: 0xf8424e},
        lightPulp: {realistic: 0xf4603c, toy: 0xff7070},
        darkPulp: 0xb01814,
    },
    profile: createOvalProfile({radius: 1, halfHeight: 0.9, exponent: 2.15}),
    segmentCount: {realistic: 13, toy: 10},
    rindThickness: {realistic: 0.16, toy: 0.2},
    lumpHeight: 0.003,
    cavityDepth: 0.05,
};
const ARRANGEMENT: Arrangement = {
    mainPose: {realistic: {rotation: [26, 14, 0]}, toy: {rotation: [8, 5, 0]}},
    accessoryPoses: {
        realistic: [{scale: 0.96, rotation: [47, 0, 4], position: [-0.95, -1.6, 0]}],
        toy: [{scale: 0.68, rotation: [56, 0, -8], position: [-1.2, -1, 0]}],
    },
    face: {expression: 'joy', offset: [0.1, 0.06], roll: -5, blushColor: 0xff5c60},
};

export default function buildGrapefruit(style: Style): Mesh[] {
    const whole = createWholeCitrus(style, GRAPEFRUIT, {hasLeaf: false});
    const half = createCitrusHalf(style, GRAPEFRUIT);
    return arrangePieces(style, ARRANGEMENT, whole, half);
}
