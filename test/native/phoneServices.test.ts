import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { AppRegistry, NativeModules } from 'react-native';

jest.mock('@ui/app/App', () => ({ App: () => null }));
jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));
jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

/** The `services` prop that index.js passes to App. */
let services;

beforeAll(() => {
  // In Jest, TurboModuleRegistry falls back to NativeModules.
  NativeModules.NativeUptime = { getUptimeMs: jest.fn() };
  NativeModules.RNCClipboard = {
    setString: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const [, getRootComponent] = registerComponent.mock.lastCall;
  const renderRoot = getRootComponent();
  services = renderRoot().props.services;
});

afterEach(() => jest.useRealTimers());

test("the clock's wall time follows the phone's time", () => {
  jest.useFakeTimers({ now: 1_800_000_000_000 });
  expect(services.clock.getWallTimeMs()).toBe(1_800_000_000_000);
  jest.setSystemTime(1_700_000_000_000);
  expect(services.clock.getWallTimeMs()).toBe(1_700_000_000_000);
});

test.each([
  [0, 0],
  [1234.9, 1234],
  [2 ** 32 + 1, 2 ** 32 + 1],
])('a native uptime of %d ms reads as %d ms', (nativeMs, expectedMs) => {
  NativeModules.NativeUptime.getUptimeMs.mockReturnValue(nativeMs);
  expect(services.clock.getUptimeMs()).toBe(expectedMs);
});

test('the clipboard passes text to its native module', () => {
  services.clipboard.setString('Rovers 2-1 United');
  expect(NativeModules.RNCClipboard.setString).toHaveBeenCalledWith(
    'Rovers 2-1 United',
  );
});

test('the wake lock activates and deactivates keep-awake', () => {
  services.wakeLock.setEnabled(true);
  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  services.wakeLock.setEnabled(false);
  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
