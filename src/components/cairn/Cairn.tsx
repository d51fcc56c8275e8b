/** The stack of stones. A newly added stone drops onto it and settles. */

import { StyleSheet, View } from 'react-native';
import Animated, { Easing, interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { useIncreaseProgress } from '../../hooks';
import Stone from './Stone';
import { STONE_SHAPES } from './stoneShapes';

const DROP_TIMING = { duration: 800, easing: Easing.bounce };
const DROP_DISTANCE = 56;

interface CairnProps {
    stoneCount: number;
    size: number;
}

export default function Cairn({ stoneCount, size }: CairnProps) {
    const dropProgress = useIncreaseProgress(stoneCount, DROP_TIMING);
    const dropStyle = useAnimatedStyle(() => ({
        opacity: interpolate(dropProgress.get(), [0, 0.2], [0, 1], 'clamp'),
        transform: [
            { translateY: interpolate(dropProgress.get(), [0, 1], [-DROP_DISTANCE, 0]) },
            { rotate: `${interpolate(dropProgress.get(), [0, 1], [-8, 0])}deg` },
        ],
    }));

    const stones = STONE_SHAPES.slice(0, stoneCount).map((shape, index) => (
        <View key={shape.material} testID="cairn-stone" style={StyleSheet.absoluteFill}>
            <Stone
                shape={shape}
                isGrey={stoneCount === 1}
                hasGroundShadow={index === 0}
                hasStoneAbove={index < stoneCount - 1}
            />
        </View>
    ));

    return (
        <View style={{ width: size, height: size }}>
            {stones.slice(0, -1)}
            <Animated.View style={[StyleSheet.absoluteFill, dropStyle]}>
                {stones.at(-1)}
            </Animated.View>
        </View>
    );
}
