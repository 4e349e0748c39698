import type {Vector3} from 'three';
import type {MaterialName} from '../materials';
import {type ColorInput, parseColor} from './color';
import {createVector} from './math';

/** An indexed triangle mesh. +Z is up, and the camera is on the -Y side. */
export interface Mesh {
    positions: Float32Array;
    uvs: Float32Array;
    /** Linear RGB and roughness per vertex. */
    colors: Float32Array;
    indices: Uint32Array;
    material: MaterialName;
    /** An accessory is omitted from the silhouette. */
    isAccessory: boolean;
}

export interface Vertex {
    position: Vector3;
    normal: Vector3;
    u: number;
    v: number;
}

export interface Surface {
    color: ColorInput;
    /** From 0.1 (wet) to 0.9 (dry). */
    roughness?: number;
    /** Displacement along the normal. */
    height?: number;
}

export type Shader = (vertex: Vertex) => Surface;

const DEFAULT_ROUGHNESS = 0.45;

export function allocateMesh(vertexCount: number, indexCount: number): Mesh {
    return {
        positions: new Float32Array(vertexCount * 3),
        uvs: new Float32Array(vertexCount * 2),
        colors: new Float32Array(vertexCount * 4),
        indices: new Uint32Array(indexCount),
        material: 'matte',
        isAccessory: false,
    };
}

export function getVertexCount(mesh: Mesh): number {
    return mesh.positions.length / 3;
}

/** Returns unnormalized vertex normals; the length of each is proportional to the adjacent area. */
export function computeNormals({positions, indices}: Mesh): Float32Array {
    const normals = new Float32Array(positions.length);
    const origin = createVector();
    const edge = createVector();
    const normal = createVector();
    for (let offset = 0; offset < indices.length; offset += 3) {
        origin.fromArray(positions, indices[offset] * 3);
        edge.fromArray(positions, indices[offset + 2] * 3).sub(origin);
        normal.fromArray(positions, indices[offset + 1] * 3).sub(origin);
        normal.cross(edge);
        for (let corner = 0; corner < 3; corner++) {
            const normalOffset = indices[offset + corner] * 3;
            normals[normalOffset] += normal.x;
            normals[normalOffset + 1] += normal.y;
            normals[normalOffset + 2] += normal.z;
        }
    }
    return normals;
}

export function getVertex({positions, uvs}: Mesh, normals: Float32Array, index: number): Vertex {
    const offset = index * 3;
    return {
        position: createVector(positions[offset], positions[offset + 1], positions[offset + 2]),
        normal: createVector(normals[offset], normals[offset + 1], normals[offset + 2]).normalize(),
        u: uvs[index * 2],
        v: uvs[index * 2 + 1],
    };
}

/** Returns a copy of `mesh` that is colored and displaced by evaluating `shader` at each vertex. */
export function shadeMesh(mesh: Mesh, material: MaterialName, shader: Shader): Mesh {
    const normals = computeNormals(mesh);
    const positions = new Float32Array(mesh.positions.length);
    const colors = new Float32Array(mesh.colors.length);
    for (let index = 0; index < getVertexCount(mesh); index++) {
        const vertex = getVertex(mesh, normals, index);
        const {color, roughness = DEFAULT_ROUGHNESS, height = 0} = shader(vertex);
        vertex.position.addScaledVector(vertex.normal, height).toArray(positions, index * 3);
        parseColor(color).toArray(colors, index * 4);
        colors[index * 4 + 3] = roughness;
    }
    return {...mesh, positions, colors, material};
}

/** Concatenates `meshes`. The result takes its material and accessory flag from the first one. */
export function mergeMeshes(meshes: readonly Mesh[]): Mesh {
    const vertexCount = meshes.reduce((sum, mesh) => sum + getVertexCount(mesh), 0);
    const indexCount = meshes.reduce((sum, mesh) => sum + mesh.indices.length, 0);
    const merged = allocateMesh(vertexCount, indexCount);
    let vertexOffset = 0;
    let indexOffset = 0;
    for (const mesh of meshes) {
        merged.positions.set(mesh.positions, vertexOffset * 3);
        merged.uvs.set(mesh.uvs, vertexOffset * 2);
        merged.colors.set(mesh.colors, vertexOffset * 4);
        for (let offset = 0; offset < mesh.indices.length; offset++) {
            merged.indices[indexOffset++] = mesh.indices[offset] + vertexOffset;
        }
        vertexOffset += getVertexCount(mesh);
    }
    const {material, isAccessory} = meshes[0] ?? merged;
    return {...merged, material, isAccessory};
}

export function findNearestPosition({positions}: Mesh, target: Vector3): Vector3 {
    const nearest = createVector().fromArray(positions);
    const candidate = createVector();
    for (let offset = 3; offset < positions.length; offset += 3) {
        if (candidate.fromArray(positions, offset).distanceToSquared(target) < nearest.distanceToSquared(target)) {
            nearest.copy(candidate);
        }
    }
    return nearest;
}
