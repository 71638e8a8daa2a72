// The rules that make text mean the same from any keyboard.

// A length limit can cut an emoji in half, which UTF-8, and so the database, has no way to hold.
const HALF_A_CHARACTER = /[\ud800-\udfff]/gu;
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
// Soft hyphens, zero-width spaces and direction overrides. Joiners and variation selectors stay: they shape words and emoji.
const STRAY = /[\u00ad\u200b\u202a-\u202e\u2060-\u2069\ufeff]/g;
const NO_BREAK_SPACE = /[\u00a0\u2007\u202f]/g;
const DIGIT = /\p{Nd}/u;
const OTHER_SCRIPTS_DIGITS = /(?![0-9])\p{Nd}/gu;
const FULL_STOPS = /[。．｡۔।]/g;
const DECIMAL_MARKS = /[,，、،٫·]/g;

export const wholeCharacters = (text: string): string => text.replace(HALF_A_CHARACTER, '\ufffd');

/** Unicode lays out each script's digits as a run from 0 to 9, and some runs adjoin. */
function digitValue(digit: string): string {
    const code = digit.codePointAt(0) ?? 0;
    let zero = code;
    while (DIGIT.test(String.fromCodePoint(zero - 1))) zero--;
    return String((code - zero) % 10);
}

const withPlainDigits = (text: string): string => text.replace(INVISIBLE, '').replace(OTHER_SCRIPTS_DIGITS, digitValue);

/** For what people read, such as names and notes: one spelling of each accent, in the writer's own script and digits. */
export const cleanText = (text: string): string => text.replace(STRAY, '').replace(NO_BREAK_SPACE, ' ').normalize('NFC').trim();

/** For what is compared, such as emails, codes and passwords: digits from 0 to 9, ordinary widths, and nothing invisible. */
export const plainText = (text: string): string => withPlainDigits(text).replace(FULL_STOPS, '.').normalize('NFKC');

/** A typed number with digits from 0 to 9 and a point for its decimal mark. Unlike `plainText`, it never turns 2² into 22. */
export const plainNumber = (text: string): string =>
    withPlainDigits(text).replace(FULL_STOPS, '.').replace(DECIMAL_MARKS, '.').trim();

/** Without case, accents or punctuation, so that "zoe" finds "Zoë" and either keyboard's apostrophe finds "O’Brien". */
export const searchKey = (text: string): string =>
    plainText(text)
        .normalize('NFD')
        .replace(/[\u0300-\u036f]|[\s.'‘’-]/g, '')
        .toLowerCase();

// U+2800 is a braille cell with no dots.
export const hasVisibleCharacter = (text: string): boolean => /[^\s\p{Cc}\p{Cf}\p{M}\u2800]/u.test(text.replace(INVISIBLE, ''));
