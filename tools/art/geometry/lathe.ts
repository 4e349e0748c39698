import type {Vector3} from 'three';
import {createSmoothCurve} from './curve';
import {type GridDomain, createGrid, createGridByRow} from './grid';
import {TAU, type Tuple2, type Tuple3, createVector} from './math';
import type {Mesh} from './mesh';
import {warpPosition} from './noise';

export interface LatheOptions {
    /** [radius, z] control points from the bottom (v = 0) to the top (v = 1). */
    profile: readonly Tuple2[];
    /** Vertex counts around and along the axis. The default suits a body that fills the image. */
    resolution?: Tuple2;
    /** Amplitude of the low-frequency warp that removes rotational symmetry. */
    asymmetry?: number;
    /** Multiplies the radius, for lobes, ribs and creases. */
    getSectionScale?: (u: number, v: number) => number;
}

export const DEFAULT_LATHE_RESOLUTION: Tuple2 = [720, 400];
const PROFILE_SMOOTHING = 0.02;
const ASYMMETRY_FREQUENCY = 0.45;
const OVAL_SEGMENT_COUNT = 40;

/** Returns the surface of a lathe as a function of v, then u. */
export function createLatheSurface(options: LatheOptions): (v: number) => (u: number) => Vector3 {
    const {profile, asymmetry = 0, getSectionScale} = options;
    const controlPoints = profile.map(([radius, z]) => createVector(radius, 0, z));
    const curve = createSmoothCurve(controlPoints, PROFILE_SMOOTHING);
    const warp = {frequency: ASYMMETRY_FREQUENCY, amplitude: asymmetry};
    return v => {
        const profilePoint = curve.getPoint(v);
        return u => {
            const radius = profilePoint.x * (getSectionScale?.(u, v) ?? 1);
            const position = createVector(radius * Math.cos(u * TAU), radius * Math.sin(u * TAU), profilePoint.z);
            return asymmetry ? warpPosition(position, warp) : position;
        };
    };
}

/** Revolves a profile about Z. u is the angle in turns from +X, so u = 0.75 faces the camera. */
export function createLathe(options: LatheOptions, {uRange = [0, 1], vRange = [0, 1]}: GridDomain = {}): Mesh {
    const [columnCount, rowCount] = options.resolution ?? DEFAULT_LATHE_RESOLUTION;
    const uExtent = uRange[1] - uRange[0];
    const vExtent = vRange[1] - vRange[0];
    const resolution: Tuple2 = [Math.max(3, columnCount * uExtent), Math.max(3, rowCount * vExtent)];
    return createGridByRow({resolution, uRange, vRange, isPeriodic: uExtent === 1}, createLatheSurface(options));
}

/** Returns the position of the pole at v = 1, which is the last vertex of a lathe. */
export function getTopPole({positions}: Mesh): Vector3 {
    return createVector().fromArray(positions, positions.length - 3);
}

/** Returns a superellipse profile centered on the origin. An `exponent` above 2 is boxier, below 2 more pointed. */
export function createOvalProfile(options: {radius: number; halfHeight: number; exponent?: number}): Tuple2[] {
    const {radius, halfHeight, exponent = 2} = options;
    return Array.from({length: OVAL_SEGMENT_COUNT + 1}, (_, index) => {
        const sine = Math.sin((index / OVAL_SEGMENT_COUNT) * Math.PI);
        const cosine = Math.cos((index / OVAL_SEGMENT_COUNT) * Math.PI);
        const scale = (Math.abs(sine) ** exponent + Math.abs(cosine) ** exponent) ** (-1 / exponent);
        return [radius * sine * scale, -halfHeight * cosine * scale];
    });
}

export function createEllipsoid({radii, segmentCount = 16}: {radii: Tuple3; segmentCount?: number}): Mesh {
    const scale = createVector(...radii);
    return createGrid({resolution: [segmentCount, Math.ceil(segmentCount * 0.6)], isPeriodic: true}, (u, v) => {
        const radius = Math.sin(v * Math.PI);
        return createVector(radius * Math.cos(u * TAU), radius * Math.sin(u * TAU), -Math.cos(v * Math.PI)).multiply(
            scale,
        );
    });
}
