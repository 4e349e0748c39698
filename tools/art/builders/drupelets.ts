import type {Vector3} from 'three';
import {blendColors} from '../geometry/color';
import {createEllipsoid, createLathe} from '../geometry/lathe';
import {type Tuple2, computeSmoothMin, evaluateGaussian, evaluateSmoothstep, createVector} from '../geometry/math';
import {type Mesh, type Vertex, mergeMeshes, shadeMesh} from '../geometry/mesh';
import {createInstance, scatterPhyllotaxis} from '../geometry/scatter';
import {deformMesh, transformMesh} from '../geometry/transform';
import type {MaterialName} from '../materials';
import {type FaceArea, getFaceDistance} from '../parts/faceArea';
import {createTube} from '../parts/stem';
import type {Style, Styled} from '../style';

/** A fruit of packed drupelets, with its stalk end at +Z. */
export interface DrupeletFruit {
    /** The surface through the drupelet centers. A profile that ends off the axis leaves the fruit hollow. */
    profile: readonly Tuple2[];
    drupeletCount: Styled<number>;
    drupeletRadius: Styled<number>;
    palette: Record<'ripe' | 'unripe' | 'base' | 'bristle', number | Styled<number>>;
    material: MaterialName;
    roughness: number;
    /** Length of the dried style on each drupelet, in drupelet radii. */
    bristleLength: number;
    /** The area that a toy keeps free of drupelets. */
    faceArea?: FaceArea;
}

interface Drupelet {
    position: Vector3;
    /** Direction of the apex. */
    normal: Vector3;
    radius: number;
    /** Random value in [-1, 1). */
    variation: number;
}

const DRUPELET_SEGMENT_COUNT = 32;
/** Depth of the core below the drupelet centers, in drupelet radii. */
const CORE_INSET = 0.1;

function scatterDrupelets(style: Style, fruit: DrupeletFruit, core: Mesh): Drupelet[] {
    const radius = style.selectValue(fruit.drupeletRadius);
    const count = style.selectValue(fruit.drupeletCount);
    const getJitter = style.createJitter(count);
    const getOffset = (): Vector3 => createVector(getJitter(), getJitter(), getJitter());
    return scatterPhyllotaxis(core, {count}).map(({position, normal}: Vertex) => ({
        position: position.addScaledVector(getOffset(), 0.2 * radius),
        normal: normal.addScaledVector(getOffset(), 0.3).normalize(),
        radius: radius * (1 + 0.13 * getJitter()),
        variation: getJitter(),
    }));
}

/** Returns a sphere that is flattened wherever it presses against a neighbor. */
function createPackedSphere(drupelet: Drupelet, drupelets: Drupelet[]): Mesh {
    const neighborOffsets = drupelets
        .filter(other => other !== drupelet && other.position.distanceTo(drupelet.position) < 2.4 * drupelet.radius)
        .map(other => other.position.clone().sub(drupelet.position));
    // The rotation hides the poles, whose normals are faceted, between the drupelets.
    const sphere = transformMesh(createEllipsoid({radii: [1, 1, 1], segmentCount: DRUPELET_SEGMENT_COUNT}), {
        rotation: [90, 0, 0],
    });
    return deformMesh(createInstance(sphere, {position: createVector(), normal: drupelet.normal}), direction => {
        let distance = drupelet.radius;
        for (const offset of neighborOffsets) {
            const contactDistance = (0.55 * offset.lengthSq()) / Math.max(direction.dot(offset), 1e-6);
            distance = computeSmoothMin(distance, contactDistance, 0.3 * drupelet.radius);
        }
        return direction.multiplyScalar(distance).add(drupelet.position);
    });
}

function shadeDrupelet(style: Style, fruit: DrupeletFruit, drupelet: Drupelet, sphere: Mesh): Mesh {
    const palette = style.resolveValues(fruit.palette);
    return shadeMesh(sphere, fruit.material, ({position}) => {
        const apexAngle = position.clone().sub(drupelet.position).angleTo(drupelet.normal);
        const dimple = style.realism * evaluateGaussian(apexAngle, 0.17);
        const mottle = style.sampleNoise(position, {frequency: 7, octaves: 2});
        const patch = style.sampleNoise(drupelet.position, {frequency: 0.8});
        return {
            color: blendColors(
                palette.ripe,
                [palette.unripe, 0.25 + 0.4 * drupelet.variation ** 3 + 0.35 * patch + 0.12 * mottle],
                [palette.base, evaluateSmoothstep(0.6, 1.5, apexAngle) + 0.4 * dimple],
            ),
            roughness: fruit.roughness + 0.05 * mottle + 0.2 * dimple,
        };
    });
}

function createBristles(style: Style, fruit: DrupeletFruit, drupelets: Drupelet[]): Mesh {
    const template = createTube({
        path: [
            [0, 0, -0.2],
            [0, -0.1, 0.5],
            [0.15, -0.55, 0.9],
        ],
        radius: 0.028 / fruit.bristleLength,
        color: style.resolveValues(fruit.palette).bristle,
        resolution: [5, 10],
    });
    const bristles = drupelets.map(({position, normal, radius, variation}) =>
        createInstance(template, {
            position: position.clone().addScaledVector(normal, 0.93 * radius),
            normal,
            scale: radius * fruit.bristleLength * Math.abs(variation),
        }),
    );
    return mergeMeshes(bristles);
}

/** Returns the core first, because it carries a toy's face. */
export function createDrupeletFruit(style: Style, fruit: DrupeletFruit): Mesh[] {
    const palette = style.resolveValues(fruit.palette);
    const radius = style.selectValue(fruit.drupeletRadius);
    const lathe = createLathe({profile: fruit.profile, resolution: style.isToy ? [300, 200] : [140, 120]});
    const drupelets = scatterDrupelets(style, fruit, lathe).filter(
        ({position}) => getFaceDistance(style, position, fruit.faceArea) > 1,
    );
    const core = shadeMesh(lathe, fruit.material, ({position}) => {
        const bulge = Math.max(0, 1 - (getFaceDistance(style, position, fruit.faceArea) / 1.3) ** 2);
        return {
            color: blendColors(palette.base, [palette.ripe, 3 * bulge], [palette.unripe, 0.6 * bulge]),
            height: radius * (bulge - CORE_INSET * style.realism),
        };
    });
    const spheres = drupelets.map(drupelet =>
        shadeDrupelet(style, fruit, drupelet, createPackedSphere(drupelet, drupelets)),
    );
    return [core, mergeMeshes(spheres), ...(style.isToy ? [] : [createBristles(style, fruit, drupelets)])];
}
