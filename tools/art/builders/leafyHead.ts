import type {Vector3} from 'three';
import {blendColors} from '../geometry/color';
import {createGrid} from '../geometry/grid';
import {createEllipsoid, createOvalProfile} from '../geometry/lathe';
import {TAU, type Tuple2, fract, smoothstep, vec3} from '../geometry/math';
import {type Mesh, type Shader, shadeMesh} from '../geometry/mesh';
import {sampleCells} from '../geometry/noise';
import {transformGroup} from '../geometry/transform';
import {type Vein, createVeinMap} from '../geometry/veins';
import {type Body, createLengthwiseHalf} from '../parts/body';
import type {Flesh} from '../parts/cutFace';
import {createTube} from '../parts/stem';
import type {Style, Styled} from '../style';

export interface WrapperLeaf {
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
    palette: Record<'inner' | 'outer' | 'patch' | 'vein', number | Styled<number>>;
    leaves: Styled<WrapperLeaf[]>;
    /** Waviness of the margins, from 0 (smooth) to about 1 (frilly). */
    frill: number;
    /** Height of the blisters between the veins. */
    blisterHeight: number;
    /** Vertex counts around and across a leaf. The default suits a head that fills the image. */
    resolution?: Tuple2;
}

/** The cut face of a head: folded layers around a conical core. */
export interface HeadSection {
    palette: Record<'core' | 'flesh' | 'innerSkin' | 'outerSkin' | 'gap', number | Styled<number>>;
    layerCount: Styled<number>;
}

/** Toy leaves that leave the front of the core bare for a face. */
export const TOY_WRAPPER_LEAVES: WrapperLeaf[] = [
    {azimuth: 116, radius: 0.98, arcLength: 3.5, flare: 0.01, maturity: 0.3},
    {azimuth: -116, radius: 1.02, arcLength: 3.3, flare: 0.04, maturity: 0.45},
    {azimuth: 70, radius: 1.07, arcLength: 1.55, flare: 0.06, maturity: 0.8},
    {azimuth: -70, radius: 1.11, arcLength: 1.5, flare: 0.05, maturity: 0.8},
];

const LEAF_RESOLUTION: Tuple2 = [480, 150];
const CORE_RADIUS = 0.97;
const HALF_WIDTH_RADIANS = 1.25;
const X_AXIS = vec3(1, 0, 0);
const MIDRIB: Vein = {x: 0, y: -1, angle: 0, length: 2.15, width: 0.13, branchDepth: 0};
const SIDE_VEINS = {
    count: {realistic: 12, toy: 8},
    width: {realistic: 0.036, toy: 0.06},
    branchDepth: {realistic: 2, toy: 0},
};
const TOY_RIM = {radius: 0.035, resolution: [20, 400], pointCount: 120} as const;

/** A leaf is a unit disk with its base at y = -1. z selects the noise of one leaf. */
function getDiskPoint(u: number, v: number, seed: number): Vector3 {
    return vec3(Math.sin(u * TAU) * v, Math.cos(u * TAU) * v, seed);
}

function createSideVeins(style: Style): Vein[] {
    const {count, width, branchDepth} = style.resolveValues(SIDE_VEINS);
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
        const tipWeight = smoothstep(-0.7, 0.5, point.y);
        const outlineNoise = style.sampleNoise(getDiskPoint(u, 1, seed), {frequency: 1.1, octaves: 4});
        const outline =
            (1 + 0.07 * frill * v ** 3 * outlineNoise) * (1 - 0.42 * style.realism * flare * v ** 9 * tipWeight);
        const x = point.x * outline * HALF_WIDTH_RADIANS;
        const y = (point.y * outline * arcLength) / 2;
        const angle = Math.hypot(x, y) + Number.EPSILON;
        const ruffle = style.isToy
            ? 0.5 * Math.cos(9 * u * TAU)
            : style.sampleNoise(getDiskPoint(u, 0.6 + 0.4 * v, seed), {frequency: 1.8, octaves: 2});
        return vec3((Math.sin(angle) * x) / angle, -Math.cos(angle), (Math.sin(angle) * y) / angle)
            .applyAxisAngle(X_AXIS, (Math.PI - arcLength) / 2)
            .multiplyScalar(radius + v ** 4 * tipWeight * flare * (1 + 0.6 * frill * ruffle * v ** 3));
    };
}

function createLeafShader(style: Style, head: LeafyHead, {maturity}: WrapperLeaf, seed: number): Shader {
    const {realism, sampleNoise} = style;
    const palette = style.resolveValues(head.palette);
    const roots = [MIDRIB, ...createSideVeins(style)];
    const sampleVeins = createVeinMap({roots, tortuosity: 0.17 * realism, branchSpacing: 0.17, seed});
    return ({u, v}) => {
        const point = getDiskPoint(u, v, seed);
        const {ridge, distance} = sampleVeins(point.x, point.y);
        const venule = realism * smoothstep(0.22, 0, sampleCells(point, {frequency: 19}).edge);
        const patch = sampleNoise(point, {frequency: 1.8, octaves: 3});
        const blister = realism * smoothstep(0, 0.07, distance) + 0.6 * patch;
        return {
            color: blendColors(
                palette.inner,
                [palette.outer, maturity + 0.25 * point.y],
                [palette.patch, 0.2 + 0.25 * point.y + 0.3 * patch],
                [palette.vein, 0.1 * venule + 0.85 * Math.min(1, ridge / 0.016) ** 0.8],
            ),
            roughness: 0.33 + 0.07 * patch,
            height: 0.55 * ridge + head.blisterHeight * (1 + maturity) * blister - 0.001 * venule,
        };
    };
}

function createWrapperLeaf(style: Style, head: LeafyHead, leaf: WrapperLeaf, seed: number): Mesh[] {
    const getPosition = createLeafSurface(style, head, leaf, seed);
    const sheet = createGrid({resolution: head.resolution ?? LEAF_RESOLUTION, isPeriodic: true}, getPosition);
    const parts = [shadeMesh(sheet, 'leaf', createLeafShader(style, head, leaf, seed))];
    if (style.isToy) {
        const {inner, outer} = style.resolveValues(head.palette);
        const path = Array.from({length: TOY_RIM.pointCount}, (_, index) =>
            getPosition(0.5 + index / TOY_RIM.pointCount, 1).toArray(),
        );
        parts.push(createTube({...TOY_RIM, path, smoothing: 0, color: blendColors(inner, [outer, leaf.maturity])}));
    }
    return transformGroup(parts, {rotation: [0, 0, leaf.azimuth]});
}

/** Returns the core, then the leaves. The head is centered on the origin. */
export function createLeafyHead(style: Style, head: LeafyHead): Mesh[] {
    const {inner, patch} = style.resolveValues(head.palette);
    const color = blendColors(inner, [patch, 0.25]);
    const core = createEllipsoid({
        radii: [CORE_RADIUS, CORE_RADIUS, CORE_RADIUS],
        segmentCount: style.isToy ? 480 : 96,
    });
    const leaves = style
        .selectValue(head.leaves)
        .flatMap((leaf, index) => createWrapperLeaf(style, head, leaf, index + 1));
    return [shadeMesh(core, 'satin', () => ({color})), ...leaves];
}

function createSectionShader(style: Style, section: HeadSection): Flesh['shadeFace'] {
    const palette = style.resolveValues(section.palette);
    const layerCount = style.selectValue(section.layerCount);
    return ({position, u, v}) => {
        const {x, y} = position;
        const coreDistance = Math.hypot(x / 0.23, (y + 0.8) / 0.8) + 0.08 * style.sampleNoise(position, {frequency: 7});
        const core = smoothstep(1.06, 0.94, coreDistance);
        const fold = style.isToy
            ? 0.035 * Math.cos(9 * u * TAU + 5 * v)
            : 0.1 * style.sampleNoise(position, {frequency: 2.3}) +
              0.045 * style.sampleNoise(position, {frequency: 5.5});
        const phase = (v + fold * smoothstep(1.05, 0.55, v) * smoothstep(-1.2, -0.1, y)) * layerCount;
        const layerOffset = Math.abs(2 * fract(phase) - 1);
        const swelling = style.sampleNoise(vec3(x, y, Math.floor(phase)), {frequency: 2.2});
        const fleshWidth = 0.26 + 0.26 * swelling + 0.4 * style.realism * smoothstep(3, 1, coreDistance);
        const gap = style.realism * smoothstep(0.78, 1, layerOffset - 0.15 * swelling) * (1 - core);
        return {
            color: blendColors(
                palette.innerSkin,
                [palette.outerSkin, smoothstep(0.5, 1, v)],
                [palette.flesh, smoothstep(fleshWidth + 0.14, fleshWidth - 0.1, layerOffset) * smoothstep(1.1, 0.7, v)],
                [palette.gap, gap],
                [palette.core, core * (0.94 + 0.06 * style.sampleNoise(position, {frequency: 9, octaves: 3}))],
            ),
            roughness: 0.4,
            height: -0.025 * gap,
        };
    };
}

/** Returns half a head of radius 1. Its face looks along +Z, with the core toward -Y. */
export function createHeadHalf(style: Style, section: HeadSection): Mesh[] {
    const {outerSkin} = style.resolveValues(section.palette);
    const body: Body = {
        profile: createOvalProfile({radius: 1, halfHeight: 1}),
        resolution: [720, 100],
        asymmetry: 0.05 * style.realism,
        material: 'satin',
        shadeSkin: ({position}) => ({
            color: outerSkin,
            height: 0.012 * style.sampleNoise(position, {frequency: 3, octaves: 3}),
        }),
    };
    return createLengthwiseHalf(style, body, {material: 'satin', shadeFace: createSectionShader(style, section)});
}
