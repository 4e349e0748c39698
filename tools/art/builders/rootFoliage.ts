import {MathUtils} from 'three';
import {bendAxis} from '../geometry/axisBend';
import {blendColors} from '../geometry/color';
import {evaluateSmoothstep, createVector} from '../geometry/math';
import {type Mesh, shadeMesh} from '../geometry/mesh';
import {getStreakPosition, warpPosition} from '../geometry/noise';
import {createSweep} from '../geometry/sweep';
import {deformMesh, transformGroup, transformMesh} from '../geometry/transform';
import type {Style} from '../style';

interface LeafPose {
    /** Angle between the base of the petiole and +Z, in degrees. The leaf curves further in the same direction. */
    lean: number;
    /** Direction of the lean in degrees, from +X toward +Y. */
    azimuth: number;
    scale: number;
}

interface FoliageOptions {
    crown: {z: number; radius: number};
    /** `length` includes the midrib. The base of the blade is at `bladeStart`. */
    petiole: {length: number; radius: number; tipRadius: number; bladeStart?: number; baseColor: number; color: number};
    leaves: readonly LeafPose[];
    /** Scales the ruffles, cupping and droop that make each realistic leaf different. */
    curl?: number;
}

const BEND_PER_LEAN = 1.3;
const MAX_TWIST_DEGREES = 40;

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
            color: blendColors(baseColor, [color, evaluateSmoothstep(0.05, 0.3, v + 0.05 * fiber)]).multiplyScalar(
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
            const noisePosition = createVector(0.4 * x, z - 0.5 * Math.abs(x), seed);
            const ruffle = style.sampleNoise(noisePosition, {frequency: 1.9, octaves: 2});
            const widening = 0.16 * style.sampleNoise(noisePosition, {frequency: 1.1, octaves: 3});
            const offset = createVector(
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
                    amplitude: 0.08 * style.realism * evaluateSmoothstep(crown.z, crown.z + 1.5, point.z),
                }),
            ),
        );
    });
}
