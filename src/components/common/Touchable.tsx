/** The base of every control: a minimum touch target that dims while it is pressed. */

import {
    Pressable,
    StyleSheet,
    type PressableProps,
    type StyleProp,
    type ViewStyle,
} from 'react-native';

import { sizes } from '../../theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
    style?: StyleProp<ViewStyle>;
}

export default function Touchable({ role = 'button', style, ...pressableProps }: TouchableProps) {
    return (
        <Pressable
            {...pressableProps}
            role={role}
            style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
        />
    );
}

const styles = StyleSheet.create({
    target: { minWidth: sizes.minTouchTarget, minHeight: sizes.minTouchTarget },
    pressed: { opacity: 0.7 },
});
