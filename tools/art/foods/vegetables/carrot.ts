import {createFoliage} from '../../builders/rootFoliage';
import {createTaproot} from '../../builders/taproot';
import {blendColors} from '../../geometry/color';
import {createGrid} from '../../geometry/grid';
import {mixValues, createVector} from '../../geometry/math';
import {type Mesh, mergeMeshes, shadeMesh} from '../../geometry/mesh';
import {poseAccessory, poseGroup, poseOnSupports} from '../../geometry/pose';
import {transformMesh} from '../../geometry/transform';
import {createLeaf} from '../../parts/leaf';
import {addToyFace} from '../../parts/toyFace';
import {distortGroup} from '../../parts/variation';
import type {Style} from '../../style';

const FROND_PALETTE = {base: 0x7cb038, tip: 0x529628};
const ROOT = {
    profile: {
        realistic: [
            [0, -2.6],
            [0.014, -2.55],
            [0.035, -2.25],
            [0.17, -2.02],
            [0.27, -1.6],
            [0.35, -0.9],
            [0.45, 0],
            [0.49, 0.9],
            [0.5, 1.45],
            [0.37, 1.7],
            [0.17, 1.74],
            [0, 1.7],
        ],
        toy: [
            [0, -1.5],
            [0.17, -1.38],
            [0.42, -0.7],
            [0.68, 0.2],
            [0.82, 1],
            [0.72, 1.5],
            [0.38, 1.74],
            [0, 1.74],
        ],
    },
    color: {realistic: 0xec6c12, toy: 0xff7a14},
    zones: {
        realistic: [
            {color: 0xe88c34, range: [-1.4, -2.5]},
            {color: 0x6c6420, range: [1.62, 1.85]},
        ],
        toy: [],
    },
    palette: {realistic: {groove: 0xac440c, lenticel: 0xf6b478}, toy: {groove: 0xd04c08, lenticel: 0xf6b478}},
    rings: {frequency: 6.5, strength: 1},
    toyGrooves: [
        [0.6, 1.3],
        [0.88, 0.05],
        [0.62, -0.3],
        [0.86, -0.7],
    ],
    roughness: 0.45,
    tailBend: {curvature: 0.6, maxZ: -2},
} as const;
const FOLIAGE = {
    crown: {z: 1.7, radius: 0.09},
    petiole: {
        realistic: {
            length: 2.1,
            radius: 0.036,
            tipRadius: 0.008,
            bladeStart: 0.6,
            baseColor: 0xa8b450,
            color: 0x78a434,
        },
        toy: {length: 1.15, radius: 0.085, tipRadius: 0.05, bladeStart: 0.3, baseColor: 0x38a63a, color: 0x38a63a},
    },
    leaves: {
        realistic: [
            {lean: 52, azimuth: 185, scale: 1},
            {lean: 36, azimuth: 165, scale: 1.02},
            {lean: 27, azimuth: 195, scale: 1.08},
            {lean: 20, azimuth: 150, scale: 1},
            {lean: 10, azimuth: 200, scale: 0.85},
            {lean: 14, azimuth: 70, scale: 0.9},
            {lean: 13, azimuth: -20, scale: 0.72},
            {lean: 32, azimuth: 10, scale: 0.75},
            {lean: 32, azimuth: 125, scale: 1.1},
            {lean: 24, azimuth: -120, scale: 0.7},
        ],
        toy: [
            {lean: 26, azimuth: 185, scale: 0.9},
            {lean: 5, azimuth: 90, scale: 1.05},
            {lean: 26, azimuth: -5, scale: 0.9},
        ],
    },
    curl: 0.8,
} as const;
const TRIMMED_TOP = {
    crown: FOLIAGE.crown,
    petiole: {...FOLIAGE.petiole.realistic, length: 0.4, tipRadius: 0.03},
    leaves: FOLIAGE.leaves.realistic.map(leaf => ({...leaf, lean: leaf.lean / 2})),
};
const FROND = {length: 1.9, pairCounts: [5, 3, 1]};
const DISTORTION = {frequency: 0.4, octaves: 3, amplitude: 0.075};
const TOY_LEAFLET = {length: 0.6, width: 0.34, widestAt: 0.6, roundness: 1, bend: 0};
const TOY_LEAFLET_POSES = [
    {rotation: [0, 0, 48], position: [0.22, 0, 0], scale: 0.85},
    {rotation: [0, 0, -48], position: [0.22, 0, 0], scale: 0.85},
    {rotation: [0, 0, 40], position: [0.56, 0, 0], scale: 0.85},
    {rotation: [0, 0, -40], position: [0.56, 0, 0], scale: 0.85},
    {position: [0.74, 0, 0]},
] as const;
const POSE = {realistic: {scale: [1.12, 1.12, 1], rotation: [0, 67, 30]}, toy: {rotation: [0, 24, 0]}} as const;
const SUPPORT_POSE = {scale: [1, 1, 0.88], rotation: [0, 84, -22], position: [1.2, -0.1, 0]} as const;
const FACE = {expression: 'laugh', offset: [0.08, 0.48], size: 0.95, roll: -18, blushColor: 0xff6a70} as const;

function createLobe(length: number): Mesh {
    const halfWidth = Math.min(0.021, 0.15 * length);
    const sheet = createGrid({resolution: [6, 3]}, (u, v) => {
        const y = (2 * v - 1) * halfWidth * Math.sin(Math.PI * mixValues(0.1, 1, u));
        return createVector(u * length, y, 0.4 * Math.abs(y));
    });
    return shadeMesh(sheet, 'leaf', ({u}) => ({
        color: blendColors(FROND_PALETTE.base, [FROND_PALETTE.tip, u]),
        roughness: 0.55,
    }));
}

/** Returns a compound leaf along +X. `pairCounts` holds the number of side pairs at each level of division. */
function createFrond(length: number, pairCounts: readonly number[], getJitter: () => number): Mesh {
    const [pairCount = 0, ...childPairCounts] = pairCounts;
    const pinnae = Array.from({length: 2 * pairCount}, (_, index) => {
        const progress = ((Math.floor(index / 2) + 0.6) / (pairCount + 0.6)) ** 0.85;
        const side = index % 2 === 0 ? 1 : -1;
        const pinnaLength = 0.1 + 0.42 * length * (1 - progress) * (1 + 0.2 * getJitter());
        return transformMesh(createFrond(pinnaLength, childPairCounts, getJitter), {
            rotation: [35 * getJitter(), 24 * getJitter(), side * (mixValues(46, 24, progress) + 7 * getJitter())],
            position: [progress * length, 0, 0],
        });
    });
    return mergeMeshes([createLobe(length), ...pinnae]);
}

function createToyFrond(style: Style): Mesh {
    const leaflet = createLeaf(style, TOY_LEAFLET);
    return mergeMeshes(TOY_LEAFLET_POSES.map(pose => transformMesh(leaflet, pose)));
}

export default function buildCarrot(style: Style): Mesh[] {
    const root = createTaproot(style, style.resolveValues(ROOT));
    const frond = style.isToy
        ? createToyFrond(style)
        : createFrond(FROND.length, FROND.pairCounts, style.createJitter(1));
    const foliage = createFoliage(style, style.resolveValues(FOLIAGE), frond);
    if (style.isToy) {
        return addToyFace(style, poseGroup([...root, ...foliage], POSE.toy), FACE);
    }
    const support = poseAccessory(
        distortGroup(style, [...root, ...createFoliage(style, TRIMMED_TOP)], DISTORTION, 3),
        SUPPORT_POSE,
    );
    return [
        ...poseOnSupports(distortGroup(style, [...root, ...foliage], DISTORTION), support, POSE.realistic),
        ...support,
    ];
}
