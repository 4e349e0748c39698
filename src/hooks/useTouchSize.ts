import {MIN_TOUCH_SIZE} from '../styles/metrics';
import {useScreenSize} from './useScreenSize';

/** The side of a small control. It grows on a tablet and never shrinks below MIN_TOUCH_SIZE. */
export function useTouchSize(): number {
    return Math.round(MIN_TOUCH_SIZE * Math.max(1, useScreenSize().scale));
}
