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
    return <Text {...textProps} style={[textStyles[variant], { color }, style]} />;
}
