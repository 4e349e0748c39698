import {useEffect, useState} from 'react';
import {useIsReduceMotionEnabled} from '../../hooks/useAccessibility';

const COUNT_DURATION_MS = 800;

/** Counts from 0 to `targetCount`; under reduced motion it starts there. */
export function useCountUp(targetCount: number): number {
    const isReduceMotionEnabled = useIsReduceMotionEnabled();
    const [count, setCount] = useState(isReduceMotionEnabled ? targetCount : 0);

    useEffect(() => {
        if (count >= targetCount) {
            return undefined;
        }
        const timeoutId = setTimeout(() => setCount(count + 1), COUNT_DURATION_MS / targetCount);
        return () => clearTimeout(timeoutId);
    }, [count, targetCount]);

    return count;
}
