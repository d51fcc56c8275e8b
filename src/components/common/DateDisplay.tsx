/** A date drawn as a form input. Each platform's picker makes it pressable. */

import { StyleSheet, View } from 'react-native';

import { useScreenSize } from '../../hooks';
import { gap, palette, sizes, surfaces } from '../../theme';
import { formatDate, type CalendarDate } from '../../utils';
import Icon from './Icon';
import Typography from './Typography';

interface DateDisplayProps {
    date: CalendarDate;
}

export default function DateDisplay({ date }: DateDisplayProps) {
    // On a narrow screen, only the compact field leaves room for Today and Yesterday beside it.
    const isCompact = useScreenSize().isNarrow;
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
