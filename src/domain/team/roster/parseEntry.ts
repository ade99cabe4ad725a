import { hasLetter, isCombiningMark } from '@domain/text';
import { NUMBER_SIGN } from '../playerLabel';
import { isAnnotation, isPositionCode } from './vocabulary';

/** One item of a list, or one cell of a table. */
export interface RosterEntry {
  name: string;
  /** A number that a sign, brackets or a position code mark as a shirt number. */
  shirtNumber: number | null;
  /** A bare number before the name: a shirt number or list numbering. */
  leadingNumber: number | null;
  /** A bare number after the name: a shirt number, an age or part of the name. */
  trailingNumber: number | null;
}

const SIGNED_NUMBERS = new RegExp(
  `(?:^|[ (]|(?=#))${NUMBER_SIGN}(?=\\d)`,
  'gi',
);
const BRACKETED_NUMBERS = /[([] ?#?(\d{1,3})[)\]]/g;
const BRACKETED_NOTES = /\([^()]*\)|\[[^[\]]*\]|<[^<>]*>/g;
// Matches in `7.Sam`, `07-Sam` and `7号`, but not in `19:00` or `1st`.
const ATTACHED_NUMBER =
  /^ ?(#?\d{1,3})(?:[.):/番号-]+(?![\d.):/-])|(?=[^ -~]))/;
const PICTOGRAPHS = /[©\u2190-\u2bff\u{1f000}-\u{1faff}]\ufe0f?/gu;
const NUMBER_TOKEN = /^#?(\d{1,3})[.):]?$/;
const ABBREVIATION = /(?:^|[ .])(?:[^ .]|[js]n?r)$/i;
const MAX_POSITION_CODE_LENGTH = 3;

export function parseShirtNumber(token = ''): number | null {
  const digits = NUMBER_TOKEN.exec(token)?.[1];
  return digits === undefined ? null : Number(digits);
}

function isNameToken(token: string): boolean {
  return hasLetter(token) && !/^\d|.@|:\/\//.test(token);
}

/** Removes decoration around a name, but not punctuation that belongs to it. */
function trimName(text: string): string {
  const characters = [...text];
  const isKept = characters.map(
    character =>
      hasLetter(character) ||
      isCombiningMark(character) ||
      /[\d'’]/.test(character),
  );
  const endIndex = isKept.lastIndexOf(true) + 1;
  const name = characters.slice(isKept.indexOf(true), endIndex).join('');
  const next = characters[endIndex] ?? '';
  const closesQuote = /["”]/.test(next) && name.split(/["“”]/).length === 2;
  return closesQuote || (next === '.' && ABBREVIATION.test(name))
    ? name + next
    : name;
}

/**
 * The name is the first run of words. It ends at a number, a dash, a pictograph
 * or an address, so no note, date or contact detail becomes part of it.
 */
export function parseEntry(text: string): RosterEntry {
  const tokens = text
    .replace(BRACKETED_NUMBERS, ' #$1 ')
    .replace(BRACKETED_NOTES, ' ')
    .replace(SIGNED_NUMBERS, ' #')
    .replace(ATTACHED_NUMBER, '$1 ')
    .replace(PICTOGRAPHS, ' - ')
    .split(/\s+/)
    .filter(token => token !== '' && !isAnnotation(token));

  // A position code, in any language, is a short word before number and name.
  const [code = '', number = '', ...rest] = tokens.filter(
    token => token !== '-',
  );
  if (
    code.length <= MAX_POSITION_CODE_LENGTH &&
    isNameToken(code) &&
    NUMBER_TOKEN.test(number) &&
    rest.some(isNameToken)
  ) {
    tokens.splice(
      0,
      tokens.indexOf(number) + 1,
      `#${parseShirtNumber(number)}`,
    );
  }

  const isName = [...tokens.map(isNameToken), false];
  const startIndex = isName.includes(true)
    ? isName.indexOf(true)
    : tokens.length;
  const endIndex = isName.indexOf(false, startIndex);
  const [before = [], after = []] = [
    tokens.slice(0, startIndex),
    tokens.slice(endIndex),
  ].map(part => part.filter(token => /\d/.test(token)));
  // Several groups of digits are a phone number or a date.
  const [leadingToken, trailingToken] = [before, after].map(part =>
    part.length === 1 ? part[0] : undefined,
  );
  const signedToken = [leadingToken, trailingToken].find(token =>
    token?.startsWith('#'),
  );
  const startsWithData =
    before.length > 0 && parseShirtNumber(leadingToken) === null;
  const readBareNumber = (token?: string): number | null =>
    token === signedToken || startsWithData ? null : parseShirtNumber(token);
  const words = tokens
    .slice(startIndex, endIndex)
    .filter(
      (word, index, { length }) =>
        !(
          before.length > 0 &&
          length > 1 &&
          index % (length - 1) === 0 &&
          isPositionCode(word)
        ),
    );
  return {
    name: startsWithData ? '' : trimName(words.join(' ')),
    shirtNumber: parseShirtNumber(signedToken),
    leadingNumber: readBareNumber(leadingToken),
    trailingNumber: readBareNumber(trailingToken),
  };
}
