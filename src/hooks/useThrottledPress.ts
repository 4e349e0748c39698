import {useRef} from 'react';
import {useServices} from '../services/useServices';

const DOUBLE_TAP_INTERVAL_MS = 300;

/** Ignores the second press of a double tap. */
export function useThrottledPress(onPress: () => void): () => void {
    const {getTime} = useServices();
    const lastPressTimeRef = useRef(0);

    return () => {
        if (Math.abs(getTime() - lastPressTimeRef.current) > DOUBLE_TAP_INTERVAL_MS) {
            lastPressTimeRef.current = getTime();
            onPress();
        }
    };
}
