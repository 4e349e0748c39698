import type {Vector3} from 'three';
import {type Tuple3, clampValue, createVector} from '../geometry/math';
import type {Mesh} from '../geometry/mesh';
import {createInstance} from '../geometry/scatter';
import {createPathCurve} from '../geometry/sweep';
import {computeBounds, transformGroup} from '../geometry/transform';
import {createTube} from '../parts/stem';

export type BerrySite = readonly [x: number, y: number, z: number, radius: number];

export interface BerrySphere {
    center: Vector3;
    radius: number;
}

export interface StalkedBerry {
    /** Meshes of radius 1 with the blossom end at +Z, skin first. */
    berry: Mesh[];
    pedicel: {radius: number; color: number};
}

interface BerryString extends StalkedBerry {
    path: readonly Tuple3[];
    sites: readonly BerrySite[];
    /** Fraction of `path` by which a pedicel starts before the point that is nearest to its berry. */
    pedicelOffset: number;
}

const RELAXATION_ITERATION_COUNT = 40;
const PATH_SAMPLE_COUNT = 100;
const SPIN_STEP_DEGREES = 137;

/** Returns copies of `spheres` that are moved apart until none overlap. The first one stays fixed. */
export function separateSpheres(spheres: readonly BerrySphere[]): BerrySphere[] {
    const separated = spheres.map(({center, radius}) => ({center: center.clone(), radius}));
    for (let iteration = 0; iteration < RELAXATION_ITERATION_COUNT; iteration++) {
        for (const sphere of separated.slice(1)) {
            for (const other of separated.filter(candidate => candidate !== sphere)) {
                const offset = sphere.center.clone().sub(other.center);
                const overlap = Math.max(0, sphere.radius + other.radius - offset.length());
                sphere.center.add(offset.setLength(overlap / 2));
            }
        }
    }
    return separated;
}

/** Returns a berry that fills `sphere` and points away from `anchor`, followed by its pedicel. */
export function attachBerry({berry, pedicel}: StalkedBerry, {center, radius}: BerrySphere, anchor: Vector3): Mesh[] {
    const normal = center.clone().sub(anchor).normalize();
    const stalkEnd = center.clone().addScaledVector(normal, 0.95 * radius * computeBounds([berry[0]]).min.z);
    const midpoint = anchor.clone().lerp(stalkEnd, 0.5);
    midpoint.z += 0.1 * anchor.distanceTo(stalkEnd);
    return [
        ...berry.map(mesh => createInstance(mesh, {position: center, normal, scale: radius})),
        createTube({
            ...pedicel,
            path: [anchor, midpoint, stalkEnd].map(point => point.toArray()),
            resolution: [10, 16],
        }),
    ];
}

/** Returns the berries and pedicels along a stem, without the stem. The berry of the first site comes first. */
export function createBerryString(options: BerryString): Mesh[] {
    const curve = createPathCurve(options.path);
    const pathPoints = curve.getPoints(PATH_SAMPLE_COUNT);
    const spheres = options.sites.map(([x, y, z, radius]) => ({center: createVector(x, y, z), radius}));
    return separateSpheres(spheres).flatMap((sphere, index) => {
        const distances = pathPoints.map(point => point.distanceTo(sphere.center));
        const nearestV = distances.indexOf(Math.min(...distances)) / PATH_SAMPLE_COUNT;
        const berry = transformGroup(options.berry, {rotation: [0, 0, index * SPIN_STEP_DEGREES]});
        return attachBerry({...options, berry}, sphere, curve.getPoint(clampValue(nearestV - options.pedicelOffset)));
    });
}
