/** Reduces text to what people type when they look for it, for search and sorting. */

import { normalizeText, unifyTypography } from './text';

// Accents of Latin, Greek and Cyrillic; vowel marks of Hebrew, Arabic and Syriac; the Arabic
// tatweel; the Devanagari nukta. Kana voicing marks and Indic vowel signs distinguish words.
const OPTIONAL_MARKS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f\u0670\u0730-\u074a\u0640\u093c]/g;

const FIRST_KATAKANA = 0x30a1;
const FIRST_HIRAGANA = 0x3041;
const KANA_COUNT = 86;
const ASCII_ZERO = 0x30;
/** The digit zero in the Arabic, Indic and Southeast Asian scripts. */
const OTHER_ZEROS = [
    0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0,
    0xf20, 0x1040, 0x17e0,
];

function mapCharacterRange(sourceStart: number, targetStart: number, length: number): string[][] {
    return Array.from({ length }, (_, offset) => [
        String.fromCharCode(sourceStart + offset),
        String.fromCharCode(targetStart + offset),
    ]);
}

/** Characters that Unicode does not decompose, mapped to what a user types instead. */
const REPLACEMENTS: Record<string, string> = {
    ...{ æ: 'ae', œ: 'oe', ß: 'ss', þ: 'th', ø: 'o', ł: 'l', đ: 'd', ð: 'd', ħ: 'h', ı: 'i' },
    ...{ ŋ: 'n', ŧ: 't', ǥ: 'g', ʒ: 'z', ə: 'e', ɛ: 'e', ɔ: 'o', ɓ: 'b', ɗ: 'd', ƙ: 'k' },
    // Word-final and regional forms in Greek, Hebrew and Arabic.
    ...{ ς: 'σ', ך: 'כ', ם: 'מ', ן: 'נ', ף: 'פ', ץ: 'צ' },
    ...{ ٱ: 'ا', ى: 'ي', ی: 'ي', ک: 'ك', ة: 'ه' },
    ...Object.fromEntries([
        ...mapCharacterRange(FIRST_KATAKANA, FIRST_HIRAGANA, KANA_COUNT),
        ...OTHER_ZEROS.flatMap((zero) => mapCharacterRange(zero, ASCII_ZERO, 10)),
    ]),
};
const REPLACEABLE_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** With the space, these are the word separators. */
const PUNCTUATION = /\p{P}+/gu;
const THOUSANDS_SEPARATORS = /(\d),(?=\d{3}\b)/g;
const SORTED_NUMBER_WIDTH = 12;

/** Removes differences of typography, case, accents, character width and kana script. */
export function foldText(text: string): string {
    const decomposedText = normalizeText(unifyTypography(text), 'NFKD')
        .toLowerCase()
        .replace(OPTIONAL_MARKS, '')
        .replace(REPLACEABLE_CHARACTERS, (character) => REPLACEMENTS[character]);
    // Recompose, or かき would match as a prefix of the decomposed かぎ.
    return normalizeText(decomposedText, 'NFC');
}

export function removePunctuation(foldedText: string): string {
    return foldedText.replace(PUNCTUATION, '');
}

/** For "mt. hood (east)", returns "mt hood east . ( )". */
export function movePunctuationToEnd(foldedText: string): string {
    let punctuation = '';
    const words = foldedText.replace(PUNCTUATION, (match) => {
        punctuation += ` ${match}`;
        return '';
    });
    return words + punctuation;
}

/** An apostrophe is part of its word: "devil's den" becomes "devils" and "den". */
export function splitWords(foldedText: string): string[] {
    return foldedText.replaceAll("'", '').replace(PUNCTUATION, ' ').split(' ').filter(Boolean);
}

/** Under `compareText`, keys order word by word, with numbers by value and no punctuation. */
export function createSortKey(text: string): string {
    return splitWords(foldText(text).replace(THOUSANDS_SEPARATORS, '$1'))
        .join(' ')
        .replace(/\d+/g, (digits) => digits.padStart(SORTED_NUMBER_WIDTH, '0'));
}
