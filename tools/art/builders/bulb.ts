import {blendColors} from '../geometry/color';
import {createGrid} from '../geometry/grid';
import {type LatheOptions, createLatheSurface} from '../geometry/lathe';
import {type Tuple2, evaluateGaussian, mixValues, evaluateSmoothstep, createVector} from '../geometry/math';
import {type Mesh, type Shader, shadeMesh} from '../geometry/mesh';
import {getStreakPosition, sampleNoise} from '../geometry/noise';
import {sampleSectors} from '../geometry/sectors';
import {deformMesh, transformMesh} from '../geometry/transform';
import type {MaterialName} from '../materials';
import {type Body, createWhole} from '../parts/body';
import {createRootTuft} from '../parts/rootTuft';
import type {Style} from '../style';

interface BulbOptions extends Pick<LatheOptions, 'profile' | 'resolution' | 'getSectionScale'> {
    color: number;
    veinColor: number;
    /** The patches of the realistic tunic, and its dry ends. */
    palette: {light: number; dark: number; dry: number};
    veinCount: number;
    material: MaterialName;
    roughness: number;
}

/** A torn piece of the outermost tunic, over a part of the body's (u, v) domain. */
interface TunicFlap {
    uRange: Tuple2;
    vRange: Tuple2;
    /** Height of the loose edge above the body. */
    lift?: number;
}

interface WholeBulbOptions {
    flaps: readonly TunicFlap[];
    flapColor: number;
    /** The z above which the neck twists and frays. */
    neckZ: number;
    rootLength: number;
}

const ROOTS = {
    count: {realistic: 70, toy: 7},
    plateRadius: 0.16,
    palette: {base: {realistic: 0x9c7c50, toy: 0xe8cc98}, tip: 0xe0cca0},
};
const Z_AXIS = createVector(0, 0, 1);

function createTunicShader(style: Style, {color, veinColor, palette, veinCount, roughness}: BulbOptions): Shader {
    const sectors = {count: veinCount, irregularity: 0.5 * style.realism};
    return ({position, u, v}) => {
        const patch = style.sampleNoise(position, {frequency: 1.4, octaves: 4});
        const waveredU = u + 0.0015 * patch;
        const streakPosition = getStreakPosition(waveredU, v, {axialScale: 0.3});
        const streak = style.sampleNoise(streakPosition, {frequency: 3.5, octaves: 3});
        const fiber = style.sampleNoise(streakPosition, {frequency: 24, octaves: 2});
        const crinkle = style.sampleNoise(getStreakPosition(u, v, {axialScale: 1.4}), {frequency: 5, octaves: 3});
        const vein = evaluateGaussian(0.5 - Math.abs(sampleSectors(waveredU, 1, sectors).offset), 0.09) * (1 + crinkle);
        const dryness = style.realism * (evaluateSmoothstep(0.74, 0.98, v) + evaluateSmoothstep(0.14, 0.03, v));
        return {
            color: blendColors(
                color,
                [palette.light, 0.5 * patch + 0.4 * streak + 0.2 * fiber],
                [palette.dark, -0.5 * patch - 0.4 * streak - 0.2 * fiber],
                [veinColor, 0.5 * vein],
                [
                    palette.dry,
                    dryness * (0.6 - 0.7 * streak) + 0.6 * style.sampleSpots(position, {frequency: 8, radius: 0.13}),
                ],
            ),
            roughness: roughness + 0.08 * patch + 0.3 * dryness,
            height:
                0.0011 * fiber +
                0.005 * Math.abs(crinkle) +
                (0.003 + 0.02 * dryness) * streak +
                (style.isToy ? -0.008 : 0.0012) * vein,
        };
    };
}

/** Returns a bulb in a dry, veined tunic. Its root plate is at v = 0 and its neck at v = 1. */
export function createBulbBody(style: Style, options: BulbOptions): Body {
    const {profile, resolution = [720, 260], getSectionScale, material} = options;
    return {
        profile,
        resolution,
        getSectionScale,
        material,
        asymmetry: 0.035 * style.realism,
        shadeSkin: createTunicShader(style, options),
    };
}

function createFlap(body: Body, {uRange, vRange, lift = 0.012}: TunicFlap, flapColor: number): Mesh {
    const getRing = createLatheSurface(body);
    const getBodyCoordinates = (u: number, v: number): Tuple2 => {
        const tear = sampleNoise(createVector(u, v, uRange[0] * 9), {frequency: 2.2, octaves: 4});
        return [
            mixValues(...uRange, u) + 0.012 * tear * (2 * u - 1) ** 2,
            mixValues(...vRange, v) + 0.06 * tear * (1 - v) ** 4,
        ];
    };
    const sheet = createGrid({resolution: [130, 160]}, (u, v) => {
        const [bodyU, bodyV] = getBodyCoordinates(u, v);
        return getRing(bodyV)(bodyU);
    });
    return shadeMesh(sheet, body.material, vertex => {
        const [u, v] = getBodyCoordinates(vertex.u, vertex.v);
        const {color, roughness, height = 0} = body.shadeSkin({...vertex, u, v});
        const curl = vertex.u ** 4 + (1 - vertex.v) ** 8 * vertex.u;
        return {
            color: blendColors(color, [flapColor, 0.15 * vertex.u + 0.3 * curl]),
            roughness,
            height: height + 0.002 + 0.003 * vertex.u + lift * curl,
        };
    });
}

function frayNeck(style: Style, mesh: Mesh, neckZ: number): Mesh {
    return deformMesh(mesh, point => {
        const rise = Math.max(0, point.z - neckZ);
        const fray = style.sampleNoise(createVector(point.x, point.y), {frequency: 11, octaves: 2});
        return point
            .applyAxisAngle(Z_AXIS, 1.4 * rise)
            .add(createVector(0.35, 0, 0.3 * fray).multiplyScalar(rise ** 2));
    });
}

/** Returns the bulb, its loose tunic in the realistic style, and its roots. */
export function createWholeBulb(style: Style, body: Body, options: WholeBulbOptions): Mesh[] {
    const flaps = style.isToy ? [] : options.flaps.map(flap => createFlap(body, flap, options.flapColor));
    const layers = [createWhole(body), ...flaps].map(mesh => frayNeck(style, mesh, options.neckZ));
    const [, baseZ] = body.profile[0];
    const roots = createRootTuft(style, {...ROOTS, length: options.rootLength});
    return [...layers, transformMesh(roots, {position: [0, 0, baseZ]})];
}
