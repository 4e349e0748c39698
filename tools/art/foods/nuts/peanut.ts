import {type Nut, createNut} from '../../builders/nut';
import {blendColors} from '../../geometry/color';
import {evaluateGaussian, smoothstep, vec3} from '../../geometry/math';
import type {Mesh, Shader, Vertex} from '../../geometry/mesh';
import {getStreakPosition} from '../../geometry/noise';
import {deformMesh} from '../../geometry/transform';
import {type Arrangement, arrangePieces} from '../../parts/arrangement';
import {createWhole} from '../../parts/body';
import {type FaceArea, getReliefWeight} from '../../parts/faceArea';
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
const NET = {columnCount: {realistic: 26, toy: 14}, rowCount: {realistic: 25, toy: 15}, depth: 0.032};
const BEAK_POSITION = vec3(0.25, 0, 1.82);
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
        base: {realistic: 0xb86040, toy: 0xd0603e},
        light: {realistic: 0xd89468, toy: 0xe07c54},
        dark: {realistic: 0x742c1c, toy: 0xb04a30},
    },
    material: 'matte',
    roughness: 0.5,
    grooves: {frequency: {realistic: 2, toy: 1}, axialScale: 0.9, depth: 0.005, opacity: 0.35},
    grainHeight: 0.0015,
};
const ARRANGEMENT: Arrangement = {
    mainPose: {realistic: {rotation: [-14, 56, 8]}, toy: {scale: [1.2, 1.1, 0.9], rotation: [-6, -12, 0]}},
    accessoryPoses: {
        realistic: [
            {rotation: [0, 84, -24], position: [0.25, -1.4, 0]},
            {rotation: [20, -70, -50], position: [1.2, -0.1, 0]},
        ],
        toy: [
            {scale: 1.05, rotation: [0, 24, 0], position: [1.5, -0.4, 0]},
            {rotation: [0, -62, 10], position: [-1.15, -0.7, 0]},
        ],
    },
    face: {expression: 'laugh', size: 0.88, roll: 10, offset: [-0.19, 0.78]},
};

/** Returns the coverage of the pits, and of the lengthwise ridge that follows every second column of pits. */
function sampleNet(style: Style, {position, u, v}: Vertex): {pit: number; ridge: number} {
    const column =
        u * style.selectValue(NET.columnCount) + 0.38 * style.sampleNoise(position, {frequency: 1.5, octaves: 3});
    const columnIndex = Math.floor(column);
    const stagger = 0.5 * columnIndex + 0.7 * style.sampleNoise(vec3(columnIndex, v * 3), {frequency: 2.3});
    const row = v * style.selectValue(NET.rowCount) + stagger + 0.2 * style.sampleNoise(position, {frequency: 6});
    const cell = Math.abs(Math.sin(column * Math.PI) * Math.sin(row * Math.PI));
    const strength = 0.85 + 0.35 * style.sampleNoise(position, {frequency: 3.1});
    return {
        pit: strength * smoothstep(0.05, 0.85, cell),
        ridge: evaluateGaussian(Math.sin((column * Math.PI) / 2), 0.4),
    };
}

function createShellShader(style: Style): Shader {
    const palette = style.resolveValues(SHELL_PALETTE);
    return vertex => {
        const {position, u, v} = vertex;
        const {pit, ridge} = sampleNet(style, vertex);
        const mask = getReliefWeight(style, position, FACE_AREA) * smoothstep(0.01, 0.09, Math.min(v, 1 - v));
        const patch = style.sampleNoise(position, {frequency: 1.1, octaves: 4});
        const grain = style.sampleNoise(position, {frequency: 24, octaves: 2});
        const fiber = style.sampleNoise(getStreakPosition(u, v, {axialScale: 1.6}), {frequency: 22});
        const speck = style.sampleSpots(position, {frequency: 13, radius: 0.25, density: 0.3});
        const beak = style.realism * evaluateGaussian(position.distanceTo(BEAK_POSITION), 0.17);
        return {
            color: blendColors(
                palette.shell,
                [palette.ridge, 0.6 * mask * ridge + 0.3 * (grain + fiber)],
                [palette.pit, 0.6 * mask * pit + 0.3 * patch - 0.15 * grain],
                [palette.soil, 0.5 * speck + 0.3 * beak + 0.35 * pit * patch],
            ),
            roughness: 0.75,
            height: mask * NET.depth * (0.45 * style.realism * ridge - pit) + 0.002 * (grain + fiber) + 0.11 * beak,
        };
    };
}

function createShell(style: Style): Mesh {
    const shell = createWhole({
        profile: SHELL_PROFILE,
        resolution: [440, 460],
        asymmetry: 0.05 * style.realism,
        material: 'matte',
        shadeSkin: createShellShader(style),
    });
    return deformMesh(shell, point => point.setX(point.x + 0.05 * style.realism * point.z ** 2));
}

export default function buildPeanut(style: Style): Mesh[] {
    return arrangePieces(style, ARRANGEMENT, [createShell(style)], [createNut(style, KERNEL)]);
}
