import { hasLetter } from '@domain/text';
import { hasPlayerName, isRole, parseEntry } from '../entry';
import {
  DETAIL_WORDS,
  getWordKeys,
  hasOnlyWordsIn,
  hasWordIn,
  METADATA_WORDS,
  STAFF_WORDS,
} from '../vocabulary';

export interface LineContent {
  /** The parts of the line that can hold players. */
  sections: string[];
  labels: string[];
}

// Not the colon of a time or a URL.
const LABEL_COLON = /(?:(?<!\d):|:(?!\d\d))(?!\/\/)/;
// `7: Sam` is a numbered entry.
const NUMBER_COLONS = /((?:^|[,;|\t]) ?#?\d{1,3}) ?:(?!\d)/g;
const BRACKETS = /\([^()]*\)/g;
const THROUGH_LAST_SEPARATOR = /^.*(?:[,;|\t]|\. | [/-] )/;
const FINAL_SENTENCE = /[.!] (?<=[,;|\t].{2,80})([^,;:]{1,80})$/;
const TEXT_BEFORE_DASH = /^([^,:\d-]{1,60}) - (?=[^:,;|\t]*[,;|\t][^:]*$)/;

// Group 1 is a label without a colon.
const IMPLICIT_LABELS = [
  // `The team is Sam, Alex and Jo`
  /^([^,:]{1,60}) (?:is|are|have|will be|sind|sont|sono|zijn) (?=[^:,;|\t]*[,;|\t][^:]*$)/i,
  // `Lions 1. Sam 2. Alex`
  /^([^\d,:]{1,60}) (?=1[.)-]\D{1,60} 2[.)-])/,
  // `Sam, Alex. Subs Kim, Jo`
  /((?:^|\. )(?:subs|substitutes|bench)) (?=[^:-]{1,40}[,;|\t])/i,
];

// More names than this after `Coach:` are a message from the coach.
const MAX_STAFF_COUNT = 2;

function isTitleText(text: string): boolean {
  return parseEntry(text).kind === 'title';
}

/**
 * Returns whether `label` names a part of a squad, as `Defence` and `Subs` do.
 */
export function isSquadLabel(label: string): boolean {
  return isRole(label) || isTitleText(label);
}

/** Returns false for the label of staff, a match detail or absent players. */
export function canIntroducePlayers(label: string, itemCount: number): boolean {
  const words = getWordKeys(label);
  return hasWordIn(words, STAFF_WORDS)
    ? itemCount > MAX_STAFF_COUNT
    : !hasOnlyWordsIn(words, METADATA_WORDS, DETAIL_WORDS);
}

/** Returns `line` with a colon after each label, and after nothing else. */
function normalizeLabels(line: string): string {
  return IMPLICIT_LABELS.reduce(
    (text, pattern) => text.replace(pattern, '$1: '),
    line,
  )
    .replace(BRACKETS, bracket => bracket.replace(/:(?!\/)/g, ' '))
    .replace(NUMBER_COLONS, '$1. ')
    .replace(TEXT_BEFORE_DASH, (match, text: string) =>
      isTitleText(text) ? `${text}: ` : match,
    )
    .replace(FINAL_SENTENCE, (match, text: string) =>
      isTitleText(text) ? `; ${text}` : match,
    );
}

/**
 * Splits the text before a colon into earlier entries and the colon's label.
 */
function splitLabel(text: string, isLineStart: boolean): [string, string] {
  const entries = THROUGH_LAST_SEPARATOR.exec(text)?.[0] ?? '';
  const label = text.slice(entries.length).trim();
  // Where line breaks were lost, only a space precedes the label: `Kim Subs:`.
  const wordIndex = label.lastIndexOf(' ') + 1;
  const [name, lastWord] = [label.slice(0, wordIndex), label.slice(wordIndex)];
  const isAttached =
    name !== '' &&
    (entries === '' ? !isLineStart : isSquadLabel(lastWord)) &&
    hasPlayerName(parseEntry(name));
  return isAttached ? [entries + name, lastWord] : [entries, label];
}

/** In `Sam: 7` and `Alex: GK`, the text before the colon is the player. */
function isPlayerWithAttribute(item: string): boolean {
  const [key = '', value = ''] = item.split(LABEL_COLON);
  const isNumberList = /^(?: #?[1-9]\d?\b){3}/.test(value);
  return (
    (/\d/.test(value) || hasLetter(value)) &&
    !isNumberList &&
    hasPlayerName(parseEntry(key)) &&
    canIntroducePlayers(key, 1) &&
    !hasPlayerName(parseEntry(value))
  );
}

/**
 * Removes labels such as `Bench:` from `line`, and labels such as `Venue:`
 * together with their values.
 */
export function removeGroupLabels(line: string): LineContent {
  const text = normalizeLabels(line);
  const pieces = text.split(LABEL_COLON);
  if (
    pieces.length === 1 ||
    text
      .split(/[,;|]/)
      .every(item => item.trim() === '' || isPlayerWithAttribute(item))
  ) {
    return { sections: [text], labels: [] };
  }
  const sections: string[] = [];
  const labels: string[] = [];
  pieces.forEach((piece, index) => {
    const label = labels.at(-1) ?? '';
    const [section, nextLabel] =
      index === pieces.length - 1
        ? [piece, null]
        : splitLabel(piece, index === 0);
    if (
      canIntroducePlayers(
        label,
        section.split(/[,;]| and /i).filter(hasLetter).length,
      )
    ) {
      // The number of `1. Keeper: Sam` belongs to the entry.
      sections.push((/^\d{1,3} ?[.)-] /.exec(label)?.[0] ?? '') + section);
    }
    if (nextLabel !== null) {
      labels.push(nextLabel);
    }
  });
  return { sections, labels };
}
