import {selectLiveSession} from '../../src/store/sessionSelectors';
import {
    abandonSession,
    advanceQuestion,
    pauseSession,
    recordAnswer,
    restartSession,
    resumeSession,
    startSession,
} from '../../src/store/sessionThunks';
import {
    answerFirstTarget,
    createLevelConfig,
    createModeConfig,
    getCurrentTargetIds,
    getLiveSession,
    launchSession,
    launchStore,
    playSession,
    QUIZ_CONFIG,
} from './storeHelpers';

jest.mock('../../src/data/foods', () => require('../fixtures/syntheticCatalog'));
jest.useFakeTimers();

describe('starting', () => {
    it('throws when the live session is read before any has started', async () => {
        const {store} = await launchStore();

        expect(() => selectLiveSession(store.getState())).toThrow('before startSession');
    });

    it("uses Setup's image style without changing the setting", async () => {
        const {store} = await launchSession(createModeConfig('findPhoto', {imageStyle: 'toy'}));

        expect(getLiveSession(store).imageStyle).toBe('toy');
        expect(store.getState().profile.imageStyle).toBe('realistic');
    });

    it('uses the image style from Settings for a level', async () => {
        const {store} = await launchSession(createLevelConfig('image', 1), {profile: {imageStyle: 'toy'}});

        expect(getLiveSession(store).imageStyle).toBe('toy');
    });

    it('abandons an unfinished session', async () => {
        const {store, storage} = await launchSession(QUIZ_CONFIG);

        store.dispatch(startSession(QUIZ_CONFIG));

        expect(storage.getRecord('sessions')).toMatchObject([{status: 'abandoned'}, {status: 'active'}]);
    });

    it('restarts with the same config and no answers', async () => {
        const {store} = await launchSession(QUIZ_CONFIG);
        answerFirstTarget(store, true);

        store.dispatch(restartSession());

        expect(getLiveSession(store)).toMatchObject({config: QUIZ_CONFIG, phase: 'answering', session: {answers: []}});
    });
});

describe('answering', () => {
    it('accepts only the first answer for a target', async () => {
        const {store} = await launchSession(createModeConfig('matchConnect'));

        const results = [answerFirstTarget(store, false), answerFirstTarget(store, true)];

        expect(results).toEqual([true, false]);
        expect(getLiveSession(store).session.answers).toMatchObject([{correct: false}]);
    });

    it('ignores an answer for the target of a later question', async () => {
        const {store} = await launchSession(QUIZ_CONFIG);

        expect(store.dispatch(recordAnswer(getLiveSession(store).session.questionIds[1], true))).toBe(false);
    });

    it.each([pauseSession, abandonSession])('ignores an answer after %p', async interruptSession => {
        const {store} = await launchSession(QUIZ_CONFIG);
        store.dispatch(interruptSession());

        expect(answerFirstTarget(store, true)).toBe(false);
    });

    it('enters the feedback phase with the last answer on a board', async () => {
        const {store} = await launchSession(createModeConfig('sequenceOrder'));

        const phases = getCurrentTargetIds(store).map(foodId => {
            store.dispatch(recordAnswer(foodId, true));
            return getLiveSession(store).phase;
        });

        expect(phases).toEqual(['answering', 'feedback']);
    });

    it('excludes paused time from the answer time', async () => {
        const {store} = await launchSession(QUIZ_CONFIG);
        jest.advanceTimersByTime(700);
        store.dispatch(pauseSession());
        jest.advanceTimersByTime(60000);
        store.dispatch(resumeSession());
        jest.advanceTimersByTime(300);

        answerFirstTarget(store, true);

        expect(getLiveSession(store).session.answers[0].ms).toBe(1000);
    });

    it('records an answer time of 0 when the clock was set back', async () => {
        const {store} = await launchSession(QUIZ_CONFIG);
        jest.setSystemTime(Date.now() - 60000);

        answerFirstTarget(store, true);

        expect(getLiveSession(store).session.answers[0].ms).toBe(0);
    });
});

describe('advancing', () => {
    it('advances once for repeated calls', async () => {
        const {store} = await launchSession(QUIZ_CONFIG);
        answerFirstTarget(store, true);

        store.dispatch(advanceQuestion());
        store.dispatch(advanceQuestion());

        expect(getLiveSession(store)).toMatchObject({questionIndex: 1, phase: 'answering'});
    });

    it('does not advance while paused', async () => {
        const {store} = await launchSession(QUIZ_CONFIG);
        answerFirstTarget(store, true);
        store.dispatch(pauseSession());

        store.dispatch(advanceQuestion());

        expect(getLiveSession(store).questionIndex).toBe(0);
    });

    it.each([pauseSession, resumeSession, abandonSession])('keeps a session finished after %p', async changeStatus => {
        const {store} = await launchStore();
        playSession(store, QUIZ_CONFIG, 10);

        store.dispatch(changeStatus());

        expect(getLiveSession(store).session.status).toBe('finished');
    });
});
