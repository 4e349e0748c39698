import {blendColors} from '../../geometry/color';
import {TAU, type Tuple3, evaluateGaussian, mixValues, evaluateSmoothstep, createVector} from '../../geometry/math';
import {type Mesh, type Vertex, shadeMesh} from '../../geometry/mesh';
import {getStreakPosition, sampleCells} from '../../geometry/noise';
import {poseGroup} from '../../geometry/pose';
import {createPathCurve, createSweep} from '../../geometry/sweep';
import {transformGroup, transformMesh} from '../../geometry/transform';
import {createLeaf} from '../../parts/leaf';
import {createStem, createTube} from '../../parts/stem';
import {addToyFace} from '../../parts/toyFace';
import {distortGroup, offsetNoise} from '../../parts/variation';
import type {Style} from '../../style';

interface Pod {
    seedCount: number;
    /** The v beyond which the shell is broken off. */
    crackLevel?: number;
}

const PALETTE = {
    shell: {realistic: 0x9c7048, toy: 0xc48a4c},
    lightShell: 0xc4a480,
    darkShell: {realistic: 0x6a4426, toy: 0xa06c38},
    lining: 0xdcb888,
    pulp: {realistic: 0x7a3010, toy: 0xa04418},
    darkPulp: 0x3c1408,
    fiber: 0xcc9c5c,
    rachis: 0x5c9c30,
};
const PATH = [
    [-1.75, 0, 0.85],
    [-1.15, 0, 0.2],
    [0, 0, -0.15],
    [1.15, 0, 0.05],
    [1.85, 0, 0.6],
] as const;
const SHAPE = {
    radius: {realistic: 0.39, toy: 0.55},
    capLength: {realistic: 0.08, toy: 0.13},
};
const SHELL = {radiusRatio: 1, constrictionDepth: {realistic: 0.12, toy: 0.17}};
const PULP = {radiusRatio: 0.76, constrictionDepth: {realistic: 0.15, toy: 0.32}};
const FIBER_TURNS = {realistic: [0.02, 0.2, 0.62, 0.84], toy: []};
const FIBER_POINT_COUNT = 24;
const STEM = {
    path: [
        [-1.7, 0, 0.78],
        [-1.86, 0, 1.02],
        [-1.9, 0, 1.28],
    ],
    radius: {realistic: 0.036, toy: 0.08},
} as const;
const PODS = {
    realistic: [
        {seedCount: 5, pose: {rotation: [-60, 0, 30], position: [-0.1, 0.45, 0]}},
        {seedCount: 6, pose: {scale: 1.04, rotation: [-35, -12, 30], position: [-0.45, 2.05, 0]}},
        {seedCount: 5, crackLevel: 0.43, pose: {rotation: [-72, 0, 16], position: [0.35, -1.35, 0]}},
    ],
    toy: [
        {seedCount: 5, pose: {scale: [1.05, 0.85, 1.1], rotation: [0, 90, 0]}},
        {seedCount: 5, crackLevel: 0.19, pose: {scale: 0.92, rotation: [0, 42, 0], position: [0.1, 0.3, 0]}},
    ],
} as const;
const LEAF = {length: 2.1, pairCount: {realistic: 11, toy: 5}, rachisRadius: {realistic: 0.014, toy: 0.04}};
const LEAFLET = {length: 0.56, width: {realistic: 0.16, toy: 0.3}, roundness: 1, bend: 0.3};
const LEAF_POSES = {
    realistic: [{scale: 1.2, rotation: [14, 0, -8], position: [-1.5, -3.65, 0]}],
    toy: [
        {scale: 0.9, rotation: [74, 6, 0]},
        {scale: 0.72, rotation: [106, -166, 0]},
    ],
} as const;
const POD_DISTORTION = {frequency: 0.9, octaves: 2, amplitude: 0.06};
const LEAF_DISTORTION = {frequency: 0.55, octaves: 2, amplitude: 0.11};
const FACE = {expression: 'smile', offset: [-0.38, 0.05], size: 0.74} as const;

/** Returns 1 between two seeds and 0 over a seed. */
function getConstriction(style: Style, {seedCount}: Pod, v: number): number {
    const phase = v * seedCount + 0.3 * style.sampleNoise(createVector(v, seedCount), {frequency: 2});
    const depth = 1 + 0.8 * style.sampleNoise(createVector(seedCount, v), {frequency: 3});
    return depth * Math.cos(phase * Math.PI) ** 4 * evaluateSmoothstep(0.04, 0.14, Math.min(v, 1 - v));
}

function createPodSurface(style: Style, pod: Pod, layer: typeof SHELL): Mesh {
    const {radius, capLength} = style.resolveValues(SHAPE);
    const {radiusRatio, constrictionDepth} = style.resolveValues(layer);
    const getSectionScale = (_u: number, v: number): number =>
        radiusRatio - constrictionDepth * getConstriction(style, pod, v);
    return createSweep({path: PATH, radius, capLength, getSectionScale, resolution: [200, 560]});
}

/** Returns a positive value where the shell is broken off. A toy loses only the side that faces the camera. */
function getCrackDistance(style: Style, {crackLevel = 2}: Pod, {u, v}: Vertex): number {
    // The absolute value creases the noise, which gives the rim sharp points.
    const shard = Math.abs(style.sampleNoise(getStreakPosition(u, v, {axialScale: 0}), {frequency: 0.9, octaves: 3}));
    const axialDistance = v - crackLevel + 0.16 * shard;
    return style.isToy ? Math.min(axialDistance, 0.03 * (Math.cos(u * TAU) - 0.3)) : axialDistance;
}

function createShell(style: Style, pod: Pod): Mesh {
    const palette = style.resolveValues(PALETTE);
    const sinkDepth = 0.5 * style.selectValue(SHAPE.radius);
    return shadeMesh(createPodSurface(style, pod, SHELL), 'matte', vertex => {
        const {position, u, v} = vertex;
        const patch = style.sampleNoise(position.clone().addScalar(pod.seedCount), {frequency: 1.5, octaves: 4});
        const grain = style.sampleNoise(position, {frequency: 26, octaves: 2});
        const seam = style.realism * evaluateGaussian(Math.cos(u * TAU), 0.05);
        const scuff = evaluateSmoothstep(0.25, 0.5, style.sampleNoise(position, {frequency: 3, octaves: 5}));
        const fissure =
            evaluateSmoothstep(0.03, 0, sampleCells(position, {frequency: 2.2}).edge + 0.012 * grain) *
            evaluateSmoothstep(0.05, 0.3, patch);
        const crackDistance = getCrackDistance(style, pod, vertex);
        return {
            color: blendColors(
                palette.shell,
                [palette.lightShell, 0.9 * patch + 0.45 * grain],
                [
                    palette.darkShell,
                    0.35 * (getConstriction(style, pod, v) + seam + scuff - patch - grain) +
                        fissure +
                        0.7 * style.sampleSpots(position, {frequency: 12, radius: 0.22}),
                ],
                [palette.lining, evaluateSmoothstep(-0.004, 0, crackDistance)],
            ),
            roughness: 0.72,
            // Beyond the crack, the shell sinks out of sight inside the pulp.
            height:
                0.014 * patch +
                0.0025 * grain +
                0.008 * (seam - fissure) -
                sinkDepth * evaluateSmoothstep(0, 0.004, crackDistance),
        };
    });
}

function createPulp(style: Style, pod: Pod): Mesh {
    const palette = style.resolveValues(PALETTE);
    return shadeMesh(createPodSurface(style, pod, PULP), 'wet', ({position, v}) => {
        const wrinkle = style.sampleNoise(position, {frequency: 5, octaves: 3});
        return {
            color: blendColors(palette.pulp, [
                palette.darkPulp,
                0.2 + 0.5 * getConstriction(style, pod, v) - 0.5 * wrinkle,
            ]),
            roughness: 0.28,
            height: 0.012 * wrinkle,
        };
    });
}

function createFibers(style: Style, pod: Pod): Mesh[] {
    const radius = style.selectValue(SHAPE.radius);
    const {radiusRatio, constrictionDepth} = style.resolveValues(PULP);
    const curve = createPathCurve(PATH);
    return style.selectValue(FIBER_TURNS).map(turns => {
        const path = Array.from({length: FIBER_POINT_COUNT}, (_, index): Tuple3 => {
            const v = mixValues(0.3, 1, index / (FIBER_POINT_COUNT - 1));
            const angle = turns * TAU + 0.3 * style.sampleNoise(createVector(v, turns * 9), {frequency: 4});
            const distance =
                radius *
                (radiusRatio + 0.04 - 0.5 * constrictionDepth * getConstriction(style, pod, v)) *
                Math.sqrt(evaluateSmoothstep(1.01, 0.93, v));
            return createVector(0, -distance)
                .applyAxisAngle(curve.getTangent(v), angle)
                .add(curve.getPoint(v))
                .toArray();
        });
        return createTube({
            path,
            radius: 0.045 * radius,
            tipRadius: 0.03 * radius,
            color: PALETTE.fiber,
            smoothing: 0.01,
            resolution: [8, 160],
        });
    });
}

function createPod(style: Style, pod: Pod): Mesh[] {
    const interior = pod.crackLevel ? [createPulp(style, pod), ...createFibers(style, pod)] : [];
    return [createShell(style, pod), createStem(style, style.resolveValues(STEM)), ...interior];
}

function createPinnateLeaf(style: Style): Mesh[] {
    const {length, pairCount, rachisRadius} = style.resolveValues(LEAF);
    const leaflet = createLeaf(style, style.resolveValues(LEAFLET));
    const getJitter = style.createJitter(5);
    const leaflets = Array.from({length: 2 * pairCount}, (_, index) => {
        const level = (Math.floor(index / 2) + 1) / pairCount;
        const side = index % 2 === 0 ? 1 : -1;
        return transformMesh(leaflet, {
            scale: 1 - 0.25 * level ** 3,
            rotation: [20 * getJitter(), 10 * getJitter(), side * mixValues(72, 38, level ** 3) + 5 * getJitter()],
            position: [level * length, 0, 0],
        });
    });
    return [
        createTube({
            path: [
                [0, 0, 0],
                [length, 0, 0],
            ],
            radius: rachisRadius,
            color: PALETTE.rachis,
        }),
        ...leaflets,
    ];
}

/** Moves the tip of the stem to the origin, so that a pose swings the pod about it. */
function moveStemToOrigin(pod: Mesh[]): Mesh[] {
    return transformGroup(pod, {
        position: createVector(...STEM.path[2])
            .negate()
            .toArray(),
    });
}

export default function buildTamarind(style: Style): Mesh[] {
    const leaf = createPinnateLeaf(style);
    if (style.isToy) {
        const leaves = LEAF_POSES.toy.flatMap(pose => transformGroup(leaf, pose));
        const pods = PODS.toy.flatMap(pod => transformGroup(moveStemToOrigin(createPod(style, pod)), pod.pose));
        return addToyFace(style, poseGroup([...pods, ...leaves]), FACE);
    }
    const pods = PODS.realistic.flatMap((pod, index) =>
        poseGroup(distortGroup(style, createPod(offsetNoise(style, index), pod), POD_DISTORTION, index), pod.pose),
    );
    const leaves = LEAF_POSES.realistic.flatMap(pose => poseGroup(distortGroup(style, leaf, LEAF_DISTORTION), pose));
    return [...pods, ...leaves];
}
