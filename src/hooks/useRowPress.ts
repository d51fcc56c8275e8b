/** Press handlers for a list row, which can be recycled for another item under the finger. */

import { useRef } from 'react';
import type { PressableProps } from 'react-native';

import { getTap } from '../utils';

/** A tap calls `onPress` only if the row still shows the item that the tap began on. */
export function useRowPress(
    itemId: string,
    onPress: (itemId: string) => void,
): Pick<PressableProps, 'onPressIn' | 'onPress'> {
    const pressedItemId = useRef(itemId);
    return {
        onPressIn: () => {
            pressedItemId.current = itemId;
        },
        onPress: (event) => {
            if (getTap(event) === null || pressedItemId.current === itemId) onPress(itemId);
        },
    };
}
