/** Container styles that several components share. */

import { palette } from './colors';
import { radius, sizes } from './metrics';

const card = {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.cardBorder,
    backgroundColor: palette.card,
} as const;

export const surfaces = {
    card,
    input: {
        ...card,
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: sizes.inputHeight,
        borderColor: palette.inputBorder,
    },
} as const;
