/** A bordered text input, with an optional leading icon and trailing control. */

import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { gap, palette, sizes, surfaces, textStyles } from '../../theme';
import Icon, { type IconName } from './Icon';

const ICON_SIZE = 18;

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
    ref?: Ref<TextInput>;
    icon?: IconName;
    hasError?: boolean;
    trailingControl?: ReactNode;
}

export default function TextField({
    icon,
    hasError,
    trailingControl,
    onFocus,
    onBlur,
    ...inputProps
}: TextFieldProps) {
    const [isFocused, setIsFocused] = useState(false);
    return (
        <View style={[surfaces.input, isFocused && styles.focused, hasError && styles.invalid]}>
            {icon && (
                <View style={styles.icon}>
                    <Icon name={icon} color={palette.textMuted} size={ICON_SIZE} />
                </View>
            )}
            <TextInput
                {...inputProps}
                keyboardAppearance="dark"
                placeholderTextColor={palette.textMuted}
                selectionColor={palette.accent}
                onFocus={(event) => {
                    setIsFocused(true);
                    onFocus?.(event);
                }}
                onBlur={(event) => {
                    setIsFocused(false);
                    onBlur?.(event);
                }}
                style={[
                    styles.input,
                    icon && styles.inputWithIcon,
                    inputProps.multiline && styles.multiline,
                ]}
            />
            {trailingControl}
        </View>
    );
}

const styles = StyleSheet.create({
    focused: { borderColor: palette.accent },
    invalid: { borderColor: palette.dangerText },
    // The input extends under the icon, so that a tap on the icon focuses it.
    icon: { position: 'absolute', left: sizes.cardPadding, pointerEvents: 'none' },
    input: {
        flex: 1,
        alignSelf: 'stretch',
        minWidth: 0,
        paddingHorizontal: sizes.cardPadding,
        paddingVertical: 12,
        // No lineHeight: it misaligns the text of a single-line input on iOS.
        fontFamily: textStyles.body.fontFamily,
        fontSize: textStyles.body.fontSize,
        color: palette.textStrong,
    },
    inputWithIcon: { paddingLeft: sizes.cardPadding + ICON_SIZE + gap.sm },
    multiline: { minHeight: 84, textAlignVertical: 'top' },
});
