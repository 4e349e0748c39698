import type {Vector3} from 'three';
import {blendColors} from '../geometry/color';
import {createGrid} from '../geometry/grid';
import {createEllipsoid} from '../geometry/lathe';
import {TAU, type Tuple2, evaluateSmoothstep, createVector} from '../geometry/math';
import {type Mesh, type Shader, shadeMesh} from '../geometry/mesh';
import {sampleCells, warpPosition} from '../geometry/noise';
import {transformMesh} from '../geometry/transform';
import {type Vein, createVeinMap} from '../geometry/veins';
import type {Style} from '../style';
import {type HeadPalette, createToyHeadLeaves} from './toyHeadLeaves';

interface WrapperLeaf {
    /** Degrees about Z; 0 faces the camera. */
    azimuth: number;
    radius: number;
    /** Arc from the lower pole to the leaf tip, in radians. */
    arcLength: number;
    /** Outward curl at the leaf margin. */
    flare: number;
    /** 0 for a pale inner leaf, 1 for a dark outer leaf. */
    maturity: number;
}

/** A ball of radius about 1 that is wrapped in overlapping leaves. */
export interface LeafyHead {
    palette: HeadPalette;
    /** The realistic leaves, from the innermost. */
    leaves: WrapperLeaf[];
    /** Waviness of the margins, from 0 (smooth) to about 1 (frilly). */
    frill: number;
    /** Height of the blisters between the veins. */
    blisterHeight: number;
    veinOpacity: number;
    /** Flare of the toy's outer leaves, from 0 (closed) to 1. */
    toyOpenness: number;
    /** Vertex counts around and across a leaf. The default suits a head that fills the image. */
    resolution?: Tuple2;
}

const LEAF_RESOLUTION: Tuple2 = [480, 150];
const CORE_RADIUS = 0.97;
const HALF_WIDTH_RADIANS = 1.25;
const X_AXIS = createVector(1, 0, 0);
const MIDRIB: Vein = {x: 0, y: -1, angle: 0, length: 2.15, width: 0.13, branchDepth: 0};
const SIDE_VEINS = {count: 12, width: 0.036, branchDepth: 2};

/** A leaf is a unit disk with its base at y = -1. z selects the noise of one leaf. */
function getDiskPoint(u: number, v: number, seed: number): Vector3 {
    return createVector(Math.sin(u * TAU) * v, Math.cos(u * TAU) * v, seed);
}

function createSideVeins(): Vein[] {
    const {count, width, branchDepth} = SIDE_VEINS;
    return Array.from({length: count}, (_, index) => {
        const side = index % 2 === 0 ? -1 : 1;
        const heightRatio = index / count;
        return {
            x: 0,
            y: 1.35 * heightRatio - 0.85,
            angle: side * (0.7 - 0.2 * heightRatio),
            curvature: side * (0.5 + 0.4 * heightRatio),
            length: 1.55 - 0.8 * heightRatio,
            width: width * (1 - 0.4 * heightRatio),
            branchDepth,
        };
    });
}

/** Returns the mapping of the leaf's disk onto a sphere. */
function createLeafSurface(
    style: Style,
    {frill}: LeafyHead,
    leaf: WrapperLeaf,
    seed: number,
): (u: number, v: number) => Vector3 {
    const {radius, arcLength, flare} = leaf;
    return (u, v) => {
        const point = getDiskPoint(u, v, seed);
        const tipWeight = evaluateSmoothstep(-0.7, 0.5, point.y);
        const outlineNoise = style.sampleNoise(getDiskPoint(u, 1, seed), {frequency: 1.1, octaves: 4});
        const outline = (1 + 0.07 * frill * v ** 3 * outlineNoise) * (1 - 0.42 * flare * v ** 9 * tipWeight);
        const x = point.x * outline * HALF_WIDTH_RADIANS;
        const y = (point.y * outline * arcLength) / 2;
        const angle = Math.hypot(x, y) + Number.EPSILON;
        const ruffle = style.sampleNoise(getDiskPoint(u, 0.6 + 0.4 * v, seed), {frequency: 1.8, octaves: 2});
        return createVector((Math.sin(angle) * x) / angle, -Math.cos(angle), (Math.sin(angle) * y) / angle)
            .applyAxisAngle(X_AXIS, (Math.PI - arcLength) / 2)
            .multiplyScalar(radius + v ** 4 * tipWeight * flare * (1 + 0.6 * frill * ruffle * v ** 3));
    };
}

function createLeafShader(style: Style, head: LeafyHead, {maturity}: WrapperLeaf, seed: number): Shader {
    const {sampleNoise} = style;
    const palette = style.resolveValues(head.palette);
    const roots = [MIDRIB, ...createSideVeins()];
    const sampleVeins = createVeinMap({roots, tortuosity: 0.17, branchSpacing: 0.17, seed});
    return ({u, v}) => {
        const point = getDiskPoint(u, v, seed);
        const {ridge, distance} = sampleVeins(point.x, point.y);
        const cell = sampleCells(warpPosition(point, {frequency: 5, amplitude: 0.03}), {frequency: 13});
        const venule = evaluateSmoothstep(0.16, 0, cell.edge);
        const patch = sampleNoise(point, {frequency: 1.8, octaves: 3});
        const blister = Math.sin(22 * distance) + 0.3 * Math.tanh(3 * cell.edge) + 0.9 * patch;
        const vein = Math.min(1, ridge / 0.016) ** 0.8 * evaluateSmoothstep(1.6 * ridge + 0.008, 0.8 * ridge, distance);
        return {
            color: blendColors(
                palette.inner,
                [palette.outer, maturity + 0.3 * point.y],
                [palette.patch, 0.2 + 0.25 * point.y + 0.35 * patch],
                [palette.vein, 0.14 * venule + head.veinOpacity * vein + 0.55 * evaluateSmoothstep(0.975, 1, v)],
            ),
            roughness: 0.32 + 0.07 * patch,
            height: 0.06 * Math.tanh(ridge / 0.05) + head.blisterHeight * (1 + maturity) * blister,
        };
    };
}

function createWrapperLeaf(style: Style, head: LeafyHead, leaf: WrapperLeaf, seed: number): Mesh {
    const getPosition = createLeafSurface(style, head, leaf, seed);
    const sheet = createGrid({resolution: head.resolution ?? LEAF_RESOLUTION, isPeriodic: true}, getPosition);
    const blade = shadeMesh(sheet, 'leaf', createLeafShader(style, head, leaf, seed));
    return transformMesh(blade, {rotation: [0, 0, leaf.azimuth]});
}

/** Returns the core, then the leaves. The head is centered on the origin. */
export function createLeafyHead(style: Style, head: LeafyHead, seed = 1): Mesh[] {
    const {inner, patch} = style.resolveValues(head.palette);
    const color = blendColors(inner, [patch, 0.25]);
    const core = createEllipsoid({
        radii: [CORE_RADIUS, CORE_RADIUS, CORE_RADIUS],
        segmentCount: style.isToy ? 480 : 96,
    });
    const leaves = style.isToy
        ? createToyHeadLeaves(style, head.palette, head.toyOpenness)
        : head.leaves.map((leaf, index) => createWrapperLeaf(style, head, leaf, seed + index));
    return [shadeMesh(core, 'satin', () => ({color})), ...leaves];
}
