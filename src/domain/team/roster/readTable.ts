import Papa from 'papaparse';
import { hasLetter } from '@domain/text';
import { formatPlayerLabel } from '../playerLabel';
import { formatExcludedLines } from './lines';
import type { RosterLine } from './lines';
import { parseEntry, parseShirtNumber } from './parseEntry';
import type { ParsedRoster } from './types';
import { parseVerbatimLabel } from './verbatimLabel';
import { getColumnType, isAnnotation, isTitle } from './vocabulary';

const DELIMITERS = ['\t', ';', '|', ','];

/** The layout is inferred from this many rows and columns, to bound its cost. */
const SAMPLE_SIZE = 100;

type Row = string[];

interface TableLayout {
  firstRowIndex: number;
  /** In the order in which their cells are joined. */
  nameColumns: number[];
  numberColumn: number | undefined;
}

const isTabular = (row: Row): boolean => row.filter(Boolean).length > 1;

function findLayoutByHeader(rows: Row[]): TableLayout | null {
  for (const [rowIndex, row] of rows.entries()) {
    const types = isTabular(row) ? row.map(getColumnType) : [];
    const findColumns = (...columnTypes: typeof types): number[] =>
      columnTypes.map(type => types.indexOf(type)).filter(index => index >= 0);
    const nameColumns =
      findColumns('firstName', 'lastName').length === 2
        ? findColumns('firstName', 'lastName')
        : findColumns('firstName', 'name', 'lastName');
    if (nameColumns.length > 0) {
      const [numberColumn] = findColumns('shirtNumber', 'number');
      return { firstRowIndex: rowIndex + 1, nameColumns, numberColumn };
    }
  }
  return null;
}

/** Names and shirt numbers differ from row to row. Ages and teams repeat. */
function findLayoutByContent(rows: Row[]): TableLayout | null {
  const dataRows = rows.filter(isTabular);
  const columns = Array.from(
    { length: Math.max(0, ...dataRows.map(row => row.length)) },
    (_, index) => {
      const cells = dataRows.flatMap(row => row[index] || []);
      const isMostly = (predicate: (cell: string) => boolean): boolean =>
        2 * cells.filter(predicate).length > dataRows.length;
      return {
        index,
        distinctShare: new Set(cells).size / cells.length,
        isNumeric: isMostly(cell => parseShirtNumber(cell) !== null),
        isName:
          isMostly(
            cell => hasLetter(cell) && !/^[A-Z]{1,2}$|[\d@]/.test(cell),
          ) && !cells.some(isAnnotation),
        isOneWord: isMostly(cell => !cell.includes(' ')),
      };
    },
  );
  const numberColumns = columns.filter(column => column.isNumeric);
  const [name, nextName] = columns.filter(
    column => column.isName && column.distinctShare > 0.5,
  );
  if (
    !name ||
    numberColumns.length === 0 ||
    (dataRows.length === 1 && numberColumns.length > 1)
  ) {
    return null;
  }
  const hasSurnameColumn = name.isOneWord && nextName?.index === name.index + 1;
  return {
    firstRowIndex: rows.findIndex(row =>
      numberColumns.some(({ index }) => parseShirtNumber(row[index]) !== null),
    ),
    nameColumns: hasSurnameColumn ? [name.index, name.index + 1] : [name.index],
    numberColumn: numberColumns.find(column => column.distinctShare > 0.8)
      ?.index,
  };
}

function readPlayer(
  row: Row,
  { nameColumns, numberColumn = -1 }: TableLayout,
): string {
  const name = nameColumns.flatMap(index => row[index] || []).join(' ');
  const shirtNumber = parseShirtNumber(
    row[numberColumn]?.replace(/[.,]0+$/, ''),
  );
  const { name: bareName, trailingNumber } = parseEntry(name);
  return bareName === '' || isTitle(name)
    ? ''
    : formatPlayerLabel({
        shirtNumber,
        name: trailingNumber === null ? bareName : name,
      });
}

function splitRows(text: string, delimiter: string): Row[] {
  // Papa Parse recognises an opening quote only directly after the delimiter.
  const input = text.replace(/([,;|]) "/g, '$1"');
  const { data, errors } = Papa.parse<Row>(input, { delimiter, newline: '\n' });
  return errors.length > 0 && input.includes('"')
    ? splitRows(input.replace(/"/g, ''), delimiter)
    : data.map(row => row.map(cell => cell.replace(/\s+/g, ' ').trim()));
}

/** Reads a table that has a header or a column of numbers, or returns null. */
export function readTable(lines: RosterLine[]): ParsedRoster | null {
  if (lines.some(line => parseVerbatimLabel(line.source) !== null)) {
    return null;
  }
  const text = lines.map(line => line.text).join('\n');
  for (const delimiter of DELIMITERS.filter(candidate =>
    text.includes(candidate),
  )) {
    const rows = splitRows(text, delimiter).filter(row => row.some(Boolean));
    const sample = rows
      .slice(0, SAMPLE_SIZE)
      .map(row => row.slice(0, SAMPLE_SIZE));
    const layout = findLayoutByHeader(sample) ?? findLayoutByContent(sample);
    if (layout) {
      const labels = rows.map((row, index) =>
        index < layout.firstRowIndex ? '' : readPlayer(row, layout),
      );
      const excludedRows = rows.filter((_, index) => labels[index] === '');
      return {
        players: labels.filter(label => label !== ''),
        excludedLines: formatExcludedLines(
          excludedRows.map(row => ({
            source: row.join(delimiter.replace('\t', ' ')),
          })),
        ),
        ambiguity: null,
      };
    }
  }
  return null;
}
