/** One report: its condition stripe, trail, date, condition and the start of its note. */

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRowPress } from '../../hooks';
import { CONDITION_STYLES, splitAtMatches, type Report, type SearchQuery } from '../../models';
import { gap, palette, sizes, surfaces } from '../../theme';
import { formatRelativeDate, type CalendarDate } from '../../utils';
import { Touchable, Typography } from '../common';
import ConditionBadge from './ConditionBadge';
import HighlightedText from './HighlightedText';
import NotePreview from './NotePreview';

const EMPTY_QUERY: SearchQuery = { words: [], isLiteral: false };
const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

export interface ReportCardProps {
    report: Report;
    today: CalendarDate;
    /** Its matches are emphasised. */
    query?: SearchQuery;
    /** In a trail's history, the date leads and the name goes beneath it. */
    isDateFirst?: boolean;
    onOpen: (reportId: string) => void;
    onDelete: (reportId: string, delayMs?: number) => void;
}

export default memo(function ReportCard({
    report,
    today,
    query = EMPTY_QUERY,
    isDateFirst,
    onOpen,
    onDelete,
}: ReportCardProps) {
    const pressHandlers = useRowPress(report.id, onOpen);
    const { label, color } = CONDITION_STYLES[report.condition];
    const dateText = formatRelativeDate(report.date, today, 'weekday');
    const name = <HighlightedText segments={splitAtMatches(report.trailName, query)} />;

    return (
        <Touchable
            {...pressHandlers}
            aria-label={[report.trailName, label, dateText, report.note].filter(Boolean).join(', ')}
            accessibilityHint="Opens the report for editing"
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) => {
                if (nativeEvent.actionName === 'delete') onDelete(report.id);
            }}
            testID="report-card"
            style={styles.card}
        >
            <View testID="report-stripe" style={[styles.stripe, { backgroundColor: color }]} />
            <View style={styles.body}>
                <View style={styles.summary}>
                    <View style={styles.title}>
                        <Typography variant="subhead">{isDateFirst ? dateText : name}</Typography>
                        <Typography variant="caption" color={palette.textMuted}>
                            {isDateFirst ? name : dateText}
                        </Typography>
                    </View>
                    <ConditionBadge condition={report.condition} />
                </View>
                {report.note !== null && <NotePreview note={report.note} query={query} />}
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
