/** Operations on report lists. Lists are immutable and always sorted by `compareReports`. */

import { compareText, findSortedIndex, type CalendarDate } from '../utils';
import type { Report } from './report';

export type ReportList = readonly Report[];

/** Date descending, then createdAt descending. The id keeps ties stable across launches. */
export function compareReports(first: Report, second: Report): number {
    return (
        compareText(second.date, first.date) ||
        second.createdAt - first.createdAt ||
        compareText(second.id, first.id)
    );
}

/** Each of `changedReports` replaces the report with its id. Soft-deleted ones are not listed. */
export function applyReportChanges(
    reports: ReportList,
    changedReports: readonly Report[],
): ReportList {
    if (reports.length === 0) return insertReports(reports, changedReports);
    const changedIds = new Set(changedReports.map((report) => report.id));
    return insertReports(
        reports.filter((report) => !changedIds.has(report.id)),
        changedReports,
    );
}

/** No id of `newReports` may be listed already. Soft-deleted ones are not listed. */
export function insertReports(reports: ReportList, newReports: readonly Report[]): ReportList {
    const liveReports = newReports.filter((report) => report.deletedAt === null);
    if (liveReports.length === 0) return reports;
    if (liveReports.length > 1) return reports.concat(liveReports).sort(compareReports);
    // The usual case needs no sort.
    const index = findSortedIndex(reports, liveReports[0], compareReports);
    return reports.slice(0, index).concat(liveReports, reports.slice(index));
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
