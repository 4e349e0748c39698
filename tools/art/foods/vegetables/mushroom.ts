import {blendColors} from '../../geometry/color';
import {createLathe} from '../../geometry/lathe';
import {evaluateGaussian, evaluateSmoothstep} from '../../geometry/math';
import {type Mesh, shadeMesh} from '../../geometry/mesh';
import {getStreakPosition, warpPosition} from '../../geometry/noise';
import {poseAccessory, poseGroup} from '../../geometry/pose';
import {deformMesh} from '../../geometry/transform';
import {addToyFace} from '../../parts/toyFace';
import type {Style} from '../../style';

const PALETTE = {
    cap: {realistic: 0x986840, toy: 0x9c5c30},
    capCenter: {realistic: 0x5a361e, toy: 0x784020},
    capMargin: {realistic: 0xdcc4a0, toy: 0xc88a50},
    gill: {realistic: 0xd4b490, toy: 0xf4dcb4},
    gillCrevice: {realistic: 0x74503a, toy: 0xd0a070},
    stem: {realistic: 0xf4ead4, toy: 0xfcecd0},
    stemFiber: 0xb49468,
    soil: 0x6a4c30,
};
const CAP_PROFILE = [
    [0.78, 0.1],
    [0.82, -0.03],
    [0.95, -0.02],
    [1.01, 0.18],
    [0.86, 0.53],
    [0.48, 0.78],
    [0, 0.85],
] as const;
const GILL_PROFILE = [
    [0.15, 0.24],
    [0.4, 0.1],
    [0.65, 0.05],
    [0.88, 0.08],
] as const;
const STEM_PROFILE = {
    realistic: [
        [0, -1.05],
        [0.28, -1.03],
        [0.38, -0.88],
        [0.34, -0.5],
        [0.28, -0.1],
        [0.3, 0.3],
    ],
    toy: [
        [0, -1.1],
        [0.42, -1.06],
        [0.64, -0.78],
        [0.6, -0.3],
        [0.48, 0.05],
        [0.42, 0.3],
    ],
} as const;
const GILL_COUNT = {realistic: 96, toy: 22};
const STEM_CURVATURE = 0.12;
const LARGE_POSE = {realistic: {rotation: [-12, -6, 0]}, toy: {rotation: [-12, -3, 0]}} as const;
const SMALL_POSE = {
    realistic: {scale: 0.72, rotation: [-68, 0, 32], position: [1.22, -0.95, 0]},
    toy: {scale: 0.56, rotation: [-18, 14, 0], position: [1.25, -0.45, 0]},
} as const;
const FACE = {expression: 'calm', size: 0.7, offset: [0, -0.17]} as const;
const SMALL_FACE = {expression: 'smile', size: 0.38, offset: [-0.02, -0.1], roll: -14} as const;

function createCap(style: Style): Mesh {
    const palette = style.resolveValues(PALETTE);
    return shadeMesh(createLathe({profile: CAP_PROFILE, resolution: [520, 240]}), 'satin', ({position, u, v}) => {
        const fibril = style.sampleNoise(getStreakPosition(u, v, {axialScale: 0.5}), {frequency: 20, octaves: 3});
        const patch = style.sampleNoise(position, {frequency: 1.8, octaves: 4});
        const flakeNoise = style.sampleNoise(position, {frequency: 17, octaves: 3});
        const flake = evaluateSmoothstep(0.15, 0.6, flakeNoise + 0.3 * fibril) * evaluateSmoothstep(0.9, 0.35, v);
        return {
            color: blendColors(
                palette.cap,
                [palette.capCenter, evaluateSmoothstep(0.25, 0.95, v) + 0.3 * patch + 0.25 * fibril * (1.1 - v)],
                [palette.capMargin, evaluateSmoothstep(0.26, 0.1, v + 0.04 * flakeNoise) + 0.16 * flake],
            ),
            roughness: 0.55 + 0.2 * flake,
            height:
                0.008 * patch +
                0.0012 * fibril +
                0.003 * flake +
                0.014 * flakeNoise * evaluateSmoothstep(0.18, 0.08, v),
        };
    });
}

function createGills(style: Style): Mesh {
    const palette = style.resolveValues(PALETTE);
    const gillCount = style.selectValue(GILL_COUNT);
    return shadeMesh(createLathe({profile: GILL_PROFILE, resolution: [960, 40]}), 'satin', ({position, u}) => {
        const phase = u * gillCount + 0.3 * style.sampleNoise(position, {frequency: 4});
        const crevice = Math.sin(phase * Math.PI) ** 4;
        return {
            color: blendColors(palette.gill, [palette.gillCrevice, crevice]),
            roughness: 0.7,
            height: -0.04 * crevice,
        };
    });
}

function createStipe(style: Style): Mesh {
    const palette = style.resolveValues(PALETTE);
    const lathe = createLathe({profile: style.selectValue(STEM_PROFILE), resolution: [300, 220]});
    return shadeMesh(lathe, 'matte', ({position, u, v}) => {
        const fiber = style.sampleNoise(getStreakPosition(u, v, {axialScale: 0.7}), {frequency: 4, octaves: 4});
        const patch = style.sampleNoise(position, {frequency: 7, octaves: 4});
        const annulus = style.realism * evaluateGaussian(v - 0.68 + 0.02 * fiber + 0.012 * patch, 0.016);
        return {
            color: blendColors(
                palette.stem,
                [palette.stemFiber, 0.12 * style.realism + 0.35 * fiber + 0.15 * patch + 0.35 * annulus],
                [palette.soil, evaluateSmoothstep(0.4, 0.1, v) * (0.2 + 0.3 * patch)],
            ),
            roughness: 0.7,
            height: 0.0025 * fiber + 0.0015 * patch + 0.018 * annulus,
        };
    });
}

function createMushroom(style: Style): Mesh[] {
    const warp = {frequency: 0.6, amplitude: 0.05 * style.realism};
    return [createStipe(style), createCap(style), createGills(style)].map(mesh =>
        deformMesh(mesh, point => {
            const bend = style.realism * STEM_CURVATURE * Math.min(0, point.z) ** 2;
            return warpPosition(point.setX(point.x - bend), warp);
        }),
    );
}

export default function buildMushroom(style: Style): Mesh[] {
    const mushroom = createMushroom(style);
    return [
        ...addToyFace(style, poseGroup(mushroom, style.selectValue(LARGE_POSE)), FACE),
        ...addToyFace(style, poseAccessory(mushroom, style.selectValue(SMALL_POSE)), SMALL_FACE),
    ];
}
