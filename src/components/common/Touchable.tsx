/** The base of every control: a minimum touch target that dims while it is pressed. */

import { use } from 'react';
import {
    Pressable,
    StyleSheet,
    type GestureResponderEvent,
    type PressableProps,
    type StyleProp,
    type ViewStyle,
} from 'react-native';

import { sizes } from '../../theme';
import { getEventPoint } from '../../utils';
import { GuardTapPointContext } from './DoubleTapGuard';

interface TouchableProps extends Omit<PressableProps, 'style'> {
    style?: StyleProp<ViewStyle>;
}

export default function Touchable({
    role = 'button',
    style,
    onPress,
    ...pressableProps
}: TouchableProps) {
    const guardTapPoint = use(GuardTapPointContext);

    function handlePress(event: GestureResponderEvent): void {
        const tapPoint = getEventPoint(event);
        if (tapPoint) guardTapPoint(tapPoint);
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
