import { countCharacters, getNameKey, sanitizeText } from '../text';
import { MAX_PLAYER_NAME_LENGTH } from './players';

export const MAX_ROSTER_SIZE = 30;

const LINE_BREAK = /[\n\r\v\f\u0085\u2028\u2029]/;
const SEPARATORS = ',;\\t，；、،';
// A double-quoted entry, as a spreadsheet writes it, can contain a separator.
const LIST_ENTRY = new RegExp(
  ` *"[^"]*" *(?=[${SEPARATORS}]|$)|[^${SEPARATORS}]+`,
  'g',
);
const OUTER_SEPARATORS = new RegExp(
  `^[\\s${SEPARATORS}]+|[\\s${SEPARATORS}]+$`,
  'g',
);
// One separator is allowed, for `Smith, J.`.
const SEVERAL_NAMES = new RegExp(`[${SEPARATORS}].*[${SEPARATORS}]`);
const LIST_BULLET = /^[-–*•]\s+/;
const OUTER_QUOTES = /^["“]([^"“”]*)["”]$/;

function cleanEntry(entry: string): string {
  return sanitizeText(entry)
    .replace(OUTER_SEPARATORS, '')
    .replace(LIST_BULLET, '')
    .replace(OUTER_QUOTES, '$1')
    .trim();
}

/**
 * Splits typed or pasted `text` into names. Several lines are one name a line,
 * so `Smith, J.` stays whole. A single line is split at its separators.
 */
export function parseRoster(text: string): string[] {
  const lines = text.split(LINE_BREAK).filter(line => cleanEntry(line) !== '');
  const entries = lines.length > 1 ? lines : lines[0]?.match(LIST_ENTRY);
  return (entries ?? []).map(cleanEntry).filter(name => name !== '');
}

/** Returns a message that names the first unacceptable entry, or null. */
export function findRosterError(names: readonly string[]): string | null {
  const keys = new Set<string>();
  for (const name of names) {
    if (SEVERAL_NAMES.test(name)) {
      return `“${name}” looks like several names. Put each name on its own line, or all of them on one line.`;
    }
    if (countCharacters(name) > MAX_PLAYER_NAME_LENGTH) {
      return `“${name}” is longer than ${MAX_PLAYER_NAME_LENGTH} characters. Shorten it, or put each name on its own line.`;
    }
    const key = getNameKey(name);
    if (keys.has(key)) {
      return `“${name}” is listed twice. Add a number or an initial to tell two players apart.`;
    }
    if (keys.size === MAX_ROSTER_SIZE) {
      return `A roster holds ${MAX_ROSTER_SIZE} names and this one has ${names.length}. “${name}” is the first that does not fit.`;
    }
    keys.add(key);
  }
  return null;
}
