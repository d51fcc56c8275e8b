/** Normalization of typed and pasted text, for storage and comparison. */

const NON_ASCII_CHARACTER = /[^\0-\x7f]/;
// Anything but printable ASCII words, without a backtick, between single spaces.
const IRREGULAR_TYPOGRAPHY = /[^ -_a-~]|^ | $| {2}/;
const WHITESPACE_RUNS = /[\s\p{Cc}]+/gu;
const INVISIBLE_CHARACTERS = /\p{Default_Ignorable_Code_Point}/gu;
// Soft hyphen, zero-width space, word joiner and byte order mark. Other invisible characters
// (joiners, variation selectors) change how emoji and some scripts are drawn.
const LINE_BREAK_HINTS = /[\u00ad\u200b\u2060\ufeff]/g;
const APOSTROPHE_VARIANTS = /[`´‘’‛ʹʻʼʽʾʿ′＇\u05f3]/g;
const QUOTE_VARIANTS = /[“”„‟″\u05f4]/g;
const DASH_VARIANTS = /[\u2010-\u2015\u2212\u05be]/g;
// Marks that only one case carries: the dot of İ, and the accents that Greek capitals omit.
const CASE_DEPENDENT_MARKS = /(i)\u0307|([α-ω]\u0308?)\u0301/g;
// A character with everything that attaches to it: marks, half-width voicing marks, conjoining
// Hangul, skin tones and joined emoji. Hermes has no Intl.Segmenter.
const GRAPHEMES = /[^](?:[\p{M}\uff9e\uff9f\u1160-\u11ff\p{Emoji_Modifier}]|\u200d[^])*/gu;

// Longer than any decomposed form of a valid name or note.
const MAX_NORMALIZED_LENGTH = 2500;

function isAscii(text: string): boolean {
    return !NON_ASCII_CHARACTER.test(text);
}

/**
 * Skips ASCII, because on Android each `normalize` calls into Java. Skips overlong text, because
 * `normalize` takes quadratic time on a run of combining marks.
 */
export function normalizeText(text: string, form: 'NFC' | 'NFD' | 'NFKD'): string {
    return text.length > MAX_NORMALIZED_LENGTH || isAscii(text) ? text : text.normalize(form);
}

export function countCodePoints(text: string): number {
    return Array.from(text).length;
}

export function splitGraphemes(text: string): string[] {
    return text.match(GRAPHEMES) ?? [];
}

export function truncateText(text: string, maxLength: number): string {
    const codePoints = Array.from(text);
    return codePoints.length > maxLength ? `${codePoints.slice(0, maxLength).join('')}…` : text;
}

/** Trims `text` and reduces each run of whitespace, line breaks included, to one space. */
function collapseWhitespace(text: string): string {
    return text.replace(WHITESPACE_RUNS, ' ').trim();
}

/** Marks each line break, so that "Ice: no" and "Bridge out" do not read "no Bridge out". */
export function joinLines(text: string): string {
    return text.split('\n').map(collapseWhitespace).filter(Boolean).join(' · ');
}

/** Trims and composes `text`, and removes the line break hints found in pasted text. */
export function cleanText(text: string): string {
    return normalizeText(text.replace(LINE_BREAK_HINTS, '').replace(/\r\n?/g, '\n').trim(), 'NFC');
}

export function cleanSingleLine(text: string): string {
    return collapseWhitespace(cleanText(text));
}

/** Removes differences of spacing, invisible characters and typographic punctuation. */
export function unifyTypography(text: string): string {
    if (!IRREGULAR_TYPOGRAPHY.test(text)) return text;
    return collapseWhitespace(text.replace(INVISIBLE_CHARACTERS, ''))
        .replace(APOSTROPHE_VARIANTS, "'")
        .replace(QUOTE_VARIANTS, '"')
        .replace(DASH_VARIANTS, '-');
}

/** Removes differences of typography, case and encoding. */
export function canonicalizeText(text: string): string {
    const caselessText = normalizeText(unifyTypography(text), 'NFD')
        // The round trip unifies letters that share an upper case, such as ß and ss.
        .toLowerCase()
        .toUpperCase()
        .toLowerCase()
        .replace(CASE_DEPENDENT_MARKS, '$1$2');
    return normalizeText(caselessText, 'NFC');
}

export function isBlank(text: string): boolean {
    return unifyTypography(text) === '';
}

/** Orders by UTF-16 code unit. On Hermes, `localeCompare` builds a collator for every call. */
export function compareText(first: string, second: string): number {
    if (first === second) return 0;
    return first < second ? -1 : 1;
}
