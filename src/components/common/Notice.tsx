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
    detail?: string;
    action?: { label: string; onPress: () => void };
}

export default function Notice({ type, message, detail, action }: NoticeProps) {
    useAnnouncement(detail ? `${message}: ${detail}` : message);
    return (
        <View style={styles.notice}>
            <Icon {...ICONS[type]} />
            <View
                accessible
                role="alert"
                style={[styles.message, detail !== undefined && styles.messageWithDetail]}
            >
                <Typography variant="body" maxFontSizeMultiplier={maxFontScales.pinned}>
                    {message}
                </Typography>
                {detail !== undefined && (
                    <Typography
                        variant="caption"
                        color={palette.textBody}
                        numberOfLines={2}
                        maxFontSizeMultiplier={maxFontScales.pinned}
                    >
                        {detail}
                    </Typography>
                )}
            </View>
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
    messageWithDetail: { paddingVertical: gap.sm },
    action: { alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: gap.md },
});
