import type {Vector3} from 'three';
import type {GridDomain} from '../geometry/grid';
import {DEFAULT_LATHE_RESOLUTION, type LatheOptions, createLathe, createLatheSurface} from '../geometry/lathe';
import {type Tuple2, evaluateSmoothstep, createVector} from '../geometry/math';
import {type Mesh, type Shader, shadeMesh} from '../geometry/mesh';
import {getStreakPosition, sampleNoise} from '../geometry/noise';
import {deformMesh, flipNormals, transformGroup} from '../geometry/transform';
import type {MaterialName} from '../materials';
import type {Style} from '../style';
import {type FaceShape, type Flesh, createCutFace} from './cutFace';

/** A lathe and its skin. One Body yields the whole food and each cut piece; a piece lists its skin first. */
export interface Body extends LatheOptions {
    material: MaterialName;
    shadeSkin: Shader;
}

interface CrosswiseOptions {
    /** The v of the body at which it is cut. */
    level?: number;
}

interface HollowOptions {
    /** Fraction of the radius that is removed around the center. */
    hollow?: number;
}

const FACE_RING_RATIO = 0.3;
const SEAM_PARAMETER_WIDTH = 0.008;
const WALL_RESOLUTION: Tuple2 = [240, 200];

/** Replaces the asymmetry warp with a radial one, which keeps every cut planar. */
function getPlanarShape({profile, resolution, asymmetry = 0, getSectionScale}: Body): LatheOptions {
    const getWarp = (u: number, v: number): number =>
        asymmetry * sampleNoise(getStreakPosition(u, v, {axialScale: 3}), {frequency: 0.5});
    return {profile, resolution, getSectionScale: (u, v) => (getSectionScale?.(u, v) ?? 1) * (1 + getWarp(u, v))};
}

function getSeamFade(parameter: number, range?: Tuple2): number {
    return range
        ? evaluateSmoothstep(0, SEAM_PARAMETER_WIDTH, Math.min(parameter - range[0], range[1] - parameter))
        : 1;
}

/** Displacement fades to 0 at each cut, so that the skin stays joined to the face. */
function createSkin(body: Body, domain: GridDomain): Mesh {
    return shadeMesh(createLathe(getPlanarShape(body), domain), body.material, vertex => {
        const {color, roughness, height = 0} = body.shadeSkin(vertex);
        const fade = getSeamFade(vertex.u, domain.uRange) * getSeamFade(vertex.v, domain.vRange);
        return {color, roughness, height: height * fade};
    });
}

function getFaceResolution({resolution = DEFAULT_LATHE_RESOLUTION}: Body): Tuple2 {
    return [resolution[0], resolution[0] * FACE_RING_RATIO];
}

function getLevelHeight({profile}: Body, level: number): number {
    return createLatheSurface({profile})(level)(0).z;
}

function getAxisCenter(body: Body): number {
    return (getLevelHeight(body, 0) + getLevelHeight(body, 1)) / 2;
}

function getCrossSection(body: Body, level: number, hollow: number): FaceShape {
    const getRingPoint = createLatheSurface(getPlanarShape(body))(level);
    const getOutlinePoint = (u: number): Vector3 => getRingPoint(u).setZ(0);
    return {getOutlinePoint, center: createVector(), isClosed: true, hollow, resolution: getFaceResolution(body)};
}

/** Returns the half section at the angle `turns`: x is the distance from the axis and y is the body's z. */
function getMeridianSection(body: Body, turns: number, hollow: number): FaceShape {
    const getRing = createLatheSurface(getPlanarShape(body));
    const getOutlinePoint = (u: number): Vector3 => {
        const {x, y, z} = getRing(u)(turns);
        return createVector(Math.hypot(x, y), z);
    };
    const [columnCount, ringCount] = getFaceResolution(body);
    const center = createVector(0, getAxisCenter(body));
    return {getOutlinePoint, center, isClosed: false, hollow, resolution: [columnCount / 2, ringCount]};
}

/** Colors the inner `wall` of a hollow piece as the adjacent edge of its face. `axis` runs along that edge. */
function shadeWall(wall: Mesh, axis: 'u' | 'v', section: FaceShape, flesh: Flesh): Mesh {
    return shadeMesh(flipNormals(wall), flesh.material ?? 'wet', vertex => {
        const u = vertex[axis];
        const skinPoint = section.getOutlinePoint(u);
        const position = section.center.clone().lerp(skinPoint, section.hollow);
        const depth = position.distanceTo(skinPoint);
        return {color: flesh.shadeFace({...vertex, position, u, v: section.hollow, depth}).color, roughness: 0.3};
    });
}

export function createWhole(body: Body): Mesh {
    return shadeMesh(createLathe(body), body.material, body.shadeSkin);
}

/** Returns the part below `level`. Its face is centered on the origin and looks along +Z. */
export function createCrosswiseHalf(style: Style, body: Body, options: Flesh & CrosswiseOptions): Mesh[] {
    const {level = 0.5} = options;
    const skin = createSkin(body, {vRange: [0, level]});
    return [
        ...transformGroup([skin], {position: [0, 0, -getLevelHeight(body, level)]}),
        ...createCutFace(style, getCrossSection(body, level, 0), options),
    ];
}

/** Returns a disk or ring below `level`, oriented as a crosswise half. Its underside is open. */
export function createSlice(
    style: Style,
    body: Body,
    options: Flesh & CrosswiseOptions & HollowOptions & {thickness: number},
): Mesh[] {
    const {level = 0.5, hollow = 0, thickness} = options;
    const levelStep = 0.05;
    const topHeight = getLevelHeight(body, level);
    const heightPerLevel = (topHeight - getLevelHeight(body, level - levelStep)) / levelStep;
    const domain: GridDomain = {vRange: [Math.max(0, level - thickness / heightPerLevel), level]};
    const section = getCrossSection(body, level, hollow);
    const sides = [createSkin(body, domain)];
    if (hollow > 0) {
        const band = createLathe({...getPlanarShape(body), resolution: WALL_RESOLUTION}, domain);
        const wall = deformMesh(band, point => point.multiply(createVector(hollow, hollow, 1)));
        sides.push(shadeWall(wall, 'u', section, options));
    }
    return [...transformGroup(sides, {position: [0, 0, -topHeight]}), ...createCutFace(style, section, options)];
}

/** Returns a half cut through the axis. Its face looks along +Z, and the body's +Z becomes +Y. */
export function createLengthwiseHalf(style: Style, body: Body, flesh: Flesh): Mesh[] {
    const right = getMeridianSection(body, 0, 0);
    const left = getMeridianSection(body, 0.5, 0);
    const getOutlinePoint = (u: number): Vector3 =>
        u < 0.5 ? right.getOutlinePoint(2 * u) : left.getOutlinePoint(2 - 2 * u).multiply(createVector(-1, 1, 1));
    const section = {...right, getOutlinePoint, isClosed: true, resolution: getFaceResolution(body)};
    const skin = createSkin(body, {uRange: [0, 0.5]});
    return [...transformGroup([skin], {rotation: [-90, 0, 0]}), ...createCutFace(style, section, flesh)];
}

/**
 * Returns a wedge of `angle` degrees, or a crescent when it is hollow. It lies on its skin with its ridge along X,
 * and one face looks at the camera. Each face is shaded as the x > 0 side of a lengthwise half.
 */
export function createWedge(style: Style, body: Body, options: Flesh & HollowOptions & {angle: number}): Mesh[] {
    const {angle, hollow = 0} = options;
    const domain: GridDomain = {uRange: [0, angle / 360]};
    const frontSection = getMeridianSection(body, 0, hollow);
    const backFace = createCutFace(style, getMeridianSection(body, angle / 360, hollow), options);
    const meshes = [
        createSkin(body, domain),
        ...transformGroup(createCutFace(style, frontSection, options), {rotation: [90, 0, 0]}),
        ...transformGroup(backFace.map(flipNormals), {scale: [1, 1, -1], rotation: [90, 0, angle]}),
    ];
    if (hollow > 0) {
        const center = createVector(0, 0, getAxisCenter(body));
        const lune = createLathe({...getPlanarShape(body), resolution: WALL_RESOLUTION}, domain);
        const wall = deformMesh(lune, point => point.lerp(center, 1 - hollow));
        meshes.push(shadeWall(wall, 'v', frontSection, options));
    }
    return transformGroup(transformGroup(meshes, {rotation: [0, 0, -angle / 2]}), {rotation: [0, 90, 0]});
}
