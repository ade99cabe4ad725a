import { hasLetter } from '@domain/text';
import type { RosterEntry } from '../entry';
import { createEntry, isRole, parseEntry } from '../entry';
import type { RosterLine } from '../lines';
import { isSquadLabel, removeGroupLabels } from './groupLabels';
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
  /** Whether symbols enclose the line, or a horizontal rule underlines it. */
  isEmphasized: boolean;
  /** The text before each colon that introduces entries. */
  labels: string[];
  /** Whether a blank line or a horizontal rule is directly above. */
  startsParagraph: boolean;
  endsParagraph: boolean;
  groups: EntryGroup[];
  entries: RosterEntry[];
}

const CONTENT_START = /[\d"“'([#]/;
const LETTER_MARKER = /^(?:[a-z]\)|o\t)/i;
// Between a line's number and its name, a separator does not start an entry.
const NUMBER_WITH_SEPARATOR = /^(#?\d{1,3})[.)]? ?[\t•·/|] ?(?=[^\d\s#])/;
const PRICES =
  /(?:\bR)?[$£¥€₺₽] ?\d{1,6}(?:[.,]\d\d)?|\b\d{1,6}(?:[.,]\d\d)? ?[$£¥€₺₽]/gi;
const SLASHED_WORDS = /\b([a-z]{1,12})(?:\/[a-z]{1,12}){1,3}\b/gi;
const HORIZONTAL_RULE = /^\s*[-=_~─━═]{3}/;
const FINAL_SEPARATOR = /[,;|\t]$/;
const QUOTED_ENTRY = /^["“]([^"“”]*)["”]$/;
const NAME_SUFFIX = /^(?:[^\d\s]\.|(?:jr|sr|jnr|snr|ii|iii)\.?)$/i;
const FINAL_FULL_STOP = /(?<!(?:^|[ .,])(?:[^\d .]|jr|sr|jnr|snr))\.$/i;

function splitBullet(text: string): {
  bullet: string;
  content: string;
  isEmphasized: boolean;
} {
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
  const isEmphasized =
    symbol !== '' && content.replace(/\ufe0f$/, '').endsWith(symbol);
  return { bullet: isEmphasized ? '' : symbol, content, isEmphasized };
}

/**
 * Splits `text` at commas, except those of `Smith, J.` and `Remy Vale, Jr.`.
 */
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
  isContinuation: boolean,
): Omit<ListLine, 'startsParagraph' | 'endsParagraph'> {
  if (verbatimLabel !== null) {
    const entries = [createEntry({ name: verbatimLabel, isVerbatim: true })];
    return {
      source,
      text: '',
      bullet: '',
      isEmphasized: false,
      labels: [],
      groups: [{ text: '', entries }],
      entries,
    };
  }
  const { bullet, content, isEmphasized } = splitBullet(
    text.replace(PRICES, ''),
  );
  const { sections, labels } = removeGroupLabels(
    content
      .replace(NUMBER_WITH_SEPARATOR, '$1. ')
      // `CB/RB` is one player's roles, whereas `Sam/Alex` is two players.
      .replace(SLASHED_WORDS, (words, firstWord: string) =>
        isRole(words) ? firstWord : words,
      )
      .replace(/ +/g, ' '),
  );
  const groups = sections
    .flatMap(section => splitAt(section, GROUP_SEPARATOR))
    .map((groupText, index, { length }) =>
      parseGroup(
        groupText,
        labels.length > 0 ||
          (index === length - 1 && (isContinuation || index > 0)),
      ),
    );
  return {
    source,
    text,
    bullet,
    isEmphasized,
    labels,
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
    const previousLine = listLines.at(-1);
    if (hasContent) {
      const isContinuation =
        FINAL_SEPARATOR.test(previousLine?.text ?? '') &&
        !FINAL_SEPARATOR.test(line.text);
      listLines.push({
        ...parseListLine(line, isContinuation),
        startsParagraph,
        endsParagraph: true,
      });
      if (previousLine !== undefined) {
        previousLine.endsParagraph = startsParagraph;
      }
    } else if (
      previousLine?.startsParagraph &&
      !startsParagraph &&
      HORIZONTAL_RULE.test(line.text)
    ) {
      previousLine.isEmphasized = true;
    }
    // A blank line does not separate a heading from what its colon introduces.
    startsParagraph = !hasContent && !previousLine?.text.endsWith(':');
  }
  return listLines;
}

export function getPlayerEntries(line: ListLine): RosterEntry[] {
  return line.entries.filter(({ kind }) => kind === 'player');
}

/**
 * Returns whether a quote, a number sign or a role shows that `line` has a
 * player.
 */
export function hasExplicitPlayer(line: ListLine): boolean {
  return (
    line.entries.some(
      entry => entry.isVerbatim || entry.shirtNumber !== null,
    ) ||
    line.labels.some(isSquadLabel) ||
    isRole(/\([^()]*\)/.exec(line.text)?.[0] ?? '')
  );
}
