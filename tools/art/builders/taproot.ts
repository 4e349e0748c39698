import {type AxisBend, bendAxis} from '../geometry/axisBend';
import {blendColors} from '../geometry/color';
import type {LatheOptions} from '../geometry/lathe';
import {type Tuple2, evaluateGaussian, evaluateSmoothstep, createVector} from '../geometry/math';
import type {Mesh, Shader, Vertex} from '../geometry/mesh';
import {getStreakPosition, warpPosition} from '../geometry/noise';
import {deformMesh} from '../geometry/transform';
import {type Body, createWhole} from '../parts/body';
import {createHairs} from '../parts/hairs';
import type {Style} from '../style';

/** A color that fades in from the first z of `range` to the second. */
interface ColorZone {
    color: number;
    range: Tuple2;
}

interface TaprootOptions extends Pick<LatheOptions, 'profile' | 'resolution'> {
    color: number;
    zones: readonly ColorZone[];
    /** The transverse grooves, and the corky dashes from which the rootlets grow. */
    palette: {groove: number; lenticel: number};
    /** `frequency` is in grooves per unit length, and `strength` is in [0, 1]. */
    rings: {frequency: number; strength: number};
    /** [u, z] centers of the grooves of the toy. */
    toyGrooves?: readonly Tuple2[];
    roughness: number;
    /** Opacity of the soil that stays in the wrinkles of the realistic skin. */
    soilOpacity?: number;
    tailBend: Required<AxisBend>;
}

const SOIL_COLOR = 0x987448;
const RING_SCALE = createVector(0.09, 0.09, 1);
const LENTICEL_SCALE = createVector(0.15, 0.15, 1);
const ROOTLETS = {count: 400, length: 0.22, radius: 0.005, curl: -0.7};

function sampleToyGrooves({toyGrooves = []}: TaprootOptions, {position, u}: Vertex): number {
    const coverages = toyGrooves.map(
        ([centerU, z]) =>
            evaluateGaussian(position.z - z, 0.045) * evaluateSmoothstep(0.16, 0.1, Math.abs(u - centerU)),
    );
    return Math.max(0, ...coverages);
}

function createSkinShader(style: Style, options: TaprootOptions): Shader {
    const {sampleNoise, sampleSpots} = style;
    const {color, zones, palette, rings, roughness, soilOpacity = 0} = options;
    return vertex => {
        const {position, u, v} = vertex;
        const patch = sampleNoise(position, {frequency: 1.8, octaves: 4});
        const grain = sampleNoise(position, {frequency: 26, octaves: 2});
        const streak = sampleNoise(getStreakPosition(u, v, {axialScale: 1.2}), {frequency: 4, octaves: 3});
        const waveredPosition = position.clone().addScalar(0.012 * patch + 0.004 * grain);
        const ringPosition = waveredPosition.clone().multiply(RING_SCALE);
        const ring = sampleNoise(ringPosition, {frequency: rings.frequency, octaves: 3});
        const swelling = sampleNoise(ringPosition, {frequency: rings.frequency / 4});
        const groove = style.isToy
            ? sampleToyGrooves(options, vertex)
            : rings.strength * evaluateSmoothstep(0.3, 0.85, ring);
        const lenticel = sampleSpots(waveredPosition.multiply(LENTICEL_SCALE), {
            frequency: 15,
            radius: 0.36,
            density: 0.7,
        });
        const zoneZ = position.z + 0.09 * patch + 0.05 * streak + 0.03 * ring + 0.02 * grain;
        const pigment = blendColors(
            color,
            ...zones.map(zone => [zone.color, evaluateSmoothstep(...zone.range, zoneZ)] as const),
        );
        return {
            color: blendColors(
                pigment.multiplyScalar(1 + 0.1 * patch + 0.05 * streak),
                [palette.groove, 0.65 * groove + 0.55 * sampleSpots(position, {frequency: 12, radius: 0.17})],
                [palette.lenticel, rings.strength * (0.75 * lenticel - 0.2 * ring + 0.16 * grain + 0.1 * patch)],
                [SOIL_COLOR, soilOpacity * evaluateSmoothstep(0, 1, 0.6 * ring + 0.5 * patch + 0.35 * grain)],
            ),
            roughness: roughness + 0.08 * patch + 0.25 * lenticel,
            height:
                rings.strength * (0.011 * swelling - 0.003 * ring + 0.004 * lenticel) -
                (style.isToy ? 0.035 : 0.009) * groove +
                0.003 * patch +
                0.0005 * grain,
        };
    };
}

/** Returns the straight body of a taproot. Its tail is at v = 0 and its crown at v = 1. */
export function createTaprootBody(style: Style, options: TaprootOptions): Body {
    const {profile, resolution = [280, 700]} = options;
    return {
        profile,
        resolution,
        asymmetry: 0.045 * style.realism,
        material: 'satin',
        shadeSkin: createSkinShader(style, options),
    };
}

/** Returns a whole root with a curved tail, followed by its rootlets in the realistic style. */
export function createTaproot(style: Style, options: TaprootOptions): Mesh[] {
    const {tailBend, palette} = options;
    const root = bendAxis(createWhole(createTaprootBody(style, options)), tailBend);
    if (style.isToy) {
        return [root];
    }
    const getTailWeight = (z: number): number => evaluateSmoothstep(tailBend.maxZ + 0.2, tailBend.maxZ - 0.4, z);
    const crookedRoot = deformMesh(root, point =>
        warpPosition(point, {frequency: 1.6, amplitude: 0.035 * getTailWeight(point.z)}),
    );
    const getCoverage = ({position}: Vertex): number => getTailWeight(position.z);
    return [crookedRoot, createHairs(crookedRoot, {...ROOTLETS, color: palette.lenticel, getCoverage})];
}
