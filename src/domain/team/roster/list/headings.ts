import type { RosterEntry } from '../entry';
import { isMajority } from '../statistics';
import type { ListLine } from './listLine';

const DATE_OR_TIME =
  /\d[:/]\d|\d\.\d\d?\.|\b(?:19|20)\d\d\b|\d ?(?:[ap]m|h|hs|uhr)\b|\dh\d\d|\d(?:st|nd|rd|th)\b|\d[月時点]/i;
// A Markdown heading, an exclamation, or a question of at least three words.
const HEADING_PUNCTUATION = /^#+ ?[^\d\s#]|!$|^\S+ \S+ .*\?$/;
const TYPOGRAPHIC_BULLET = /[-*+>•·・‣⁃∙\u25a0-\u25ff\uf0b7]/;
const MIN_ENUMERATION_LENGTH = 3;

function getPlayers(line: ListLine): RosterEntry[] {
  return line.entries.filter(({ kind }) => kind === 'player');
}

function getLeadingNumber(line: ListLine | undefined): number | null {
  return line?.entries[0]?.leadingNumber ?? null;
}

function isGroup(line: ListLine): boolean {
  return line.hasLabel || line.entries.length > 1;
}

/** Returns whether `line` lacks the numbers, roles and lists that players have. */
function canBeHeading(line: ListLine): boolean {
  return (
    !line.hasLabel &&
    line.entries.length < MIN_ENUMERATION_LENGTH &&
    !/\((?:gk|c)\)/i.test(line.text) &&
    line.entries.every(
      entry =>
        !entry.isVerbatim &&
        entry.leadingNumber === null &&
        entry.shirtNumber === null,
    )
  );
}

/** Removes lines that their words or punctuation identify as titles or prose. */
function filterByContent(lines: readonly ListLine[]): ListLine[] {
  const playerLines = lines.filter(line => {
    const titleCount = line.entries.filter(
      ({ kind }) => kind === 'title',
    ).length;
    return (
      getPlayers(line).length >
      (getLeadingNumber(line) === null ? titleCount : 0)
    );
  });
  const hasDate = (line: ListLine): boolean => DATE_OR_TIME.test(line.text);
  const hasBirthDates = isMajority(playerLines, hasDate);
  return playerLines.filter(
    line =>
      TYPOGRAPHIC_BULLET.test(line.bullet) ||
      getPlayers(line).length >= MIN_ENUMERATION_LENGTH ||
      getPlayers(line).some(
        entry => (entry.leadingNumber ?? entry.shirtNumber) !== null,
      ) ||
      (line.hasLabel && getPlayers(line).length > 1) ||
      !(
        HEADING_PUNCTUATION.test(line.text) ||
        (hasDate(line) && !hasBirthDates)
      ),
  );
}

/** Returns the lines of a numbered or bulleted list, or none for other text. */
function findMarkedLines(lines: readonly ListLine[]): Set<ListLine> {
  const markerTests: ((line: ListLine, index: number) => boolean)[] = [
    line =>
      TYPOGRAPHIC_BULLET.test(line.bullet) || getLeadingNumber(line) !== null,
    // An emoji also decorates titles, so it has to be part of a series.
    (line, index) =>
      line.bullet !== '' &&
      [index - 1, index + 1].some(otherIndex => {
        const bullet = lines[otherIndex]?.bullet ?? '';
        const isAdjacent = !lines[Math.max(index, otherIndex)]?.startsParagraph;
        return bullet === line.bullet || (bullet !== '' && isAdjacent);
      }),
    hasTrailingNumber,
  ];
  for (const isMarked of markerTests) {
    const markedLines = lines.filter(isMarked);
    const entryCount = markedLines.flatMap(line => line.entries).length;
    if (entryCount > 1 && entryCount >= lines.length - markedLines.length) {
      return new Set(markedLines);
    }
  }
  return new Set();
}

function hasTrailingNumber(line: ListLine): boolean {
  return line.entries.some(entry => entry.trailingNumber !== null);
}

/**
 * In a numbered or bulleted list, an unmarked line between blank lines is a
 * heading. So is one above the first bullet, or above numbering that starts at 1.
 */
function filterByMarkers(
  lines: readonly ListLine[],
  markedLines: ReadonlySet<ListLine>,
): ListLine[] {
  const firstIndex = lines.findIndex(line => markedLines.has(line));
  const isDoubleSpaced =
    lines.slice(firstIndex + 1).every(line => line.startsParagraph) &&
    markedLines.size > 1;
  const startsNumbering = (index: number): boolean => {
    const [first, second] = lines
      .slice(index, index + 2)
      .flatMap(line => line.entries.slice(0, 2));
    return (
      first?.leadingNumber === 1 &&
      first.shirtNumber === null &&
      (second?.leadingNumber ?? 2) === 2
    );
  };
  const hasBullet = (index: number): boolean =>
    (lines[index]?.bullet ?? '') !== '';
  const hasShirtNumbers =
    !hasBullet(firstIndex) && !startsNumbering(firstIndex);

  return lines.filter((line, index) => {
    if (
      markedLines.has(line) ||
      !canBeHeading(line) ||
      (hasShirtNumbers && hasTrailingNumber(line))
    ) {
      return true;
    }
    const nextLine = lines[index + 1];
    const isIsolated =
      line.startsParagraph &&
      (nextLine?.startsParagraph ?? !(isDoubleSpaced && hasShirtNumbers));
    const introducesList =
      !hasShirtNumbers &&
      (index < firstIndex ||
        startsNumbering(index + 1) ||
        (line.startsParagraph && hasBullet(index + 1)));
    return !isIsolated && !introducesList;
  });
}

/** Returns whether the first line is a lone phrase above lines of several names. */
function hasTitleAboveGroups([
  firstLine,
  ...otherLines
]: readonly ListLine[]): boolean {
  const [secondLine] = otherLines;
  if (firstLine === undefined || secondLine === undefined) {
    return false;
  }
  // A formation starts with the goalkeeper's surname, directly above the defence.
  const isSetApart =
    secondLine.startsParagraph ||
    secondLine.hasLabel ||
    firstLine.text.includes(' ');
  return (
    isSetApart &&
    canBeHeading(firstLine) &&
    !/[,;]/.test(firstLine.text) &&
    !isGroup(firstLine) &&
    isGroup(secondLine) &&
    otherLines.slice(0, -1).every(isGroup) &&
    otherLines.flatMap(getPlayers).length >= MIN_ENUMERATION_LENGTH
  );
}

/** Returns the lines that hold players. */
export function removeHeadings(lines: readonly ListLine[]): ListLine[] {
  const playerLines = filterByContent(lines);
  const markedLines = findMarkedLines(playerLines);
  if (markedLines.size > 0) {
    return filterByMarkers(playerLines, markedLines);
  }
  return hasTitleAboveGroups(playerLines) ? playerLines.slice(1) : playerLines;
}
