/** Shortens a note so that its matches fit on a card. */

import { foldText, splitGraphemes } from '../utils';
import type { TextSegment } from './highlight';

// The share of the available length that may go to the text before and between the matches.
const CONTEXT_RATIO = 0.6;

/** Returns at most the first `length` graphemes, without a partial word if there is a space. */
function takeStart(text: string, length: number): string {
    return splitGraphemes(text).slice(0, length).join('').replace(/ \S*$/, '');
}

function takeEnd(text: string, length: number): string {
    const graphemes = splitGraphemes(text);
    return graphemes
        .slice(Math.max(graphemes.length - length, 0))
        .join('')
        .replace(/^\S* /, '');
}

function sumLengths(segments: TextSegment[]): number {
    return segments.reduce((sum, segment) => sum + segment.text.length, 0);
}

/** Elides unmatched text until the first match of every word lies within `maxLength`. */
export function createExcerpt(segments: TextSegment[], maxLength: number): TextSegment[] {
    const matchKeys = segments.map(({ text, isMatch }) => (isMatch ? foldText(text) : null));
    const lastIndex = Math.max(-1, ...matchKeys.map((key) => (key ? matchKeys.indexOf(key) : -1)));
    const head = segments.slice(0, lastIndex + 1);
    if (sumLengths(head) <= maxLength) return segments;

    const matches = head.filter((segment) => segment.isMatch);
    const contextLength = Math.max(maxLength * CONTEXT_RATIO - sumLengths(matches), 0);
    const gapLength = Math.floor(contextLength / (head.length - matches.length));
    const halfLength = Math.floor(gapLength / 2);
    return segments.map(({ text, isMatch }, index) => {
        if (isMatch || index > lastIndex || text.length <= gapLength + 1) return { text, isMatch };
        if (index === 0) return { text: `…${takeEnd(text, gapLength)}`, isMatch };
        return { text: `${takeStart(text, halfLength)} … ${takeEnd(text, halfLength)}`, isMatch };
    });
}
