import { open, type DB } from '@op-engineering/op-sqlite';
import type { SqlConnection, SqlValue } from './SqlConnection';

const DATABASE_FILE_NAME = 'whistlemark.sqlite';

/**
 * op-sqlite resolves a relative `location` under `Library/` on iOS and under
 * `databases/` on Android. AppDelegate.swift excludes the directory with this
 * name from iOS backups, which also covers the `-wal` and `-shm` files.
 */
const DATABASE_DIRECTORY_NAME = 'MatchData';

/** Returns the phone's connection. The first `executeSql` opens the file. */
export function createOpSqliteConnection(): SqlConnection {
  let database: DB | undefined;

  return {
    executeSql<Row>(sql: string, parameters?: SqlValue[]): Row[] {
      database ??= open({
        name: DATABASE_FILE_NAME,
        location: DATABASE_DIRECTORY_NAME,
      });
      return database.executeSync(sql, parameters).rows as Row[];
    },
  };
}
