import type {Vector3} from 'three';
import {blendColors} from '../geometry/color';
import {createSmoothCurve} from '../geometry/curve';
import {type FrillSample, addFrill} from '../geometry/frill';
import {createGrid, getColumnCount} from '../geometry/grid';
import {TAU, type Tuple2, clampValue, mixValues, evaluateSmoothstep, createVector} from '../geometry/math';
import {type Mesh, type Shader, getVertexCount, mergeMeshes, shadeMesh} from '../geometry/mesh';
import {type SpinePose, bendAlongSpine, getSpineLength} from '../geometry/spine';
import {deformMesh, flipNormals} from '../geometry/transform';
import {type Vein, createVeinMap} from '../geometry/veins';
import type {MaterialName} from '../materials';
import type {Style, Styled} from '../style';

interface Ruffle {
    wavelength: number;
    height: number;
    /** Fraction of the way from the margin to the midrib over which the wave fades out. */
    extent: number;
}

/** A species of large, net-veined vegetable leaf. */
export interface BroadLeaf {
    palette: Record<'young' | 'mature' | 'patch' | 'vein', number | Styled<number>>;
    /** [fraction of the half width, fraction of the length] along one margin, from the base to the tip. */
    outline: readonly Tuple2[];
    /** From coarse to fine. Each wave displaces the result of the previous one, which curls the margin. */
    ruffles: Styled<readonly Ruffle[]>;
    /** Half width and height at the base, and the fraction of the leaf's length at which the midrib ends. */
    midrib: {halfWidth: number | Styled<number>; height: number; end: number};
    /** `angle` is in radians from the midrib, and `width` is a fraction of half the leaf's length. */
    veins: {count: Styled<number>; angle: number; width: Styled<number>; opacity: number};
    /** Height of the blisters between the veins, on the inner side. */
    blisterHeight: number;
    /** Vertex counts across the leaf and along its margin, in the realistic style. */
    resolution: Tuple2;
    /** A ruffle meets the midrib at this fraction of its y on the margin. Lower values fan it toward the tip. */
    fanRatio?: number;
    /** Folds the ruffles into rounded loops. */
    isFrilled?: boolean | Styled<boolean>;
    /** Height by which the margin rolls toward the outer side, where its frills face the camera. */
    marginLift?: number;
    /** Opacity of a thin line of the vein color along the margin. */
    marginOpacity?: number | Styled<number>;
    /** Height of the broad, irregular swells of the whole realistic blade. */
    undulation?: number;
    roughness?: number;
    /** Defaults to 'satin'. */
    material?: MaterialName;
}

export interface BroadLeafPose extends SpinePose {
    width: number;
    seed: number;
    /** 0 for a pale inner leaf, 1 for a dark outer leaf. */
    maturity?: number;
    /** In the toy style, removes the veins around this fraction of the length, to make room for a face. */
    faceLevel?: number;
}

interface SheetSample {
    /** Position on the flat leaf. */
    point: Vector3;
    /** 0 on the midrib and 1 on the margin. */
    marginRatio: number;
    /** Signed distance from the tip, along the margin. */
    arcLength: number;
}

type SheetSampler = (u: number, v: number) => SheetSample;
type RuffleSampler = (u: number, v: number) => FrillSample;

export const OVATE_OUTLINE: Tuple2[] = [
    [0.04, 0],
    [0.3, 0.08],
    [0.85, 0.2],
    [1, 0.42],
    [0.78, 0.72],
    [0.34, 0.94],
    [0, 1],
];
export const OBOVATE_OUTLINE: Tuple2[] = [
    [0.16, 0],
    [0.45, 0.2],
    [0.88, 0.46],
    [1, 0.68],
    [0.8, 0.88],
    [0.4, 0.98],
    [0, 1],
];

const DEFAULT_FAN_RATIO = 0.66;
/** As a fraction of the wavelength. */
const TOY_SCALLOP_DEPTH = 0.26;
const TOY_HALF_THICKNESS = 0.055;
const TOY_RESOLUTION: Tuple2 = [150, 330];

function createSheetSampler(style: Style, leaf: BroadLeaf, width: number, length: number): SheetSampler {
    const {fanRatio = DEFAULT_FAN_RATIO, marginLift = 0, isFrilled} = style.resolveValues(leaf);
    const scallops = style.isToy && !isFrilled ? leaf.ruffles.toy : [];
    const controlPoints = leaf.outline.map(([x, y]) => createVector((x * width) / 2, y * length));
    const margin = createSmoothCurve(controlPoints, 0.03);
    const marginLength = margin.getLength();
    return (u, v) => {
        const side = -Math.cos(u * Math.PI);
        const {x, y} = margin.getPoint(v);
        const arcLength = Math.sign(side) * (1 - v) * marginLength;
        const point = createVector(
            side * x,
            y * mixValues(fanRatio, 1, side * side),
            marginLift * side ** 6 * evaluateSmoothstep(0, 0.3, v),
        );
        for (const {wavelength} of scallops) {
            const notch = 1 - Math.hypot(Math.cos((arcLength / wavelength) * Math.PI), 0.15);
            const tangent = margin.getTangent(v);
            const depth =
                TOY_SCALLOP_DEPTH * wavelength * Math.max(0, notch) * side ** 8 * evaluateSmoothstep(0.1, 0.3, v);
            point.addScaledVector(createVector(-Math.sign(side) * tangent.y, tangent.x), depth);
        }
        return {point, marginRatio: Math.abs(side), arcLength};
    };
}

function createRuffleSampler(style: Style, sampleSheet: SheetSampler, ruffle: Ruffle, seed: number): RuffleSampler {
    return (u, v) => {
        const {marginRatio, arcLength} = sampleSheet(u, v);
        const turns = arcLength / ruffle.wavelength;
        const noisePosition = createVector(turns, 0.8 * marginRatio, 7 * seed);
        const phase = turns + 0.5 * style.sampleNoise(noisePosition, {frequency: 0.4});
        const amplitude = ruffle.height * (1 + 0.5 * style.sampleNoise(noisePosition, {frequency: 0.6}));
        const fade = clampValue(1 - (1 - marginRatio) / ruffle.extent) ** 2 * evaluateSmoothstep(0, 0.35, v);
        return {phase, amplitude: amplitude * fade};
    };
}

function createRuffleShader(sampleRuffle: RuffleSampler): Shader {
    return ({u, v}) => {
        const {phase, amplitude} = sampleRuffle(u, v);
        return {color: 0, height: amplitude * Math.cos(phase * TAU)};
    };
}

function createSideVeins(style: Style, leaf: BroadLeaf): Vein[] {
    const {count, angle, width} = style.resolveValues(leaf.veins);
    return Array.from({length: count}, (_, index) => {
        const side = index % 2 === 0 ? -1 : 1;
        const lengthRatio = (style.isToy ? index - (index % 2) : index) / count;
        return {
            x: 0,
            y: 1.65 * lengthRatio - 0.85,
            angle: side * angle * (1 - 0.3 * lengthRatio),
            curvature: side * (0.7 - angle),
            length: 1.3 - 0.85 * lengthRatio,
            width: width * (1 - 0.35 * lengthRatio),
            branchDepth: 2 * style.realism,
        };
    });
}

function createBladeShader(style: Style, sampleSheet: SheetSampler, leaf: BroadLeaf, pose: BroadLeafPose): Shader {
    const {realism, sampleNoise} = style;
    const {seed, maturity = 1, faceLevel = Infinity} = pose;
    const length = getSpineLength(pose);
    const palette = style.resolveValues(leaf.palette);
    const {marginOpacity = 0} = style.resolveValues(leaf);
    const midrib = style.resolveValues(leaf.midrib);
    const roots = createSideVeins(style, leaf);
    const sampleVeins = createVeinMap({roots, tortuosity: 0.16 * realism, branchSpacing: 0.16, seed});
    return ({u, v}) => {
        const {point, marginRatio} = sampleSheet(u, v);
        const lengthRatio = point.y / length;
        const {ridge, distance} = sampleVeins((2 * point.x) / length, 2 * lengthRatio - 1);
        const visibility = style.isToy ? evaluateSmoothstep(0.13, 0.22, Math.abs(lengthRatio - faceLevel)) : 1;
        const ribTaper = clampValue(1 - (lengthRatio / midrib.end) ** 1.5, 0.001);
        const ribOffset = Math.abs(point.x) / (midrib.halfWidth * ribTaper);
        const ribWeight = visibility * evaluateSmoothstep(0, 0.1, ribTaper);
        const vein =
            visibility *
            Math.min(1, ridge / 0.014) *
            evaluateSmoothstep(1.02, 0.8, marginRatio) *
            evaluateSmoothstep(0.5, 1, ribOffset);
        const patch = sampleNoise(point.setZ(seed), {frequency: 1.8, octaves: 3});
        const pucker = sampleNoise(point, {frequency: 7, octaves: 2});
        const blister = realism * (Math.sin(22 * distance) + 0.6 * pucker) * evaluateSmoothstep(0.8, 1.8, ribOffset);
        const fiber = sampleNoise(createVector(ribOffset, 0.12 * point.y, seed), {frequency: 4, octaves: 2});
        const ribHeight = midrib.height * ribTaper * evaluateSmoothstep(1.5, 0, ribOffset) * (1 + 0.07 * fiber);
        return {
            color: blendColors(
                palette.young,
                [palette.mature, maturity + 0.5 * (lengthRatio - 0.7) + 0.25 * marginRatio ** 3],
                [palette.patch, realism * (0.25 + 0.35 * patch) * maturity],
                [palette.vein, marginOpacity * evaluateSmoothstep(0.95, 1, marginRatio)],
                [
                    palette.vein,
                    leaf.veins.opacity * vein +
                        ribWeight * evaluateSmoothstep(1.3, 0.7, ribOffset) * (1 - 0.1 * (realism + 1.5 * fiber)),
                ],
            ),
            roughness: (leaf.roughness ?? 0.38) + 0.06 * patch,
            height: ribWeight * ribHeight + 0.3 * vein * ridge - leaf.blisterHeight * blister,
        };
    };
}

/** Displaces both sides of the flat sheet along Z only, which keeps the seam at the tip closed. */
function createToyBlade(sheet: Mesh, ruffleShaders: Shader[], shadeBlade: Shader): Mesh {
    const shadeSide: Shader = vertex => {
        const {color, height = 0} = shadeBlade(vertex);
        const rimProfile = Math.tanh(3 * Math.sin(vertex.u * Math.PI)) * evaluateSmoothstep(0, 0.03, vertex.v);
        const ruffleHeight = ruffleShaders.reduce((sum, shadeRuffle) => sum + (shadeRuffle(vertex).height ?? 0), 0);
        return {color, height: (TOY_HALF_THICKNESS + height) * rimProfile + ruffleHeight * vertex.normal.z};
    };
    return mergeMeshes([sheet, flipNormals(sheet)].map(side => shadeMesh(side, 'vinyl', shadeSide)));
}

/** The last row of a sheet runs down the midrib and back, so its two halves must coincide. */
function closeTipSeam(sheet: Mesh): Mesh {
    const positions = sheet.positions.slice();
    const lastIndex = getVertexCount(sheet) - 1;
    const firstIndex = getVertexCount(sheet) - getColumnCount(sheet);
    for (let index = firstIndex; index <= lastIndex; index++) {
        const opposite = createVector().fromArray(sheet.positions, (firstIndex + lastIndex - index) * 3);
        opposite.lerp(createVector().fromArray(sheet.positions, index * 3), 0.5).toArray(positions, index * 3);
    }
    return {...sheet, positions};
}

function undulateBlade(style: Style, blade: Mesh, {undulation = 0}: BroadLeaf, seed: number): Mesh {
    return deformMesh(blade, point => {
        const noisePosition = createVector(point.x, point.y - 0.6 * Math.abs(point.x), 3 * seed);
        const swell = style.sampleNoise(noisePosition, {frequency: 1.1});
        const pucker =
            style.sampleNoise(noisePosition, {frequency: 3.6}) * evaluateSmoothstep(0, 0.15, Math.abs(point.x));
        const distanceFromBase = Math.hypot(2 * point.x, 0.6 * point.y);
        return point.setZ(
            point.z + undulation * (swell + 0.2 * pucker) * evaluateSmoothstep(0.1, 0.9, distanceFromBase),
        );
    });
}

export function createBroadLeaf(style: Style, leaf: BroadLeaf, pose: BroadLeafPose): Mesh {
    const {ruffles, isFrilled, material = 'satin'} = style.resolveValues(leaf);
    const sampleSheet = createSheetSampler(style, leaf, pose.width, getSpineLength(pose));
    const resolution = style.isToy ? TOY_RESOLUTION : leaf.resolution;
    let sheet = createGrid({resolution}, (u, v) => sampleSheet(u, v).point);
    const ruffleShaders: Shader[] = [];
    for (const ruffle of ruffles) {
        const sampleRuffle = createRuffleSampler(style, sampleSheet, ruffle, pose.seed);
        if (isFrilled) {
            sheet = closeTipSeam(addFrill(sheet, sampleRuffle));
        } else {
            ruffleShaders.push(createRuffleShader(sampleRuffle));
        }
    }
    const shadeBlade = createBladeShader(style, sampleSheet, leaf, pose);
    if (style.isToy) {
        return bendAlongSpine(createToyBlade(sheet, ruffleShaders, shadeBlade), pose);
    }

    const blade = [...ruffleShaders, shadeBlade].reduce((mesh, shader) => shadeMesh(mesh, material, shader), sheet);
    return bendAlongSpine(undulateBlade(style, blade, leaf, pose.seed), pose);
}
