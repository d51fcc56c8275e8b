/** Text width without a layout pass, for decisions that must be made before drawing. */

// Hangul, CJK and emoji lie above it.
const FIRST_WIDE_CHARACTER = '\u2600';
// Mean widths in the app's font, as fractions of the font size.
const WIDTH_RATIOS = { wide: 1.05, upperCase: 0.7, other: 0.52 };

function getWidthRatio(character: string): number {
    if (character >= FIRST_WIDE_CHARACTER) return WIDTH_RATIOS.wide;
    return character === character.toLowerCase() ? WIDTH_RATIOS.other : WIDTH_RATIOS.upperCase;
}

export function estimateTextWidth(text: string, fontSize: number): number {
    return Array.from(text).reduce(
        (width, character) => width + getWidthRatio(character) * fontSize,
        0,
    );
}
