import type { SqlConnection } from './SqlConnection';

/** Returns false if ROLLBACK throws, as it does with no open transaction. */
function tryRollback(connection: SqlConnection): boolean {
  try {
    connection.executeSql('ROLLBACK');
    return true;
  } catch {
    return false;
  }
}

function beginTransaction(connection: SqlConnection): void {
  try {
    connection.executeSql('BEGIN IMMEDIATE');
  } catch (error) {
    // An earlier ROLLBACK that failed has left its transaction open.
    if (!tryRollback(connection)) {
      throw error;
    }
    connection.executeSql('BEGIN IMMEDIATE');
  }
}

/** Runs `operation` in one transaction, which has committed when this returns. */
export function runInTransaction<Result>(
  connection: SqlConnection,
  operation: () => Result,
): Result {
  beginTransaction(connection);
  try {
    const result = operation();
    connection.executeSql('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on SQLITE_FULL, so ROLLBACK can throw.
    tryRollback(connection);
    throw error;
  }
}
