/** A date drawn as a form input. Each platform's picker makes it pressable. */

import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { gap, palette, sizes, surfaces } from '../../theme';
import { formatDate, type CalendarDate } from '../../utils';
import Icon from './Icon';
import Typography from './Typography';

// Below this window width, only the compact field leaves room for Today and Yesterday beside it.
const MIN_REGULAR_WIDTH = 375;

interface DateDisplayProps {
    date: CalendarDate;
}

export default function DateDisplay({ date }: DateDisplayProps) {
    const isCompact = useWindowDimensions().width < MIN_REGULAR_WIDTH;
    return (
        <View style={[styles.field, isCompact && styles.compactField]}>
            {!isCompact && (
                <Icon name="calendar-clear-outline" color={palette.textMuted} size={18} />
            )}
            <Typography variant={isCompact ? 'caption' : 'body'}>
                {formatDate(date, 'full')}
            </Typography>
        </View>
    );
}

const styles = StyleSheet.create({
    field: { ...surfaces.input, gap: gap.sm, paddingHorizontal: sizes.cardPadding },
    compactField: { justifyContent: 'center', paddingHorizontal: gap.sm },
});
