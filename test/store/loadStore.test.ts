import {RECORD_KEYS} from '../../src/entities/StoredRecords';
import {loadStore} from '../../src/store/loadStore';
import {selectCoins, selectProfile} from '../../src/store/profileSelectors';
import {selectTrackProgress} from '../../src/store/progressSelectors';
import {startSession} from '../../src/store/sessionThunks';
import {selectStoredRecords} from '../../src/store/storageSelectors';
import {createFakeServices} from '../fakes/createFakeServices';
import storedRecords from '../fixtures/storedRecordsV1.json';
import {answerAllTargets, launchSession, launchStore, playSession, QUIZ_CONFIG} from './storeHelpers';

jest.mock('../../src/data/foods', () => require('../fixtures/syntheticCatalog'));
jest.useFakeTimers({now: new Date('2027-02-01T09:00:00.000Z')});

describe('first run', () => {
    it('stores a profile with 10 coins', async () => {
        const {storage} = await launchStore();

        expect(storage.getRecord('profile')).toMatchObject({coins: 10, createdAt: '2027-02-01T09:00:00.000Z'});
    });

    it.each([
        [['ja-JP'], 'ja'],
        [['zh-Hant-TW'], 'zh'],
        [['es-MX'], 'es'],
        [['de-DE'], 'en'],
        [['de-DE', 'fr-CH'], 'fr'],
        [['kok-IN'], 'en'],
        [[], 'en'],
    ])('sets both languages for the device languages %j to %s', async (languageTags, expectedLanguage) => {
        const store = await loadStore(createFakeServices({languageTags}));

        expect(selectProfile(store.getState())).toMatchObject({
            targetLanguage: expectedLanguage,
            uiLanguage: expectedLanguage,
        });
    });

    it.each(['image', 'voice'] as const)('unlocks only level 1 of the %s track', async track => {
        const {store} = await launchStore();

        const unlockedFlags = selectTrackProgress(store.getState(), track).map(record => record.unlocked);

        expect(unlockedFlags).toEqual([true, false, false, false, false, false, false, false]);
    });
});

describe('relaunch', () => {
    it('opens every record of storage format 1 whole', async () => {
        const {store} = await launchStore(storedRecords);

        expect(selectStoredRecords(store.getState())).toEqual(storedRecords);
    });

    it.each(['active', 'paused'])('abandons a session stored as %s', async status => {
        const {storage} = await launchStore({sessions: [{...storedRecords.sessions[0], status}]});

        expect(storage.getRecord('sessions')).toMatchObject([{status: 'abandoned'}]);
    });

    it('credits no coins and no play for a killed session', async () => {
        const {store, services} = await launchSession(QUIZ_CONFIG);
        answerAllTargets(store, 10);

        const relaunchedStore = await loadStore(services);

        expect(relaunchedStore.getState()).toMatchObject({
            profile: {coins: 10, finishedSessionCount: 0},
            modeBests: [],
        });
    });
});

describe('corrupt values', () => {
    describe.each(['{"coins":', '', 'null', '42', '"text"', '[null, 7, {}]'])('the text %j', corruptText => {
        it.each(RECORD_KEYS)('resets %s alone', async key => {
            const firstRun = await launchStore();
            const services = createFakeServices({records: storedRecords});
            services.storage.items.set(key, corruptText);

            const store = await loadStore(services);

            expect(selectStoredRecords(store.getState())).toEqual({
                ...storedRecords,
                [key]: firstRun.storage.getRecord(key),
            });
        });
    });

    it('keeps 37 coins and every other field when one field is missing', async () => {
        const {store} = await launchStore({profile: {...storedRecords.profile, soundOn: undefined}});

        expect(selectProfile(store.getState())).toEqual({...storedRecords.profile, coins: 37, soundOn: true});
    });

    it.each([
        ['coins', -1, 10],
        ['coins', 1.5, 10],
        ['coins', '37', 10],
        ['voiceRate', 2, 1],
        ['targetLanguage', 'de', 'en'],
        ['freePlayDifficultyMax', 4, 1],
    ])('replaces only the profile field %s, from %j to %j', async (field, invalidValue, expectedValue) => {
        const {store} = await launchStore({profile: {...storedRecords.profile, [field]: invalidValue}});

        expect(selectProfile(store.getState())).toEqual({...storedRecords.profile, [field]: expectedValue});
    });

    it('drops only the invalid entries of a list', async () => {
        const {store} = await launchStore({modeBests: [null, {modeId: 'chess'}, ...storedRecords.modeBests]});

        expect(store.getState().modeBests).toEqual(storedRecords.modeBests);
    });

    it('keeps the correct count of a food whose seen count is invalid', async () => {
        const {store} = await launchStore({foodStats: [{foodId: 'apple', seen: 'many', correct: 4}]});

        expect(store.getState().foodStats).toMatchObject([{seen: 4, correct: 4}]);
    });

    it('unlocks nothing for a cleared entry whose level number does not exist', async () => {
        const {store} = await launchStore({levelProgress: [{...storedRecords.levelProgress[0], number: 99}]});

        expect(selectTrackProgress(store.getState(), 'image').filter(record => record.unlocked)).toHaveLength(1);
    });

    it('unlocks the level after a cleared one when its own entry is missing', async () => {
        const {store} = await launchStore({levelProgress: [storedRecords.levelProgress[0]]});

        expect(selectTrackProgress(store.getState(), 'image')[1].unlocked).toBe(true);
    });
});

describe('rejected reads', () => {
    async function launchWithRejectedReads(key: string, rejectionCount: number) {
        const services = createFakeServices({records: storedRecords});
        services.storage.rejectReads(key, rejectionCount);
        return {store: await loadStore(services), storage: services.storage};
    }

    it.each([
        [1, 37],
        [2, 10],
    ])('after %i rejected profile reads, the balance is %i coins', async (rejectionCount, expectedCoinCount) => {
        const {store} = await launchWithRejectedReads('profile', rejectionCount);

        expect(selectCoins(store.getState())).toBe(expectedCoinCount);
    });

    it('does not overwrite an unreadable record', async () => {
        const {store, storage} = await launchWithRejectedReads('profile', 2);

        playSession(store, QUIZ_CONFIG, 10);

        expect(storage.getRecord('profile')).toEqual(storedRecords.profile);
    });

    it('still writes the readable records', async () => {
        const {store, storage} = await launchWithRejectedReads('profile', 2);

        playSession(store, QUIZ_CONFIG, 10);

        expect(storage.getRecord('modeBests')[0]).toMatchObject({modeId: 'whatIsThis', bestStars: 3});
    });

    it.each(['duelResults', 'masterTeams'] as const)('keeps the %s of unreadable sessions', async key => {
        const {store, storage} = await launchWithRejectedReads('sessions', 2);

        for (let sessionIndex = 0; sessionIndex < 25; sessionIndex++) {
            store.dispatch(startSession(QUIZ_CONFIG));
        }

        expect(storage.getRecord(key)).toEqual(storedRecords[key]);
    });
});
