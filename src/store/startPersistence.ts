import {RECORD_KEYS, type RecordKey} from '../entities/StoredRecords';
import type {KeyValueStorage} from '../services/KeyValueStorage';
import type {AppStore} from './createStore';
import {selectStoredRecords} from './storageSelectors';

/** Writes every record now, then the changed records after each action, always in one `setMany` call. */
export function startPersistence(store: AppStore, storage: KeyValueStorage): void {
    const writtenRecords = new Map<RecordKey, unknown>();

    function writeChangedRecords(): void {
        const state = store.getState();
        const records = selectStoredRecords(state);
        const changedKeys = RECORD_KEYS.filter(
            key => records[key] !== writtenRecords.get(key) && !state.protectedKeys.includes(key),
        );
        if (changedKeys.length === 0) {
            return;
        }
        changedKeys.forEach(key => writtenRecords.set(key, records[key]));
        const entries = Object.fromEntries(changedKeys.map(key => [key, JSON.stringify(records[key])]));
        // After a rejected write, the next action writes every record again.
        storage.setMany(entries).catch(() => writtenRecords.clear());
    }

    writeChangedRecords();
    store.subscribe(writeChangedRecords);
}
