import type {AppStore} from '../../src/store/createStore';
import {recordDuelPoint} from '../../src/store/duelThunks';
import {selectCoins} from '../../src/store/profileSelectors';
import {selectDuelScores} from '../../src/store/sessionSelectors';
import {advanceQuestion, pauseSession} from '../../src/store/sessionThunks';
import {getDifficulties} from '../fixtures/syntheticCatalog';
import {createModeConfig, getLiveSession, launchSession} from './storeHelpers';

jest.mock('../../src/data/foods', () => require('../fixtures/syntheticCatalog'));

const DUEL_CONFIG = createModeConfig('duelFindPhoto');

/** Left scores 3 points, each after a wrong tap; right scores 7, each with its first tap. */
function playDuel(store: AppStore) {
    for (let questionIndex = 0; questionIndex < 10; questionIndex++) {
        store.dispatch(questionIndex < 3 ? recordDuelPoint('left', false) : recordDuelPoint('right', true));
        store.dispatch(advanceQuestion());
    }
}

it('has 10 questions whatever count is requested', async () => {
    const {store} = await launchSession(createModeConfig('duelWhatIsThis', {questionCount: 5}));

    expect(getLiveSession(store).questions).toHaveLength(10);
});

it('fills a small category with harder foods after three finished sessions', async () => {
    const config = createModeConfig('duelFindPhoto', {categoryId: 'berries'});

    const {store} = await launchSession(config, {profile: {finishedSessionCount: 3}});

    expect(getDifficulties(getLiveSession(store).session.questionIds)).toEqual([1, 1, 1, 1, 2, 2, 2, 2, 3, 3]);
});

it('gives the point to the first side only', async () => {
    const {store} = await launchSession(DUEL_CONFIG);

    store.dispatch(recordDuelPoint('right', true));
    store.dispatch(recordDuelPoint('left', true));

    expect(selectDuelScores(store.getState())).toEqual({left: 0, right: 1});
});

it('gives no point while paused', async () => {
    const {store} = await launchSession(DUEL_CONFIG);
    store.dispatch(pauseSession());

    expect(store.dispatch(recordDuelPoint('left', true))).toBe(false);
});

it('stores the result', async () => {
    const {store, storage} = await launchSession(DUEL_CONFIG);

    playDuel(store);

    expect(storage.getRecord('duelResults')).toEqual([
        {sessionId: 'id-1', scoreLeft: 3, scoreRight: 7, winner: 'right'},
    ]);
});

it('earns a coin only for a point scored without a wrong tap', async () => {
    const {store} = await launchSession(DUEL_CONFIG);

    playDuel(store);

    expect(selectCoins(store.getState())).toBe(17);
});

it('updates neither the food statistics nor the difficulty window', async () => {
    const recentAnswerOutcomes = Array(20).fill(true);
    const {store} = await launchSession(DUEL_CONFIG, {profile: {finishedSessionCount: 3, recentAnswerOutcomes}});

    playDuel(store);

    expect(store.getState()).toMatchObject({foodStats: [], profile: {recentAnswerOutcomes}});
});
