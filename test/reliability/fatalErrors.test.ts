import { mkdtempSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { isCorruptionError, NewerSchemaError } from '@data/db/errors';
import { MIGRATIONS } from '@data/db/migrations';
import { createMatchStore } from '@data/store/createMatchStore';
import { createMatchDriver, startTestMatch } from '../createMatchDriver';
import { createTemporaryDirectory } from '../createTemporaryDirectory';
import { createTestServices } from '../createTestServices';
import { failNextCommit } from '../failNextCommit';
import { failNextStatement } from '../failNextStatement';
import { recordStatements } from '../recordStatements';

const PAGE_SIZE = 4096;
const USER_VERSION_OFFSET = 60;

/** Expects `fatalError`, and that no kind of write runs SQL any more. */
function expectFatalCorruption(driver) {
  const { actions, getState } = driver.store;
  expect(isCorruptionError(getState().fatalError)).toBe(true);
  const statements = recordStatements(driver.services.sqlConnection, () => {
    actions.retryFailedWrite();
    actions.sampleClock();
    expect(driver.saveTeamEvent('goal', 'away')).toBe('failed');
  });
  expect(statements).toEqual([]);
}

describe('a database file', () => {
  const parentDirectory = createTemporaryDirectory();

  /** Stores a match, then opens a copy of its file that `editBytes` returned. */
  function openEditedCopy(editBytes) {
    const directory = mkdtempSync(join(parentDirectory, 'case-'));
    const sourcePath = join(directory, 'source.sqlite');
    const copyPath = join(directory, 'copy.sqlite');
    const driver = createMatchDriver(createTestServices(sourcePath));
    const { executeSql } = driver.services.sqlConnection;
    driver.startMatch();
    driver.saveTeamEvent('goal', 'home', 'Sam');
    executeSql('PRAGMA wal_checkpoint(TRUNCATE)');
    const bytes = editBytes(readFileSync(sourcePath), executeSql);
    writeFileSync(copyPath, bytes);
    writeFileSync(`${copyPath}-wal`, '');
    return {
      services: createTestServices(copyPath),
      expectUnchangedFile() {
        expect(readFileSync(copyPath).equals(bytes)).toBe(true);
        expect(readFileSync(`${copyPath}-wal`)).toHaveLength(0);
      },
    };
  }

  function overwriteRootPage(tableName) {
    return (bytes, executeSql) => {
      const [{ rootpage }] = executeSql(
        'SELECT rootpage FROM sqlite_schema WHERE name = ?',
        [tableName],
      );
      return bytes.fill(0xff, (rootpage - 1) * PAGE_SIZE, rootpage * PAGE_SIZE);
    };
  }

  test.each([
    ['a corrupt header', bytes => bytes.fill(0xff, 0, 16)],
    ['a corrupt schema', bytes => bytes.fill(0xff, 100, PAGE_SIZE)],
    ['missing pages', bytes => bytes.subarray(0, 3 * PAGE_SIZE)],
    ...['matches', 'events', 'rosters', 'formats'].map(tableName => [
      `a corrupt ${tableName} table`,
      overwriteRootPage(tableName),
    ]),
  ])('with %s is refused at every launch, unchanged', (_, editBytes) => {
    const { services, expectUnchangedFile } = openEditedCopy(editBytes);
    expect(() => createMatchStore(services)).toThrow(
      /malformed|not a database/,
    );
    expect(() => createMatchStore(services)).toThrow(
      /malformed|not a database/,
    );
    expectUnchangedFile();
  });

  test('with a newer schema version is refused, unchanged', () => {
    const { services, expectUnchangedFile } = openEditedCopy(bytes => {
      bytes.writeUInt32BE(MIGRATIONS.length + 1, USER_VERSION_OFFSET);
      return bytes;
    });
    expect(() => createMatchStore(services)).toThrow(NewerSchemaError);
    expectUnchangedFile();
  });

  test('whose corruption a write finds sets fatalError and accepts no write', () => {
    const { services } = openEditedCopy(overwriteRootPage('period_runs'));
    const driver = createMatchDriver(services);

    expect(driver.saveTimingEvent('periodEnd')).toBe('failed');

    expectFatalCorruption(driver);
    expect(driver.store.getState()).toMatchObject({
      failedWrite: null,
      match: { status: 'live' },
    });
    driver.relaunchStore();
    expect(driver.listEventTypes()).toEqual(['goal']);
  });
});

test('corruption that History finds sets fatalError and accepts no Retry', () => {
  const driver = startTestMatch();
  const { sqlConnection } = driver.services;
  failNextCommit(sqlConnection);
  driver.saveTeamEvent('goal', 'home');
  failNextStatement(
    sqlConnection,
    () => true,
    'database disk image is malformed',
  );

  driver.store.actions.loadFirstHistoryPage();

  expectFatalCorruption(driver);
});

test('a failed read at launch throws, and never reports a valid match as damaged', () => {
  const driver = startTestMatch();
  const { sqlConnection } = driver.services;
  const queries = recordStatements(sqlConnection, driver.relaunchStore).filter(
    sql => sql.startsWith('SELECT'),
  );
  expect(queries).toContainEqual(expect.stringContaining('FROM events'));
  for (const failingSql of queries) {
    failNextStatement(sqlConnection, sql => sql === failingSql);
    expect(driver.relaunchStore).toThrow('disk I/O error');
  }
});
