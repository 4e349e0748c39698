import {Matrix4, type Vector3} from 'three';
import {type ColorInput, parseColor} from './color';
import {getColumnCount} from './grid';
import {GOLDEN_ANGLE, TAU, getFractionalPart, createVector} from './math';
import {type Mesh, type Vertex, computeNormals, getVertex} from './mesh';
import {createRandom} from './noise';
import {deformMesh} from './transform';

interface InstanceOptions {
    position: Vector3;
    /** Direction of the template's +Z. Its +Y turns toward world +Z. */
    normal: Vector3;
    scale?: number;
    /** Multiplies the template's colors. */
    tint?: ColorInput;
}

interface EvenScatterOptions {
    count: number;
    /** Scales the local distance between sites. */
    getSpacing?: (vertex: Vertex) => number;
}

const CANDIDATES_PER_SITE = 30;

/** Returns `count` unit directions on a Fibonacci spiral, from +Z down to z = `minZ`. */
export function packDirections({count, minZ}: {count: number; minZ: number}): Vector3[] {
    return Array.from({length: count}, (_, index) => {
        const z = 1 - ((index + 0.5) / count) * (1 - minZ);
        const radius = Math.sqrt(1 - z * z);
        return createVector(radius * Math.cos(index * GOLDEN_ANGLE), radius * Math.sin(index * GOLDEN_ANGLE), z);
    });
}

/** Returns one vertex index from each of `count` equal intervals of cumulative surface area. */
function sampleByArea(normals: Float32Array, count: number, getIntervalOffset: () => number): number[] {
    const cumulativeAreas = new Float64Array(normals.length / 3);
    const normal = createVector();
    let totalArea = 0;
    for (let index = 0; index < cumulativeAreas.length; index++) {
        totalArea += normal.fromArray(normals, index * 3).length();
        cumulativeAreas[index] = totalArea;
    }
    let vertexIndex = 0;
    return Array.from({length: count}, (_, index) => {
        const targetArea = ((index + getIntervalOffset()) / count) * totalArea;
        while (cumulativeAreas[vertexIndex] < targetArea) {
            vertexIndex++;
        }
        return vertexIndex;
    });
}

/** Returns random vertices, uniform by area. It suits tens of thousands of sites. */
export function scatterRandomly(mesh: Mesh, {count}: {count: number}): Vertex[] {
    const normals = computeNormals(mesh);
    return sampleByArea(normals, count, createRandom(1)).map(index => getVertex(mesh, normals, index));
}

/** Returns blue-noise vertices by farthest-point sampling. The cost is quadratic: keep `count` under 2000. */
export function scatterEvenly(mesh: Mesh, {count, getSpacing}: EvenScatterOptions): Vertex[] {
    const vertices = scatterRandomly(mesh, {count: count * CANDIDATES_PER_SITE});
    const candidates = vertices.map(vertex => ({vertex, distance: Infinity}));
    return Array.from({length: count}, () => {
        const site = candidates.reduce((best, next) => (next.distance > best.distance ? next : best)).vertex;
        const spacing = getSpacing?.(site) ?? 1;
        for (const candidate of candidates) {
            const distance = candidate.vertex.position.distanceTo(site.position) / spacing;
            candidate.distance = Math.min(candidate.distance, distance);
        }
        return site;
    });
}

/** Returns vertices of a lathe or sweep in golden-angle spiral rows, in order of increasing v. */
export function scatterPhyllotaxis(mesh: Mesh, {count}: {count: number}): Vertex[] {
    const normals = computeNormals(mesh);
    const columnCount = getColumnCount(mesh);
    return sampleByArea(normals, count, () => 0.5).map((vertexIndex, index) => {
        const column = Math.floor(getFractionalPart((index * GOLDEN_ANGLE) / TAU) * columnCount);
        return getVertex(mesh, normals, vertexIndex - (vertexIndex % columnCount) + column);
    });
}

/** Returns a positioned copy of `template`. A scattered Vertex is a valid `options`. */
export function createInstance(template: Mesh, options: InstanceOptions): Mesh {
    const {position, normal, scale = 1, tint = 0xffffff} = options;
    const matrix = new Matrix4().lookAt(normal, createVector(), createVector(0, 0, 1));
    matrix.scale(createVector(scale, scale, scale)).setPosition(position);
    const {r, g, b} = parseColor(tint);
    const factors = [r, g, b, 1];
    const instance = deformMesh(template, point => point.applyMatrix4(matrix));
    instance.colors = template.colors.map((value, index) => value * factors[index % 4]);
    return instance;
}
