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

/** As `dumpTables`, with only the rows that refer to the match `matchId`. */
export function dumpMatchRows(
  connection: SqlConnection,
  matchId: string,
): Record<string, SqlRow[]> {
  return Object.fromEntries(
    Object.entries(dumpTables(connection)).map(([name, rows]) => [
      name,
      rows.filter(row =>
        String(row.matchId ?? row.eventId ?? row.id).startsWith(matchId),
      ),
    ]),
  );
}

/** Returns `user_version`, the schema and every table. */
export function dumpDatabase(connection: SqlConnection): object {
  return {
    ...connection.executeSql('PRAGMA user_version')[0],
    schema: connection.executeSql(
      'SELECT sql FROM sqlite_schema ORDER BY name',
    ),
    tables: dumpTables(connection),
  };
}
