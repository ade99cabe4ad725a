import { join } from 'node:path';
import { createNodeSqlConnection } from '@test/createNodeSqlConnection';
import { createTemporaryDirectory } from '@test/createTemporaryDirectory';
import { dumpDatabase, dumpTables } from '@test/dumpTables';
import { failNextStatement } from '@test/failNextStatement';
import { loadFixture } from '@test/loadFixture';
import { recordStatements } from '@test/recordStatements';
import { MIGRATIONS } from './migrations';
import { prepareDatabase } from './prepareDatabase';

const directory = createTemporaryDirectory();

test.each([
  ['journal_mode', 'wal'],
  ['synchronous', 2],
  ['fullfsync', 1],
  ['foreign_keys', 1],
  ['temp_store', 2],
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

function openDatabase(fixtureName, migrations?) {
  const connection = createNodeSqlConnection();
  if (fixtureName) {
    loadFixture(connection, fixtureName);
  }
  if (migrations) {
    prepareDatabase(connection, migrations);
  }
  return connection;
}

test.each([
  [0, null],
  [1, 'schemaVersion1'],
  [1, 'schemaVersion1Matches'],
])(
  'from version %i (%s), a failure of any statement keeps the last committed version, and the next open succeeds',
  (storedVersion, fixtureName) => {
    const expectedDumps = [0, ...MIGRATIONS.map((_, index) => index + 1)]
      .slice(storedVersion)
      .map(version =>
        dumpDatabase(openDatabase(fixtureName, MIGRATIONS.slice(0, version))),
      );
    const reference = openDatabase(fixtureName);
    const statements = recordStatements(reference, () =>
      prepareDatabase(reference),
    );
    expect(statements).toEqual(
      expect.arrayContaining(MIGRATIONS.slice(storedVersion).flat()),
    );

    for (const failingIndex of statements.keys()) {
      const connection = openDatabase(fixtureName);
      const commitCount = statements
        .slice(0, failingIndex)
        .filter(sql => sql === 'COMMIT').length;
      failNextStatement(connection, (_, index) => index === failingIndex);

      expect(() => prepareDatabase(connection)).toThrow('disk I/O error');
      expect(dumpDatabase(connection)).toEqual(expectedDumps[commitCount]);

      prepareDatabase(connection);
      expect(dumpDatabase(connection)).toEqual(expectedDumps.at(-1));
    }
  },
);

describe('a later migration', () => {
  const ADD_VENUE = [
    'ALTER TABLE matches ADD COLUMN venue TEXT',
    "UPDATE matches SET venue = homeName || ' Park'",
  ];
  let connection;

  beforeEach(() => {
    connection = openDatabase('schemaVersion1', MIGRATIONS);
  });

  test('that rebuilds matches keeps every child row, and deletion still cascades', () => {
    const expectedTables = dumpTables(connection);
    const [{ sql }] = connection.executeSql(
      "SELECT sql FROM sqlite_schema WHERE name = 'matches'",
    );

    prepareDatabase(connection, [
      ...MIGRATIONS,
      [
        sql.replace('matches', 'new_matches'),
        'INSERT INTO new_matches SELECT * FROM matches',
        'DROP TABLE matches',
        'ALTER TABLE new_matches RENAME TO matches',
      ],
    ]);

    expect(dumpTables(connection)).toEqual(expectedTables);
    connection.executeSql('DELETE FROM matches');
    for (const name of ['events', 'period_runs', 'rosters', 'sin_bins']) {
      expect(expectedTables[name]).not.toEqual([]);
      expect(dumpTables(connection)[name]).toEqual([]);
    }
  });

  test.each([
    [
      'SQLite rejects',
      ['DELETE FROM sin_bins', 'UPDATE matches SET homeName = NULL'],
      'NOT NULL constraint',
    ],
    ['orphans rows', ['DELETE FROM matches'], 'foreign_key_check'],
  ])(
    'that %s is rolled back, and the one before it is kept',
    (_, statements, expectedMessage) => {
      const keptMigrations = [...MIGRATIONS, ADD_VENUE];
      expect(() =>
        prepareDatabase(connection, [...keptMigrations, statements]),
      ).toThrow(expectedMessage);
      expect(dumpDatabase(connection)).toEqual(
        dumpDatabase(openDatabase('schemaVersion1', keptMigrations)),
      );
    },
  );

  test('is not blocked by a row that was already orphaned', () => {
    connection.executeSql('PRAGMA foreign_keys = OFF');
    connection.executeSql("DELETE FROM events WHERE type = 'sinBin'");
    prepareDatabase(connection, [...MIGRATIONS, ADD_VENUE]);
    expect(dumpDatabase(connection).user_version).toBe(MIGRATIONS.length + 1);
  });
});
