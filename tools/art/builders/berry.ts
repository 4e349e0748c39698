import {blendColors} from '../geometry/color';
import {getTopPole} from '../geometry/lathe';
import {type Tuple2, evaluateGaussian, mixValues, evaluateSmoothstep, createVector} from '../geometry/math';
import {type Mesh, type Shader, type Vertex, shadeMesh} from '../geometry/mesh';
import {getStreakPosition} from '../geometry/noise';
import {sampleSectors} from '../geometry/sectors';
import {createSweep} from '../geometry/sweep';
import type {MaterialName} from '../materials';
import {type Body, createWhole} from '../parts/body';
import type {Style, Styled} from '../style';

/** A smooth-skinned berry with a radius of about 1. Its stalk end is at v = 0 and its blossom end at v = 1. */
export interface Berry {
    profile: readonly Tuple2[];
    resolution: Tuple2;
    material: MaterialName;
    roughness: number;
    palette: Record<'skin' | 'light' | 'dark' | 'scar', number | Styled<number>>;
    /** Extent of the blossom scar along v. */
    scarLength: number;
    /** Color of a wax film that is rubbed off in patches. */
    bloomColor?: number;
    /** Meridians that show through the skin. */
    veins?: {count: number; color: number; opacity: number};
    /** The dried flower on the blossom end. */
    remnant?: {length: number; radius: number};
}

const VEIN_WIDTH = {realistic: 0.02, toy: 0.045};
const REMNANT_TIP_COLOR = 0xa8845a;

function sampleBloom(style: Style, {position}: Vertex): number {
    const haze = style.sampleNoise(position, {frequency: 1.1, octaves: 4});
    const wear = style.sampleNoise(position.clone().multiply(createVector(1, 1, 2.2)), {frequency: 9, octaves: 3});
    const scuff = evaluateSmoothstep(0.45, 0.72, 0.75 * haze + 0.45 * wear);
    const scratchLine = evaluateGaussian(style.sampleNoise(position, {frequency: 1.9, octaves: 2}), 0.025);
    const scratch = scratchLine * evaluateSmoothstep(0.25, 0.6, style.sampleNoise(position, {frequency: 2.7}));
    const speck = style.sampleSpots(position, {frequency: 9, radius: 0.24, density: 0.4});
    const powder = style.sampleNoise(position, {frequency: 17, octaves: 3});
    return style.realism * (0.55 + 0.15 * powder - 0.22 * haze - 0.3 * scuff - 0.5 * scratch - 0.5 * speck);
}

function sampleVein(style: Style, {position, u, v}: Vertex, count: number): number {
    const turns = u + 0.003 * style.sampleNoise(position, {frequency: 2.5, octaves: 3});
    const radius = Math.hypot(position.x, position.y);
    const {edgeDistance} = sampleSectors(turns, radius, {count, irregularity: 0.12 * style.realism});
    const width = style.selectValue(VEIN_WIDTH);
    const branch = evaluateGaussian(style.sampleNoise(position, {frequency: 3.4, octaves: 2}), 0.06);
    const halo = style.realism * (0.3 + 0.3 * branch) * evaluateGaussian(edgeDistance, 5 * width);
    const strength = 0.75 + 0.3 * style.sampleNoise(position, {frequency: 2.1});
    return (strength * evaluateGaussian(edgeDistance, width) + halo) * evaluateSmoothstep(0, 0.1, Math.min(v, 1 - v));
}

function createSkinShader(style: Style, berry: Berry): Shader {
    const palette = style.resolveValues(berry.palette);
    const {scarLength, bloomColor, veins} = berry;
    return vertex => {
        const {position, v} = vertex;
        const patch = style.sampleNoise(position, {frequency: 0.55, octaves: 2});
        const mottle = style.sampleNoise(position, {frequency: 9, octaves: 3});
        const speck = style.sampleSpots(position, {frequency: 7, radius: 0.16, density: 0.3});
        const scar = evaluateSmoothstep(scarLength, 0.7 * scarLength, 1 - v + 0.004 * mottle);
        const bloom = bloomColor ? sampleBloom(style, vertex) : 0;
        const vein = veins ? veins.opacity * sampleVein(style, vertex, veins.count) : 0;
        return {
            color: blendColors(
                palette.skin,
                [palette.light, 0.6 * evaluateSmoothstep(0.5, 0, v) + 0.55 * patch + 0.06 * mottle],
                [palette.dark, 0.5 * evaluateSmoothstep(0.6, 1, v) - 0.6 * patch - 0.06 * mottle],
                [bloomColor ?? palette.skin, bloom],
                [veins?.color ?? palette.skin, vein],
                [palette.scar, scar * (0.85 + 0.3 * mottle) + 0.45 * speck],
            ),
            roughness: mixValues(berry.roughness + 0.04 * mottle, 0.75, Math.max(0.7 * bloom, scar)),
            height: 0.006 * style.sampleNoise(position, {frequency: 2.2, octaves: 2}) + 0.012 * scar * mottle,
        };
    };
}

export function createBerryBody(style: Style, berry: Berry): Body {
    const {profile, resolution, material} = berry;
    return {profile, resolution, material, asymmetry: 0.035 * style.realism, shadeSkin: createSkinShader(style, berry)};
}

function createRemnant(style: Style, {remnant, palette}: Berry, skin: Mesh): Mesh[] {
    if (!remnant) {
        return [];
    }
    const {length, radius} = remnant;
    const {scar} = style.resolveValues(palette);
    const {x, y, z} = getTopPole(skin);
    const tuft = createSweep({
        path: [
            [x, y, z - 0.06],
            [x + 0.2 * length, y, z + length],
        ],
        radius: [
            [0, radius],
            [0.35, 0.7 * radius],
            [0.75, radius],
            [1, 0.8 * radius],
        ],
        capLength: 0.2,
        resolution: [32, 24],
    });
    const shadeTuft: Shader = ({u, v}) => {
        const fold = style.sampleNoise(getStreakPosition(u, v, {axialScale: 1.2}), {frequency: 1.8, octaves: 2});
        return {
            color: blendColors(scar, [REMNANT_TIP_COLOR, 0.5 * v + 0.4 * fold]),
            roughness: 0.8,
            height: 0.45 * radius * v * fold,
        };
    };
    return [shadeMesh(tuft, 'matte', shadeTuft)];
}

/** Returns the skin, followed by the dried flower if the berry has one. */
export function createBerry(style: Style, berry: Berry): Mesh[] {
    const skin = createWhole(createBerryBody(style, berry));
    return [skin, ...createRemnant(style, berry, skin)];
}
