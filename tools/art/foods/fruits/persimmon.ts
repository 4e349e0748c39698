import {blendColors} from '../../geometry/color';
import {createEllipsoid} from '../../geometry/lathe';
import {TAU, evaluateSmoothstep} from '../../geometry/math';
import {type Mesh, type Shader, shadeMesh} from '../../geometry/mesh';
import {poseGroup} from '../../geometry/pose';
import {transformGroup} from '../../geometry/transform';
import {createWhole} from '../../parts/body';
import {createCalyx} from '../../parts/calyx';
import {createStem} from '../../parts/stem';
import {addToyFace} from '../../parts/toyFace';
import type {Style} from '../../style';

const PALETTE = {
    orange: {realistic: 0xf87808, toy: 0xff7c14},
    red: {realistic: 0xec5406, toy: 0xfa5c10},
    yellow: 0xf4a01c,
    bloom: 0xf0b88c,
    blemish: 0x4a2410,
    disk: {realistic: 0x6c6c2c, toy: 0x4c9430},
};
const PROFILE = [
    [0, -0.68],
    [0.33, -0.67],
    [0.73, -0.5],
    [0.98, -0.15],
    [0.98, 0.24],
    [0.8, 0.57],
    [0.5, 0.69],
    [0.22, 0.65],
    [0, 0.61],
] as const;
const CALYX = {
    count: 4,
    length: {realistic: 0.64, toy: 0.74},
    width: {realistic: 0.53, toy: 0.6},
    widestAt: 0.56,
    roundness: 0.35,
    fold: 0,
    lift: {realistic: 12, toy: 22},
    bend: {realistic: -0.05, toy: 0.7},
    irregularity: 0.25,
    veinCount: 4,
    ruffles: {realistic: {count: 2, height: 0.06}, toy: {count: 0, height: 0}},
    palette: {dark: 0x42641e, light: 0xa08c44, vein: 0x8c8c44},
    toyPalette: {dark: 0x38842c, light: 0x68ac34, vein: 0x2e7428},
};
const DISK = {radii: [0.17, 0.17, 0.07], segmentCount: 90} as const;
const STEM = {
    path: [
        [0, 0, 0],
        [0, 0, 0.16],
        [0.05, 0, 0.32],
    ],
    radius: {realistic: 0.042, toy: 0.075},
} as const;
const CALYX_POSE = {realistic: {position: [0, 0, 0.705]}, toy: {position: [0, 0, 0.67]}} as const;
const POSE = {realistic: {rotation: [7, -2, 4]}, toy: {rotation: [9, -4, 0]}} as const;
const FACE = {expression: 'cat', offset: [0, -0.14], size: 0.88, roll: 4, blushColor: 0xff4c44} as const;

/** Four shallow lobes make the fruit squarish. */
function getLobeScale(u: number): number {
    return 1 - 0.026 * Math.cos(4 * u * TAU);
}

function createSkinShader({realism, resolveValues, sampleNoise, sampleSpots}: Style): Shader {
    const palette = resolveValues(PALETTE);
    return ({position, v}) => {
        const patch = sampleNoise(position, {frequency: 1.1, octaves: 4});
        const grain = sampleNoise(position, {frequency: 32, octaves: 2});
        const bloom =
            realism * evaluateSmoothstep(-0.3, 0.8, sampleNoise(position, {frequency: 2, octaves: 5}) + 0.2 * grain);
        return {
            color: blendColors(
                palette.orange,
                [palette.red, 0.8 * evaluateSmoothstep(0.65, 0.2, v) + 0.42 * patch + 0.2 * grain],
                [palette.yellow, evaluateSmoothstep(0.68, 0.92, v + 0.08 * patch)],
                [palette.bloom, 0.16 * bloom],
                [palette.blemish, 0.8 * sampleSpots(position, {frequency: 8, radius: 0.11, density: 0.35})],
            ),
            roughness: 0.26 + 0.18 * bloom,
            height: 0.004 * sampleNoise(position, {frequency: 2.6}),
        };
    };
}

function createStemEnd(style: Style): Mesh[] {
    const palette = style.resolveValues(PALETTE);
    const disk = shadeMesh(createEllipsoid(DISK), 'matte', ({position}) => {
        const grain = style.sampleNoise(position, {frequency: 14, octaves: 3});
        return {color: blendColors(palette.disk, [palette.blemish, 0.5 * grain]), height: 0.008 * grain};
    });
    const calyx = createCalyx(style, style.resolveValues(CALYX));
    return transformGroup([calyx, disk, createStem(style, style.resolveValues(STEM))], style.selectValue(CALYX_POSE));
}

export default function buildPersimmon(style: Style): Mesh[] {
    const fruit = createWhole({
        profile: PROFILE,
        getSectionScale: getLobeScale,
        asymmetry: 0.022 * style.realism,
        material: 'polished',
        shadeSkin: createSkinShader(style),
    });
    return addToyFace(style, poseGroup([fruit, ...createStemEnd(style)], style.selectValue(POSE)), FACE);
}
