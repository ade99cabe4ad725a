import Papa from 'papaparse';
import { hasLetter } from '@domain/text';
import type { RosterLine } from '../lines';

export interface TableRow {
  /** The pasted line on which the row starts. */
  source: string;
  cells: string[];
  /** The number of cells with a letter, a digit or a number sign. */
  valueCount: number;
}

function parseCells(
  text: string,
  delimiter: string,
): Papa.ParseResult<string[]> {
  // Papa Parse recognises an opening quote only directly after the delimiter.
  return Papa.parse<string[]>(text.replace(/([,;|]) +"/g, '$1"'), {
    delimiter,
    newline: '\n',
  });
}

function createRow(rawCells: readonly string[], source: string): TableRow {
  const cells = rawCells.map(cell =>
    hasLetter(cell) || /[\d#№]/.test(cell)
      ? cell.replace(/\s+/g, ' ').trim()
      : '',
  );
  return {
    source,
    cells,
    valueCount: cells.filter(cell => cell !== '').length,
  };
}

/** Splits `lines` into cells. A quoted cell can span several lines. */
export function parseRows(
  lines: readonly RosterLine[],
  delimiter: string,
): TableRow[] {
  const { data, errors } = parseCells(
    lines.map(line => line.text).join('\n'),
    delimiter,
  );
  if (errors.length > 0) {
    // An unbalanced quote would otherwise absorb every later row.
    return lines.map(({ text, source }) => {
      const result = text.includes('"') ? parseCells(text, delimiter) : null;
      return createRow(
        result?.errors.length === 0
          ? result.data.flat()
          : text.split(delimiter),
        source,
      );
    });
  }
  let lineIndex = 0;
  return data.map(cells => {
    const row = createRow(cells, lines[lineIndex]?.source ?? '');
    lineIndex += cells.join('').split('\n').length;
    return row;
  });
}
