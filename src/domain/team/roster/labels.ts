import { getNameKey, hasLetter } from '@domain/text';
import { formatPlayerLabel } from '../playerLabel';
import type { RosterEntry } from './entry';
import { isRole } from './entry';
import { areMostlyDistinct, isMajority } from './statistics';
import type { ParsedRoster } from './types';
import { getWordKeys, hasOnlyWordsIn, UNAMBIGUOUS_ROLES } from './vocabulary';

/**
 * Removes a role from the start (`wordIndex` 0) or the end (-1) of each name.
 * `CB` and `St` are also initials and names, so most names must have one.
 */
function removeRoles(
  entries: readonly RosterEntry[],
  wordIndex: 0 | -1,
): RosterEntry[] {
  const getAffix = ({ name, isVerbatim }: RosterEntry): string => {
    const word = name.split(' ').at(wordIndex) ?? '';
    const isInitial = word.length === 1 || word.includes('.');
    return isVerbatim || isInitial || word === name ? '' : word;
  };
  const affixes = entries.map(getAffix);
  // One role on every name is more likely a shared surname.
  const hasRoleColumn =
    isMajority(affixes, isRole) && new Set(affixes.filter(isRole)).size > 1;
  return entries.map(entry => {
    const affix = getAffix(entry);
    const isRemoved = hasRoleColumn
      ? isRole(affix)
      : hasOnlyWordsIn(getWordKeys(affix), UNAMBIGUOUS_ROLES);
    const name =
      wordIndex === 0
        ? entry.name.slice(affix.length)
        : entry.name.slice(0, -affix.length);
    // The numbers of `1 GK Sam`, `2 RB Alex` are not list numbering.
    const shirtNumber =
      entry.shirtNumber ??
      (hasRoleColumn && wordIndex === 0 ? entry.leadingNumber : null);
    return isRemoved && hasLetter(name)
      ? { ...entry, name: name.trim(), shirtNumber }
      : { ...entry, shirtNumber };
  });
}

function getLeadingNumbers(entries: readonly RosterEntry[]): number[] {
  // The 1 of `#1 Sam` cannot be list numbering, but the first of `1. Sam #1` can.
  return entries.flatMap(({ leadingNumber, shirtNumber, trailingNumber }) =>
    leadingNumber === null ||
    (leadingNumber === shirtNumber && trailingNumber !== shirtNumber)
      ? []
      : [leadingNumber],
  );
}

/** A number can repeat, because two people sign up with it at the same time. */
function isCountingSequence(numbers: readonly number[]): boolean {
  return (
    numbers.length > 1 &&
    numbers[0] === 1 &&
    numbers.every((number, index) =>
      [0, 1].includes(number - (numbers[index - 1] ?? 0)),
    )
  );
}

function formatLabels(
  entries: readonly RosterEntry[],
  usesLeadingNumbers: boolean,
): string[] {
  const players = entries.map(entry => ({
    entry,
    nameKey: getNameKey(entry.name),
    number:
      entry.shirtNumber ?? (usesLeadingNumbers ? entry.leadingNumber : null),
  }));
  const nameCounts = new Map<string, number>();
  for (const { nameKey } of players) {
    nameCounts.set(nameKey, (nameCounts.get(nameKey) ?? 0) + 1);
  }
  const trailingNumbers = players.flatMap(({ entry, nameKey, number }) =>
    number === null && nameCounts.get(nameKey) === 1
      ? (entry.trailingNumber ?? [])
      : [],
  );
  const hasAges = !areMostlyDistinct(trailingNumbers);
  const numberCount =
    trailingNumbers.length +
    players.filter(({ number }) => number !== null).length;

  return players
    .map(({ entry: { name, suffix, trailingNumber }, nameKey, number }) => {
      const isNameShared = nameCounts.get(nameKey) !== 1;
      const keepsSuffix = /^\d/.test(suffix)
        ? isNameShared || numberCount < 2
        : isNameShared && suffix !== '' && trailingNumber === null;
      return number === null && keepsSuffix
        ? `${name} ${suffix}`
        : formatPlayerLabel({
            shirtNumber: number ?? (hasAges ? null : trailingNumber),
            name,
          });
    })
    .filter(label => label !== '');
}

/**
 * Returns the labels of the players among `entries`. Leading numbers that
 * restart are list numbering, and those that run 1, 2, 3 are ambiguous.
 * Trailing numbers that repeat are ages.
 */
export function createLabels(
  entries: readonly RosterEntry[],
): Omit<ParsedRoster, 'excludedLines'> {
  const playerEntries = removeRoles(
    removeRoles(
      entries.filter(({ kind }) => kind === 'player'),
      0,
    ),
    -1,
  );
  const numbers = getLeadingNumbers(playerEntries);
  const hasNumberedName = playerEntries.some(
    ({ name, leadingNumber }) => name !== '' && leadingNumber !== null,
  );
  const hasRestart = numbers.indexOf(1) !== numbers.lastIndexOf(1);
  // A numbered line without a player, such as `3. TBC`, continues the sequence.
  const isSequence =
    isCountingSequence(numbers) ||
    isCountingSequence(getLeadingNumbers(entries));
  if (!hasNumberedName || !(hasRestart || isSequence)) {
    return { players: formatLabels(playerEntries, true), ambiguity: null };
  }
  const players = formatLabels(playerEntries, false);
  const alternativePlayers = hasRestart
    ? players
    : formatLabels(
        playerEntries.filter(
          ({ name, shirtNumber }) => name !== '' || shirtNumber !== null,
        ),
        true,
      );
  const isAmbiguous = alternativePlayers.join('\n') !== players.join('\n');
  return {
    players,
    ambiguity: isAmbiguous
      ? { kind: 'listNumbering', alternativePlayers }
      : null,
  };
}
