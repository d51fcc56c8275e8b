/** Tells of damage to the stored journal, and leads to restoring a backup. */

import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks';
import { gap, palette, sizes, surfaces } from '../../theme';
import { formatCount } from '../../utils';
import { Icon, TextButton, Typography } from '../common';

interface DamageNoticeProps {
    /** Undefined when the number of lost reports is unknown. */
    lostCount: number | undefined;
    onRestore: () => void;
    onDismiss: () => void;
}

export default function DamageNotice({ lostCount, onRestore, onDismiss }: DamageNoticeProps) {
    const message =
        lostCount === undefined
            ? 'Part of your journal was damaged. Reports may be missing.'
            : `${formatCount(lostCount, 'damaged report')} couldn’t be read. The rest of your journal is here.`;
    useAnnouncement(message);
    return (
        <View style={styles.card}>
            <Icon name="alert-circle" color={palette.dangerText} />
            <View style={styles.body}>
                <Typography variant="detail" role="alert">
                    {message}
                </Typography>
                <View style={styles.actions}>
                    <TextButton label="Restore a backup" onPress={onRestore} />
                    <TextButton label="Dismiss" onPress={onDismiss} />
                </View>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    card: {
        ...surfaces.card,
        flexDirection: 'row',
        gap: gap.sm,
        marginBottom: gap.sm,
        paddingHorizontal: sizes.cardPadding,
        paddingTop: 12,
        borderColor: palette.dangerBorder,
    },
    body: { flex: 1 },
    actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: gap.lg },
});
