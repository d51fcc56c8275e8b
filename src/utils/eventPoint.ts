/** The position of a touch. */

import type { GestureResponderEvent } from 'react-native';

/** Relative to the window. */
export interface Point {
    x: number;
    y: number;
}

/** Returns null for a press from a keyboard or a screen reader, which has no coordinates. */
export function getEventPoint({ nativeEvent }: GestureResponderEvent): Point | null {
    return nativeEvent.pageY ? { x: nativeEvent.pageX, y: nativeEvent.pageY } : null;
}
