import type {CatmullRomCurve3} from 'three';
import {createSmoothCurve} from './curve';
import {createGridByRow} from './grid';
import {TAU, type Tuple2, type Tuple3, createRamp, createVector} from './math';
import type {Mesh} from './mesh';

export interface SweepOptions {
    /** Control points from v = 0 to v = 1. */
    path: readonly Tuple3[];
    /** A constant, or [v, radius] keyframes. */
    radius: number | readonly Tuple2[];
    /** Vertex counts around and along the path. */
    resolution?: Tuple2;
    /** Fraction of the path length used by each rounded end cap. */
    capLength?: number;
    /** Width of the path smoothing kernel, as a fraction of the path length. */
    smoothing?: number;
    /** Multiplies the radius, for ridges and flattened sections. */
    getSectionScale?: (u: number, v: number) => number;
}

const DEFAULT_SMOOTHING = 0.05;

/** Returns the center line of a sweep along `path`; its getPoint(v) and getTangent(v) locate attached parts. */
export function createPathCurve(path: readonly Tuple3[], smoothing = DEFAULT_SMOOTHING): CatmullRomCurve3 {
    const controlPoints = path.map(point => createVector(...point));
    return createSmoothCurve(controlPoints, smoothing);
}

/** Sweeps a circle along a path. u is the angle in turns; u = 0 starts on the side that faces the camera. */
export function createSweep(options: SweepOptions): Mesh {
    const {path, radius, resolution = [40, 100], capLength = 0.03, smoothing, getSectionScale} = options;
    const curve = createPathCurve(path, smoothing);
    const getRadius = typeof radius === 'number' ? (): number => radius : createRamp(radius);
    // Each row projects the previous normal (parallel transport). The offset keeps it from being parallel to a path.
    const normal = createVector(0.001, -1, 0.002);
    return createGridByRow({resolution, isPeriodic: true}, v => {
        const center = curve.getPoint(v);
        const tangent = curve.getTangent(v);
        normal.projectOnPlane(tangent).normalize();
        const binormal = tangent.cross(normal);
        const capScale = Math.sqrt(1 - Math.max(0, 1 - Math.min(v, 1 - v) / capLength) ** 2);
        const rowRadius = getRadius(v) * capScale;
        return u => {
            const distance = rowRadius * (getSectionScale?.(u, v) ?? 1);
            return center
                .clone()
                .addScaledVector(normal, distance * Math.cos(u * TAU))
                .addScaledVector(binormal, distance * Math.sin(u * TAU));
        };
    });
}
