import { hasLetter } from '@domain/text';
import { hasPlayerName, parseEntry } from '../entry';

// Group 1 is a quoted entry or a bracket, inside which nothing separates.
const ENCLOSED =
  '("[^"]{0,80}"|“[^“”]{0,80}”|\\([^()]*\\)|\\[[^[\\]]*\\]|https?:\\S+)';

function createSeparator(source: string, flags = 'gi'): RegExp {
  return new RegExp(`${ENCLOSED}|${source}`, flags);
}

const CJK = '[\\u3040-\\u9fff\\uac00-\\ud7af]';
// The Arabic conjunction is a prefix, and also the first letter of some names.
const ARABIC_AND = ' و(?!ليد|ائل|سيم|سام|ديع|حيد|فاء|هيب|هبي)';
const SHORT_CONJUNCTIONS = '(?:^| )(?:y|e|i|en)(?: |$)';

export const GROUP_SEPARATOR = createSeparator('[;|\\t•]| ·');
export const ENTRY_SEPARATOR = createSeparator(',|/(?!\\d)');
const CONJUNCTION = createSeparator(
  '(?:^| )(?:and|und|et|ve|och|og|и|و|[&+])(?: |$)',
);
// Case-sensitive, because an upper-case letter is an initial.
const FINAL_CONJUNCTION = createSeparator(
  `${SHORT_CONJUNCTIONS}|${ARABIC_AND}|(?<=${CJK}{2})[和与及と](?=${CJK}{2})`,
  'g',
);
const UPPER_CASE_FINAL_CONJUNCTION = createSeparator(' (?:Y|E|EN) ', 'g');
const DASH = createSeparator('(?<!\\d) - (?!#?\\d)');
const WEAK_SEPARATOR = createSeparator(
  `(?<!\\d) - (?!#?\\d)|・| [ye] |${ARABIC_AND}|(?<=${CJK}) (?=${CJK})`,
);

const NUMBER_RUN = /^#?\d\d?(?:(?:\.? | ?[-/] ?)#?\d\d?){1,99}\.?$/;
// A date, a formation, or a French mobile number.
const OTHER_NUMBER_RUN =
  /^(?:\d\d-\d\d-\d\d|\d\d?(?:\/\d\d?){1,2}|[2-5](?:-[1-5]){2,4}|0[67](?:[ -]\d\d){4})$/;
const BEFORE_NUMBER =
  / (?=#?\d{1,3}(?:[.)](?: |$)|(?: ?[.):-] ?| )[^\s\d(#+.:-]))/;
const BEFORE_BRACKETED_NUMBER = / ?(?=\(\d{1,3}\))/;
const AFTER_NUMBER = /(?<=[ (#]\d{1,3}\)?) (?=[^\s\d(#+-])/;

export function splitAt(text: string, separator: RegExp): string[] {
  return text
    .replace(separator, (_, enclosed: string | undefined) => enclosed ?? '\n')
    .split('\n')
    .map(piece => piece.trim())
    .filter(piece => piece !== '');
}

function hasNames(pieces: readonly string[], minCount: number): boolean {
  return (
    pieces.length >= minCount &&
    pieces.filter(piece => hasPlayerName(parseEntry(piece))).length >= minCount
  );
}

/**
 * Splits `1. Sam 2. Alex` before each number, and `Sam 7 Alex 9` after each.
 */
function splitAtNumbers(text: string): string[] {
  const isNumberLast = /^[^\d#(]/.test(text) && /\d\)?$/.test(text);
  const numberFirstBoundary = text.startsWith('(')
    ? BEFORE_BRACKETED_NUMBER
    : BEFORE_NUMBER;
  const pieces = text.split(isNumberLast ? AFTER_NUMBER : numberFirstBoundary);
  return hasNames(
    pieces.filter(piece => /\d/.test(piece)),
    2,
  )
    ? pieces
    : [text];
}

function splitNumberRun(text: string): string[] {
  return NUMBER_RUN.test(text) && !OTHER_NUMBER_RUN.test(text)
    ? (text.match(/#?\d+/g) ?? [])
    : [text];
}

/**
 * Splits `items`, which explicit separators delimit, at what also occurs inside
 * names. `Costa e Silva` is two names only at the end of an enumeration, and a
 * dash separates only among at least three names.
 */
export function splitEntries(
  items: readonly string[],
  isEnumeration: boolean,
): string[] {
  const dashPieces = items.flatMap(item => splitAt(item, DASH));
  const pieces = (
    dashPieces.length > items.length && hasNames(dashPieces, 4)
      ? dashPieces
      : items
  )
    .flatMap((item, index, { length }) => {
      const operands = item.includes(' ') ? splitAt(item, CONJUNCTION) : [item];
      if (!isEnumeration || index < length - 1 || operands[0] !== item) {
        return operands;
      }
      const isUpperCase = /[A-Z]/.test(item) && item === item.toUpperCase();
      return item.length === 1
        ? [item]
        : splitAt(
            item,
            isUpperCase ? UPPER_CASE_FINAL_CONJUNCTION : FINAL_CONJUNCTION,
          );
    })
    .flatMap(splitAtNumbers)
    .flatMap(item => {
      const weakPieces = splitAt(item, WEAK_SEPARATOR);
      return hasNames(weakPieces, 3) ? weakPieces : [item];
    });
  return pieces.some(hasLetter) ? pieces : pieces.flatMap(splitNumberRun);
}
