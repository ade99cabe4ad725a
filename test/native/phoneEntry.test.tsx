import notifee from '@notifee/react-native';
import { open } from '@op-engineering/op-sqlite';
import { act, render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { createNodeSqlConnection } from '@test/createNodeSqlConnection';
import appConfig from '../../app.json';

jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));
jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('@data/clock/NativeUptime', () => ({ getUptimeMs: () => 60_000 }));

test('index.js registers a root that creates the tables and shows Home', async () => {
  const sqlConnection = createNodeSqlConnection();
  open.mockReturnValue({
    executeSync: (sql, parameters) => ({
      rows: sqlConnection.executeSql(sql, parameters),
    }),
  });
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  require('../../index');

  const [appName, getRootComponent] = registerComponent.mock.lastCall;
  expect(appName).toBe(appConfig.name);
  expect(notifee.onBackgroundEvent).toHaveBeenCalledTimes(1);
  // Android evaluates index.js for a background event without rendering.
  expect(open).not.toHaveBeenCalled();

  const RootComponent = getRootComponent();
  render(<RootComponent />);
  // Flushes the asynchronous alert reconciliation that starts at launch.
  await act(async () => {});

  expect(await screen.findByTestId('home-new-match')).toBeOnTheScreen();
  const tables = sqlConnection.executeSql(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%' ORDER BY name",
  );
  expect(tables.map(table => table.name)).toEqual([
    'events',
    'formats',
    'matches',
    'period_runs',
    'preferences',
    'rosters',
    'sin_bins',
  ]);
});
