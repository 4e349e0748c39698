import type {KeyValueStorage} from '../../src/services/KeyValueStorage';

export class FakeStorage implements KeyValueStorage {
    /** The stored text by key. Set an entry directly to store corrupt JSON. */
    readonly items = new Map<string, string>();
    /** The entries of each successful `setMany` call. */
    readonly writes: Record<string, string>[] = [];
    private readonly readRejectionCounts = new Map<string, number>();
    private isNextWriteRejected = false;

    /** Stores each value of `records` as JSON under its key. */
    constructor(records: Record<string, unknown> = {}) {
        Object.entries(records)
            .filter(([, value]) => value !== undefined)
            .forEach(([key, value]) => this.items.set(key, JSON.stringify(value)));
    }

    async getItem(key: string) {
        const rejectionCount = this.readRejectionCounts.get(key) ?? 0;
        if (rejectionCount > 0) {
            this.readRejectionCounts.set(key, rejectionCount - 1);
            throw new Error(`Scripted read failure for key ${key}`);
        }
        return this.items.get(key) ?? null;
    }

    async setMany(entries: Record<string, string>) {
        if (this.isNextWriteRejected) {
            this.isNextWriteRejected = false;
            throw new Error('Scripted write failure');
        }
        this.writes.push(entries);
        Object.entries(entries).forEach(([key, text]) => this.items.set(key, text));
    }

    /** Returns the parsed value of `key`, or null. */
    getRecord(key: string) {
        return JSON.parse(this.items.get(key) ?? 'null');
    }

    rejectReads(key: string, rejectionCount: number) {
        this.readRejectionCounts.set(key, rejectionCount);
    }

    rejectNextWrite() {
        this.isNextWriteRejected = true;
    }
}
