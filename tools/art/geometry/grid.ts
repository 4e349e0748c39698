import type {Vector3} from 'three';
import {scaleVertexCount} from './density';
import {type Tuple2, mixValues} from './math';
import {type Mesh, allocateMesh} from './mesh';

/** The part of the unit square to tessellate. Each range defaults to [0, 1]. */
export interface GridDomain {
    uRange?: Tuple2;
    vRange?: Tuple2;
}

interface GridOptions extends GridDomain {
    /** Vertex counts along u and v in a final realistic render; toys and previews use fewer. */
    resolution: Tuple2;
    /** Joins the last column to the first. */
    isPeriodic?: boolean;
}

/** Tessellates a parametric surface. Its normal is dP/du x dP/dv. */
export function createGrid(options: GridOptions, getPosition: (u: number, v: number) => Vector3): Mesh {
    return createGridByRow(options, v => u => getPosition(u, v));
}

/** The same as createGrid, for a surface that computes some values once per row. */
export function createGridByRow(options: GridOptions, createRow: (v: number) => (u: number) => Vector3): Mesh {
    const {resolution, isPeriodic = false, uRange = [0, 1], vRange = [0, 1]} = options;
    const [columnCount, rowCount] = resolution.map(scaleVertexCount);
    const spanCount = isPeriodic ? columnCount : columnCount - 1;
    const mesh = allocateMesh(columnCount * rowCount, spanCount * (rowCount - 1) * 6);
    for (let row = 0; row < rowCount; row++) {
        const v = mixValues(vRange[0], vRange[1], row / (rowCount - 1));
        const getPosition = createRow(v);
        for (let column = 0; column < columnCount; column++) {
            const u = mixValues(uRange[0], uRange[1], column / spanCount);
            const index = row * columnCount + column;
            getPosition(u).toArray(mesh.positions, index * 3);
            mesh.uvs[index * 2] = u;
            mesh.uvs[index * 2 + 1] = v;
            if (row < rowCount - 1 && column < spanCount) {
                const next = row * columnCount + ((column + 1) % columnCount);
                const corners = [index, next, next + columnCount, index, next + columnCount, index + columnCount];
                mesh.indices.set(corners, (row * spanCount + column) * 6);
            }
        }
    }
    return mesh;
}

/** Returns the number of vertices in each row of a mesh from createGrid. */
export function getColumnCount({uvs}: Mesh): number {
    let columnCount = 1;
    while (uvs[columnCount * 2 + 1] === uvs[1]) {
        columnCount++;
    }
    return columnCount;
}
