import type {Vector3} from 'three';
import type {Style} from '../style';

const OFFSET_PER_SEED = 7.3;

/** Returns `style` with noise and spots that depend on `seed`, so that pieces built by one function differ. */
export function offsetNoise(style: Style, seed: number): Style {
    const offsetPosition = (position: Vector3): Vector3 => position.clone().addScalar(OFFSET_PER_SEED * seed);
    return {
        ...style,
        sampleNoise: (position, options) => style.sampleNoise(offsetPosition(position), options),
        sampleSpots: (position, options) => style.sampleSpots(offsetPosition(position), options),
    };
}
