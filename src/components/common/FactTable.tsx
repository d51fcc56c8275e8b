/** A card of labelled values, one to a row. */

import { StyleSheet, View } from 'react-native';

import { gap, palette, surfaces } from '../../theme';
import Typography from './Typography';

interface FactTableProps {
    valuesByLabel: Record<string, string>;
}

export default function FactTable({ valuesByLabel }: FactTableProps) {
    return (
        <View style={styles.table}>
            {Object.entries(valuesByLabel).map(([label, value], index) => (
                <View key={label} accessible style={[styles.row, index > 0 && styles.divider]}>
                    <Typography variant="body" color={palette.textMuted}>
                        {label}
                    </Typography>
                    <Typography variant="body">{value}</Typography>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    table: { ...surfaces.card, alignSelf: 'stretch' },
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        columnGap: gap.sm,
        paddingHorizontal: 14,
        paddingVertical: 11,
    },
    divider: { borderTopWidth: 1, borderColor: palette.cardBorder },
});
