import {type MelonSection, type MelonSeeds, createMelonFlesh} from '../../builders/melon';
import {blendColors} from '../../geometry/color';
import {createOvalProfile} from '../../geometry/lathe';
import {evaluateSmoothstep} from '../../geometry/math';
import type {Mesh} from '../../geometry/mesh';
import {sampleCells, warpPosition} from '../../geometry/noise';
import {poseAccessory, poseGroup} from '../../geometry/pose';
import {type Body, createCrosswiseHalf, createWedge, createWhole} from '../../parts/body';
import {GREEN_STEM, createStem, createTwig} from '../../parts/stem';
import {addToyFace} from '../../parts/toyFace';
import {distortGroup} from '../../parts/variation';
import type {Style} from '../../style';

const PALETTE = {
    ground: {realistic: 0x748048, toy: 0x9cc85c},
    ripeGround: 0xa39a52,
    net: {realistic: 0xd4c498, toy: 0xeef4c0},
};
const OVAL = {radius: 1, halfHeight: 0.98, exponent: 2.05};
const NET = {
    frequency: {realistic: 10, toy: 3.8},
    width: {realistic: 0.2, toy: 0.12},
    height: {realistic: 0.016, toy: 0.008},
};
const SECTION: MelonSection = {
    palette: {
        skin: {realistic: 0x8a8c54, toy: 0x7cb846},
        outerRind: {realistic: 0x6c9c34, toy: 0xa8dc60},
        innerRind: {realistic: 0xc4cc68, toy: 0xe0f090},
        flesh: {realistic: 0xf89838, toy: 0xff8c2c},
        lightFlesh: {realistic: 0xfcb45c, toy: 0xffa444},
        core: 0xf0842a,
    },
    rindThickness: {realistic: 0.1, toy: 0.16},
    rindBlur: {realistic: 0.055, toy: 0.015},
    coarseness: 0.4,
    juiciness: 1,
};
const SEEDS: MelonSeeds = {
    radii: [0.026, 0.058, 0.016],
    color: 0xecb868,
    material: 'wet',
    rows: [
        {radius: 0.33, count: 90},
        {radius: 0.22, count: 50},
    ],
    arc: 360,
    jitter: 0.1,
};
const HALF_SECTION: MelonSection = {
    ...SECTION,
    cavity: {radius: 0.54, depth: 0.24},
    seeds: {realistic: SEEDS, toy: SEEDS},
};
const HALF_RESOLUTION = [600, 260] as const;
const HALF_DISTORTION = {frequency: 0.9, octaves: 3, amplitude: 0.018};
const HALF_POSE = {scale: 0.84, rotation: [47, 0, -10], position: [0.95, -1.45, 0]} as const;
const STEM_COLORS = {...GREEN_STEM, palette: {base: 0x778a42, tip: 0x84904c, cut: 0xc0bc88}};
const STEM = {
    path: [
        [0, 0, 0.94],
        [0.02, 0, 1.16],
        [0, 0, 1.36],
    ],
    radius: {realistic: 0.04, toy: 0.055},
} as const;
const VINE = {
    path: [
        [-0.46, 0, 1.33],
        [-0.22, 0, 1.38],
        [0, 0, 1.35],
        [0.24, 0, 1.4],
        [0.46, 0, 1.38],
    ],
    radius: {realistic: 0.045, toy: 0.085},
    nodeCount: 1,
} as const;
const WHOLE_POSE = {realistic: {rotation: [3, -5, 0]}, toy: {rotation: [2, -5, 0]}} as const;
const TOY_CRESCENT = {angle: 56, hollow: 0.46};
const TOY_CRESCENT_POSE = {scale: 0.72, rotation: [4, -10, 22], position: [0.8, -1.2, 0]} as const;
const FACE = {expression: 'smile', offset: [-0.05, 0.12], roll: 5, blushColor: 0xff9478} as const;

function createBody({realism, resolveValues, sampleNoise}: Style): Body {
    const palette = resolveValues(PALETTE);
    const {frequency, width, height} = resolveValues(NET);
    return {
        profile: createOvalProfile(OVAL),
        resolution: [940, 500],
        asymmetry: 0.04 * realism,
        material: 'matte',
        shadeSkin: ({position}) => {
            const warped = warpPosition(position, {frequency: 7, amplitude: 0.016 * realism});
            const grain = sampleNoise(position, {frequency: 22, octaves: 2});
            const coarseNet = evaluateSmoothstep(
                width,
                0.35 * width,
                sampleCells(warped, {frequency}).edge + 0.04 * grain,
            );
            const fineNet = evaluateSmoothstep(width, 0, sampleCells(warped, {frequency: 2.2 * frequency}).edge);
            const net = Math.max(coarseNet, 0.7 * realism * fineNet);
            return {
                color: blendColors(
                    palette.ground,
                    [palette.ripeGround, 0.35 * realism + 0.5 * sampleNoise(position, {frequency: 1, octaves: 3})],
                    [palette.net, net * (0.92 + 0.15 * grain)],
                ),
                roughness: 0.5 + 0.35 * net,
                height: height * net,
            };
        },
    };
}

function createCutPiece(style: Style, body: Body): Mesh[] {
    if (style.isToy) {
        const crescent = createWedge(style, body, {...createMelonFlesh(style, SECTION), ...TOY_CRESCENT});
        return poseAccessory(crescent, TOY_CRESCENT_POSE);
    }
    const half = createCrosswiseHalf(
        style,
        {...body, resolution: HALF_RESOLUTION},
        createMelonFlesh(style, HALF_SECTION),
    );
    return poseAccessory(distortGroup(style, half, HALF_DISTORTION), HALF_POSE);
}

export default function buildCantaloupe(style: Style): Mesh[] {
    const body = createBody(style);
    const stem = createStem(style, {...STEM_COLORS, ...style.resolveValues(STEM)});
    const vine = createTwig(style, {...STEM_COLORS, ...style.resolveValues(VINE)});
    const whole = poseGroup([createWhole(body), stem, vine], style.selectValue(WHOLE_POSE));
    return [...addToyFace(style, whole, FACE), ...createCutPiece(style, body)];
}
