/** Trails, derived from the report list. */

import memoize from '@emotion/memoize';

import { addCalendarDays, compareText, createSortKey, type CalendarDate } from '../utils';
import type { Condition } from './condition';
import type { ReportList } from './reportList';
import { hasWord, indexName, parseQuery } from './search';

const MAX_NOTE_AGE_DAYS = 30;

interface DatedNote {
    date: CalendarDate;
    text: string;
}

export interface TrailSummary {
    trailKey: string;
    displayName: string;
    count: number;
    lastDate: CalendarDate;
    lastCondition: Condition;
    lastNote: DatedNote | null;
}

/** Returns one summary per trail, ordered by latest report. */
export function summarizeTrails(reports: ReportList): TrailSummary[] {
    const summariesByKey = new Map<string, TrailSummary>();
    reports.forEach((report) => {
        let summary = summariesByKey.get(report.trailKey);
        if (!summary) {
            // The list is sorted, so a trail's first report is its latest.
            summary = {
                trailKey: report.trailKey,
                displayName: report.trailName,
                count: 0,
                lastDate: report.date,
                lastCondition: report.condition,
                lastNote: null,
            };
            summariesByKey.set(report.trailKey, summary);
        }
        summary.count += 1;
        if (report.note !== null) summary.lastNote ??= { date: report.date, text: report.note };
    });
    return [...summariesByKey.values()];
}

const createSortKeyCached = memoize(createSortKey);

/** Returns one summary per trail, from A to Z. */
export function getTrails(reports: ReportList): TrailSummary[] {
    return summarizeTrails(reports)
        .map((trail) => ({ trail, sortKey: createSortKeyCached(trail.displayName) }))
        .sort(
            (first, second) =>
                compareText(first.sortKey, second.sortKey) ||
                compareText(first.trail.trailKey, second.trail.trailKey),
        )
        .map(({ trail }) => trail);
}

export function searchTrails(
    trails: readonly TrailSummary[],
    searchText: string,
): readonly TrailSummary[] {
    const { words } = parseQuery(searchText);
    return trails.filter((trail) =>
        words.every((word) => hasWord(indexName(trail.displayName), word)),
    );
}

/** Returns the newest note, unless it is too much older than the latest report to describe it. */
export function getCurrentNote({ lastNote, lastDate }: TrailSummary): DatedNote | null {
    const oldestDate = addCalendarDays(lastDate, -MAX_NOTE_AGE_DAYS);
    return lastNote && lastNote.date >= oldestDate ? lastNote : null;
}
