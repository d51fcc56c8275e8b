/** A full-size button: violet for a screen's main action, grey for the others. */

import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { gap, gradients, maxFontScales, palette, radius, shadows, sizes } from '../../theme';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';
import Typography from './Typography';

interface ButtonProps {
    label: string;
    onPress: () => void;
    variant?: 'primary' | 'secondary' | 'danger';
    icon?: IconName;
    isDisabled?: boolean;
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
    hint,
    testID,
}: ButtonProps) {
    const hasGradient = variant === 'primary' && !isDisabled;
    const enabledColor = variant === 'danger' ? palette.dangerText : palette.textStrong;
    const color = isDisabled ? palette.textMuted : enabledColor;
    return (
        <Touchable
            aria-label={label}
            accessibilityHint={hint}
            disabled={isDisabled}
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
            {icon && <Icon name={icon} color={color} size={22} />}
            <Typography
                variant="subhead"
                color={color}
                maxFontSizeMultiplier={maxFontScales.pinned}
                style={styles.label}
            >
                {label}
            </Typography>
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
