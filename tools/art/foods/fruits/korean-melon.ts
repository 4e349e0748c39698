import {type MelonSection, createMelonFlesh} from '../../builders/melon';
import {blendColors} from '../../geometry/color';
import {createOvalProfile} from '../../geometry/lathe';
import {evaluateGaussian, evaluateSmoothstep} from '../../geometry/math';
import type {Mesh} from '../../geometry/mesh';
import {sampleSectors} from '../../geometry/sectors';
import {type Arrangement, arrangePieces} from '../../parts/arrangement';
import {type Body, createCrosswiseHalf, createWhole} from '../../parts/body';
import {GREEN_STEM, createStem} from '../../parts/stem';
import type {Style} from '../../style';

const PALETTE = {
    yellow: {realistic: 0xf4c20c, toy: 0xfacc14},
    gold: 0xeca808,
    groove: {realistic: 0xf0ead0, toy: 0xfffcf0},
    blemish: 0x9c7424,
};
const OVAL = {radius: 1, halfHeight: {realistic: 1.45, toy: 1.28}, exponent: 2.3};
const GROOVES = {count: 10, depth: 0.04, width: 0.1};
const SECTION: MelonSection = {
    palette: {
        skin: 0xf4c20c,
        outerRind: 0xe4e49c,
        innerRind: 0xe8ecc0,
        flesh: 0xe4dcb4,
        lightFlesh: 0xece8d0,
        core: 0xe8bc68,
    },
    rindThickness: 0.11,
    rindBlur: 0.05,
    coarseness: 0.35,
    cavity: {radius: 0.6, depth: 0.08},
    seeds: {
        realistic: {
            radii: [0.028, 0.062, 0.013],
            color: 0xf6e4b0,
            material: 'wet',
            rows: [
                {radius: 0.44, count: 36},
                {radius: 0.31, count: 22},
                {radius: 0.14, count: 8},
            ],
            arc: 360,
            jitter: 0.035,
        },
        toy: {
            radii: [0.05, 0.09, 0.03],
            color: 0xfffae4,
            material: 'vinyl',
            rows: [{radius: 0.3, count: 9}],
            arc: 360,
            jitter: 0,
        },
    },
};
const STEM = {
    ...GREEN_STEM,
    path: [
        [0, 0, 1.22],
        [0, 0, 1.45],
        [0.08, 0, 1.62],
    ],
    radius: {realistic: 0.05, toy: 0.08},
} as const;
const ARRANGEMENT: Arrangement = {
    mainPose: {realistic: {rotation: [0, -80, 32]}, toy: {rotation: [4, -10, 0]}},
    accessoryPoses: {
        realistic: [{scale: [0.84, 0.84, 0.6], rotation: [46, 0, -18], position: [1, -1.65, 0]}],
        toy: [{scale: [0.56, 0.56, 0.45], rotation: [54, 0, 8], position: [1.15, -1.05, 0]}],
    },
    face: {expression: 'smile', offset: [0, 0.02], size: 1.05, roll: 10, blushColor: 0xff8a5c},
};

function createBody({realism, resolveValues, sampleNoise, sampleSpots}: Style): Body {
    const palette = resolveValues(PALETTE);
    const getGrooveDistance = (u: number): number =>
        sampleSectors(u, 1, {count: GROOVES.count, irregularity: 0.06 * realism}).edgeDistance;
    return {
        profile: createOvalProfile(resolveValues(OVAL)),
        getSectionScale: u => 1 - GROOVES.depth * evaluateGaussian(getGrooveDistance(u), GROOVES.width),
        asymmetry: 0.03 * realism,
        material: 'waxy',
        shadeSkin: ({position, u, v}) => {
            const patch = sampleNoise(position, {frequency: 1.2, octaves: 4});
            const grain = sampleNoise(position, {frequency: 16, octaves: 3});
            const poleFade = evaluateSmoothstep(0.03, 0.1, Math.min(v, 1 - v));
            const groove = poleFade * evaluateSmoothstep(0.075, 0.045, getGrooveDistance(u) + 0.012 * (grain + patch));
            return {
                color: blendColors(
                    palette.yellow,
                    [palette.gold, 0.25 + 0.4 * patch + 0.15 * grain],
                    [palette.groove, groove + 0.3 * sampleSpots(position, {frequency: 22, radius: 0.22})],
                    [palette.blemish, 0.6 * sampleSpots(position, {frequency: 7, radius: 0.1, density: 0.4})],
                ),
                roughness: 0.34 + 0.25 * groove,
                height: 0.004 * patch + 0.0005 * grain,
            };
        },
    };
}

export default function buildKoreanMelon(style: Style): Mesh[] {
    const body = createBody(style);
    const half = createCrosswiseHalf(style, body, createMelonFlesh(style, SECTION));
    const whole = [createWhole(body), createStem(style, style.resolveValues(STEM))];
    return arrangePieces(style, ARRANGEMENT, whole, half);
}
