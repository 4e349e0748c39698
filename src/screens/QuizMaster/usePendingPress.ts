import {useState} from 'react';
import {useReportAfterPaint} from '../../hooks/useReportAfterPaint';

type PendingPress = {
    /** True from the press until `onPress` is called. */
    isPending: boolean;
    handlePress: () => void;
};

/** Lets a button paint its new state before `onPress` updates the store and the rest of the screen. */
export function usePendingPress(onPress: () => void, isPaused: boolean): PendingPress {
    const [isPending, setIsPending] = useState(false);

    function finishPress(): void {
        setIsPending(false);
        onPress();
    }

    useReportAfterPaint(isPending ? 'press' : null, finishPress, isPaused);

    return {isPending, handlePress: () => setIsPending(true)};
}
