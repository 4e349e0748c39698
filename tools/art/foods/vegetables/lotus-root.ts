import type {Vector3} from 'three';
import {createTuberBody, createTuberFlesh} from '../../builders/tuber';
import {bendAxis} from '../../geometry/axisBend';
import {blendColors} from '../../geometry/color';
import {TAU, evaluateGaussian, evaluateSmoothstep} from '../../geometry/math';
import type {Mesh, Vertex} from '../../geometry/mesh';
import {getStreakPosition} from '../../geometry/noise';
import {type Arrangement, arrangePieces} from '../../parts/arrangement';
import {type Body, createSlice, createWhole} from '../../parts/body';
import type {Flesh} from '../../parts/cutFace';
import {getReliefWeight} from '../../parts/faceArea';
import {createHairs} from '../../parts/hairs';
import type {Style} from '../../style';

/** An air canal, in polar coordinates on the cut face. */
interface Canal {
    angle: number;
    centerRadius: number;
    halfLength: number;
    halfWidth: number;
}

const SKIN_COLOR = {realistic: 0xe0c090, toy: 0xd0b484};
const NODE_COLOR = {realistic: 0x54381f, toy: 0x8c5830};
const CANAL_COLOR = 0xc8a474;
const TUBER = {
    profile: {
        realistic: [
            [0, -2.3],
            [0.2, -2.27],
            [0.26, -2.08],
            [0.6, -1.82],
            [0.74, -1.15],
            [0.66, -0.45],
            [0.36, -0.14],
            [0.3, 0],
            [0.38, 0.14],
            [0.7, 0.45],
            [0.8, 1.15],
            [0.64, 1.85],
            [0.26, 2.1],
            [0.2, 2.27],
            [0, 2.3],
        ],
        toy: [
            [0, -2.05],
            [0.45, -2.02],
            [0.72, -1.7],
            [0.76, -1.1],
            [0.72, -0.5],
            [0.48, -0.17],
            [0.42, 0],
            [0.5, 0.17],
            [0.76, 0.5],
            [0.8, 1.15],
            [0.76, 1.75],
            [0.48, 2.07],
            [0, 2.1],
        ],
    },
    resolution: [420, 520],
    color: SKIN_COLOR,
    palette: {light: 0xecd8b4, dark: 0xbc9468, cork: 0xc8a47c, speck: 0x7c5434},
    lumpiness: {realistic: 0.05, toy: 0},
    eyes: {count: 0, radius: 0.1, color: 0x7c5434},
} as const;
const FLESH = {
    color: {realistic: 0xf8ecd4, toy: 0xf0dcb8},
    skinColor: SKIN_COLOR,
    ringColor: 0xe4d0a8,
    speckColor: 0xf0dcb8,
    specks: {frequency: 26, radius: 0.3},
};
const CANAL_COUNT = {realistic: 9, toy: 7};
const TOY_GROOVE_COUNT = 8;
const SLICE = {level: 0.73, thickness: 0.16};
const NODE_ROOTLETS = {count: 5000, length: 0.16, radius: 0.008, color: 0x6c4c2c};
const BEND = {curvature: 0.14};
const ARRANGEMENT: Arrangement = {
    mainPose: {
        realistic: {rotation: [0, 70, 30]},
        toy: {scale: [1.05, 1.05, 0.95], rotation: [-12, 34, 0]},
    },
    accessoryPoses: {
        realistic: [{scale: 1.2, rotation: [58, 0, -4], position: [1.1, -1.25, 0]}],
        toy: [
            {scale: 0.98, rotation: [68, 0, 0], position: [-0.55, -1.45, 0]},
            {scale: 0.92, rotation: [68, 0, -12], position: [1, -0.9, 0]},
        ],
    },
    face: {expression: 'laugh', offset: [0.52, 0.92], size: 0.92, roll: -14},
};
const FACE_AREA = {radii: [0.7, 0.55], centerZ: 1.15} as const;

function getNodeCoverage({position}: Vertex): number {
    return evaluateGaussian(position.z, 0.17) + evaluateSmoothstep(2.1, 2.2, Math.abs(position.z));
}

function createBody(style: Style): Body {
    const tuber = createTuberBody(style, style.resolveValues(TUBER));
    const nodeColor = style.selectValue(NODE_COLOR);
    return {
        ...tuber,
        shadeSkin: vertex => {
            const {color, height = 0} = tuber.shadeSkin(vertex);
            const flute = style.sampleNoise(getStreakPosition(vertex.u, vertex.v, {axialScale: 1}), {
                frequency: 2.2,
                octaves: 4,
            });
            const toyGroove = style.isToy
                ? Math.cos(vertex.u * Math.PI * TOY_GROOVE_COUNT) ** 24 *
                  getReliefWeight(style, vertex.position, FACE_AREA)
                : 0;
            const node = getNodeCoverage(vertex);
            return {
                color: blendColors(color, [nodeColor, node * (0.95 + 0.5 * flute) - 0.13 * flute + 0.3 * toyGroove]),
                roughness: 0.42 + 0.3 * node,
                height: height + 0.013 * flute - 0.015 * toyGroove,
            };
        },
    };
}

function createCanals(style: Style): Canal[] {
    const count = style.selectValue(CANAL_COUNT);
    const getJitter = style.createJitter(5);
    const ring = Array.from({length: count}, (_, index) => ({
        angle: ((index + 0.07 * getJitter()) / count) * TAU,
        centerRadius: 0.45 + 0.02 * getJitter(),
        halfLength: 0.185 + 0.035 * getJitter(),
        halfWidth: (0.98 + 0.17 * getJitter()) / count,
    }));
    return [...ring, {angle: 0, centerRadius: 0, halfLength: 0.1, halfWidth: 0.095}];
}

/** Returns 0 at the center of `canal` and 1 on its wall. */
function getCanalRatio({x, y}: Vector3, {angle, centerRadius, halfLength, halfWidth}: Canal): number {
    const radial = (x * Math.cos(angle) + y * Math.sin(angle) - centerRadius) / halfLength;
    const tangential = (y * Math.cos(angle) - x * Math.sin(angle)) / halfWidth;
    return Math.hypot(radial, tangential * (1 - 0.22 * radial));
}

function createFlesh(style: Style): Flesh {
    const flesh = createTuberFlesh(style, style.resolveValues(FLESH));
    const canals = createCanals(style);
    return {
        shadeFace: vertex => {
            const {color, height = 0} = flesh.shadeFace(vertex);
            const ratio = Math.min(...canals.map(canal => getCanalRatio(vertex.position, canal)));
            const cavity =
                evaluateSmoothstep(1.12, 0.86, ratio + 0.06 * style.sampleNoise(vertex.position, {frequency: 5})) ** 2;
            return {
                color: blendColors(color, [CANAL_COLOR, 2 * cavity]),
                roughness: 0.3,
                height: height - 1.6 * SLICE.thickness * cavity,
            };
        },
    };
}

/** Opens the canals by removing the triangles that are carved below the underside of the slice. */
function removeCanalFloors(face: Mesh): Mesh {
    const isAboveUnderside = (vertexIndex: number): boolean => face.positions[vertexIndex * 3 + 2] > -SLICE.thickness;
    const indices = face.indices.filter((_, offset) => {
        const triangleOffset = offset - (offset % 3);
        return face.indices.subarray(triangleOffset, triangleOffset + 3).some(isAboveUnderside);
    });
    return {...face, indices};
}

export default function buildLotusRoot(style: Style): Mesh[] {
    const body = createBody(style);
    const rhizome = createWhole(body);
    const rootlets = style.isToy
        ? []
        : [createHairs(rhizome, {...NODE_ROOTLETS, getCoverage: vertex => getNodeCoverage(vertex) ** 3})];
    const whole = [rhizome, ...rootlets].map(mesh => bendAxis(mesh, BEND));
    const [rim, face] = createSlice(style, {...body, resolution: [800, 400]}, {...createFlesh(style), ...SLICE});
    return arrangePieces(style, ARRANGEMENT, whole, [rim, removeCanalFloors(face)]);
}
