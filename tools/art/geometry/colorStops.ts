import type {Color} from 'three';
import {type ColorLayer, blendColors} from './color';
import {evaluateSmoothstep} from './math';

/** [offset, color] pairs, sorted by offset. */
export type ColorStops = readonly (readonly [offset: number, color: number])[];

export function sampleColorStops(stops: ColorStops, offset: number): Color {
    const layers = stops
        .slice(1)
        .map(([stopOffset, color], index): ColorLayer => [
            color,
            evaluateSmoothstep(stops[index][0], stopOffset, offset),
        ]);
    return blendColors(stops[0][1], ...layers);
}
