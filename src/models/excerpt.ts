/** Shortens a note so that its matches fit on a card. */

import { foldText, splitGraphemes } from '../utils';
import type { TextSegment } from './highlight';

// The share of the available length that is kept for the text after the last match.
const TAIL_RATIO = 0.35;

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

/** Counts at most `maxGapLength` for each unmatched segment. */
function sumLengths(segments: TextSegment[], maxGapLength = Infinity): number {
    return segments.reduce(
        (sum, { text, isMatch }) =>
            sum + (isMatch ? text.length : Math.min(text.length, maxGapLength)),
        0,
    );
}

/** Elides unmatched text until the first match of every word lies within `maxLength`. */
export function createExcerpt(segments: TextSegment[], maxLength: number): TextSegment[] {
    const matchKeys = segments.map(({ text, isMatch }) => (isMatch ? foldText(text) : null));
    const lastIndex = Math.max(-1, ...matchKeys.map((key) => (key ? matchKeys.indexOf(key) : -1)));
    const head = segments.slice(0, lastIndex + 1);
    if (sumLengths(head) <= maxLength) return segments;

    // Only the longest gaps are shortened, and only as far as needed.
    const tailLength = Math.min(sumLengths(segments.slice(head.length)), maxLength * TAIL_RATIO);
    let gapLength = Math.floor(maxLength);
    while (gapLength > 0 && sumLengths(head, gapLength) + tailLength > maxLength) gapLength -= 1;
    const halfLength = Math.floor(gapLength / 2);
    return segments.map(({ text, isMatch }, index) => {
        if (isMatch || index > lastIndex || text.length <= gapLength + 1) return { text, isMatch };
        if (index === 0) return { text: `…${takeEnd(text, gapLength)}`, isMatch };
        return { text: `${takeStart(text, halfLength)} … ${takeEnd(text, halfLength)}`, isMatch };
    });
}
