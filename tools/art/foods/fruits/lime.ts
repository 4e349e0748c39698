import {type Citrus, createCitrusWedge, createWholeCitrus} from '../../builders/citrus';
import type {Mesh} from '../../geometry/mesh';
import {type Arrangement, arrangePieces} from '../../parts/arrangement';
import type {Style} from '../../style';

const LIME: Citrus = {
    palette: {
        peel: {realistic: 0x4f9412, toy: 0x5cb81c},
        peelPatch: {realistic: 0x8cba1e, toy: 0x68c020},
        pore: {realistic: 0x44800e, toy: 0x2c961c},
        pith: {realistic: 0xe0e8b4, toy: 0xf4ffdc},
        pulp: {realistic: 0xa8c83c, toy: 0x9cd832},
        lightPulp: 0xcce070,
        darkPulp: 0x80a422,
    },
    profile: [
        [0, -1.19],
        [0.08, -1.17],
        [0.2, -1.09],
        [0.58, -0.9],
        [0.89, -0.5],
        [1, 0],
        [0.9, 0.5],
        [0.6, 0.89],
        [0.25, 1.07],
        [0, 1.11],
    ],
    segmentCount: {realistic: 10, toy: 8},
    rindThickness: {realistic: 0.095, toy: 0.19},
    lumpHeight: 0.006,
    cavityDepth: 0.02,
};
const WEDGE_ANGLE = 70;
const ARRANGEMENT: Arrangement = {
    mainPose: {realistic: {rotation: [0, -108, 4]}, toy: {rotation: [0, -38, 0]}},
    accessoryPoses: {
        realistic: [{scale: 0.95, rotation: [-4, -10, 4], position: [0.8, -1.45, 0]}],
        toy: [{scale: 0.68, rotation: [0, -14, 14], position: [0.85, -1.15, 0]}],
    },
    face: {expression: 'cat', offset: [-0.08, 0.1], roll: 6, blushColor: 0xffa08a},
};

export default function buildLime(style: Style): Mesh[] {
    const whole = createWholeCitrus(style, LIME, {hasLeaf: false});
    const wedge = createCitrusWedge(style, LIME, {angle: WEDGE_ANGLE});
    return arrangePieces(style, ARRANGEMENT, whole, wedge);
}
