import type {StoredRecords} from '../../src/entities/StoredRecords';
import {loadStore} from '../../src/store/loadStore';
import {selectCoins} from '../../src/store/profileSelectors';
import {selectStoredRecords} from '../../src/store/storageSelectors';
import {createFakeServices, type FakeServices} from '../fakes/createFakeServices';
import {getLiveSession} from '../store/storeHelpers';
import {corruptText, getRecoverableRecord} from './corruptions';
import {createInitialRecords} from './createInitialRecords';
import {dispatchStep} from './dispatchStep';
import {KillableStorage} from './KillableStorage';
import type {ExpectedRecords} from './model/ExpectedRecords';
import {LaunchModel} from './model/LaunchModel';
import type {Launch, Scenario} from './scenarioArbitrary';

/** What the store held during one launch, beside the model's prediction. */
type LaunchReport = {
    loadedRecords: StoredRecords;
    expectedRecords: ExpectedRecords;
    /** The coin balance after each step. */
    balances: number[];
    expectedBalances: number[];
};

const STEP_DURATION_MS = 1000;
const READ_ATTEMPT_COUNT = 2;

/** Loads what the scenario's last launch left in storage. */
const FINAL_LAUNCH: Launch = {corruptions: [], readFailures: [], steps: [], writeLimit: Infinity};

async function runLaunch(services: FakeServices, storedRecords: ExpectedRecords, launch: Launch) {
    launch.readFailures.forEach(({key, rejectionCount}) => services.storage.rejectReads(key, rejectionCount));
    const unreadableKeys = launch.readFailures
        .filter(({rejectionCount}) => rejectionCount === READ_ATTEMPT_COUNT)
        .map(({key}) => key);
    const storage = new KillableStorage(services.storage, launch.writeLimit);
    const store = await loadStore({...services, storage});
    const model = new LaunchModel(storedRecords, unreadableKeys);
    const report: LaunchReport = {
        loadedRecords: selectStoredRecords(store.getState()),
        expectedRecords: structuredClone(model.records),
        balances: [],
        expectedBalances: [],
    };

    for (const step of launch.steps) {
        jest.setSystemTime(Date.now() + STEP_DURATION_MS);
        dispatchStep(store, step);
        // The model skips a step that the kill interrupted, so a partly stored step is a mismatch at the next launch.
        if (storage.hasDroppedWrite) {
            break;
        }
        model.applyStep(step, getLiveSession(store));
        report.balances.push(selectCoins(store.getState()));
        report.expectedBalances.push(model.records.profile.coins);
    }
    return {report, storedRecords: model.getStoredRecords()};
}

/** Runs `launches` in order on one storage, through both the real store and the model. Needs fake timers. */
export async function runScenario({initialCoinCount, launches}: Scenario) {
    let storedRecords = createInitialRecords(initialCoinCount);
    const services = createFakeServices({records: storedRecords});
    const {items} = services.storage;
    const reports: LaunchReport[] = [];

    for (const launch of [...launches, FINAL_LAUNCH]) {
        for (const corruption of launch.corruptions) {
            items.set(corruption.key, corruptText(items.get(corruption.key) ?? '', corruption));
            storedRecords = {...storedRecords, [corruption.key]: getRecoverableRecord(storedRecords, corruption)};
        }
        const result = await runLaunch(services, storedRecords, launch);
        reports.push(result.report);
        storedRecords = result.storedRecords;
    }
    return reports;
}
