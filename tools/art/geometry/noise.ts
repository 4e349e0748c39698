/* eslint-disable no-bitwise -- Integer hashing is defined by bitwise operations. */
import {createNoise3D} from 'simplex-noise';
import type {Vector3} from 'three';
import {TAU, evaluateSmoothstep, createVector} from './math';

export interface NoiseOptions {
    /** Features per unit length. */
    frequency: number;
    octaves?: number;
}

export interface SpotOptions {
    /** Cells per unit length; a cell holds at most one spot. */
    frequency: number;
    /** Largest spot radius, as a fraction of the cell size. */
    radius: number;
    /** Fraction of the cells that hold a spot. */
    density?: number;
}

interface CellSample {
    /** Distance to the nearest cell center (F1), in cell sizes. */
    distance: number;
    /** 0 on a cell boundary, increasing inward (F2 - F1). */
    edge: number;
    /** Per-cell random value in [0, 1). */
    id: number;
}

const OCTAVE_GAIN = 0.58;
const OCTAVE_LACUNARITY = 2.07;

function hashCell(x: number, y: number, z: number): number {
    let hash = Math.imul(x, 0x27d4eb2f) + Math.imul(y, 0x165667b1) + Math.imul(z, 0x61c88647);
    hash = Math.imul(hash ^ (hash >>> 15), 0x2c1b3c6d);
    hash = Math.imul(hash ^ (hash >>> 13), 0x297a2d39);
    return (hash ^ (hash >>> 16)) >>> 0;
}

/** Returns a seeded linear congruential generator with output in [0, 1). */
export function createRandom(seed: number): () => number {
    let state = hashCell(seed, 7, 13);
    return () => {
        state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
        return state / 2 ** 32;
    };
}

const sampleSimplex = createNoise3D(createRandom(1));

/** Fractal simplex noise, approximately in [-1, 1]. Each frequency gives an independent pattern. */
export function sampleNoise({x, y, z}: Vector3, {frequency, octaves = 1}: NoiseOptions): number {
    let sum = 0;
    let scale = frequency;
    let amplitude = octaves > 1 ? 0.75 : 1;
    for (let octave = 0; octave < octaves; octave++) {
        sum += amplitude * sampleSimplex((x + 3.7) * scale, (y + 1.3) * scale, (z + 5.9) * scale);
        scale *= OCTAVE_LACUNARITY;
        amplitude *= OCTAVE_GAIN;
    }
    return sum;
}

export function warpPosition(position: Vector3, options: NoiseOptions & {amplitude: number}): Vector3 {
    const {x, y, z} = position;
    const offset = createVector(
        sampleNoise(position, options),
        sampleNoise(createVector(y + 9, z, x), options),
        sampleNoise(createVector(z, x + 17, y), options),
    );
    return offset.multiplyScalar(options.amplitude).add(position);
}

/** Worley noise. */
export function sampleCells(position: Vector3, {frequency}: {frequency: number}): CellSample {
    const x = position.x * frequency;
    const y = position.y * frequency;
    const z = position.z * frequency;
    let nearest = Infinity;
    let secondNearest = Infinity;
    let nearestHash = 0;
    for (let cellX = Math.floor(x) - 1; cellX <= x + 1; cellX++) {
        for (let cellY = Math.floor(y) - 1; cellY <= y + 1; cellY++) {
            for (let cellZ = Math.floor(z) - 1; cellZ <= z + 1; cellZ++) {
                const hash = hashCell(cellX, cellY, cellZ);
                const deltaX = cellX + (hash & 1023) / 1024 - x;
                const deltaY = cellY + ((hash >>> 10) & 1023) / 1024 - y;
                const deltaZ = cellZ + ((hash >>> 20) & 1023) / 1024 - z;
                const squaredDistance = deltaX * deltaX + deltaY * deltaY + deltaZ * deltaZ;
                if (squaredDistance < nearest) {
                    secondNearest = nearest;
                    nearest = squaredDistance;
                    nearestHash = hash;
                } else if (squaredDistance < secondNearest) {
                    secondNearest = squaredDistance;
                }
            }
        }
    }
    const distance = Math.sqrt(nearest);
    return {distance, edge: Math.sqrt(secondNearest) - distance, id: (nearestHash % 997) / 997};
}

/** Returns the coverage of round spots, in [0, 1]. */
export function sampleSpots(position: Vector3, {frequency, radius, density = 1}: SpotOptions): number {
    const {distance, id} = sampleCells(position, {frequency});
    const spotRadius = radius * (0.5 + (0.5 * id) / density);
    return id < density ? evaluateSmoothstep(spotRadius, spotRadius * 0.35, distance) : 0;
}

/** Returns seamless noise coordinates on a lathe or sweep. A small `axialScale` stretches noise into streaks along v. */
export function getStreakPosition(u: number, v: number, {axialScale}: {axialScale: number}): Vector3 {
    return createVector(Math.cos(u * TAU), Math.sin(u * TAU), v * axialScale);
}
