import {blendColors} from '../geometry/color';
import {type LatheOptions, createLathe} from '../geometry/lathe';
import {evaluateGaussian, mixValues, evaluateSmoothstep, createVector} from '../geometry/math';
import {type Mesh, type Shader, shadeMesh} from '../geometry/mesh';
import {getStreakPosition, sampleNoise} from '../geometry/noise';
import {transformMesh} from '../geometry/transform';
import type {MaterialName} from '../materials';
import type {Style, Styled} from '../style';

/** A shell or seed coat whose grain runs from the base (v = 0) to the tip (v = 1). */
export interface NutSkin {
    palette: Record<'base' | 'light' | 'dark', number | Styled<number>>;
    material: MaterialName;
    roughness: number;
    /** Lengthwise lines. A larger `axialScale` makes them shorter, and a `frequency` of 0 gives a uniform surface. */
    grooves: {frequency: Styled<number>; axialScale: number; depth: number; opacity: number};
    /** Height of the fine, undirected relief. */
    grainHeight?: number;
    /** The rough attachment scar, which covers v from 0 to `level`. Its edge deviates by up to `waviness`. */
    hilum?: {level: number; color: number; waviness?: number};
    /** Matte down or a stain at the tip, which covers v from `level` to 1. */
    down?: {level: number; color: number};
    /** Ragged patches of another color, such as a partly peeled seed coat. `coverage` is in [0, 1]. */
    blotches?: {coverage: number; color: number; edgeWidth: number};
}

export interface Nut extends NutSkin, LatheOptions {
    /** Size along Y as a fraction of the size along X. */
    thicknessRatio?: number;
}

const NO_HILUM = {level: -1, color: 0};
const NO_DOWN = {level: 2, color: 0};
const NO_BLOTCHES = {coverage: -1, color: 0, edgeWidth: 1};
const DOWN_FADE_LENGTH = 0.2;
const TOY_AXIAL_SCALE = 0.3;

export function createNutShader(style: Style, skin: NutSkin): Shader {
    const palette = style.resolveValues(skin.palette);
    const {frequency, axialScale, depth, opacity} = style.resolveValues(skin.grooves);
    const {grainHeight = 0.0005, hilum = NO_HILUM, down = NO_DOWN, blotches = NO_BLOTCHES} = skin;
    const blotchOptions = style.resolveValues({frequency: 1.3, octaves: {realistic: 6, toy: 1}});
    return ({position, u, v}) => {
        const patch = style.sampleNoise(position, {frequency: 1.2, octaves: 4});
        const grain = style.sampleNoise(position, {frequency: 19, octaves: 3});
        const waver = style.sampleNoise(position, {frequency: 4.5, octaves: 2});
        const streakPosition = getStreakPosition(u + 0.002 * axialScale * waver, v, {
            axialScale: style.isToy ? TOY_AXIAL_SCALE : axialScale,
        });
        const fiber = style.sampleNoise(streakPosition, {frequency: 3.3 * frequency, octaves: 2});
        const speck = style.sampleSpots(position, {frequency: 11, radius: 0.22, density: 0.25});
        const hilumDistance = v - hilum.level + 0.006 * waver + (skin.hilum?.waviness ?? 0) * patch;
        const scar = evaluateSmoothstep(0.006, -0.006, hilumDistance);
        const fuzz = style.realism * evaluateSmoothstep(0, DOWN_FADE_LENGTH, v - down.level + 0.03 * (fiber + grain));
        const blotchNoise = sampleNoise(createVector(position.x, position.y, 0.45 * position.z), blotchOptions);
        const blotch = evaluateSmoothstep(0, blotches.edgeWidth, blotchNoise + 2 * blotches.coverage - 1);
        const relief = (1 - scar) * evaluateSmoothstep(0, 0.14, Math.min(v, 1 - v));
        const groove = relief * evaluateGaussian(sampleNoise(streakPosition, {frequency}), 0.27);
        return {
            color: blendColors(
                palette.base,
                [palette.light, 0.2 + 0.55 * patch + 0.3 * fiber + 0.22 * grain],
                [palette.dark, opacity * (groove - 0.5 * fiber - 0.25 * grain) - 0.3 * patch + 0.45 * speck],
                [blotches.color, blotch * (0.9 + 0.15 * (grain + fiber))],
                [down.color, 0.75 * fuzz],
                [hilum.color, scar * (0.85 + 0.2 * grain + 0.15 * waver - 0.5 * speck)],
                [palette.dark, 0.6 * style.realism * evaluateGaussian(hilumDistance - 0.008, 0.01)],
            ),
            roughness: mixValues(skin.roughness + 0.06 * (patch + fiber), 0.8, Math.max(scar, fuzz)),
            height: depth * (0.15 * relief * fiber - groove) + (grainHeight + 0.005 * scar) * grain + 0.008 * patch,
        };
    };
}

/** Returns a nut or kernel with its tip at +Z and its broad side toward the camera. */
export function createNut(style: Style, nut: Nut): Mesh {
    const {resolution = [380, 200], asymmetry = 0.04, thicknessRatio = 1} = nut;
    const lathe = createLathe({...nut, resolution, asymmetry: asymmetry * style.realism});
    return shadeMesh(transformMesh(lathe, {scale: [1, thicknessRatio, 1]}), nut.material, createNutShader(style, nut));
}
