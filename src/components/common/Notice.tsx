/** A toast, or a snackbar when it has an action. Screen readers announce its message. */

import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks';
import { gap, maxFontScales, palette, radius, shadows } from '../../theme';
import Icon from './Icon';
import Touchable from './Touchable';
import Typography from './Typography';

const ICONS = {
    success: { name: 'checkmark-circle', color: palette.successText },
    error: { name: 'alert-circle', color: palette.dangerText },
    deletion: { name: 'trash-outline', color: palette.textBody },
} as const;

interface NoticeProps {
    type: keyof typeof ICONS;
    message: string;
    action?: { label: string; onPress: () => void };
}

export default function Notice({ type, message, action }: NoticeProps) {
    useAnnouncement(message);
    return (
        <View style={styles.notice}>
            <Icon {...ICONS[type]} />
            <Typography
                variant="body"
                role="alert"
                maxFontSizeMultiplier={maxFontScales.pinned}
                style={styles.message}
            >
                {message}
            </Typography>
            {action && (
                <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action}>
                    <Typography
                        variant="subhead"
                        color={palette.accentTextBright}
                        maxFontSizeMultiplier={maxFontScales.pinned}
                    >
                        {action.label}
                    </Typography>
                </Touchable>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    notice: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: gap.md,
        borderRadius: radius.card,
        backgroundColor: palette.notice,
        boxShadow: shadows.notice,
    },
    message: { flex: 1, paddingHorizontal: gap.sm, paddingVertical: 14 },
    action: { alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: gap.md },
});
