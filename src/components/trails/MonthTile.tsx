/** One month of a trail, split in proportion to its conditions. Pressing it filters the list. */

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeMonth, type MonthSummary } from '../../models';
import { gap, maxFontScales, palette, radius } from '../../theme';
import { Touchable, Typography } from '../common';
import { ConditionSwatch } from '../reports';

interface MonthTileProps {
    month: MonthSummary;
    monthIndex: number;
    isCurrent: boolean;
    isSelected: boolean;
    /** Receives null when the selected month is pressed again. */
    onSelect: (monthIndex: number | null) => void;
}

export default memo(function MonthTile({
    month,
    monthIndex,
    isCurrent,
    isSelected,
    onSelect,
}: MonthTileProps) {
    const counts = month.conditions.map(({ condition, count }) => `${count} ${condition}`);
    const restingColor = isCurrent ? palette.textStrong : palette.textMuted;
    return (
        <Touchable
            aria-label={[describeMonth(month), ...counts, isCurrent && 'this month']
                .filter(Boolean)
                .join(', ')}
            accessibilityState={{ selected: isSelected }}
            onPress={() => onSelect(isSelected ? null : monthIndex)}
            testID={`month-${monthIndex + 1}`}
            style={[styles.tile, isSelected && styles.selectedTile]}
        >
            <View style={[styles.bar, month.reportCount === 0 && styles.emptyBar]}>
                {month.conditions.map(({ condition, count }) => (
                    <ConditionSwatch
                        key={condition}
                        condition={condition}
                        style={[styles.share, { flex: count }]}
                    />
                ))}
            </View>
            <Typography
                variant={isCurrent ? 'captionBold' : 'caption'}
                color={isSelected ? palette.accentTextBright : restingColor}
                maxFontSizeMultiplier={maxFontScales.header}
            >
                {month.name.slice(0, 3)}
            </Typography>
            <View style={[styles.marker, isCurrent && styles.currentMarker]} />
        </Touchable>
    );
});

const styles = StyleSheet.create({
    // Six tiles fit a row, and a seventh does not.
    tile: {
        flexBasis: '15%',
        flexGrow: 1,
        alignItems: 'center',
        padding: 3,
        paddingBottom: 1,
        borderRadius: radius.swatch + gap.xs,
        borderWidth: 1,
        borderColor: palette.card,
    },
    selectedTile: { borderColor: palette.accent, backgroundColor: palette.accentSurface },
    bar: {
        flexDirection: 'row',
        alignSelf: 'stretch',
        gap: 1,
        height: 28,
        marginBottom: 2,
        borderRadius: radius.swatch,
        overflow: 'hidden',
    },
    emptyBar: { backgroundColor: palette.raised },
    // A rare condition stays visible.
    share: { minWidth: 2 },
    marker: { width: 22, height: 2, borderRadius: radius.pill },
    currentMarker: { backgroundColor: palette.accentText },
});
