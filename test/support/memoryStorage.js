/** In-memory storage doubles. */

const ANDROID_MAX_READ_BYTES = 2_000_000;
const ANDROID_DATABASE_BYTES = 256 * 1024 * 1024;

/** Values that are not strings are stored as JSON. Assign the functions to inject faults. */
export function createMemoryStorage(initialValues = {}) {
    const values = new Map(
        Object.entries(initialValues).map(([key, value]) => [
            key,
            typeof value === 'string' ? value : JSON.stringify(value),
        ]),
    );
    const storage = {
        values,
        writtenKeys: [],
        shouldFailRead: () => false,
        shouldFailWrite: () => false,
        getWriteDelay: () => 0,
        readJson: (key) => JSON.parse(values.get(key) ?? 'null'),
        async getItem(key) {
            if (storage.shouldFailRead(key)) throw new Error(`getItem failed for key '${key}'`);
            return values.get(key) ?? null;
        },
        async setItem(key, value) {
            const delayMs = storage.getWriteDelay(key);
            if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
            if (storage.shouldFailWrite(key, value)) {
                throw new Error(`setItem failed for key '${key}'`);
            }
            storage.writtenKeys.push(key);
            values.set(key, value);
        },
    };
    return storage;
}

/** Like Android, it accepts a value over 2 MB and then fails to read it, and it has a size limit. */
export function createAndroidStorage(initialValues) {
    const storage = createMemoryStorage(initialValues);
    const getByteCount = (key) => Buffer.byteLength(storage.values.get(key) ?? '');
    storage.shouldFailRead = (key) => getByteCount(key) > ANDROID_MAX_READ_BYTES;
    storage.shouldFailWrite = (_key, value) => {
        const usedBytes = [...storage.values.keys()].reduce(
            (sum, key) => sum + getByteCount(key),
            0,
        );
        return usedBytes + Buffer.byteLength(value) > ANDROID_DATABASE_BYTES;
    };
    return storage;
}
