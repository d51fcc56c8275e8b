/** Normalization of typed and pasted text, for storage, comparison and search. */

const WHITESPACE_RUNS = /[\s\p{Cc}]+/gu;
const INVISIBLE_CHARACTERS = /\p{Default_Ignorable_Code_Point}/gu;
// Soft hyphen, zero-width space, word joiner and byte order mark. Other invisible characters
// (joiners, variation selectors) change how emoji and some scripts are drawn.
const LINE_BREAK_HINTS = /[\u00ad\u200b\u2060\ufeff]/g;
const APOSTROPHE_VARIANTS = /[`´‘’‛ʹʻʼʽʾʿ′＇]/g;
const QUOTE_VARIANTS = /[“”„‟″]/g;
const DASH_VARIANTS = /[\u2010-\u2015\u2212]/g;
const SPACED_DASHES = / ?- ?/g;
// Accents of Latin, Greek and Cyrillic letters. Marks in other blocks, such as kana voicing
// marks and Indic vowel signs, distinguish words and must stay.
const ACCENTS = /[\u0300-\u036f]/g;

/** Lowercase letters that Unicode does not decompose, mapped to what a user types instead. */
const LETTER_REPLACEMENTS: Record<string, string> = {
    æ: 'ae',
    œ: 'oe',
    ß: 'ss',
    þ: 'th',
    ø: 'o',
    ł: 'l',
    đ: 'd',
    ð: 'd',
    ħ: 'h',
    ı: 'i',
    ŋ: 'n',
    ŧ: 't',
    ǥ: 'g',
    ʒ: 'z',
    ə: 'e',
    ɛ: 'e',
    ɔ: 'o',
    ɓ: 'b',
    ɗ: 'd',
    ƙ: 'k',
    ς: 'σ',
};
const REPLACEABLE_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

export function countCodePoints(text: string): number {
    return Array.from(text).length;
}

export function truncateText(text: string, maxLength: number): string {
    const codePoints = Array.from(text);
    return codePoints.length > maxLength ? `${codePoints.slice(0, maxLength).join('')}…` : text;
}

/** Trims and composes `text`, and removes the line break hints found in pasted text. */
export function cleanText(text: string): string {
    return text.replace(LINE_BREAK_HINTS, '').replace(/\r\n?/g, '\n').normalize('NFC').trim();
}

/** Cleans `text` and reduces each run of whitespace, line breaks included, to one space. */
export function cleanSingleLine(text: string): string {
    return cleanText(text).replace(WHITESPACE_RUNS, ' ').trim();
}

/** Removes differences of case, spacing, encoding and typographic punctuation. */
export function canonicalizeText(text: string): string {
    return cleanSingleLine(text.replace(INVISIBLE_CHARACTERS, ''))
        .replace(APOSTROPHE_VARIANTS, "'")
        .replace(QUOTE_VARIANTS, '"')
        .replace(DASH_VARIANTS, '-')
        .toLowerCase();
}

export function isBlank(text: string): boolean {
    return canonicalizeText(text) === '';
}

/** Canonicalizes `text`, and removes accents, apostrophes, width variants and dash spacing. */
export function foldText(text: string): string {
    return (
        canonicalizeText(text)
            .normalize('NFKD')
            .replace(ACCENTS, '')
            .replace(REPLACEABLE_LETTERS, (letter) => LETTER_REPLACEMENTS[letter])
            .replaceAll("'", '')
            .replace(SPACED_DASHES, '-')
            // Recompose, or かき would match as a prefix of the decomposed かぎ.
            .normalize('NFC')
    );
}

/** Orders by UTF-16 code unit. On Hermes, `localeCompare` builds a collator for every call. */
export function compareText(first: string, second: string): number {
    if (first === second) return 0;
    return first < second ? -1 : 1;
}
