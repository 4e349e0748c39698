import {TAU, getFractionalPart} from './math';

interface SectorOptions {
    count: number;
    /** Variation of the sector widths; 0.1 looks natural. */
    irregularity?: number;
}

export interface SectorSample {
    index: number;
    /** Position across the sector, in [-0.5, 0.5). */
    offset: number;
    /** Arc length to the nearest sector boundary. */
    edgeDistance: number;
}

/** Divides a disk into sectors and samples it at the polar coordinates (`turns`, `radius`). */
export function sampleSectors(turns: number, radius: number, {count, irregularity = 0}: SectorOptions): SectorSample {
    const phase = turns * count + irregularity * (Math.sin(turns * TAU * 3) + 0.8 * Math.sin(turns * TAU * 4));
    const offset = getFractionalPart(phase) - 0.5;
    return {index: Math.floor(phase), offset, edgeDistance: ((0.5 - Math.abs(offset)) * TAU * radius) / count};
}
