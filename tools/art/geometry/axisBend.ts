import type {Mesh} from './mesh';
import {deformMesh} from './transform';

export interface AxisBend {
    /** Radians per unit length, not 0. A positive value turns both ends toward +X. */
    curvature: number;
    /** Bends only the part below this z. Without it, the whole mesh bends about z = 0. */
    maxZ?: number;
}

/** Bends the Z axis of `mesh` into a circular arc in the XZ plane. */
export function bendAxis(mesh: Mesh, {curvature, maxZ}: AxisBend): Mesh {
    const radius = 1 / curvature;
    const pivotZ = maxZ ?? 0;
    return deformMesh(mesh, position => {
        if (position.z > (maxZ ?? Infinity)) {
            return position;
        }
        const angle = (position.z - pivotZ) * curvature;
        const distance = radius - position.x;
        return position.set(radius - distance * Math.cos(angle), position.y, pivotZ + distance * Math.sin(angle));
    });
}
