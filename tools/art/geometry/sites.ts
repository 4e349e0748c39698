import type {Vector3} from 'three';
import {createVector} from './math';

interface SiteSample {
    /** Index of the nearest site, or -1 when none is within range. */
    index: number;
    distance: number;
    /** `distance / secondDistance` is 0 at a site and 1 on the boundary between two sites. */
    secondDistance: number;
}

const NEIGHBOR_STEPS = [-1, 0, 1];
const NEIGHBOR_OFFSETS = NEIGHBOR_STEPS.flatMap(x =>
    NEIGHBOR_STEPS.flatMap(y => NEIGHBOR_STEPS.map(z => createVector(x, y, z))),
);
const KEY_STRIDE = 512;

function getCellKey({x, y, z}: Vector3): number {
    return (x * KEY_STRIDE + y) * KEY_STRIDE + z;
}

/**
 * Returns a Voronoi lookup over scattered `sites`, for dimples, scales and knobs in a shader.
 * Distances are limited to `range`, which should be about 1.5 times the spacing of the sites.
 */
export function createSiteSampler(
    sites: readonly {position: Vector3}[],
    {range}: {range: number},
): (position: Vector3) => SiteSample {
    const getCell = (position: Vector3): Vector3 => position.clone().divideScalar(range).floor();
    const indicesByCell = new Map<number, number[]>();
    sites.forEach((site, index) => {
        for (const offset of NEIGHBOR_OFFSETS) {
            const key = getCellKey(getCell(site.position).add(offset));
            indicesByCell.set(key, [...(indicesByCell.get(key) ?? []), index]);
        }
    });
    return position => {
        const sample = {index: -1, distance: range, secondDistance: range};
        for (const index of indicesByCell.get(getCellKey(getCell(position))) ?? []) {
            const distance = position.distanceTo(sites[index].position);
            sample.secondDistance = Math.min(sample.secondDistance, Math.max(sample.distance, distance));
            if (distance < sample.distance) {
                sample.index = index;
                sample.distance = distance;
            }
        }
        return sample;
    };
}
