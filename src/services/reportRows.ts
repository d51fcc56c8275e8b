/** Checking and recovering serialized reports, for shards and backup files alike. */

import memoize from '@emotion/memoize';
import { parse as parseJsonPrefix } from 'partial-json';

import { getTrailKey, isCondition, type Report } from '../models';
import { isCalendarDate } from '../utils';

// Quotes inside a JSON string are escaped, so text in a name or note never matches.
const OBJECT_START = /(?=\{\s*"\w+"\s*:)/;
const ALLOW_NO_PARTIAL_VALUES = 0;

// Names and dates repeat across rows, so each distinct value is examined once.
const getTrailKeyCached = memoize(getTrailKey);
const isCalendarDateCached = memoize(isCalendarDate);

/** Returns `value` itself, with a fresh trailKey, or the reason that it is not a report. */
export function parseReport(value: unknown): Report | string {
    if (typeof value !== 'object' || value === null) return 'not an object';
    const row = value as Record<keyof Report, unknown>;
    if (typeof row.id !== 'string' || row.id === '') return 'invalid id';
    if (typeof row.trailName !== 'string') return 'invalid trailName';
    const trailKey = getTrailKeyCached(row.trailName);
    if (trailKey === '') return 'blank trailName';
    if (typeof row.date !== 'string' || !isCalendarDateCached(row.date)) return 'invalid date';
    if (!isCondition(row.condition)) return 'invalid condition';
    if (row.note !== null && typeof row.note !== 'string') return 'invalid note';
    if (!Number.isFinite(row.createdAt)) return 'invalid createdAt';
    if (!Number.isFinite(row.updatedAt)) return 'invalid updatedAt';
    if (row.deletedAt !== null && !Number.isFinite(row.deletedAt)) return 'invalid deletedAt';
    // Recomputed, so that the grouping rule can change without a migration.
    row.trailKey = trailKey;
    row.note ||= null;
    return row as Report;
}

/** Returns every complete object in corrupt `text`, both before and after the corruption. */
export function recoverRows(text: string): unknown[] {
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
