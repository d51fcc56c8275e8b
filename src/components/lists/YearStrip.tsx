/** "Through the year": one trail's latest condition in each of the twelve months. */

import { StyleSheet, View } from 'react-native';

import {
    CONDITION_STYLES,
    getMonthlyConditions,
    type Condition,
    type ReportList,
} from '../../models';
import { gap, maxFontScales, palette, radius, sizes, surfaces } from '../../theme';
import { formatMonthName, getMonthIndex, type CalendarDate } from '../../utils';
import { Typography } from '../common';
import { ConditionSwatch } from '../reports';

interface YearStripProps {
    trailReports: ReportList;
    today: CalendarDate;
}

function describeYear(conditions: (Condition | null)[], currentMonthIndex: number): string {
    const months = conditions.map((condition, monthIndex) => {
        const marker = monthIndex === currentMonthIndex ? ' (this month)' : '';
        const label = condition ? CONDITION_STYLES[condition].label : 'no report';
        return `${formatMonthName(monthIndex)}${marker}: ${label}`;
    });
    return `Through the year. ${months.join('. ')}`;
}

export default function YearStrip({ trailReports, today }: YearStripProps) {
    const conditions = getMonthlyConditions(trailReports);
    const currentMonthIndex = getMonthIndex(today);

    return (
        <View
            accessible
            role="img"
            aria-label={describeYear(conditions, currentMonthIndex)}
            testID="year-strip"
            style={styles.card}
        >
            <View style={styles.header}>
                <Typography variant="label">Through the year</Typography>
                <Typography variant="caption" color={palette.textMuted}>
                    Latest in each month
                </Typography>
            </View>
            <View style={styles.months}>
                {conditions.map((condition, monthIndex) => {
                    const isCurrent = monthIndex === currentMonthIndex;
                    return (
                        <View key={monthIndex} style={styles.month}>
                            {condition ? (
                                <ConditionSwatch condition={condition} style={styles.swatch} />
                            ) : (
                                <View style={styles.swatch} />
                            )}
                            <Typography
                                variant={isCurrent ? 'captionBold' : 'caption'}
                                color={isCurrent ? palette.textStrong : palette.textMuted}
                                maxFontSizeMultiplier={maxFontScales.pinned}
                            >
                                {formatMonthName(monthIndex).charAt(0)}
                            </Typography>
                            {isCurrent && <View style={styles.currentMarker} />}
                        </View>
                    );
                })}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    card: {
        ...surfaces.card,
        gap: gap.sm,
        marginHorizontal: gap.md,
        marginBottom: gap.xs,
        paddingHorizontal: sizes.cardPadding,
        paddingVertical: 10,
    },
    header: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'baseline',
        justifyContent: 'space-between',
        columnGap: gap.sm,
    },
    months: { flexDirection: 'row', gap: 3 },
    month: { flex: 1, alignItems: 'center' },
    swatch: {
        alignSelf: 'stretch',
        height: 36,
        marginBottom: gap.xs,
        borderRadius: radius.swatch,
        overflow: 'hidden',
        backgroundColor: palette.raised,
    },
    currentMarker: {
        width: 12,
        height: 3,
        borderRadius: radius.pill,
        backgroundColor: palette.accentText,
    },
});
