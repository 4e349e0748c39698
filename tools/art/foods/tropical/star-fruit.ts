import {blendColors} from '../../geometry/color';
import {createOvalProfile} from '../../geometry/lathe';
import {
    TAU,
    evaluateGaussian,
    getFractionalPart,
    mixValues,
    evaluateSmoothstep,
    createVector,
} from '../../geometry/math';
import type {Mesh} from '../../geometry/mesh';
import {getStreakPosition, warpPosition} from '../../geometry/noise';
import {poseAccessory, poseGroup} from '../../geometry/pose';
import {deformMesh, transformGroup} from '../../geometry/transform';
import {createAxialStem} from '../../parts/axialStem';
import {type Body, createSlice, createWhole} from '../../parts/body';
import type {Flesh} from '../../parts/cutFace';
import {getRindCoverage} from '../../parts/rind';
import {createSeed} from '../../parts/seed';
import {createSeedLayer} from '../../parts/seedLayer';
import {addToyFace} from '../../parts/toyFace';
import type {Style} from '../../style';

const PALETTE = {
    yellow: {realistic: 0xf0cc20, toy: 0xffcc14},
    amber: {realistic: 0xeebc14, toy: 0xffb810},
    green: {realistic: 0x9cb424, toy: 0x8cd030},
    brown: 0x74501a,
    flesh: {realistic: 0xd8b838, toy: 0xffe468},
    core: {realistic: 0xf4e6a0, toy: 0xfff4b4},
};
const OVAL = {radius: {realistic: 1, toy: 1.12}, halfHeight: {realistic: 1.75, toy: 1.42}, exponent: 2.05};
const RIDGES = {count: 5, depth: {realistic: 2, toy: 1.3}, tipRounding: {realistic: 0.17, toy: 0.36}};
const SEED = {radii: {realistic: [0.035, 0.085, 0.018], toy: [0.05, 0.09, 0.03]}, color: 0x94561c} as const;
const SEEDED_RIDGE_INDICES = {realistic: [1, 2, 4], toy: [0, 1, 2, 3, 4]};
const SEED_RING_RADIUS = 0.24;
const SLICE_THICKNESS = 0.26;
const STEM = {baseZ: {realistic: 1.64, toy: 1.34}, length: 0.26, radius: {realistic: 0.03, toy: 0.07}};
/** The realistic fruit rests on two ridges; the toy turns a valley toward the camera for its face. */
const WHOLE_ROLL = {realistic: {rotation: [0, 0, 3]}, toy: {rotation: [0, 0, 18]}} as const;
/** Turns a ridge upward. */
const SLICE_ROLL = {rotation: [0, 0, 18]} as const;
const WHOLE_POSE = {realistic: {rotation: [0, -84, 40]}, toy: {rotation: [-8, -8, 0]}} as const;
const SLICE_POSE = {
    realistic: {scale: 0.95, rotation: [52, 0, -8], position: [0.8, -1.3, 0]},
    toy: {scale: 0.66, rotation: [62, 0, 0], position: [1.2, -1.2, 0]},
} as const;
const FACE = {expression: 'laugh', size: 0.8, roll: 8, blushColor: 0xff7058} as const;

/** Returns 0 on a ridge and 1 in a valley. */
function getRidgeDistance(u: number): number {
    return 2 * Math.abs(getFractionalPart(u * RIDGES.count + 0.5) - 0.5);
}

function createBody({realism, resolveValues, sampleNoise, sampleSpots}: Style): Body {
    const palette = resolveValues(PALETTE);
    const {depth, tipRounding} = resolveValues(RIDGES);
    return {
        profile: createOvalProfile(resolveValues(OVAL)),
        resolution: [800, 300],
        asymmetry: 0.05 * realism,
        getSectionScale: u => {
            const ridgeDistance = getRidgeDistance(u);
            const roundedDistance = ridgeDistance - ridgeDistance ** 10 / 10;
            return 1 / (1 + depth * (Math.hypot(roundedDistance, tipRounding) - tipRounding));
        },
        material: 'peel',
        shadeSkin: ({position, u, v}) => {
            const patch = sampleNoise(position, {frequency: 1.7, octaves: 4});
            const grain = sampleNoise(position, {frequency: 13, octaves: 3});
            const ridgeDistance = getRidgeDistance(u);
            const end = evaluateSmoothstep(0.14, 0, Math.min(v, 1 - v));
            return {
                color: blendColors(
                    palette.yellow,
                    [palette.amber, 0.6 * ridgeDistance + 0.4 * patch + 0.15 * grain],
                    [
                        palette.green,
                        mixValues(1, 0.7, realism) * evaluateGaussian(ridgeDistance, 0.17 + 0.1 * (realism + patch)) +
                            0.6 * end,
                    ],
                    [palette.brown, realism * evaluateGaussian(ridgeDistance, 0.045) * (0.3 + patch + 0.6 * grain)],
                    [palette.brown, 0.55 * sampleSpots(position, {frequency: 11, radius: 0.16, density: 0.5})],
                ),
                roughness: 0.27 + 0.05 * patch,
                height: 0.007 * patch + 0.001 * grain,
            };
        },
    };
}

function createFlesh(style: Style): Flesh {
    const palette = style.resolveValues(PALETTE);
    const skinThickness = style.selectValue({realistic: 0.014, toy: 0.07});
    const sites = style.selectValue(SEEDED_RIDGE_INDICES).map(index => ({
        position: createVector(SEED_RING_RADIUS, 0, mixValues(0.07, -0.012, style.realism)).applyAxisAngle(
            createVector(0, 0, 1),
            (index * TAU) / RIDGES.count,
        ),
    }));
    return {
        createDetails: () => [
            createSeedLayer(style, createSeed(style.resolveValues(SEED)), {sites, maxYawDegrees: 10, depth: 0.014}),
        ],
        shadeFace: ({position, u, depth}) => {
            const grain = style.sampleNoise(position, {frequency: 11, octaves: 4});
            const radius = position.length();
            const vein = evaluateGaussian(getRidgeDistance(u) * radius, 0.05) * evaluateSmoothstep(1, 0.3, radius);
            const locule = style.realism * vein * evaluateGaussian(radius - SEED_RING_RADIUS, 0.1);
            const fiber = style.sampleNoise(getStreakPosition(u, radius, {axialScale: 0.5}), {
                frequency: 10,
                octaves: 2,
            });
            const skin = getRindCoverage(depth, skinThickness);
            return {
                color: blendColors(
                    palette.flesh,
                    [
                        palette.core,
                        0.6 * vein +
                            evaluateGaussian(radius, 0.14) +
                            0.15 * grain +
                            0.3 * fiber +
                            0.4 * evaluateGaussian(depth - 0.05, 0.04),
                    ],
                    [palette.brown, 0.45 * locule - 0.1 * fiber],
                    [palette.amber, skin],
                    [palette.green, skin * evaluateSmoothstep(0.6, 0.95, radius)],
                ),
                height: 0.002 * (grain + fiber) - 0.04 * locule,
            };
        },
    };
}

function warpRidges(style: Style, meshes: Mesh[]): Mesh[] {
    const warpOptions = {frequency: 0.7, octaves: 2, amplitude: 0.04 * style.realism};
    return meshes.map(mesh => deformMesh(mesh, point => warpPosition(point, warpOptions).setZ(point.z)));
}

export default function buildStarFruit(style: Style): Mesh[] {
    const body = createBody(style);
    const whole = transformGroup(
        warpRidges(style, [createWhole(body), createAxialStem(style, STEM)]),
        style.selectValue(WHOLE_ROLL),
    );
    const slice = createSlice(style, body, {...createFlesh(style), thickness: SLICE_THICKNESS});
    // The slice forms the silhouette, because the outline of the whole fruit is a plain oval.
    return [
        ...addToyFace(style, poseAccessory(whole, style.selectValue(WHOLE_POSE)), FACE),
        ...poseGroup(transformGroup(warpRidges(style, slice), SLICE_ROLL), style.selectValue(SLICE_POSE)),
    ];
}
