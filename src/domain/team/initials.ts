import { hasVisibleCharacter, splitWords } from '../text';

// Hermes has no Intl.Segmenter. This matches a flag, or a code point with its
// variation selector, skin tone, tags and zero-width-joined code points.
const SYMBOL_SEQUENCES =
  /[\u{1f1e6}-\u{1f1ff}]{2}|\S(?:\ufe0f|[\u{1f3fb}-\u{1f3ff}]|[\u{e0020}-\u{e007f}]|\u200d\S)*/gu;

function getUpperCaseInitial(word: string): string {
  // Most Arabic club names start with the article, which is not their initial.
  const initial = Array.from(word.replace(/^ال(?=.)/, ''))[0] ?? '';
  // Upper-casing can expand one letter to two, as in ß to SS.
  return Array.from(initial.toUpperCase())[0] ?? '';
}

/**
 * Returns the initials of the first two words of `name`, or its first symbol
 * if it has no word.
 */
export function getInitials(name: string): string {
  const words = name
    .normalize('NFC')
    .split(/\s+/)
    .flatMap(token => splitWords(token).slice(0, 1))
    .filter(hasVisibleCharacter);
  return words.length > 0
    ? words.slice(0, 2).map(getUpperCaseInitial).join('')
    : (name.match(SYMBOL_SEQUENCES)?.find(hasVisibleCharacter) ?? '');
}
