/** Known trails in two rows, or one on a short screen. Typing never changes their height. */

import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useScreenSize } from '../../hooks';
import { moveTrailToFront, suggestTrails, type TrailSummary } from '../../models';
import { gap, palette, sizes, textStyles } from '../../theme';
import { estimateTextWidth } from '../../utils';
import { Chip, Icon, Typography } from '../common';

// Less than twice a chip's width, because of its padding and of wrapping.
const MAX_TWO_LINE_WIDTH = 1.6 * sizes.maxChipWidth;

interface TrailSuggestionsProps {
    trails: readonly TrailSummary[];
    searchText: string;
    /** The trail that the field opened with, which is kept among the visible chips. */
    initialTrailKey: string;
    selectedTrailKey: string;
    isDisabled: boolean;
    onSelect: (trailName: string) => void;
}

function countChipsInRow(
    trails: readonly TrailSummary[],
    rowWidth: number,
    fontSize: number,
): number {
    let usedWidth = -gap.sm;
    const overflowIndex = trails.findIndex(({ displayName }) => {
        const chipWidth = estimateTextWidth(displayName, fontSize) + 2 * sizes.chipPadding;
        usedWidth += gap.sm + Math.min(chipWidth, sizes.maxChipWidth);
        return usedWidth > rowWidth;
    });
    return overflowIndex === -1 ? trails.length : overflowIndex;
}

export default function TrailSuggestions({
    trails,
    searchText,
    initialTrailKey,
    selectedTrailKey,
    isDisabled,
    onSelect,
}: TrailSuggestionsProps) {
    const { contentWidth: rowWidth, isShort, fontScale } = useScreenSize();
    const fontSize = textStyles.chip.fontSize * fontScale;

    const orderedTrails = useMemo(() => {
        let visibleCount = countChipsInRow(trails, rowWidth, fontSize);
        if (!isShort) {
            visibleCount += countChipsInRow(trails.slice(visibleCount), rowWidth, fontSize);
        }
        const isVisible = suggestTrails(trails, '')
            .slice(0, visibleCount)
            .some(({ trailKey }) => trailKey === initialTrailKey);
        return isVisible ? trails : moveTrailToFront(trails, initialTrailKey);
    }, [trails, initialTrailKey, isShort, rowWidth, fontSize]);
    const suggestions = useMemo(
        () => suggestTrails(orderedTrails, searchText),
        [orderedTrails, searchText],
    );
    // The upper row holds what fits, and the lower one scrolls through the rest.
    const hasTwoRows =
        !isShort && countChipsInRow(orderedTrails, rowWidth, fontSize) < trails.length;
    const upperCount = hasTwoRows ? countChipsInRow(suggestions, rowWidth, fontSize) : 0;

    const scrollRef = useRef<ScrollView>(null);
    useEffect(() => {
        scrollRef.current?.scrollTo({ x: 0, animated: false });
    }, [suggestions]);

    function renderChip({ trailKey, displayName }: TrailSummary): ReactElement {
        // Otherwise a long name loses its middle. Either way, its end shows.
        const fitsTwoLines =
            fontScale <= 1 && estimateTextWidth(displayName, fontSize) <= MAX_TWO_LINE_WIDTH;
        return (
            <Chip
                key={trailKey}
                label={displayName}
                maxLineCount={fitsTwoLines ? 2 : 1}
                isSelected={trailKey === selectedTrailKey}
                isDisabled={isDisabled}
                onPress={() => onSelect(displayName)}
                testID="trail-suggestion"
            />
        );
    }

    return (
        <View style={[styles.rows, hasTwoRows && styles.twoRows]}>
            {upperCount > 0 && (
                <View style={styles.row}>{suggestions.slice(0, upperCount).map(renderChip)}</View>
            )}
            <ScrollView
                ref={scrollRef}
                horizontal
                showsHorizontalScrollIndicator={false}
                keyboardShouldPersistTaps="handled"
                style={styles.scrollingRow}
                contentContainerStyle={styles.row}
            >
                {suggestions.slice(upperCount).map(renderChip)}
                {suggestions.length === 0 && (
                    <>
                        <Icon name="flag-outline" color={palette.textMuted} size={16} />
                        <Typography variant="detail" color={palette.textMuted}>
                            A new trail
                        </Typography>
                    </>
                )}
            </ScrollView>
        </View>
    );
}

const styles = StyleSheet.create({
    // Extends to the screen's edges, so that a clipped chip signals scrolling.
    rows: { gap: gap.sm, marginTop: gap.sm, marginHorizontal: -gap.md },
    twoRows: { minHeight: 2 * sizes.minTouchTarget + gap.sm },
    scrollingRow: { flexGrow: 0 },
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: gap.sm,
        minHeight: sizes.minTouchTarget,
        paddingHorizontal: gap.md,
    },
});
