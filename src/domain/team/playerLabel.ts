import { normalizeDigits } from '../text';

export const MAX_PLAYER_LABEL_LENGTH = 40;

export interface PlayerLabelParts {
  shirtNumber: number | null;
  /** Empty for a player who is known by shirt number alone. */
  name: string;
}

/**
 * RegExp source for `#`, `No.` and their equivalents, without regard to case.
 */
export const NUMBER_SIGN = '(?:[#＃№]|(?:n\\.?[º°]|no|nr|num|number)[.:]?) ?';
const SHIRT_NUMBER = '(\\d{1,3})(?!\\d)';
const COUNTER_WORD = '[番号號번]';
const DELIMITER = '[\\s.):\\-–—．）：]';

// Each pattern matches the number (group 1) with its punctuation. A bare
// number after a name stays in the name, where it tells `Sam 1` from `Sam 2`.
const NUMBER_PATTERNS = [
  `^${NUMBER_SIGN}${SHIRT_NUMBER}${DELIMITER}*`,
  `^[(\\[（](?:${NUMBER_SIGN})?${SHIRT_NUMBER}[)\\]）]${DELIMITER}*`,
  `^${SHIRT_NUMBER}(?:$|(?:${COUNTER_WORD}|${DELIMITER})${DELIMITER}*)`,
  `(?:\\s${NUMBER_SIGN}|[#＃])${SHIRT_NUMBER}$`,
  `[(\\[（](?:${NUMBER_SIGN})?${SHIRT_NUMBER}${COUNTER_WORD}?[)\\]）]$`,
].map(source => new RegExp(source, 'i'));

/**
 * Splits `label` into shirt number and name. Besides `#7 Sam Lee`, it reads the
 * forms that people type and that schema version 1 stored: `7`, `07`, `No. 7`,
 * `٧`, `7. Sam Lee`, `Sam Lee #7` and `Sam Lee (7)`.
 */
export function parsePlayerLabel(label: string): PlayerLabelParts {
  const text = label.trim();
  const normalizedText = normalizeDigits(text);
  for (const pattern of NUMBER_PATTERNS) {
    const match = pattern.exec(normalizedText);
    if (match !== null) {
      // normalizeDigits preserves code point indices, but not UTF-16 indices.
      const characters = Array.from(text);
      characters.splice(
        Array.from(normalizedText.slice(0, match.index)).length,
        Array.from(match[0]).length,
      );
      return {
        shirtNumber: Number(match[1]),
        name: characters.join('').trim(),
      };
    }
  }
  return { shirtNumber: null, name: text };
}

/** Returns `Sam Lee`, `#7` or `#7 Sam Lee`. */
export function formatPlayerLabel({
  shirtNumber,
  name,
}: PlayerLabelParts): string {
  return shirtNumber === null ? name : `#${shirtNumber} ${name}`.trimEnd();
}
