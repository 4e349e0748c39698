import type {Vector3} from 'three';
import {type LobedKernel, createLobedKernel} from '../../builders/lobedKernel';
import {blendColors} from '../../geometry/color';
import {TAU, evaluateGaussian, evaluateSmoothstep, createVector} from '../../geometry/math';
import type {Mesh, Shader} from '../../geometry/mesh';
import {sampleNoise, warpPosition} from '../../geometry/noise';
import {transformMesh} from '../../geometry/transform';
import {createVeinMap} from '../../geometry/veins';
import {type Arrangement, arrangePieces} from '../../parts/arrangement';
import {createWhole} from '../../parts/body';
import {type FaceArea, getReliefWeight} from '../../parts/faceArea';
import type {Style} from '../../style';

const PALETTE = {
    shell: {realistic: 0xcba374, toy: 0xcf9858},
    patch: 0xa8723e,
    highlight: 0xe2c79c,
    furrow: {realistic: 0x80542c, toy: 0x74401a},
    seam: 0x4a2c16,
};
const PROFILE = [
    [0, -1.05],
    [0.42, -0.97],
    [0.82, -0.58],
    [0.95, 0],
    [0.82, 0.56],
    [0.46, 0.95],
    [0.14, 1.09],
    [0, 1.14],
] as const;
const VEIN_ROOT_XS = [-0.85, -0.68, -0.36, -0.2, -0.05, 0.1, 0.26, 0.38, 0.66, 0.84];
const WRINKLE = {
    frequency: {realistic: 2.9, toy: 2.3},
    depth: {realistic: 0.034, toy: 0.04},
    shade: {realistic: 0.3, toy: 0.55},
};
const KERNEL: LobedKernel = {
    folds: [
        // Central ridge.
        {
            path: [
                [0, -0.6, 0.02],
                [0.07, -0.15, 0.08],
                [0.06, 0.25, 0.09],
                [0, 0.8, 0.04],
            ],
            radius: 0.06,
        },
        // Inner crest of the wing.
        {
            path: [
                [0.22, 0.86, 0.06],
                [0.25, 0.62, 0.13],
                [0.33, 0.42, 0.15],
                [0.29, 0.2, 0.17],
                [0.35, -0.02, 0.17],
                [0.27, -0.25, 0.17],
                [0.28, -0.5, 0.14],
                [0.15, -0.72, 0.1],
                [0.15, -0.9, 0.04],
            ],
            radius: 0.07,
        },
        // Scalloped margin.
        {
            path: [
                [0.22, 0.86, 0.04],
                [0.42, 0.82, 0.08],
                [0.56, 0.66, 0.1],
                [0.48, 0.5, 0.13],
                [0.68, 0.42, 0.08],
                [0.75, 0.25, 0.1],
                [0.56, 0.1, 0.15],
                [0.75, -0.06, 0.08],
                [0.75, -0.24, 0.12],
                [0.56, -0.33, 0.13],
                [0.66, -0.54, 0.08],
                [0.54, -0.76, 0.1],
                [0.36, -0.88, 0.06],
                [0.15, -0.9, 0.04],
            ],
            radius: 0.068,
        },
        // Cross folds.
        {
            path: [
                [0.33, 0.42, 0.15],
                [0.5, 0.5, 0.12],
            ],
            radius: 0.06,
        },
        {
            path: [
                [0.35, -0.02, 0.16],
                [0.56, 0.1, 0.14],
            ],
            radius: 0.06,
        },
        {
            path: [
                [0.28, -0.5, 0.13],
                [0.5, -0.64, 0.1],
            ],
            radius: 0.06,
        },
        // Body of the wing, and the web that joins it to the central ridge.
        {
            path: [
                [0.34, 0.68, -0.03],
                [0.48, 0.28, -0.02],
                [0.49, -0.18, -0.02],
                [0.36, -0.7, -0.03],
            ],
            radius: 0.165,
        },
        {
            path: [
                [0.12, 0.64, -0.09],
                [0.17, 0.1, -0.08],
                [0.14, -0.5, -0.09],
            ],
            radius: 0.14,
        },
    ],
    palette: {
        skin: {realistic: 0xc68640, toy: 0xd4944c},
        crest: {realistic: 0xe8c080, toy: 0xecbc74},
        crease: {realistic: 0x8c4a1a, toy: 0xa8642a},
        vein: 0x6a3210,
    },
    blendRadius: {realistic: 0.011, toy: 0.022},
    irregularity: 0.035,
    wrinkleScale: [1, 0.6, 1],
};
const SEAM_AZIMUTH = {realistic: 42, toy: 0};
const FACE_AREA: FaceArea = {radii: [0.65, 0.39], centerZ: 0.12};
const ARRANGEMENT: Arrangement = {
    mainPose: {realistic: {rotation: [0, -66, 14]}, toy: {scale: [1.08, 1, 0.96], rotation: [0, -5, 0]}},
    accessoryPoses: {
        realistic: [{scale: 0.95, rotation: [44, 8, -20], position: [1.0, -1.6, 0]}],
        toy: [{scale: 0.7, rotation: [56, 10, -6], position: [1.2, -0.9, 0]}],
    },
    face: {expression: 'smile', size: 0.92, roll: 5, offset: [0, -0.13], blushColor: 0xff8670},
};

/** Returns 1 along meandering lines, the zero set of noise. It is present in both styles. */
function sampleWrinkle(position: Vector3, frequency: number): number {
    return evaluateGaussian(sampleNoise(warpPosition(position, {frequency: 2.5, amplitude: 0.03}), {frequency}), 0.38);
}

/** The seam of the shell lies in the x = 0 plane. */
function createShellShader(style: Style): Shader {
    const palette = style.resolveValues(PALETTE);
    const {frequency, depth, shade} = style.resolveValues(WRINKLE);
    const seamWidth = style.selectValue({realistic: 0.012, toy: 0.03});
    const roots = VEIN_ROOT_XS.map(x => ({x, y: -0.95, angle: 0, length: 1.8, width: 0.007, branchDepth: 1}));
    const sampleVeins = createVeinMap({roots, tortuosity: 0.36, branchSpacing: 0.42, seed: 3});
    return ({position, u, v}) => {
        const patch = style.sampleNoise(position, {frequency: 2.6, octaves: 4});
        const grain = style.sampleNoise(position, {frequency: 26, octaves: 3});
        const mask = getReliefWeight(style, position, FACE_AREA);
        const seamDistance = Math.cos(u * TAU) * Math.hypot(position.x, position.y) + 0.012 * patch;
        const flange = mask * evaluateGaussian(seamDistance, 0.12);
        const seam = mask * evaluateGaussian(seamDistance, seamWidth);
        const relief = mask * (1 - flange) * evaluateSmoothstep(0, 0.12, Math.min(v, 1 - v));
        const furrow = style.realism * relief * Math.exp(-sampleVeins(2 * u - 1, 2 * v - 1).distance / 0.014);
        const wrinkle =
            relief * sampleWrinkle(createVector(Math.abs(position.x), position.y, 0.55 * position.z), frequency);
        const pit = relief * style.sampleSpots(position, {frequency: 6, radius: 0.45 + 0.1 * grain});
        return {
            color: blendColors(
                palette.shell,
                [palette.patch, 0.2 + 0.5 * patch],
                [palette.highlight, 0.3 * (grain - patch)],
                [palette.furrow, shade * wrinkle + 0.55 * furrow + 0.35 * pit - 0.25 * grain],
                [
                    palette.seam,
                    0.85 * seam + 0.5 * style.sampleSpots(position, {frequency: 30, radius: 0.25, density: 0.4}),
                ],
            ),
            roughness: 0.45 + 0.2 * furrow,
            height:
                0.08 * flange - 0.04 * seam - depth * wrinkle - 0.02 * (furrow + pit) + 0.0016 * grain + 0.01 * patch,
        };
    };
}

function createShell(style: Style): Mesh {
    const asymmetry = 0.035 * style.realism;
    const shell = createWhole({profile: PROFILE, asymmetry, material: 'matte', shadeSkin: createShellShader(style)});
    return transformMesh(shell, {rotation: [0, 0, style.selectValue(SEAM_AZIMUTH)]});
}

export default function buildWalnut(style: Style): Mesh[] {
    const shell = [createShell(style)];
    return arrangePieces(style, ARRANGEMENT, shell, [createLobedKernel(style, KERNEL)]);
}
