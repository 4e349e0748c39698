import {useEffect, useEffectEvent} from 'react';

/**
 * Calls `onReport` after each new non-null `value` has painted, so that a tapped item does not wait for the store, the
 * storage write and the feedback. A paused session ignores a report, so it is repeated on resume.
 */
export function useReportAfterPaint<Value>(
    value: Value | null,
    onReport: (value: Value) => void,
    isPaused: boolean,
): void {
    const handleReport = useEffectEvent(onReport);

    useEffect(() => {
        if (value === null || isPaused) {
            return undefined;
        }
        const timeoutId = setTimeout(() => handleReport(value), 0);
        return () => clearTimeout(timeoutId);
    }, [value, isPaused]);
}
