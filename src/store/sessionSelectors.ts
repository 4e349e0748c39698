import {createSelector} from '@reduxjs/toolkit';
import {FOODS} from '../data/foods';
import {getLevel} from '../data/levels';
import {getMode} from '../data/modes';
import type {DuelResult, DuelScores} from '../entities/DuelResult';
import type {LiveSession} from '../entities/LiveSession';
import type {MasterTeam} from '../entities/MasterTeam';
import type {Question, QuestionPhase} from '../entities/Question';
import type {QuizMode} from '../entities/QuizMode';
import type {SessionPlan} from '../entities/SessionPlan';
import type {SessionResult} from '../entities/SessionResult';
import {getEligibleFoods} from '../rules/eligibility';
import {isSoloMode} from '../rules/modes';
import {getRemovableOptionIds, getTargetIds} from '../rules/questions';
import {getDuelWinner, getSessionResult, HINT_COST} from '../rules/scoring';
import {planContinuation} from '../rules/sessionPlan';
import {getCurrentQuestion, getShownTargetIds} from '../rules/sessionState';
import type {RootState} from './createStore';
import {selectCoins} from './profileSelectors';
import {selectSessionPlan} from './setupSelectors';

/** A finished or abandoned session stays readable until the next one starts. */
export function selectLiveSession(state: RootState): LiveSession {
    if (!state.liveSession) {
        throw new Error('selectLiveSession was called before startSession');
    }
    return state.liveSession;
}

export function selectSessionId(state: RootState): string {
    return selectLiveSession(state).session.id;
}

export function selectCurrentQuestion(state: RootState): Question {
    return getCurrentQuestion(selectLiveSession(state));
}

/** For a board with several targets, the first of them. */
export function selectCurrentTargetId(state: RootState): string {
    return getTargetIds(selectCurrentQuestion(state))[0];
}

/** For a level, the first of its modes. */
export function selectSessionMode(state: RootState): QuizMode {
    return getMode(selectLiveSession(state).session.modeId);
}

export function selectIsFeedbackPhase(state: RootState): boolean {
    return selectLiveSession(state).phase === 'feedback';
}

/** Null unless a session is active: started, and neither paused nor ended. */
export function selectActivePhase({liveSession}: RootState): QuestionPhase | null {
    return liveSession?.session.status === 'active' ? liveSession.phase : null;
}

export function selectCanBuyHint(state: RootState): boolean {
    return (
        selectActivePhase(state) === 'answering' &&
        isSoloMode(selectSessionMode(state)) &&
        selectCoins(state) >= HINT_COST &&
        getRemovableOptionIds(selectCurrentQuestion(state), selectLiveSession(state).removedOptionIds).length > 0
    );
}

export const selectSessionResult = createSelector([selectLiveSession], ({session, config}): SessionResult =>
    getSessionResult(session, config.kind === 'level' ? getLevel(config) : null),
);

export function selectDuelScores(state: RootState): DuelScores {
    return selectLiveSession(state).duelScores;
}

export function selectDuelWinner(state: RootState): DuelResult['winner'] {
    return getDuelWinner(selectDuelScores(state));
}

export function selectTeams(state: RootState): MasterTeam[] {
    return selectLiveSession(state).teams;
}

export function selectContinuationPlan(state: RootState): SessionPlan {
    const liveSession = selectLiveSession(state);
    return planContinuation(selectSessionPlan(state, liveSession.config), getShownTargetIds(liveSession));
}

/** True when Quiz Master has foods left for Keep Playing. */
export function selectHasUnshownFoods(state: RootState): boolean {
    return getEligibleFoods(FOODS, selectContinuationPlan(state)).length > 0;
}
