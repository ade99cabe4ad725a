import { screen } from '@testing-library/react-native';
import { startTestMatch } from '@test/createMatchDriver';
import { createTestServices } from '@test/createTestServices';
import { dumpDatabase, dumpTables } from '@test/dumpTables';
import { failNextCommit } from '@test/failNextCommit';
import { loadFixture } from '@test/loadFixture';
import {
  expectEvents,
  expectText,
  pressElements,
  renderApp,
  resumeMatch,
} from '@test/ui/renderApp';

// React logs every error that a boundary catches.
beforeAll(() => jest.spyOn(console, 'error').mockImplementation());

function failStatements({ services }) {
  return jest
    .spyOn(services.sqlConnection, 'executeSql')
    .mockImplementation(() => {
      throw new Error('unable to open database file');
    });
}

test('Retry opens a database that failed to open', async () => {
  const driver = startTestMatch();
  driver.saveTeamEvent('goal', 'home');
  const executeSql = failStatements(driver);
  await renderApp(driver);
  executeSql.mockRestore();
  await pressElements('error-retry', 'home-resume');
  expectEvents(/Goal/);
});

test('a failed migration leaves version 1 intact, and Retry completes it', async () => {
  const services = createTestServices();
  const { sqlConnection } = services;
  loadFixture(sqlConnection, 'schemaVersion1');
  const expectedDatabase = dumpDatabase(sqlConnection);
  // SQLite raises the limit to the current size, so the file cannot grow.
  sqlConnection.executeSql('PRAGMA max_page_count = 1');
  await renderApp({ services });
  expectText('error-screen', /storage is full.*Nothing has been deleted/);
  expect(dumpDatabase(sqlConnection)).toEqual(expectedDatabase);
  sqlConnection.executeSql('PRAGMA max_page_count = 1000');
  await pressElements('error-retry');
  expectText('home-resume', 'Riverside');
  expectText('home-earlier-match', 'on penalties');
});

test('a newer schema asks for an update and changes nothing', async () => {
  const driver = startTestMatch();
  const { sqlConnection } = driver.services;
  sqlConnection.executeSql('PRAGMA user_version = 99');
  const expectedTables = dumpTables(sqlConnection);
  await renderApp(driver);
  await pressElements('error-retry');
  expectText('error-screen', 'Update the app');
  expect(dumpTables(sqlConnection)).toEqual(expectedTables);
});

test('corruption during a write shows the error screen', async () => {
  const driver = startTestMatch();
  await resumeMatch(driver);
  failNextCommit(
    driver.services.sqlConnection,
    'database disk image is malformed',
  );
  await pressElements('action-stoppage');
  expectText('error-screen', 'damaged');
});

test('a render that throws shows the error screen', async () => {
  const driver = startTestMatch();
  driver.endPeriods(2);
  await renderApp(driver);
  await pressElements('home-history');
  failStatements(driver);
  await pressElements('history-item');
  expect(screen.getByTestId('error-screen')).toBeVisible();
});
