/** A pill-shaped shortcut: a suggested trail, a relative date or the active filter. */

import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { palette, radius, sizes } from '../../theme';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';
import Typography from './Typography';

interface ChipProps {
    label: string;
    isSelected: boolean;
    onPress: () => void;
    accessibleName?: string;
    leadingIcon?: { name: IconName; color: string };
    trailingIcon?: IconName;
    isDisabled?: boolean;
    /** One line by default, on which a long label loses its middle. */
    maxLineCount?: number;
    maxFontScale?: number;
    style?: StyleProp<ViewStyle>;
    testID?: string;
}

export default function Chip({
    label,
    isSelected,
    onPress,
    accessibleName = label,
    leadingIcon,
    trailingIcon,
    isDisabled,
    maxLineCount = 1,
    maxFontScale,
    style,
    testID,
}: ChipProps) {
    const color = isSelected ? palette.accentTextBright : palette.textStrong;
    return (
        <Touchable
            aria-label={accessibleName}
            accessibilityState={{ selected: isSelected }}
            disabled={isDisabled}
            onPress={onPress}
            testID={testID}
            style={[styles.chip, isSelected && styles.selected, style]}
        >
            {leadingIcon && <Icon {...leadingIcon} size={16} />}
            <Typography
                variant="chip"
                color={color}
                numberOfLines={maxLineCount}
                ellipsizeMode={maxLineCount === 1 ? 'middle' : 'tail'}
                maxFontSizeMultiplier={maxFontScale}
                style={styles.label}
            >
                {label}
            </Typography>
            {trailingIcon && <Icon name={trailingIcon} color={color} size={18} />}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        flexShrink: 1,
        gap: 6,
        maxWidth: sizes.maxChipWidth,
        paddingHorizontal: sizes.chipPadding,
        borderRadius: radius.pill,
        borderWidth: 1,
        borderColor: palette.raised,
        backgroundColor: palette.raised,
    },
    selected: { borderColor: palette.accent, backgroundColor: palette.accentSurface },
    label: { flexShrink: 1 },
});
