import { hasLetter, normalizeDigits, sanitizeText } from '@domain/text';

export interface RosterLine {
  /** The sanitized line as it was pasted. */
  source: string;
  /** The line with ASCII digits and punctuation, and no chat prefix. */
  text: string;
}

const LINE_BREAK = /\r{0,2}\n|[\r\v\f\u0085\u2028\u2029]/;

// A timestamp, in brackets or before a dash, and then the sender.
const CHAT_PREFIX =
  /^\s?(?:\[[^\]]{0,30}\d[:.]\d\d[^\]]{0,30}\]|[\d./-]{6,10}\D{1,3}\d\d?[:.]\d\d[^-,;\t]{0,12} - )(?:[^:]{1,50}:)?/;

const MONTH =
  '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?:r?uary|ch|il|e|y|ust|t|t?ember|ober)?';
// These have a word and a small number, as a player has, so they are rewritten
// as a numeric date, which no rule takes for a name or a shirt number.
const DATES_AND_AGES = new RegExp(
  `\\b(?:(?:\\d\\d? ${MONTH}|${MONTH} \\d\\d?,) \\d{4}|b\\. \\d+[./-]\\d+|aged? \\d\\d?|\\d\\d? ?(?:years|yrs))\\b`,
  'gi',
);

const REPLACEMENTS: [RegExp, (match: string) => string][] = [
  [/[\uff01-\uff5e]/g, fullWidthForm => fullWidthForm.normalize('NFKC')],
  [/(?:^|\s)\d\d?、(?!\d)/g, marker => marker.replace('、', '.')],
  [/،/g, () => ','],
  [/[؛。、､]/g, () => ';'],
  [/】/g, () => ':'],
  [/[–—―−]/g, () => '-'],
  [/(?:\d\ufe0f?\u20e3){1,3}/g, keycaps => ` ${keycaps.replace(/\D/g, '')}. `],
  [/[①-⑳]/g, circledNumber => ` ${circledNumber.normalize('NFKC')}. `],
  [/🔟/g, () => ' 10. '],
  [/(?:[^\S\t]|[\u2800\u3164])+/g, () => ' '],
  [CHAT_PREFIX, () => ''],
  [DATES_AND_AGES, () => '0/0'],
];

/** Splits `text` at every kind of line break. Blank lines and tabs are kept. */
export function splitLines(text: string): RosterLine[] {
  return text.split(LINE_BREAK).map(line => ({
    source: sanitizeText(line),
    text: REPLACEMENTS.reduce(
      (result, [pattern, getReplacement]) =>
        result.replace(pattern, getReplacement),
      normalizeDigits(line.split('\t').map(sanitizeText).join('\t')),
    ),
  }));
}

/** Returns those of `lines` that have words, without empty cells at their ends. */
export function formatExcludedLines(
  lines: Pick<RosterLine, 'source'>[],
): string[] {
  return lines
    .map(({ source }) => /[^\s,;|](?:.*[^\s,;|])?/.exec(source)?.[0] ?? '')
    .filter(hasLetter);
}
