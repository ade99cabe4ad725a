import { join } from 'node:path';
import { createNodeSqlConnection } from '@test/createNodeSqlConnection';
import { createTemporaryDirectory } from '@test/createTemporaryDirectory';
import { prepareDatabase } from './prepareDatabase';

const directory = createTemporaryDirectory();

test.each([
  ['journal_mode', 'wal'],
  ['synchronous', 2],
  ['fullfsync', 1],
  ['foreign_keys', 1],
])('every open sets %s to %s', (pragma, expectedValue) => {
  const connection = createNodeSqlConnection(join(directory, pragma));
  prepareDatabase(connection);
  connection.executeSql(`PRAGMA ${pragma} = OFF`);
  prepareDatabase(connection);
  expect(connection.executeSql(`PRAGMA ${pragma}`)).toEqual([
    { [pragma]: expectedValue },
  ]);
  connection.close();
});
