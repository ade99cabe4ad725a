import { memoizeByText } from './memoizeByText';

// Babel expands each \p{…} escape into as much as 8 KB of code point ranges, so
// every Unicode class is defined once, in this module.
const LETTER = /\p{L}/u;
const COMBINING_MARK = /\p{M}/u;
const DECIMAL_DIGIT = /\p{Nd}/u;
const IGNORABLE_CHARACTERS = /\p{Default_Ignorable_Code_Point}/gu;

// eslint-disable-next-line no-control-regex
const CONTROL_CHARACTERS = /[\u0000-\u001f\u007f-\u009f\u2028\u2029]+/g;

// Zero-width spaces, soft hyphens and direction marks arrive with text pasted
// from chat apps. U+200C and U+200D are kept: Persian and emoji need them.
const INVISIBLE_CHARACTERS =
  /[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

// These draw nothing, but Unicode does not class them as ignorable: the braille
// blank, the annotation and object placeholders, and the null notehead.
const BLANK_CHARACTER = /[\s\u2800\ufff9-\ufffc\u{1d159}]/u;

// Half of a surrogate pair, left by cutting an emoji, has no UTF-8 encoding, so
// SQLite would return different text than was written. Group 1 is a whole pair.
const SURROGATES = /([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff]/g;

// String.prototype.normalize takes quadratic time in a run of combining marks.
// Group 1 is the 30 that Unicode's stream-safe text format allows.
const EXCESS_MARKS = new RegExp(
  `((?:${COMBINING_MARK.source}){30})(?:${COMBINING_MARK.source})+`,
  `g${COMBINING_MARK.flags}`,
);

const NON_ASCII_CHARACTERS = /[\u0080-\u{10ffff}]/gu;

// The blocks that Unicode reserves for right-to-left scripts.
const RIGHT_TO_LEFT_CHARACTER =
  /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;

/** Returns `text` as one trimmed line without invisible characters. */
export function sanitizeText(text: string): string {
  return text
    .replace(SURROGATES, '$1')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(CONTROL_CHARACTERS, ' ')
    .replace(EXCESS_MARKS, '$1')
    .trim();
}

/** Counts code points after composition, so `é` and `🧤` are one each. */
export function countCharacters(text: string): number {
  return Array.from(text.normalize('NFC')).length;
}

/** Returns the key by which two spellings of a name compare as equal. */
export const getNameKey = memoizeByText((name): string => {
  return (
    name
      .normalize('NFKC')
      .replace(IGNORABLE_CHARACTERS, '')
      .replace(/[‘’ʼ]/g, "'")
      .replace(/\s+/g, ' ')
      .trim()
      // JavaScript has no case folding. This round trip maps ẞ and ß to ss, ı
      // to i, and İ to i followed by U+0307.
      .toLowerCase()
      .toUpperCase()
      .toLowerCase()
      .replace(/i\u0307/g, 'i')
      .normalize('NFC')
  );
});

export function hasLetter(text: string): boolean {
  return LETTER.test(text);
}

export function isCombiningMark(character: string): boolean {
  return COMBINING_MARK.test(character);
}

/** Returns whether `text` draws anything other than a bare combining mark. */
export function hasVisibleCharacter(text: string): boolean {
  return Array.from(sanitizeText(text).replace(IGNORABLE_CHARACTERS, '')).some(
    character =>
      !BLANK_CHARACTER.test(character) && !isCombiningMark(character),
  );
}

/** Returns the runs of letters and digits in `text`, with their marks. */
export function splitWords(text: string): string[] {
  const words: string[] = [];
  let word = '';
  for (const character of `${text} `) {
    if (
      hasLetter(character) ||
      DECIMAL_DIGIT.test(character) ||
      (word !== '' && isCombiningMark(character))
    ) {
      word += character;
    } else if (word !== '') {
      words.push(word);
      word = '';
    }
  }
  return words;
}

// Unicode encodes decimal digits in contiguous runs from 0 to 9. Some runs are
// adjacent, hence the remainder.
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) {
    offset += 1;
  }
  return offset % 10;
}

/** Replaces the decimal digits of every script with ASCII digits. */
export function normalizeDigits(text: string): string {
  return text.replace(NON_ASCII_CHARACTERS, character =>
    DECIMAL_DIGIT.test(character)
      ? String(getDigitValue(character))
      : character,
  );
}

/** Returns the integer that `text` spells in any script's digits, or null. */
export function parseInteger(text: string): number | null {
  const digits = normalizeDigits(sanitizeText(text).normalize('NFKC'));
  // Adding 0 converts -0 to 0.
  return /^[+-]?\d+$/.test(digits) ? Number(digits) + 0 : null;
}

/** Limits `text` to `maxLength` code points, including the ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  const characters = Array.from(text.normalize('NFC'));
  if (characters.length <= maxLength) {
    return text;
  }
  const prefix = characters.slice(0, maxLength - 1).join('');
  return maxLength < 1 ? '' : `${prefix.trimEnd()}…`;
}

/**
 * Wraps right-to-left `text` in directional isolates, so that it cannot reorder
 * a score or a minute beside it. Other text is returned unchanged.
 */
export function isolateText(text: string): string {
  return RIGHT_TO_LEFT_CHARACTER.test(text) ? `\u2068${text}\u2069` : text;
}
