/** The measures of the window that layouts adapt to. */

import { useWindowDimensions } from 'react-native';

import { gap, sizes } from '../theme';

const MIN_REGULAR_WIDTH = 375;
const MIN_REGULAR_HEIGHT = 700;

interface ScreenSize {
    /** The width of a card or field: the app's column, less its margins. */
    contentWidth: number;
    isNarrow: boolean;
    isShort: boolean;
    fontScale: number;
}

export function useScreenSize(): ScreenSize {
    const { width, height, fontScale } = useWindowDimensions();
    return {
        contentWidth: Math.min(width, sizes.maxContentWidth) - 2 * gap.md,
        isNarrow: width < MIN_REGULAR_WIDTH,
        isShort: height < MIN_REGULAR_HEIGHT,
        fontScale,
    };
}
