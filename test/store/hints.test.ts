import {MODE_IDS} from '../../src/entities/QuizMode';
import {selectCoins} from '../../src/store/profileSelectors';
import {selectCanBuyHint} from '../../src/store/sessionSelectors';
import {abandonSession, advanceQuestion, buyHint, startSession} from '../../src/store/sessionThunks';
import {
    answerFirstTarget,
    createModeConfig,
    getLiveSession,
    launchSession,
    launchStore,
    QUIZ_CONFIG,
} from './storeHelpers';

jest.mock('../../src/data/foods', () => require('../fixtures/syntheticCatalog'));

it('offers hints in the six solo modes with options', async () => {
    const {store} = await launchStore();

    const hintModeIds = MODE_IDS.filter(modeId => {
        store.dispatch(startSession(createModeConfig(modeId)));
        return selectCanBuyHint(store.getState());
    });

    expect(hintModeIds).toEqual(['whatIsThis', 'findPhoto', 'findSame', 'findOddOne', 'closeUp', 'shadow']);
});

it.each([
    {coins: 2, expectedCoinCount: 0, expectedRemovedCount: 1},
    {coins: 1, expectedCoinCount: 1, expectedRemovedCount: 0},
])('removes $expectedRemovedCount options at a balance of $coins', async testCase => {
    const {store} = await launchSession(QUIZ_CONFIG, {profile: {coins: testCase.coins}});

    store.dispatch(buyHint());

    expect(getLiveSession(store).removedOptionIds).toHaveLength(testCase.expectedRemovedCount);
    expect(selectCoins(store.getState())).toBe(testCase.expectedCoinCount);
});

it('charges nothing once one wrong option remains', async () => {
    const {store} = await launchSession(QUIZ_CONFIG);
    store.dispatch(buyHint());
    store.dispatch(buyHint());

    store.dispatch(buyHint());

    expect(selectCoins(store.getState())).toBe(6);
});

it('offers no hint after the answer', async () => {
    const {store} = await launchSession(QUIZ_CONFIG);

    answerFirstTarget(store, false);

    expect(selectCanBuyHint(store.getState())).toBe(false);
});

it('shows every option of the next question', async () => {
    const {store} = await launchSession(QUIZ_CONFIG);
    store.dispatch(buyHint());
    answerFirstTarget(store, true);

    store.dispatch(advanceQuestion());

    expect(getLiveSession(store).removedOptionIds).toEqual([]);
});

it('does not refund a hint when the session is abandoned', async () => {
    const {store, storage} = await launchSession(QUIZ_CONFIG);
    store.dispatch(buyHint());

    store.dispatch(abandonSession());

    expect(storage.getRecord('profile').coins).toBe(8);
});
