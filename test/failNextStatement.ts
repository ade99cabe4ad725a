import type { SqlConnection } from '@data/db/SqlConnection';

/**
 * Makes the next statement that passes `predicate` throw `message` without
 * running. `statementIndex` counts the statements since this call.
 */
export function failNextStatement(
  connection: SqlConnection,
  predicate: (sql: string, statementIndex: number) => boolean,
  message = 'disk I/O error',
): void {
  const { executeSql } = connection;
  let statementIndex = 0;
  connection.executeSql = (sql, parameters) => {
    if (predicate(sql, statementIndex++)) {
      connection.executeSql = executeSql;
      throw new Error(message);
    }
    return executeSql(sql, parameters);
  };
}
