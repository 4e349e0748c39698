import {type ColorInput, blendColors} from '../geometry/color';
import {type Tuple3, mixValues, evaluateSmoothstep} from '../geometry/math';
import {type Mesh, shadeMesh} from '../geometry/mesh';
import {getStreakPosition} from '../geometry/noise';
import {type SweepOptions, createSweep} from '../geometry/sweep';
import type {Style} from '../style';

interface StemPalette {
    base: number;
    tip: number;
    /** The cut end and the light fibers. */
    cut: number;
}

export interface StemOptions {
    path: readonly Tuple3[];
    radius: number;
    palette?: StemPalette;
    toyPalette?: StemPalette;
}

interface TubeOptions extends Pick<SweepOptions, 'path' | 'resolution' | 'smoothing' | 'capLength'> {
    radius: number;
    tipRadius?: number;
    color: ColorInput;
    tipColor?: ColorInput;
}

const WOODY_STEM = {
    palette: {base: 0x6f6a26, tip: 0x5c3a1e, cut: 0xa08458},
    toyPalette: {base: 0x7a4522, tip: 0x8a5028, cut: 0x8a5028},
};
/** Spread it into StemOptions for a fresh stem; the default is woody. */
export const GREEN_STEM = {
    palette: {base: 0x6d922c, tip: 0x7d9c36, cut: 0xa8a860},
    toyPalette: {base: 0x38a63a, tip: 0x54bc3c, cut: 0x54bc3c},
};
const BARK_PALETTE: StemPalette = {base: 0x6a5038, tip: 0x765a38, cut: 0xc0a67c};
const CREVICE_COLOR = 0x24160a;

function createFibrousSweep(style: Style, options: StemOptions, shape: Omit<SweepOptions, 'path'>): Mesh {
    const {path, radius, palette = WOODY_STEM.palette, toyPalette = WOODY_STEM.toyPalette} = options;
    const colors = style.isToy ? toyPalette : palette;
    return shadeMesh(createSweep({path, ...shape}), 'matte', ({position, u, v}) => {
        const streak = style.sampleNoise(getStreakPosition(u, v, {axialScale: 1.5}), {frequency: 2.5, octaves: 3});
        const fiber = streak + 0.5 * style.sampleNoise(position, {frequency: 40, octaves: 2});
        return {
            color: blendColors(
                colors.base,
                [colors.tip, evaluateSmoothstep(0.1, 0.7, v)],
                [CREVICE_COLOR, -0.45 * fiber],
                [colors.cut, evaluateSmoothstep(0.97, 0.99, v) + 0.3 * fiber],
            ),
            roughness: 0.6,
            height: 0.1 * radius * fiber,
        };
    });
}

/** Returns a fruit stem that flares toward its cut end, the last point of `path`. */
export function createStem(style: Style, options: StemOptions): Mesh {
    return createFibrousSweep(style, options, {
        radius: [
            [0, options.radius * 1.1],
            [0.55, options.radius * style.selectValue({realistic: 0.85, toy: 1.05})],
            [1, options.radius * 1.5],
        ],
        capLength: style.selectValue({realistic: 0.02, toy: 0.12}),
    });
}

/** Returns a tapering branch with bark and swollen nodes. */
export function createTwig(style: Style, options: StemOptions & {tipRadius?: number; nodeCount?: number}): Mesh {
    const {radius, tipRadius = radius * 0.7, nodeCount = 5, palette = BARK_PALETTE} = options;
    const getSectionScale = (_u: number, v: number): number =>
        mixValues(1, tipRadius / radius, v) * (1 + 0.25 * style.realism * Math.sin(v * nodeCount * Math.PI) ** 24);
    const capLength = style.selectValue({realistic: 0.008, toy: 0.04});
    const shape = {radius, getSectionScale, capLength, resolution: [32, 300]} as const;
    return createFibrousSweep(style, {...options, palette}, shape);
}

/** Returns a smooth tube that is cheap enough to use by the hundred: pedicels, rootlets, tendrils, twine. */
export function createTube(options: TubeOptions): Mesh {
    const {radius, tipRadius = radius, color, tipColor = color, resolution = [12, 48]} = options;
    const tube = createSweep({...options, resolution, getSectionScale: (_u, v) => mixValues(1, tipRadius / radius, v)});
    return shadeMesh(tube, 'satin', ({v}) => ({color: blendColors(color, [tipColor, v])}));
}
