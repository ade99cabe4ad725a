import { hasLetter } from '@domain/text';
import { NUMBER_SIGN } from '../playerLabel';
import { getColumnType } from './columnType';
import { removeDetailWord, trimName } from './trimName';
import {
  AMBIGUOUS_MONTHS,
  AMBIGUOUS_ROLES,
  DETAIL_WORDS,
  getWordKeys,
  hasOnlyWordsIn,
  hasWordIn,
  isTitle,
  MONTHS,
  ROLE_WORDS,
  STAFF_WORDS,
} from './vocabulary';

/** One item of a list, or one cell of a table. */
export interface RosterEntry {
  /** An `attribute` is a role, an age, a date, contact details or nothing. */
  kind: 'player' | 'title' | 'attribute';
  text: string;
  name: string;
  /** A number that a number sign or a position code marks as a shirt number. */
  shirtNumber: number | null;
  /** A number before the name: a shirt number or list numbering. */
  leadingNumber: number | null;
  /** A number after the name: a shirt number, an age or a suffix. */
  trailingNumber: number | null;
  /** What can tell equal names apart, as in `Sam 2` and `Sam (tall)`. */
  suffix: string;
  /** Whether `name` is a complete label that no rule may change. */
  isVerbatim: boolean;
}

const SIGNED_NUMBERS = new RegExp(`(^|[ (]|(?=#))${NUMBER_SIGN}(?=\\d)`, 'gi');
// Matches in `7.Sam`, `7Sam` and `7番`, but not in `19:00`, `19h` or `1st`.
const ATTACHED_LEADING_NUMBER =
  /(^| )(#?\d{1,3})(?:[.):ºª°番号號번-]+(?![\d.):-])|(?=[a-z]{3}|[a-z]{0,2}[^ -~]))/gi;
const ATTACHED_TRAILING_NUMBER = /([^ -~]|[a-z](?=\d{3}|-\d))(-?)(?=\d)/gi;
const NOTES = /\([^()\d]*\)/g;
const PICTOGRAPHS = /[©®\u2190-\u2bff\u{1f000}-\u{1faff}]/gu;
// Captures brackets, tokens that start with a digit, e-mail addresses and URLs.
const PART_BOUNDARY =
  /(\([^()]*\)|(?:^| )(?:[^ @]+@\S+|(?:https?:|www\.)\S+|[#+@*]?\d[^ (]*))| -+(?= )|-(?= )|[:=]/i;
const NUMBER_PART = /^\(? ?(#?)(\d{1,3})[番号號번]?[ .)]*$/;
const DATA_PART = /^[(#+@*]?\d|^\(.*\)$|\d{3}|\S@|^(?:https?:|www\.)/i;

const YEAR = /\b(?:19|20)\d\d\b/;

export function createEntry(fields: Partial<RosterEntry>): RosterEntry {
  return {
    kind: 'player',
    text: '',
    name: '',
    shirtNumber: null,
    leadingNumber: null,
    trailingNumber: null,
    suffix: '',
    isVerbatim: false,
    ...fields,
  };
}

export function isRole(text: string): boolean {
  return hasOnlyWordsIn(getWordKeys(text), ROLE_WORDS, AMBIGUOUS_ROLES);
}

/** Returns whether `entry` has a name that cannot be a position code. */
export function hasPlayerName(entry: RosterEntry): boolean {
  return entry.kind === 'player' && entry.name !== '' && !isRole(entry.name);
}

/**
 * Splits `text` into numbers, other data, and the runs of words between them.
 */
function splitParts(text: string): string[] {
  return text
    .replace(NOTES, ' ')
    .replace(/\*\*/g, '')
    .replace(/^[a-z]{2,3}(?=\d)/i, code => (isRole(code) ? `${code} ` : code))
    .replace(PICTOGRAPHS, ' : ')
    .replace(/\S+/g, token =>
      token.includes('@')
        ? token
        : token.replace(ATTACHED_TRAILING_NUMBER, '$1$2 '),
    )
    .replace(SIGNED_NUMBERS, '$1 #')
    .replace(ATTACHED_LEADING_NUMBER, '$1$2 ')
    .replace(/:(?=[+\d])/g, (colon, index: number, source: string) =>
      /\d/.test(source.charAt(index - 1)) ? colon : ': ',
    )
    .replace(/\s+/g, ' ')
    .split(PART_BOUNDARY)
    .map((part: string | undefined) => part?.trim() ?? '')
    .filter(part => /\d/.test(part) || hasLetter(part));
}

function parseNumberPart(part: string | undefined): number | null {
  const digits = NUMBER_PART.exec(part ?? '')?.[2];
  return digits === undefined ? null : Number(digits);
}

function findNamePart(parts: readonly string[]): string | undefined {
  const wordParts = parts.filter(part => !DATA_PART.test(part));
  // Position codes of any language have the form of `GK 13 Sam Lee`.
  const [code = '', number = ''] = parts;
  const hasPositionCode =
    /^(?:[A-Z]{1,3}|[a-z]{1,2})$/.test(code) && NUMBER_PART.test(number);
  const namePart = wordParts
    .slice(hasPositionCode ? 1 : 0)
    .find(
      part =>
        !hasOnlyWordsIn(
          getWordKeys(part),
          ROLE_WORDS,
          AMBIGUOUS_ROLES,
          DETAIL_WORDS,
        ),
    );
  return namePart ?? wordParts[0];
}

function getEntryKind(name: string, text: string): RosterEntry['kind'] {
  const words = getWordKeys(name);
  const hasDigit = /\d/.test(text);
  const isDate = YEAR.test(text)
    ? hasOnlyWordsIn(words, MONTHS, AMBIGUOUS_MONTHS)
    : hasDigit && hasOnlyWordsIn(words, MONTHS);
  if (
    name === '' ||
    isDate ||
    hasOnlyWordsIn(words, DETAIL_WORDS) ||
    (hasWordIn(words, ROLE_WORDS) && isRole(name))
  ) {
    return 'attribute';
  }
  // Headers and staff roles of two letters (`Ad`, `DT`) are also names.
  const isLongWord = name.length > 2;
  const isHeader =
    !hasDigit &&
    (getColumnType(words) !== null ||
      words.every(word => getColumnType([word]) !== null));
  return (isLongWord && (isHeader || hasWordIn(words, STAFF_WORDS))) ||
    isTitle(text.replace(/\([^()]*\)/g, ''), words)
    ? 'title'
    : 'player';
}

/**
 * The name is the first run of words that is not a role. It ends at a number, a
 * dash, a pictograph or an address, so no age, date or contact detail is in it.
 */
export function parseEntry(entryText: string): RosterEntry {
  const text = entryText.replace(/\[/g, '(').replace(/\]/g, ')').trim();
  const parts = splitParts(text);
  const namePart = findNamePart(parts);
  const nameIndex =
    namePart === undefined ? parts.length : parts.indexOf(namePart);
  const partsBefore = parts.slice(0, nameIndex);
  const partsAfter = parts.slice(nameIndex + 1);
  const dataBefore = partsBefore.filter(part => DATA_PART.test(part));
  const dataAfter = partsAfter.filter(part => DATA_PART.test(part));
  const leadingNumber = parseNumberPart(dataBefore[0]);

  // A name can follow list numbering and a shirt number, but no other data.
  const maxNumberCount = namePart === undefined ? 1 : 2;
  if (
    parts.length === 0 ||
    dataBefore.length > maxNumberCount ||
    !dataBefore.every(part => NUMBER_PART.test(part))
  ) {
    return createEntry({ kind: 'attribute', text, leadingNumber });
  }
  const signedNumber = parseNumberPart(
    parts.find(part => NUMBER_PART.exec(part)?.[1] === '#'),
  );
  if (namePart === undefined) {
    return createEntry({ text, shirtNumber: signedNumber, leadingNumber });
  }

  const fullName = trimName(namePart);
  const name = dataAfter.length > 0 ? removeDetailWord(fullName) : fullName;
  const hasDetail =
    name !== fullName ||
    partsAfter.some(part => !DATA_PART.test(part) && !isRole(part));
  const trailingNumber =
    dataAfter[0]?.startsWith('(') || (dataAfter.length === 1 && !hasDetail)
      ? parseNumberPart(dataAfter[0])
      : null;
  const hasPositionCode = partsBefore.length > dataBefore.length;
  const note = text
    .match(NOTES)
    ?.find(match => !isRole(match) && !/[@:]|www/i.test(match));
  return createEntry({
    kind:
      signedNumber !== null && partsBefore.length > 0
        ? 'player'
        : getEntryKind(name, text),
    text,
    name,
    shirtNumber:
      signedNumber ??
      parseNumberPart(dataBefore[1]) ??
      (hasPositionCode ? leadingNumber : null),
    leadingNumber,
    trailingNumber,
    suffix:
      trailingNumber !== null && text.endsWith(`${name} ${dataAfter[0]}`)
        ? (dataAfter[0] ?? '')
        : (note ?? ''),
  });
}
