/** Press handlers that ignore drags. Pressable reports a drag that ends inside it as a press. */

import { useRef } from 'react';
import type { PressableProps } from 'react-native';

const MAX_TAP_DISTANCE = 12;

export function useTapHandlers(onTap: () => void): Pick<PressableProps, 'onPressIn' | 'onPress'> {
    const startPoint = useRef<{ x: number; y: number } | null>(null);
    return {
        onPressIn: ({ nativeEvent }) => {
            startPoint.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
        },
        onPress: ({ nativeEvent }) => {
            const start = startPoint.current;
            startPoint.current = null;
            // A screen reader's press has no preceding onPressIn.
            const isDrag =
                start !== null &&
                Math.hypot(nativeEvent.pageX - start.x, nativeEvent.pageY - start.y) >
                    MAX_TAP_DISTANCE;
            if (!isDrag) onTap();
        },
    };
}
