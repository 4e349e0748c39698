import {useEffect, useEffectEvent, useState} from 'react';
import {usePausableTimeout} from './usePausableTimeout';

type Options = {
    /** Null holds the delay back. */
    delayMs: number | null;
    isPaused: boolean;
    isSpeaking: boolean;
};

/** Calls `onTimeout` once the delay has passed and the speech has ended. Mount its caller once per timeout. */
export function useTimeoutAfterSpeech(onTimeout: () => void, {delayMs, isPaused, isSpeaking}: Options): void {
    const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
    const handleTimeout = useEffectEvent(onTimeout);

    usePausableTimeout(() => setHasDelayElapsed(true), delayMs, isPaused);

    useEffect(() => {
        if (hasDelayElapsed && !isSpeaking && !isPaused) {
            handleTimeout();
        }
    }, [hasDelayElapsed, isSpeaking, isPaused]);
}
