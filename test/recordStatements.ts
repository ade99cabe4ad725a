import type { SqlConnection } from '@data/db/SqlConnection';

/** Runs `operation` and returns the SQL that it executed on `connection`. */
export function recordStatements(
  connection: SqlConnection,
  operation: () => void,
): string[] {
  const { executeSql } = connection;
  const statements: string[] = [];
  connection.executeSql = (sql, parameters) => {
    statements.push(sql);
    return executeSql(sql, parameters);
  };
  try {
    operation();
  } finally {
    connection.executeSql = executeSql;
  }
  return statements;
}
