import {type Nut, createNut} from '../../builders/nut';
import {blendColors} from '../../geometry/color';
import {createOvalProfile} from '../../geometry/lathe';
import {evaluateGaussian, evaluateSmoothstep, createVector} from '../../geometry/math';
import type {Mesh, Shader, Vertex} from '../../geometry/mesh';
import {getStreakPosition} from '../../geometry/noise';
import {poseAccessory, poseGroup} from '../../geometry/pose';
import {deformMesh} from '../../geometry/transform';
import {type Body, createLengthwiseHalf, createWhole} from '../../parts/body';
import {type FaceArea, getReliefWeight} from '../../parts/faceArea';
import {createHairs} from '../../parts/hairs';
import {addToyFace} from '../../parts/toyFace';
import {offsetNoise} from '../../parts/variation';
import type {Style} from '../../style';

const SHELL_PALETTE = {
    shell: {realistic: 0xdcb47e, toy: 0xeab66a},
    ridge: {realistic: 0xecd2a6, toy: 0xf2c680},
    pit: {realistic: 0xb88850, toy: 0xc88a3e},
    soil: 0x6c4c2c,
};
const SHELL_PROFILE = [
    [0, -1.85],
    [0.42, -1.72],
    [0.72, -1.25],
    [0.75, -0.75],
    [0.6, -0.25],
    [0.51, 0.08],
    [0.6, 0.45],
    [0.71, 0.95],
    [0.62, 1.45],
    [0.3, 1.78],
    [0, 1.86],
] as const;
const NET = {
    columnCount: {realistic: 30, toy: 14},
    rowCount: {realistic: 27, toy: 15},
    depth: {realistic: 0.027, toy: 0.032},
};
const BEAK_POSITION = createVector(0.25, 0, 1.82);
const FACE_AREA: FaceArea = {radii: [0.6, 0.42], centerZ: 0.92};
const KERNEL: Nut = {
    profile: [
        [0, -0.66],
        [0.3, -0.56],
        [0.43, -0.2],
        [0.41, 0.22],
        [0.26, 0.54],
        [0.07, 0.67],
        [0, 0.72],
    ],
    resolution: [240, 130],
    palette: {
        base: {realistic: 0xac5a3e, toy: 0xd0603e},
        light: {realistic: 0xd08c70, toy: 0xe07c54},
        dark: {realistic: 0x742c1c, toy: 0xb04a30},
    },
    material: 'matte',
    roughness: 0.5,
    grooves: {frequency: {realistic: 0.45, toy: 1}, axialScale: 0.9, depth: 0.005, opacity: 0.35},
    grainHeight: 0.0015,
};
const SHELL_FIBERS = {count: 900, length: 0.09, radius: 0.0028, color: 0xf4e2c0, spread: 4};
/** A kernel is blunt where it pressed against its neighbor in the shell. */
const BLUNT_KERNEL_PROFILE = createOvalProfile({radius: 0.41, halfHeight: 0.6, exponent: 2.35});
const COTYLEDON_PALETTE = {cream: 0xecd6a4, toasted: 0xcca060};
const COTYLEDON_POSE = {rotation: [10, -22, 62], position: [1.3, -1.55, 0]} as const;
const SHELL_POSE = {
    realistic: {rotation: [-14, 64, 20]},
    toy: {scale: [1.2, 1.1, 0.9], rotation: [-6, -12, 0]},
} as const;
const KERNEL_POSES = {
    realistic: [
        {rotation: [0, 86, -24], position: [0.05, -1.85, 0]},
        {scale: [1.04, 1, 0.92], rotation: [20, -80, -20], position: [0.9, 0.45, 0]},
    ],
    toy: [
        {scale: 1.05, rotation: [0, 24, 0], position: [1.5, -0.4, 0]},
        {rotation: [0, -62, 10], position: [-1.15, -0.7, 0]},
    ],
} as const;
const FACE = {expression: 'laugh', size: 0.88, roll: 10, offset: [-0.19, 0.78]} as const;

/** Returns the coverage of the pits, and of the lengthwise ridge that follows every second column of pits. */
function sampleNet(style: Style, {position, u, v}: Vertex): {pit: number; ridge: number} {
    const column =
        u * style.selectValue(NET.columnCount) + 0.38 * style.sampleNoise(position, {frequency: 1.5, octaves: 3});
    const columnIndex = Math.floor(column);
    const stagger = 0.5 * columnIndex + 0.7 * style.sampleNoise(createVector(columnIndex, v * 3), {frequency: 2.3});
    const row = v * style.selectValue(NET.rowCount) + stagger + 0.2 * style.sampleNoise(position, {frequency: 6});
    const cell = Math.abs(Math.sin(column * Math.PI) * Math.sin(row * Math.PI));
    const strength = 0.85 + 0.35 * style.sampleNoise(position, {frequency: 3.1});
    return {
        pit: strength * evaluateSmoothstep(0.05, 0.85, cell),
        ridge: evaluateGaussian(Math.sin((column * Math.PI) / 2), 0.4),
    };
}

function createShellShader(style: Style): Shader {
    const palette = style.resolveValues(SHELL_PALETTE);
    const netDepth = style.selectValue(NET.depth);
    return vertex => {
        const {position, u, v} = vertex;
        const {pit, ridge} = sampleNet(style, vertex);
        const mask = getReliefWeight(style, position, FACE_AREA) * evaluateSmoothstep(0.01, 0.09, Math.min(v, 1 - v));
        const patch = style.sampleNoise(position, {frequency: 1.1, octaves: 4});
        const grain = style.sampleNoise(position, {frequency: 24, octaves: 2});
        const fiber = style.sampleNoise(getStreakPosition(u, v, {axialScale: 1}), {frequency: 17});
        const speck = style.sampleSpots(position, {frequency: 13, radius: 0.25, density: 0.3});
        const beak = style.realism * evaluateGaussian(position.distanceTo(BEAK_POSITION), 0.17);
        return {
            color: blendColors(
                palette.shell,
                [palette.ridge, 0.6 * mask * ridge + 0.3 * (grain + fiber)],
                [palette.pit, 0.6 * mask * pit + 0.3 * patch - 0.15 * grain],
                [palette.soil, 0.5 * speck + 0.3 * beak + 0.5 * pit * patch - 0.12 * fiber],
            ),
            roughness: 0.75,
            height: mask * netDepth * (1.1 * style.realism * ridge - pit) + 0.003 * grain + 0.005 * fiber + 0.11 * beak,
        };
    };
}

function createShell(style: Style): Mesh {
    const shell = createWhole({
        profile: SHELL_PROFILE,
        resolution: [600, 500],
        asymmetry: 0.05 * style.realism,
        material: 'matte',
        shadeSkin: createShellShader(style),
    });
    return deformMesh(shell, point => point.setX(point.x + 0.05 * style.realism * point.z ** 2));
}

/** Returns half of a skinned kernel, with its central groove and the germ at one end. */
function createCotyledon(style: Style): Mesh[] {
    const {cream, toasted} = COTYLEDON_PALETTE;
    const body: Body = {
        profile: BLUNT_KERNEL_PROFILE,
        resolution: [240, 100],
        asymmetry: 0.06,
        material: 'satin',
        shadeSkin: () => ({color: cream}),
    };
    return createLengthwiseHalf(style, body, {
        material: 'satin',
        shadeFace: ({position, depth}) => {
            const patch = style.sampleNoise(position, {frequency: 3, octaves: 4});
            const groove = evaluateGaussian(position.x + 0.015 * patch, 0.06) * evaluateSmoothstep(0.05, 0.3, depth);
            const germ = evaluateSmoothstep(0.13, 0.05, Math.hypot(1.8 * position.x, position.y + 0.46));
            return {
                color: blendColors(cream, [toasted, 0.15 + 0.2 * patch + 0.4 * groove]),
                roughness: 0.45,
                height: 0.06 * germ - 0.04 * groove - 0.08 * depth + 0.003 * patch,
            };
        },
    });
}

export default function buildPeanut(style: Style): Mesh[] {
    const shell = poseGroup([createShell(style)], style.selectValue(SHELL_POSE));
    const kernel = style.isToy ? KERNEL : {...KERNEL, profile: BLUNT_KERNEL_PROFILE, asymmetry: 0.08};
    const kernels = style
        .selectValue(KERNEL_POSES)
        .flatMap((pose, index) => poseAccessory([createNut(offsetNoise(style, index), kernel)], pose));
    const details = style.isToy
        ? []
        : [createHairs(shell[0], SHELL_FIBERS), ...poseAccessory(createCotyledon(style), COTYLEDON_POSE)];
    return [...addToyFace(style, shell, FACE), ...kernels, ...details];
}
