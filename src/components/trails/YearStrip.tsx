/** "Through the year": one trail's conditions in each month, and one month put into words. */

import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeMonth, summarizeMonths, type ReportList } from '../../models';
import { gap, palette, surfaces } from '../../theme';
import { getMonthIndex, type CalendarDate } from '../../utils';
import { Typography } from '../common';
import { ConditionBadge } from '../reports';
import MonthTile from './MonthTile';

interface YearStripProps {
    /** Never empty. */
    trailReports: ReportList;
    today: CalendarDate;
    selectedMonthIndex: number | null;
    onSelectMonth: (monthIndex: number | null) => void;
}

function formatYearRange(reports: ReportList): string {
    const firstYear = reports[reports.length - 1].date.slice(0, 4);
    const lastYear = reports[0].date.slice(0, 4);
    return firstYear === lastYear ? lastYear : `${firstYear} to ${lastYear}`;
}

export default function YearStrip({
    trailReports,
    today,
    selectedMonthIndex,
    onSelectMonth,
}: YearStripProps) {
    const months = useMemo(() => summarizeMonths(trailReports), [trailReports]);
    const currentMonthIndex = getMonthIndex(today);
    const describedMonth = months[selectedMonthIndex ?? currentMonthIndex];

    return (
        <View testID="year-strip" style={styles.card}>
            <View style={styles.header}>
                <Typography variant="label" role="heading">
                    Through the year
                </Typography>
                <Typography variant="caption" color={palette.textMuted}>
                    {formatYearRange(trailReports)}
                </Typography>
            </View>
            <View style={styles.tiles}>
                {months.map((month, monthIndex) => (
                    <MonthTile
                        key={month.name}
                        month={month}
                        monthIndex={monthIndex}
                        isCurrent={monthIndex === currentMonthIndex}
                        isSelected={monthIndex === selectedMonthIndex}
                        onSelect={onSelectMonth}
                    />
                ))}
            </View>
            <View style={styles.description}>
                <Typography variant="subhead">{describeMonth(describedMonth)}</Typography>
                {describedMonth.reportCount > 0 && (
                    <View style={styles.badges}>
                        {describedMonth.conditions.map(({ condition, count }) => (
                            <ConditionBadge key={condition} condition={condition} count={count} />
                        ))}
                    </View>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    card: {
        ...surfaces.card,
        gap: 6,
        marginHorizontal: gap.md,
        marginBottom: gap.xs,
        paddingHorizontal: 10,
        paddingTop: 10,
        paddingBottom: 12,
    },
    header: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'baseline',
        justifyContent: 'space-between',
        columnGap: gap.sm,
        marginHorizontal: gap.xs,
    },
    tiles: { flexDirection: 'row', flexWrap: 'wrap' },
    description: {
        gap: gap.sm,
        marginHorizontal: gap.xs,
        paddingTop: 10,
        borderTopWidth: 1,
        borderColor: palette.cardBorder,
    },
    badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
