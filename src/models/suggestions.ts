/** The known trails that the form offers. */

import type { ReportList } from './reportList';
import { hasWordStart, indexName, parseQuery } from './search';
import { searchTrails, summarizeTrails, type TrailSummary } from './trail';

const MAX_SUGGESTION_COUNT = 8;

export function moveTrailToFront(
    trails: readonly TrailSummary[],
    trailKey: string,
): TrailSummary[] {
    return [
        ...trails.filter((trail) => trail.trailKey === trailKey),
        ...trails.filter((trail) => trail.trailKey !== trailKey),
    ];
}

/** Returns the trail that was logged last, then the others by the date of their latest report. */
export function getRecentTrails(reports: ReportList): TrailSummary[] {
    if (reports.length === 0) return [];
    const lastLoggedReport = reports.reduce((latest, report) =>
        report.createdAt > latest.createdAt ? report : latest,
    );
    return moveTrailToFront(summarizeTrails(reports), lastLoggedReport.trailKey);
}

/** Returns trails that match `searchText`: word starts first, otherwise in their given order. */
export function suggestTrails(trails: readonly TrailSummary[], searchText: string): TrailSummary[] {
    const { words } = parseQuery(searchText);
    const wordStartMatches: TrailSummary[] = [];
    const otherMatches: TrailSummary[] = [];
    for (const trail of searchTrails(trails, searchText)) {
        const hasWordStarts = words.every((word) =>
            hasWordStart(indexName(trail.displayName), word),
        );
        (hasWordStarts ? wordStartMatches : otherMatches).push(trail);
        if (wordStartMatches.length === MAX_SUGGESTION_COUNT) break;
    }
    return [...wordStartMatches, ...otherMatches].slice(0, MAX_SUGGESTION_COUNT);
}
