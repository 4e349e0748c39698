import {type Nut, createNut} from '../../builders/nut';
import {createCrackedRim, createOpenShell} from '../../builders/openShell';
import {blendColors} from '../../geometry/color';
import {createGrid} from '../../geometry/grid';
import {createOvalProfile} from '../../geometry/lathe';
import {TAU, evaluateGaussian, mixValues, evaluateSmoothstep, createVector} from '../../geometry/math';
import {type Mesh, shadeMesh} from '../../geometry/mesh';
import {poseAccessory} from '../../geometry/pose';
import {flipNormals, transformGroup, transformMesh} from '../../geometry/transform';
import {type Arrangement, arrangePieces} from '../../parts/arrangement';
import {createTube} from '../../parts/stem';
import {distortGroup} from '../../parts/variation';
import type {Style} from '../../style';

const WHOLE_NUT: Nut = {
    profile: [
        [0, -1.02],
        [0.26, -0.88],
        [0.64, -0.48],
        [0.77, 0],
        [0.64, 0.5],
        [0.26, 0.9],
        [0, 1.08],
    ],
    thicknessRatio: 0.84,
    // A keel runs along both edges of the shell.
    getSectionScale: u => 1 + 0.1 * Math.exp(-7 * Math.abs(Math.sin(u * TAU))),
    palette: {base: {realistic: 0xead4ac, toy: 0xe6c894}, light: 0xf0e4c8, dark: {realistic: 0xb08c5c, toy: 0xe6c894}},
    material: 'waxy',
    roughness: 0.45,
    grooves: {frequency: {realistic: 5, toy: 0}, axialScale: 0.9, depth: 0.001, opacity: 0.12},
};
const CRACKED_SHELL = {
    radii: [0.8, 0.74, 1],
    thickness: {realistic: 0.05, toy: 0.09},
    skin: WHOLE_NUT,
    rimColor: 0xf4e8cc,
    liningColor: 0xb88450,
} as const;
const CRACK = {level: {realistic: 0.47, toy: 0.42}, amplitude: {realistic: 0.13, toy: 0.07}};
const KERNEL: Nut = {
    profile: createOvalProfile({radius: 0.69, halfHeight: 0.9}),
    thicknessRatio: 0.92,
    palette: {base: {realistic: 0xa4ac3c, toy: 0xa4d034}, light: 0xc8c840, dark: {realistic: 0x6c8828, toy: 0xa4d034}},
    material: 'satin',
    roughness: 0.3,
    grooves: {frequency: {realistic: 0.4, toy: 0}, axialScale: 0.6, depth: 0.003, opacity: 0.2},
};
const PELLICLE_PALETTE = {light: 0xd8b080, dark: 0x9c6438};
const LEAF_DISTORTION = {frequency: 0.75, octaves: 2, amplitude: 0.06};
const LOOSE_KERNEL_POSE = {scale: 0.68, rotation: [0, 84, -24], position: [1.65, -3.3, 0]} as const;
const KERNEL_POSE = {position: [0, 0, 0.04]} as const;
const LEAF_PALETTE = {
    yellow: {realistic: 0xf4cc38, toy: 0xffc81c},
    base: 0xb8b42c,
    vein: {realistic: 0xb88410, toy: 0xeca410},
    margin: 0x9c6418,
};
const LEAF = {length: 2, spreadRadians: 2.3, notchDepth: 0.32, veinCount: {realistic: 80, toy: 12}, toyThickness: 0.09};
const PETIOLE = {
    path: {
        realistic: [
            [0, 0.15, 0],
            [-0.08, -0.3, 0.12],
            [-0.42, -0.85, 0.62],
        ],
        toy: [
            [0, 0.15, 0],
            [0.02, -0.4, 0],
            [0.15, -0.95, 0],
        ],
    },
    radius: {realistic: 0.026, toy: 0.045},
    color: 0xb8ac30,
} as const;
const LEAF_POSE = {
    realistic: {scale: 1.3, rotation: [40, 6, -12], position: [1.95, 0.5, -0.62]},
    toy: {rotation: [66, 22, 0], position: [0.5, 1.1, -0.1]},
} as const;
const CRACKED_NUT_POSE = {realistic: {rotation: [0, -66, 24]}, toy: {}} as const;
const ARRANGEMENT: Arrangement = {
    mainPose: {realistic: {}, toy: {scale: 1.1, rotation: [0, -5, 0]}},
    accessoryPoses: {
        realistic: [
            {scale: [0.74, 0.74, 0.82], rotation: [84, -60, 60], position: [3.35, -0.45, 0]},
            {scale: [0.7, 0.7, 0.78], rotation: [84, -70, 104], position: [2.4, -1.75, 0]},
            {scale: [0.72, 0.72, 0.8], rotation: [88, -48, 72], position: [0.3, -2.5, 0]},
        ],
        toy: [
            {scale: 0.7, rotation: [0, 28, 24], position: [1.5, -0.5, 0]},
            {scale: 0.52, rotation: [0, -36, -24], position: [-1.15, -0.7, 0]},
        ],
    },
    face: {expression: 'surprise', size: 0.8, offset: [0, 0.14], roll: 5},
};

/** u runs from the base to the margin, and v around the fan, which points along +Y. */
function createFanSheet(style: Style): Mesh {
    return createGrid({resolution: [110, 520]}, (u, v) => {
        const lengthRatio = Math.sin((u * Math.PI) / 2);
        const notch = LEAF.notchDepth * evaluateGaussian(v - 0.5, style.isToy ? 0.04 : 0.022);
        const scallop =
            0.015 * Math.cos(v * 8 * TAU) + 0.03 * style.sampleNoise(createVector(v), {frequency: 7, octaves: 3});
        const radius = LEAF.length * lengthRatio * (1 - notch + scallop - 0.5 * (v - 0.5) ** 2);
        const angle = (0.5 - v) * LEAF.spreadRadians * mixValues(0.55, 1, radius / LEAF.length);
        const position = createVector(radius * Math.sin(angle), radius * Math.cos(angle));
        return position.setZ(
            0.11 * radius * style.sampleNoise(createVector(angle, 0.2 * radius), {frequency: 1.6, octaves: 2}),
        );
    });
}

function createFanLeaf(style: Style): Mesh[] {
    const palette = style.resolveValues(LEAF_PALETTE);
    const veinCount = style.selectValue(LEAF.veinCount);
    const sheet = createFanSheet(style);
    const blade = (style.isToy ? [sheet, flipNormals(sheet)] : [sheet]).map(side =>
        shadeMesh(side, 'leaf', ({position, u, v}) => {
            const patch = style.sampleNoise(position, {frequency: 1.6, octaves: 4});
            const vein = evaluateGaussian(Math.sin(v * veinCount * Math.PI + 0.6 * patch), 0.45);
            const speck = style.sampleSpots(position, {frequency: 6, radius: 0.16, density: 0.3});
            return {
                color: blendColors(
                    palette.yellow,
                    [palette.base, evaluateSmoothstep(0.45, 0, u) + 0.35 * patch],
                    [palette.vein, 0.4 * vein - 0.3 * patch],
                    [
                        palette.margin,
                        0.5 * speck + 0.5 * style.realism * evaluateSmoothstep(0.85, 1.05, u + 0.1 * patch),
                    ],
                ),
                roughness: 0.55,
                height: style.isToy
                    ? LEAF.toyThickness * Math.sqrt(Math.sin(u * Math.PI) * Math.sin(v * Math.PI))
                    : 0.003 * vein + 0.008 * patch,
            };
        }),
    );
    return transformGroup(
        distortGroup(style, [...blade, createTube(style.resolveValues(PETIOLE))], LEAF_DISTORTION),
        style.selectValue(LEAF_POSE),
    );
}

/** Returns the papery brown skin of the kernel. Where it is torn off, it sinks out of sight inside the kernel. */
function createPellicle(style: Style, kernel: Mesh): Mesh {
    return shadeMesh(kernel, 'matte', ({position}) => {
        const tear = style.sampleNoise(position, {frequency: 1.2, octaves: 4});
        const wrinkle = style.sampleNoise(position.clone().multiply(createVector(1, 1, 0.25)), {
            frequency: 9,
            octaves: 3,
        });
        const coverage = evaluateSmoothstep(0.26, 0.23, position.z + 0.3 * tear);
        return {
            color: blendColors(PELLICLE_PALETTE.light, [PELLICLE_PALETTE.dark, 0.55 - 0.5 * wrinkle - position.z]),
            roughness: 0.45,
            height: mixValues(-0.015, 0.016 + 0.01 * wrinkle, coverage),
        };
    });
}

export default function buildGinkgoNut(style: Style): Mesh[] {
    const kernel = transformMesh(createNut(style, KERNEL), KERNEL_POSE);
    const shell = createOpenShell(style, {
        ...CRACKED_SHELL,
        getRimLevel: createCrackedRim(style, style.resolveValues(CRACK)),
    });
    const pellicle = style.isToy ? [] : [createPellicle(style, kernel)];
    const crackedNut = transformGroup([kernel, ...shell, ...pellicle], style.selectValue(CRACKED_NUT_POSE));
    const pieces = arrangePieces(
        style,
        ARRANGEMENT,
        [...crackedNut, ...createFanLeaf(style)],
        [createNut(style, WHOLE_NUT)],
    );
    return style.isToy ? pieces : [...pieces, ...poseAccessory([kernel], LOOSE_KERNEL_POSE)];
}
