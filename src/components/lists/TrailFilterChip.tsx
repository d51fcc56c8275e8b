/** The active trail filter. Pressing it removes the filter. */

import { StyleSheet, View } from 'react-native';

import { gap } from '../../theme';
import { Chip } from '../common';

interface TrailFilterChipProps {
    trailName: string;
    onRemove: () => void;
}

export default function TrailFilterChip({ trailName, onRemove }: TrailFilterChipProps) {
    return (
        <View style={styles.container}>
            <Chip
                isSelected
                label={trailName}
                accessibleName={`Remove filter: ${trailName}`}
                trailingIcon="close"
                onPress={onRemove}
                testID="trail-filter"
            />
        </View>
    );
}

const styles = StyleSheet.create({
    container: { alignItems: 'flex-start', paddingHorizontal: gap.md, paddingBottom: gap.sm },
});
