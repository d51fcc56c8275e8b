/** The position and time of a tap. */

import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 300;
const DOUBLE_TAP_RADIUS = 20;

/** `x` and `y` are relative to the window. */
export interface Tap {
    x: number;
    y: number;
    timestamp: number;
}

/** Returns null for a press from a keyboard or a screen reader, which has no coordinates. */
export function getTap({ nativeEvent, timeStamp }: GestureResponderEvent): Tap | null {
    const { pageX, pageY } = nativeEvent;
    return pageY ? { x: pageX, y: pageY, timestamp: timeStamp } : null;
}

export function isDoubleTap(first: Tap, second: Tap): boolean {
    return (
        Math.abs(second.timestamp - first.timestamp) < DOUBLE_TAP_TIMEOUT_MS &&
        Math.hypot(second.x - first.x, second.y - first.y) <= DOUBLE_TAP_RADIUS
    );
}
