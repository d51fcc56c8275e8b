/** One row of known trails. It keeps its height when nothing matches. */

import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { TrailSummary } from '../../models';
import { gap, palette, sizes } from '../../theme';
import { Chip, Icon, Typography } from '../common';

interface TrailSuggestionsProps {
    suggestions: TrailSummary[];
    selectedTrailKey: string;
    onSelect: (trailName: string) => void;
}

export default function TrailSuggestions({
    suggestions,
    selectedTrailKey,
    onSelect,
}: TrailSuggestionsProps) {
    const scrollRef = useRef<ScrollView>(null);

    useEffect(() => {
        scrollRef.current?.scrollTo({ x: 0, animated: false });
    }, [suggestions]);

    return (
        <ScrollView
            ref={scrollRef}
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.row}
            contentContainerStyle={styles.content}
        >
            {suggestions.map(({ trailKey, displayName }) => (
                <Chip
                    key={trailKey}
                    label={displayName}
                    isSelected={trailKey === selectedTrailKey}
                    onPress={() => onSelect(displayName)}
                    testID="trail-suggestion"
                />
            ))}
            {suggestions.length === 0 && (
                <>
                    <Icon name="flag-outline" color={palette.textMuted} size={16} />
                    <Typography variant="detail" color={palette.textMuted}>
                        A new trail
                    </Typography>
                </>
            )}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    // Extends to the screen's edges, so that a clipped chip signals scrolling.
    row: { flexGrow: 0, marginTop: gap.sm, marginHorizontal: -gap.md },
    content: {
        alignItems: 'center',
        gap: gap.sm,
        minHeight: sizes.minTouchTarget,
        paddingHorizontal: gap.md,
    },
});
