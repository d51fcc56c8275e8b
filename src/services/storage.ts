/** The key-value interface that the journal is stored through. */

export interface KeyValueStorage {
    /** Resolves to null if `key` has never been written. */
    getItem(key: string): Promise<string | null>;
    /** Atomic: after a failure or a crash, `key` holds either its old value or `value`. */
    setItem(key: string, value: string): Promise<void>;
}

/** A list too large for one value is split into shards: `reports`, `reports.1`, `reports.2`. */
export function getShardKey(baseKey: 'reports' | 'badRows', shardIndex: number): string {
    return shardIndex === 0 ? baseKey : `${baseKey}.${shardIndex}`;
}

/** Returns undefined if `text` is not JSON. */
export function tryParseJson(text: string): unknown {
    try {
        return JSON.parse(text);
    } catch {
        return undefined;
    }
}
