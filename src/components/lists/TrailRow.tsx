/** One trail: its latest condition and date, and its number of reports. */

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONDITION_STYLES, type TrailSummary } from '../../models';
import { gap, palette, sizes, surfaces } from '../../theme';
import { formatCount, formatRelativeDate, type CalendarDate } from '../../utils';
import { Icon, Touchable, Typography } from '../common';
import { ConditionBadge } from '../reports';

interface TrailRowProps {
    trail: TrailSummary;
    today: CalendarDate;
    onOpen: (trailKey: string) => void;
}

export default memo(function TrailRow({ trail, today, onOpen }: TrailRowProps) {
    const { label, color } = CONDITION_STYLES[trail.lastCondition];
    const dateText = formatRelativeDate(trail.lastDate, today, 'short');
    const countText = formatCount(trail.count, 'report');

    return (
        <Touchable
            aria-label={`${trail.displayName}, ${countText}, latest: ${label}, ${dateText}`}
            onPress={() => onOpen(trail.trailKey)}
            testID="trail-row"
            style={styles.row}
        >
            <View style={[styles.stripe, { backgroundColor: color }]} />
            <View style={styles.body}>
                <View style={styles.line}>
                    <Typography variant="subhead" style={styles.name}>
                        {trail.displayName}
                    </Typography>
                    <Typography variant="caption" color={palette.textMuted}>
                        {countText}
                    </Typography>
                </View>
                <View style={styles.line}>
                    <ConditionBadge condition={trail.lastCondition} />
                    <Typography variant="caption" color={palette.textMuted}>
                        {dateText}
                    </Typography>
                </View>
            </View>
            <Icon name="chevron-forward" color={palette.textMuted} size={18} />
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
    name: { flexGrow: 1, maxWidth: '100%' },
});
