import Database from 'libsql';
import type { SqlConnection, SqlValue } from '@data/db/SqlConnection';

export interface NodeSqlConnection extends SqlConnection {
  close(): void;
}

type StatementRunner = (parameters: SqlValue[]) => unknown[];

/** Opens real SQLite in Node, on the file at `path` or in memory. */
export function createNodeSqlConnection(path = ':memory:'): NodeSqlConnection {
  const database = new Database(path);
  const runners = new Map<string, StatementRunner>();

  function prepareStatement(sql: string): StatementRunner {
    const statement = database.prepare(sql);
    if (statement.columns().length > 0) {
      return parameters => statement.all(parameters);
    }
    return parameters => {
      statement.run(parameters);
      return [];
    };
  }

  return {
    executeSql<Row>(sql: string, parameters: SqlValue[] = []): Row[] {
      const runStatement = runners.get(sql) ?? prepareStatement(sql);
      // SQLite evaluates some pragmas when it prepares them.
      if (!sql.startsWith('PRAGMA')) {
        runners.set(sql, runStatement);
      }
      return runStatement(parameters) as Row[];
    },
    close() {
      runners.clear();
      database.close();
    },
  };
}
