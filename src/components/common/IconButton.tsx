/** A button that shows only an icon. */

import { StyleSheet, View } from 'react-native';

import { palette, radius } from '../../theme';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

interface IconButtonProps {
    icon: IconName;
    label: string;
    color: string;
    size?: number;
    hasDot?: boolean;
    onPress: () => void;
    testID?: string;
}

export default function IconButton({
    icon,
    label,
    color,
    size,
    hasDot,
    onPress,
    testID,
}: IconButtonProps) {
    return (
        <Touchable aria-label={label} onPress={onPress} testID={testID} style={styles.button}>
            <Icon name={icon} color={color} size={size} />
            {hasDot && <View style={styles.dot} />}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { alignItems: 'center', justifyContent: 'center' },
    dot: {
        position: 'absolute',
        top: 6,
        right: 4,
        width: 13,
        height: 13,
        borderRadius: radius.pill,
        borderWidth: 2,
        borderColor: palette.page,
        backgroundColor: palette.accentText,
    },
});
