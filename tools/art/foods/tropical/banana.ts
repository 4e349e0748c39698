import {blendColors} from '../../geometry/color';
import {createEllipsoid} from '../../geometry/lathe';
import {evaluateGaussian, getFractionalPart, evaluateSmoothstep} from '../../geometry/math';
import {type Mesh, type Shader, shadeMesh} from '../../geometry/mesh';
import {getStreakPosition, warpPosition} from '../../geometry/noise';
import {poseGroup} from '../../geometry/pose';
import {createSweep} from '../../geometry/sweep';
import {transformMesh} from '../../geometry/transform';
import {addToyFace} from '../../parts/toyFace';
import type {Style} from '../../style';

const PALETTE = {
    yellow: {realistic: 0xeecb48, toy: 0xffd22c},
    gold: {realistic: 0xe2ac2e, toy: 0xffb81c},
    green: {realistic: 0x8fa42a, toy: 0xb8cc2c},
    bruise: 0xa8741e,
    freckle: 0x603812,
    tip: {realistic: 0x33241a, toy: 0x7a4622},
    crown: 0x86683a,
};
const FINGER = {
    realistic: {
        path: [
            [0, 0, 0],
            [-0.1, 0, -0.5],
            [-0.5, 0, -1.22],
            [-1.35, 0, -1.86],
            [-2.4, 0, -2],
            [-3.35, 0, -1.62],
        ],
        radius: [
            [0, 0.125],
            [0.05, 0.095],
            [0.11, 0.105],
            [0.22, 0.33],
            [0.4, 0.41],
            [0.7, 0.41],
            [0.87, 0.32],
            [0.965, 0.1],
            [1, 0.07],
        ],
        capLength: 0.006,
    },
    toy: {
        path: [
            [-0.2, 0, 0],
            [0.02, 0, -0.55],
            [0.04, 0, -1.38],
            [-0.55, 0, -2.14],
            [-1.45, 0, -2.36],
            [-2.3, 0, -1.98],
        ],
        radius: [
            [0, 0.16],
            [0.09, 0.15],
            [0.27, 0.5],
            [0.52, 0.66],
            [0.8, 0.5],
            [0.95, 0.18],
            [1, 0.13],
        ],
        capLength: 0.025,
    },
} as const;
const RIDGE_COUNT = 5;
const FINGER_POSES = [
    {rotation: [-26, -3, 4]},
    {scale: 0.97, rotation: [-3, 12, -7], position: [-0.06, 0.1, 0.02]},
    {scale: 0.94, rotation: [20, 26, -17], position: [-0.12, 0.2, 0.04]},
] as const;
const HAND_POSE = {rotation: [-18, 6, 0]} as const;
const FACE = {offset: [0.56, -0.38], size: 0.92, roll: 28, blushColor: 0xff8a5c} as const;

function getRidgeWeight(u: number, width: number): number {
    return evaluateGaussian(getFractionalPart(u * RIDGE_COUNT + 0.15) - 0.5, width);
}

function createPeelShader({isToy, realism, resolveValues, sampleNoise, sampleSpots}: Style, seed: number): Shader {
    const palette = resolveValues(PALETTE);
    return ({position, u, v}) => {
        const point = warpPosition(position, {frequency: 16, amplitude: 0.012}).addScalar(3.1 * seed);
        const streakPosition = getStreakPosition(u, v + seed, {axialScale: 1.4});
        const fiber = sampleNoise(streakPosition, {frequency: 14, octaves: 2});
        const mottle = sampleNoise(point, {frequency: 18, octaves: 2});
        const ripeness = sampleNoise(point, {frequency: 1.1, octaves: 3});
        const ridge = realism * getRidgeWeight(u, 0.07);
        const wear = 0.5 * sampleNoise(streakPosition, {frequency: 4, octaves: 3}) + 0.42 * ridge + 0.42 * ripeness;
        const freckle =
            0.7 * sampleSpots(point, {frequency: 20, radius: 0.36, density: 0.7}) +
            sampleSpots(point, {frequency: 7, radius: 0.27, density: 0.6});
        const endDistance = Math.min(v + 0.004, 1 - v) + 0.008 * (mottle + fiber);
        const tip = isToy
            ? evaluateSmoothstep(0.05, 0.046, endDistance)
            : evaluateSmoothstep(0.045, 0.022, endDistance);
        return {
            color: blendColors(
                palette.yellow,
                [palette.gold, 0.35 + 0.5 * ripeness + 0.2 * fiber],
                [
                    palette.green,
                    0.85 * evaluateSmoothstep(0.3, 0.06, v + 0.03 * fiber) +
                        0.6 * realism * evaluateSmoothstep(0.8, 0.98, v),
                ],
                [palette.bruise, 0.2 * ridge + 0.5 * evaluateSmoothstep(0.15, 0.9, wear)],
                [
                    palette.freckle,
                    evaluateSmoothstep(0.52, 1, wear + 0.26 * mottle) +
                        freckle * evaluateSmoothstep(-0.5, 0.6, ripeness),
                ],
                [palette.tip, tip],
            ),
            roughness: 0.46 + 0.06 * fiber + 0.35 * tip,
            height: 0.0007 * fiber + 0.005 * sampleNoise(position, {frequency: 2.5}) + 0.012 * tip * mottle,
        };
    };
}

/** Returns one banana with its stalk at the origin. `seed` selects its blemishes. */
function createFinger(style: Style, seed: number): Mesh {
    const ridgeHeight = style.selectValue({realistic: 0.07, toy: 0.028});
    const finger = createSweep({
        ...style.selectValue(FINGER),
        resolution: [320, 600],
        getSectionScale: u =>
            1 + ridgeHeight * getRidgeWeight(u, 0.24) + 0.02 * style.realism * getRidgeWeight(u, 0.07),
    });
    return shadeMesh(finger, 'satin', createPeelShader(style, seed));
}

function createCrown(style: Style): Mesh {
    const palette = style.resolveValues(PALETTE);
    const crown = shadeMesh(createEllipsoid({radii: [0.17, 0.27, 0.09], segmentCount: 140}), 'matte', ({position}) => {
        const grain = style.sampleNoise(position, {frequency: 12, octaves: 4});
        return {color: blendColors(palette.tip, [palette.crown, grain + 0.3]), roughness: 0.8, height: 0.012 * grain};
    });
    return transformMesh(crown, {rotation: [0, 15, 30], position: [-0.06, 0.1, 0.01]});
}

export default function buildBanana(style: Style): Mesh[] {
    if (style.isToy) {
        return addToyFace(style, poseGroup([createFinger(style, 0)]), FACE);
    }
    const fingers = FINGER_POSES.map((pose, index) => transformMesh(createFinger(style, index), pose));
    return poseGroup([...fingers, createCrown(style)], HAND_POSE);
}
