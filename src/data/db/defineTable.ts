import type { SqlConnection, SqlValue } from './SqlConnection';

export interface Table<Row> {
  upsertRow(connection: SqlConnection, row: Row): void;
  /**
   * Writes the difference between two versions of a list whose rows are only
   * appended, removed from the end, or changed at their index.
   */
  syncRows(
    connection: SqlConnection,
    previousRows: readonly Row[],
    nextRows: readonly Row[],
  ): void;
}

/** Encodes a boolean as 0 or 1, and an object or array as JSON. */
function encodeValue(value: unknown): SqlValue {
  if (value === null || typeof value === 'string') {
    return value;
  }
  return typeof value === 'object' ? JSON.stringify(value) : Number(value);
}

/** Builds the write statements of a table whose columns are fields of `Row`. */
export function defineTable<Row>(
  name: string,
  keyColumns: (keyof Row & string)[],
  valueColumns: (keyof Row & string)[],
): Table<Row> {
  const columns = [...keyColumns, ...valueColumns];
  // An upsert makes a retry safe after a COMMIT whose outcome is unknown.
  const upsertSql = `INSERT INTO ${name} (${columns.join(', ')})
    VALUES (${columns.map(() => '?').join(', ')})
    ON CONFLICT (${keyColumns.join(', ')}) DO UPDATE
    SET ${valueColumns.map(column => `${column} = excluded.${column}`).join(', ')}`;
  const deleteSql = `DELETE FROM ${name}
    WHERE ${keyColumns.map(column => `${column} = ?`).join(' AND ')}`;

  function upsertRow(connection: SqlConnection, row: Row): void {
    connection.executeSql(
      upsertSql,
      columns.map(column => encodeValue(row[column])),
    );
  }

  return {
    upsertRow,
    syncRows(connection, previousRows, nextRows) {
      nextRows.forEach((row, index) => {
        const previous = previousRows[index];
        if (
          row !== previous &&
          columns.some(column => row[column] !== previous?.[column])
        ) {
          upsertRow(connection, row);
        }
      });
      for (const row of previousRows.slice(nextRows.length)) {
        connection.executeSql(
          deleteSql,
          keyColumns.map(column => encodeValue(row[column])),
        );
      }
    },
  };
}
