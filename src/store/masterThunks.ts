import type {SessionConfig} from '../entities/SessionConfig';
import type {AppThunk} from './createStore';
import {selectContinuationPlan, selectHasUnshownFoods, selectLiveSession, selectSessionMode} from './sessionSelectors';
import {finishSession, replaceSession, startSession} from './sessionThunks';

export function startMasterSession(config: SessionConfig, teamNames: string[]): AppThunk {
    const trimmedNames = teamNames.map(name => name.trim());
    return startSession(config, trimmedNames);
}

/** Finishes at any question, which only Quiz Master allows. */
export function finishMasterSession(): AppThunk {
    return (dispatch, getState) => {
        if (selectSessionMode(getState()).kind === 'host') {
            dispatch(finishSession());
        }
    };
}

/** Keep Playing: follows a finished session with a new one that has the same teams and scores, and unshown foods. */
export function continueMasterSession(): AppThunk {
    return (dispatch, getState) => {
        const state = getState();
        const {config, session, teams} = selectLiveSession(state);
        if (session.status === 'finished' && selectHasUnshownFoods(state)) {
            dispatch(replaceSession({config, plan: selectContinuationPlan(state), teams}));
        }
    };
}
