import {Box3, type Vector3} from 'three';
import {type Berry, createBerry} from '../../builders/berry';
import {type BerrySphere, type StalkedBerry, attachBerry, separateSpheres} from '../../builders/berryString';
import {createOvalProfile} from '../../geometry/lathe';
import {createVector} from '../../geometry/math';
import type {Mesh} from '../../geometry/mesh';
import {warpPosition} from '../../geometry/noise';
import {poseGroup} from '../../geometry/pose';
import {packDirections} from '../../geometry/scatter';
import {transformGroup} from '../../geometry/transform';
import {createTube} from '../../parts/stem';
import {createStemLeaves} from '../../parts/stemLeaves';
import {addToyFace} from '../../parts/toyFace';
import type {Style} from '../../style';

const BERRY: Omit<Berry, 'resolution'> = {
    profile: createOvalProfile({radius: 1, halfHeight: 1.02}),
    material: 'polished',
    roughness: 0.24,
    palette: {
        skin: {realistic: 0x0e0a16, toy: 0x2c1c4c},
        light: {realistic: 0x2c1024, toy: 0x48286c},
        dark: {realistic: 0x08080e, toy: 0x2c1c4c},
        scar: {realistic: 0x583840, toy: 0x2c1c4c},
    },
    scarLength: 0.07,
};
/** The toy's blossom end is turned away from its face. */
const BERRY_POSE = {realistic: {}, toy: {rotation: [0, 90, 0]}} as const;
const SPRAY = {
    count: {realistic: 160, toy: 36},
    berryRadius: {realistic: 0.115, toy: 0.23},
    resolution: {realistic: [32, 28], toy: [130, 90]},
    /** Half extents of the dome that the berries lie on. */
    domeRadii: createVector(2.05, 1.5, 1.9),
    minZ: 0.62,
} as const;
const TOY_FACE_BERRY: BerrySphere = {center: createVector(0, -1.15, 1.6), radius: 0.58};
const PEDICEL = {radius: {realistic: 0.011, toy: 0.036}, color: {realistic: 0xb03050, toy: 0xdc3460}};
const STALK_PATH = [
    [0.1, 0, -0.9],
    [0.05, 0, 0],
] as const;
const BRANCH = {
    lengthRatio: 0.24,
    radiusExponent: 0.27,
    maxPedicelCount: 3,
    midpointOffset: createVector(0.015, 0, -0.03),
};
const LEAF = {length: 1.6, width: 0.72, toothCount: 22};
const LEAF_SITES = [
    [0.25, -8],
    [0.4, 30],
] as const;
const POSE = {rotation: [6, -16, 0]} as const;
const FACE = {expression: 'joy', size: 0.7, lineColor: 0xf4e6ff, blushColor: 0xe870b0} as const;

function createSpheres(style: Style): BerrySphere[] {
    const {count, berryRadius, domeRadii, minZ} = style.resolveValues(SPRAY);
    const getJitter = style.createJitter(5);
    const spheres = packDirections({count, minZ}).map(direction => ({
        center: warpPosition(direction.multiply(domeRadii), {frequency: 1.1, amplitude: 0.22 * style.realism}),
        radius: berryRadius * (1 + 0.14 * getJitter()),
    }));
    return separateSpheres(style.isToy ? [TOY_FACE_BERRY, ...spheres] : spheres);
}

/** Halves `spheres` across their longer horizontal extent. The half with the first sphere comes first. */
function splitSpheres(spheres: BerrySphere[]): BerrySphere[][] {
    const size = new Box3().setFromPoints(spheres.map(({center}) => center)).getSize(createVector());
    const axis = size.x > size.y ? 'x' : 'y';
    const coordinates = spheres.map(({center}) => center[axis]).sort((left, right) => left - right);
    const isBelowMedian = ({center}: BerrySphere): boolean =>
        center[axis] < coordinates[Math.floor(spheres.length / 2)];
    const firstSide = isBelowMedian(spheres[0]);
    return [firstSide, !firstSide].map(side => spheres.filter(sphere => isBelowMedian(sphere) === side));
}

/** Returns a stem from `start` that forks until it reaches every sphere. The first sphere's berry comes first. */
function createCyme(stalkedBerry: StalkedBerry, spheres: BerrySphere[], start: Vector3): Mesh[] {
    if (spheres.length <= BRANCH.maxPedicelCount) {
        return spheres.flatMap(sphere => attachBerry(stalkedBerry, sphere, start));
    }
    const centroid = spheres.reduce((sum, {center}) => sum.add(center), createVector()).divideScalar(spheres.length);
    const fork = start.clone().lerp(centroid, BRANCH.lengthRatio);
    const radius = stalkedBerry.pedicel.radius * spheres.length ** BRANCH.radiusExponent;
    const midpoint = start.clone().lerp(fork, 0.5).add(BRANCH.midpointOffset);
    const path = [start, midpoint, start.clone().lerp(fork, 1.05)].map(point => point.toArray());
    return [
        ...splitSpheres(spheres).flatMap(half => createCyme(stalkedBerry, half, fork)),
        createTube({...stalkedBerry.pedicel, path, radius, tipRadius: 0.85 * radius}),
    ];
}

export default function buildElderberry(style: Style): Mesh[] {
    const resolution = style.selectValue(SPRAY.resolution);
    const berry = transformGroup(createBerry(style, {...BERRY, resolution}), style.selectValue(BERRY_POSE));
    const cyme = createCyme(
        {berry, pedicel: style.resolveValues(PEDICEL)},
        createSpheres(style),
        createVector(...STALK_PATH[0]),
    );
    return addToyFace(
        style,
        poseGroup([...cyme, ...createStemLeaves(style, STALK_PATH, LEAF_SITES, LEAF)], POSE),
        FACE,
    );
}
