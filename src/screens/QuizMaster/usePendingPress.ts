import {useState} from 'react';
import {useReportAfterPaint} from '../../hooks/useReportAfterPaint';
import {useAppSelector} from '../../store/hooks';
import {selectActivePhase} from '../../store/sessionSelectors';

type PendingPress = {
    /** True from the press until `onPress` is called. */
    isPending: boolean;
    handlePress: () => void;
};

/** Lets a button paint its new state before `onPress` updates the store and the rest of the screen. */
export function usePendingPress(onPress: () => void): PendingPress {
    const isSessionActive = useAppSelector(state => selectActivePhase(state) !== null);
    const [isPending, setIsPending] = useState(false);

    function finishPress(): void {
        setIsPending(false);
        onPress();
    }

    useReportAfterPaint(isPending ? 'press' : null, finishPress, !isSessionActive);

    return {isPending, handlePress: () => setIsPending(true)};
}
