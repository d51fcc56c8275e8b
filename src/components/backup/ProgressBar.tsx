/** How much of a long task is done. */

import { StyleSheet, View } from 'react-native';

import { palette, radius } from '../../theme';

interface ProgressBarProps {
    label: string;
    /** From 0 to 1. */
    fraction: number;
}

export default function ProgressBar({ label, fraction }: ProgressBarProps) {
    const percentage = Math.round(fraction * 100);
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percentage}
            style={styles.track}
        >
            <View style={[styles.fill, { width: `${percentage}%` }]} />
        </View>
    );
}

const styles = StyleSheet.create({
    track: { borderRadius: radius.pill, overflow: 'hidden', backgroundColor: palette.raised },
    fill: { height: 8, backgroundColor: palette.accent },
});
