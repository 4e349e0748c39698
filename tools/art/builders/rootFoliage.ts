import {MathUtils} from 'three';
import {bendAxis} from '../geometry/axisBend';
import {blendColors} from '../geometry/color';
import {createGrid} from '../geometry/grid';
import {smoothstep, vec3} from '../geometry/math';
import {type Mesh, shadeMesh} from '../geometry/mesh';
import {getStreakPosition, sampleNoise, warpPosition} from '../geometry/noise';
import {createSweep} from '../geometry/sweep';
import {deformMesh, transformGroup, transformMesh} from '../geometry/transform';
import {type Vein, createVeinMap} from '../geometry/veins';
import type {LeafPalette} from '../parts/blade';
import {createLeaf} from '../parts/leaf';
import type {Style} from '../style';

export interface CrinkledBladeOptions {
    length: number;
    width: number;
    /** Fraction of the length at which the blade is widest. */
    widestAt: number;
    /** `depth` is a fraction of the half width. In the realistic style, the lobes deepen toward the base. */
    lobes: {count: number; depth: number};
    palette: LeafPalette;
    toyPalette?: LeafPalette;
}

export interface LeafPlacement {
    /** Angle between the base of the petiole and +Z, in degrees. The leaf curves further in the same direction. */
    lean: number;
    /** Direction of the lean in degrees, from +X toward +Y. */
    azimuth: number;
    scale: number;
}

export interface FoliageOptions {
    crown: {z: number; radius: number};
    /** `length` includes the midrib. The base of the blade is at `bladeStart`. */
    petiole: {length: number; radius: number; tipRadius: number; bladeStart?: number; baseColor: number; color: number};
    leaves: readonly LeafPlacement[];
    /** Scales the ruffles, cupping and droop that make each realistic leaf different. */
    curl?: number;
}

const SIDE_VEIN_COUNT = 14;
const BEND_PER_LEAN = 1.3;
const MAX_TWIST_DEGREES = 40;

/** Returns the side veins of a blade that spans y in [-1, 1]. */
function createSideVeins({length, width}: CrinkledBladeOptions): Vein[] {
    return Array.from({length: SIDE_VEIN_COUNT}, (_, index) => {
        const side = index % 2 === 0 ? 1 : -1;
        const progress = index / SIDE_VEIN_COUNT;
        return {
            x: 0,
            y: 1.85 * progress - 0.98,
            angle: side * (1.05 - 0.4 * progress),
            length: (1.5 * width) / length,
            width: 0.013,
            curvature: -0.5 * side,
            branchDepth: 2,
        };
    });
}

function createSheet({length, width, widestAt, lobes}: CrinkledBladeOptions): Mesh {
    return createGrid({resolution: [190, 110]}, (u, v) => {
        const side = 2 * v - 1;
        const marginPosition = vec3(u, Math.sign(side));
        const arch = Math.sin(Math.PI * u ** (Math.log(0.5) / Math.log(widestAt))) ** 0.6;
        const sinus =
            (1 - Math.abs(Math.sin((u * lobes.count + 0.1 * side) * Math.PI))) ** 2 * smoothstep(0.85, 0.45, u);
        const tooth = 0.07 * sampleNoise(marginPosition, {frequency: 11, octaves: 2}) * side ** 4;
        const y = (side * width * arch * (1 - lobes.depth * sinus + tooth)) / 2;
        const ruffle = 0.2 * sampleNoise(marginPosition, {frequency: 4.5}) * side ** 2;
        return vec3(u * length, y, Math.abs(y) * (0.3 + ruffle));
    });
}

/** Returns a blade that bulges between branching veins. Its base is at the origin, it points along +X and it faces +Z. */
export function createCrinkledBlade(style: Style, options: CrinkledBladeOptions): Mesh {
    if (style.isToy) {
        return createLeaf(style, {...options, roundness: 1, bend: 0});
    }
    const {length, palette} = options;
    const sampleVeins = createVeinMap({roots: createSideVeins(options), tortuosity: 0.16, branchSpacing: 0.15});
    return shadeMesh(createSheet(options), 'leaf', ({position}) => {
        const {ridge, distance} = sampleVeins((2 * position.y) / length, (2 * position.x) / length - 1);
        const bulge = Math.sin(Math.min(distance, Math.abs(position.y)) * 22);
        const patch = sampleNoise(position, {frequency: 1.6, octaves: 4});
        return {
            color: blendColors(
                palette.dark,
                [palette.light, 0.65 + 0.4 * patch - 0.3 * bulge],
                [palette.vein, smoothstep(0.001, 0.008, ridge)],
            ),
            roughness: 0.45,
            height: 0.009 * length * bulge,
        };
    });
}

function createPetiole(style: Style, {length, radius, tipRadius, baseColor, color}: FoliageOptions['petiole']): Mesh {
    const sweep = createSweep({
        path: [
            [0, 0, -0.15],
            [0, 0, length],
        ],
        radius: [
            [0, radius * 1.7],
            [0.2, radius],
            [1, tipRadius],
        ],
        capLength: style.isToy ? tipRadius / length : 0.01,
    });
    return shadeMesh(sweep, 'satin', ({u, v}) => {
        const fiber = style.sampleNoise(getStreakPosition(u, v, {axialScale: 1.5}), {frequency: 2, octaves: 2});
        return {
            color: blendColors(baseColor, [color, smoothstep(0.05, 0.3, v + 0.05 * fiber)]).multiplyScalar(
                1 + 0.25 * fiber,
            ),
            roughness: 0.38,
            height: 0.14 * radius * fiber * (1 - v),
        };
    });
}

/** Curls a `leaf` that points along +Z and faces -Y. */
function curlLeaf(style: Style, leaf: Mesh[], {petiole, curl = 0}: FoliageOptions, seed: number): Mesh[] {
    const getJitter = style.createJitter(seed);
    const [cup, droop, sway] = [0.8 * getJitter(), 0.2 * getJitter(), 0.09 * getJitter()];
    return leaf.map(mesh =>
        deformMesh(mesh, point => {
            const {x, z} = point;
            const bladeZ = Math.max(0, z - (petiole.bladeStart ?? 0));
            const noisePosition = vec3(0.4 * x, z - 0.5 * Math.abs(x), seed);
            const ruffle = style.sampleNoise(noisePosition, {frequency: 1.9, octaves: 2});
            const widening = 0.16 * style.sampleNoise(noisePosition, {frequency: 1.1, octaves: 3});
            const offset = vec3(
                widening * x + sway * bladeZ ** 2,
                cup * x ** 2 + 0.42 * ruffle * Math.abs(x) ** 1.4 + droop * bladeZ ** 2,
            );
            return point.addScaledVector(offset, curl);
        }),
    );
}

/** Returns the leaves on the crown of a root. `blade` points along +X and faces +Z; without it, the tops are trimmed. */
export function createFoliage(style: Style, options: FoliageOptions, blade?: Mesh): Mesh[] {
    const {crown, petiole, leaves} = options;
    const straightLeaf = [createPetiole(style, petiole)];
    if (blade) {
        straightLeaf.push(transformMesh(blade, {rotation: [90, -90, 0], position: [0, 0, petiole.bladeStart ?? 0]}));
    }
    const getJitter = style.createJitter(leaves.length);
    return leaves.flatMap(({lean, azimuth, scale}, index) => {
        const curledLeaf = curlLeaf(style, straightLeaf, options, index);
        const curvature = (BEND_PER_LEAN * MathUtils.degToRad(lean)) / petiole.length;
        // Cancelling the azimuth here keeps each blade turned toward the camera.
        const twistedLeaf = transformGroup(curledLeaf, {rotation: [0, 0, MAX_TWIST_DEGREES * getJitter() - azimuth]});
        const bentLeaf = twistedLeaf.map(mesh => bendAxis(mesh, {curvature}));
        const angle = MathUtils.degToRad(azimuth);
        const position = [crown.radius * Math.cos(angle), crown.radius * Math.sin(angle), crown.z] as const;
        return transformGroup(bentLeaf, {scale, rotation: [0, lean, azimuth], position}).map(mesh =>
            deformMesh(mesh, point =>
                warpPosition(point, {
                    frequency: 0.7,
                    amplitude: 0.08 * style.realism * smoothstep(crown.z, crown.z + 1.5, point.z),
                }),
            ),
        );
    });
}
