/** The base of every control: a minimum touch target that dims while it is pressed. */

import {
    Pressable,
    StyleSheet,
    type GestureResponderEvent,
    type PressableProps,
    type StyleProp,
    type ViewStyle,
} from 'react-native';

import { sizes } from '../../theme';
import { getTap, isDoubleTap, type Tap } from '../../utils';

// Shared, because the second tap of a double tap lands on whatever the first one revealed.
let lastTap: Tap | null = null;

interface TouchableProps extends Omit<PressableProps, 'style'> {
    style?: StyleProp<ViewStyle>;
}

export default function Touchable({
    role = 'button',
    style,
    onPress,
    ...pressableProps
}: TouchableProps) {
    function handlePress(event: GestureResponderEvent): void {
        const tap = getTap(event);
        if (tap && lastTap && isDoubleTap(lastTap, tap)) return;
        lastTap = tap;
        onPress?.(event);
    }

    return (
        <Pressable
            {...pressableProps}
            role={role}
            onPress={handlePress}
            style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
        />
    );
}

const styles = StyleSheet.create({
    target: { minWidth: sizes.minTouchTarget, minHeight: sizes.minTouchTarget },
    pressed: { opacity: 0.7 },
});
