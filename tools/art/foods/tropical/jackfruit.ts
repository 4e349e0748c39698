import {blendColors} from '../../geometry/color';
import {createLathe} from '../../geometry/lathe';
import {evaluateGaussian, smoothstep} from '../../geometry/math';
import {type Mesh, shadeMesh} from '../../geometry/mesh';
import {getStreakPosition, warpPosition} from '../../geometry/noise';
import {poseGroup} from '../../geometry/pose';
import {scatterPhyllotaxis} from '../../geometry/scatter';
import {transformMesh} from '../../geometry/transform';
import {createAxialStem} from '../../parts/axialStem';
import {type CutLayout, poseWithPiece} from '../../parts/cutLayout';
import {getReliefWeight} from '../../parts/faceArea';
import {createLeaf} from '../../parts/leaf';
import {createSeed} from '../../parts/seed';
import {createTubercleSampler} from '../../parts/tubercles';
import type {Style} from '../../style';

const PALETTE = {
    green: {realistic: 0x8aa430, toy: 0x6cb430},
    yellow: {realistic: 0xc8c044, toy: 0xb0d840},
    brown: 0x54401a,
    bulb: {realistic: 0xf0ac10, toy: 0xffc014},
    lightBulb: {realistic: 0xf8d04c, toy: 0xffdc50},
};
const PROFILE = [
    [0, -1.55],
    [0.55, -1.42],
    [0.97, -0.92],
    [1.08, -0.2],
    [1, 0.55],
    [0.78, 1.18],
    [0.38, 1.5],
    [0, 1.48],
] as const;
/** A pouch: the profile turns inward at its mouth. */
const BULB_PROFILE = [
    [0, -0.6],
    [0.24, -0.54],
    [0.43, -0.26],
    [0.44, 0.12],
    [0.33, 0.44],
    [0.25, 0.54],
    [0.2, 0.44],
    [0, 0.2],
] as const;
const BUMPS = {
    count: {realistic: 3800, toy: 520},
    range: {realistic: 0.12, toy: 0.3},
    radius: {realistic: 0.024, toy: 0.062},
};
const SEED = {radii: [0.17, 0.14, 0.3], color: 0xb07c48, taper: 0} as const;
const STEM = {baseZ: 1.4, length: 0.62, radius: 0.1, lean: 0.3};
const LEAF = {
    length: 1.2,
    width: 0.66,
    roundness: 0.7,
    widestAt: 0.55,
    palette: {dark: 0x224c1a, light: 0x44782a, vein: 0xb0c468},
};
const LEAF_POSE = {rotation: [56, 14, 4], position: [0.08, 0, 1.8]} as const;
const BULB_POSES = [
    {rotation: [70, 0, -58], position: [-0.52, -0.25, 0]},
    {rotation: [24, 14, 0], position: [0.42, 0.25, 0]},
] as const;
const FACE_AREA = {radii: [0.8, 0.55], centerZ: 0.25} as const;
const LAYOUT: CutLayout = {
    wholePose: {realistic: {rotation: [0, -56, -10]}, toy: {scale: [1, 1, 0.9], rotation: [0, -7, 0]}},
    piecePose: {realistic: {scale: 1.05, position: [0.75, -1.6, 0]}, toy: {scale: 0.95, position: [1, -1.35, 0]}},
    face: {expression: 'smile', size: 1.08, roll: 7, blushColor: 0xff9078},
};

function createFruit(style: Style): Mesh {
    const {realism, sampleNoise} = style;
    const palette = style.resolveValues(PALETTE);
    const bumps = style.resolveValues(BUMPS);
    const surface = createLathe({profile: PROFILE, resolution: [860, 580], asymmetry: 0.08 * realism});
    const sites = scatterPhyllotaxis(surface, bumps).map(site => ({
        ...site,
        position: warpPosition(site.position, {frequency: 7, amplitude: 0.022 * realism}),
    }));
    const sampleBump = createTubercleSampler(sites, bumps);
    return shadeMesh(surface, 'satin', ({position}) => {
        const {elevation, offset, id} = sampleBump(position);
        const patch = sampleNoise(position, {frequency: 1, octaves: 3});
        const stain = smoothstep(0.2, 1, sampleNoise(position, {frequency: 1.7, octaves: 4}));
        const tip = evaluateGaussian(offset.length(), bumps.radius) * getReliefWeight(style, position, FACE_AREA);
        return {
            color: blendColors(
                palette.green,
                [palette.yellow, 0.7 * tip + 0.55 * patch + 0.25 * realism * id],
                [palette.brown, realism * (0.4 * smoothstep(0.16, 0, elevation) + 0.7 * tip ** 5) + 0.36 * stain],
            ),
            roughness: 0.55,
            height: 0.036 * tip + 0.015 * realism * elevation + 0.02 * patch,
        };
    });
}

function createBulb(style: Style): Mesh[] {
    const palette = style.resolveValues(PALETTE);
    const pouch = createLathe({profile: BULB_PROFILE, resolution: [260, 160], asymmetry: 0.06 * style.realism});
    const bulb = shadeMesh(pouch, 'peel', ({u, v}) => {
        const streakPosition = getStreakPosition(u, v, {axialScale: 0.5});
        const fold = style.sampleNoise(streakPosition, {frequency: 1.4, octaves: 2});
        const fiber = style.sampleNoise(streakPosition, {frequency: 8, octaves: 2});
        return {
            color: blendColors(palette.bulb, [palette.lightBulb, 0.2 + 0.3 * fiber + smoothstep(0.55, 0.8, v)]),
            roughness: 0.35,
            height: (0.024 * fold + 0.004 * fiber) * Math.sin(v * Math.PI),
        };
    });
    return [transformMesh(bulb, {scale: [1, 0.74, 1]}), transformMesh(createSeed(SEED), {position: [0, 0, 0.32]})];
}

export default function buildJackfruit(style: Style): Mesh[] {
    const whole = [createFruit(style), createAxialStem(style, STEM), transformMesh(createLeaf(style, LEAF), LEAF_POSE)];
    const bulb = createBulb(style);
    return poseWithPiece(style, {whole, piece: BULB_POSES.flatMap(pose => poseGroup(bulb, pose))}, LAYOUT);
}
