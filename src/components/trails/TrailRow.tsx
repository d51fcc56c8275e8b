/** One trail: its latest condition and date, and its number of reports. */

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRowPress, useScreenSize } from '../../hooks';
import { CONDITION_STYLES, getCurrentNote, type TrailSummary } from '../../models';
import { gap, palette, sizes, surfaces } from '../../theme';
import { formatCount, formatRelativeDate, joinLines, type CalendarDate } from '../../utils';
import { Icon, Touchable, Typography } from '../common';
import { ConditionBadge } from '../reports';

interface TrailRowProps {
    trail: TrailSummary;
    today: CalendarDate;
    onOpen: (trailKey: string) => void;
}

export default memo(function TrailRow({ trail, today, onOpen }: TrailRowProps) {
    const pressHandlers = useRowPress(trail.trailKey, onOpen);
    // On a narrow screen, the condition, date and count need the whole line.
    const { isNarrow } = useScreenSize();
    const { label, color } = CONDITION_STYLES[trail.lastCondition];
    const dateText = formatRelativeDate(trail.lastDate, today, 'short');
    const countText = formatCount(trail.count, 'report');
    const summary = `${trail.displayName}, ${countText}, latest: ${label}, ${dateText}`;

    const note = getCurrentNote(trail);
    const noteDatePrefix =
        note && note.date !== trail.lastDate
            ? `${formatRelativeDate(note.date, today, 'short')} · `
            : '';

    return (
        <Touchable
            {...pressHandlers}
            aria-label={note ? `${summary}. Note: ${noteDatePrefix}${note.text}` : summary}
            testID="trail-row"
            style={styles.row}
        >
            <View style={[styles.stripe, { backgroundColor: color }]} />
            <View style={styles.body}>
                <Typography variant="subhead">{trail.displayName}</Typography>
                <View style={styles.line}>
                    <ConditionBadge condition={trail.lastCondition} isPlain={isNarrow} />
                    <Typography variant="caption" color={palette.textBody} style={styles.date}>
                        {dateText}
                    </Typography>
                    <Typography variant="caption" color={palette.textMuted}>
                        {countText}
                    </Typography>
                </View>
                {note && (
                    <Typography variant="detail" color={palette.textBody} numberOfLines={1}>
                        <Typography variant="detail" color={palette.textMuted}>
                            {noteDatePrefix}
                        </Typography>
                        {joinLines(note.text)}
                    </Typography>
                )}
            </View>
            {!isNarrow && <Icon name="chevron-forward" color={palette.textMuted} size={18} />}
        </Touchable>
    );
});

const styles = StyleSheet.create({
    row: {
        ...surfaces.card,
        flexDirection: 'row',
        alignItems: 'center',
        marginHorizontal: gap.md,
        marginBottom: gap.sm,
        paddingRight: gap.sm,
        borderLeftWidth: 0,
        overflow: 'hidden',
    },
    stripe: { alignSelf: 'stretch', width: sizes.stripeThickness },
    body: {
        flex: 1,
        gap: gap.xs,
        paddingLeft: sizes.cardPadding,
        paddingRight: gap.sm,
        paddingVertical: 10,
    },
    line: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: gap.sm,
        rowGap: gap.xs,
    },
    date: { flexGrow: 1 },
});
