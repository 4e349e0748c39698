import {addWarts, createGourdBody} from '../../builders/gourd';
import {bendAxis} from '../../geometry/axisBend';
import {blendColors} from '../../geometry/color';
import {TAU, createRadialDirection, evaluateGaussian, evaluateSmoothstep} from '../../geometry/math';
import {type Mesh, findNearestPosition} from '../../geometry/mesh';
import {poseAccessory, poseOnSupports} from '../../geometry/pose';
import {sampleSectors} from '../../geometry/sectors';
import {transformGroup, transformMesh} from '../../geometry/transform';
import {createCrosswiseHalf, createSlice, createWhole} from '../../parts/body';
import type {Flesh} from '../../parts/cutFace';
import {getRindCoverage} from '../../parts/rind';
import {createSeed} from '../../parts/seed';
import {GREEN_STEM, createStem} from '../../parts/stem';
import {addToyFace} from '../../parts/toyFace';
import {distortGroup} from '../../parts/variation';
import type {Style} from '../../style';

const FLESH_PALETTE = {
    flesh: {realistic: 0xd8e6b0, toy: 0xdcf5a8},
    gel: {realistic: 0xb0c878, toy: 0xa4dc68},
    rind: {realistic: 0x86b23c, toy: 0xb8e878},
    skin: {realistic: 0x1e4412, toy: 0x2c9c38},
};
const GOURD = {
    profile: {
        realistic: [
            [0, -2.3],
            [0.28, -2.18],
            [0.48, -1.75],
            [0.54, -0.8],
            [0.54, 0.4],
            [0.51, 1.4],
            [0.41, 1.98],
            [0.2, 2.24],
            [0, 2.28],
        ],
        toy: [
            [0, -1.65],
            [0.36, -1.52],
            [0.55, -1.1],
            [0.58, 0],
            [0.55, 1.1],
            [0.36, 1.52],
            [0, 1.65],
        ],
    },
    resolution: [340, 640],
    color: {realistic: 0x2c5a18, toy: 0x2c9c38},
    stripeColor: {realistic: 0xa2b852, toy: 0x8cd850},
    palette: {dark: 0x173a10, light: 0x467622, fleck: 0x6c983a},
    ribs: {count: 10, depth: 0.035},
    stripes: {
        width: 0.13,
        opacity: [
            [0, 1],
            [0.2, 0.65],
            [0.5, 0.22],
            [1, 0.08],
        ],
    },
    flecks: {frequency: 26, radius: 0.36},
    roughness: 0.33,
} as const;
const WARTS = {
    realistic: {count: 220, radius: 0.055, height: 0.025, tipColor: 0xc0d08c},
    toy: {count: 40, radius: 0.06, height: 0.035, tipColor: 0x8cdc58},
};
const STEM = {
    ...GREEN_STEM,
    path: {
        realistic: [
            [0, 0, 2.2],
            [0, 0, 2.38],
            [-0.05, 0, 2.52],
        ],
        toy: [
            [0, 0, 1.55],
            [0, 0, 1.75],
            [-0.1, 0, 1.95],
        ],
    },
    radius: 0.07,
} as const;
const SECTION = {
    skinThickness: {realistic: 0.006, toy: 0.06},
    septumWidth: {realistic: 0.17, toy: 0.08},
    septumOpacity: {realistic: 0.6, toy: 1},
};
const LOCULE_COUNT = 3;
const SEEDS_PER_LOCULE = {realistic: 6, toy: 3};
const SEED = {
    radii: {realistic: [0.02, 0.052, 0.004], toy: [0.04, 0.075, 0.02]},
    color: {realistic: 0xe8ecc0, toy: 0xfffbe0},
    material: 'wet',
} as const;
const BEND = {curvature: -0.15};
const WHOLE_POSE = {realistic: {rotation: [0, 61, 27]}, toy: {rotation: [0, 14, 0]}} as const;
const SLICE_POSES = {
    realistic: [
        {scale: 1.1, rotation: [50, 0, -8], position: [0.1, -1.38, 0]},
        {scale: [1.2, 1.08, 1], rotation: [0, 0, 30], position: [1.05, -2.2, 0]},
    ],
    toy: [
        {rotation: [72, 0, -8], position: [1.45, -0.3, 0]},
        {rotation: [60, 0, 6], position: [0.7, -0.9, 0]},
    ],
} as const;
const HALF_POSE = {scale: [1.08, 1.08, 0.95], rotation: [84, 0, 6], position: [1.25, -0.7, 0]} as const;
const SLICE_DISTORTION = {frequency: 1.1, amplitude: 0.022};
const FACE = {expression: 'smile', offset: [0.17, 0.3], size: 0.76, roll: -10} as const;

function createSeeds(style: Style, face: Mesh, sliceIndex: number): Mesh[] {
    const seed = createSeed(style.resolveValues(SEED));
    const seedCount = style.selectValue(SEEDS_PER_LOCULE);
    const getJitter = style.createJitter(sliceIndex);
    return Array.from({length: LOCULE_COUNT * seedCount}, (_, index) => {
        const loculeOffset = 0.1 + (0.8 * ((index % seedCount) + 0.5 + 0.5 * getJitter())) / seedCount;
        const turns = (Math.floor(index / seedCount) + loculeOffset) / LOCULE_COUNT;
        const site = createRadialDirection(turns * TAU).multiplyScalar(0.235 + 0.045 * getJitter());
        return transformMesh(seed, {
            scale: 1 + 0.5 * getJitter(),
            rotation: [0, 0, turns * 360 + 90 + 24 * getJitter()],
            position: findNearestPosition(face, site).toArray(),
        });
    });
}

function createFlesh(style: Style, sliceIndex: number): Flesh {
    const palette = style.resolveValues(FLESH_PALETTE);
    const {skinThickness, septumWidth, septumOpacity} = style.resolveValues(SECTION);
    return {
        createDetails: face => createSeeds(style, face, sliceIndex),
        shadeFace: ({position, u, v, depth}) => {
            const grain = style.sampleNoise(position, {frequency: 22, octaves: 3});
            const patch = style.sampleNoise(position.clone().setZ(sliceIndex), {frequency: 4, octaves: 3});
            const {offset, edgeDistance} = sampleSectors(u + 0.02 * patch, v, {count: LOCULE_COUNT});
            const septum = evaluateSmoothstep(septumWidth, 0.015, edgeDistance + 0.03 * grain) * septumOpacity;
            const gel = evaluateSmoothstep(0.66, 0.58, v + 0.4 * offset ** 2 + 0.07 * patch) * (1 - septum);
            return {
                color: blendColors(
                    palette.flesh,
                    [palette.gel, 0.9 * gel + 0.22 * grain + 0.2 * patch],
                    [palette.rind, evaluateGaussian(depth, 0.075) * (1 + 0.3 * grain)],
                    [palette.skin, getRindCoverage(depth, skinThickness)],
                ),
                roughness: 0.2 - 0.12 * gel,
                height: 0.0012 * grain + (0.005 * patch - 0.003) * gel,
            };
        },
    };
}

export default function buildCucumber(style: Style): Mesh[] {
    const body = createGourdBody(style, style.resolveValues(GOURD));
    const fruit = createWhole(addWarts(style, body, style.selectValue(WARTS)));
    const whole = [fruit, createStem(style, style.resolveValues(STEM))].map(mesh => bendAxis(mesh, BEND));
    const support = style.isToy
        ? []
        : poseAccessory(createCrosswiseHalf(style, body, createFlesh(style, -1)), HALF_POSE);
    const slices = style.selectValue(SLICE_POSES).flatMap((pose, index) => {
        const slice = createSlice(style, body, {...createFlesh(style, index), thickness: 0.14});
        const turnedSlice = transformGroup(slice, {rotation: [0, 0, 50 * style.realism]});
        return poseAccessory(distortGroup(style, turnedSlice, SLICE_DISTORTION, index), pose);
    });
    return [
        ...addToyFace(style, poseOnSupports(whole, support, style.selectValue(WHOLE_POSE)), FACE),
        ...support,
        ...slices,
    ];
}
