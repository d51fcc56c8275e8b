/** The matcher: every word of a query must occur, in any order, in the trail name or the note. */

import memoize from '@emotion/memoize';

import { foldText, movePunctuationToEnd, splitWords } from '../utils';
import type { Report } from './report';
import type { ReportList } from './reportList';

export interface SearchQuery {
    /** Folded. Empty when the search text is blank. */
    words: string[];
    /** True when the search text is only punctuation, which is then matched as typed. */
    isLiteral: boolean;
}

export function parseQuery(searchText: string): SearchQuery {
    const foldedText = foldText(searchText);
    const words = splitWords(foldedText);
    const isLiteral = words.length === 0 && foldedText !== '';
    return { words: [...new Set(isLiteral ? foldedText.split(' ') : words)], isLiteral };
}

// Folded text has no tabs, so one can mark each word start of a name.
const WORD_START = '\t';

/** For "Blue Bell Gap", returns "blue bell gap\tbluebellgap\tbellgap\tgap". */
export const indexName = memoize((trailName: string) => {
    const foldedText = foldText(trailName);
    const suffixes = splitWords(foldedText).map((_, index, words) => words.slice(index).join(''));
    return [movePunctuationToEnd(foldedText), suffixes.join(WORD_START)].join(WORD_START);
});

/** Each report's indexed note and name. Reports are immutable, so no entry goes stale. */
const reportIndex = new WeakMap<Report, string>();

function indexReport(report: Report): string {
    const note = report.note === null ? '' : movePunctuationToEnd(foldText(report.note));
    const indexedText = [note, indexName(report.trailName)].join(' ');
    reportIndex.set(report, indexedText);
    return indexedText;
}

/** Optional: `searchReports` indexes any report that it finds missing. */
export function indexReports(reports: ReportList): void {
    reports.filter((report) => !reportIndex.has(report)).forEach(indexReport);
}

export function hasWordStart(indexedText: string, word: string): boolean {
    return indexedText.includes(WORD_START + word);
}

/** Only a word start spans spaces: "bluebell" is in Blue Bell, but "berg" is not in Ober Grat. */
export function hasWord(indexedText: string, word: string): boolean {
    const offset = indexedText.indexOf(word);
    if (offset === -1) return false;
    return offset < indexedText.indexOf(WORD_START) || hasWordStart(indexedText, word);
}

function filterByWord(reports: ReportList, word: string): ReportList {
    return reports.filter((report) =>
        hasWord(reportIndex.get(report) ?? indexReport(report), word),
    );
}

export function searchReports(reports: ReportList, searchText: string): ReportList {
    return parseQuery(searchText).words.reduce(filterByWord, reports);
}
