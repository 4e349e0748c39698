import {useRef, useState} from 'react';
import {usePausableTimeout} from '../../hooks/usePausableTimeout';
import {useReportAfterPaint} from '../../hooks/useReportAfterPaint';
import {useSound} from '../../hooks/useSound';
import {useStableHandler} from '../../hooks/useStableHandler';

export const LOCK_DURATION_MS = 1500;

export type ScoringHandlers = {
    /** Returns true only for the question's first correct tap, from either side. */
    claimPoint: () => boolean;
    onScore: (isFirstTap: boolean) => void;
};

type Options = ScoringHandlers & {targetId: string; isPaused: boolean};

type SideTaps = {
    /** The wrong option that holds the side locked, or null when it is not locked. */
    lockingOptionId: string | null;
    hasScored: boolean;
    tapOption: (foodId: string) => void;
};

/** Judges one side's taps on one question. */
export function useSideTaps({targetId, isPaused, claimPoint, onScore}: Options): SideTaps {
    const playSound = useSound();
    const [lockingOptionId, setLockingOptionId] = useState<string | null>(null);
    const [scoringTap, setScoringTap] = useState<{isFirstTap: boolean} | null>(null);
    // Several fingers can lift between two renders, so the taps are judged on a ref.
    const statusRef = useRef<'untapped' | 'locked' | 'unlocked'>('untapped');

    function unlockSide(): void {
        statusRef.current = 'unlocked';
        setLockingOptionId(null);
    }

    usePausableTimeout(unlockSide, lockingOptionId === null ? null : LOCK_DURATION_MS, isPaused);
    useReportAfterPaint(scoringTap, ({isFirstTap}) => onScore(isFirstTap), isPaused);

    function tapOption(foodId: string): void {
        if (statusRef.current === 'locked') {
            return;
        }
        if (foodId !== targetId) {
            statusRef.current = 'locked';
            setLockingOptionId(foodId);
            playSound('wrong');
        } else if (claimPoint()) {
            setScoringTap({isFirstTap: statusRef.current === 'untapped'});
        }
    }

    return {lockingOptionId, hasScored: scoringTap !== null, tapOption: useStableHandler(tapOption)};
}
