import {blendColors} from '../geometry/color';
import {createGrid} from '../geometry/grid';
import {evaluateSmoothstep, createVector} from '../geometry/math';
import {type Mesh, shadeMesh} from '../geometry/mesh';
import {sampleNoise} from '../geometry/noise';
import {type Vein, createVeinMap} from '../geometry/veins';
import type {LeafPalette} from '../parts/blade';
import {createLeaf, getOutlineArch} from '../parts/leaf';
import type {Style} from '../style';

interface CrinkledBladeOptions {
    length: number;
    width: number;
    /** Fraction of the length at which the blade is widest. */
    widestAt: number;
    /** `depth` is a fraction of the half width. In the realistic style, the lobes deepen toward the base. */
    lobes: {count: number; depth: number};
    palette: LeafPalette;
    toyPalette?: LeafPalette;
}

const SIDE_VEIN_COUNT = 14;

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
        const marginPosition = createVector(u, Math.sign(side));
        const arch = getOutlineArch(u, widestAt) ** 0.6;
        const sinus =
            (1 - Math.abs(Math.sin((u * lobes.count + 0.1 * side) * Math.PI))) ** 2 * evaluateSmoothstep(0.85, 0.45, u);
        const tooth = 0.07 * sampleNoise(marginPosition, {frequency: 11, octaves: 2}) * side ** 4;
        const y = (side * width * arch * (1 - lobes.depth * sinus + tooth)) / 2;
        const ruffle = 0.2 * sampleNoise(marginPosition, {frequency: 4.5}) * side ** 2;
        return createVector(u * length, y, Math.abs(y) * (0.3 + ruffle));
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
                [palette.vein, evaluateSmoothstep(0.001, 0.008, ridge)],
            ),
            roughness: 0.45,
            height: 0.009 * length * bulge,
        };
    });
}
