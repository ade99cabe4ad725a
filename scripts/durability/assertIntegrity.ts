import type { SqlConnection } from '@data/db/SqlConnection';

/** Throws if SQLite finds the database inconsistent. */
export function assertIntegrity(connection: SqlConnection): void {
  const violations = [
    ...connection.executeSql('PRAGMA integrity_check'),
    ...connection.executeSql('PRAGMA foreign_key_check'),
  ].filter(row => row.integrity_check !== 'ok');
  if (violations.length > 0) {
    throw new Error(`SQLite reports ${JSON.stringify(violations)}`);
  }
}
