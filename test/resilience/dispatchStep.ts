import {DUEL_SIDES, type DuelSide} from '../../src/entities/DuelResult';
import {getUnansweredTargetIds} from '../../src/rules/sessionState';
import {resetProgress} from '../../src/store/actions';
import type {AppStore} from '../../src/store/createStore';
import {recordDuelPoint} from '../../src/store/duelThunks';
import {addTeamPoints} from '../../src/store/liveSessionSlice';
import {changeSettings} from '../../src/store/profileSlice';
import {selectCurrentLevel} from '../../src/store/progressSelectors';
import {selectCurrentTargetId, selectSessionMode} from '../../src/store/sessionSelectors';
import {
    abandonSession,
    advanceQuestion,
    buyHint,
    pauseSession,
    recordAnswer,
    restartSession,
    resumeSession,
    startSession,
} from '../../src/store/sessionThunks';
import {createModeConfig, getLiveSession} from '../store/storeHelpers';
import type {Step} from './Step';

/** In Quiz Master, `side` selects the team that scores. With no unanswered target, a solo answer is a repeat. */
function dispatchAnswer(store: AppStore, isCorrect: boolean, side: DuelSide) {
    const [foodId = selectCurrentTargetId(store.getState())] = getUnansweredTargetIds(getLiveSession(store));
    switch (selectSessionMode(store.getState()).kind) {
        case 'host':
            return store.dispatch(addTeamPoints({teamIndex: DUEL_SIDES.indexOf(side), scoreDelta: 1}));
        case 'multiplayer':
            return store.dispatch(recordDuelPoint(side, isCorrect));
        default:
            return store.dispatch(recordAnswer(foodId, isCorrect));
    }
}

/** Dispatches what a screen dispatches for `step`. */
export function dispatchStep(store: AppStore, step: Step) {
    const {dispatch, getState} = store;
    switch (step.type) {
        case 'startMode': {
            const teamNames = step.modeId === 'quizMaster' ? [...DUEL_SIDES] : [];
            return dispatch(startSession(createModeConfig(step.modeId, {questionCount: 5}), teamNames));
        }
        case 'startCurrentLevel':
            return dispatch(startSession({kind: 'level', ...selectCurrentLevel(getState(), step.track)}));
        case 'answerTarget':
            return dispatchAnswer(store, step.isCorrect, step.side);
        case 'advanceQuestion':
            return dispatch(advanceQuestion());
        case 'buyHint':
            return dispatch(buyHint());
        case 'pauseSession':
            return dispatch(pauseSession());
        case 'resumeSession':
            return dispatch(resumeSession());
        case 'restartSession':
            return dispatch(restartSession());
        case 'abandonSession':
            return dispatch(abandonSession());
        case 'changeLanguage':
            return dispatch(changeSettings({targetLanguage: step.targetLanguage}));
        case 'resetProgress':
            return dispatch(resetProgress());
    }
}
