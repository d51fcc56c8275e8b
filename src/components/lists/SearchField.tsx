/** The search input above a list. */

import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { gap, maxFontScales, palette } from '../../theme';
import { IconButton, TextField } from '../common';

interface SearchFieldProps {
    label: string;
    placeholder: string;
    value: string;
    onChangeText: (text: string) => void;
    onFocus?: () => void;
}

export default function SearchField({
    label,
    placeholder,
    value,
    onChangeText,
    onFocus,
}: SearchFieldProps) {
    const inputRef = useRef<TextInput>(null);
    // Closes the keyboard when another screen opens.
    useFocusEffect(useCallback(() => () => inputRef.current?.blur(), []));

    const eraseButton = (
        <IconButton
            icon="close-circle"
            label="Erase search text"
            color={palette.textMuted}
            onPress={() => onChangeText('')}
        />
    );
    return (
        <View style={styles.container}>
            <TextField
                ref={inputRef}
                aria-label={label}
                icon="search"
                placeholder={placeholder}
                value={value}
                onChangeText={onChangeText}
                onFocus={onFocus}
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="search"
                maxFontSizeMultiplier={maxFontScales.header}
                trailingControl={value !== '' && eraseButton}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    container: { paddingHorizontal: gap.md, paddingBottom: gap.sm },
});
