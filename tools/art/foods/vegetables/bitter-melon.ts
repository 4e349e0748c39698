import {bendAxis} from '../../geometry/axisBend';
import {blendColors} from '../../geometry/color';
import {createLathe} from '../../geometry/lathe';
import {evaluateGaussian, mixValues, evaluateSmoothstep, createVector} from '../../geometry/math';
import type {Mesh} from '../../geometry/mesh';
import {getStreakPosition} from '../../geometry/noise';
import {scatterEvenly} from '../../geometry/scatter';
import {sampleSectors} from '../../geometry/sectors';
import {createSiteSampler} from '../../geometry/sites';
import {deformMesh, transformMesh} from '../../geometry/transform';
import {type Arrangement, arrangePieces} from '../../parts/arrangement';
import {type Body, createSlice, createWhole} from '../../parts/body';
import {getReliefWeight} from '../../parts/faceArea';
import {createSeed} from '../../parts/seed';
import {GREEN_STEM, createStem} from '../../parts/stem';
import {distortGroup} from '../../parts/variation';
import type {Style} from '../../style';

const PALETTE = {
    furrow: {realistic: 0x2c6410, toy: 0x3ca42c},
    skin: {realistic: 0x5c9424, toy: 0x64c030},
    crest: {realistic: 0xa4c464, toy: 0x94dc48},
    flesh: {realistic: 0xc4dc88, toy: 0xc8ec88},
    pith: 0xf0f0d0,
    pore: 0xc4bc80,
};
const PROFILE = {
    realistic: [
        [0, -2.45],
        [0.05, -2.36],
        [0.2, -1.9],
        [0.48, -1.15],
        [0.62, -0.1],
        [0.58, 0.9],
        [0.38, 1.65],
        [0.14, 2.02],
        [0, 2.06],
    ],
    toy: [
        [0, -1.8],
        [0.1, -1.7],
        [0.36, -1.2],
        [0.7, -0.5],
        [0.8, 0.3],
        [0.7, 1.1],
        [0.42, 1.72],
        [0.16, 2.02],
        [0, 2.06],
    ],
} as const;
const WARTS = {
    count: {realistic: 500, toy: 130},
    range: {realistic: 0.2, toy: 0.4},
    height: {realistic: 0.115, toy: 0.1},
    exponent: {realistic: 3.5, toy: 2},
};
/** Warts are scattered on a body that is compressed by this scale, which elongates them along the axis. */
const WART_SCALE = createVector(1, 1, 0.5);
const RIDGES = {count: 9, irregularity: 0.12};
const STEM = {
    ...GREEN_STEM,
    path: [
        [0, 0, 1.98],
        [0, 0, 2.35],
        [-0.2, 0, 2.65],
    ],
    radius: {realistic: 0.045, toy: 0.08},
} as const;
const SCALLOPS = {
    count: {realistic: 17, toy: 11},
    irregularity: {realistic: 0.33, toy: 0},
    height: {realistic: 0.12, toy: 0.16},
};
const SLICE = {level: 0.54, thickness: 0.18, hollow: {realistic: 0.3, toy: 0.5}};
const SEED = {radii: [0.075, 0.125, 0.05], color: 0xe0c47c, material: 'satin'} as const;
const SEED_POSES = {
    realistic: [
        {rotation: [10, 8, 195], position: [0.23, 0.18, -0.01]},
        {scale: 0.9, rotation: [-12, 14, 315], position: [-0.27, 0.12, -0.01]},
        {scale: 1.08, rotation: [6, -16, 75], position: [0.02, -0.29, -0.015]},
    ],
    toy: [],
} as const;
const FRUIT_DISTORTION = {frequency: 0.7, octaves: 2, amplitude: 0.04};
const SLICE_DISTORTION = {frequency: 1.6, octaves: 3, amplitude: 0.025};
const BEND = {curvature: -0.13};
const ARRANGEMENT: Arrangement = {
    mainPose: {realistic: {rotation: [0, 72, 34]}, toy: {rotation: [0, 24, 0]}},
    accessoryPoses: {
        realistic: [{scale: 1.1, rotation: [46, 0, -14], position: [1.1, -1.25, 0]}],
        toy: [{scale: 0.8, rotation: [62, 0, 4], position: [1.15, -0.9, 0]}],
    },
    face: {expression: 'wink', offset: [0.17, 0.03], size: 0.85, roll: -16},
};
const FACE_AREA = {radii: [0.6, 0.46], centerZ: 0.32} as const;

function createFruit(style: Style): Mesh {
    const palette = style.resolveValues(PALETTE);
    const warts = style.resolveValues(WARTS);
    const profile = style.selectValue(PROFILE);
    const compressedBody = deformMesh(createLathe({profile, resolution: [200, 300]}), point =>
        point.multiply(WART_SCALE),
    );
    const sites = scatterEvenly(compressedBody, {
        count: warts.count,
        getSpacing: ({position}) => 1 + 0.6 * style.sampleNoise(position, {frequency: 3.5}),
    });
    const sampleWarts = createSiteSampler(sites, warts);
    return createWhole({
        profile,
        resolution: [520, 700],
        material: 'peel',
        shadeSkin: ({position, u, v}) => {
            const {distance, secondDistance} = sampleWarts(position.clone().multiply(WART_SCALE));
            const patch = style.sampleNoise(position, {frequency: 1.6, octaves: 3});
            const swelling = style.sampleNoise(position, {frequency: 4.5});
            const grain = style.sampleNoise(position, {frequency: 26, octaves: 2});
            const wart =
                (1 - ((2 * distance) / (distance + secondDistance)) ** warts.exponent) *
                (0.85 + 0.35 * swelling) *
                mixValues(1, evaluateGaussian(distance, 0.088), style.realism);
            const ridge =
                style.realism *
                evaluateSmoothstep(-0.7, 0.2, swelling) *
                evaluateGaussian(sampleSectors(u + 0.008 * patch, 1, RIDGES).offset, 0.15);
            const reliefWeight = getReliefWeight(style, position, FACE_AREA);
            const relief = mixValues(0.5, mixValues(wart, 1.25, 0.75 * ridge), reliefWeight);
            return {
                color: blendColors(
                    palette.furrow,
                    [palette.skin, evaluateSmoothstep(0, 0.5, relief)],
                    [palette.crest, evaluateSmoothstep(0.5, 1.2, relief) + 0.35 * patch + 0.15 * grain],
                ),
                roughness: 0.36 + 0.1 * patch,
                height: warts.height * relief * Math.sqrt(Math.sin(v * Math.PI)) + 0.0012 * grain,
            };
        },
    });
}

function createRing(style: Style): Mesh[] {
    const palette = style.resolveValues(PALETTE);
    const scallops = style.resolveValues(SCALLOPS);
    const getCrest = (u: number): number => Math.cos(Math.PI * sampleSectors(u, 1, scallops).offset);
    const body: Body = {
        profile: style.selectValue(PROFILE),
        resolution: [420, 400],
        asymmetry: 0.08 * style.realism,
        getSectionScale: (u, v) =>
            1 +
            getCrest(u) *
                (scallops.height + 0.07 * style.sampleNoise(getStreakPosition(u, v, {axialScale: 9}), {frequency: 2})),
        material: 'peel',
        shadeSkin: ({u}) => ({color: blendColors(palette.furrow, [palette.skin, getCrest(u)]), roughness: 0.3}),
    };
    return createSlice(style, body, {
        ...style.resolveValues(SLICE),
        createDetails: () => style.selectValue(SEED_POSES).map(pose => transformMesh(createSeed(SEED), pose)),
        shadeFace: ({position, v, depth}) => {
            const grain = style.sampleNoise(position, {frequency: 18, octaves: 3});
            const pith = evaluateSmoothstep(0.68, 0.56, v + 0.04 * grain);
            const pore = pith * evaluateSmoothstep(0, 0.7, style.sampleNoise(position, {frequency: 9, octaves: 3}));
            return {
                color: blendColors(
                    palette.flesh,
                    [palette.pith, pith],
                    [palette.pore, 0.5 * pore],
                    [palette.skin, evaluateSmoothstep(0.12, 0.01, depth + 0.015 * grain)],
                ),
                roughness: 0.22 + 0.5 * pith,
                height: 0.003 * grain - 0.03 * pore - 0.05 * style.realism * evaluateSmoothstep(0.58, 0.3, v),
            };
        },
    });
}

export default function buildBitterMelon(style: Style): Mesh[] {
    const whole = [createFruit(style), createStem(style, style.resolveValues(STEM))].map(mesh => bendAxis(mesh, BEND));
    return arrangePieces(
        style,
        ARRANGEMENT,
        distortGroup(style, whole, FRUIT_DISTORTION),
        distortGroup(style, createRing(style), SLICE_DISTORTION),
    );
}
