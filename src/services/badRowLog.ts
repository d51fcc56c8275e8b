/** The append-only `badRows` log, which keeps the text of everything that failed validation. */

import { getShardKey, tryParseJson, type KeyValueStorage } from './storage';

export interface BadRow {
    /** The storage key that held the text. */
    sourceKey: string;
    /** Null when `text` is the key's whole value. */
    rowIndex: number | null;
    reason: string;
    text: string;
}

interface LogShard {
    key: string;
    /** Entries as JSON, so that equal entries are equal strings. */
    entries: string[];
    /** The length of the shard's JSON. */
    length: number;
}

// At 3 bytes per UTF-16 code unit, a shard stays below the 2 MB that Android can read back.
const MAX_SHARD_LENGTH = 500_000;
// JSON escaping makes text at most six times longer, so one entry always fits an empty shard.
const MAX_ENTRY_TEXT_LENGTH = 50_000;
// Ends the scan when storage rejects every read.
const MAX_READ_FAILURE_COUNT = 3;

function serializeEntries({ text, ...source }: BadRow): string[] {
    const partCount = Math.max(1, Math.ceil(text.length / MAX_ENTRY_TEXT_LENGTH));
    return Array.from({ length: partCount }, (_, partIndex) => {
        const offset = partIndex * MAX_ENTRY_TEXT_LENGTH;
        return JSON.stringify({
            ...source,
            offset,
            text: text.slice(offset, offset + MAX_ENTRY_TEXT_LENGTH),
        });
    });
}

/** Shards that are unreadable or corrupt are omitted, so they are never overwritten. */
async function readLog(
    storage: KeyValueStorage,
): Promise<{ shards: LogShard[]; nextIndex: number }> {
    const shards: LogShard[] = [];
    let failureCount = 0;
    for (let index = 0; ; index += 1) {
        const key = getShardKey('badRows', index);
        try {
            const text = await storage.getItem(key);
            if (text === null) return { shards, nextIndex: index };
            const entries = tryParseJson(text);
            if (!Array.isArray(entries)) continue;
            shards.push({
                key,
                entries: entries.map((entry) => JSON.stringify(entry)),
                length: text.length,
            });
        } catch (error) {
            failureCount += 1;
            if (failureCount === MAX_READ_FAILURE_COUNT) throw error;
        }
    }
}

/** Idempotent: entries that the log already holds are not added again. */
export async function appendBadRows(storage: KeyValueStorage, badRows: BadRow[]): Promise<void> {
    const log = await readLog(storage);
    const loggedEntries = new Set(log.shards.flatMap((shard) => shard.entries));
    const newEntries = badRows
        .flatMap(serializeEntries)
        .filter((entry) => !loggedEntries.has(entry));

    const changedShards = new Set<LogShard>();
    let lastShard = log.shards.at(-1);
    let { nextIndex } = log;
    for (const entry of newEntries) {
        if (!lastShard || lastShard.length + entry.length > MAX_SHARD_LENGTH) {
            lastShard = { key: getShardKey('badRows', nextIndex), entries: [], length: 0 };
            nextIndex += 1;
        }
        lastShard.entries.push(entry);
        lastShard.length += entry.length + 1;
        changedShards.add(lastShard);
    }

    for (const { key, entries } of changedShards) {
        await storage.setItem(key, `[${entries.join(',')}]`);
    }
}
