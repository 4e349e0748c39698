import {CatmullRomCurve3, type Vector3} from 'three';
import {createVector} from './math';

const SAMPLE_COUNT = 160;
const ARC_LENGTH_DIVISION_COUNT = 800;

/**
 * Returns a spline through `controlPoints` whose parameter is approximately proportional to arc length.
 * Laplacian smoothing removes the curvature discontinuities that show in highlights; `smoothing` is its kernel width
 * as a fraction of the length.
 */
export function createSmoothCurve(controlPoints: Vector3[], smoothing: number): CatmullRomCurve3 {
    const curve = new CatmullRomCurve3(controlPoints);
    curve.arcLengthDivisions = ARC_LENGTH_DIVISION_COUNT;
    const points = curve.getSpacedPoints(SAMPLE_COUNT);
    const midpoint = createVector();
    for (let iteration = 0; iteration < (SAMPLE_COUNT * smoothing) ** 2; iteration++) {
        for (let index = 1; index < SAMPLE_COUNT; index++) {
            points[index].lerp(midpoint.lerpVectors(points[index - 1], points[index + 1], 0.5), 0.5);
        }
    }
    return new CatmullRomCurve3(points);
}
