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

// An active pan cancels the row's press, so this is also how far a gloved tap may drift. With much
// more, Android's scroll view would claim a swipe that arcs.
const ACTIVATION_DISTANCE = 16;
const DELETE_DISTANCE = 96;
const OFF_SCREEN_OFFSET = -sizes.maxContentWidth;
const SLIDE_TIMING = { duration: 140 };

interface SwipeToDeleteProps {
    itemId: string;
    /** Keeps the row off screen and disabled while its deletion is being written. */
    isDeleting: boolean;
    /** Called on release. `delayMs` is the time that the row needs to slide out. */
    onDelete: (itemId: string, delayMs: number) => void;
    children: ReactNode;
}

export default function SwipeToDelete({
    itemId,
    isDeleting,
    onDelete,
    children,
}: SwipeToDeleteProps) {
    const offsetX = useSharedValue(0);
    // The list can recycle this row in mid-gesture, so a pan acts only on its first item.
    const pannedItemId = useSharedValue<string | null>(null);
    // The background mounts on the first swipe, which keeps rows cheap to draw.
    const [hasBeenPanned, setHasBeenPanned] = useState(false);

    useLayoutEffect(() => {
        offsetX.set(isDeleting ? withTiming(OFF_SCREEN_OFFSET, SLIDE_TIMING) : 0);
    }, [itemId, isDeleting, offsetX]);

    const panGesture = useMemo(
        () =>
            Gesture.Pan()
                .withTestId(`swipe-${itemId}`)
                .enabled(!isDeleting)
                .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
                .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
                .onBegin(() => pannedItemId.set(itemId))
                .onStart(() => scheduleOnRN(setHasBeenPanned, true))
                .onUpdate(({ translationX }) => {
                    if (pannedItemId.get() === itemId) offsetX.set(Math.min(translationX, 0));
                })
                .onEnd(({ translationX, translationY }, isReleased) => {
                    if (pannedItemId.get() !== itemId) return;
                    const isDeliberate =
                        -translationX > Math.max(DELETE_DISTANCE, Math.abs(translationY));
                    const shouldDelete = isReleased && isDeliberate;
                    offsetX.set(withTiming(shouldDelete ? OFF_SCREEN_OFFSET : 0, SLIDE_TIMING));
                    if (shouldDelete) scheduleOnRN(onDelete, itemId, SLIDE_TIMING.duration);
                }),
        [itemId, isDeleting, onDelete, offsetX, pannedItemId],
    );

    const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

    return (
        <GestureDetector gesture={panGesture} touchAction="pan-y">
            <View collapsable={false} style={isDeleting && styles.leaving}>
                {(hasBeenPanned || isDeleting) && (
                    <DeleteBackground offsetX={offsetX} deleteDistance={DELETE_DISTANCE} />
                )}
                <Animated.View style={[styles.row, rowStyle]}>{children}</Animated.View>
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    leaving: { pointerEvents: 'none' },
    // Opaque, so that the background does not show through a pressed row.
    row: { borderRadius: radius.card, backgroundColor: palette.page },
});
