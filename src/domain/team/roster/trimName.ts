import { hasLetter, isCombiningMark } from '@domain/text';
import { DETAIL_WORDS, getWordKeys, hasOnlyWordsIn } from './vocabulary';

const ABBREVIATION = /(?:^|[ .])(?:[^ .]{1,2}|jnr|snr)$/i;

/** Removes decoration around a name, but not punctuation that belongs to it. */
export function trimName(text: string): string {
  const characters = Array.from(text);
  const isWordCharacter = characters.map(
    character => hasLetter(character) || /\d/.test(character),
  );
  const startIndex = isWordCharacter.indexOf(true);
  let endIndex = isWordCharacter.lastIndexOf(true) + 1;
  while (isCombiningMark(characters[endIndex] ?? '')) {
    endIndex += 1;
  }
  const name = characters.slice(startIndex, endIndex).join('');
  const before = characters[startIndex - 1] ?? '';
  const after = characters[endIndex] ?? '';
  const hasUnpairedQuote = name.split(/["“”]/).length % 2 === 0;
  const isPartOfName = (character: string): boolean =>
    /["“”]/.test(character)
      ? hasUnpairedQuote
      : /['’]/.test(character) && !/^['‘]['’]$/.test(before + after);
  const hasFinalPunctuation =
    isPartOfName(after) || (after === '.' && ABBREVIATION.test(name));
  return (
    (isPartOfName(before) ? before : '') +
    name +
    (hasFinalPunctuation ? after : '')
  );
}

/**
 * Removes the word that introduces the data after a name, as in `Sam age 11`.
 */
export function removeDetailWord(name: string): string {
  const lastWord = name.slice(name.lastIndexOf(' ') + 1);
  // `b.` is short for born, whereas `B.` is an initial.
  return lastWord === 'b.' ||
    hasOnlyWordsIn(getWordKeys(lastWord), DETAIL_WORDS)
    ? trimName(name.slice(0, -lastWord.length))
    : name;
}
