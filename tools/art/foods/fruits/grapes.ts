import type {Vector3} from 'three';
import {blendColors} from '../../geometry/color';
import {createEllipsoid} from '../../geometry/lathe';
import {GOLDEN_ANGLE, createRamp, evaluateSmoothstep, createVector} from '../../geometry/math';
import {type Mesh, shadeMesh} from '../../geometry/mesh';
import {createRandom} from '../../geometry/noise';
import {poseGroup} from '../../geometry/pose';
import {createInstance} from '../../geometry/scatter';
import {transformGroup, transformMesh} from '../../geometry/transform';
import {createPalmateLeaf} from '../../parts/palmateLeaf';
import {createStem, createTube} from '../../parts/stem';
import {addToyFace} from '../../parts/toyFace';
import {distortGroup} from '../../parts/variation';
import type {Style} from '../../style';

interface Berry {
    position: Vector3;
    radius: number;
}

const PALETTE = {
    red: {realistic: 0x882444, toy: 0x9c48d0},
    purple: {realistic: 0x38103e, toy: 0x7430b8},
    bloom: 0x9490b8,
    scar: 0x3a2414,
    pedicel: 0x7c8a38,
};
const BUNCH = {berryCount: 62, berryRadius: 0.31, length: 3.1, relaxationCount: 120};
/** Maps the fraction of the bunch length, from the top, to the distance of the berries from the axis. */
const getBunchRadius = createRamp([
    [0, 0.45],
    [0.18, 0.98],
    [0.55, 0.62],
    [0.85, 0.32],
    [1, 0],
]);
const BERRY_ELONGATION = {realistic: 1.17, toy: 1};
/** [x, y, z, radius] of each berry. The first one carries the face. */
const TOY_BERRIES = [
    [0, -0.55, -1.02, 0.82],
    [-0.76, 0, -0.2, 0.48],
    [0, -0.12, -0.05, 0.48],
    [0.76, 0, -0.2, 0.48],
    [-1.12, 0, -0.95, 0.48],
    [1.12, 0, -0.95, 0.48],
    [-0.82, -0.08, -1.72, 0.48],
    [0.82, -0.08, -1.72, 0.48],
    [0, -0.34, -2.05, 0.46],
    [-0.44, 0.1, -2.42, 0.44],
    [0.44, 0.1, -2.42, 0.44],
    [0, -0.08, -2.95, 0.44],
    [-0.45, 0.55, -0.7, 0.5],
    [0.45, 0.55, -0.7, 0.5],
    [0, 0.5, -1.6, 0.55],
] as const;
const STEM = {
    path: [
        [0, 0, -1],
        [0, 0, 0.4],
        [0.04, 0, 0.85],
        [0.18, 0, 1.25],
    ],
    radius: {realistic: 0.055, toy: 0.1},
} as const;
const TENDRIL = {
    path: [
        [0, 0, 0.62],
        [0.35, 0, 0.62],
        [0.68, 0, 0.78],
        [0.66, 0.1, 1],
        [0.5, 0, 0.9],
        [0.7, -0.1, 0.62],
        [1, 0, 0.55],
        [1.16, 0, 0.7],
    ],
    radius: {realistic: 0.024, toy: 0.05},
    tipRadius: {realistic: 0.012, toy: 0.04},
    color: {realistic: 0x7c7034, toy: 0x54bc3c},
    smoothing: 0.03,
    resolution: [16, 160],
} as const;
const VINE_POSE = {realistic: {position: [0, -0.15, 0.3]}, toy: {}} as const;
const LEAF = {length: {realistic: 1.5, toy: 1.05}, bend: 0.5, lobeDepth: 0.32};
const LEAF_DISTORTION = {frequency: 0.8, octaves: 2, amplitude: 0.13};
const LEAF_POSE = {
    realistic: {rotation: [-80, -18, 180], position: [-0.6, -0.1, 0.45]},
    toy: {rotation: [-75, -35, 180], position: [-0.35, 0.3, 0.5]},
} as const;
const POSE = {realistic: {rotation: [0, 71, 26]}, toy: {rotation: [-6, 10, 0]}} as const;
const FACE = {size: 0.92, roll: -8, blushColor: 0xff86c4} as const;

/** Pushes each overlapping pair of `berries` apart, in place. */
function separateBerries(berries: Berry[]): void {
    berries.forEach((berry, index) => {
        for (const neighbor of berries.slice(index + 1)) {
            const offset = berry.position.clone().sub(neighbor.position);
            const overlap = 1.02 * (berry.radius + neighbor.radius) - offset.length();
            offset.setLength(Math.max(0, overlap) / 2);
            berry.position.add(offset);
            neighbor.position.sub(offset);
        }
    });
}

function packBerries(style: Style): Berry[] {
    const getJitter = style.createJitter(3);
    const berries = Array.from({length: BUNCH.berryCount}, (_, index) => {
        const lengthRatio = 1 - (1 - index / (BUNCH.berryCount - 1)) ** 0.68;
        const distance = getBunchRadius(lengthRatio) * (1 + 0.25 * getJitter());
        const angle = index * GOLDEN_ANGLE + 0.3 * getJitter();
        return {
            position: createVector(
                distance * Math.cos(angle),
                0.8 * distance * Math.sin(angle),
                -BUNCH.length * lengthRatio,
            ),
            radius: BUNCH.berryRadius * (1 + 0.17 * getJitter()),
        };
    });
    for (let iteration = 0; iteration < BUNCH.relaxationCount; iteration++) {
        separateBerries(berries);
    }
    return berries;
}

function getBranchPoint({position}: Berry): Vector3 {
    return createVector(0, 0, Math.min(0.5, position.z + 0.9));
}

function createBerry(style: Style, berry: Berry, ripeness: number): Mesh {
    const {realism, sampleNoise} = style;
    const palette = style.resolveValues(PALETTE);
    const template = createEllipsoid({
        radii: [1, 1, style.selectValue(BERRY_ELONGATION)],
        segmentCount: 360 * berry.radius,
    });
    const normal = getBranchPoint(berry).sub(berry.position);
    const shape = createInstance(template, {position: berry.position, normal, scale: berry.radius});
    return shadeMesh(shape, 'bloom', ({position, v}) => {
        const smudge = evaluateSmoothstep(0.12, 0.45, sampleNoise(position, {frequency: 2.4, octaves: 5}));
        const bloom = (realism - smudge) * (0.8 + 0.25 * sampleNoise(position, {frequency: 9, octaves: 4}));
        return {
            color: blendColors(
                palette.red,
                [palette.purple, ripeness + realism * (0.75 - v) + 0.25 * sampleNoise(position, {frequency: 2})],
                [palette.bloom, 0.4 * bloom],
                [palette.scar, realism * evaluateSmoothstep(0.03, 0.01, v)],
            ),
            roughness: 0.18 + 0.34 * bloom,
            height: 0.014 * sampleNoise(position, {frequency: 1.8}),
        };
    });
}

function createPedicel(berry: Berry): Mesh {
    const path = [getBranchPoint(berry).toArray(), berry.position.toArray()];
    return createTube({path, radius: 0.028, color: PALETTE.pedicel});
}

function createBunch(style: Style): Mesh[] {
    const getRandom = createRandom(5);
    if (style.isToy) {
        return TOY_BERRIES.map(([x, y, z, radius]) =>
            createBerry(style, {position: createVector(x, y, z), radius}, getRandom()),
        );
    }
    return packBerries(style).flatMap(berry => [createBerry(style, berry, getRandom()), createPedicel(berry)]);
}

export default function buildGrapes(style: Style): Mesh[] {
    const stem = createStem(style, style.resolveValues(STEM));
    const tendril = createTube(style.resolveValues(TENDRIL));
    const vine = transformGroup([stem, tendril], style.selectValue(VINE_POSE));
    const leaf = transformMesh(createPalmateLeaf(style, style.resolveValues(LEAF)), style.selectValue(LEAF_POSE));
    const cluster = [...createBunch(style), ...vine, ...distortGroup(style, [leaf], LEAF_DISTORTION)];
    return addToyFace(style, poseGroup(cluster, style.selectValue(POSE)), FACE);
}
