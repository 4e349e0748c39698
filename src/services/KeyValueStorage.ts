export interface KeyValueStorage {
    getItem(key: string): Promise<string | null>;
    /** Writes all entries in one transaction. */
    setMany(entries: Record<string, string>): Promise<void>;
}
