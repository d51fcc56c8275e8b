/** Turns the stored text of the report arrays into valid reports and bad rows. */

import memoize from '@emotion/memoize';
import { parse as parseJsonPrefix } from 'partial-json';

import { CONDITIONS, getTrailKey, type Report } from '../models';
import { isCalendarDate } from '../utils';
import type { BadRow } from './badRowLog';
import { getShardKey, tryParseJson } from './storage';

/** One stored array of reports. */
export interface Shard {
    key: string;
    reports: Report[];
    /** Invalid content that is still stored under `key`. */
    badRows: BadRow[];
}

// Quotes inside a JSON string are escaped, so text in a name or note never matches.
const OBJECT_START = /(?=\{\s*"\w+"\s*:)/;
const ALLOW_NO_PARTIAL_VALUES = 0;

// Names and dates repeat across rows, so each distinct value is examined once.
const getTrailKeyCached = memoize(getTrailKey);
const isCalendarDateCached = memoize(isCalendarDate);

export function createEmptyShard(shardIndex: number): Shard {
    return { key: getShardKey('reports', shardIndex), reports: [], badRows: [] };
}

/** Returns the reason that `value` is not a report, or null if it is one. */
function findRowError(value: unknown, seenIds: Set<string>): string | null {
    if (typeof value !== 'object' || value === null) return 'not an object';
    const row = value as Record<keyof Report, unknown>;
    if (typeof row.id !== 'string' || row.id === '') return 'invalid id';
    if (seenIds.has(row.id)) return 'duplicate id';
    if (typeof row.trailName !== 'string') return 'invalid trailName';
    if (getTrailKeyCached(row.trailName) === '') return 'blank trailName';
    if (typeof row.date !== 'string' || !isCalendarDateCached(row.date)) return 'invalid date';
    if (!(CONDITIONS as readonly unknown[]).includes(row.condition)) return 'invalid condition';
    if (row.note !== null && typeof row.note !== 'string') return 'invalid note';
    if (!Number.isFinite(row.createdAt)) return 'invalid createdAt';
    if (!Number.isFinite(row.updatedAt)) return 'invalid updatedAt';
    if (row.deletedAt !== null && !Number.isFinite(row.deletedAt)) return 'invalid deletedAt';
    return null;
}

/** Returns every complete object in corrupt `text`, both before and after the corruption. */
function recoverRows(text: string): unknown[] {
    return text.split(OBJECT_START).flatMap((fragment) => {
        try {
            return fragment.startsWith('{')
                ? [parseJsonPrefix(fragment, ALLOW_NO_PARTIAL_VALUES)]
                : [];
        } catch {
            return [];
        }
    });
}

/** Adds the id of each valid row to `seenIds`. */
function parseShard(text: string, shardIndex: number, seenIds: Set<string>): Shard {
    const shard = createEmptyShard(shardIndex);
    const sourceKey = shard.key;

    const parsedValue = tryParseJson(text);
    const isArray = Array.isArray(parsedValue);
    if (!isArray)
        shard.badRows.push({ sourceKey, rowIndex: null, reason: 'not a JSON array', text });

    const rows: unknown[] = isArray ? parsedValue : recoverRows(text);
    rows.forEach((row, rowIndex) => {
        const reason = findRowError(row, seenIds);
        if (reason !== null) {
            shard.badRows.push({ sourceKey, rowIndex, reason, text: JSON.stringify(row) });
            return;
        }
        const report = row as Report;
        // Recomputed, so that the grouping rule can change without a migration.
        report.trailKey = getTrailKeyCached(report.trailName);
        seenIds.add(report.id);
        shard.reports.push(report);
    });
    return shard;
}

/** `texts[i]` is the stored value of shard `i`. */
export function parseShards(texts: string[]): Shard[] {
    const seenIds = new Set<string>();
    return texts.map((text, shardIndex) => parseShard(text, shardIndex, seenIds));
}
