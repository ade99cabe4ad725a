import { hasLetter, normalizeDigits, sanitizeText } from '@domain/text';
import { parseVerbatimLabel } from './verbatimLabel';
import {
  AMBIGUOUS_MONTHS,
  getWordKeys,
  hasOnlyWordsIn,
  MONTHS,
} from './vocabulary';

export interface RosterLine {
  /** The sanitized line as it was pasted. */
  source: string;
  /**
   * The line with ASCII digits and punctuation, and no chat prefix. Tabs are
   * kept, and a run of spaces is at most two long.
   */
  text: string;
  verbatimLabel: string | null;
}

const LINE_BREAK = /\r\r\n|\r\n|[\n\r\v\f\u0085\u2028\u2029]/;

const CHAT_PREFIXES = [
  // WhatsApp for iOS and the web: `[06/03/2027, 09:14] Coach: `
  /^\[[^\]]{0,30}\d[:.]\d\d[^\]]{0,30}\](?:[^:]{1,50}:)?/,
  // WhatsApp for Android: `06/03/2027, 09:14 - Coach: `, or a system message.
  /^\d{1,4}[./-]\d\d?[./-]\d{1,4}\D{1,8}\d\d?[:.]\d\d[^-,;\t]{0,12} - [^:]*:?/,
  // Telegram, on a line of its own: `Coach, [06.03.2027 09:14]`
  /^[^[]{1,50}\[[^\]]{0,30}\d:\d\d[^\]]{0,30}\]:?$/,
  // LINE: time and sender, each followed by a tab.
  /^\d\d?:\d\d\t[^\t]{1,50}\t/,
];

/**
 * Reduces `March 4, 2015` to its year, so that no `March 4` becomes a player.
 */
function reduceDateToYear(date: string): string {
  return hasOnlyWordsIn(getWordKeys(date).slice(0, 1), MONTHS, AMBIGUOUS_MONTHS)
    ? date.slice(-4)
    : date;
}

const REPLACEMENTS: readonly [RegExp, (match: string) => string][] = [
  [/[\uff01-\uff5e]/g, fullWidthForm => fullWidthForm.normalize('NFKC')],
  // Chinese lists put an enumeration comma after the number of an item.
  [/(?:^|\s)\d\d?、(?!\d)/g, marker => `${marker.slice(0, -1)}. `],
  [/[、､،]/g, () => ','],
  [/\b[a-z]{3,9}\.? \d\d?(?:st|nd|rd|th)?, ?\d{4}\b/gi, reduceDateToYear],
  // HTML tags, and chat notices such as `<Media omitted>`.
  [/<[^<>@,;\t]*>|&nbsp;/g, () => ' '],
  [/[؛。]/g, () => ';'],
  [/[–—―−]/g, () => '-'],
  [/(?:\d\ufe0f?\u20e3){1,3}/g, keycaps => ` ${keycaps.replace(/\D/g, '')}. `],
  [/🔟/g, () => ' 10. '],
  [/[①-⑳]/g, circledNumber => ` ${circledNumber.normalize('NFKC')}. `],
  // Lenticular brackets enclose a heading.
  [/【[^【】]*】/g, heading => `${heading.slice(1, -1)}:`],
  [/[^\S\t ]|[\u2800\u3164]/g, () => ' '],
  [/ {3,}/g, () => '  '],
  [/^ +| +$/g, () => ''],
];

function normalizeLine(line: string): string {
  const text = REPLACEMENTS.reduce(
    (result, [pattern, getReplacement]) =>
      result.replace(pattern, getReplacement),
    normalizeDigits(line.split('\t').map(sanitizeText).join('\t')),
  );
  const prefix = CHAT_PREFIXES.find(pattern => pattern.test(text.trimStart()));
  return prefix === undefined
    ? text
    : text.trimStart().replace(prefix, '').replace(/^ +/, '');
}

/** Splits `text` at every kind of line break. Blank lines are kept. */
export function splitLines(text: string): RosterLine[] {
  return text.split(LINE_BREAK).map(line => {
    const source = sanitizeText(line);
    return {
      source,
      text: source === '' ? '' : normalizeLine(line),
      verbatimLabel: parseVerbatimLabel(source),
    };
  });
}

/**
 * Returns `text` without empty cells at its ends, or nothing if it has no word.
 */
export function getExcludedLines(text: string): string[] {
  const content = /[^\s,;|](?:.*[^\s,;|])?/.exec(text)?.[0] ?? '';
  return hasLetter(content) ? [content.replace(/\s+/g, ' ')] : [];
}
