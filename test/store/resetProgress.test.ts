import {resetProgress} from '../../src/store/actions';
import {loadStore} from '../../src/store/loadStore';
import {selectSessionResult} from '../../src/store/sessionSelectors';
import {advanceQuestion, startSession} from '../../src/store/sessionThunks';
import {createFakeServices} from '../fakes/createFakeServices';
import storedRecords from '../fixtures/storedRecordsV1.json';
import {answerAllTargets, launchSession, launchStore, playSession, QUIZ_CONFIG} from './storeHelpers';

jest.mock('../../src/data/foods', () => require('../fixtures/syntheticCatalog'));

it('restores the coins and the difficulty, and keeps the settings', async () => {
    const {store, storage} = await launchStore(storedRecords);

    store.dispatch(resetProgress());

    expect(storage.getRecord('profile')).toEqual({
        ...storedRecords.profile,
        coins: 10,
        finishedSessionCount: 0,
        freePlayDifficultyMax: 1,
        recentAnswerOutcomes: [],
        lastPlayedTrack: 'image',
    });
});

it.each(['levelProgress', 'modeBests', 'foodStats', 'sessions', 'duelResults', 'masterTeams'])(
    'restores %s to its first-run value',
    async key => {
        const firstRun = await launchStore();
        const {store, storage} = await launchStore(storedRecords);
        playSession(store, QUIZ_CONFIG, 8);

        store.dispatch(resetProgress());

        expect(storage.getRecord(key)).toEqual(firstRun.storage.getRecord(key));
    },
);

it('keeps the last result readable for a mounted screen', async () => {
    const {store} = await launchStore();
    playSession(store, QUIZ_CONFIG, 8);

    store.dispatch(resetProgress());

    expect(selectSessionResult(store.getState()).correctCount).toBe(8);
});

it('does not store the last session again when the next one starts', async () => {
    const {store, storage} = await launchSession(QUIZ_CONFIG);
    store.dispatch(resetProgress());

    store.dispatch(startSession(QUIZ_CONFIG));

    expect(storage.getRecord('sessions')).toMatchObject([{id: 'id-2'}]);
});

it('credits nothing for a session that was unfinished', async () => {
    const {store, storage} = await launchSession(QUIZ_CONFIG);
    answerAllTargets(store, 10);

    store.dispatch(resetProgress());
    store.dispatch(advanceQuestion());

    expect(storage.getRecord('profile').coins).toBe(10);
});

it('overwrites a record whose read failed', async () => {
    const services = createFakeServices({records: storedRecords});
    services.storage.rejectReads('modeBests', 2);
    const store = await loadStore(services);

    store.dispatch(resetProgress());

    expect(services.storage.getRecord('modeBests')).toEqual([]);
});
