import { NewerSchemaError } from './errors';
import { MIGRATIONS } from './migrations';
import type { Migration } from './migrations';
import { runInTransaction } from './runInTransaction';
import type { SqlConnection } from './SqlConnection';

const CONNECTION_PRAGMAS = [
  // With these three, COMMIT returns only after the log is flushed to storage.
  'PRAGMA synchronous = FULL',
  'PRAGMA fullfsync = ON',
  'PRAGMA journal_mode = WAL',
  // On Android 7 to 12, SQLite finds no writable temporary directory.
  'PRAGMA temp_store = MEMORY',
];

function countOrphanRows(connection: SqlConnection): number {
  return connection.executeSql('PRAGMA foreign_key_check').length;
}

function applyMigration(
  connection: SqlConnection,
  statements: Migration,
  version: number,
): void {
  runInTransaction(connection, () => {
    // A row that was already orphaned must not lock the user out.
    const expectedCount = countOrphanRows(connection);
    statements.forEach(sql => connection.executeSql(sql));
    const orphanCount = countOrphanRows(connection);
    if (orphanCount > expectedCount) {
      throw new Error(
        `foreign_key_check after migration ${version} must report at most ${expectedCount} rows, received ${orphanCount}`,
      );
    }
    connection.executeSql(`PRAGMA user_version = ${version}`);
  });
}

/** Configures `connection` and migrates its database to the current schema. */
export function prepareDatabase(
  connection: SqlConnection,
  migrations = MIGRATIONS,
): void {
  // Read before any pragma, since setting journal_mode can write to the file.
  const [row] = connection.executeSql<{ user_version: number }>(
    'PRAGMA user_version',
  );
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new NewerSchemaError(storedVersion, migrations.length);
  }
  CONNECTION_PRAGMAS.forEach(sql => connection.executeSql(sql));

  // With foreign keys on, dropping a table to rebuild it deletes its child
  // rows. The pragma has no effect inside a transaction.
  connection.executeSql('PRAGMA foreign_keys = OFF');
  migrations.forEach((statements, index) => {
    if (index >= storedVersion) {
      applyMigration(connection, statements, index + 1);
    }
  });
  connection.executeSql('PRAGMA foreign_keys = ON');
}
