import { hasLetter } from '@domain/text';
import type { RosterLine } from './lines';
import { parseEntry } from './parseEntry';
import type { RosterEntry } from './parseEntry';
import { parseVerbatimLabel } from './verbatimLabel';
import { isStaffRole } from './vocabulary';

export interface ListLine extends RosterLine {
  entries: RosterEntry[];
  hasBullet: boolean;
  /** True for a quoted label, which no rule may change or exclude. */
  isVerbatim: boolean;
}

const BULLET =
  /^\s*(?:[-*+>]\s|[-•·・‣\u2190-\u2bff\u{1f000}-\u{1faff}]|[a-z]\) )/iu;
const SENTENCE_ENDS = /([^\s\d.]{4})\. /g;
// A quoted or bracketed span, or else a separator, which is group 1. A comma
// before initials, as in `Lee, S.`, is not a separator.
const SEPARATORS =
  /"[^"]{0,80}"|\([^()]*\)|([;\t|]| \/ |,(?! ?(?:[a-z]\.|jr\.?){1,3}(?:$|[,;])))/gi;
const CONJUNCTIONS = /(?:^| )(?:and|&)(?: |$)/gi;
// These can also be part of a name, so they count only at the end of a list.
const FINAL_CONJUNCTION =
  /([\n:][^\n]{1,60}) (?:y|e|et|en|und|ve|и) (?=[^\n]{1,60}$)/i;
// The last colon that is not inside a time of day.
const GROUP_LABEL = /^(.{1,60}):(?!\d\d\b)(.*)$/;

/** Splits `1. Sam 2. Kim`, `Sam 4 Kim 9` and `1 4 5` at their numbers. */
function splitAtNumbers(text: string): string[] {
  if (/^#?\d\d?(?:(?: #?\d\d?)+|(?:[/-]\d\d?){3,})\.?$/.test(text)) {
    return text.split(/[ /-]/);
  }
  if (/^#?\d{1,3}(?:[.)-](?!\d)| )/.test(text)) {
    return text.split(/ (?=#?\d{1,3}(?:[.)-]+ ?| )[^\s\d-])/);
  }
  return / #?\d\d?$/.test(text)
    ? text.replace(/( #?\d\d?) (?=[^\s\d-])/g, '$1\n').split('\n')
    : text.split(/ (?=\d\d?[.)] ?[^\s\d])/);
}

/** Reads `text` without a label before its players, as in `Subs: Kim`. */
function readPart(text: string, isLastPart: boolean): RosterEntry[] {
  const [, label = '', value = ''] = GROUP_LABEL.exec(text) ?? [];
  const entries = splitAtNumbers(value.trim()).map(parseEntry);
  // In `Sam: 7` and `7: Sam`, the colon joins a name and its number.
  if (
    !hasLetter(label) ||
    !(entries.length > 1 || entries[0]?.name || !/[\d@]/.test(value))
  ) {
    return splitAtNumbers(text.trim()).map(parseEntry);
  }
  return isLastPart && isStaffRole(label) ? [] : entries;
}

function readEntries(text: string, splitsAtComma: boolean): RosterEntry[] {
  const separated = text
    .replace(SENTENCE_ENDS, '$1;')
    .replace(SEPARATORS, (span, separator?: string) =>
      separator && (splitsAtComma || separator !== ',') ? '\n' : span,
    )
    .trim()
    .replace(FINAL_CONJUNCTION, '$1\n')
    .replace(CONJUNCTIONS, '\n');
  // Among several names a dash divides groups. After one, it starts a note.
  const parts = separated.split(
    separated.includes('\n') && !/\d/.test(text) ? /\n| - / : '\n',
  );
  return parts
    .flatMap((part, index) => readPart(part, index === parts.length - 1))
    .filter(entry => entry.name !== '' || isNumbered(entry));
}

export function readListLine(
  line: RosterLine,
  splitsAtComma: boolean,
): ListLine {
  const verbatimLabel = parseVerbatimLabel(line.source);
  const entries =
    verbatimLabel === null
      ? readEntries(line.text.replace(BULLET, ''), splitsAtComma)
      : [{ ...parseEntry(''), name: verbatimLabel }];
  return {
    ...line,
    entries,
    hasBullet: BULLET.test(line.text),
    isVerbatim: verbatimLabel !== null,
  };
}

export function isNumbered(entry: RosterEntry): boolean {
  return (entry.shirtNumber ?? entry.leadingNumber) !== null;
}
