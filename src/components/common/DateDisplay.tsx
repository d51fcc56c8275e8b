/** A date drawn as a form input. Each platform's picker makes it pressable. */

import { StyleSheet, View } from 'react-native';

import { gap, palette, sizes, surfaces } from '../../theme';
import { formatDate, type CalendarDate } from '../../utils';
import Icon from './Icon';
import Typography from './Typography';

interface DateDisplayProps {
    date: CalendarDate;
}

export default function DateDisplay({ date }: DateDisplayProps) {
    return (
        <View style={styles.field}>
            <Icon name="calendar-clear-outline" color={palette.textMuted} size={18} />
            <Typography variant="body">{formatDate(date, 'full')}</Typography>
        </View>
    );
}

const styles = StyleSheet.create({
    field: { ...surfaces.input, gap: gap.sm, paddingHorizontal: sizes.cardPadding },
});
