import type {Vector3} from 'three';
import {blendColors} from '../../geometry/color';
import {createEllipsoid, createLathe, createOvalProfile} from '../../geometry/lathe';
import {evaluateGaussian, evaluateSmoothstep, createVector} from '../../geometry/math';
import {type Mesh, mergeMeshes, shadeMesh} from '../../geometry/mesh';
import {deformMesh, transformMesh} from '../../geometry/transform';
import {type Arrangement, arrangePieces} from '../../parts/arrangement';
import {createLeaf} from '../../parts/leaf';
import {createStem} from '../../parts/stem';
import {distortGroup} from '../../parts/variation';
import type {Style} from '../../style';

const PALETTE = {
    gold: {realistic: 0xe8ac1c, toy: 0xffc012},
    orange: {realistic: 0xe66a1c, toy: 0xff8a1a},
    red: {realistic: 0xbc222a, toy: 0xf53c30},
    green: {realistic: 0x8a9c28, toy: 0x9ccc28},
    lenticel: 0xf0d078,
    blemish: 0x4a2412,
    flesh: {realistic: 0xfaa606, toy: 0xffac0a},
    lightFlesh: {realistic: 0xffc428, toy: 0xfbb914},
    darkFlesh: 0xee8a00,
};
const OVAL = {radius: {realistic: 1.02, toy: 1.04}, halfHeight: {realistic: 1.36, toy: 1.26}, exponent: 2.1};
const BEAK_CENTER = createVector(-0.3, 0, -1.3);
const STEM = {
    path: [
        [-0.25, 0, 1.15],
        [-0.28, 0, 1.42],
        [-0.36, 0, 1.62],
    ],
    radius: {realistic: 0.042, toy: 0.075},
} as const;
const LEAF = {
    length: {realistic: 1.9, toy: 1.2},
    width: {realistic: 0.52, toy: 0.46},
    bend: {realistic: 1.35, toy: 0.6},
    twist: {realistic: 0.8, toy: 0},
    veinCount: 15,
    ruffles: {realistic: {count: 4, height: 0.1}, toy: {count: 0, height: 0}},
    palette: {dark: 0x24501a, light: 0x4a7c24, vein: 0xa8bc58},
};
const LEAF_POSE = {
    realistic: {rotation: [28, -30, -8], position: [-0.3, 0, 1.48]},
    toy: {rotation: [58, -22, 0], position: [-0.3, 0, 1.4]},
} as const;
const CHEEK = {halfLength: 1.2, halfWidth: 0.92, domeRadius: 1.25};
const CUBES = {
    columnCount: {realistic: 5, toy: 4},
    rowCount: {realistic: 4, toy: 3},
    exponent: {realistic: 16, toy: 6},
    height: {realistic: 0.62, toy: 0.54},
    fill: {realistic: 0.95, toy: 0.93},
};
const CUBE_DISTORTION = {frequency: 1.3, amplitude: 0.026};
const ARRANGEMENT: Arrangement = {
    mainPose: {realistic: {rotation: [-6, 34, 0]}, toy: {rotation: [0, 14, 0]}},
    accessoryPoses: {
        realistic: [{scale: 0.98, rotation: [20, 0, 20], position: [0.75, -1.75, 0]}],
        toy: [{scale: 0.58, rotation: [34, 0, 20], position: [1.05, -1.05, 0]}],
    },
    face: {expression: 'joy', offset: [0.08, 0.08], roll: -6, blushColor: 0xff5440},
};

/** Flattens an oval and curves it into a kidney with a full shoulder and a beak. */
function bendFruit(point: Vector3): Vector3 {
    const beak = evaluateGaussian(point.distanceTo(BEAK_CENTER), 0.5);
    const fullness = 1 + 0.1 * point.z;
    return createVector(
        point.x * fullness - 0.1 * point.z ** 2 - 0.14 * beak,
        point.y * 0.84 * fullness,
        point.z - 0.1 * beak,
    );
}

function createFruit({realism, resolveValues, sampleNoise, sampleSpots}: Style): Mesh {
    const palette = resolveValues(PALETTE);
    const oval = createLathe({profile: createOvalProfile(resolveValues(OVAL)), asymmetry: 0.025 * realism});
    return shadeMesh(deformMesh(oval, bendFruit), 'waxy', ({position}) => {
        const patch = sampleNoise(position, {frequency: 1.1, octaves: 4});
        const mottle = sampleNoise(position, {frequency: 24, octaves: 3});
        const lenticel = sampleSpots(position, {frequency: 19, radius: 0.22});
        const blush = 0.48 + 0.36 * position.z - 0.24 * position.x + 0.13 * patch + 0.07 * mottle;
        return {
            color: blendColors(
                palette.gold,
                [palette.green, 0.85 * evaluateSmoothstep(0.3, 0.02, blush)],
                [palette.orange, evaluateSmoothstep(0.3, 0.65, blush)],
                [palette.red, evaluateSmoothstep(0.5, 0.95, blush)],
                [palette.lenticel, 0.65 * lenticel],
                [palette.blemish, 0.7 * sampleSpots(position, {frequency: 6, radius: 0.11, density: 0.4})],
            ),
            roughness: 0.37 + 0.07 * patch + 0.15 * lenticel,
            height: 0.004 * sampleNoise(position, {frequency: 2.6}) + 0.0004 * mottle,
        };
    });
}

/** Returns the normal of the inverted skin at a point of the flat cheek. */
function getDomeNormal({x, y}: Vector3): Vector3 {
    const angle = Math.hypot(x, y) / CHEEK.domeRadius;
    return createVector(x, y).setLength(Math.sin(angle)).setZ(Math.cos(angle));
}

/** Maps a point of the square [-1, 1] x [-1, 1] to the rounded outline of the flat cheek. */
function getCheekPoint(x: number, y: number): Vector3 {
    return createVector(
        CHEEK.halfLength * x * Math.sqrt(1 - 0.42 * y * y),
        CHEEK.halfWidth * y * Math.sqrt(1 - 0.42 * x * x),
    );
}

function createCubes(style: Style): Mesh {
    const {columnCount, rowCount, exponent, height, fill} = style.resolveValues(CUBES);
    const unitCube = deformMesh(createEllipsoid({radii: [1, 1, 1], segmentCount: 128}), point => {
        const norm = (point.x ** exponent + point.y ** exponent + point.z ** exponent) ** (1 / exponent);
        return point.divideScalar(norm);
    });
    const getJitter = style.createJitter(2);
    const cubes = Array.from({length: columnCount * rowCount}, (_, index) => {
        const centerX = (2 * (index % columnCount) + 1) / columnCount - 1;
        const centerY = (2 * Math.floor(index / columnCount) + 1) / rowCount - 1;
        const axis = getDomeNormal(getCheekPoint(centerX + 0.05 * getJitter(), centerY + 0.05 * getJitter()));
        return deformMesh(unitCube, ({x, y, z}) => {
            const cheekPoint = getCheekPoint(centerX + (fill * x) / columnCount, centerY + (fill * y) / rowCount);
            const thickness = height * (1 - 0.36 * cheekPoint.lengthSq());
            return getDomeNormal(cheekPoint)
                .multiplyScalar(CHEEK.domeRadius)
                .addScaledVector(axis, (thickness * (z + 0.9)) / 2);
        });
    });
    return mergeMeshes(distortGroup(style, cubes, CUBE_DISTORTION));
}

function createCheek(style: Style): Mesh[] {
    const palette = style.resolveValues(PALETTE);
    const flesh = shadeMesh(createCubes(style), 'polished', ({position}) => {
        const fiber = style.sampleNoise(position.clone().multiply(createVector(0.2, 1, 0.5)), {
            frequency: 20,
            octaves: 2,
        });
        const patch = style.sampleNoise(position, {frequency: 3.5, octaves: 2});
        return {
            color: blendColors(
                palette.flesh,
                [palette.lightFlesh, 0.35 + 0.4 * fiber],
                [palette.darkFlesh, 0.6 * patch],
            ),
            roughness: 0.2,
            height: 0.003 * fiber + 0.008 * patch,
        };
    });
    const flatSkin = createEllipsoid({
        radii: [CHEEK.halfLength * 1.07, CHEEK.halfWidth * 1.07, 0.07],
        segmentCount: 160,
    });
    const dome = deformMesh(flatSkin, point => getDomeNormal(point).multiplyScalar(CHEEK.domeRadius + point.z));
    const skin = shadeMesh(dome, 'waxy', ({v}) => ({
        color: blendColors(palette.red, [palette.flesh, evaluateSmoothstep(0.48, 0.58, v)]),
    }));
    return [flesh, skin];
}

export default function buildMango(style: Style): Mesh[] {
    const stem = createStem(style, style.resolveValues(STEM));
    const leaf = transformMesh(createLeaf(style, style.resolveValues(LEAF)), style.selectValue(LEAF_POSE));
    return arrangePieces(style, ARRANGEMENT, [createFruit(style), stem, leaf], createCheek(style));
}
