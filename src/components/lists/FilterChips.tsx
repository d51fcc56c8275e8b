/** The active filters. Pressing one removes it. */

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONDITION_STYLES, type ReportFilter } from '../../models';
import { gap, maxFontScales } from '../../theme';
import { MONTH_NAMES } from '../../utils';
import { Chip } from '../common';

interface FilterChipsProps {
    filter: ReportFilter;
    trailName: string | undefined;
    onChange: (filter: ReportFilter) => void;
    trailingControl: ReactNode;
}

export default function FilterChips({
    filter,
    trailName,
    onChange,
    trailingControl,
}: FilterChipsProps) {
    const { monthIndex, condition } = filter;
    const chips = [
        { part: 'trailKey', testID: 'trail-filter', label: trailName ?? '' },
        {
            part: 'monthIndex',
            testID: 'month-filter',
            label: monthIndex === null ? '' : MONTH_NAMES[monthIndex],
        },
        {
            part: 'condition',
            testID: 'condition-filter',
            label: condition === null ? '' : CONDITION_STYLES[condition].label,
        },
    ].filter(({ label }) => label !== '');
    if (chips.length === 0) return null;

    return (
        <View style={styles.bar}>
            <View style={[styles.chips, chips.length > 2 && styles.wrapping]}>
                {chips.map(({ part, testID, label }) => (
                    <Chip
                        key={part}
                        isSelected
                        label={label}
                        accessibleName={`Remove filter: ${label}`}
                        trailingIcon="close"
                        maxFontScale={maxFontScales.header}
                        onPress={() => onChange({ ...filter, [part]: null })}
                        style={part === 'trailKey' ? styles.shrinkingChip : styles.fixedChip}
                        testID={testID}
                    />
                ))}
            </View>
            {trailingControl}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {
        flexDirection: 'row',
        alignItems: 'flex-start',
        paddingHorizontal: gap.md,
        paddingBottom: gap.sm,
    },
    // Two chips share a line, so that tapping a month does not move the tiles.
    chips: { flex: 1, flexDirection: 'row', gap: gap.sm },
    wrapping: { flexWrap: 'wrap' },
    shrinkingChip: { maxWidth: '100%' },
    fixedChip: { flexShrink: 0 },
});
