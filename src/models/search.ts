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

/** For "Blue Bell Gap", `suffixes` is "bluebellgap", "bellgap" and "gap". */
const indexName = memoize((trailName: string) => {
    const foldedText = foldText(trailName);
    const words = splitWords(foldedText);
    return {
        foldedText,
        text: removePunctuation(foldedText),
        suffixes: words.map((_, index) => words.slice(index).join('')),
    };
});

export function isWordStartInName(trailName: string, word: string): boolean {
    return indexName(trailName).suffixes.some((suffix) => suffix.startsWith(word));
}

/** A match spans spaces only from a word start: "bluebell" is in Blue Bell, "berg" not in Ober Grat. */
export function getWordsMissingFromName(trailName: string, query: SearchQuery): string[] {
    const { foldedText, text } = indexName(trailName);
    const searchedText = query.isLiteral ? foldedText : text;
    return query.words.filter(
        (word) => !searchedText.includes(word) && !isWordStartInName(trailName, word),
    );
}

/** Each note, folded and without punctuation. Reports are immutable, so no entry goes stale. */
const noteIndex = new WeakMap<Report, string>();

function indexNote(report: Report): string {
    const text = removePunctuation(foldText(report.note ?? ''));
    noteIndex.set(report, text);
    return text;
}

/** Optional: a matcher indexes any report that it finds missing. */
export function indexReports(reports: ReportList): void {
    for (const report of reports) {
        indexName(report.trailName);
        if (report.note !== null && !noteIndex.has(report)) indexNote(report);
    }
}

export function createReportMatcher(query: SearchQuery): (report: Report) => boolean {
    const getWordsForNote = memoize((trailName) => getWordsMissingFromName(trailName, query));
    return (report) => {
        const words = getWordsForNote(report.trailName);
        if (words.length === 0) return true;
        if (report.note === null) return false;
        const text = query.isLiteral
            ? foldText(report.note)
            : (noteIndex.get(report) ?? indexNote(report));
        return words.every((word) => text.includes(word));
    };
}
