import type {DuelSide} from '../entities/DuelResult';
import type {AppThunk} from './createStore';
import {addDuelAnswer} from './liveSessionSlice';
import {selectActivePhase, selectCurrentTargetId, selectSessionMode} from './sessionSelectors';

/**
 * Gives the current question's point to `side`. Returns false when the point is taken or the duel is not active.
 * The question counts as correct when `isFirstTap` is true: `side` had no wrong tap on it.
 */
export function recordDuelPoint(side: DuelSide, isFirstTap: boolean): AppThunk<boolean> {
    return (dispatch, getState, {getTime}) => {
        const state = getState();
        if (selectActivePhase(state) !== 'answering' || selectSessionMode(state).kind !== 'multiplayer') {
            return false;
        }
        const foodId = selectCurrentTargetId(state);
        dispatch(addDuelAnswer({side, foodId, isCorrect: isFirstTap, timeMs: getTime()}));
        return true;
    };
}
