import type {Vector3} from 'three';
import {createGrid} from '../geometry/grid';
import {type Tuple2, clampValue, evaluateSmoothstep} from '../geometry/math';
import {type Mesh, type Surface, type Vertex, shadeMesh} from '../geometry/mesh';
import {flipNormals} from '../geometry/transform';
import type {MaterialName} from '../materials';
import type {Style} from '../style';

/** A vertex of a cut face in the XY plane. u runs along the outline, and v from the center (0) to the skin (1). */
export interface FaceVertex extends Vertex {
    /** Distance to the skin, for a rind of even thickness. */
    depth: number;
}

export interface Flesh {
    /** Defaults to 'wet'. */
    material?: MaterialName;
    /** A negative height carves a cavity. */
    shadeFace: (vertex: FaceVertex) => Surface;
    /** Returns seeds or a stone, in the coordinates of the shaded `face`. */
    createDetails?: (face: Mesh) => Mesh[];
}

export interface FaceShape {
    /** Returns the point of the skin at `u`, counterclockwise in the XY plane. */
    getOutlinePoint: (u: number) => Vector3;
    /** A point from which the whole outline is visible. */
    center: Vector3;
    /** An open outline starts and ends on the Y axis, where the face meets another face. */
    isClosed: boolean;
    /** The value of v below which the face is removed. */
    hollow: number;
    resolution: Tuple2;
}

const OUTLINE_SEGMENT_COUNT = 96;
const SEAM_WIDTH = 0.02;
const BEVEL = {width: 0.14, height: {realistic: 0.008, toy: 0.07}};

function computeOutlineDistance(outline: Vector3[], {x, y}: Vector3): number {
    let minSquaredDistance = Infinity;
    for (let index = 1; index < outline.length; index++) {
        const start = outline[index - 1];
        const edgeX = outline[index].x - start.x;
        const edgeY = outline[index].y - start.y;
        const weight = clampValue(((x - start.x) * edgeX + (y - start.y) * edgeY) / (edgeX * edgeX + edgeY * edgeY));
        const deltaX = start.x + weight * edgeX - x;
        const deltaY = start.y + weight * edgeY - y;
        minSquaredDistance = Math.min(minSquaredDistance, deltaX * deltaX + deltaY * deltaY);
    }
    return Math.sqrt(minSquaredDistance);
}

/** Returns a shaded face that looks along +Z, followed by its details. */
export function createCutFace(style: Style, shape: FaceShape, flesh: Flesh): Mesh[] {
    const {getOutlinePoint, center, isClosed, hollow, resolution} = shape;
    const outline = Array.from({length: OUTLINE_SEGMENT_COUNT + 1}, (_, index) =>
        getOutlinePoint(index / OUTLINE_SEGMENT_COUNT),
    );
    const rimPoints = new Map<number, Vector3>();
    const fan = createGrid({resolution, isPeriodic: isClosed, vRange: [hollow, 1]}, (u, v) => {
        const rimPoint = rimPoints.get(u) ?? getOutlinePoint(u);
        rimPoints.set(u, rimPoint);
        return center.clone().lerp(rimPoint, v);
    });
    const bevelHeight = style.selectValue(BEVEL.height);
    const face = shadeMesh(flipNormals(fan), flesh.material ?? 'wet', ({position, normal, u, v}) => {
        const depth = computeOutlineDistance(outline, position);
        const {color, roughness = 0.2, height = 0} = flesh.shadeFace({position, normal, u, v, depth});
        // Displacement fades to 0 on every edge, so that the face stays joined to its neighbors.
        const edgeDistance = Math.min(depth, isClosed ? Infinity : position.x, hollow > 0 ? v - hollow : Infinity);
        const bevel = bevelHeight * Math.sqrt(evaluateSmoothstep(0, BEVEL.width, edgeDistance));
        return {color, roughness, height: bevel + height * evaluateSmoothstep(0, SEAM_WIDTH, edgeDistance)};
    });
    return [face, ...(flesh.createDetails?.(face) ?? [])];
}
