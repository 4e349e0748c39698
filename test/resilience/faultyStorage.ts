import fc from 'fast-check';
import {RECORD_KEYS, type RecordKey} from '../../src/entities/StoredRecords';
import {createFakeServices} from '../fakes/createFakeServices';
import storedRecords from '../fixtures/storedRecordsV1.json';

/** `text` is null for a missing record. */
type StorageEntry = {key: RecordKey; text: string | null; rejectionCount: number};

// With English both stored and as the default, screens have the same labels whichever fields survive.
const VALID_RECORDS = {...storedRecords, profile: {...storedRecords.profile, uiLanguage: 'en'}};

/** The text of `key` with some of its fields set to random JSON in every entry. */
function createCorruptFieldsArbitrary(key: RecordKey) {
    const validText = JSON.stringify(VALID_RECORDS[key]);
    const fieldNames = new Set([...validText.matchAll(/"(\w+)":/g)].map(match => match[1]));
    return fc.tuple(fc.subarray([...fieldNames]), fc.jsonValue({maxDepth: 1})).map(([corruptNames, corruptValue]) => {
        const record = JSON.parse(validText, (name, value) => (corruptNames.includes(name) ? corruptValue : value));
        return JSON.stringify(record);
    });
}

function createEntryArbitrary(key: RecordKey): fc.Arbitrary<StorageEntry> {
    return fc.record({
        key: fc.constant(key),
        text: fc.oneof(
            {weight: 1, arbitrary: fc.constantFrom(JSON.stringify(VALID_RECORDS[key]), null)},
            {weight: 1, arbitrary: fc.string()},
            {weight: 1, arbitrary: fc.json({maxDepth: 2})},
            {weight: 4, arbitrary: createCorruptFieldsArbitrary(key)},
        ),
        rejectionCount: fc.constantFrom(0, 0, 1, Infinity),
    });
}

/** Each record is valid, missing or corrupt, and its reads are rejected never, once or always. */
export const faultyEntriesArbitrary = fc.tuple(...RECORD_KEYS.map(createEntryArbitrary));

export function createFaultyServices(entries: StorageEntry[]) {
    const services = createFakeServices();
    for (const {key, text, rejectionCount} of entries) {
        if (text !== null) {
            services.storage.items.set(key, text);
        }
        services.storage.rejectReads(key, rejectionCount);
    }
    return services;
}
