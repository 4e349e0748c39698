import {CITRUS_LEAF, type Citrus, createCitrusBody, createCitrusFlesh, createWholeCitrus} from '../../builders/citrus';
import type {Mesh} from '../../geometry/mesh';
import {transformMesh} from '../../geometry/transform';
import {type Arrangement, arrangePieces} from '../../parts/arrangement';
import {createSlice} from '../../parts/body';
import {createLeaf} from '../../parts/leaf';
import type {Style} from '../../style';

const LEMON: Citrus = {
    palette: {
        peel: {realistic: 0xf2c40c, toy: 0xf8cc10},
        peelPatch: {realistic: 0xf4d21e, toy: 0xf8d418},
        pore: 0xdeb008,
        pith: {realistic: 0xf0e9c6, toy: 0xfffbe6},
        pulp: {realistic: 0xeccc3c, toy: 0xf6d024},
        lightPulp: 0xf8e46c,
        darkPulp: 0xd4b020,
    },
    profile: [
        [0, -1.48],
        [0.1, -1.45],
        [0.19, -1.32],
        [0.32, -1.19],
        [0.66, -0.92],
        [0.92, -0.48],
        [1, 0],
        [0.92, 0.48],
        [0.68, 0.9],
        [0.36, 1.16],
        [0.21, 1.29],
        [0.11, 1.36],
        [0, 1.37],
    ],
    segmentCount: {realistic: 9, toy: 8},
    rindThickness: {realistic: 0.15, toy: 0.2},
    asymmetry: 0.025,
    lumpHeight: 0.008,
    cavityDepth: 0.02,
};
const LEAF_POSE = {rotation: [62, 4, -14], position: [0.02, 0, 1.38]} as const;
const SLICE_THICKNESS = 0.2;
const ARRANGEMENT: Arrangement = {
    mainPose: {realistic: {rotation: [0, -104, -4]}, toy: {rotation: [0, -106, 0]}},
    accessoryPoses: {
        realistic: [{scale: 0.8, rotation: [52, 0, 6], position: [0.6, -1.42, 0]}],
        toy: [{scale: 0.55, rotation: [60, 0, 18], position: [0.85, -1.12, 0]}],
    },
    face: {expression: 'joy', offset: [-0.15, 0.06], roll: 8, blushColor: 0xff8a5c},
};

export default function buildLemon(style: Style): Mesh[] {
    const leaf = transformMesh(createLeaf(style, style.resolveValues(CITRUS_LEAF)), LEAF_POSE);
    const whole = [...createWholeCitrus(style, LEMON, {hasLeaf: false}), leaf];
    const flesh = createCitrusFlesh(style, LEMON);
    const slice = createSlice(style, createCitrusBody(style, LEMON), {...flesh, thickness: SLICE_THICKNESS});
    return arrangePieces(style, ARRANGEMENT, whole, slice);
}
