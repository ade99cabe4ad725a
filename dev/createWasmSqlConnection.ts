import initializeSqlite from '@sqlite.org/sqlite-wasm';
import type { SqlConnection, SqlValue } from '@data/db/SqlConnection';

/** Opens SQLite in localStorage, which is synchronous and survives a reload. */
export async function createWasmSqlConnection(failWriteCheckbox: {
  checked: boolean;
}): Promise<SqlConnection> {
  const sqlite = await initializeSqlite();
  const database = new sqlite.oo1.JsStorageDb('local');
  return {
    executeSql<Row>(sql: string, parameters?: SqlValue[]): Row[] {
      if (sql === 'COMMIT' && failWriteCheckbox.checked) {
        failWriteCheckbox.checked = false;
        throw new Error('disk I/O error');
      }
      return database.selectObjects(sql, parameters) as Row[];
    },
  };
}
