import type { ListLine } from './listLine';
import { getPlayerEntries, hasExplicitPlayer } from './listLine';

const TYPOGRAPHIC_BULLET = /[-*+>•·・‣⁃∙\u25a0-\u25ff\uf0b7]/;

export function hasBulletOrNumber(line: ListLine): boolean {
  return (
    TYPOGRAPHIC_BULLET.test(line.bullet) ||
    (line.entries[0]?.leadingNumber ?? null) !== null
  );
}

/**
 * An emoji also decorates titles, so it is a bullet only as part of a series.
 */
function hasEmojiBullet(
  line: ListLine,
  index: number,
  lines: readonly ListLine[],
): boolean {
  return (
    line.bullet !== '' &&
    [index - 1, index + 1].some(otherIndex => {
      const bullet = lines[otherIndex]?.bullet ?? '';
      const isAdjacent = !lines[Math.max(index, otherIndex)]?.startsParagraph;
      return bullet === line.bullet || (bullet !== '' && isAdjacent);
    })
  );
}

function hasNumber(line: ListLine): boolean {
  return line.entries.some(
    entry => (entry.leadingNumber ?? entry.trailingNumber) !== null,
  );
}

/** Returns the lines of a numbered or bulleted list, or none for other text. */
export function findMarkedLines(lines: readonly ListLine[]): Set<ListLine> {
  for (const isMarked of [hasBulletOrNumber, hasEmojiBullet, hasNumber]) {
    const markedLines = new Set(lines.filter(isMarked));
    const entryCount = [...markedLines].flatMap(line => line.entries).length;
    const plainLineCount = lines.filter(
      line => !markedLines.has(line) && line.labels.length === 0,
    ).length;
    const isList =
      entryCount > 1 || [...markedLines].some(line => line.bullet !== '');
    if (isList && entryCount >= plainLineCount) {
      return markedLines;
    }
  }
  return new Set();
}

/**
 * Removes the unmarked lines that stand between blank lines. Where the markers
 * are not shirt numbers, which a player can lack, it also removes the lines
 * above the list and above each of its sections.
 */
export function removeUnmarkedHeadings(
  lines: readonly ListLine[],
  markedLines: ReadonlySet<ListLine>,
): ListLine[] {
  const startsNumbering = (index: number): boolean => {
    const [first, second] = lines
      .slice(index, index + 2)
      .flatMap(line => line.entries.slice(0, 2));
    return (
      first?.leadingNumber === 1 &&
      first.shirtNumber === null &&
      (second === undefined || second.leadingNumber === 2)
    );
  };
  const hasBullet = (line: ListLine | undefined): boolean =>
    line !== undefined && line.bullet !== '' && markedLines.has(line);
  const isDoubleSpaced = [...markedLines]
    .slice(1)
    .every(line => line.startsParagraph);
  const startIndex = lines.findIndex(
    (line, index) => hasBullet(line) || startsNumbering(index),
  );
  // A title such as `12 May` can precede bullets, or a blank line and
  // numbering.
  const maxNumberedTitleCount =
    hasBullet(lines[startIndex + 1]) ||
    (lines[startIndex]?.startsParagraph && !isDoubleSpaced)
      ? 1
      : 0;
  const hasShirtNumbers =
    startIndex === -1 ||
    lines.slice(0, startIndex).filter(line => markedLines.has(line)).length >
      maxNumberedTitleCount;

  return lines.filter((line, index) => {
    const playerCount = getPlayerEntries(line).length;
    if (hasExplicitPlayer(line)) {
      return true;
    }
    if (!hasShirtNumbers && index < startIndex) {
      return playerCount > markedLines.size;
    }
    if (
      markedLines.has(line) ||
      line.labels.length > 0 ||
      playerCount > 2 ||
      (hasShirtNumbers && hasNumber(line))
    ) {
      return true;
    }
    const nextLine = lines[index + 1];
    // Where every line has a blank line below it, a heading still needs a
    // numbered or bulleted line to introduce.
    const hasSection =
      index === 0 || (nextLine !== undefined && hasBulletOrNumber(nextLine));
    const isIsolated =
      line.startsParagraph &&
      line.endsParagraph &&
      (hasSection || !isDoubleSpaced || !hasShirtNumbers);
    const startsSection =
      startsNumbering(index + 1) ||
      (line.startsParagraph && hasBullet(nextLine));
    return !isIsolated && (hasShirtNumbers || !startsSection);
  });
}
