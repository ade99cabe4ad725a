import type { SqlConnection } from './SqlConnection';

/** Runs `operation` in one transaction, which has committed when this returns. */
export function runInTransaction<Result>(
  connection: SqlConnection,
  operation: () => Result,
): Result {
  try {
    // BEGIN is inside the try block: if an earlier ROLLBACK failed and left a
    // transaction open, BEGIN throws and the ROLLBACK below closes it.
    connection.executeSql('BEGIN IMMEDIATE');
    const result = operation();
    connection.executeSql('COMMIT');
    return result;
  } catch (error) {
    try {
      connection.executeSql('ROLLBACK');
    } catch {
      // SQLite rolls back by itself on SQLITE_FULL, so ROLLBACK can throw.
    }
    throw error;
  }
}
