/** A pill-shaped shortcut: a suggested trail, a relative date or the active filter. */

import { StyleSheet } from 'react-native';

import { gap, palette, radius } from '../../theme';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';
import Typography from './Typography';

interface ChipProps {
    label: string;
    isSelected: boolean;
    onPress: () => void;
    accessibleName?: string;
    trailingIcon?: IconName;
    testID?: string;
}

export default function Chip({
    label,
    isSelected,
    onPress,
    accessibleName = label,
    trailingIcon,
    testID,
}: ChipProps) {
    const color = isSelected ? palette.accentTextBright : palette.textStrong;
    return (
        <Touchable
            aria-label={accessibleName}
            accessibilityState={{ selected: isSelected }}
            onPress={onPress}
            testID={testID}
            style={[styles.chip, isSelected && styles.selected]}
        >
            <Typography variant="detail" color={color} numberOfLines={1} style={styles.label}>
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
        gap: gap.xs,
        maxWidth: 280,
        paddingHorizontal: 12,
        borderRadius: radius.pill,
        borderWidth: 1,
        borderColor: palette.raised,
        backgroundColor: palette.raised,
    },
    selected: { borderColor: palette.accent, backgroundColor: palette.accentSurface },
    label: { flexShrink: 1 },
});
