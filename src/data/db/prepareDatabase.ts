import { NewerSchemaError } from './errors';
import { MIGRATIONS } from './migrations';
import { runInTransaction } from './runInTransaction';
import type { SqlConnection } from './SqlConnection';

// With these settings, COMMIT returns only after the log is flushed to storage.
const CONNECTION_PRAGMAS = [
  'PRAGMA synchronous = FULL',
  'PRAGMA fullfsync = ON',
  'PRAGMA journal_mode = WAL',
  'PRAGMA foreign_keys = ON',
];

/** Configures `connection` and migrates its database to the current schema. */
export function prepareDatabase(connection: SqlConnection): void {
  // Read before any pragma, since setting journal_mode can write to the file.
  const [row] = connection.executeSql<{ user_version: number }>(
    'PRAGMA user_version',
  );
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) {
    throw new NewerSchemaError(storedVersion, MIGRATIONS.length);
  }
  CONNECTION_PRAGMAS.forEach(sql => connection.executeSql(sql));

  MIGRATIONS.forEach((statements, index) => {
    if (index >= storedVersion) {
      runInTransaction(connection, () => {
        statements.forEach(sql => connection.executeSql(sql));
        connection.executeSql(`PRAGMA user_version = ${index + 1}`);
      });
    }
  });
}
