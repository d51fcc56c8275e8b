/** The red panel that a swipe uncovers. It is fully opaque once releasing would delete. */

import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { maxFontScales, palette, radius } from '../../theme';
import { Icon, Typography } from '../common';

interface DeleteBackgroundProps {
    offsetX: SharedValue<number>;
    deleteDistance: number;
}

export default function DeleteBackground({ offsetX, deleteDistance }: DeleteBackgroundProps) {
    const fadeStyle = useAnimatedStyle(() => ({
        opacity: Math.min(-offsetX.get() / deleteDistance, 1),
    }));
    return (
        <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.panel, fadeStyle]}>
            <View style={[styles.label, { width: deleteDistance }]}>
                <Icon name="trash" color={palette.textStrong} size={22} />
                <Typography variant="captionBold" maxFontSizeMultiplier={maxFontScales.pinned}>
                    Delete
                </Typography>
            </View>
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    panel: {
        alignItems: 'flex-end',
        justifyContent: 'center',
        borderRadius: radius.card,
        backgroundColor: palette.dangerSurface,
    },
    label: { alignItems: 'center' },
});
