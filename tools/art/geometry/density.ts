/** Counts up to this value are never reduced, so that small parts keep their shape. */
const MIN_SCALED_VERTEX_COUNT = 32;

let meshDensity = 1;

/** Sets the factor applied to every mesh resolution. The render command calls it before it builds a food. */
export function setMeshDensity(density: number): void {
    meshDensity = density;
}

export function scaleVertexCount(count: number): number {
    return Math.round(Math.max(count * meshDensity, Math.min(count, MIN_SCALED_VERTEX_COUNT)));
}

export function scaleCellSize(cellSize: number): number {
    return cellSize / meshDensity;
}
