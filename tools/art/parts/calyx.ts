import {type Mesh, mergeMeshes} from '../geometry/mesh';
import {transformMesh} from '../geometry/transform';
import type {Style} from '../style';
import {type LeafOptions, createLeaf} from './leaf';

interface CalyxOptions extends LeafOptions {
    count: number;
    /** Elevation of each sepal at its base, in degrees. */
    lift: number;
    /** Scales the random variation between sepals. */
    irregularity?: number;
    seed?: number;
}

/** Returns a ring of sepals or leaves around +Z, with their bases at the origin. */
export function createCalyx(style: Style, options: CalyxOptions): Mesh {
    const {count, lift, length, bend = 0.6, irregularity = 1, seed = 1} = options;
    const getUnitJitter = style.createJitter(seed);
    const getJitter = (): number => irregularity * getUnitJitter();
    const sepals = Array.from({length: count}, (_, index) => {
        const sepal = createLeaf(style, {
            ...options,
            length: length * (1 + 0.2 * getJitter()),
            bend: bend + 0.8 * getJitter(),
            twist: 0.9 * getJitter(),
        });
        const elevation = lift + 8 * getJitter();
        const azimuth = ((index + seed / 2 + 0.25 * getJitter()) * 360) / count;
        return transformMesh(sepal, {rotation: [0, -elevation, azimuth]});
    });
    return mergeMeshes(sepals);
}
