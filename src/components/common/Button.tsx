/** A full-size button: violet for a screen's main action, grey for the others. */

import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useNoticeableWait } from '../../hooks';
import { gap, gradients, maxFontScales, palette, radius, shadows, sizes } from '../../theme';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';
import Typography from './Typography';

export interface ButtonProps {
    label: string;
    onPress: () => void;
    variant?: 'primary' | 'secondary' | 'danger';
    icon?: IconName;
    isDisabled?: boolean;
    /** Disables the button, and shows a spinner if the wait can be noticed. */
    isBusy?: boolean;
    /** Read by screen readers after the label. */
    hint?: string;
    testID?: string;
}

export default function Button({
    label,
    onPress,
    variant = 'primary',
    icon,
    isDisabled = false,
    isBusy = false,
    hint,
    testID,
}: ButtonProps) {
    const hasSpinner = useNoticeableWait(isBusy);
    const hasGradient = variant === 'primary' && !isDisabled;
    const enabledColor = variant === 'danger' ? palette.dangerText : palette.textStrong;
    const color = isDisabled ? palette.textMuted : enabledColor;
    // The spinner takes the content's place, so that the button keeps its size.
    const contentColor = hasSpinner ? 'transparent' : color;
    return (
        <Touchable
            aria-label={label}
            accessibilityHint={hint}
            aria-busy={isBusy}
            disabled={isDisabled || isBusy}
            onPress={onPress}
            testID={testID}
            style={[styles.button, hasGradient && styles.shadow]}
        >
            {hasGradient && (
                <LinearGradient
                    colors={gradients.button}
                    start={[0, 0]}
                    end={[1, 0]}
                    style={[StyleSheet.absoluteFill, styles.gradient]}
                />
            )}
            {icon && <Icon name={icon} color={contentColor} size={22} />}
            <Typography
                variant="subhead"
                color={contentColor}
                maxFontSizeMultiplier={maxFontScales.pinned}
                style={styles.label}
            >
                {label}
            </Typography>
            {hasSpinner && (
                <ActivityIndicator
                    aria-hidden
                    color={color}
                    style={StyleSheet.absoluteFill}
                    testID="busy-spinner"
                />
            )}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: gap.sm,
        minHeight: sizes.buttonHeight,
        paddingHorizontal: gap.lg,
        borderRadius: radius.button,
        backgroundColor: palette.raised,
    },
    shadow: { boxShadow: shadows.button },
    gradient: { borderRadius: radius.button },
    label: { flexShrink: 1, textAlign: 'center' },
});
