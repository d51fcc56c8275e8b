/** Text with its search matches emphasised. It goes inside a `Typography`. */

import { StyleSheet, Text } from 'react-native';

import type { TextSegment } from '../../models';
import { palette, textStyles } from '../../theme';

interface HighlightedTextProps {
    segments: TextSegment[];
}

export default function HighlightedText({ segments }: HighlightedTextProps) {
    return segments.map(({ text, isMatch }, index) =>
        isMatch ? (
            <Text key={index} testID="search-match" style={styles.match}>
                {text}
            </Text>
        ) : (
            text
        ),
    );
}

const styles = StyleSheet.create({
    match: {
        fontFamily: textStyles.label.fontFamily,
        color: palette.textStrong,
        backgroundColor: palette.matchSurface,
    },
});
