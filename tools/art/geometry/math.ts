import {Vector3} from 'three';

export type Tuple2 = readonly [number, number];
export type Tuple3 = readonly [number, number, number];

export const TAU = Math.PI * 2;
export const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

export function createVector(x = 0, y = 0, z = 0): Vector3 {
    return new Vector3(x, y, z);
}

/** Returns the unit vector in the XY plane at `angle` radians from +X. */
export function createRadialDirection(angle: number): Vector3 {
    return createVector(Math.cos(angle), Math.sin(angle));
}

export function clampValue(value: number, min = 0, max = 1): number {
    return Math.min(max, Math.max(min, value));
}

export function mixValues(start: number, end: number, weight: number): number {
    return start + (end - start) * weight;
}

export function getFractionalPart(value: number): number {
    return value - Math.floor(value);
}

/** Eases from 0 at `zeroEdge` to 1 at `oneEdge`. The edges may be in either order. */
export function evaluateSmoothstep(zeroEdge: number, oneEdge: number, value: number): number {
    const t = clampValue((value - zeroEdge) / (oneEdge - zeroEdge));
    return t * t * (3 - 2 * t);
}

/** Concentrates evenly spaced values at both ends of [0, 1], where an outline curves most. */
export function easeInOutSine(value: number): number {
    return (1 - Math.cos(value * Math.PI)) / 2;
}

/** Returns 1 at `distance` 0 and 0.37 at `width`. */
export function evaluateGaussian(distance: number, width: number): number {
    const ratio = distance / width;
    return Math.exp(-ratio * ratio);
}

export function computeSmoothMin(left: number, right: number, blendRadius: number): number {
    return Math.min(left, right) - Math.max(blendRadius - Math.abs(left - right), 0) ** 2 / (4 * blendRadius);
}

/** Returns the monotone cubic interpolation of two or more [input, output] keyframes sorted by input. */
export function createRamp(keyframes: readonly Tuple2[]): (input: number) => number {
    const slopes = keyframes.slice(1).map(([x, y], index) => (y - keyframes[index][1]) / (x - keyframes[index][0]));
    const tangents = keyframes.map((_, index) => {
        const left = slopes[index - 1] ?? slopes[index];
        const right = slopes[index] ?? left;
        return left * right > 0 ? (2 * left * right) / (left + right) : 0;
    });
    return input => {
        let index = 0;
        while (index < keyframes.length - 2 && input > keyframes[index + 1][0]) {
            index++;
        }
        const [x0, y0] = keyframes[index];
        const [x1, y1] = keyframes[index + 1];
        const t = clampValue((input - x0) / (x1 - x0));
        const tangentTerm = (x1 - x0) * t * (1 - t) * (tangents[index] * (1 - t) - tangents[index + 1] * t);
        return mixValues(y0, y1, evaluateSmoothstep(0, 1, t)) + tangentTerm;
    };
}
