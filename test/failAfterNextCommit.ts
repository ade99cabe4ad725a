import type { SqlConnection } from '@data/db/SqlConnection';
import { failNextStatement } from './failNextStatement';

/** Makes the next COMMIT on `connection` throw after it has been applied. */
export function failAfterNextCommit(connection: SqlConnection): void {
  const { executeSql } = connection;
  failNextStatement(
    connection,
    sql => sql === 'COMMIT' && Boolean(executeSql(sql)),
  );
}
