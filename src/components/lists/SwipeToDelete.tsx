/**
 * Deletes a row when it is swiped left. It uses a pan gesture directly, because
 * ReanimatedSwipeable cannot reject a mostly vertical drag and accepts a short, fast one.
 */

import { useLayoutEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { palette, radius, sizes } from '../../theme';
import DeleteBackground from './DeleteBackground';

const ACTIVATION_DISTANCE = 14;
const DELETE_DISTANCE = 96;
const SLIDE_TIMING = { duration: 140 };

interface SwipeToDeleteProps {
    item: { id: string };
    /** The row slides back if this resolves to false. */
    onDelete: (itemId: string) => Promise<boolean>;
    children: ReactNode;
}

export default function SwipeToDelete({ item, onDelete, children }: SwipeToDeleteProps) {
    const offsetX = useSharedValue(0);
    // The background mounts on the first swipe, which keeps rows cheap to draw.
    const [hasBeenSwiped, setHasBeenSwiped] = useState(false);

    // The list recycles this component for other items, and Undo restores an item as a new object.
    useLayoutEffect(() => offsetX.set(0), [item, offsetX]);

    const panGesture = useMemo(() => {
        async function deleteItem(): Promise<void> {
            const isDeleted = await onDelete(item.id);
            if (!isDeleted) offsetX.set(withTiming(0, SLIDE_TIMING));
        }

        return Gesture.Pan()
            .activeOffsetX(-ACTIVATION_DISTANCE)
            .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
            .onStart(() => scheduleOnRN(setHasBeenSwiped, true))
            .onUpdate(({ translationX }) => offsetX.set(Math.min(translationX, 0)))
            .onEnd(({ translationX, translationY }, isReleased) => {
                const isDeliberate =
                    -translationX > Math.max(DELETE_DISTANCE, Math.abs(translationY));
                if (isReleased && isDeliberate) {
                    offsetX.set(
                        withTiming(-sizes.maxContentWidth, SLIDE_TIMING, () =>
                            scheduleOnRN(deleteItem),
                        ),
                    );
                } else {
                    offsetX.set(withTiming(0, SLIDE_TIMING));
                }
            });
    }, [item, onDelete, offsetX]);

    const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

    return (
        <GestureDetector gesture={panGesture} touchAction="pan-y">
            <View collapsable={false}>
                {hasBeenSwiped && (
                    <DeleteBackground offsetX={offsetX} deleteDistance={DELETE_DISTANCE} />
                )}
                <Animated.View style={[styles.row, rowStyle]}>{children}</Animated.View>
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    // Opaque, so that the background does not show through a pressed row.
    row: { borderRadius: radius.card, backgroundColor: palette.page },
});
