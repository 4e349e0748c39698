import {blendColors} from '../geometry/color';
import {evaluateSmoothstep, createVector} from '../geometry/math';
import {type Mesh, type Vertex, mergeMeshes, shadeMesh} from '../geometry/mesh';
import {sampleCells} from '../geometry/noise';
import {deformMesh, flipNormals} from '../geometry/transform';
import type {Style} from '../style';

export interface LeafPalette {
    dark: number;
    light: number;
    vein: number;
}

/** The options that all leaf shapes share. */
export interface BladeOptions {
    length: number;
    /** Total downward curvature of the midrib, in radians. */
    bend?: number;
    /** Rotation of the tip about the midrib, in radians. */
    twist?: number;
    palette?: LeafPalette;
    toyPalette?: LeafPalette;
}

/** What a leaf shape reports about one vertex of its flat sheet. */
export interface BladeSample {
    /** Vein coverage in [0, 1]. */
    vein: number;
    /** Depth of the valley around the veins, in [0, 1]. */
    furrow: number;
    /** Half the thickness of the toy leaf; 0 on the margin. */
    toyThickness: number;
}

type BladeSampler = (vertex: Vertex) => BladeSample;

const PALETTE: LeafPalette = {dark: 0x39661e, light: 0x6a962e, vein: 0xb0c468};
const TOY_PALETTE: LeafPalette = {dark: 0x2c9c38, light: 0x72cf3c, vein: 0x258a30};
const MIDRIB_AXIS = createVector(1, 0, 0);
const MIN_BEND = 1e-3;

function shadeSheet(style: Style, sheet: Mesh, {palette = PALETTE}: BladeOptions, sampleBlade: BladeSampler): Mesh {
    return shadeMesh(sheet, 'leaf', vertex => {
        const {vein, furrow} = sampleBlade(vertex);
        const venule = evaluateSmoothstep(0.14, 0, sampleCells(vertex.position, {frequency: 26}).edge);
        const patch = style.sampleNoise(vertex.position, {frequency: 2.5, octaves: 4});
        return {
            color: blendColors(palette.dark, [palette.light, 0.5 + 0.45 * patch], [palette.vein, vein + 0.14 * venule]),
            roughness: 0.4,
            height: -0.007 * furrow - 0.0009 * venule,
        };
    });
}

function inflateSheet(sheet: Mesh, {length, toyPalette = TOY_PALETTE}: BladeOptions, sampleBlade: BladeSampler): Mesh {
    const sides = [sheet, flipNormals(sheet)].map(side =>
        shadeMesh(side, 'vinyl', vertex => {
            const {vein, toyThickness} = sampleBlade(vertex);
            const tipWeight = vertex.position.length() / length;
            return {
                color: blendColors(toyPalette.dark, [toyPalette.light, tipWeight], [toyPalette.vein, 0.7 * vein]),
                height: toyThickness * (1 - 0.3 * vein),
            };
        }),
    );
    return mergeMeshes(sides);
}

/** Shades, twists and bends a flat `sheet`. It stays thin in the realistic style and is inflated in the toy style. */
export function finishBlade(style: Style, sheet: Mesh, options: BladeOptions, sampleBlade: BladeSampler): Mesh {
    const {length, bend = 0.6, twist = 0} = options;
    const bendRadius = length / (bend || MIN_BEND);
    const blade = style.isToy
        ? inflateSheet(sheet, options, sampleBlade)
        : shadeSheet(style, sheet, options, sampleBlade);
    return deformMesh(blade, position => {
        const {x, y, z} = position.applyAxisAngle(MIDRIB_AXIS, (twist * position.x) / length);
        const angle = x / bendRadius;
        return position.set((bendRadius + z) * Math.sin(angle), y, (bendRadius + z) * Math.cos(angle) - bendRadius);
    });
}
