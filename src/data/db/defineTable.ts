import type { SqlConnection, SqlValue } from './SqlConnection';

export interface Table<Row> {
  /** Writes the difference between two lists of rows, matched by primary key. */
  syncRows(
    connection: SqlConnection,
    previousRows: readonly Row[],
    nextRows: readonly Row[],
  ): void;
}

/** Encodes a boolean as 0 or 1, an object as JSON, and undefined as NULL. */
function encodeValue(value: unknown = null): SqlValue {
  if (value === null || typeof value === 'string') {
    return value;
  }
  return typeof value === 'object' ? JSON.stringify(value) : Number(value);
}

/** Returns both lists without the equal rows that they start and end with. */
function trimSharedRows<Row>(
  first: readonly Row[],
  second: readonly Row[],
  areEqual: (firstRow: Row, secondRow: Row) => boolean,
): [Row[], Row[]] {
  let start = 0;
  let firstEnd = first.length;
  let secondEnd = second.length;
  while (
    start < Math.min(firstEnd, secondEnd) &&
    areEqual(first[start]!, second[start]!)
  ) {
    start += 1;
  }
  while (
    Math.min(firstEnd, secondEnd) > start &&
    areEqual(first[firstEnd - 1]!, second[secondEnd - 1]!)
  ) {
    firstEnd -= 1;
    secondEnd -= 1;
  }
  return [first.slice(start, firstEnd), second.slice(start, secondEnd)];
}

/** A field of any member of the union `Row`. */
type Column<Row> = Row extends unknown ? keyof Row & string : never;

/**
 * Builds the write statements of a table whose columns are fields of `Row`. With
 * `replacesRows`, a write succeeds whether or not its row is stored. That suits
 * a table without children, whose rows the loaded record fully determines.
 */
export function defineTable<Row extends object>(
  name: string,
  keyColumns: Column<Row>[],
  valueColumns: Column<Row>[],
  { replacesRows = false } = {},
): Table<Row> {
  const columns = [...keyColumns, ...valueColumns];
  const keyCondition = keyColumns.map(column => `${column} = ?`).join(' AND ');
  const insertSql = `${replacesRows ? 'REPLACE' : 'INSERT'} INTO ${name} (${columns.join(', ')})
    VALUES (${columns.map(() => '?').join(', ')})`;
  const deleteSql = `DELETE FROM ${name} WHERE ${keyCondition}`;

  function encodeColumns(row: Row, selectedColumns: Column<Row>[]): SqlValue[] {
    return selectedColumns.map(column => encodeValue(row[column as keyof Row]));
  }

  function areEqual(first: Row, second: Row): boolean {
    return (
      first === second ||
      columns.every(
        column => first[column as keyof Row] === second[column as keyof Row],
      )
    );
  }

  function indexRows(rows: Row[]): Map<string, Row> {
    return new Map(
      rows.map(row => [encodeColumns(row, keyColumns).join(), row]),
    );
  }

  function writeRow(connection: SqlConnection, row: Row, previous?: Row): void {
    const changedColumns = valueColumns.filter(
      column =>
        !previous || row[column as keyof Row] !== previous[column as keyof Row],
    );
    if (changedColumns.length === 0) {
      return;
    }
    if (previous && !replacesRows) {
      // Naming only the changed columns spares SQLite rewriting the indexes.
      connection.executeSql(
        `UPDATE ${name} SET ${changedColumns.join(' = ?, ')} = ? WHERE ${keyCondition}`,
        encodeColumns(row, [...changedColumns, ...keyColumns]),
      );
    } else {
      connection.executeSql(insertSql, encodeColumns(row, columns));
    }
  }

  return {
    syncRows(connection, previousRows, nextRows) {
      const [previousPart, nextPart] = trimSharedRows(
        previousRows,
        nextRows,
        areEqual,
      );
      if (previousPart.length + nextPart.length === 0) {
        return;
      }
      const previousByKey = indexRows(previousPart);
      const nextByKey = indexRows(nextPart);
      previousByKey.forEach((row, key) => {
        if (!nextByKey.has(key)) {
          connection.executeSql(deleteSql, encodeColumns(row, keyColumns));
        }
      });
      nextByKey.forEach((row, key) =>
        writeRow(connection, row, previousByKey.get(key)),
      );
    },
  };
}
