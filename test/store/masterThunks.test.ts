import type {AppStore} from '../../src/store/createStore';
import {addTeamPoints, markAnswerRevealed} from '../../src/store/liveSessionSlice';
import {continueMasterSession, finishMasterSession, startMasterSession} from '../../src/store/masterThunks';
import {selectHasUnshownFoods, selectTeams} from '../../src/store/sessionSelectors';
import {advanceQuestion, restartSession} from '../../src/store/sessionThunks';
import {getDifficulties} from '../fixtures/syntheticCatalog';
import {createModeConfig, getLiveSession, launchSession, launchStore, QUIZ_CONFIG} from './storeHelpers';

jest.mock('../../src/data/foods', () => require('../fixtures/syntheticCatalog'));

async function launchBerriesSession(profile = {}) {
    const app = await launchStore({profile});
    const config = createModeConfig('quizMaster', {categoryId: 'berries', questionCount: 5});
    app.store.dispatch(startMasterSession(config, ['A', ' B ']));
    return app;
}

function showAllFoods(store: AppStore) {
    getLiveSession(store).questions.forEach(() => store.dispatch(advanceQuestion()));
}

it('stores the teams with trimmed names and their scores', async () => {
    const {store, storage} = await launchBerriesSession();

    store.dispatch(addTeamPoints({teamIndex: 0, scoreDelta: 1}));

    expect(storage.getRecord('masterTeams')).toEqual([
        {sessionId: 'id-1', name: 'A', score: 1},
        {sessionId: 'id-1', name: 'B', score: 0},
    ]);
});

it('stops a score at 0', async () => {
    const {store} = await launchBerriesSession();

    store.dispatch(addTeamPoints({teamIndex: 0, scoreDelta: -1}));

    expect(selectTeams(store.getState())[0].score).toBe(0);
});

it('enters the feedback phase on Reveal', async () => {
    const {store} = await launchBerriesSession();

    store.dispatch(markAnswerRevealed());

    expect(getLiveSession(store).phase).toBe('feedback');
});

it('shows the next food without a reveal', async () => {
    const {store} = await launchBerriesSession();

    store.dispatch(advanceQuestion());

    expect(getLiveSession(store)).toMatchObject({questionIndex: 1, phase: 'answering'});
});

it('does not reveal the last food when it is skipped', async () => {
    const {store} = await launchBerriesSession();

    showAllFoods(store);

    expect(getLiveSession(store)).toMatchObject({session: {status: 'finished'}, phase: 'answering'});
});

it('counts a play without coins or stars after the last food', async () => {
    const {store} = await launchBerriesSession();
    store.dispatch(addTeamPoints({teamIndex: 0, scoreDelta: 1}));

    showAllFoods(store);

    expect(store.getState()).toMatchObject({profile: {coins: 10}, modeBests: [{bestStars: 0, plays: 1}]});
});

it('does not count a session that finishes on its first food', async () => {
    const {store} = await launchBerriesSession();

    store.dispatch(finishMasterSession());

    expect(store.getState().profile.finishedSessionCount).toBe(0);
});

it('counts a session that finishes on its second food', async () => {
    const {store} = await launchBerriesSession();
    store.dispatch(advanceQuestion());

    store.dispatch(finishMasterSession());

    expect(store.getState().profile.finishedSessionCount).toBe(1);
});

it('does not finish a session of another mode early', async () => {
    const {store} = await launchSession(QUIZ_CONFIG);

    store.dispatch(finishMasterSession());

    expect(getLiveSession(store).session.status).toBe('active');
});

it('restarts with the same teams at 0', async () => {
    const {store} = await launchBerriesSession();
    store.dispatch(addTeamPoints({teamIndex: 0, scoreDelta: 1}));

    store.dispatch(restartSession());

    expect(selectTeams(store.getState())).toMatchObject([
        {name: 'A', score: 0},
        {name: 'B', score: 0},
    ]);
});

describe('Keep Playing', () => {
    it('carries the teams and scores into one new session, even when repeated', async () => {
        const {store} = await launchBerriesSession();
        store.dispatch(addTeamPoints({teamIndex: 1, scoreDelta: 1}));
        store.dispatch(finishMasterSession());

        store.dispatch(continueMasterSession());
        store.dispatch(continueMasterSession());

        expect(selectTeams(store.getState())).toEqual([
            {sessionId: 'id-2', name: 'A', score: 0},
            {sessionId: 'id-2', name: 'B', score: 1},
        ]);
    });

    it('uses the foods that an early finish left unshown', async () => {
        const {store} = await launchBerriesSession();
        const unshownIds = getLiveSession(store).session.questionIds.slice(1);
        store.dispatch(finishMasterSession());

        store.dispatch(continueMasterSession());

        expect(new Set(getLiveSession(store).session.questionIds)).toEqual(new Set(unshownIds));
    });

    it('continues with harder foods, easiest first', async () => {
        const {store} = await launchBerriesSession({finishedSessionCount: 3});
        showAllFoods(store);

        store.dispatch(continueMasterSession());

        expect(getDifficulties(getLiveSession(store).session.questionIds)).toEqual([2, 2, 2, 3, 3]);
    });

    it('excludes the foods of every earlier session of the game', async () => {
        const {store} = await launchBerriesSession({finishedSessionCount: 3});
        showAllFoods(store);
        store.dispatch(continueMasterSession());
        showAllFoods(store);

        store.dispatch(continueMasterSession());

        expect(getLiveSession(store).questions).toHaveLength(2);
    });

    it('is unavailable once every eligible food was shown', async () => {
        const {store} = await launchBerriesSession();

        showAllFoods(store);

        expect(selectHasUnshownFoods(store.getState())).toBe(false);
    });
});
