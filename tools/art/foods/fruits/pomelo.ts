import {type Citrus, createCitrusHalf, createWholeCitrus} from '../../builders/citrus';
import type {Mesh} from '../../geometry/mesh';
import {type Arrangement, arrangePieces} from '../../parts/arrangement';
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
const ARRANGEMENT: Arrangement = {
    mainPose: {realistic: {scale: 1.1, rotation: [6, -5, 0]}, toy: {scale: 1.1, rotation: [2, -4, 0]}},
    accessoryPoses: {
        realistic: [{scale: 0.98, rotation: [48, 0, -10], position: [1.2, -1.65, 0]}],
        toy: [{scale: 0.68, rotation: [56, 0, 10], position: [1.28, -1.1, 0]}],
    },
    face: {expression: 'calm', offset: [-0.08, -0.1], size: 1.1, roll: 4},
};

export default function buildPomelo(style: Style): Mesh[] {
    const whole = createWholeCitrus(style, POMELO, {hasLeaf: true});
    const half = createCitrusHalf(style, POMELO);
    return arrangePieces(style, ARRANGEMENT, whole, half);
}
