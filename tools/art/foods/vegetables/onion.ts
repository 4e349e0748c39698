import {createBulbBody, createWholeBulb} from '../../builders/bulb';
import {blendColors} from '../../geometry/color';
import {evaluateGaussian, fract, smoothstep} from '../../geometry/math';
import type {Mesh} from '../../geometry/mesh';
import {getStreakPosition} from '../../geometry/noise';
import {poseAccessory, poseGroup} from '../../geometry/pose';
import {createCrosswiseHalf} from '../../parts/body';
import type {Flesh} from '../../parts/cutFace';
import {addToyFace} from '../../parts/toyFace';
import type {Style} from '../../style';

const FLESH_PALETTE = {
    flesh: {realistic: 0xf4f0d8, toy: 0xf4e8c8},
    translucent: 0xe0dab0,
    gap: {realistic: 0xc0b474, toy: 0xd0a040},
    core: {realistic: 0xc8cc68, toy: 0xe4ec90},
    skin: {realistic: 0xa85c1c, toy: 0xdc8c28},
};
const BULB = {
    profile: [
        [0, -0.86],
        [0.2, -0.85],
        [0.62, -0.7],
        [0.94, -0.3],
        [1, 0.1],
        [0.82, 0.52],
        [0.45, 0.82],
        [0.18, 1.02],
        [0.1, 1.22],
        [0.1, 1.42],
        [0, 1.46],
    ],
    color: {realistic: 0xd48834, toy: 0xdc8c28},
    veinColor: {realistic: 0x843c14, toy: 0xb86418},
    palette: {light: 0xe2ac5c, dark: 0xa04c1a, dry: 0x7c4c24},
    veinCount: {realistic: 58, toy: 12},
    material: 'waxy',
    roughness: 0.28,
} as const;
const WHOLE = {
    flaps: [
        {uRange: [0.52, 0.69], vRange: [0.36, 0.97]},
        {uRange: [0.76, 0.93], vRange: [0.6, 0.97]},
    ],
    flapColor: 0xe8bc78,
    neckZ: 0.9,
    rootLength: {realistic: 0.2, toy: 0.09},
} as const;
const SECTION = {ringCount: {realistic: 8, toy: 4}, skinThickness: {realistic: 0.012, toy: 0.08}};
const WHOLE_POSE = {realistic: {rotation: [-6, 24, 0]}, toy: {rotation: [0, -4, 0]}} as const;
const HALF_POSE = {
    realistic: {scale: 0.82, rotation: [54, 0, -10], position: [1.15, -1.35, 0]},
    toy: {scale: 0.64, rotation: [58, 0, 8], position: [1.15, -1.1, 0]},
} as const;
const FACE = {expression: 'joy', offset: [-0.06, -0.2], roll: 4} as const;

function createFlesh(style: Style): Flesh {
    const palette = style.resolveValues(FLESH_PALETTE);
    const {ringCount, skinThickness} = style.resolveValues(SECTION);
    return {
        shadeFace: ({position, u, v, depth}) => {
            const drift =
                0.06 * style.sampleNoise(position, {frequency: 0.9}) * (1 - v ** 4) +
                0.018 * style.realism * Math.sin(v * 19);
            const phase = fract((v + drift) * ringCount + 0.5) - 0.5;
            const separation = 1 + 0.7 * style.sampleNoise(position, {frequency: 2.6, octaves: 2});
            const gap = evaluateGaussian(phase, 0.085) * separation;
            const fiber = style.sampleNoise(getStreakPosition(u, v, {axialScale: 0.8}), {frequency: 26, octaves: 2});
            return {
                color: blendColors(
                    palette.flesh,
                    [palette.translucent, 0.7 * style.realism * evaluateGaussian(phase + 0.14, 0.2) + 0.15 * fiber],
                    [palette.core, 0.8 * evaluateGaussian(v, 0.24)],
                    [palette.gap, 0.65 * gap],
                    [palette.skin, smoothstep(skinThickness + 0.012, skinThickness, depth)],
                ),
                roughness: 0.25,
                height: -0.006 * gap + 0.0005 * fiber,
            };
        },
    };
}

export default function buildOnion(style: Style): Mesh[] {
    const body = createBulbBody(style, style.resolveValues(BULB));
    const whole = poseGroup(createWholeBulb(style, body, style.resolveValues(WHOLE)), style.selectValue(WHOLE_POSE));
    const half = createCrosswiseHalf(style, body, {...createFlesh(style), level: 0.42});
    return [...addToyFace(style, whole, FACE), ...poseAccessory(half, style.selectValue(HALF_POSE))];
}
