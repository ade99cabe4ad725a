import { isNumbered } from './readListLine';
import type { ListLine } from './readListLine';
import { isTitle } from './vocabulary';

const hasNumber = (line: ListLine): boolean => line.entries.some(isNumbered);

/** Splits `lines` at each line without an entry: a blank, a rule or `Subs:`. */
function splitBlocks(lines: ListLine[]): ListLine[][] {
  const blocks: ListLine[][] = [[]];
  for (const line of lines) {
    if (line.entries.length > 0) {
      blocks.at(-1)?.push(line);
    } else {
      blocks.push([]);
    }
  }
  return blocks;
}

function hasTitleWord({ entries }: ListLine): boolean {
  return (
    entries.length < 3 &&
    entries.some(entry => !isNumbered(entry) && isTitle(entry.name))
  );
}

/**
 * In a bulleted or numbered list, an unmarked line is a heading if it stands
 * apart. Where bullets or a number 1 start a group, so is the text above it.
 */
function listHeadingsOfMarkedList(blocks: ListLine[][]): ListLine[] {
  const lines = blocks.flat();
  // Where numbers mark the players, a pictograph decorates a heading.
  const isNumberedList =
    lines.filter(hasNumber).length >
    lines.filter(line => line.hasBullet && !hasNumber(line)).length / 2;
  const isItem = (line: ListLine): boolean =>
    hasNumber(line) || (!isNumberedList && line.hasBullet);
  const startsGroup = (line: ListLine): boolean =>
    isNumberedList ? line.entries[0]?.leadingNumber === 1 : line.hasBullet;
  if (3 * lines.filter(isItem).length <= lines.length) {
    return [];
  }
  const firstGroupIndex = blocks.findIndex(block => block.some(startsGroup));
  return blocks.flatMap((block, blockIndex) => {
    if (blockIndex < firstGroupIndex) {
      return block.every(isItem) ? [] : block;
    }
    const firstItemIndex = [...block.map(isItem), true].indexOf(true);
    return block.filter(
      (line, index) =>
        !isItem(line) &&
        (firstGroupIndex < 0
          ? block.length === 1
          : index < firstItemIndex ||
            block.slice(index + 1, index + 2).some(startsGroup)),
    );
  });
}

/** Single entries are a title if every line below them holds a group. */
function listLinesAboveInlineList(lines: ListLine[]): ListLine[] {
  const isInline = (line: ListLine): boolean =>
    line.entries.length > 1 || line.text.includes(':');
  const titleLineCount = Math.max(0, lines.findIndex(isInline));
  const listLines = lines.slice(titleLineCount);
  return listLines.every(isInline) &&
    listLines.flatMap(line => line.entries).length > 2 * titleLineCount
    ? lines.slice(0, titleLineCount)
    : [];
}

/** Returns `lines` without their titles and headings. */
export function selectPlayerLines(lines: ListLine[]): ListLine[] {
  const blocks = splitBlocks(
    lines.filter(line => line.isVerbatim || !hasTitleWord(line)),
  );
  const headings = new Set([
    ...listHeadingsOfMarkedList(blocks),
    ...listLinesAboveInlineList(blocks.flat()),
  ]);
  return blocks.flat().filter(line => line.isVerbatim || !headings.has(line));
}
