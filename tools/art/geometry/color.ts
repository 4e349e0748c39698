import {Color} from 'three';
import {mixValues} from './math';

/** A linear color, or an sRGB hex literal such as 0xee820c. */
export type ColorInput = Color | number;
export type ColorLayer = readonly [color: ColorInput, opacity: number];

const parsedColors = new Map<number, Color>();

export function parseColor(input: ColorInput): Color {
    if (typeof input !== 'number') {
        return input;
    }
    let color = parsedColors.get(input);
    if (!color) {
        color = new Color(input);
        parsedColors.set(input, color);
    }
    return color;
}

/**
 * Composites `layers` over `base`, with each opacity clamped to [0, 1].
 * It blends in gamma-2 space, because linear blending desaturates light layers.
 */
export function blendColors(base: ColorInput, ...layers: ColorLayer[]): Color {
    const baseColor = parseColor(base);
    let red = Math.sqrt(baseColor.r);
    let green = Math.sqrt(baseColor.g);
    let blue = Math.sqrt(baseColor.b);
    for (const layer of layers) {
        const opacity = Math.min(1, layer[1]);
        if (opacity > 0) {
            const color = parseColor(layer[0]);
            red = mixValues(red, Math.sqrt(color.r), opacity);
            green = mixValues(green, Math.sqrt(color.g), opacity);
            blue = mixValues(blue, Math.sqrt(color.b), opacity);
        }
    }
    return new Color(red * red, green * green, blue * blue);
}
