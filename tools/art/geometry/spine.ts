import type {CatmullRomCurve3} from 'three';
import {createSmoothCurve} from './curve';
import {type Tuple2, clampValue, mixValues, createVector} from './math';
import type {Mesh} from './mesh';
import {deformMesh, transformMesh} from './transform';

/** The shape of a leaf that grows around the Z axis of a plant. */
export interface SpinePose {
    /** [distance from the axis, z] control points from the base to the tip. */
    spine: readonly Tuple2[];
    /**
     * Curvature of the cross-section toward the axis, at the base and at the tip.
     * Without it, the sheet lies on the surface of revolution of `spine`.
     */
    cup?: Tuple2;
    /** Degrees about Z; 0 is the camera's side. */
    azimuth?: number;
}

const SMOOTHING = 0.04;
const SEGMENT_COUNT = 400;
const MIN_CURVATURE = 1e-4;

function createSpineCurve({spine}: SpinePose): CatmullRomCurve3 {
    const controlPoints = spine.map(([radius, z]) => createVector(0, -radius, z));
    return createSmoothCurve(controlPoints, SMOOTHING);
}

export function getSpineLength(pose: SpinePose): number {
    return createSpineCurve(pose).getLength();
}

/** Bends a `sheet` that extends along +Y, so that its Y axis follows the spine and its +Z side faces outward. */
export function bendAlongSpine(sheet: Mesh, pose: SpinePose): Mesh {
    const {spine, cup, azimuth = 0} = pose;
    const curve = createSpineCurve(pose);
    const segmentLength = curve.getLength() / SEGMENT_COUNT;
    const centers = curve.getPoints(SEGMENT_COUNT);
    const normals = centers.map((_, index) => createVector(1, 0, 0).cross(curve.getTangent(index / SEGMENT_COUNT)));
    const maxRadius = Math.max(...spine.map(([radius]) => radius));
    const bentSheet = deformMesh(sheet, ({x, y, z}) => {
        const index = clampValue(Math.floor(y / segmentLength), 0, SEGMENT_COUNT - 1);
        const weight = y / segmentLength - index;
        const center = createVector().lerpVectors(centers[index], centers[index + 1], weight);
        const normal = createVector().lerpVectors(normals[index], normals[index + 1], clampValue(weight));
        if (!cup) {
            return center.addScaledVector(normal, z).applyAxisAngle(createVector(0, 0, 1), x / maxRadius);
        }
        const radius = 1 / (mixValues(cup[0], cup[1], (index + weight) / SEGMENT_COUNT) || MIN_CURVATURE);
        center.addScaledVector(normal, (radius + z) * Math.cos(x / radius) - radius);
        return center.setX((radius + z) * Math.sin(x / radius));
    });
    return transformMesh(bentSheet, {rotation: [0, 0, azimuth]});
}

/** Interpolates two spines that have the same number of control points. */
export function mixSpines(start: readonly Tuple2[], end: readonly Tuple2[], weight: number): Tuple2[] {
    return start.map(([radius, z], index) => [
        mixValues(radius, end[index][0], weight),
        mixValues(z, end[index][1], weight),
    ]);
}
