/** One report: its condition stripe, trail, date, condition and the start of its note. */

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTapHandlers } from '../../hooks';
import { CONDITION_STYLES, type Report } from '../../models';
import { gap, palette, sizes, surfaces } from '../../theme';
import { formatRelativeDate, type CalendarDate } from '../../utils';
import { Touchable, Typography } from '../common';
import ConditionBadge from './ConditionBadge';

const BLANK_LINES = /\n\s*\n/g;
const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

export interface ReportCardProps {
    report: Report;
    today: CalendarDate;
    onOpen: (reportId: string) => void;
    /** Resolves to false if the report could not be deleted. */
    onDelete: (reportId: string) => Promise<boolean>;
}

export default memo(function ReportCard({ report, today, onOpen, onDelete }: ReportCardProps) {
    const tapHandlers = useTapHandlers(() => onOpen(report.id));
    const { label, color } = CONDITION_STYLES[report.condition];
    const dateText = formatRelativeDate(report.date, today, 'weekday');

    return (
        <Touchable
            {...tapHandlers}
            aria-label={[report.trailName, label, dateText, report.note].filter(Boolean).join(', ')}
            accessibilityHint="Opens the report for editing"
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) => {
                if (nativeEvent.actionName === 'delete') void onDelete(report.id);
            }}
            testID="report-card"
            style={styles.card}
        >
            <View testID="report-stripe" style={[styles.stripe, { backgroundColor: color }]} />
            <View style={styles.body}>
                <View style={styles.summary}>
                    <View style={styles.title}>
                        <Typography variant="subhead">{report.trailName}</Typography>
                        <Typography variant="caption" color={palette.textMuted}>
                            {dateText}
                        </Typography>
                    </View>
                    <ConditionBadge condition={report.condition} />
                </View>
                {report.note !== null && (
                    <Typography variant="detail" color={palette.textBody} numberOfLines={2}>
                        {report.note.replace(BLANK_LINES, '\n')}
                    </Typography>
                )}
            </View>
        </Touchable>
    );
});

const styles = StyleSheet.create({
    card: { ...surfaces.card, borderTopWidth: 0, overflow: 'hidden' },
    stripe: { height: sizes.stripeThickness },
    body: { gap: 6, paddingHorizontal: sizes.cardPadding, paddingVertical: 10 },
    summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: gap.sm },
    // A long name or large text moves the badge to its own line. With flexShrink in place of
    // maxWidth, Yoga would use a flex basis of 0 and never wrap.
    title: { flexGrow: 1, maxWidth: '100%' },
});
