import {useRef, useState} from 'react';
import {usePausableTimeout} from '../../hooks/usePausableTimeout';
import {useSound} from '../../hooks/useSound';
import {useStableHandler} from '../../hooks/useStableHandler';

export const LOCK_DURATION_MS = 1500;

type Options = {targetId: string; isPaused: boolean; onCorrectTap: (isFirstTap: boolean) => void};

type SideTaps = {
    /** The wrong option that holds the side locked, or null when it is not locked. */
    lockingOptionId: string | null;
    tapOption: (foodId: string) => void;
};

/** Judges one side's taps on one question. */
export function useSideTaps({targetId, isPaused, onCorrectTap}: Options): SideTaps {
    const playSound = useSound();
    const [lockingOptionId, setLockingOptionId] = useState<string | null>(null);
    // Several fingers can lift between two renders, so the taps are judged on a ref.
    const statusRef = useRef<'untapped' | 'locked' | 'unlocked'>('untapped');

    function unlockSide(): void {
        statusRef.current = 'unlocked';
        setLockingOptionId(null);
    }

    usePausableTimeout(unlockSide, lockingOptionId === null ? null : LOCK_DURATION_MS, isPaused);

    function tapOption(foodId: string): void {
        if (statusRef.current === 'locked') {
            return;
        }
        if (foodId === targetId) {
            onCorrectTap(statusRef.current === 'untapped');
        } else {
            statusRef.current = 'locked';
            setLockingOptionId(foodId);
            playSound('wrong');
        }
    }

    return {lockingOptionId, tapOption: useStableHandler(tapOption)};
}
