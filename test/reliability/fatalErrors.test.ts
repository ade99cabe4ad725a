import { mkdtempSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { isCorruptionError, NewerSchemaError } from '@data/db/errors';
import * as migrations from '@data/db/migrations';
import { prepareDatabase } from '@data/db/prepareDatabase';
import { createMatchStore } from '@data/store/createMatchStore';
import { DEFAULT_RULES } from '@domain/format/presets';
import { createMatchDriver, startTestMatch } from '../createMatchDriver';
import { createTemporaryDirectory } from '../createTemporaryDirectory';
import { createTestServices } from '../createTestServices';
import { dumpTables } from '../dumpTables';
import { failNextCommit } from '../failNextCommit';
import { failNextStatement } from '../failNextStatement';
import { recordStatements } from '../recordStatements';

const PAGE_SIZE = 4096;
const USER_VERSION_OFFSET = 60;

describe('a database file', () => {
  const parentDirectory = createTemporaryDirectory();

  /** Stores a match, then opens a copy of its file that `editBytes` returned. */
  function openEditedCopy(editBytes, { isFinished = false } = {}) {
    const directory = mkdtempSync(join(parentDirectory, 'case-'));
    const sourcePath = join(directory, 'source.sqlite');
    const copyPath = join(directory, 'copy.sqlite');
    const driver = createMatchDriver(createTestServices(sourcePath));
    const { executeSql } = driver.services.sqlConnection;
    driver.startMatch();
    driver.saveTeamEvent('goal', 'home', 'Sam');
    driver.endPeriods(isFinished ? 2 : 0);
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
      bytes.writeUInt32BE(
        migrations.MIGRATIONS.length + 1,
        USER_VERSION_OFFSET,
      );
      return bytes;
    });
    expect(() => createMatchStore(services)).toThrow(NewerSchemaError);
    expectUnchangedFile();
  });

  test('whose corruption a write finds sets fatalError and accepts no write', () => {
    const { services, expectUnchangedFile } = openEditedCopy(
      overwriteRootPage('period_runs'),
    );
    const driver = createMatchDriver(services);

    expect(driver.saveTimingEvent('periodEnd')).toBe('failed');

    const { match, failedWrite, fatalError } = driver.store.getState();
    expect(isCorruptionError(fatalError)).toBe(true);
    expect(failedWrite).toBeNull();
    expect(match.status).toBe('live');
    expect(driver.saveTeamEvent('goal', 'away')).toBe('actionUnavailable');
    expectUnchangedFile();
  });

  test('whose corruption History finds sets fatalError and accepts no Retry', () => {
    const { services, expectUnchangedFile } = openEditedCopy(
      overwriteRootPage('events'),
      { isFinished: true },
    );
    const { actions, getState } = createMatchStore(services);
    failNextCommit(services.sqlConnection);
    actions.saveFormat({ name: 'Cup', rules: DEFAULT_RULES });

    actions.loadFirstHistoryPage();

    expect(isCorruptionError(getState().fatalError)).toBe(true);
    expect(actions.retryFailedWrite()).toBe('actionUnavailable');
    expectUnchangedFile();
  });
});

describe('a migration', () => {
  const ADD_VENUE = [
    'ALTER TABLE matches ADD COLUMN venue TEXT',
    "UPDATE matches SET venue = homeName || ' Park'",
  ];

  function createStoredMatch() {
    const driver = startTestMatch();
    driver.saveTeamEvent('goal', 'home', 'Sam');
    return driver.services;
  }

  function appendMigrations(...statementLists) {
    jest.replaceProperty(migrations, 'MIGRATIONS', [
      ...migrations.MIGRATIONS,
      ...statementLists,
    ]);
  }

  function dumpDatabase({ sqlConnection }) {
    return {
      ...sqlConnection.executeSql('PRAGMA user_version')[0],
      schema: sqlConnection.executeSql('SELECT sql FROM sqlite_schema'),
      tables: dumpTables(sqlConnection),
    };
  }

  function createOutdatedServices() {
    jest.restoreAllMocks();
    const services = createStoredMatch();
    appendMigrations(ADD_VENUE);
    return services;
  }

  afterEach(() => jest.restoreAllMocks());

  test.each([
    ['an empty database', () => createTestServices()],
    ['a stored match', createOutdatedServices],
  ])('of %s changes nothing if any statement fails', (_, createServices) => {
    const reference = createServices();
    const statements = recordStatements(reference.sqlConnection, () =>
      prepareDatabase(reference.sqlConnection),
    );
    expect(statements).toContain('COMMIT');

    for (const failingIndex of statements.keys()) {
      const services = createServices();
      const previousDump = dumpDatabase(services);
      failNextStatement(
        services.sqlConnection,
        (_sql, index) => index === failingIndex,
      );

      expect(() => createMatchStore(services)).toThrow('disk I/O error');
      expect(dumpDatabase(services)).toEqual(previousDump);

      createMatchStore(services);
      expect(dumpDatabase(services)).toMatchObject({
        user_version: migrations.MIGRATIONS.length,
        schema: dumpDatabase(reference).schema,
      });
    }
  });

  test('that SQLite rejects is rolled back, and the one before it is kept', () => {
    const services = createStoredMatch();
    appendMigrations(ADD_VENUE, [
      'DELETE FROM events',
      'UPDATE matches SET homeName = NULL',
    ]);

    expect(() => createMatchStore(services)).toThrow('NOT NULL constraint');

    expect(dumpDatabase(services)).toMatchObject({
      user_version: migrations.MIGRATIONS.length - 1,
      tables: {
        matches: [{ venue: 'Riverside Park' }],
        events: [{ player: 'Sam' }],
      },
    });
  });
});
