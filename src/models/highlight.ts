/** Where a query's words are in the text that a card shows. */

import memoize from '@emotion/memoize';

import { foldText, removePunctuation, splitGraphemes, splitWords } from '../utils';
import type { SearchQuery } from './search';

export interface TextSegment {
    text: string;
    isMatch: boolean;
}

const foldGrapheme = memoize((grapheme) => (grapheme.trim() === '' ? ' ' : foldText(grapheme)));

/** Returns the indexes of the graphemes that belong to an occurrence of a word of `query`. */
function findMatchedIndexes(foldedGraphemes: string[], query: SearchQuery): Set<number> {
    const pieces = foldedGraphemes.map((folded) =>
        query.isLiteral ? folded : removePunctuation(folded).trim(),
    );
    const text = pieces.join('');
    const indexesByOffset = pieces.flatMap((piece, index) => Array(piece.length).fill(index));

    const matchedIndexes = new Set<number>();
    for (const word of query.words) {
        for (let start = text.indexOf(word); start >= 0; start = text.indexOf(word, start + 1)) {
            const firstIndex = indexesByOffset[start];
            const lastIndex = indexesByOffset[start + word.length - 1];
            const isWordStart = splitWords(foldedGraphemes[firstIndex - 1] ?? '').length === 0;
            const hasSpace = foldedGraphemes.slice(firstIndex, lastIndex).includes(' ');
            if (hasSpace && !isWordStart) continue;
            for (let index = firstIndex; index <= lastIndex; index += 1) matchedIndexes.add(index);
        }
    }
    return matchedIndexes;
}

/** Splits `text` into alternating matched and unmatched segments, which join to `text` again. */
export function splitAtMatches(text: string, query: SearchQuery): TextSegment[] {
    if (query.words.length === 0) return [{ text, isMatch: false }];
    const graphemes = splitGraphemes(text);
    const matchedIndexes = findMatchedIndexes(graphemes.map(foldGrapheme), query);

    const segments: TextSegment[] = [];
    graphemes.forEach((grapheme, index) => {
        const isMatch = matchedIndexes.has(index);
        const lastSegment = segments.at(-1);
        if (lastSegment?.isMatch === isMatch) {
            lastSegment.text += grapheme;
        } else {
            segments.push({ text: grapheme, isMatch });
        }
    });
    return segments;
}
