/** Case- and accent-insensitive matching of reports and trails. */

import { foldText } from '../utils';
import type { Report } from './report';
import type { ReportList } from './reportList';
import { foldTrailName, type TrailSummary } from './trail';

const MAX_SUGGESTION_COUNT = 8;
const WORD_SEPARATORS = [' ', '-', '/', '('];

/** Each report's folded text. Reports are immutable, so an entry never goes stale. */
const searchIndex = new WeakMap<Report, string>();

function indexReport(report: Report): string {
    // Folded text has no line breaks, so a query cannot match across the two fields.
    const text = [foldTrailName(report.trailName), foldText(report.note ?? '')].join('\n');
    searchIndex.set(report, text);
    return text;
}

/** Optional: `searchReports` indexes any report that it finds missing. */
export function indexReports(reports: ReportList): void {
    for (const report of reports) {
        if (!searchIndex.has(report)) indexReport(report);
    }
}

export function searchReports(reports: ReportList, query: string): ReportList {
    const foldedQuery = foldText(query);
    if (foldedQuery === '') return reports;
    return reports.filter((report) =>
        (searchIndex.get(report) ?? indexReport(report)).includes(foldedQuery),
    );
}

export function searchTrails(trails: readonly TrailSummary[], query: string): TrailSummary[] {
    const foldedQuery = foldText(query);
    return trails.filter((trail) => trail.foldedName.includes(foldedQuery));
}

function hasWordStartingWith(text: string, prefix: string): boolean {
    return (
        text.startsWith(prefix) ||
        WORD_SEPARATORS.some((separator) => text.includes(separator + prefix))
    );
}

/** Returns trails that match `query`: word starts first, otherwise in the order of `trails`. */
export function suggestTrails(trails: readonly TrailSummary[], query: string): TrailSummary[] {
    const foldedQuery = foldText(query);
    const wordStartMatches: TrailSummary[] = [];
    const otherMatches: TrailSummary[] = [];
    for (const trail of searchTrails(trails, query)) {
        const group = hasWordStartingWith(trail.foldedName, foldedQuery)
            ? wordStartMatches
            : otherMatches;
        group.push(trail);
        if (wordStartMatches.length === MAX_SUGGESTION_COUNT) break;
    }
    return [...wordStartMatches, ...otherMatches].slice(0, MAX_SUGGESTION_COUNT);
}
