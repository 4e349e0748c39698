import {MathUtils, Matrix4, Ray, type Vector3} from 'three';
import {type Tuple2, createVector} from '../geometry/math';
import type {Mesh} from '../geometry/mesh';
import {computeBounds, deformMesh} from '../geometry/transform';

export interface FacePlacement {
    /** [right, up] offset from the center of the body's bounding box, as the camera sees it. */
    offset: Tuple2;
    /** A face of size 1 is about 1.4 units wide. */
    size: number;
    /** Counterclockwise rotation in degrees. */
    roll: number;
}

/** Maps a point in face coordinates to the body's surface, raised toward the camera by `height`. */
export type FaceProjector = (point: Tuple2, height?: number) => Vector3;

const VIEW_ELEVATION_RADIANS = 0.25;
/** In view space, X is right, Y is up and Z points at the camera. */
const VIEW_TO_WORLD = new Matrix4().makeRotationX(Math.PI / 2 - VIEW_ELEVATION_RADIANS);
const WORLD_TO_VIEW = VIEW_TO_WORLD.clone().invert();
const RAY_ORIGIN_DISTANCE = 50;
const BIN_SIZE = 0.04;
const BIN_ROW_STRIDE = 4096;

function getBinIndex(coordinate: number): number {
    return Math.round(coordinate / BIN_SIZE);
}

/** Returns, for each cell of a uniform XY grid, the index offsets of the triangles that overlap it. */
function binTriangles({positions, indices}: Mesh): Map<number, number[]> {
    const bins = new Map<number, number[]>();
    const getBinRange = (offset: number, axis: number): Tuple2 => {
        const first = positions[indices[offset] * 3 + axis];
        const second = positions[indices[offset + 1] * 3 + axis];
        const third = positions[indices[offset + 2] * 3 + axis];
        return [getBinIndex(Math.min(first, second, third)), getBinIndex(Math.max(first, second, third))];
    };
    for (let offset = 0; offset < indices.length; offset += 3) {
        const [firstColumn, lastColumn] = getBinRange(offset, 0);
        const [firstRow, lastRow] = getBinRange(offset, 1);
        for (let row = firstRow; row <= lastRow; row++) {
            for (let column = firstColumn; column <= lastColumn; column++) {
                const bin = bins.get(row * BIN_ROW_STRIDE + column) ?? [];
                bin.push(offset);
                bins.set(row * BIN_ROW_STRIDE + column, bin);
            }
        }
    }
    return bins;
}

export function createFaceProjector(body: Mesh, {offset, size, roll}: FacePlacement): FaceProjector {
    const viewBody = deformMesh(body, point => point.applyMatrix4(WORLD_TO_VIEW));
    const bins = binTriangles(viewBody);
    const faceCenter = computeBounds([viewBody]).getCenter(createVector());
    faceCenter.add(createVector(...offset)).setZ(RAY_ORIGIN_DISTANCE);
    const getCorner = (indexOffset: number): Vector3 =>
        createVector().fromArray(viewBody.positions, viewBody.indices[indexOffset] * 3);

    return (point, height = 0) => {
        const origin = createVector(...point).multiplyScalar(size);
        origin.applyAxisAngle(createVector(0, 0, 1), MathUtils.degToRad(roll)).add(faceCenter);
        const ray = new Ray(origin, createVector(0, 0, -1));
        const bin = bins.get(getBinIndex(origin.y) * BIN_ROW_STRIDE + getBinIndex(origin.x)) ?? [];
        const hitDepths = bin.flatMap(
            start =>
                ray.intersectTriangle(
                    getCorner(start),
                    getCorner(start + 1),
                    getCorner(start + 2),
                    false,
                    createVector(),
                )?.z ?? [],
        );
        if (hitDepths.length === 0) {
            throw new Error(`Face point [${point}] misses the body; reduce size=${size} or change offset=[${offset}].`);
        }
        return origin.setZ(Math.max(...hitDepths) + height * size).applyMatrix4(VIEW_TO_WORLD);
    };
}
