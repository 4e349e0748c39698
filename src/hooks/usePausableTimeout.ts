import {useEffect, useEffectEvent, useRef} from 'react';
import {useServices} from '../services/useServices';

/**
 * Calls `onTimeout` once, after `delayMs` of time not paused. A null `delayMs` cancels the timeout, and any change of
 * `delayMs` restarts it.
 */
export function usePausableTimeout(onTimeout: () => void, delayMs: number | null, isPaused: boolean): void {
    const {getTime} = useServices();
    const remainingMsRef = useRef(delayMs);
    const handleTimeout = useEffectEvent(onTimeout);

    useEffect(() => {
        remainingMsRef.current = delayMs;
    }, [delayMs]);

    useEffect(() => {
        if (remainingMsRef.current === null || isPaused) {
            return undefined;
        }
        const startTime = getTime();
        const timeoutId = setTimeout(() => {
            remainingMsRef.current = null;
            handleTimeout();
        }, remainingMsRef.current);

        return () => {
            clearTimeout(timeoutId);
            if (remainingMsRef.current !== null) {
                remainingMsRef.current -= Math.max(0, getTime() - startTime);
            }
        };
    }, [delayMs, isPaused, getTime]);
}
