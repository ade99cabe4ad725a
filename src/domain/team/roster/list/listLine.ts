import { hasLetter } from '@domain/text';
import type { RosterEntry } from '../entry';
import { createEntry, parseEntry } from '../entry';
import type { RosterLine } from '../lines';
import { removeGroupLabels } from './groupLabels';
import {
  ENTRY_SEPARATOR,
  GROUP_SEPARATOR,
  splitAt,
  splitEntries,
} from './splitEntries';

/** The text between two semicolons, tabs or line breaks. */
export interface EntryGroup {
  text: string;
  entries: RosterEntry[];
}

/** A line that has a letter or a digit. */
export interface ListLine {
  source: string;
  text: string;
  /** The first symbol before the content, or an empty string. */
  bullet: string;
  hasLabel: boolean;
  /** Whether a blank line or a horizontal rule is directly above. */
  startsParagraph: boolean;
  groups: EntryGroup[];
  entries: RosterEntry[];
}

const CONTENT_START = /[\d"“'([#]/;
const LETTER_MARKER = /^(?:[a-z]\)|o\t)/i;
// Word processors put a tab after the number of a list item.
const NUMBER_MARKER_TAB = /^(\d{1,3}[.)])\t/;
const QUOTED_ENTRY = /^["“]([^"“”]*)["”]$/;
const NAME_SUFFIX = /^(?:[^\d\s]\.|(?:jr|sr|jnr|snr|ii|iii)\.?)$/i;
const FINAL_FULL_STOP = /(?<!(?:^|[ .,])(?:[^\d .]|jr|sr|jnr|snr))\.$/i;

function splitBullet(text: string): { bullet: string; content: string } {
  const characters = Array.from(text.trim().replace(LETTER_MARKER, '- '));
  const contentIndex = characters.findIndex(
    (character, index) =>
      hasLetter(character) ||
      CONTENT_START.test(character) ||
      // The plus sign of a phone number.
      /^\+\d/.test(character + characters[index + 1]),
  );
  const symbol = contentIndex > 0 ? (characters[0] ?? '') : '';
  const content = characters.slice(contentIndex).join('');
  // A symbol on both sides is emphasis, as in `*Subs*`.
  const isEmphasis = content.replace(/\ufe0f$/, '').endsWith(symbol);
  return { bullet: isEmphasis ? '' : symbol, content };
}

/** Splits `text` at commas, except those of `Smith, J.` and `Remy Vale, Jr.`. */
function splitItems(text: string): string[] {
  const items: string[][] = [];
  for (const piece of splitAt(text, ENTRY_SEPARATOR)) {
    const item = items.at(-1);
    if (
      item?.length === 1 &&
      item.join('').length > 1 &&
      NAME_SUFFIX.test(piece)
    ) {
      item.push(piece);
    } else {
      items.push([piece]);
    }
  }
  return items.map(item => item.join(', '));
}

function parseGroup(text: string, isInSentence: boolean): EntryGroup {
  const items = splitItems(text);
  const isEnumeration = isInSentence || items.length > 1;
  const entries = splitEntries(items, isEnumeration).map(
    (piece, _, { length }) =>
      parseEntry(
        (isEnumeration || length > 1
          ? piece.replace(FINAL_FULL_STOP, '')
          : piece
        ).replace(QUOTED_ENTRY, '$1'),
      ),
  );
  return { text, entries };
}

function parseListLine(
  { source, text, verbatimLabel }: RosterLine,
  startsParagraph: boolean,
  isContinuation: boolean,
): ListLine {
  if (verbatimLabel !== null) {
    const entries = [createEntry({ name: verbatimLabel, isVerbatim: true })];
    return {
      source,
      text: '',
      bullet: '',
      hasLabel: false,
      startsParagraph,
      groups: [{ text: '', entries }],
      entries,
    };
  }
  const { bullet, content } = splitBullet(text);
  const { sections, hasLabel } = removeGroupLabels(
    content.replace(NUMBER_MARKER_TAB, '$1 ').replace(/ +/g, ' '),
  );
  const groups = sections
    .flatMap(section => splitAt(section, GROUP_SEPARATOR))
    .map((groupText, index, { length }) =>
      parseGroup(
        groupText,
        hasLabel || (index === length - 1 && (isContinuation || index > 0)),
      ),
    );
  return {
    source,
    text,
    bullet,
    hasLabel,
    startsParagraph,
    groups,
    entries: groups.flatMap(group => group.entries),
  };
}

/** Parses each line on its own, and drops blank lines and horizontal rules. */
export function parseListLines(lines: readonly RosterLine[]): ListLine[] {
  const listLines: ListLine[] = [];
  let startsParagraph = true;
  for (const line of lines) {
    const hasContent =
      line.verbatimLabel !== null ||
      hasLetter(line.text) ||
      /\d/.test(line.text);
    if (hasContent) {
      const isContinuation =
        listLines.at(-1)?.text.endsWith(',') === true &&
        !line.text.endsWith(',');
      listLines.push(parseListLine(line, startsParagraph, isContinuation));
    }
    startsParagraph = !hasContent;
  }
  return listLines;
}
