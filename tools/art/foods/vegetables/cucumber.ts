import {addWarts, createGourdBody} from '../../builders/gourd';
import {bendAxis} from '../../geometry/axisBend';
import {blendColors} from '../../geometry/color';
import {TAU, evaluateGaussian, smoothstep, vec3} from '../../geometry/math';
import {type Mesh, findNearestPosition} from '../../geometry/mesh';
import {poseAccessory, poseGroup} from '../../geometry/pose';
import {sampleSectors} from '../../geometry/sectors';
import {transformMesh} from '../../geometry/transform';
import {createSlice, createWhole} from '../../parts/body';
import type {Flesh} from '../../parts/cutFace';
import {createSeed} from '../../parts/seed';
import {GREEN_STEM, createStem} from '../../parts/stem';
import {addToyFace} from '../../parts/toyFace';
import type {Style} from '../../style';

const FLESH_PALETTE = {
    flesh: {realistic: 0xdceab0, toy: 0xdcf5a8},
    gel: {realistic: 0xb8cc78, toy: 0xa4dc68},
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
    realistic: {count: 230, radius: 0.055, height: 0.026, tipColor: 0xc0d08c},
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
const LOCULE_COUNT = 3;
const SEEDS_PER_LOCULE = {realistic: 6, toy: 3};
const SEED = {
    radii: {realistic: [0.022, 0.062, 0.007], toy: [0.04, 0.075, 0.02]},
    color: {realistic: 0xecf0c4, toy: 0xfffbe0},
    material: 'wet',
} as const;
const BEND = {curvature: -0.15};
const WHOLE_POSE = {realistic: {rotation: [0, 56, 14]}, toy: {rotation: [0, 14, 0]}} as const;
const SLICE_POSES = {
    realistic: [
        {scale: 1.25, rotation: [62, 0, -10], position: [1.2, -0.5, 0]},
        {scale: 1.25, rotation: [47, 0, -5], position: [0.35, -1.05, 0]},
    ],
    toy: [
        {rotation: [72, 0, -8], position: [1.45, -0.3, 0]},
        {rotation: [60, 0, 6], position: [0.7, -0.9, 0]},
    ],
} as const;
const FACE = {expression: 'smile', offset: [0.17, 0.3], size: 0.76, roll: -10} as const;

function createSeeds(style: Style, face: Mesh): Mesh[] {
    const seed = createSeed(style.resolveValues(SEED));
    const seedCount = style.selectValue(SEEDS_PER_LOCULE);
    const getJitter = style.createJitter(3);
    return Array.from({length: LOCULE_COUNT * seedCount}, (_, index) => {
        const loculeOffset = 0.1 + (0.8 * ((index % seedCount) + 0.5 + 0.2 * getJitter())) / seedCount;
        const turns = (Math.floor(index / seedCount) + loculeOffset) / LOCULE_COUNT;
        const site = vec3(Math.cos(turns * TAU), Math.sin(turns * TAU)).multiplyScalar(0.235 + 0.025 * getJitter());
        return transformMesh(seed, {
            scale: 1 + 0.2 * getJitter(),
            rotation: [0, 0, turns * 360 + 90 + 14 * getJitter()],
            position: findNearestPosition(face, site).toArray(),
        });
    });
}

function createFlesh(style: Style): Flesh {
    const palette = style.resolveValues(FLESH_PALETTE);
    const skinThickness = style.selectValue({realistic: 0.012, toy: 0.06});
    return {
        createDetails: face => createSeeds(style, face),
        shadeFace: ({position, u, v, depth}) => {
            const grain = style.sampleNoise(position, {frequency: 22, octaves: 3});
            const {offset, edgeDistance} = sampleSectors(u, v, {count: LOCULE_COUNT});
            const gel = smoothstep(0.66, 0.58, v + 0.4 * offset ** 2) * smoothstep(0.015, 0.08, edgeDistance);
            return {
                color: blendColors(
                    palette.flesh,
                    [palette.gel, 0.9 * gel + 0.18 * grain],
                    [palette.rind, evaluateGaussian(depth, 0.075) * (1 + 0.3 * grain)],
                    [palette.skin, smoothstep(skinThickness + 0.012, skinThickness, depth)],
                ),
                roughness: 0.3 - 0.16 * gel,
                height: 0.001 * grain - 0.003 * gel,
            };
        },
    };
}

export default function buildCucumber(style: Style): Mesh[] {
    const body = createGourdBody(style, style.resolveValues(GOURD));
    const fruit = createWhole(addWarts(style, body, style.selectValue(WARTS)));
    const whole = [fruit, createStem(style, style.resolveValues(STEM))].map(mesh => bendAxis(mesh, BEND));
    const slice = createSlice(style, body, {...createFlesh(style), thickness: 0.14});
    return [
        ...addToyFace(style, poseGroup(whole, style.selectValue(WHOLE_POSE)), FACE),
        ...style.selectValue(SLICE_POSES).flatMap(pose => poseAccessory(slice, pose)),
    ];
}
