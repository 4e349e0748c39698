import {type Nut, createNut} from '../../builders/nut';
import {createCrackedRim, createOpenShell} from '../../builders/openShell';
import {createOvalProfile} from '../../geometry/lathe';
import type {Mesh} from '../../geometry/mesh';
import {transformMesh} from '../../geometry/transform';
import {type Arrangement, arrangePieces} from '../../parts/arrangement';
import type {Style} from '../../style';

const WHOLE_NUT: Nut = {
    profile: [...createOvalProfile({radius: 1, halfHeight: 1}).slice(0, -2), [0, 1.05]],
    palette: {
        base: {realistic: 0x74401e, toy: 0x8c4c24},
        light: {realistic: 0x9c6030, toy: 0xa05c2c},
        dark: {realistic: 0x44220e, toy: 0x8c4c24},
    },
    material: 'waxy',
    roughness: 0.3,
    grooves: {frequency: {realistic: 1, toy: 0}, axialScale: 2.5, depth: 0, opacity: 0.15},
    blotches: {coverage: 0.2, color: 0xc8a070, edgeWidth: 0.3},
};
const CRACKED_SHELL = {
    radii: [1, 1, 1],
    thickness: {realistic: 0.16, toy: 0.17},
    skin: WHOLE_NUT,
    rimColor: 0xa87444,
    liningColor: 0x8c6040,
} as const;
const CRACK = {level: 0.54, amplitude: 0.045};
const KERNEL: Nut = {
    profile: [
        [0, -0.74],
        [0.45, -0.62],
        [0.76, -0.2],
        [0.76, 0.2],
        [0.52, 0.58],
        [0.16, 0.76],
        [0, 0.82],
    ],
    palette: {base: {realistic: 0xecd4a0, toy: 0xf6dca4}, light: 0xf6e8c8, dark: {realistic: 0xd0a868, toy: 0xf6dca4}},
    material: 'satin',
    roughness: 0.45,
    grooves: {frequency: {realistic: 1.3, toy: 0}, axialScale: 0.6, depth: 0.005, opacity: 0.22},
    grainHeight: 0.001,
};
const KERNEL_POSE = {rotation: [-60, 0, 0], position: [0, 0, 0.08]} as const;
const ARRANGEMENT: Arrangement = {
    mainPose: {realistic: {rotation: [30, -14, -10]}, toy: {rotation: [42, -6, 0]}},
    accessoryPoses: {
        realistic: [{rotation: [40, 30, 0], position: [0.95, 2.1, 0]}],
        toy: [{scale: 0.72, rotation: [20, 30, 0], position: [1.1, 1.4, 0]}],
    },
    face: {expression: 'cat', size: 0.8, offset: [0, 0.06], roll: 4},
};

export default function buildMacadamia(style: Style): Mesh[] {
    const kernel = transformMesh(createNut(style, KERNEL), KERNEL_POSE);
    const shell = createOpenShell(style, {...CRACKED_SHELL, getRimLevel: createCrackedRim(style, CRACK)});
    return arrangePieces(style, ARRANGEMENT, [kernel, ...shell], [createNut(style, WHOLE_NUT)]);
}
