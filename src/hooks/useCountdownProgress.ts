import {useEffect, useState} from 'react';
import {useServices} from '../services/useServices';

/** Every other frame at 60 Hz. In the tap benchmark, an update on every frame delays the taps made meanwhile. */
const UPDATE_INTERVAL_MS = 32;

/** The fraction of `durationMs` that has passed since mount, not counting pauses. */
export function useCountdownProgress(durationMs: number, isPaused: boolean): number {
    const {getTime} = useServices();
    const [progress, setProgress] = useState(0);
    const isRunning = !isPaused && progress < 1;

    useEffect(() => {
        if (!isRunning) {
            return undefined;
        }
        let previousTime = getTime();
        const intervalId = setInterval(() => {
            const time = getTime();
            const elapsedMs = Math.max(0, time - previousTime);
            previousTime = time;
            setProgress(previousProgress => Math.min(1, previousProgress + elapsedMs / durationMs));
        }, UPDATE_INTERVAL_MS);
        return () => clearInterval(intervalId);
    }, [isRunning, durationMs, getTime]);

    return progress;
}
