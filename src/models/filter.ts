/** What Reports is narrowed to, and the filters that search text can stand for. */

import { getMonthIndex, MONTH_NAMES } from '../utils';
import { CONDITIONS, type Condition } from './condition';
import type { Report } from './report';
import type { ReportList } from './reportList';
import { parseQuery, searchReports } from './search';

/** The parts combine with AND. */
export interface ReportFilter {
    trailKey: string | null;
    /** That month of every year, from 0 for January. */
    monthIndex: number | null;
    condition: Condition | null;
    text: string;
}

export const EMPTY_FILTER: ReportFilter = {
    trailKey: null,
    monthIndex: null,
    condition: null,
    text: '',
};

export function filterReports(reports: ReportList, filter: Partial<ReportFilter>): ReportList {
    const { trailKey, monthIndex, condition, text } = { ...EMPTY_FILTER, ...filter };
    let matches = reports;
    if (trailKey !== null) matches = matches.filter((report) => report.trailKey === trailKey);
    if (condition !== null) matches = matches.filter((report) => report.condition === condition);
    if (monthIndex !== null) {
        matches = matches.filter((report) => getMonthIndex(report.date) === monthIndex);
    }
    return searchReports(matches, text);
}

/** Clears each part of `filter` that hides `report`. */
export function widenFilter(filter: ReportFilter, report: Report): ReportFilter {
    const keptParts = Object.entries(filter).filter(
        ([part, value]) => filterReports([report], { [part]: value }).length > 0,
    );
    return { ...EMPTY_FILTER, ...Object.fromEntries(keptParts) };
}

export type FilterOffer = { condition: Condition } | { monthIndex: number };

const MIN_OFFER_TEXT_LENGTH = 3;

/** Returns the condition or month whose name starts with `searchText`, if there is one. */
export function findFilterOffer(searchText: string): FilterOffer | null {
    const prefix = parseQuery(searchText).words.join(' ');
    if (prefix.length < MIN_OFFER_TEXT_LENGTH) return null;
    const condition = prefix === 'ice' ? 'icy' : CONDITIONS.find((name) => name.startsWith(prefix));
    if (condition) return { condition };
    const monthIndex = MONTH_NAMES.findIndex((name) => name.toLowerCase().startsWith(prefix));
    return monthIndex >= 0 ? { monthIndex } : null;
}
