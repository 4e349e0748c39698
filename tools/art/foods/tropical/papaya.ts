import {blendColors} from '../../geometry/color';
import {TAU, clampValue, evaluateSmoothstep} from '../../geometry/math';
import type {Mesh, Vertex} from '../../geometry/mesh';
import {getStreakPosition} from '../../geometry/noise';
import {scatterEvenly} from '../../geometry/scatter';
import {type Arrangement, arrangePieces} from '../../parts/arrangement';
import {createAxialStem} from '../../parts/axialStem';
import {type Body, createLengthwiseHalf, createWhole} from '../../parts/body';
import type {Flesh} from '../../parts/cutFace';
import {type MottledSkin, createMottledSkinShader} from '../../parts/mottledSkin';
import {getRindCoverage} from '../../parts/rind';
import {createSeed} from '../../parts/seed';
import {createSeedLayer} from '../../parts/seedLayer';
import type {Style} from '../../style';

const SKIN: MottledSkin = {
    palette: {
        base: {realistic: 0xe8a418, toy: 0xffac1c},
        patch: {realistic: 0x5c8620, toy: 0x62bc30},
        speck: 0x9ca028,
        blemish: 0x8a5a20,
    },
    specks: {frequency: 16, radius: 0.35},
    lumps: {frequency: 2.5, height: 0.007},
    roughness: 0.36,
    streakWeight: 0.24,
    getPatchCoverage: ({position}) => 0.3 + 0.27 * position.z,
};
const FLESH_PALETTE = {
    orange: {realistic: 0xf07418, toy: 0xff7c24},
    red: {realistic: 0xe04c12, toy: 0xf85c1c},
    yellow: 0xf2a626,
    skin: {realistic: 0x8c9420, toy: 0x7cc434},
};
const PROFILE = [
    [0, -1.85],
    [0.3, -1.72],
    [0.74, -1.25],
    [0.96, -0.5],
    [0.9, 0.25],
    [0.72, 0.95],
    [0.56, 1.48],
    [0.3, 1.78],
    [0, 1.82],
] as const;
const CAVITY = {halfWidth: 0.47, halfLength: 1.2, centerY: -0.12, depth: {realistic: 0.17, toy: 0.08}};
const SEED = {radii: {realistic: [0.056, 0.068, 0.07], toy: [0.1, 0.11, 0.1]}, color: 0x30281e, taper: 0.1} as const;
const FACE_SITE_COUNT = {realistic: 560, toy: 170};
const STEM = {baseZ: 1.74, length: 0.22, radius: 0.085};
const ARRANGEMENT: Arrangement = {
    mainPose: {realistic: {rotation: [0, 52, 24]}, toy: {scale: [1.08, 1, 0.84], rotation: [0, -7, 0]}},
    accessoryPoses: {
        realistic: [{scale: 0.96, rotation: [42, 30, -22], position: [0.95, -1.6, 0]}],
        toy: [{scale: [0.76, 0.64, 0.7], rotation: [60, 10, -4], position: [1.42, -1, 0]}],
    },
    face: {expression: 'calm', offset: [-0.02, -0.2], roll: 7, blushColor: 0xff6a50},
};

/** Returns 0 at the center of the cavity and 1 on its edge. */
function getCavityRadius({position: {x, y}}: Vertex): number {
    const lengthRatio = (y - CAVITY.centerY) / CAVITY.halfLength;
    return Math.hypot(x / (CAVITY.halfWidth * (1 - 0.28 * lengthRatio)), lengthRatio);
}

function createFlesh(style: Style): Flesh {
    const palette = style.resolveValues(FLESH_PALETTE);
    const cavityDepth = style.selectValue(CAVITY.depth);
    const skinThickness = style.selectValue({realistic: 0.008, toy: 0.07});
    return {
        createDetails: face => {
            const faceSites = scatterEvenly(face, {count: style.selectValue(FACE_SITE_COUNT)});
            const sites = faceSites.filter(site => getCavityRadius(site) < 0.92);
            const seed = createSeed(style.resolveValues(SEED));
            return [createSeedLayer(style, seed, {sites, maxYawDegrees: 180, depth: 0.04, tint: 0x707070})];
        },
        shadeFace: vertex => {
            const {position, u, v, depth} = vertex;
            const grain = style.sampleNoise(position, {frequency: 6, octaves: 5});
            const fiber = style.sampleNoise(getStreakPosition(u, v, {axialScale: 0.4}), {frequency: 15, octaves: 3});
            const cavityRadius = getCavityRadius(vertex) + 0.025 * grain;
            return {
                color: blendColors(
                    palette.orange,
                    [palette.red, 0.8 * evaluateSmoothstep(1.7, 0.9, cavityRadius) + 0.15 * grain],
                    [palette.yellow, evaluateSmoothstep(0.13, 0.02, depth) + 0.2 * fiber],
                    [palette.skin, getRindCoverage(depth, skinThickness)],
                ),
                roughness: 0.3,
                height: 0.002 * grain + 0.001 * fiber - cavityDepth * Math.sqrt(clampValue(1 - cavityRadius ** 4)),
            };
        },
    };
}

export default function buildPapaya(style: Style): Mesh[] {
    const body: Body = {
        profile: PROFILE,
        resolution: [480, 380],
        asymmetry: 0.04 * style.realism,
        getSectionScale: u => 1 + 0.02 * style.realism * Math.cos(5 * u * TAU),
        material: 'waxy',
        shadeSkin: createMottledSkinShader(style, SKIN),
    };
    const whole = [createWhole(body), createAxialStem(style, STEM)];
    return arrangePieces(style, ARRANGEMENT, whole, createLengthwiseHalf(style, body, createFlesh(style)));
}
