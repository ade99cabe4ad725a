import { parseRoster } from './parseRoster';
import { formatVerbatimLabel } from './verbatimLabel';

function isParsedAs(text: string, expectedPlayers: readonly string[]): boolean {
  return parseRoster(text).players.join('\n') === expectedPlayers.join('\n');
}

/**
 * Returns text, one label a line, that parseRoster reads as exactly `players`.
 * Labels that it would split, change or exclude are put in quotes.
 */
export function formatRoster(players: readonly string[]): string {
  const plainText = players.join('\n');
  if (isParsedAs(plainText, players)) {
    return plainText;
  }
  const partlyQuotedText = players
    .map(label =>
      isParsedAs(label, [label]) ? label : formatVerbatimLabel(label),
    )
    .join('\n');
  return isParsedAs(partlyQuotedText, players)
    ? partlyQuotedText
    : players.map(formatVerbatimLabel).join('\n');
}
