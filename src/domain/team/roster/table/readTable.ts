import type { RosterEntry } from '../entry';
import { createEntry, parseEntry } from '../entry';
import { createLabels } from '../labels';
import type { RosterLine } from '../lines';
import { getExcludedLines } from '../lines';
import type { ParsedRoster } from '../types';
import {
  getWordKeys,
  hasOnlyWordsIn,
  STAFF_WORDS,
  TITLE_WORDS,
} from '../vocabulary';
import type { TableLayout } from './columns';
import {
  inferLayout,
  isHeaderRow,
  parseNumberCell,
  readHeaderLayout,
} from './columns';
import type { TableRow } from './rows';
import { parseRows } from './rows';

// In order of how rarely they occur inside a cell. Two spaces delimit aligned
// columns. Papa Parse's own detection samples ten rows, which can all be
// titles.
const DELIMITERS = ['\t', '|', ';', ',', '  '];

// Papa Parse copies the rest of the line at each malformed quote, which takes
// quadratic time in the line length.
const MAX_ROW_LENGTH = 5000;

function joinNameCells(cells: readonly string[]): string {
  const givenName = cells[0] ?? '';
  const surname = cells.slice(1).join(' ').trim();
  // Beside `First name` or `Surname`, a `Name` column can hold the full name.
  if (surname.startsWith(`${givenName} `)) {
    return surname;
  }
  if (givenName.endsWith(` ${surname}`)) {
    return givenName;
  }
  const isSurnameFirst = /^[\u3040-\u9fff\uac00-\ud7af]/.test(surname);
  return (
    isSurnameFirst ? `${surname} ${givenName}` : `${givenName} ${surname}`
  ).trim();
}

function readRow(
  row: TableRow,
  { headerIndex, nameIndices, numberIndex }: TableLayout,
): RosterEntry | null {
  const nameCells = nameIndices.map(index => row.cells[index] ?? '');
  const text =
    headerIndex === -1 ? nameCells.join(' ').trim() : joinNameCells(nameCells);
  const shirtNumber = parseNumberCell(row.cells[numberIndex] ?? '');
  const entry = parseEntry(text);
  // In a row that has the table's structure, a title word is part of a name.
  const isDataRow =
    shirtNumber !== null || (headerIndex !== -1 && row.valueCount > 1);
  if (
    entry.kind === 'title' &&
    (!isDataRow || hasOnlyWordsIn(getWordKeys(entry.name), TITLE_WORDS))
  ) {
    return null;
  }
  if (shirtNumber !== null) {
    // The number column makes any number in the name cell part of the name.
    const name = /^\d/.test(entry.suffix)
      ? `${entry.name} ${entry.suffix}`
      : entry.name;
    return createEntry({ name, shirtNumber });
  }
  const isStaff = row.cells.some(cell =>
    hasOnlyWordsIn(getWordKeys(cell), STAFF_WORDS),
  );
  return entry.kind === 'attribute' ||
    entry.name === '' ||
    text.endsWith(':') ||
    isStaff ||
    isHeaderRow(row)
    ? null
    : { ...entry, kind: 'player' };
}

function readRows(
  rows: readonly TableRow[],
  layout: TableLayout,
): ParsedRoster {
  const firstIndex = rows.findIndex(({ valueCount }) => valueCount > 1);
  const isBlank = (index: number): boolean =>
    (rows[index]?.valueCount ?? 0) === 0;
  const isWide = (rows[firstIndex]?.valueCount ?? 0) > 2;
  const isDoubleSpaced = rows.every(
    (_, index) => isBlank(index) || isBlank(index + 1),
  );
  // A row with one value is a title or a player without a number. A title lacks
  // delimiters or several values, or has a blank row beside it.
  const isTitleRow = (
    { cells, valueCount }: TableRow,
    index: number,
  ): boolean =>
    valueCount === 1 &&
    (index < firstIndex
      ? cells.length === 1 || isWide || (isBlank(index + 1) && !isDoubleSpaced)
      : cells.length === 1 && isBlank(index - 1) && !isDoubleSpaced);
  const entries = rows.map((row, index) =>
    index <= layout.headerIndex ||
    row.valueCount === 0 ||
    isTitleRow(row, index)
      ? null
      : readRow(row, layout),
  );
  return {
    ...createLabels(entries.filter(entry => entry !== null)),
    excludedLines: rows.flatMap(({ source }, index) =>
      entries[index] === null ? getExcludedLines(source) : [],
    ),
  };
}

/** Reads `lines` as a table, or returns null if they are not one. */
export function readTable(lines: readonly RosterLine[]): ParsedRoster | null {
  if (
    lines.some(
      ({ text, verbatimLabel }) =>
        verbatimLabel !== null || text.length > MAX_ROW_LENGTH,
    )
  ) {
    return null;
  }
  const tables = DELIMITERS.filter(delimiter =>
    lines.some(({ text }) => text.includes(delimiter)),
  ).map(delimiter => parseRows(lines, delimiter));
  for (const findLayout of [readHeaderLayout, inferLayout]) {
    for (const rows of tables) {
      const layout = findLayout(rows);
      if (layout !== null) {
        return readRows(rows, layout);
      }
    }
  }
  return null;
}
