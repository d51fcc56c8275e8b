/** Operations on report lists. Lists are immutable and always sorted by `compareReports`. */

import { compareText, findSortedIndex, type CalendarDate } from '../utils';
import type { Report } from './report';
import { updateTrailCache } from './trail';

export type ReportList = readonly Report[];

/** Date descending, then createdAt descending. The id keeps ties stable across launches. */
export function compareReports(first: Report, second: Report): number {
    return (
        compareText(second.date, first.date) ||
        second.createdAt - first.createdAt ||
        compareText(second.id, first.id)
    );
}

/** Returns the list after `previous` became `next`. Soft-deleted reports are not listed. */
export function applyReportChange(
    reports: ReportList,
    previous: Report | undefined,
    next: Report,
): ReportList {
    const result = reports.slice();
    if (previous?.deletedAt === null) {
        result.splice(findSortedIndex(result, previous, compareReports), 1);
    }
    if (next.deletedAt === null) {
        result.splice(findSortedIndex(result, next, compareReports), 0, next);
    }
    updateTrailCache(reports, result, previous?.trailKey, next.trailKey);
    return result;
}

export function countReportsOnDate(reports: ReportList, date: CalendarDate): number {
    let count = 0;
    for (const report of reports) {
        if (report.date < date) break;
        if (report.date === date) count += 1;
    }
    return count;
}

export function findReport(reports: ReportList, reportId: string): Report | undefined {
    return reports.find((report) => report.id === reportId);
}
