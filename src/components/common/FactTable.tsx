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
                    <Typography variant="body" color={palette.textMuted} style={styles.label}>
                        {label}
                    </Typography>
                    <Typography variant="body" style={styles.value}>
                        {value}
                    </Typography>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    table: { ...surfaces.card, alignSelf: 'stretch' },
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        columnGap: gap.sm,
        paddingHorizontal: 14,
        paddingVertical: 11,
    },
    label: { flex: 1 },
    value: { maxWidth: '50%', textAlign: 'right' },
    divider: { borderTopWidth: 1, borderColor: palette.cardBorder },
});
