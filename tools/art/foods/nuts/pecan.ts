import {type LobedKernel, createLobedKernel} from '../../builders/lobedKernel';
import {type Nut, createNut} from '../../builders/nut';
import type {Mesh} from '../../geometry/mesh';
import {type Arrangement, arrangePieces} from '../../parts/arrangement';
import type {Style} from '../../style';

const SHELL: Nut = {
    profile: [
        [0, -1.36],
        [0.2, -1.26],
        [0.56, -0.88],
        [0.73, -0.25],
        [0.72, 0.35],
        [0.54, 0.92],
        [0.18, 1.3],
        [0, 1.48],
    ],
    palette: {
        base: {realistic: 0xa46c42, toy: 0xac6438},
        light: {realistic: 0xb8865a, toy: 0xc07c48},
        dark: {realistic: 0x3a2014, toy: 0x804020},
    },
    material: 'waxy',
    roughness: 0.42,
    grooves: {frequency: {realistic: 2.6, toy: 1.4}, axialScale: 0.8, depth: 0.001, opacity: 0.5},
};
const SHELL_BLOTCHES = {realistic: {coverage: 0.25, color: 0x3c2416, edgeWidth: 0.4}, toy: undefined};
const KERNEL: LobedKernel = {
    folds: [
        // Central ridge.
        {
            path: [
                [0, -0.8, 0.08],
                [0.035, 0, 0.13],
                [0, 1, 0.08],
            ],
            radius: 0.08,
        },
        // Inner and outer ridge of the wing.
        {
            path: [
                [0.15, -1, 0.06],
                [0.26, -0.6, 0.12],
                [0.32, 0, 0.14],
                [0.28, 0.6, 0.12],
                [0.17, 0.98, 0.05],
            ],
            radius: 0.078,
        },
        {
            path: [
                [0.22, -1, 0.02],
                [0.43, -0.7, 0.07],
                [0.52, 0, 0.1],
                [0.46, 0.62, 0.07],
                [0.26, 0.94, 0.02],
            ],
            radius: 0.078,
        },
        // Body of the wing, and the web that joins it to the central ridge.
        {
            path: [
                [0.26, -0.84, -0.03],
                [0.42, 0, 0],
                [0.28, 0.78, -0.03],
            ],
            radius: 0.135,
        },
        {
            path: [
                [0.1, -0.74, -0.06],
                [0.15, 0, -0.05],
                [0.08, 0.84, -0.05],
            ],
            radius: 0.13,
        },
    ],
    palette: {
        skin: {realistic: 0x9c4e1e, toy: 0xa84c20},
        crest: {realistic: 0xc07838, toy: 0xcc7434},
        crease: {realistic: 0x58220e, toy: 0x682810},
        vein: 0x602410,
    },
    blendRadius: {realistic: 0.011, toy: 0.012},
    irregularity: 0.012,
    wrinkleScale: [1.3, 0.35, 1.3],
};
const ARRANGEMENT: Arrangement = {
    mainPose: {realistic: {rotation: [0, -44, -12]}, toy: {scale: [1.15, 1.1, 0.95], rotation: [0, -6, 0]}},
    accessoryPoses: {
        realistic: [{scale: 0.95, rotation: [50, 30, -12], position: [0.95, -1.6, 0]}],
        toy: [{scale: 0.92, rotation: [62, 16, 0], position: [1.25, -1, 0]}],
    },
    face: {expression: 'calm', size: 0.92, roll: 6, offset: [-0.05, 0.05]},
};

export default function buildPecan(style: Style): Mesh[] {
    const shell = createNut(style, {...SHELL, blotches: style.selectValue(SHELL_BLOTCHES)});
    return arrangePieces(style, ARRANGEMENT, [shell], [createLobedKernel(style, KERNEL)]);
}
