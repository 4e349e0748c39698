import {type Sheath, createSheath} from '../../builders/sheath';
import {blendColors} from '../../geometry/color';
import {createEllipsoid} from '../../geometry/lathe';
import {createVector, evaluateSmoothstep} from '../../geometry/math';
import {type Mesh, shadeMesh} from '../../geometry/mesh';
import {sampleCells} from '../../geometry/noise';
import {poseAccessory, poseGroup} from '../../geometry/pose';
import {deformMesh, transformGroup, transformMesh} from '../../geometry/transform';
import {createCalyx} from '../../parts/calyx';
import {GREEN_STEM, createStem, createTube} from '../../parts/stem';
import {addToyFace} from '../../parts/toyFace';
import {distortGroup} from '../../parts/variation';
import type {Style} from '../../style';

const PALETTE = {
    pea: {realistic: 0x84b030, toy: 0x94dc3c},
    palePea: 0xacc858,
    pod: 0x6c9c28,
    lining: 0xd0e098,
};
/** The colors are the toy's; shadeValves replaces them in the realistic style. */
const VALVE: Sheath = {
    colors: [
        [0, 0x38a83a],
        [1, 0x2c9c38],
    ],
    streakColor: 0x86b444,
    marginColor: 0x4cbc40,
    outline: [
        [0, 1],
        [1, 1],
    ],
    halfThickness: {realistic: 0.02, toy: 0.06},
    fiberHeight: 0.0005,
    waviness: 0.02,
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
const OPEN_SHELL = {width: {realistic: 1.25, toy: 2.3}, azimuth: 180};
const ROW = {
    count: {realistic: 8, toy: 3},
    spacing: {realistic: 0.37, toy: 0.84},
    radius: {realistic: 0.26, toy: 0.48},
};
/** The stalk that joins a pea to the pod's seam. */
const FUNICLE = {radius: 0.04, tipRadius: 0.016, color: 0xb4d470, tipColor: 0xa8cc64};
const CALYX = {
    count: 5,
    length: 0.5,
    width: {realistic: 0.19, toy: 0.3},
    lift: {realistic: -42, toy: -25},
    bend: 0.6,
    irregularity: 0.4,
    veinCount: 0,
    palette: {dark: 0x7ca038, light: 0xb0c468, vein: 0xc0d088},
};
const STEM = {
    path: [
        [0, 0, 1.7],
        [0, 0, 1.95],
        [-0.16, 0, 2.16],
    ],
    radius: {realistic: 0.035, toy: 0.07},
} as const;
const POD_CURVATURE = 0.11;
/** Turns the opening upward, toward the light. */
const POD_ROLL = {realistic: {rotation: [0, 0, 20]}, toy: {}} as const;
const DISTORTION = {frequency: 0.8, octaves: 2, amplitude: 0.025};
const POD_POSE = {realistic: {rotation: [0, -74, -26]}, toy: {rotation: [-22, -54, 0]}} as const;
const CLOSED_SHELL = {width: 2.46, azimuth: -90};
const CLOSED_POD_POSE = {scale: [0.85, 0.55, 0.92], rotation: [-52, -90, 68], position: [0.1, 1, 0]} as const;
const LOOSE_PEA_POSITIONS = {
    realistic: [
        [-0.15, -1.2, 0],
        [-1.05, -1.3, 0],
        [-0.55, -1.9, 0],
        [0.55, -2, 0],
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
    return shadeMesh(sphere, 'berry', ({normal}) => {
        const point = normal.clone().addScalar(3 * seed);
        const patch = style.sampleNoise(point, {frequency: 0.8, octaves: 4});
        return {
            color: blendColors(palette.pea, [palette.palePea, 0.35 * (style.realism + tone) + 0.45 * patch]),
            roughness: 0.33 + 0.08 * patch,
            height: radius * (0.05 * style.sampleNoise(point, {frequency: 0.65}) + 0.008 * patch),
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

/** Colors realistic `valves` with a net of fine veins and a paler lining. */
function shadeValves(style: Style, valves: Mesh): Mesh {
    return shadeMesh(valves, 'berry', ({position, normal, u}) => {
        const patch = style.sampleNoise(position, {frequency: 2, octaves: 6});
        const vein = evaluateSmoothstep(0.14, 0, sampleCells(position, {frequency: 11}).edge);
        const isLining = normal.x * position.x + normal.y * position.y < 0;
        const margin = evaluateSmoothstep(0.14, 0.04, Math.min(u, 1 - u));
        return {
            color: blendColors(PALETTE.pod, [
                PALETTE.lining,
                (isLining ? 0.6 : 0.15) + 0.18 * patch + 0.1 * vein + 0.5 * margin,
            ]),
            roughness: 0.32,
            height: 0.0008 * vein + 0.002 * patch,
        };
    });
}

function createShell(style: Style, {width, azimuth}: {width: number; azimuth: number}): Mesh[] {
    const spine = style.selectValue(SHELL_PROFILE);
    const valves = createSheath(style, VALVE, {spine, width, azimuth, seed: 1});
    const calyx = transformMesh(createCalyx(style, style.resolveValues(CALYX)), {position: [0, 0, 1.8]});
    const stem = createStem(style, {...style.resolveValues(STEM), ...GREEN_STEM});
    return [style.isToy ? valves : shadeValves(style, valves), calyx, stem].map(mesh =>
        deformMesh(mesh, point => point.setX(point.x + getPodOffset(point.z))),
    );
}

export default function buildPeas(style: Style): Mesh[] {
    const parts = [...createPeaRow(style), ...createShell(style, style.resolveValues(OPEN_SHELL))];
    const pod = transformGroup(distortGroup(style, parts, DISTORTION), style.selectValue(POD_ROLL));
    const openPod = poseGroup(pod, style.selectValue(POD_POSE)).flatMap((mesh, index) =>
        index < EXPRESSIONS.length ? addToyFace(style, [mesh], {...FACE, expression: EXPRESSIONS[index]}) : mesh,
    );
    const loosePeas = style
        .selectValue(LOOSE_PEA_POSITIONS)
        .flatMap((position, seed) =>
            poseGroup([createPea(style, style.selectValue(LOOSE_PEA_RADIUS), seed)], {position}),
        );
    const closedPod = style.isToy ? [] : poseAccessory(createShell(style, CLOSED_SHELL), CLOSED_POD_POSE);
    return [...openPod, ...closedPod, ...loosePeas];
}
