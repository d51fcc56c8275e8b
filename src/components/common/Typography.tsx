/** Text in one of the theme's styles. */

import { Text, type TextProps } from 'react-native';

import { palette, textStyles } from '../../theme';

interface TypographyProps extends TextProps {
    variant: keyof typeof textStyles;
    color?: string;
}

export default function Typography({
    variant,
    color = palette.textStrong,
    style,
    ...textProps
}: TypographyProps) {
    const { lineHeight, ...fontStyle } = textStyles[variant];
    // Android caps the font size with maxFontSizeMultiplier, but scales lineHeight in full.
    const isCapped = textProps.maxFontSizeMultiplier !== undefined;
    return (
        <Text {...textProps} style={[fontStyle, !isCapped && { lineHeight }, { color }, style]} />
    );
}
