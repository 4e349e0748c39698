import type {Color} from 'three';
import {type ColorLayer, blendColors} from './color';
import {smoothstep} from './math';

/** [offset, color] pairs, sorted by offset. */
export type ColorStops = readonly (readonly [offset: number, color: number])[];

export function sampleColorStops(stops: ColorStops, offset: number): Color {
    const layers = stops
        .slice(1)
        .map(([stopOffset, color], index): ColorLayer => [color, smoothstep(stops[index][0], stopOffset, offset)]);
    return blendColors(stops[0][1], ...layers);
}
