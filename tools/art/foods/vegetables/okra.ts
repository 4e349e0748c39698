import {type Pod, createPod} from '../../builders/pod';
import {blendColors} from '../../geometry/color';
import {TAU, evaluateSmoothstep, createVector} from '../../geometry/math';
import type {Mesh} from '../../geometry/mesh';
import {createPile} from '../../geometry/pile';
import {poseGroup} from '../../geometry/pose';
import {transformMesh} from '../../geometry/transform';
import {type Body, createSlice} from '../../parts/body';
import {createHairs} from '../../parts/hairs';
import {createSeed} from '../../parts/seed';
import {addToyFace} from '../../parts/toyFace';
import type {Style} from '../../style';

const PALETTE = {
    skin: {realistic: 0x58982c, toy: 0x40b038},
    flesh: {realistic: 0xd4e4a4, toy: 0xdcf4a4},
    chamber: {realistic: 0xb0c878, toy: 0x8cc850},
    seed: 0xf6f2d8,
};
const RIDGE_COUNT = 5;
const OKRA: Pod = {
    colors: {
        realistic: [
            [0, 0x98bc50],
            [0.15, 0x78b038],
            [1, 0x68a430],
        ],
        toy: [
            [0, 0x78d040],
            [1, 0x38a838],
        ],
    },
    patchColor: 0x488428,
    radius: {realistic: 0.38, toy: 0.56},
    taper: [
        [0, 0.75],
        [0.1, 0.95],
        [0.35, 1],
        [0.7, 0.72],
        [0.92, 0.26],
        [1, 0.09],
    ],
    depthRatio: 1,
    sutureColor: 0xa0cc5c,
    sutureCount: RIDGE_COUNT,
    getSectionScale: u => getRidgeScale(u + 0.1),
    unevenness: 0.03,
    material: 'satin',
    roughness: 0.52,
    cap: {
        radius: {realistic: 0.34, toy: 0.48},
        length: {realistic: 0.2, toy: 0.24},
        stemRadius: {realistic: 0.075, toy: 0.11},
        stemLength: 0.45,
    },
};
const POD_PATH = [
    [0, 0, 3],
    [-0.04, 0, 1.9],
    [0.02, 0, 0.9],
    [0.3, 0, 0],
] as const;
const POD_POSES = {
    realistic: [{rotation: [0, -86, -28], position: [3.1, 0.3, 0], isAccessory: true}, {rotation: [0, 64, 28]}],
    toy: [{rotation: [-10, 14, 0]}, {scale: 0.88, rotation: [-10, -18, 0], position: [-0.15, 0.9, 0]}],
} as const;
const SLICE_PROFILE = [
    [1, -1],
    [1, 0],
    [1, 1],
] as const;
const SLICE_POSES = {
    realistic: [
        {scale: 0.45, rotation: [48, 0, -10], position: [1.45, -0.35, 0]},
        {scale: [0.4, 0.43, 0.4], rotation: [14, 0, 0], position: [2.25, -0.9, 0]},
    ],
    toy: [{scale: 0.72, rotation: [64, 0, -10], position: [1.45, -0.6, 0]}],
} as const;
const FUZZ = {count: 14000, length: 0.022, radius: 0.001, color: 0xf4f8e0};
const CHAMBER_DISTANCE = 0.5;
const FACE = {expression: 'smile', size: 0.58, offset: [0, 0.42], blushColor: 0xff9a86} as const;

/** Returns the radius of a pentagon with concave sides, whose first corner is at `turns` = 0. */
function getRidgeScale(turns: number): number {
    return 1.04 - 0.26 * Math.hypot(Math.sin(turns * RIDGE_COUNT * Math.PI), 0.14);
}

function createStarSlice(style: Style): Mesh[] {
    const palette = style.resolveValues(PALETTE);
    const chamberCenters = Array.from({length: RIDGE_COUNT}, (_, index) =>
        createVector(CHAMBER_DISTANCE).applyAxisAngle(createVector(0, 0, 1), (index * TAU) / RIDGE_COUNT),
    );
    const seed = createSeed({radii: [0.155, 0.155, 0.12], color: palette.seed, taper: 0});
    const getJitter = style.createJitter(1);
    const body: Body = {
        profile: SLICE_PROFILE,
        resolution: [400, 40],
        getSectionScale: getRidgeScale,
        material: 'satin',
        shadeSkin: () => ({color: palette.skin}),
    };
    return createSlice(style, body, {
        thickness: 0.55,
        shadeFace: ({position, depth}) => {
            const grain = style.sampleNoise(position, {frequency: 6, octaves: 3});
            const distance = Math.min(...chamberCenters.map(center => center.distanceTo(position)));
            const chamber = evaluateSmoothstep(0.25, 0.2, distance + 0.03 * grain - 0.035 * style.realism);
            return {
                color: blendColors(
                    palette.flesh,
                    [palette.skin, evaluateSmoothstep(0.16, 0.03, depth) + 0.15 * grain],
                    [palette.chamber, chamber],
                ),
                height: 0.004 * grain - (0.1 + 0.12 * style.realism) * chamber,
            };
        },
        createDetails: () =>
            chamberCenters.map(({x, y}) =>
                transformMesh(seed, {
                    scale: [1 + 0.25 * getJitter(), 1 + 0.25 * getJitter(), 1],
                    position: [0.9 * x, 0.9 * y, -0.02 - 0.08 * style.realism],
                }),
            ),
    });
}

function createPods(style: Style): Mesh[] {
    if (style.isToy) {
        const [frontPose, backPose] = POD_POSES.toy;
        const pod = createPod(style, OKRA, POD_PATH);
        return [...poseGroup(addToyFace(style, pod, FACE), frontPose), ...poseGroup(pod, backPose)];
    }
    return createPile(POD_POSES.realistic, (_pose, seed) => {
        const pod = createPod(style, OKRA, POD_PATH, seed);
        return [...pod, createHairs(pod[0], FUZZ)];
    });
}

export default function buildOkra(style: Style): Mesh[] {
    const slice = createStarSlice(style);
    return [...createPods(style), ...style.selectValue(SLICE_POSES).flatMap(pose => poseGroup(slice, pose))];
}
