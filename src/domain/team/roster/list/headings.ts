import { isMajority } from '../statistics';
import { canIntroducePlayers } from './groupLabels';
import type { ListLine } from './listLine';
import { getPlayerEntries, hasExplicitPlayer } from './listLine';
import {
  findMarkedLines,
  hasBulletOrNumber,
  removeUnmarkedHeadings,
} from './markers';

const DATE_OR_TIME =
  /\d[:/]\d|\d\.\d\d?\.|\b(?:19|20)\d\d\b|\d ?(?:[ap]m|h|hs|uhr)\b|\dh\d\d|\d(?:st|nd|rd|th)\b|\d[月時点]/i;
// A Markdown heading, an exclamation, or a question of at least three words.
const HEADING_PUNCTUATION = /^#+ ?[^\d\s#]|!$|^\S+ \S+ .*\?$/;
const MIN_ENUMERATION_LENGTH = 3;

function isGroup(line: ListLine): boolean {
  return line.labels.length > 0 || line.entries.length > 1;
}

function isLonePhrase(line: ListLine): boolean {
  return (
    !isGroup(line) &&
    !hasExplicitPlayer(line) &&
    !hasBulletOrNumber(line) &&
    !/[,;\d]/.test(line.text)
  );
}

/**
 * Removes the paragraph below a heading such as `Coaches:` or `Unavailable:`.
 */
function removeNonPlayerSections(lines: readonly ListLine[]): ListLine[] {
  const sections: ListLine[][] = [];
  for (const line of lines) {
    if (line.startsParagraph || line.labels.length > 0) {
      sections.push([]);
    }
    sections.at(-1)?.push(line);
  }
  const playerSections = sections.filter(
    ([heading, ...bodyLines]) =>
      heading?.entries.length !== 0 ||
      !heading.text.endsWith(':') ||
      canIntroducePlayers(heading.labels.at(-1) ?? '', bodyLines.length),
  );
  return playerSections.flat();
}

/** Removes lines whose words, date or punctuation show a title or prose. */
function removeTitles(lines: readonly ListLine[]): ListLine[] {
  const playerLines = lines.filter(line => {
    const titleCount = line.entries.filter(
      ({ kind }) => kind === 'title',
    ).length;
    return (
      getPlayerEntries(line).length > (hasBulletOrNumber(line) ? 0 : titleCount)
    );
  });
  // A feature of most lines, such as a date of birth, identifies no title.
  const titleTests = [
    (line: ListLine) => DATE_OR_TIME.test(line.text),
    (line: ListLine) => HEADING_PUNCTUATION.test(line.text),
    (line: ListLine) => line.isEmphasized,
  ].filter(hasFeature => !isMajority(playerLines, hasFeature));
  return playerLines.filter(
    line =>
      hasBulletOrNumber(line) ||
      line.entries.some(
        ({ shirtNumber, isVerbatim }) => isVerbatim || shirtNumber !== null,
      ) ||
      getPlayerEntries(line).length + line.labels.length >=
        MIN_ENUMERATION_LENGTH ||
      !titleTests.some(hasFeature => hasFeature(line)),
  );
}

/**
 * Returns whether the first line is a lone phrase above lines of several names.
 */
function hasTitleAboveGroups([
  firstLine,
  ...otherLines
]: readonly ListLine[]): boolean {
  const [secondLine] = otherLines;
  if (firstLine === undefined || secondLine === undefined) {
    return false;
  }
  // A formation starts with the goalkeeper's surname, directly above the
  // defence.
  const canBeFormation =
    otherLines.length > 1 &&
    !secondLine.startsParagraph &&
    secondLine.labels.length === 0 &&
    !firstLine.text.includes(' ');
  return (
    !canBeFormation &&
    isLonePhrase(firstLine) &&
    isGroup(secondLine) &&
    otherLines.slice(0, -1).every(isGroup) &&
    otherLines.flatMap(getPlayerEntries).length >= MIN_ENUMERATION_LENGTH
  );
}

/** Returns whether the first line is a lone phrase above another title. */
function hasTitleAboveTitle(
  lines: readonly ListLine[],
  allLines: readonly ListLine[],
): boolean {
  const [firstLine, secondLine] = lines;
  if (
    firstLine === undefined ||
    secondLine === undefined ||
    firstLine !== allLines[0]
  ) {
    return false;
  }
  return (
    isLonePhrase(firstLine) &&
    lines.length > 2 &&
    secondLine !== allLines[1] &&
    allLines[1]?.entries[0]?.kind === 'title'
  );
}

/** Returns the lines that hold players. */
export function removeHeadings(allLines: readonly ListLine[]): ListLine[] {
  const untitledLines = removeTitles(removeNonPlayerSections(allLines));
  const hasTitle =
    hasTitleAboveGroups(untitledLines) ||
    hasTitleAboveTitle(untitledLines, allLines);
  const lines = untitledLines.slice(hasTitle ? 1 : 0);
  const markedLines = findMarkedLines(lines);
  return markedLines.size > 0
    ? removeUnmarkedHeadings(lines, markedLines)
    : lines;
}
