import type { SqlConnection } from '@data/db/SqlConnection';

/** Makes the next COMMIT on `connection` throw `message` without running. */
export function failNextCommit(
  connection: SqlConnection,
  message = 'disk I/O error',
): void {
  const { executeSql } = connection;
  connection.executeSql = (sql, parameters) => {
    if (sql === 'COMMIT') {
      connection.executeSql = executeSql;
      throw new Error(message);
    }
    return executeSql(sql, parameters);
  };
}
