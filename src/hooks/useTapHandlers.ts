/** Press handlers that ignore drags. Pressable reports a drag that ends inside it as a press. */

import { useRef } from 'react';
import type { PressableProps } from 'react-native';

import { getEventPoint, type Point } from '../utils';

const MAX_TAP_DISTANCE = 14;

type TapHandlers = Pick<PressableProps, 'onStartShouldSetResponderCapture' | 'onPress'>;

export function useTapHandlers(onTap: () => void): TapHandlers {
    const startPoint = useRef<Point | null>(null);
    return {
        // Browsers delay onPressIn, so it can miss the start point of a fast mouse drag.
        onStartShouldSetResponderCapture: (event) => {
            startPoint.current = getEventPoint(event);
            return false;
        },
        onPress: (event) => {
            const start = startPoint.current;
            const end = getEventPoint(event);
            const distance = start && end ? Math.hypot(end.x - start.x, end.y - start.y) : 0;
            if (distance <= MAX_TAP_DISTANCE) onTap();
        },
    };
}
