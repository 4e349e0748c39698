import {selectCoins} from '../../src/store/profileSelectors';
import {selectFoodStats, selectModeBestStars} from '../../src/store/progressSelectors';
import {selectSessionResult} from '../../src/store/sessionSelectors';
import {abandonSession, advanceQuestion} from '../../src/store/sessionThunks';
import {
    answerAllTargets,
    createModeConfig,
    getLiveSession,
    launchSession,
    launchStore,
    playSession,
    QUIZ_CONFIG,
} from './storeHelpers';

jest.mock('../../src/data/foods', () => require('../fixtures/syntheticCatalog'));

it('reports the score, stars, coins and missed foods', async () => {
    const {store} = await launchStore();

    playSession(store, QUIZ_CONFIG, 8);

    expect(selectSessionResult(store.getState())).toEqual({
        correctCount: 8,
        totalCount: 10,
        starCount: 2,
        coinsEarned: 8,
        missedFoodIds: getLiveSession(store).session.questionIds.slice(8),
        isLevelCleared: false,
    });
});

it.each([
    [0, 10],
    [8, 18],
    [9, 24],
])('after %i correct answers of 10, the balance is %i coins', async (correctCount, expectedCoinCount) => {
    const {store} = await launchStore();

    playSession(store, QUIZ_CONFIG, correctCount);

    expect(selectCoins(store.getState())).toBe(expectedCoinCount);
});

it('credits a finished session once', async () => {
    const {store} = await launchStore();
    playSession(store, QUIZ_CONFIG, 8);

    store.dispatch(advanceQuestion());

    expect(selectCoins(store.getState())).toBe(18);
});

it('credits nothing for an abandoned session', async () => {
    const {store} = await launchSession(QUIZ_CONFIG);
    answerAllTargets(store, 10);

    store.dispatch(abandonSession());
    store.dispatch(advanceQuestion());

    expect(store.getState()).toMatchObject({profile: {coins: 10, finishedSessionCount: 0}, modeBests: []});
});

it("keeps a mode's best result after a worse play", async () => {
    const {store} = await launchStore();
    playSession(store, QUIZ_CONFIG, 9);

    playSession(store, QUIZ_CONFIG, 5);

    expect(store.getState().modeBests).toEqual([{modeId: 'whatIsThis', bestStars: 3, bestCorrect: 9, plays: 2}]);
});

it.each([
    ['whatIsThis', 2],
    ['findPhoto', 0],
] as const)('reports the best stars of %s as %i after one What is this? session', async (modeId, expectedStarCount) => {
    const {store} = await launchStore();

    playSession(store, QUIZ_CONFIG, 7);

    expect(selectModeBestStars(store.getState(), modeId)).toBe(expectedStarCount);
});

it("accumulates a food's statistics across sessions", async () => {
    const {store} = await launchStore();
    const config = createModeConfig('findPhoto', {categoryId: 'berries'});
    playSession(store, config, 4);

    playSession(store, config, 0);

    expect(selectFoodStats(store.getState())).toContainEqual(
        expect.objectContaining({foodId: 'berry-1a', seen: 2, correct: 1}),
    );
});

it('hides the statistics of a food outside the catalog', async () => {
    const {store} = await launchStore({foodStats: [{foodId: 'unknown', seen: 1, correct: 1}]});

    expect(selectFoodStats(store.getState())).toEqual([]);
});
