import {blendColors} from '../../geometry/color';
import {createLathe} from '../../geometry/lathe';
import {TAU, createRadialDirection, evaluateGaussian, evaluateSmoothstep, mixValues} from '../../geometry/math';
import {type Mesh, findNearestPosition} from '../../geometry/mesh';
import {sampleCells, warpPosition} from '../../geometry/noise';
import {scatterPhyllotaxis} from '../../geometry/scatter';
import {sampleSectors} from '../../geometry/sectors';
import {transformMesh} from '../../geometry/transform';
import {type Arrangement, arrangePieces} from '../../parts/arrangement';
import {createAxialStem} from '../../parts/axialStem';
import {type Body, createLengthwiseHalf, createWhole} from '../../parts/body';
import type {Flesh} from '../../parts/cutFace';
import {getReliefWeight} from '../../parts/faceArea';
import {createLeaf} from '../../parts/leaf';
import {fractureRim, getRindCoverage} from '../../parts/rind';
import {createSeed} from '../../parts/seed';
import {createSeedLayer} from '../../parts/seedLayer';
import {createTubercleSampler} from '../../parts/tubercles';
import {distortGroup} from '../../parts/variation';
import type {Style} from '../../style';

const PALETTE = {
    green: {realistic: 0x9cb060, toy: 0x64b444},
    bloom: {realistic: 0xbcc89c, toy: 0x90cc5c},
    groove: {realistic: 0xdcd898, toy: 0xd8f0a0},
    bruise: 0x503818,
    pulp: {realistic: 0xece2c4, toy: 0xfffae8},
    pulpCrease: 0xd0bc88,
};
const PROFILE = [
    [0, -1.02],
    [0.4, -0.9],
    [0.8, -0.48],
    [0.98, 0.08],
    [0.86, 0.6],
    [0.46, 0.88],
    [0, 0.8],
] as const;
const KNOBS = {
    count: {realistic: 104, toy: 64},
    range: 0.7,
    height: 0.19,
    radius: {realistic: 0.27, toy: 0.3},
    edgeSlope: {realistic: 42, toy: 26},
};
const DISTORTION = {frequency: 1, octaves: 2, amplitude: 0.035};
const SEED = {radii: {realistic: [0.085, 0.19, 0.065], toy: [0.075, 0.16, 0.05]}, color: 0x24140c} as const;
const SEED_POSE = {realistic: {position: [0, 0, -0.015], rotation: [12, 0, 0]}, toy: {}} as const;
const SEED_SECTOR_INDICES = [0, 2, 3, 5, 7, 8, 10, 11];
const SECTOR_COUNT = 13;
const STEM = {baseZ: 0.78, length: 0.62, radius: 0.07, lean: -0.2};
const LEAF = {length: {realistic: 1.4, toy: 1}, width: 0.48, veinCount: 9};
const LEAF_POSE = {rotation: [52, -14, 6], position: [-0.06, 0, 1.25]} as const;
const FACE_AREA = {radii: [0.68, 0.42], centerZ: 0.14} as const;
const ARRANGEMENT: Arrangement = {
    mainPose: {realistic: {rotation: [8, -14, 0]}, toy: {rotation: [0, -5, 0]}},
    accessoryPoses: {
        realistic: [{scale: 0.9, rotation: [44, 6, -20], position: [1.3, -1.8, 0]}],
        toy: [{scale: 0.56, rotation: [58, 8, 0], position: [1.3, -1.15, 0]}],
    },
    face: {expression: 'cat', offset: [0, -0.04], roll: 5},
};

function createBody(style: Style): Body {
    const palette = style.resolveValues(PALETTE);
    const knobs = style.resolveValues(KNOBS);
    const shape = {profile: PROFILE, resolution: [680, 360]} as const;
    const sites = scatterPhyllotaxis(createLathe(shape), knobs);
    const sampleKnob = createTubercleSampler(sites, knobs);
    return {
        ...shape,
        material: 'matte',
        shadeSkin: ({position, v}) => {
            const {edgeDistance, offset, id} = sampleKnob(
                warpPosition(position, {frequency: 1.5, amplitude: 0.06 * style.realism}),
            );
            const grain = style.sampleNoise(position, {frequency: 24, octaves: 3});
            const patch = style.sampleNoise(position, {frequency: 2.2, octaves: 3});
            const speck = style.sampleSpots(position, {frequency: 30, radius: 0.3, density: 0.5});
            const dome =
                (1 - Math.exp(-edgeDistance * knobs.edgeSlope)) *
                evaluateGaussian(Math.hypot(offset.x, offset.y + 0.05), knobs.radius);
            // A knob on a pole would split along the cut.
            const poleFade = evaluateSmoothstep(0, 0.07, Math.min(v, 1 - v));
            // Displacement stretches the skin next to the cut (y = 0), which would smear a bruise.
            const bruiseWeight = 0.7 * style.realism * evaluateSmoothstep(0.06, 0.16, Math.abs(position.y));
            const groove = (1 - dome) * getReliefWeight(style, position, FACE_AREA);
            return {
                color: blendColors(
                    palette.green,
                    [palette.bloom, evaluateSmoothstep(0.45, 0, groove) * (0.7 + 0.4 * patch) + 0.4 * grain],
                    [palette.groove, evaluateSmoothstep(0.62, 0.95, groove)],
                    [
                        palette.bruise,
                        bruiseWeight * (speck + evaluateSmoothstep(1.1, 1.3, dome + 0.4 * (patch + grain) + 0.2 * id)),
                    ],
                ),
                roughness: 0.72,
                height:
                    knobs.height * poleFade * (1 - groove) * (1 + 0.6 * style.realism * (id - 0.5)) + 0.0035 * grain,
            };
        },
    };
}

function createFlesh(style: Style): Flesh {
    const palette = style.resolveValues(PALETTE);
    return {
        createDetails: face => {
            const getJitter = style.createJitter(4);
            const sites = SEED_SECTOR_INDICES.map(index => {
                const angle = ((index + 0.5) / SECTOR_COUNT) * TAU;
                const radius = 0.48 + 0.14 * getJitter();
                return {
                    position: findNearestPosition(face, createRadialDirection(angle).multiplyScalar(radius)),
                };
            });
            const seed = transformMesh(createSeed(style.resolveValues(SEED)), style.selectValue(SEED_POSE));
            return [createSeedLayer(style, seed, {sites, maxYawDegrees: 22, depth: 0.012})];
        },
        shadeFace: ({position, depth}) => {
            const grain = style.sampleNoise(position, {frequency: 4, octaves: 5});
            const radius = position.length();
            const {edgeDistance} = sampleSectors(Math.atan2(position.y, position.x) / TAU + 0.008 * grain, radius, {
                count: SECTOR_COUNT,
            });
            // Compressing the radial coordinate elongates the lobes toward the skin.
            const lobePosition = position
                .clone()
                .divideScalar(0.3 + radius)
                .setZ(0.25 * radius)
                .addScalar(0.012 * grain);
            const lobe = sampleCells(lobePosition, {frequency: 3.6});
            const pulp = evaluateSmoothstep(0.08, 0.25, depth) * evaluateSmoothstep(0.1, 0.3, radius);
            const crease = pulp * Math.exp(-mixValues(28 * edgeDistance, 5 * lobe.edge, style.realism));
            const swelling = style.realism * (pulp - crease) * (0.5 + lobe.id);
            return {
                color: blendColors(
                    palette.pulp,
                    [palette.pulpCrease, 0.6 * crease + 0.2 * grain + 0.7 * evaluateSmoothstep(0.16, 0.03, depth)],
                    [palette.green, getRindCoverage(depth + 0.02 * grain, 0.03)],
                    [palette.bruise, style.realism * evaluateGaussian(depth - 0.04, 0.05) * (0.2 + 0.3 * grain)],
                ),
                roughness: 0.17,
                height: 0.005 * grain - 0.04 * crease + 0.035 * swelling,
            };
        },
    };
}

export default function buildSugarApple(style: Style): Mesh[] {
    const body = createBody(style);
    const leaf = transformMesh(createLeaf(style, style.resolveValues(LEAF)), LEAF_POSE);
    const whole = [createWhole(body), createAxialStem(style, STEM), leaf];
    const half = fractureRim(style, createLengthwiseHalf(style, body, createFlesh(style)), {amplitude: 0.06});
    return arrangePieces(
        style,
        ARRANGEMENT,
        distortGroup(style, whole, DISTORTION),
        distortGroup(style, half, DISTORTION, 2),
    );
}
