/** Press handlers that ignore drags. Pressable reports a drag that ends inside it as a press. */

import { useRef } from 'react';
import type { PressableProps } from 'react-native';

const MAX_TAP_DISTANCE = 14;

type TapHandlers = Pick<PressableProps, 'onStartShouldSetResponderCapture' | 'onPress'>;

export function useTapHandlers(onTap: () => void): TapHandlers {
    const startPoint = useRef({ x: 0, y: 0 });
    return {
        // Browsers delay onPressIn, so it can miss the start point of a fast mouse drag.
        onStartShouldSetResponderCapture: ({ nativeEvent }) => {
            startPoint.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
            return false;
        },
        onPress: ({ nativeEvent }) => {
            const { x, y } = startPoint.current;
            // A press from a keyboard or a screen reader has no coordinates.
            const distance = nativeEvent.pageY
                ? Math.hypot(nativeEvent.pageX - x, nativeEvent.pageY - y)
                : 0;
            if (distance <= MAX_TAP_DISTANCE) onTap();
        },
    };
}
