/** A quiet action, shown as violet text. */

import { StyleSheet } from 'react-native';

import { palette } from '../../theme';
import Touchable from './Touchable';
import Typography from './Typography';

interface TextButtonProps {
    label: string;
    onPress: () => void;
    isDisabled?: boolean;
    maxFontScale?: number;
}

export default function TextButton({ label, onPress, isDisabled, maxFontScale }: TextButtonProps) {
    return (
        <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.button}>
            <Typography
                variant="label"
                color={isDisabled ? palette.textMuted : palette.accentText}
                maxFontSizeMultiplier={maxFontScale}
            >
                {label}
            </Typography>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { alignItems: 'center', justifyContent: 'center' },
});
