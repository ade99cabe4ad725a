import type { RosterEntry } from '../entry';
import { isMajority } from '../statistics';
import type { EntryGroup, ListLine } from './listLine';

const WRAPPED_LINE_END = /(?:,| and| &)$/i;

/** Returns `Lee, Sam` as one entry, or null if `group` has another form. */
function joinNamePair({ text, entries }: EntryGroup): RosterEntry | null {
  const [surname, givenName, ...otherEntries] = entries.filter(
    ({ kind }) => kind === 'player',
  );
  if (surname?.name.includes(',')) {
    return givenName === undefined ? surname : null;
  }
  if (
    !surname?.name ||
    !givenName?.name ||
    otherEntries.length > 0 ||
    surname.trailingNumber !== null ||
    givenName.leadingNumber !== null ||
    text.startsWith('"') ||
    !text.includes(',')
  ) {
    return null;
  }
  return {
    ...givenName,
    name: `${surname.name}, ${givenName.name}`,
    shirtNumber: surname.shirtNumber ?? givenName.shirtNumber,
    leadingNumber: surname.leadingNumber,
  };
}

// Chinese, Japanese and Korean names are complete without a space.
function isFullName({ name }: RosterEntry): boolean {
  return /[ \u3040-\u9fff\uac00-\ud7af]/.test(name);
}

/** Returns the entries of a `Lee, Sam` list, or null if `lines` are not one. */
export function readSurnameFirst(
  lines: readonly ListLine[],
): RosterEntry[] | null {
  const groups = lines.flatMap(line => line.groups);
  const pairs = groups.map(joinNamePair);
  const isPair = (pair: RosterEntry | null): boolean => pair !== null;
  // Semicolons also divide a line-up, so with them every group must be a pair.
  const hasPairs =
    groups.length === lines.length
      ? isMajority(pairs, isPair)
      : pairs.every(isPair);
  const isSurnameFirst =
    (groups.length > 1 || (pairs[0]?.shirtNumber ?? null) !== null) &&
    hasPairs &&
    !lines.some(
      line => line.labels.length > 0 || WRAPPED_LINE_END.test(line.text),
    ) &&
    !lines.every(line => line.entries.every(isFullName));
  return isSurnameFirst
    ? groups.flatMap((group, index) => pairs[index] ?? group.entries)
    : null;
}
