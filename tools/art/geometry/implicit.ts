import {Box3, QuadraticBezierCurve3, type Vector3} from 'three';
import {scaleCellSize} from './density';
import {mixValues, createVector} from './math';
import type {Mesh} from './mesh';
import {type ScalarField, extractSurface} from './surfaceNets';

export interface Metaball {
    center: Vector3;
    radius: number;
}

interface BranchOptions {
    start: Vector3;
    /** Control point of the quadratic Bezier curve; the branch is straight without it. */
    control?: Vector3;
    end: Vector3;
    startRadius: number;
    endRadius: number;
}

interface UnionOptions {
    /** Size of the fillet between metaballs. */
    blendRadius: number;
    /** Edge length of the mesh. The cost is inversely proportional to its cube. */
    cellSize?: number;
}

export const METABALLS_PER_RADIUS = 3;
const INFLUENCE_IN_BLEND_RADII = 7;
/** Keeps the logarithm of the field finite outside the influence of every metaball. */
const MIN_DENSITY = 1e-9;

/** Returns a tapered chain of metaballs. */
export function createBranch({start, control, end, startRadius, endRadius}: BranchOptions): Metaball[] {
    const curve = new QuadraticBezierCurve3(start, control ?? start.clone().lerp(end, 0.5), end);
    const count = Math.ceil((curve.getLength() / Math.min(startRadius, endRadius)) * METABALLS_PER_RADIUS);
    return curve
        .getSpacedPoints(count)
        .map((center, index) => ({center, radius: mixValues(startRadius, endRadius, index / count)}));
}

function accumulateDensity(field: ScalarField, {center, radius}: Metaball, blendRadius: number, margin: number): void {
    const {values, counts, origin, cellSize} = field;
    const {x, y, z} = center.clone().sub(origin).divideScalar(cellSize);
    const extent = (radius + margin) / cellSize;
    for (let layer = Math.ceil(z - extent); layer < z + extent; layer++) {
        for (let row = Math.ceil(y - extent); row < y + extent; row++) {
            const squaredRowDistance = (row - y) ** 2 + (layer - z) ** 2;
            const halfChord = Math.sqrt(Math.max(0, extent * extent - squaredRowDistance));
            const rowOffset = (layer * counts[1] + row) * counts[0];
            for (let column = Math.ceil(x - halfChord); column < x + halfChord; column++) {
                const distance = Math.sqrt((column - x) * (column - x) + squaredRowDistance) * cellSize;
                values[rowOffset + column] += Math.exp((radius - distance) / blendRadius);
            }
        }
    }
}

/** Meshes the exponential smooth union of `metaballs`. The mesh has no u and v: shade it by position and normal. */
export function createSmoothUnion(metaballs: readonly Metaball[], options: UnionOptions): Mesh {
    const cellSize = scaleCellSize(options.cellSize ?? 0.012);
    const margin = options.blendRadius * INFLUENCE_IN_BLEND_RADII + cellSize * 2;
    const bounds = new Box3();
    for (const {center, radius} of metaballs) {
        bounds.union(new Box3().expandByPoint(center).expandByScalar(radius + margin + cellSize));
    }
    const counts = bounds.getSize(createVector()).divideScalar(cellSize).ceil().toArray();
    const values = new Float32Array(counts[0] * counts[1] * counts[2]);
    const field = {values, counts, origin: bounds.min, cellSize};
    for (const metaball of metaballs) {
        accumulateDensity(field, metaball, options.blendRadius, margin);
    }
    for (let index = 0; index < values.length; index++) {
        values[index] = Math.log(values[index] + MIN_DENSITY);
    }
    return extractSurface(field);
}
