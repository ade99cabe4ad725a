import {
  countCharacters,
  getNameKey,
  isolateText,
  truncateText,
} from '@domain/text';
import {
  formatPlayerLabel,
  MAX_PLAYER_LABEL_LENGTH,
  parsePlayerLabel,
} from '../playerLabel';

export const MAX_ROSTER_SIZE = 30;

/** In UTF-16 code units, so that the check takes constant time. */
export const MAX_ROSTER_TEXT_LENGTH = 100_000;

function quoteLabel(label: string): string {
  return `“${isolateText(truncateText(label, MAX_PLAYER_LABEL_LENGTH))}”`;
}

/** Returns a message if `text` is too long to pass to parseRoster, or null. */
export function findRosterTextError(text: string): string | null {
  return text.length > MAX_ROSTER_TEXT_LENGTH
    ? 'This text is too long for a roster. Paste only the players.'
    : null;
}

/** Returns a message that quotes the first invalid label, or null. */
export function findRosterError(players: readonly string[]): string | null {
  const keys = new Set<string>();
  for (const label of players) {
    if (countCharacters(label) > MAX_PLAYER_LABEL_LENGTH) {
      return `${quoteLabel(label)} is longer than ${MAX_PLAYER_LABEL_LENGTH} characters. Shorten it, or put each name on its own line.`;
    }
    const key = getNameKey(formatPlayerLabel(parsePlayerLabel(label)));
    if (keys.has(key)) {
      return `${quoteLabel(label)} is listed twice. Add a number or an initial to tell two players apart.`;
    }
    if (keys.size === MAX_ROSTER_SIZE) {
      return `A roster holds ${MAX_ROSTER_SIZE} names and this one has ${players.length}. ${quoteLabel(label)} is the first that does not fit.`;
    }
    keys.add(key);
  }
  return null;
}
