import { formatPlayerLabel } from '../playerLabel';
import { formatExcludedLines } from './lines';
import type { RosterLine } from './lines';
import type { RosterEntry } from './parseEntry';
import { readListLine } from './readListLine';
import type { ListLine } from './readListLine';
import { selectPlayerLines } from './selectPlayerLines';
import type { ParsedRoster } from './types';

type Reading = Omit<ParsedRoster, 'excludedLines'>;

const areDistinct = (values: unknown[]): boolean =>
  new Set(values).size === values.length;

/**
 * A trailing number stays in a name that it tells apart (`Sam 1`, `Sam 2`), and
 * is dropped as an age if it repeats.
 */
function formatLabels(
  entries: RosterEntry[],
  usesLeadingNumbers: boolean,
): string[] {
  const suffixed = entries.filter(entry => entry.trailingNumber !== null);
  const hasSuffixes = !areDistinct(suffixed.map(entry => entry.name));
  const hasAges = !areDistinct(suffixed.map(entry => entry.trailingNumber));
  return entries
    .map(({ name, shirtNumber, leadingNumber, trailingNumber }) =>
      formatPlayerLabel({
        name:
          hasSuffixes && trailingNumber !== null
            ? `${name} ${trailingNumber}`
            : name,
        shirtNumber:
          shirtNumber ??
          (usesLeadingNumbers ? leadingNumber : null) ??
          (hasSuffixes || hasAges ? null : trailingNumber),
      }),
    )
    .filter(label => label !== '');
}

/** Leading numbers that restart are list numbering, and 1, 2, 3 may be. */
function readNumbers(lines: ListLine[]): Reading {
  const entries = lines.flatMap(line => line.entries);
  const numbers = entries.flatMap(entry => entry.leadingNumber ?? []);
  const hasNames = entries.some(entry => entry.name !== '');
  // Among names, a bare number is an empty slot, an age or a phone number.
  const playerEntries = entries.filter(
    entry => !hasNames || entry.name !== '' || entry.shirtNumber !== null,
  );
  const hasRestart = numbers.indexOf(1) !== numbers.lastIndexOf(1);
  const isSequence =
    numbers.length > 1 &&
    numbers.every((number, index) => number === index + 1);
  const isNumbering = hasNames && (hasRestart || isSequence);
  const players = formatLabels(playerEntries, !isNumbering);
  const alternativePlayers =
    isNumbering && isSequence ? formatLabels(playerEntries, true) : players;
  return {
    players,
    ambiguity:
      alternativePlayers.join() === players.join()
        ? null
        : { kind: 'listNumbering', alternativePlayers },
  };
}

/** True if every line is `Lee, Sam`, and not every line two full names. */
function mayBeSurnameFirst(lines: ListLine[]): boolean {
  return (
    lines.length > 1 &&
    lines.every(
      line => line.entries.length === 2 && /^[^,:]+,[^,:]+$/.test(line.text),
    ) &&
    lines.some(line => line.entries.some(entry => !entry.name.includes(' ')))
  );
}

export function readList(rosterLines: RosterLine[]): ParsedRoster {
  const lines = rosterLines.map(line => readListLine(line, true));
  const playerLines = selectPlayerLines(lines);
  const includedLines = new Set(playerLines);
  const excludedLines = formatExcludedLines(
    lines.filter(line => !includedLines.has(line)),
  );
  const reading = readNumbers(playerLines);
  if (!mayBeSurnameFirst(playerLines)) {
    return { ...reading, excludedLines };
  }
  const { players, ambiguity } = readNumbers(
    playerLines.map(line => readListLine(line, false)),
  );
  return {
    players,
    excludedLines,
    ambiguity: ambiguity ?? {
      kind: 'surnameFirst',
      alternativePlayers: reading.players,
    },
  };
}
