import { readProjectFile } from '@test/native/projectFiles';

/** Loads op-sqlite's own JavaScript over a mock of its JSI binding. */
function loadConnection() {
  jest.resetModules();
  const executeSync = jest.fn(() => ({ rowsAffected: 0, rows: [] }));
  const open = jest.fn(() => ({ executeSync }));
  global.__OPSQLiteProxy = { open };
  require('react-native').NativeModules.OPSQLite = {};
  const { createOpSqliteConnection } = require('./createOpSqliteConnection');
  return { connection: createOpSqliteConnection(), open, executeSync };
}

test('opens the database once, at the first statement', () => {
  const { connection, open } = loadConnection();
  expect(open).not.toHaveBeenCalled();

  connection.executeSql('BEGIN IMMEDIATE');
  connection.executeSql('COMMIT');

  expect(open).toHaveBeenCalledTimes(1);
});

test('opens the file in the directory that AppDelegate excludes from backup', () => {
  const { connection, open } = loadConnection();
  const [, excludedDirectoryName] = readProjectFile(
    'ios/Whistlemark/AppDelegate.swift',
  ).match(/let databaseDirectoryName = "(\w+)"/);

  connection.executeSql('SELECT 1');

  expect(open).toHaveBeenCalledWith({
    name: 'whistlemark.sqlite',
    location: excludedDirectoryName,
  });
});

test('runs only the given statement and returns its rows', () => {
  const { connection, executeSync } = loadConnection();
  const sql = 'SELECT ? AS name, ? AS createdAt, ? AS winner';
  const expectedRow = { name: "O'Neill", createdAt: 1.8e12, winner: null };
  const parameters = Object.values(expectedRow);
  executeSync.mockReturnValue({ rowsAffected: 3, rows: [expectedRow] });

  expect(connection.executeSql(sql, parameters)).toEqual([expectedRow]);
  expect(executeSync.mock.calls).toEqual([[sql, parameters]]);
});

test('throws a failed open from executeSql and retries at the next call', () => {
  const { connection, open } = loadConnection();
  const openError = new Error('unable to open database file');
  open.mockImplementationOnce(() => {
    throw openError;
  });

  expect(() => connection.executeSql('BEGIN')).toThrow(openError);
  expect(connection.executeSql('BEGIN')).toEqual([]);
  expect(open).toHaveBeenCalledTimes(2);
});

test('throws a failed statement and keeps the connection', () => {
  const { connection, open, executeSync } = loadConnection();
  const writeError = new Error('database or disk is full');
  executeSync.mockImplementationOnce(() => {
    throw writeError;
  });

  expect(() => connection.executeSql('COMMIT')).toThrow(writeError);
  connection.executeSql('ROLLBACK');

  expect(open).toHaveBeenCalledTimes(1);
});
