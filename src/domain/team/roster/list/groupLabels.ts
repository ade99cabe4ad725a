import { hasLetter } from '@domain/text';
import { hasPlayerName, isRole, parseEntry } from '../entry';
import {
  DETAIL_WORDS,
  getWordKeys,
  hasOnlyWordsIn,
  hasWordIn,
  isTitle,
  METADATA_WORDS,
  STAFF_WORDS,
} from '../vocabulary';

export interface LineContent {
  /** The parts of the line that can hold players. */
  sections: string[];
  hasLabel: boolean;
}

// Not the colon of a time or a URL.
const LABEL_COLON = /(?:(?<!\d):|:(?!\d\d))(?!\/\/)/;
// `7: Sam` is a numbered entry.
const NUMBER_COLONS = /((?:^|[,;|\t]) ?#?\d{1,3}) ?:(?!\d)/g;
const BRACKETS = /\([^()]*\)/g;
const THROUGH_LAST_SEPARATOR = /^.*(?:[,;|\t]|\. | [/-] )/;
// The verb of `The team is Sam, Alex and Jo` has the function of a colon.
const INTRODUCTORY_VERB =
  /^([^,:]{1,60}) (?:is|are|have|will be|sind|sont|sono|zijn) (?=[^:]*,[^:,]*$)/i;
// More names than this after `Coach:` are a message from the coach.
const MAX_STAFF_COUNT = 2;

/** Splits the text before a colon into earlier entries and the colon's label. */
function splitLabel(text: string, isLineStart: boolean): [string, string] {
  const entries = THROUGH_LAST_SEPARATOR.exec(text)?.[0] ?? '';
  const label = text.slice(entries.length).trim();
  // Where line breaks were lost, only a space precedes the label: `Kim Subs:`.
  const wordIndex = label.lastIndexOf(' ') + 1;
  const [name, lastWord] = [label.slice(0, wordIndex), label.slice(wordIndex)];
  const isAttached =
    (!isLineStart || entries !== '') &&
    hasPlayerName(parseEntry(name)) &&
    (entries === '' ||
      isRole(lastWord) ||
      isTitle(lastWord, getWordKeys(lastWord)));
  return isAttached ? [entries + name, lastWord] : [entries, label];
}

function isPlayerSection(label: string, section: string): boolean {
  const words = getWordKeys(label);
  if (hasWordIn(words, STAFF_WORDS)) {
    return (
      section.split(/[,;]| and /i).filter(hasLetter).length > MAX_STAFF_COUNT
    );
  }
  return !hasOnlyWordsIn(words, METADATA_WORDS, DETAIL_WORDS);
}

/**
 * Removes labels such as `Bench:` from `line`, and labels such as `Venue:`
 * together with their values.
 */
export function removeGroupLabels(line: string): LineContent {
  const text = line
    .replace(BRACKETS, bracket => bracket.replace(/:(?!\/)/g, ' '))
    .replace(NUMBER_COLONS, '$1. ')
    .replace(INTRODUCTORY_VERB, '$1: ');
  const pieces = text.split(LABEL_COLON);
  // In `Sam: 7, Alex: GK`, the text before each colon is the player.
  const hasLabel =
    pieces.length > 1 &&
    !text
      .split(/[,;|]/)
      .filter(item => item.trim() !== '')
      .every(item => {
        const [key = '', value = ''] = item.split(LABEL_COLON);
        return /\d/.test(value) || hasLetter(value)
          ? hasPlayerName(parseEntry(key)) &&
              !hasPlayerName(parseEntry(value)) &&
              !/^(?: #?\d\d?){3}/.test(value)
          : false;
      });
  if (!hasLabel) {
    return { sections: [text], hasLabel };
  }
  const sections: string[] = [];
  let label = '';
  pieces.forEach((piece, index) => {
    const [section, nextLabel] =
      index === pieces.length - 1
        ? [piece, '']
        : splitLabel(piece, index === 0);
    if (isPlayerSection(label, section)) {
      // The number of `1. Keeper: Sam` belongs to the entry.
      sections.push((/^\d{1,3} ?[.)-] /.exec(label)?.[0] ?? '') + section);
    }
    label = nextLabel;
  });
  return { sections, hasLabel };
}
