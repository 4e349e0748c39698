import type {KeyValueStorage} from '../../src/services/KeyValueStorage';

/** One process's access to `storage`. The process is killed after `writeLimit` writes, so later ones are dropped. */
export class KillableStorage implements KeyValueStorage {
    private writeCount = 0;

    constructor(
        private readonly storage: KeyValueStorage,
        private readonly writeLimit: number,
    ) {}

    get hasDroppedWrite() {
        return this.writeCount > this.writeLimit;
    }

    getItem(key: string) {
        return this.storage.getItem(key);
    }

    async setMany(entries: Record<string, string>) {
        this.writeCount += 1;
        if (!this.hasDroppedWrite) {
            await this.storage.setMany(entries);
        }
    }
}
