import type { SqlConnection, SqlRow } from '@data/db/SqlConnection';

/** Returns every row of every table, keyed by table name, in a stable order. */
export function dumpTables(
  connection: SqlConnection,
): Record<string, SqlRow[]> {
  const tables = connection.executeSql<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name",
  );
  return Object.fromEntries(
    tables.map(({ name }) => [
      name,
      connection.executeSql(`SELECT * FROM ${name} ORDER BY 1, 2`),
    ]),
  );
}
