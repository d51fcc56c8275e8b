/** Trails, derived from the report list. */

import memoize from '@emotion/memoize';

import { compareText, findSortedIndex, foldText, getMonthIndex, type CalendarDate } from '../utils';
import type { Condition } from './condition';
import type { ReportList } from './reportList';

const NAME_SEPARATORS = /[ \-/(),.:]+/g;

export interface TrailSummary {
    trailKey: string;
    displayName: string;
    /** `displayName` after `foldTrailName`, for sorting and search. */
    foldedName: string;
    count: number;
    lastDate: CalendarDate;
    lastCondition: Condition;
    /** The greatest createdAt, which a backdated report can hold. */
    lastLoggedAt: number;
}

/** A name such as "Rüti - Sulz" gets a second line without separators, to match "ruti sulz". */
export const foldTrailName = memoize((trailName: string): string => {
    const foldedName = foldText(trailName);
    const words = foldedName.replace(NAME_SEPARATORS, ' ');
    return words === foldedName ? foldedName : `${foldedName}\n${words}`;
});

const trailCache = new WeakMap<ReportList, readonly TrailSummary[]>();

function compareTrails(first: TrailSummary, second: TrailSummary): number {
    return (
        compareText(first.foldedName, second.foldedName) ||
        compareText(first.trailKey, second.trailKey)
    );
}

function summarizeTrails(reports: ReportList): TrailSummary[] {
    const summariesByKey = new Map<string, TrailSummary>();
    for (const report of reports) {
        const summary = summariesByKey.get(report.trailKey);
        if (summary) {
            summary.count += 1;
            if (report.createdAt > summary.lastLoggedAt) summary.lastLoggedAt = report.createdAt;
        } else {
            // The list is sorted, so a trail's first report is its latest.
            summariesByKey.set(report.trailKey, {
                trailKey: report.trailKey,
                displayName: report.trailName,
                foldedName: foldTrailName(report.trailName),
                count: 1,
                lastDate: report.date,
                lastCondition: report.condition,
                lastLoggedAt: report.createdAt,
            });
        }
    }
    return [...summariesByKey.values()];
}

/** Returns one summary per trail, from A to Z. Computed once per list. */
export function getTrails(reports: ReportList): readonly TrailSummary[] {
    const trails = trailCache.get(reports) ?? summarizeTrails(reports).sort(compareTrails);
    trailCache.set(reports, trails);
    return trails;
}

/** Returns one summary per trail, the most recently logged first. */
export function getRecentTrails(reports: ReportList): TrailSummary[] {
    return [...getTrails(reports)].sort(
        (first, second) => second.lastLoggedAt - first.lastLoggedAt,
    );
}

/** Caches the trails of `nextReports` by recomputing only the one or two that a change affects. */
export function updateTrailCache(
    previousReports: ReportList,
    nextReports: ReportList,
    previousTrailKey: string | undefined,
    nextTrailKey: string,
): void {
    const previousTrails = trailCache.get(previousReports);
    if (!previousTrails) return;

    function isAffected({ trailKey }: { trailKey: string }): boolean {
        return trailKey === previousTrailKey || trailKey === nextTrailKey;
    }

    const trails = previousTrails.filter((trail) => !isAffected(trail));
    for (const trail of summarizeTrails(nextReports.filter(isAffected))) {
        trails.splice(findSortedIndex(trails, trail, compareTrails), 0, trail);
    }
    trailCache.set(nextReports, trails);
}

/** A null `trailKey` keeps every report. */
export function filterReportsByTrail(reports: ReportList, trailKey: string | null): ReportList {
    return trailKey === null ? reports : reports.filter((report) => report.trailKey === trailKey);
}

/** For January through December, the latest condition logged in that month of any year. */
export function getMonthlyConditions(reports: ReportList): (Condition | null)[] {
    const conditions = new Array<Condition | null>(12).fill(null);
    for (const report of reports) {
        conditions[getMonthIndex(report.date)] ??= report.condition;
    }
    return conditions;
}
