/** Deterministic sample journals, for the preview, the screenshots and the benchmark. */

import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

import { createReport, type Report } from '../src/models';
import { MAX_REPORTS_PER_SHARD } from '../src/services/shardBatch';
import { getShardKey, type KeyValueStorage } from '../src/services/storage';
import { addCalendarDays, getMonthIndex, type CalendarDate } from '../src/utils/calendar';
import { CONDITIONS_BY_MONTH, NOTES_BY_CONDITION, TRAIL_NAMES } from './sampleContent';

const MAX_SPAN_DAYS = 8 * 365;
const MEAN_INTERVAL_DAYS = 14;

export interface SampleOptions {
    seed?: number;
    trailNames?: string[];
    /** Replaces the notes that suit each condition. */
    notes?: (string | null)[];
}

/** Returns `reportCount` reports in the order of logging. The last is dated `today`. */
export function createSampleReports(
    reportCount: number,
    today: CalendarDate,
    { seed = 1, trailNames = TRAIL_NAMES, notes }: SampleOptions = {},
): Report[] {
    const generator = mersenne(seed);
    const spanDays = Math.min(reportCount * MEAN_INTERVAL_DAYS, MAX_SPAN_DAYS);

    function pickRandom<Item>(items: Item[]): Item {
        return items[uniformInt(generator, 0, items.length - 1)];
    }

    return Array.from({ length: reportCount }, (_, index) => {
        const newerCount = reportCount - 1 - index;
        // The exponent makes recent months denser than early ones.
        const ageDays = Math.ceil(spanDays * (newerCount / reportCount) ** 1.4);
        const date = addCalendarDays(today, -ageDays);
        const condition = pickRandom(CONDITIONS_BY_MONTH[getMonthIndex(date)]);
        const note = pickRandom(notes ?? [...NOTES_BY_CONDITION[condition], null]);
        const id = `00000000-0000-4000-8000-${index.toString(16).padStart(12, '0')}`;
        return createReport(
            id,
            { trailName: pickRandom(trailNames), date, condition, note },
            Date.parse(date) + index,
        );
    });
}

/** Returns the storage values, by key, that hold `reports`. */
export function serializeJournal(reports: Report[]): Record<string, string> {
    const values: Record<string, string> = {};
    for (let start = 0; start < reports.length; start += MAX_REPORTS_PER_SHARD) {
        const key = getShardKey('reports', start / MAX_REPORTS_PER_SHARD);
        values[key] = JSON.stringify(reports.slice(start, start + MAX_REPORTS_PER_SHARD));
    }
    return values;
}

/** Held in memory only, so that a sample never touches the browser's real journal. */
export function createSampleStorage(reports: Report[]): KeyValueStorage {
    const values = serializeJournal(reports);
    return {
        getItem: async (key) => values[key] ?? null,
        setItem: async (key, value) => {
            values[key] = value;
        },
    };
}
