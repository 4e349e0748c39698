import {blendColors} from '../../geometry/color';
import {createGridByRow} from '../../geometry/grid';
import {createLatheSurface} from '../../geometry/lathe';
import {
    TAU,
    clampValue,
    evaluateGaussian,
    getFractionalPart,
    evaluateSmoothstep,
    createVector,
} from '../../geometry/math';
import {type Mesh, shadeMesh} from '../../geometry/mesh';
import {getStreakPosition, warpPosition} from '../../geometry/noise';
import {type Arrangement, arrangePieces} from '../../parts/arrangement';
import {createWhole} from '../../parts/body';
import {GREEN_STEM, createStem} from '../../parts/stem';
import type {Style, Styled} from '../../style';

type PepperPalette = Record<'skin' | 'shade', Styled<number>>;

const RED_PALETTE = {skin: {realistic: 0xcc1810, toy: 0xf02a24}, shade: {realistic: 0x960c0e, toy: 0xd01820}};
const GREEN_PALETTE = {skin: {realistic: 0x44881c, toy: 0x3cb034}, shade: {realistic: 0x1a4a12, toy: 0x22902c}};
const CALYX_COLOR = {realistic: 0x4c7422, toy: 0x2c9434};
const PROFILE = [
    [0, -0.84],
    [0.2, -0.92],
    [0.52, -0.98],
    [0.77, -0.74],
    [0.88, -0.2],
    [0.93, 0.45],
    [0.84, 0.86],
    [0.58, 1.02],
    [0.3, 0.88],
    [0, 0.78],
] as const;
const CALYX_PROFILE = [
    [0.3, 0.82],
    [0.33, 0.9],
    [0.2, 0.95],
    [0.11, 1.04],
    [0, 1.06],
] as const;
/** The u and relative depth of each crease between two lobes. */
const CREASES = {
    realistic: [
        [0.05, 0.9],
        [0.26, 1],
        [0.47, 0.9],
        [0.665, 1],
        [0.85, 0.85],
    ],
    toy: [
        [0.04, 1],
        [0.25, 1],
        [0.46, 1],
        [0.645, 1],
        [0.855, 1],
    ],
} as const;
const STEM = {
    path: [
        [0, 0, 0.9],
        [0, 0, 1.2],
        [0.1, 0, 1.44],
        [0.3, 0, 1.56],
    ],
    radius: {realistic: 0.088, toy: 0.115},
} as const;
const ARRANGEMENT: Arrangement = {
    mainPose: {realistic: {rotation: [8, -5, -14]}, toy: {scale: [1.08, 1, 0.95]}},
    accessoryPoses: {
        realistic: [{scale: 0.95, rotation: [4, 8, 40], position: [1.42, 1.25, 0]}],
        toy: [{scale: 0.8, rotation: [0, 8, 0], position: [1.42, 0.95, 0]}],
    },
    face: {expression: 'wink', size: 0.9, offset: [0, -0.02], blushColor: 0xff9a9a},
};

/** Returns 1 in a full crease and 0 on the crest of a lobe. */
function getCreaseDepth(style: Style, u: number): number {
    const depths = style.selectValue(CREASES).map(([creaseU, depth]) => {
        const distance = Math.hypot(getFractionalPart(u - creaseU + 0.5) - 0.5, 0.014);
        return 1.3 * depth * clampValue(1 - distance / 0.125) ** 2.4;
    });
    return depths.reduce((sum, depth) => sum + depth);
}

function createFruit(style: Style, palette: PepperPalette): Mesh {
    const {skin, shade} = style.resolveValues(palette);
    const getRing = createLatheSurface({profile: PROFILE});
    const lobedBody = createGridByRow({resolution: [480, 300], isPeriodic: true}, v => {
        const getRingPoint = getRing(v);
        const flankFade = 1 - style.selectValue({realistic: 0.35, toy: 0.75}) * evaluateGaussian(v - 0.5, 0.18);
        return u => {
            const point = getRingPoint(u);
            const depth =
                getCreaseDepth(style, u) * flankFade * evaluateSmoothstep(0.1, 0.5, Math.hypot(point.x, point.y));
            point.multiply(createVector(1 - 0.15 * depth, 1 - 0.15 * depth, 1 - 0.11 * depth));
            return warpPosition(point, {frequency: 0.6, amplitude: 0.055 * style.realism});
        };
    });
    return shadeMesh(lobedBody, 'polished', ({position, u, v}) => {
        const patch = style.sampleNoise(position, {frequency: 1.5, octaves: 3});
        const pleat = style.sampleNoise(getStreakPosition(u, v, {axialScale: 0.6}), {frequency: 3, octaves: 2});
        const grain = style.sampleNoise(position, {frequency: 30});
        return {
            color: blendColors(skin, [shade, 0.15 + 0.45 * getCreaseDepth(style, u) + 0.12 * patch + 0.06 * grain]),
            roughness: 0.22 + 0.05 * patch,
            height: pleat * (0.003 + 0.006 * evaluateGaussian(v - 0.86, 0.09)) + 0.00025 * grain,
        };
    });
}

function createPepper(style: Style, palette: PepperPalette): Mesh[] {
    const calyx = createWhole({
        profile: CALYX_PROFILE,
        resolution: [120, 40],
        getSectionScale: (u, v) => 1 + 0.1 * (1 - v) * Math.cos(6 * u * TAU),
        material: 'satin',
        shadeSkin: ({position}) => ({
            color: style.selectValue(CALYX_COLOR),
            height: 0.008 * style.sampleNoise(position, {frequency: 12}),
        }),
    });
    return [createFruit(style, palette), calyx, createStem(style, {...style.resolveValues(STEM), ...GREEN_STEM})];
}

export default function buildBellPepper(style: Style): Mesh[] {
    return arrangePieces(style, ARRANGEMENT, createPepper(style, RED_PALETTE), createPepper(style, GREEN_PALETTE));
}
