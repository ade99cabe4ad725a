import { parsePlayerLabel } from '@domain/team/playerLabel';
import type { ColumnType } from '../columnType';
import { getColumnType } from '../columnType';
import { isRole, parseEntry } from '../entry';
import { areMostlyDistinct, isMajority } from '../statistics';
import { getWordKeys } from '../vocabulary';
import type { TableRow } from './rows';

export interface TableLayout {
  /** The index of the header row, or -1. */
  headerIndex: number;
  /** The columns that form a name, given name first where the header tells. */
  nameIndices: number[];
  /** The column of shirt numbers, or -1. */
  numberIndex: number;
}

interface Column {
  index: number;
  /** The non-empty cells. */
  values: string[];
}

// Bounds the cost of transposing one very wide row and many narrow ones.
const MAX_COLUMN_COUNT = 100;

export function parseNumberCell(cell: string): number | null {
  // Exports write `7.0` for a numeric cell, and `'7` or `="7"` for a text cell.
  const { shirtNumber, name } = parsePlayerLabel(
    cell.replace(/^'|^="|"$|[.,]0{1,6}$/g, ''),
  );
  return name === '' ? shirtNumber : null;
}

function isNumberCell(cell: string): boolean {
  return /\d/.test(cell) && parseNumberCell(cell) !== null;
}

function isTextCell(cell: string): boolean {
  const { kind, name } = parseEntry(cell);
  return kind !== 'attribute' && name !== '' && !isRole(name);
}

function getColumns(rows: readonly TableRow[]): Column[] {
  const columns: Column[] = [];
  for (const { cells } of rows) {
    cells.slice(0, MAX_COLUMN_COUNT).forEach((cell, index) => {
      const column = (columns[index] ??= { index, values: [] });
      if (cell !== '') {
        column.values.push(cell);
      }
    });
  }
  return columns.filter(({ values }) => values.length > 0);
}

function getHeaderTypes({
  cells,
  valueCount,
}: TableRow): (ColumnType | null)[] {
  return valueCount < 2 || cells.some(isNumberCell)
    ? []
    : cells.map(cell =>
        getColumnType(
          getWordKeys(cell.replace(/\([^()]*\)/g, '').replace('#', ' number')),
        ),
      );
}

/**
 * `No` is also an answer, so a `number` column alone does not make a header.
 */
export function isHeaderRow(row: TableRow): boolean {
  return getHeaderTypes(row).some(type => type !== null && type !== 'number');
}

/**
 * Returns the first column of distinct text, and the next if it has surnames.
 */
function inferNameIndices(textColumns: readonly Column[]): number[] {
  const [first, second] = textColumns.filter(
    ({ values }) => new Set(values).size * 2 > values.length,
  );
  if (first === undefined) {
    return textColumns.slice(0, 1).map(({ index }) => index);
  }
  const hasFullNames = ({ values }: Column): boolean =>
    isMajority(values, value =>
      /[ \d]|^[\u3040-\u9fff\uac00-\ud7af]{3}/.test(value),
    );
  const isSplitName =
    second?.index === first.index + 1 &&
    !hasFullNames(first) &&
    !hasFullNames(second);
  return isSplitName ? [first.index, second.index] : [first.index];
}

function getTextColumns(columns: readonly Column[]): Column[] {
  return columns.filter(({ values }) => isMajority(values, isTextCell));
}

/** Returns the layout that a header row states, or null if there is none. */
export function readHeaderLayout(
  rows: readonly TableRow[],
): TableLayout | null {
  // Rows above the header can also start with a header word, as in `Age, U12`.
  const typeCounts = rows.map(row =>
    isHeaderRow(row)
      ? getHeaderTypes(row).filter(type => type !== null).length
      : 0,
  );
  const maxTypeCount = typeCounts.reduce(
    (max, count) => Math.max(max, count),
    1,
  );
  const headerIndex = typeCounts.indexOf(maxTypeCount);
  const header = rows[headerIndex];
  const bodyRows = rows
    .slice(headerIndex + 1)
    .filter(({ cells }) => cells.length > 1);
  if (header === undefined || (bodyRows.length === 0 && maxTypeCount === 1)) {
    return null;
  }
  const types = getHeaderTypes(header);
  const columns = getColumns(bodyRows);
  const findNameIndex = (type: ColumnType): number =>
    types.indexOf(types.includes(type) ? type : 'name');
  const statedIndices = [
    findNameIndex('firstName'),
    types.indexOf('surnamePrefix'),
    findNameIndex('lastName'),
  ].filter(index => index !== -1);
  const nameIndices =
    statedIndices.length > 0
      ? [...new Set(statedIndices)]
      : inferNameIndices(getTextColumns(columns));
  const [numberColumn] = ['shirtNumber', 'number'].flatMap(type =>
    columns.filter(
      ({ index, values }) => types[index] === type && values.some(isNumberCell),
    ),
  );
  return nameIndices.length === 0
    ? null
    : { headerIndex, nameIndices, numberIndex: numberColumn?.index ?? -1 };
}

/**
 * Returns the layout of rows that have a column of names beside a column of
 * numbers, roles or other data, or null if `rows` are a list.
 */
export function inferLayout(rows: readonly TableRow[]): TableLayout | null {
  const fullRows = rows.filter(({ valueCount }) => valueCount > 1);
  const firstIndex = rows.findIndex(({ valueCount }) => valueCount > 1);
  const bodyRows = rows
    .slice(firstIndex)
    .filter(({ valueCount }) => valueCount > 0);
  if (!isMajority(bodyRows, ({ cells }) => cells.length > 1)) {
    return null;
  }
  const columns = getColumns(fullRows);
  const textColumns = getTextColumns(columns);
  const dataColumns = columns.filter(
    ({ values }) =>
      values.filter(value => !isTextCell(value)).length * 2 > fullRows.length,
  );
  const nameIndices = inferNameIndices(textColumns);
  const [nameIndex] = nameIndices;
  const numberColumns = columns.filter(({ values }) =>
    isMajority(values, isNumberCell),
  );
  // A single row is a list, unless it is one name and one number.
  const isList =
    fullRows.length === 1 &&
    (textColumns.length > 1 || numberColumns.length !== 1);
  if (nameIndex === undefined || dataColumns.length === 0 || isList) {
    return null;
  }
  const [numberColumn] = numberColumns
    .filter(({ values }) => areMostlyDistinct(values.filter(isNumberCell)))
    .sort(
      (first, second) =>
        Math.abs(first.index - nameIndex) - Math.abs(second.index - nameIndex),
    );
  // Text above every column of data is a header in an unlisted language.
  const hasHeader = dataColumns.every(({ index }) =>
    isTextCell(fullRows[0]?.cells[index] ?? ''),
  );
  return {
    headerIndex: hasHeader ? firstIndex : -1,
    nameIndices,
    numberIndex: numberColumn?.index ?? -1,
  };
}
