import type {Mesh} from '../geometry/mesh';
import type {Style, Styled} from '../style';
import {type StemOptions, createStem} from './stem';

interface AxialStemOptions extends Pick<StemOptions, 'palette' | 'toyPalette'> {
    baseZ: number | Styled<number>;
    length: number | Styled<number>;
    radius: number | Styled<number>;
    /** Offset of the tip along X, as a fraction of `length`. */
    lean?: number;
}

/** Returns a stem that rises from the axis of a lathe. */
export function createAxialStem(style: Style, options: AxialStemOptions): Mesh {
    const {baseZ, length, lean = 0.15, ...stem} = style.resolveValues(options);
    return createStem(style, {
        ...stem,
        path: [
            [0, 0, baseZ],
            [0.25 * lean * length, 0, baseZ + 0.55 * length],
            [lean * length, 0, baseZ + length],
        ],
    });
}
