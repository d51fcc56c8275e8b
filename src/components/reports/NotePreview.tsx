/** Two lines of a note: its start, or the part that a search matched. */

import { useScreenSize } from '../../hooks';
import { createExcerpt, splitAtMatches, type SearchQuery, type TextSegment } from '../../models';
import { palette, sizes, textStyles } from '../../theme';
import { estimateTextWidth, joinLines } from '../../utils';
import { Typography } from '../common';
import HighlightedText from './HighlightedText';

const BLANK_LINES = /\n\s*\n/g;
// Less than two, because wrapping and the ellipsis leave part of each line unused.
const USABLE_LINE_COUNT = 1.6;

interface NotePreviewProps {
    note: string;
    query: SearchQuery;
}

export default function NotePreview({ note, query }: NotePreviewProps) {
    const { contentWidth, fontScale } = useScreenSize();
    const fontSize = textStyles.detail.fontSize * fontScale;
    const lineWidth = contentWidth - 2 * sizes.cardPadding;

    function getMatchedExcerpt(): TextSegment[] {
        const text = joinLines(note);
        const visibleRatio = (USABLE_LINE_COUNT * lineWidth) / estimateTextWidth(text, fontSize);
        return createExcerpt(splitAtMatches(text, query), text.length * visibleRatio);
    }

    return (
        <Typography variant="detail" color={palette.textBody} numberOfLines={2}>
            {query.words.length > 0 ? (
                <HighlightedText segments={getMatchedExcerpt()} />
            ) : (
                note.replace(BLANK_LINES, '\n')
            )}
        </Typography>
    );
}
