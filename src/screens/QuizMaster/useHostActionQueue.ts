import {useState} from 'react';
import {useReportAfterPaint} from '../../hooks/useReportAfterPaint';
import {useAppSelector} from '../../store/hooks';
import {selectActivePhase} from '../../store/sessionSelectors';

type HostAction = 'reveal' | 'next';

type HostActionQueue = {lastPendingAction: HostAction | undefined; enqueueAction: (action: HostAction) => void};

/**
 * Lets a button paint its new state before its handler updates the store and the rest of the screen. It runs one action
 * per render, in order, so that each handler sees the result of the one before.
 */
export function useHostActionQueue(handlers: Record<HostAction, () => void>): HostActionQueue {
    const isSessionActive = useAppSelector(state => selectActivePhase(state) !== null);
    const [pendingActions, setPendingActions] = useState<HostAction[]>([]);

    function enqueueAction(action: HostAction): void {
        setPendingActions(actions => (actions.at(-1) === action ? actions : [...actions, action]));
    }

    function runFirstAction([action]: HostAction[]): void {
        setPendingActions(actions => actions.slice(1));
        handlers[action]();
    }

    useReportAfterPaint(pendingActions.length > 0 ? pendingActions : null, runFirstAction, !isSessionActive);

    return {lastPendingAction: pendingActions.at(-1), enqueueAction};
}
