import {changeSettings} from '../../src/store/profileSlice';
import {advanceQuestion, startSession} from '../../src/store/sessionThunks';
import storedRecords from '../fixtures/storedRecordsV1.json';
import {
    answerAllTargets,
    answerFirstTarget,
    createLevelConfig,
    createModeConfig,
    launchSession,
    launchStore,
    playSession,
    QUIZ_CONFIG,
} from './storeHelpers';

it('writes an answer and its food statistics in one call', async () => {
    const {store, storage} = await launchSession(createLevelConfig('image', 1));
    const writeCount = storage.writes.length;

    answerFirstTarget(store, true);

    expect(storage.writes.slice(writeCount).map(Object.keys)).toEqual([['foodStats', 'sessions']]);
});

it('writes everything that a finish credits in one call', async () => {
    const {store, storage} = await launchSession(createLevelConfig('image', 1));
    answerAllTargets(store, 10);
    const writeCount = storage.writes.length;

    store.dispatch(advanceQuestion());

    expect(storage.writes.slice(writeCount).map(Object.keys)).toEqual([['profile', 'levelProgress', 'sessions']]);
});

it('writes nothing when no record changes', async () => {
    const {store, storage} = await launchSession(QUIZ_CONFIG);
    answerFirstTarget(store, true);
    const writeCount = storage.writes.length;

    store.dispatch(advanceQuestion());

    expect(storage.writes).toHaveLength(writeCount);
});

it('repeats a rejected write with the next action', async () => {
    const {store, storage} = await launchStore();
    storage.rejectNextWrite();
    store.dispatch(changeSettings({targetLanguage: 'ko'}));
    await new Promise(resolve => setTimeout(resolve, 0));

    store.dispatch(startSession(QUIZ_CONFIG));

    expect(storage.getRecord('profile').targetLanguage).toBe('ko');
});

describe('with a full session history', () => {
    async function launchWithFullHistory() {
        const app = await launchStore(storedRecords);
        const config = createModeConfig('whatIsThis', {questionCount: 20});
        for (let sessionIndex = 0; sessionIndex < 25; sessionIndex++) {
            playSession(app.store, config, 14);
        }
        app.store.dispatch(startSession(config));
        return app;
    }

    it('keeps only the latest 20 sessions and their dependent records', async () => {
        const {storage} = await launchWithFullHistory();

        expect(storage.getRecord('sessions')).toHaveLength(20);
        expect(storage.getRecord('sessions')[0].id).toBe('id-7');
        expect([storage.getRecord('duelResults'), storage.getRecord('masterTeams')]).toEqual([[], []]);
    });

    it('writes at most 50 kB per answer', async () => {
        const {store, storage} = await launchWithFullHistory();

        answerAllTargets(store, 0);

        const byteCounts = storage.writes.map(entries => Buffer.byteLength(Object.values(entries).join('')));
        expect(Math.max(...byteCounts)).toBeLessThanOrEqual(50000);
    });
});
