import {type Pod, createPod} from '../../builders/pod';
import {type Sheath, createSheath} from '../../builders/sheath';
import {blendColors} from '../../geometry/color';
import {createEllipsoid} from '../../geometry/lathe';
import {createVector} from '../../geometry/math';
import {type Mesh, shadeMesh} from '../../geometry/mesh';
import {poseAccessory, poseGroup} from '../../geometry/pose';
import {deformMesh, transformGroup, transformMesh} from '../../geometry/transform';
import {createCalyx} from '../../parts/calyx';
import {GREEN_STEM, createStem, createTube} from '../../parts/stem';
import {addToyFace} from '../../parts/toyFace';
import type {Style} from '../../style';

const PALETTE = {
    pea: {realistic: 0x84bc34, toy: 0x94dc3c},
    palePea: 0xa8cc58,
};
const VALVE: Sheath = {
    colors: {
        realistic: [
            [0, 0x94c048],
            [0.3, 0x84b83c],
            [1, 0x84b438],
        ],
        toy: [
            [0, 0x38a83a],
            [1, 0x2c9c38],
        ],
    },
    streakColor: 0x86b444,
    marginColor: {realistic: 0xb4d474, toy: 0x4cbc40},
    outline: [
        [0, 1],
        [1, 1],
    ],
    halfThickness: {realistic: 0.02, toy: 0.06},
    fiberHeight: 0.0005,
    waviness: 0.05,
    mottling: 0.3,
    material: 'waxy',
    resolution: [160, 320],
};
/** The shell is part of the surface of revolution of this [radius, z] profile. */
const SHELL_PROFILE = {
    realistic: [
        [0.01, -1.85],
        [0.2, -1.55],
        [0.35, -1],
        [0.39, 0],
        [0.35, 1],
        [0.2, 1.52],
        [0.03, 1.75],
    ],
    toy: [
        [0.02, -1.85],
        [0.32, -1.5],
        [0.56, -0.85],
        [0.62, 0],
        [0.56, 0.85],
        [0.32, 1.48],
        [0.04, 1.75],
    ],
} as const;
const SHELL_WIDTH = {realistic: 1.42, toy: 2.3};
const ROW = {
    count: {realistic: 7, toy: 3},
    spacing: {realistic: 0.405, toy: 0.84},
    radius: {realistic: 0.25, toy: 0.48},
};
/** The stalk that joins a pea to the pod's seam. */
const FUNICLE = {radius: 0.06, tipRadius: 0.016, color: 0xb4d470, tipColor: 0xa8cc64};
const CALYX = {count: 5, length: 0.5, width: {realistic: 0.19, toy: 0.3}, lift: -25, bend: 0.6};
const STEM = {
    path: [
        [0, 0, 1.7],
        [0, 0, 1.95],
        [-0.16, 0, 2.16],
    ],
    radius: {realistic: 0.035, toy: 0.07},
} as const;
const POD_CURVATURE = 0.11;
const POD_POSE = {realistic: {rotation: [0, -68, -30]}, toy: {rotation: [-22, -54, 0]}} as const;
const CLOSED_POD: Pod = {
    colors: VALVE.colors,
    patchColor: 0x4c8c20,
    radius: {realistic: 0.34, toy: 0.34},
    taper: [
        [0, 0.12],
        [0.12, 0.75],
        [0.4, 1],
        [0.85, 0.85],
        [1, 0.06],
    ],
    depthRatio: 0.78,
    seeds: {count: 7, range: [0.1, 0.92], constriction: 0.07},
    sutureColor: 0xa0c858,
    unevenness: 0.035,
    material: 'waxy',
    roughness: 0.34,
    cap: {radius: 0.13, length: 0.12, stemRadius: 0.03, stemLength: 0.3},
};
const CLOSED_POD_PATH = [
    [-1.5, 0, 0.25],
    [0, 0, 0],
    [1.5, 0, 0.25],
] as const;
const CLOSED_POD_POSE = {scale: 1.05, rotation: [-70, 0, 56], position: [-0.2, 0.55, 0]} as const;
const LOOSE_PEA_POSITIONS = {
    realistic: [
        [0.2, -2, 0],
        [0.7, -1.6, 0],
        [-0.5, -1.9, 0],
    ],
    toy: [
        [-1.3, -0.4, 0],
        [-0.7, -0.85, 0],
    ],
} as const;
const LOOSE_PEA_RADIUS = {realistic: 0.22, toy: 0.28};
const EXPRESSIONS = ['joy', 'laugh', 'smile'] as const;
const FACE = {size: 0.46, blushColor: 0xff9a86};

function createPea(style: Style, radius: number, seed: number): Mesh {
    const palette = style.resolveValues(PALETTE);
    const tone = style.sampleNoise(createVector(seed), {frequency: 1.7});
    const sphere = createEllipsoid({radii: [radius * (1 + 0.14 * tone), radius, radius * 0.94], segmentCount: 150});
    return shadeMesh(sphere, 'waxy', ({normal}) => {
        const point = normal.clone().addScalar(3 * seed);
        const patch = style.sampleNoise(point, {frequency: 0.8, octaves: 4});
        return {
            color: blendColors(palette.pea, [palette.palePea, 0.35 * (style.realism + tone) + 0.45 * patch]),
            roughness: 0.4,
            height: radius * (0.075 * style.sampleNoise(point, {frequency: 0.65}) + 0.008 * patch),
        };
    });
}

function getPodOffset(z: number): number {
    return POD_CURVATURE * z * z;
}

function createPeaRow(style: Style): Mesh[] {
    const {count, spacing, radius} = style.resolveValues(ROW);
    const getJitter = style.createJitter(5);
    return Array.from({length: count}).flatMap((_, index) => {
        const z = (index - (count - 1) / 2) * spacing;
        const side = style.realism * (-1) ** index;
        const pea = createPea(style, radius * (1 - 0.11 * z * z + 0.1 * getJitter()), index);
        const funicle = createTube({
            ...FUNICLE,
            path: [
                [0.12, 0, 0],
                [0.28 - 0.04 * z * z, 0, 0.02],
                [0.37 - 0.075 * z * z, 0.03, 0.07 * getJitter()],
            ],
        });
        const x = getPodOffset(z) + 0.015 * side - 0.02 * style.realism;
        return transformGroup(style.isToy ? [pea] : [pea, funicle], {position: [x, -0.03, z]});
    });
}

function createShell(style: Style): Mesh[] {
    const spine = style.selectValue(SHELL_PROFILE);
    const valves = createSheath(style, VALVE, {spine, width: style.selectValue(SHELL_WIDTH), azimuth: 180, seed: 1});
    const calyx = transformMesh(createCalyx(style, style.resolveValues(CALYX)), {position: [0, 0, 1.8]});
    const stem = createStem(style, {...style.resolveValues(STEM), ...GREEN_STEM});
    return [valves, calyx, stem].map(mesh => deformMesh(mesh, point => point.setX(point.x + getPodOffset(point.z))));
}

export default function buildPeas(style: Style): Mesh[] {
    const pod = [...createPeaRow(style), ...createShell(style)];
    const openPod = poseGroup(pod, style.selectValue(POD_POSE)).flatMap((mesh, index) =>
        index < EXPRESSIONS.length ? addToyFace(style, [mesh], {...FACE, expression: EXPRESSIONS[index]}) : mesh,
    );
    const loosePeas = style
        .selectValue(LOOSE_PEA_POSITIONS)
        .flatMap((position, seed) =>
            poseGroup([createPea(style, style.selectValue(LOOSE_PEA_RADIUS), seed)], {position}),
        );
    const closedPod = style.isToy ? [] : poseAccessory(createPod(style, CLOSED_POD, CLOSED_POD_PATH), CLOSED_POD_POSE);
    return [...openPod, ...closedPod, ...loosePeas];
}
