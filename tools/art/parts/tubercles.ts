import type {Vector3} from 'three';
import {createVector} from '../geometry/math';
import type {Vertex} from '../geometry/mesh';
import {createRandom} from '../geometry/noise';
import {createSiteSampler} from '../geometry/sites';

interface TubercleSample {
    /** Rises from 0 on the boundary of the tubercle to 1 at its center. */
    elevation: number;
    /** Approximate distance to the boundary. */
    edgeDistance: number;
    center: Vector3;
    /** Offset from the center in the tangent plane: x is horizontal and y points toward +Z. */
    offset: Vector3;
    /** Per-tubercle random value in [0, 1). */
    id: number;
}

/** Returns a lookup of the polygonal cells around `sites`. `range` is about 1.5 times the spacing of the sites. */
export function createTubercleSampler(
    sites: readonly Vertex[],
    {range}: {range: number},
): (position: Vector3) => TubercleSample {
    const sampleSites = createSiteSampler(sites, {range});
    const getRandom = createRandom(sites.length);
    const frames = sites.map(({position, normal}) => {
        const tangent = createVector(0, 0, 1).cross(normal).normalize();
        return {center: position, tangent, bitangent: normal.clone().cross(tangent), id: getRandom()};
    });
    return position => {
        const {index, distance, secondDistance} = sampleSites(position);
        const {center, tangent, bitangent, id} = frames[Math.max(0, index)];
        const delta = position.clone().sub(center);
        return {
            elevation: (secondDistance - distance) / (secondDistance + distance),
            edgeDistance: (secondDistance - distance) / 2,
            offset: createVector(delta.dot(tangent), delta.dot(bitangent)),
            center,
            id,
        };
    };
}
