/** A centred heading with a line of explanation. */

import { StyleSheet, View } from 'react-native';

import { gap, maxFontScales, palette } from '../../theme';
import Typography from './Typography';

interface MessageProps {
    title: string;
    description?: string;
}

export default function Message({ title, description }: MessageProps) {
    return (
        <View style={styles.message}>
            <Typography
                variant="headline"
                role="heading"
                maxFontSizeMultiplier={maxFontScales.pinned}
                style={styles.text}
            >
                {title}
            </Typography>
            {description !== undefined && (
                <Typography variant="body" color={palette.textBody} style={styles.text}>
                    {description}
                </Typography>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    message: { alignSelf: 'stretch', gap: gap.sm },
    text: { textAlign: 'center' },
});
