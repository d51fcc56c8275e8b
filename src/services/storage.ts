/** The key-value interface that the journal is stored through. */

export interface KeyValueStorage {
    /** Resolves to null if `key` has never been written. */
    getItem(key: string): Promise<string | null>;
    /** Atomic: after a failure or a crash, `key` holds either its old value or `value`. */
    setItem(key: string, value: string): Promise<void>;
}

/** Storage failed, as opposed to the app's own code. */
export class StorageError extends Error {}

/** Returns `storage` with every failure reported as a `StorageError`. */
export function wrapStorageErrors(storage: KeyValueStorage): KeyValueStorage {
    async function runOperation<Result>(
        key: string,
        operation: () => Promise<Result>,
    ): Promise<Result> {
        try {
            return await operation();
        } catch (cause) {
            throw new StorageError(`Storage failed for key '${key}'`, { cause });
        }
    }

    return {
        getItem: (key) => runOperation(key, () => storage.getItem(key)),
        setItem: (key, value) => runOperation(key, () => storage.setItem(key, value)),
    };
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

/** A value that is not an object has no fields. */
export function getFields(value: unknown): Record<string, unknown> {
    return typeof value === 'object' && value !== null ? (value as Record<string, unknown>) : {};
}

/** For values that the journal can open without. A missing or unreadable one has no fields. */
export async function readOptionalFields(
    storage: KeyValueStorage,
    key: string,
): Promise<Record<string, unknown>> {
    const text = await storage.getItem(key).catch(() => null);
    return getFields(tryParseJson(text ?? 'null'));
}
