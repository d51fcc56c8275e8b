/** The matcher: every word of a query must occur, in any order, in the trail name or the note. */

import memoize from '@emotion/memoize';

import { foldText, removePunctuation, splitWords } from '../utils';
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

const indexName = memoize((trailName: string) => {
    const foldedText = foldText(trailName);
    const words = splitWords(foldedText);
    return {
        /** With and without its punctuation. */
        text: [foldedText, removePunctuation(foldedText)].join('\n'),
        /** For "Blue Bell Gap", this is " bluebellgap bellgap gap". */
        suffixes: words.map((_, index) => ` ${words.slice(index).join('')}`).join(''),
    };
});

export function isWordStartInName(trailName: string, word: string): boolean {
    return indexName(trailName).suffixes.includes(` ${word}`);
}

/** Only a word start spans spaces: "bluebell" is in Blue Bell, but "berg" is not in Ober Grat. */
export function isInName(trailName: string, word: string): boolean {
    const { text, suffixes } = indexName(trailName);
    return text.includes(word) || suffixes.includes(` ${word}`);
}

/** Each note, folded and without punctuation. Reports are immutable, so no entry goes stale. */
const noteIndex = new WeakMap<Report, string>();

function indexNote(report: Report): string {
    const text = removePunctuation(foldText(report.note ?? ''));
    noteIndex.set(report, text);
    return text;
}

/** Optional: `searchReports` indexes any report that it finds missing. */
export function indexReports(reports: ReportList): void {
    for (const report of reports) {
        indexName(report.trailName);
        if (report.note !== null && !noteIndex.has(report)) indexNote(report);
    }
}

function filterByWord(reports: ReportList, word: string, isLiteral: boolean): ReportList {
    // Names repeat, so each is examined once.
    const resultsByName = new Map<string, boolean>();
    return reports.filter((report) => {
        let isNameMatch = resultsByName.get(report.trailName);
        if (isNameMatch === undefined) {
            isNameMatch = isInName(report.trailName, word);
            resultsByName.set(report.trailName, isNameMatch);
        }
        if (isNameMatch || report.note === null) return isNameMatch;
        const noteText = isLiteral
            ? foldText(report.note)
            : (noteIndex.get(report) ?? indexNote(report));
        return noteText.includes(word);
    });
}

export function searchReports(reports: ReportList, searchText: string): ReportList {
    const { words, isLiteral } = parseQuery(searchText);
    return words.reduce((matches, word) => filterByWord(matches, word, isLiteral), reports);
}
