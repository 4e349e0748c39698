import {Box3, Euler, MathUtils, Matrix4, Quaternion, type Vector3} from 'three';
import {type Tuple3, createVector} from './math';
import type {Mesh} from './mesh';

/** Applied in the order scale, rotation, position. */
export interface Transform {
    scale?: number | Tuple3;
    /** Degrees about world X, then Y, then Z. */
    rotation?: Tuple3;
    position?: Tuple3;
}

/** Returns a copy of `mesh` with mapped positions. `mapPosition` may modify and return its argument. */
export function deformMesh(mesh: Mesh, mapPosition: (position: Vector3) => Vector3): Mesh {
    const positions = new Float32Array(mesh.positions.length);
    const position = createVector();
    for (let offset = 0; offset < positions.length; offset += 3) {
        mapPosition(position.fromArray(mesh.positions, offset)).toArray(positions, offset);
    }
    return {...mesh, positions};
}

export function transformMesh(mesh: Mesh, {position = [0, 0, 0], rotation = [0, 0, 0], scale = 1}: Transform): Mesh {
    const [x, y, z] = rotation.map(MathUtils.degToRad);
    const matrix = new Matrix4().compose(
        createVector(...position),
        new Quaternion().setFromEuler(new Euler(x, y, z, 'ZYX')),
        typeof scale === 'number' ? createVector(scale, scale, scale) : createVector(...scale),
    );
    return deformMesh(mesh, point => point.applyMatrix4(matrix));
}

export function transformGroup(meshes: readonly Mesh[], transform: Transform): Mesh[] {
    return meshes.map(mesh => transformMesh(mesh, transform));
}

export function flipNormals(mesh: Mesh): Mesh {
    return {...mesh, indices: mesh.indices.toReversed()};
}

export function computeBounds(meshes: readonly Mesh[]): Box3 {
    return meshes.reduce((bounds, mesh) => bounds.union(new Box3().setFromArray(mesh.positions)), new Box3());
}
