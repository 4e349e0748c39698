import {RECORD_KEYS, type RecordKey} from '../entities/StoredRecords';
import type {KeyValueStorage} from '../services/KeyValueStorage';

type ReadResult = {
    /** Unvalidated JSON values; null or absent for a record that is missing, corrupt or unreadable. */
    values: Partial<Record<RecordKey, unknown>>;
    /** The keys whose stored value a write could destroy, because a read failed. */
    protectedKeys: RecordKey[];
};

function parseJson(text: string | null): unknown {
    try {
        return text === null ? null : JSON.parse(text);
    } catch {
        return null;
    }
}

/** Never rejects. A rejected read is retried once. */
export async function readRecords(storage: KeyValueStorage): Promise<ReadResult> {
    const values: ReadResult['values'] = {};
    const protectedKeys: RecordKey[] = [];
    await Promise.all(
        RECORD_KEYS.map(async key => {
            try {
                values[key] = parseJson(await storage.getItem(key).catch(() => storage.getItem(key)));
            } catch {
                protectedKeys.push(key);
            }
        }),
    );
    // Duel results and teams are trimmed to the known sessions, so writing them would delete those of unread ones.
    if (protectedKeys.includes('sessions')) {
        protectedKeys.push('duelResults', 'masterTeams');
    }
    return {values, protectedKeys};
}
