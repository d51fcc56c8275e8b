/** Animation progress: 1 when idle, and animated from 0 to 1 each time that `value` increases. */

import { useLayoutEffect, useRef } from 'react';
import {
    useSharedValue,
    withTiming,
    type SharedValue,
    type WithTimingConfig,
} from 'react-native-reanimated';

export function useIncreaseProgress(value: number, timing: WithTimingConfig): SharedValue<number> {
    const progress = useSharedValue(1);
    const previousValue = useRef(value);

    useLayoutEffect(() => {
        if (value > previousValue.current) {
            progress.set(0);
            // Under Reduce Motion, withTiming jumps to its end value.
            progress.set(withTiming(1, timing));
        }
        previousValue.current = value;
    }, [value, timing, progress]);

    return progress;
}
