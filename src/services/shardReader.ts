/** Finds and reads the stored report arrays. The storage interface cannot list its keys. */

import { getShardKey, type KeyValueStorage } from './storage';

const BATCH_SIZE = 8;

/**
 * Returns the text of each shard up to the last stored one, and null for a missing one. Reading
 * stops only at a batch with no values, so a missing shard does not hide those after it.
 */
export async function readShardTexts(storage: KeyValueStorage): Promise<(string | null)[]> {
    const texts: (string | null)[] = [];
    while (true) {
        const keys = Array.from({ length: BATCH_SIZE }, (_, offset) =>
            getShardKey('reports', texts.length + offset),
        );
        const batch = await Promise.all(keys.map((key) => storage.getItem(key)));
        if (batch.every((text) => text === null)) break;
        texts.push(...batch);
    }
    while (texts.at(-1) === null) texts.pop();
    return texts;
}
