import fc from 'fast-check';
import {MODE_IDS} from '../../src/entities/QuizMode';
import type {SessionConfig} from '../../src/entities/SessionConfig';
import {RECORD_KEYS, type RecordKey, type StoredRecords} from '../../src/entities/StoredRecords';
import {getUnansweredTargetIds} from '../../src/rules/sessionState';
import type {AppStore} from '../../src/store/createStore';
import {recordDuelPoint} from '../../src/store/duelThunks';
import {loadStore} from '../../src/store/loadStore';
import {showNextFood} from '../../src/store/masterThunks';
import {selectCoins} from '../../src/store/profileSelectors';
import {selectContinueLevel} from '../../src/store/progressSelectors';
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
import {selectStoredRecords} from '../../src/store/storageSelectors';
import {createFakeServices} from '../fakes/createFakeServices';
import type {FakeStorage} from '../fakes/FakeStorage';
import storedRecords from '../fixtures/storedRecordsV1.json';
import {createLevelConfig, createModeConfig, getLiveSession, launchStore, playSession} from './storeHelpers';

jest.mock('../../src/data/foods', () => require('../fixtures/syntheticCatalog'));
fc.configureGlobal({seed: 1, numRuns: 60});

/** Each mode ignores the thunks of the other modes. */
function answerQuestion(store: AppStore, isCorrect: boolean) {
    getUnansweredTargetIds(getLiveSession(store)).forEach(foodId => store.dispatch(recordAnswer(foodId, isCorrect)));
    store.dispatch(recordDuelPoint('left', isCorrect));
}

function playRemainingQuestions(store: AppStore) {
    getLiveSession(store).questions.forEach(() => {
        answerQuestion(store, true);
        store.dispatch(advanceQuestion());
        store.dispatch(showNextFood());
    });
}

const COMMANDS = {
    answerCorrectly: (store: AppStore) => answerQuestion(store, true),
    answerWrongly: (store: AppStore) => answerQuestion(store, false),
    advanceQuestion: (store: AppStore) => store.dispatch(advanceQuestion()),
    buyHint: (store: AppStore) => store.dispatch(buyHint()),
    pauseSession: (store: AppStore) => store.dispatch(pauseSession()),
    resumeSession: (store: AppStore) => store.dispatch(resumeSession()),
    abandonSession: (store: AppStore) => store.dispatch(abandonSession()),
    restartSession: (store: AppStore) => store.dispatch(restartSession()),
    playRemainingQuestions,
};

type CommandName = keyof typeof COMMANDS;
type SessionScript = {config: SessionConfig; commandNames: CommandName[]};

const COMMAND_NAMES = Object.keys(COMMANDS) as CommandName[];
const CONFIGS = [
    ...MODE_IDS.map(modeId => createModeConfig(modeId, {questionCount: 5})),
    createLevelConfig('image', 1),
    createLevelConfig('voice', 1),
];

/** Starts at most 18 sessions, restarts included, so that none is trimmed from a history that began empty. */
function createScriptsArbitrary(commandNames: CommandName[]) {
    const script = fc.record({
        config: fc.constantFrom(...CONFIGS),
        commandNames: fc.array(fc.constantFrom(...commandNames), {minLength: 3, maxLength: 8}),
    });
    return fc.tuple(script, script);
}

function runScripts(store: AppStore, scripts: SessionScript[]) {
    for (const {config, commandNames} of scripts) {
        store.dispatch(startSession(config));
        commandNames.forEach(name => COMMANDS[name](store));
    }
}

/** Returns, for each write, the records that a launch loads when the app was killed right after that write. */
async function relaunchAfterEachWrite({writes}: FakeStorage) {
    const launches: StoredRecords[] = [];
    const storedEntries = {};
    for (const entries of writes) {
        const services = createFakeServices();
        await services.storage.setMany(Object.assign(storedEntries, entries));
        const store = await loadStore(services);
        launches.push(selectStoredRecords(store.getState()));
    }
    return launches;
}

function sumValues(values: number[]) {
    return values.reduce((sum, value) => sum + value, 0);
}

function getProgressTotals({profile, levelProgress, modeBests, foodStats}: StoredRecords) {
    return [
        profile.finishedSessionCount,
        levelProgress.filter(record => record.unlocked).length,
        sumValues([...levelProgress, ...modeBests].map(record => record.bestStars)),
        sumValues(modeBests.map(best => best.plays)),
        sumValues(foodStats.map(stat => stat.seen)),
    ];
}

const scriptsArbitrary = createScriptsArbitrary(COMMAND_NAMES);

it('never stores a negative balance', async () => {
    const property = fc.asyncProperty(fc.nat(5), scriptsArbitrary, async (coins, scripts) => {
        const {store, storage} = await launchStore({profile: {coins}});

        runScripts(store, scripts);

        const balances = storage.writes.flatMap(({profile}) => (profile ? [JSON.parse(profile).coins] : []));
        expect(Math.min(...balances)).toBeGreaterThanOrEqual(0);
    });
    await fc.assert(property);
});

it('has credited each finished session exactly once after a kill at any write', async () => {
    const scriptsWithoutHints = createScriptsArbitrary(COMMAND_NAMES.filter(name => name !== 'buyHint'));
    const property = fc.asyncProperty(scriptsWithoutHints, async scripts => {
        const {store, storage} = await launchStore();

        runScripts(store, scripts);

        for (const {profile, sessions} of await relaunchAfterEachWrite(storage)) {
            const finishedSessions = sessions.filter(session => session.status === 'finished');
            expect(profile.coins).toBe(10 + sumValues(finishedSessions.map(session => session.coinsEarned)));
            expect(profile.finishedSessionCount).toBe(finishedSessions.length);
        }
    });
    await fc.assert(property);
});

it('loses no stored progress after a kill at any write', async () => {
    const property = fc.asyncProperty(scriptsArbitrary, async scripts => {
        const {store, storage} = await launchStore(storedRecords);
        let previousTotals = getProgressTotals(selectStoredRecords(store.getState()));

        runScripts(store, scripts);

        for (const totals of (await relaunchAfterEachWrite(storage)).map(getProgressTotals)) {
            expect(totals.filter((total, index) => total < previousTotals[index])).toEqual([]);
            previousTotals = totals;
        }
        expect(previousTotals).toEqual(getProgressTotals(selectStoredRecords(store.getState())));
    });
    await fc.assert(property);
});

it('leaves every unreadable record unchanged during play', async () => {
    const property = fc.asyncProperty(
        fc.subarray(RECORD_KEYS, {minLength: 1}),
        scriptsArbitrary,
        async (keys, scripts) => {
            const services = createFakeServices({records: storedRecords});
            keys.forEach(key => services.storage.rejectReads(key, 2));

            runScripts(await loadStore(services), scripts);

            expect(keys.map(key => services.storage.getRecord(key))).toEqual(keys.map(key => storedRecords[key]));
        },
    );
    await fc.assert(property);
});

/** The stored text of `key` as random text, as random JSON, or with one field set to random JSON throughout. */
function createCorruptTextArbitrary(key: RecordKey) {
    const validText = JSON.stringify({[key]: storedRecords[key]});
    const fieldNames = [...validText.matchAll(/"(\w+)":/g)].map(match => match[1]);
    const corruptField = fc
        .tuple(fc.constantFrom(...new Set(fieldNames)), fc.jsonValue())
        .map(([fieldName, corruptValue]) =>
            JSON.stringify(storedRecords[key], (name, value) => (name === fieldName ? corruptValue : value)),
        );
    return fc.oneof(fc.string(), fc.json(), corruptField);
}

it('launches into a playable level whatever is stored', async () => {
    const entriesArbitrary = fc.record(
        Object.fromEntries(RECORD_KEYS.map(key => [key, createCorruptTextArbitrary(key)])),
    );
    const property = fc.asyncProperty(entriesArbitrary, async entries => {
        const services = createFakeServices();
        await services.storage.setMany(entries);
        const store = await loadStore(services);
        const initialCoinCount = selectCoins(store.getState());

        playSession(store, {kind: 'level', ...selectContinueLevel(store.getState())}, 1);

        expect(services.storage.getRecord('profile').coins).toBe(initialCoinCount + 1);
    });
    await fc.assert(property);
});
