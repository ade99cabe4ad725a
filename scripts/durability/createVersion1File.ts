import { createNodeSqlConnection } from '@test/createNodeSqlConnection';
import { loadFixture } from '@test/loadFixture';

const TABLE_NAMES = ['matches', 'rosters', 'period_runs', 'events', 'sin_bins'];
const ID_COLUMNS = ['id', 'matchId', 'eventId', 'notificationId'];

/** Writes the version 1 fixture, with `copyCount` more of each finished match. */
export function createVersion1File(path: string, copyCount: number): void {
  const connection = createNodeSqlConnection();
  const { executeSql } = connection;
  loadFixture(connection, 'schemaVersion1Matches');
  for (const tableName of TABLE_NAMES) {
    const columns = executeSql<{ name: string }>(
      `PRAGMA table_info(${tableName})`,
    ).map(({ name }) => name);
    const values = columns.map(name =>
      ID_COLUMNS.includes(name) ? `copyNumber || '-' || ${name}` : name,
    );
    // The first column of each table starts with the id of its match.
    executeSql(
      `WITH RECURSIVE copies (copyNumber) AS (
          SELECT 1 UNION ALL SELECT copyNumber + 1 FROM copies LIMIT ?)
        INSERT INTO ${tableName} SELECT ${values} FROM copies, ${tableName}
        WHERE ${columns[0]} NOT LIKE (
          SELECT id || '%' FROM matches WHERE status <> 'finished')`,
      [copyCount],
    );
  }
  executeSql('VACUUM INTO ?', [path]);
  connection.close();
}
