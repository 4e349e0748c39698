import {type Sheath, createSheath} from '../../builders/sheath';
import {blendColors} from '../../geometry/color';
import {drapeOnFloor} from '../../geometry/drape';
import {type Tuple3, getFractionalPart, mixValues, evaluateSmoothstep, createVector} from '../../geometry/math';
import {type Mesh, type Shader, mergeMeshes} from '../../geometry/mesh';
import {warpPosition} from '../../geometry/noise';
import {poseAccessory, poseGroup} from '../../geometry/pose';
import {mixSpines} from '../../geometry/spine';
import {deformMesh, transformMesh} from '../../geometry/transform';
import {createWhole} from '../../parts/body';
import {GREEN_STEM, createStem, createTube} from '../../parts/stem';
import {addToyFace} from '../../parts/toyFace';
import type {Style} from '../../style';

const PALETTE = {
    kernel: {realistic: 0xf4c420, toy: 0xffc010},
    paleKernel: 0xf8e070,
    crevice: {realistic: 0xe4a818, toy: 0xf09a08},
};
const PROFILE = [
    [0, 0.1],
    [0.36, 0.2],
    [0.47, 0.7],
    [0.48, 1.6],
    [0.44, 2.5],
    [0.34, 3.15],
    [0.18, 3.45],
    [0, 3.5],
] as const;
const KERNELS = {
    rowCount: {realistic: 18, toy: 12},
    countPerRow: {realistic: 32, toy: 12},
    height: {realistic: 0.042, toy: 0.05},
};
const HUSK: Sheath = {
    colors: {
        realistic: [
            [0, 0xe0e4a8],
            [0.3, 0xbcd474],
            [0.72, 0x94bc50],
            [0.88, 0xb0c064],
            [1, 0xd0b478],
        ],
        toy: [
            [0, 0x7cd040],
            [0.8, 0x34a838],
        ],
    },
    streakColor: 0x5c8c30,
    marginColor: {realistic: 0xdce4a4, toy: 0x6ccc40},
    outline: [
        [0, 0.3],
        [0.25, 0.95],
        [0.5, 1],
        [0.8, 0.55],
        [1, 0.05],
    ],
    halfThickness: {realistic: 0, toy: 0.05},
    fiberHeight: 0.008,
    waviness: 0.13,
    mottling: 0.1,
    material: 'papery',
    resolution: [170, 150],
};
const HUSK_SPINES = {
    closed: [
        [0.1, -0.05],
        [0.48, 0.25],
        [0.58, 0.9],
        [0.6, 1.6],
        [0.62, 2.2],
        [0.7, 2.75],
    ],
    peeled: [
        [0.12, -0.1],
        [0.55, 0.22],
        [0.7, 0.85],
        [0.92, 1.45],
        [1.35, 1.75],
        [1.8, 1.5],
    ],
} as const;
const HUSK_LAYER_SPACING = 0.016;
/** From the innermost husk to the outermost. */
const HUSKS = {
    realistic: [
        {azimuth: -6, peel: 0, lengthScale: 0.55},
        {azimuth: 170, peel: 0, lengthScale: 1.1},
        {azimuth: -104, peel: 0.04, lengthScale: 1},
        {azimuth: 104, peel: 0.1, lengthScale: 1.05},
        {azimuth: -128, peel: 0.4, lengthScale: 1.2},
        {azimuth: 48, peel: 0.3, lengthScale: 0.7},
        {azimuth: -78, peel: 0.85, lengthScale: 0.85},
        {azimuth: 72, peel: 0.75, lengthScale: 0.9},
    ],
    toy: [
        {azimuth: 180, peel: 0.05, lengthScale: 0.9},
        {azimuth: -84, peel: 0.45, lengthScale: 1},
        {azimuth: 84, peel: 0.45, lengthScale: 1},
        {azimuth: -26, peel: 0.25, lengthScale: 0.5},
        {azimuth: 28, peel: 0.35, lengthScale: 0.48},
    ],
};
const SHANK = {
    path: [
        [0, 0, 0.2],
        [0, 0, -0.1],
        [0.02, 0, -0.36],
    ],
    radius: 0.12,
} as const;

const CLOSED_HUSK: Sheath = {
    ...HUSK,
    outline: [
        [0, 0.7],
        [0.3, 1],
        [0.8, 0.8],
        [1, 0.7],
    ],
    waviness: 0.04,
    fiberHeight: 0.006,
};
const CLOSED_HUSK_AZIMUTHS = [0, 130, 250, 60, 190, 310];
const CLOSED_HUSK_SPINE = [
    [0.1, -0.05],
    [0.42, 0.3],
    [0.5, 1.3],
    [0.43, 2.5],
    [0.24, 3.2],
    [0.1, 3.52],
    [0.05, 3.72],
] as const;
const CLOSED_EAR_POSE = {scale: 0.88, rotation: [0, 90, -58], position: [0.95, 1.75, 0]} as const;
const SILK = {
    count: 420,
    radius: 0.0028,
    color: 0xfcfcc8,
    tipColor: 0xf4cc80,
    smoothing: 0,
    resolution: [5, 36],
} as const;
const TOY_FACE_CENTER = createVector(0, -0.47, 2.05);
const POSE = {
    realistic: {scale: [1, 1, 1.08], rotation: [0, 56, 14], position: [0, 0, 0.24]},
    toy: {scale: [1.45, 1.3, 0.92], rotation: [-8, 10, 0]},
} as const;
const FACE = {expression: 'laugh', size: 0.8, offset: [0.03, 0.2], roll: -10} as const;

function createKernelShader(style: Style): Shader {
    const palette = style.resolveValues(PALETTE);
    const {rowCount, countPerRow, height} = style.resolveValues(KERNELS);
    return ({position, u, v}) => {
        const rowPhase =
            u * rowCount + (0.28 + 0.5 * v ** 6) * style.sampleNoise(position, {frequency: 1.1, octaves: 3});
        const rowIndex = (Math.floor(rowPhase) + rowCount) % rowCount;
        const kernelPhase =
            v * countPerRow + 0.9 * style.sampleNoise(createVector(rowIndex, v), {frequency: 3, octaves: 2});
        const tone = style.sampleNoise(createVector(rowIndex, Math.floor(kernelPhase)), {frequency: 3.3});
        const dome =
            (1 - Math.abs(2 * getFractionalPart(rowPhase) - 1) ** 3) *
            (1 - Math.abs(2 * getFractionalPart(kernelPhase) - 1) ** 2.6 * 0.7);
        const faceWeight = style.isToy ? evaluateSmoothstep(0.56, 0.4, position.distanceTo(TOY_FACE_CENTER)) : 0;
        const crown = mixValues(dome, 0.9, faceWeight);
        return {
            color: blendColors(
                palette.crevice,
                [palette.kernel, evaluateSmoothstep(0.05, 0.6, crown)],
                [palette.paleKernel, style.realism * crown ** 3 * (0.35 + 0.7 * tone + evaluateSmoothstep(0.75, 1, v))],
            ),
            roughness: 0.26,
            height: height * (crown * (1 + 0.25 * tone) - 0.5),
        };
    };
}

function createHusks(style: Style): Mesh[] {
    return style.selectValue(HUSKS).map(({azimuth, peel, lengthScale}, seed) => {
        const spine = mixSpines(HUSK_SPINES.closed, HUSK_SPINES.peeled, peel);
        const husk = createSheath(style, HUSK, {spine, azimuth, seed, width: 1.05, cup: [1.9, 1.2]});
        const layerScale = 1 + HUSK_LAYER_SPACING * style.realism * seed;
        return deformMesh(transformMesh(husk, {scale: [layerScale, layerScale, lengthScale]}), point => {
            const amplitude = 0.09 * style.realism * evaluateSmoothstep(0.55, 1.2, Math.hypot(point.x, point.y));
            return warpPosition(point, {frequency: 0.9, octaves: 2, amplitude});
        });
    });
}

/** Returns threads that leave the ear's tip and hang toward +X, which the pose turns to the floor. */
function createSilk(style: Style): Mesh {
    const getJitter = style.createJitter(1);
    const threads = Array.from({length: SILK.count}, () => {
        const [x, y, length] = [0.03 * getJitter(), 0.03 * getJitter(), 0.48 + 0.26 * getJitter()];
        const path = [0, 0.25, 0.5, 0.75, 1].map((t): Tuple3 => [
            x + 0.8 * length * t ** 2.5 + 0.05 * t * getJitter(),
            y * (1 + 8 * t * t) + 0.05 * t * (Math.sin(7 * t) + 2.4 * getJitter()),
            3.55 + length * Math.sin(1.7 * t) + 0.06 * t * getJitter(),
        ]);
        return createTube({...SILK, path});
    });
    return {...mergeMeshes(threads), material: 'hair'};
}

function createClosedEar(style: Style): Mesh[] {
    return CLOSED_HUSK_AZIMUTHS.map((azimuth, seed) => {
        const husk = createSheath(style, CLOSED_HUSK, {spine: CLOSED_HUSK_SPINE, azimuth, seed, width: 1.7});
        const radialScale = 1 + 0.035 * seed;
        return transformMesh(husk, {scale: [radialScale, radialScale, 1]});
    });
}

export default function buildCorn(style: Style): Mesh[] {
    const cob = createWhole({
        profile: PROFILE,
        resolution: [480, 720],
        material: 'peel',
        shadeSkin: createKernelShader(style),
    });
    const shank = createStem(style, {...SHANK, ...GREEN_STEM});
    const ear = [cob, ...createHusks(style), shank];
    if (style.isToy) {
        return addToyFace(style, poseGroup(ear, POSE.toy), FACE);
    }
    const closedEar = [...createClosedEar(style), createSilk(style), shank];
    return [...drapeOnFloor(ear, POSE.realistic), ...poseAccessory(closedEar, CLOSED_EAR_POSE)];
}
