/** The total in large digits, sized to fit `maxWidth`. It ticks upward when it increases. */

import Animated, { Easing, interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { useIncreaseProgress } from '../../hooks';
import { formatNumber } from '../../utils';
import { Typography } from '../common';

const TICK_TIMING = { duration: 450, easing: Easing.out(Easing.back(2)) };
const MAX_FONT_SIZE = 64;
const LINE_HEIGHT = 78;
// The width of the font's widest digit, as a fraction of the font size.
const DIGIT_WIDTH_RATIO = 0.66;

interface CairnTotalProps {
    total: number;
    maxWidth: number;
}

export default function CairnTotal({ total, maxWidth }: CairnTotalProps) {
    const tickProgress = useIncreaseProgress(total, TICK_TIMING);
    const tickStyle = useAnimatedStyle(() => ({
        opacity: interpolate(tickProgress.get(), [0, 1], [0.2, 1], 'clamp'),
        transform: [{ translateY: interpolate(tickProgress.get(), [0, 1], [20, 0]) }],
    }));

    const text = formatNumber(total);
    const fontSize = Math.min(
        MAX_FONT_SIZE,
        Math.floor(maxWidth / (text.length * DIGIT_WIDTH_RATIO)),
    );
    return (
        <Animated.View style={tickStyle}>
            <Typography
                variant="title"
                testID="cairn-total"
                allowFontScaling={false}
                style={{ fontSize, lineHeight: LINE_HEIGHT }}
            >
                {text}
            </Typography>
        </Animated.View>
    );
}
