/** The bundled font files and the text styles built on them. */

import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';

export const fontAssets = { PlusJakartaSans_500Medium, PlusJakartaSans_700Bold, ...Ionicons.font };

const MEDIUM = 'PlusJakartaSans_500Medium';
const BOLD = 'PlusJakartaSans_700Bold';

export const textStyles = {
    title: { fontFamily: BOLD, fontSize: 28, lineHeight: 36, letterSpacing: -0.5 },
    headline: { fontFamily: BOLD, fontSize: 22, lineHeight: 29 },
    subhead: { fontFamily: BOLD, fontSize: 17, lineHeight: 22 },
    body: { fontFamily: MEDIUM, fontSize: 16, lineHeight: 23 },
    label: { fontFamily: BOLD, fontSize: 14, lineHeight: 20, letterSpacing: 0.15 },
    detail: { fontFamily: MEDIUM, fontSize: 14, lineHeight: 20, letterSpacing: 0.15 },
    chip: { fontFamily: MEDIUM, fontSize: 14, lineHeight: 18, letterSpacing: 0.15 },
    captionBold: { fontFamily: BOLD, fontSize: 13, lineHeight: 18 },
    caption: { fontFamily: MEDIUM, fontSize: 13, lineHeight: 18, letterSpacing: 0.15 },
    footnote: { fontFamily: MEDIUM, fontSize: 12, lineHeight: 16, letterSpacing: 0.15 },
} as const;

/** Text that never scrolls away scales less, so that content keeps room on a small phone. */
export const maxFontScales = { crowded: 1.15, header: 1.25, pinned: 1.5 } as const;
