/** Finds and reads the stored report arrays. The storage interface cannot list its keys. */

import { getShardKey, type KeyValueStorage } from './storage';

const BATCH_SIZE = 8;

/**
 * Returns the text of each shard by index. Reading stops only at a batch with no values, so a
 * missing key reads as an empty shard and does not hide the shards after it.
 */
export async function readShardTexts(storage: KeyValueStorage): Promise<string[]> {
    const texts: string[] = [];
    while (true) {
        const keys = Array.from({ length: BATCH_SIZE }, (_, offset) =>
            getShardKey('reports', texts.length + offset),
        );
        const batch = await Promise.all(keys.map((key) => storage.getItem(key)));
        if (batch.every((text) => text === null)) return texts;
        texts.push(...batch.map((text) => text ?? '[]'));
    }
}
