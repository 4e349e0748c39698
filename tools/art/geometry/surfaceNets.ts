import type {Vector3} from 'three';
import {type Tuple3, createVector} from './math';
import {type Mesh, allocateMesh} from './mesh';

/** Samples on a regular grid, X varying fastest. Values are positive inside the solid and negative on the border. */
export interface ScalarField {
    values: Float32Array;
    counts: Tuple3;
    origin: Vector3;
    cellSize: number;
}

const CORNERS = [0, 1].flatMap(z => [0, 1].flatMap(y => [0, 1].map(x => createVector(x, y, z))));
/** Pairs of indices into CORNERS. */
const EDGES = CORNERS.flatMap((corner, start) =>
    CORNERS.flatMap((other, end) => (start < end && corner.distanceTo(other) === 1 ? [[start, end]] : [])),
);
const SMOOTHING_ITERATION_COUNT = 3;

function isSurfaceCell(values: Float32Array, cell: number, cornerOffsets: number[]): boolean {
    const isInside = values[cell] > 0;
    for (let corner = 1; corner < cornerOffsets.length; corner++) {
        if (values[cell + cornerOffsets[corner]] > 0 !== isInside) {
            return true;
        }
    }
    return false;
}

/** Returns the mean of the zero crossings on the edges of a unit cell. */
function locateCellVertex(cornerValues: number[]): Vector3 {
    const sum = createVector();
    let crossingCount = 0;
    for (const [start, end] of EDGES) {
        if (cornerValues[start] > 0 !== cornerValues[end] > 0) {
            const weight = cornerValues[start] / (cornerValues[start] - cornerValues[end]);
            sum.add(CORNERS[start].clone().lerp(CORNERS[end], weight));
            crossingCount++;
        }
    }
    return sum.divideScalar(crossingCount);
}

function averageNeighbors({positions, indices}: Mesh): Float32Array {
    const sums = new Float32Array(positions.length);
    const neighborCounts = new Uint16Array(positions.length / 3);
    for (let offset = 0; offset < indices.length; offset++) {
        const neighbor = indices[offset % 3 === 2 ? offset - 2 : offset + 1];
        for (let axis = 0; axis < 3; axis++) {
            sums[indices[offset] * 3 + axis] += positions[neighbor * 3 + axis];
        }
        neighborCounts[indices[offset]]++;
    }
    return sums.map((sum, offset) => sum / neighborCounts[Math.floor(offset / 3)]);
}

/** Meshes the zero level set of a field with the surface nets algorithm. */
export function extractSurface({values, counts: [countX, countY], origin, cellSize}: ScalarField): Mesh {
    const strides = [1, countX, countX * countY];
    const cornerOffsets = CORNERS.map(corner => corner.dot(createVector(...strides)));
    const vertexIndices = new Uint32Array(values.length);
    const positions: number[] = [];
    const indices: number[] = [];
    for (let cell = 0; cell < values.length - cornerOffsets[7]; cell++) {
        if (!isSurfaceCell(values, cell, cornerOffsets)) {
            continue;
        }
        const vertex = locateCellVertex(cornerOffsets.map(offset => values[cell + offset]));
        vertex.add(createVector(cell % countX, Math.floor(cell / countX) % countY, Math.floor(cell / strides[2])));
        vertex.multiplyScalar(cellSize).add(origin);
        vertexIndices[cell] = positions.length / 3;
        positions.push(vertex.x, vertex.y, vertex.z);

        const isInside = values[cell] > 0;
        for (let axis = 0; axis < 3; axis++) {
            if (values[cell + strides[axis]] > 0 !== isInside) {
                const first = strides[(axis + (isInside ? 1 : 2)) % 3];
                const second = strides[(axis + (isInside ? 2 : 1)) % 3];
                const quad = [0, first, first + second, second].map(offset => vertexIndices[cell - offset]);
                indices.push(quad[0], quad[1], quad[2], quad[0], quad[2], quad[3]);
            }
        }
    }
    const mesh = allocateMesh(positions.length / 3, indices.length);
    mesh.positions.set(positions);
    mesh.indices.set(indices);
    for (let iteration = 0; iteration < SMOOTHING_ITERATION_COUNT; iteration++) {
        mesh.positions = averageNeighbors(mesh);
    }
    return mesh;
}
