import {type Nut, createNut} from '../../builders/nut';
import type {Mesh} from '../../geometry/mesh';
import {type Arrangement, arrangePieces} from '../../parts/arrangement';
import type {Style} from '../../style';

const KERNEL: Nut = {
    profile: [
        [0, -1.25],
        [0.4, -1.16],
        [0.73, -0.78],
        [0.82, -0.3],
        [0.73, 0.3],
        [0.48, 0.87],
        [0.17, 1.28],
        [0, 1.38],
    ],
    resolution: [520, 220],
    thicknessRatio: 0.56,
    palette: {
        base: {realistic: 0xbc7238, toy: 0xc87434},
        light: {realistic: 0xdc9e60, toy: 0xe09850},
        dark: {realistic: 0x80401a, toy: 0x8a4218},
    },
    material: 'matte',
    roughness: 0.58,
    grooves: {frequency: {realistic: 3.8, toy: 2.2}, axialScale: 0.62, depth: 0.026, opacity: 0.5},
    grainHeight: 0.004,
};
const ARRANGEMENT: Arrangement = {
    mainPose: {realistic: {rotation: [-24, 16, 0]}, toy: {scale: [1.15, 1.2, 1], rotation: [-8, 5, 0]}},
    accessoryPoses: {
        realistic: [
            {scale: 0.8, rotation: [-24, -58, 20], position: [-0.8, -1.3, 0]},
            {scale: 0.78, rotation: [-30, 84, -4], position: [0.75, -2.5, 0]},
        ],
        toy: [
            {scale: 0.52, rotation: [-24, -38, 0], position: [-1.1, -0.8, 0]},
            {scale: 0.56, rotation: [-24, 50, 0], position: [1.1, -0.9, 0]},
        ],
    },
    face: {expression: 'smile', size: 1, offset: [0, -0.18], roll: -5},
};

export default function buildAlmond(style: Style): Mesh[] {
    return arrangePieces(style, ARRANGEMENT, [createNut(style, KERNEL)]);
}
