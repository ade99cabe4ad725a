import { getNameKey, hasLetter, splitWords } from '../text';

// Latin, Greek and Cyrillic accents, Hebrew points, Arabic vowels and tatweel.
// Other scripts' marks are part of the spelling.
const DIACRITICS = /[\u0300-\u036f]|[\u0591-\u05bd]|[\u064b-\u065f]|\u0640/g;

// Kana, Han and Hangul names are written without a space after the family name.
const UNSPACED_SCRIPT = /[\u1100-\u11ff\u3040-\u9fff]/;

// Letters that have no canonical decomposition.
const BASE_LETTERS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  þ: 'th',
};
const TRANSLITERATIONS: Record<string, string> = {
  ...BASE_LETTERS,
  å: 'aa',
  ä: 'ae',
  đ: 'dj',
  ö: 'oe',
  ø: 'oe',
  ü: 'ue',
};

const SIMILARITY = {
  none: 0,
  initials: 1,
  wordsAndInitials: 2,
  wholeWords: 3,
  sameLetters: 4,
} as const;

function getUnaccentedWords(
  name: string,
  replacements: Record<string, string>,
): string[] {
  return splitWords(
    Array.from(getNameKey(name), letter => replacements[letter] ?? letter)
      .join('')
      .normalize('NFD')
      .replace(DIACRITICS, '')
      .replace(/'/g, ''),
  );
}

function getInitial(word: string): string {
  return Array.from(word)[0] ?? '';
}

function isAbbreviation(shortWord: string, word: string): boolean {
  return UNSPACED_SCRIPT.test(shortWord)
    ? word.startsWith(shortWord) || word.endsWith(shortWord)
    : hasLetter(shortWord) && shortWord === getInitial(word);
}

/** Removes the first element that satisfies `isMatch`; false if none does. */
function removeWord(
  words: string[],
  isMatch: (word: string) => boolean,
): boolean {
  const index = words.findIndex(isMatch);
  if (index !== -1) {
    words.splice(index, 1);
  }
  return index !== -1;
}

/** Scores `words` as a short form of `fullWords`, in any word order. */
function scoreShortForm(words: string[], fullWords: string[]): number {
  const letters = words.join('');
  if (letters === '') {
    return SIMILARITY.none;
  }
  if (letters === fullWords.join('')) {
    return SIMILARITY.sameLetters;
  }
  const unusedWords = [...fullWords];
  const unmatchedWords = words.filter(
    word => !removeWord(unusedWords, fullWord => fullWord === word),
  );
  if (
    unmatchedWords.length === 0 ||
    // `DeBruyne` for `Kevin De Bruyne`.
    fullWords.some((_, index) => letters === fullWords.slice(index).join(''))
  ) {
    return SIMILARITY.wholeWords;
  }
  const isAbbreviated = unmatchedWords.every(word =>
    removeWord(unusedWords, fullWord => isAbbreviation(word, fullWord)),
  );
  if (isAbbreviated && unmatchedWords.length < words.length) {
    return SIMILARITY.wordsAndInitials;
  }
  return isAbbreviated ||
    (fullWords.length > 1 && letters === fullWords.map(getInitial).join(''))
    ? SIMILARITY.initials
    : SIMILARITY.none;
}

/**
 * Scores how likely two names are to be one person's, from 0 (unrelated) to 4
 * (equal except for accents, spaces and punctuation). The score is symmetric,
 * because either the short or the full form can be entered first.
 */
export function getNameSimilarity(name: string, otherName: string): number {
  return Math.max(
    ...[BASE_LETTERS, TRANSLITERATIONS].flatMap(replacements => {
      const words = getUnaccentedWords(name, replacements);
      const otherWords = getUnaccentedWords(otherName, replacements);
      return [
        scoreShortForm(words, otherWords),
        scoreShortForm(otherWords, words),
      ];
    }),
  );
}
