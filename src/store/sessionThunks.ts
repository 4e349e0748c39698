import {FOODS} from '../data/foods';
import type {SessionConfig} from '../entities/SessionConfig';
import {createSession, type SessionRequest} from '../factories/createSession';
import {isRatedSession} from '../rules/difficulty';
import {isSoloMode} from '../rules/modes';
import {getRemovableOptionIds} from '../rules/questions';
import {pickItem} from '../rules/random';
import {getUnansweredTargetIds, isLastQuestion} from '../rules/sessionState';
import {addSoloAnswer, applyHint, applySessionResult, openSession} from './actions';
import type {AppThunk} from './createStore';
import {markSessionAbandoned, markSessionPaused, markSessionResumed, showNextQuestion} from './liveSessionSlice';
import {
    selectActivePhase,
    selectCanBuyHint,
    selectCurrentQuestion,
    selectLiveSession,
    selectSessionMode,
    selectSessionResult,
} from './sessionSelectors';
import {selectSessionPlan} from './setupSelectors';
import {selectFullHistory} from './storageSelectors';

/** Starts the requested session, and abandons an unfinished one. */
export function replaceSession(request: SessionRequest): AppThunk {
    return (dispatch, getState, {createId, getTime, getRandom}) => {
        const {profile, foodStats} = getState();
        const liveSession = createSession(request, {
            sessionId: createId(),
            foods: FOODS,
            foodStats,
            defaultImageStyle: profile.imageStyle,
            timeMs: getTime(),
            getRandom,
        });
        dispatch(abandonSession());
        dispatch(openSession({liveSession, history: selectFullHistory(getState())}));
    };
}

export function startSession(config: SessionConfig, teamNames: string[] = []): AppThunk {
    return (dispatch, getState) => {
        const teams = teamNames.map(name => ({name, score: 0}));
        dispatch(replaceSession({config, plan: selectSessionPlan(getState(), config), teams}));
    };
}

/** Starts a new session with the live session's config and team names. */
export function restartSession(): AppThunk {
    return (dispatch, getState) => {
        const {config, teams} = selectLiveSession(getState());
        const teamNames = teams.map(team => team.name);
        dispatch(startSession(config, teamNames));
    };
}

/** Records the first answer for a current target of an active solo session. Returns false for any other answer. */
export function recordAnswer(foodId: string, isCorrect: boolean): AppThunk<boolean> {
    return (dispatch, getState, {getTime}) => {
        const state = getState();
        if (selectActivePhase(state) !== 'answering' || !isSoloMode(selectSessionMode(state))) {
            return false;
        }
        const liveSession = selectLiveSession(state);
        if (!getUnansweredTargetIds(liveSession).includes(foodId)) {
            return false;
        }
        dispatch(addSoloAnswer({foodId, isCorrect, timeMs: getTime(), isRated: isRatedSession(liveSession.config)}));
        return true;
    };
}

/** Credits the coins, stars and unlocks of an active session. */
export function finishSession(): AppThunk {
    return (dispatch, getState, {getTime}) => {
        const state = getState();
        if (selectActivePhase(state) !== null) {
            const {config, questionIndex} = selectLiveSession(state);
            // Quiz Master can finish on its first food, which must not shorten the beginner phase.
            const isCounted = selectSessionMode(state).kind !== 'host' || questionIndex > 0;
            dispatch(applySessionResult({config, result: selectSessionResult(state), isCounted, timeMs: getTime()}));
        }
    };
}

/** Shows the next question, or finishes the session after the last one. Only Quiz Master can skip the feedback phase. */
export function advanceQuestion(): AppThunk {
    return (dispatch, getState, {getTime}) => {
        const state = getState();
        const phase = selectActivePhase(state);
        const canAdvance = phase === 'feedback' || (phase === 'answering' && selectSessionMode(state).kind === 'host');
        if (!canAdvance) {
            return;
        }
        if (isLastQuestion(selectLiveSession(state))) {
            dispatch(finishSession());
        } else {
            dispatch(showNextQuestion({timeMs: getTime()}));
        }
    };
}

export function buyHint(): AppThunk {
    return (dispatch, getState, {getRandom}) => {
        const state = getState();
        if (selectCanBuyHint(state)) {
            const {removedOptionIds} = selectLiveSession(state);
            const optionIds = getRemovableOptionIds(selectCurrentQuestion(state), removedOptionIds);
            dispatch(applyHint({removedOptionId: pickItem(optionIds, getRandom)}));
        }
    };
}

export function pauseSession(): AppThunk {
    return (dispatch, _getState, {getTime}) => {
        dispatch(markSessionPaused({timeMs: getTime()}));
    };
}

export function resumeSession(): AppThunk {
    return (dispatch, _getState, {getTime}) => {
        dispatch(markSessionResumed({timeMs: getTime()}));
    };
}

export function abandonSession(): AppThunk {
    return (dispatch, _getState, {getTime}) => {
        dispatch(markSessionAbandoned({timeMs: getTime()}));
    };
}
