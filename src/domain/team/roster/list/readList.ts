import { isRole } from '../entry';
import { createLabels } from '../labels';
import type { RosterLine } from '../lines';
import { getExcludedLines } from '../lines';
import type { ParsedRoster } from '../types';
import { removeHeadings } from './headings';
import type { ListLine } from './listLine';
import { parseListLines } from './listLine';
import { readSurnameFirst } from './surnameFirst';

/** `CB` alone is a player's initials, unless `GK` also occurs alone. */
function removePositionCodes(lines: ListLine[]): ListLine[] {
  const hasPositionCodes = lines.some(line =>
    line.entries.some(({ text }) => /^gk$/i.test(text)),
  );
  return hasPositionCodes
    ? lines.map(line => {
        const groups = line.groups.map(group => ({
          ...group,
          entries: group.entries.filter(({ text }) => !isRole(text)),
        }));
        return {
          ...line,
          groups,
          entries: groups.flatMap(group => group.entries),
        };
      })
    : lines;
}

/** Reads `rosterLines` as a list, with any number of players on a line. */
export function readList(rosterLines: readonly RosterLine[]): ParsedRoster {
  const lines = removePositionCodes(parseListLines(rosterLines));
  const playerLines = removeHeadings(lines);
  const playerLineSet = new Set(playerLines);
  const excludedLines = lines
    .flatMap(line =>
      playerLineSet.has(line)
        ? line.entries
            .filter(({ kind }) => kind === 'title')
            .map(({ text }) => text)
        : line.source,
    )
    .flatMap(getExcludedLines);
  const { players, ambiguity } = createLabels(
    lines.flatMap(line =>
      playerLineSet.has(line)
        ? line.entries
        : line.entries.filter(({ kind }) => kind !== 'player'),
    ),
  );
  const surnameFirstEntries = readSurnameFirst(playerLines);
  if (surnameFirstEntries === null) {
    return { players, excludedLines, ambiguity };
  }
  // A number on each pair shows that it is one player, so the numbering is the
  // ambiguity that remains.
  const surnameFirstLabels = createLabels(surnameFirstEntries);
  return {
    players: surnameFirstLabels.players,
    excludedLines,
    ambiguity:
      surnameFirstLabels.ambiguity ??
      (players.length > surnameFirstLabels.players.length
        ? { kind: 'surnameFirst', alternativePlayers: players }
        : null),
  };
}
