import { screen } from '@testing-library/react-native';
import { startTestMatch } from '@test/createMatchDriver';
import {
  advanceClock,
  emitAppState,
  expectText,
  pressElements,
  relaunchApp,
  resumeMatch,
  typePlayerName,
} from '@test/ui/renderApp';

const startSinBinMatch = () =>
  startTestMatch({ sinBinEnabled: true, sinBinMin: 1 });

async function logSinBin(driver) {
  await resumeMatch(driver);
  await pressElements('action-yellow', 'sin-bin-away');
  await typePlayerName('Sam');
}

function expectCountdowns(...expectedLabels: RegExp[]) {
  expect(
    screen
      .getAllByTestId('sin-bin-countdown')
      .map(({ props }) => props.accessibilityLabel),
  ).toEqual(expectedLabels.map(label => expect.stringMatching(label)));
}

test('a format without sin bins offers none', async () => {
  await resumeMatch(startTestMatch());
  await pressElements('action-yellow');
  expect(screen.queryByTestId('sin-bin-home')).toBeNull();
});

test('a countdown vibrates once at zero, on any screen, and a tap clears it', async () => {
  const driver = startSinBinMatch();
  const { haptics, notifier } = driver.services;
  await logSinBin(driver);
  await advanceClock(driver, 0, 59);
  expectText('sin-bin-countdown', /00:01.*Sam/);
  expect(screen.queryByTestId('alert-banner')).toBeNull();
  expect(haptics.patterns.filter(Array.isArray)).toHaveLength(0);

  await pressElements('header-back');
  await advanceClock(driver, 0, 1);
  expect(haptics.patterns.filter(Array.isArray)).toHaveLength(1);
  expect(notifier.firedAlerts).toHaveLength(1);
  await pressElements('home-resume', 'action-corner', 'team-home');
  expectText('sin-bin-countdown', 'May return');
  await pressElements('sin-bin-countdown');
  expect(screen.queryByTestId('sin-bin-countdown')).toBeNull();
  expect(haptics.patterns.filter(Array.isArray)).toHaveLength(1);
});

test('an early return asks first and cancels the alert', async () => {
  const driver = startSinBinMatch();
  await logSinBin(driver);
  await pressElements('sin-bin-countdown', 'confirm-cancel');
  expect(driver.services.notifier.pendingAlerts.size).toBe(1);
  await pressElements('sin-bin-countdown', 'confirm-accept');
  expect(driver.services.notifier.pendingAlerts.size).toBe(0);
  await pressElements('event-restore');
  expect(driver.services.notifier.pendingAlerts.size).toBe(1);
});

test('three overlapping sin bins keep their countdowns and alerts after a relaunch', async () => {
  const driver = startTestMatch({ sinBinEnabled: true });
  const { notifier } = driver.services;
  await resumeMatch(driver);
  for (const [team, name] of [
    ['home', 'Sam'],
    ['away', 'Lee'],
    ['home', 'Kim'],
  ]) {
    await pressElements('action-yellow', `sin-bin-${team}`);
    await typePlayerName(name);
    driver.advanceClock(2);
  }
  // A force-stop cancels every alarm.
  notifier.pendingAlerts.clear();
  await relaunchApp(driver);
  await pressElements('home-resume');
  expectCountdowns(/Sam.*04:00/, /Lee.*06:00/, /Kim.*08:00/);
  await advanceClock(driver, 6);
  expectCountdowns(/Sam.*May return/, /Lee.*May return/, /Kim.*02:00/);
  expect(notifier.firedAlerts).toHaveLength(2);
  expect(notifier.pendingAlerts.size).toBe(1);
});

test('a denied permission shows the banner until it is granted', async () => {
  const driver = startSinBinMatch();
  const { notifier } = driver.services;
  notifier.grantsPermission = false;
  await logSinBin(driver);
  expectText('sin-bin-countdown', '01:00');
  await pressElements('alert-banner');
  expect(notifier.calls).toContainEqual({
    method: 'openPermissionSettings',
    argument: 'notifications',
  });
  expectText('alert-banner', 'Alerts only work while the app is open');

  notifier.permissions.notifications = true;
  await emitAppState('active');
  expect(screen.queryByTestId('alert-banner')).toBeNull();
  expect(notifier.pendingAlerts.size).toBe(1);
});

test('a scheduling failure shows the banner and still vibrates', async () => {
  const driver = startSinBinMatch();
  driver.services.notifier.failingMethods.add('scheduleAlert');
  await logSinBin(driver);
  expectText('alert-banner', 'Alerts only work while the app is open');
  await advanceClock(driver, 1);
  expect(driver.services.haptics.patterns.filter(Array.isArray)).toHaveLength(
    1,
  );
});

test('withheld exact alarms show a banner in play and in Setup', async () => {
  const driver = startSinBinMatch();
  driver.services.notifier.permissions.exactAlarms = false;
  await logSinBin(driver);
  expectText('alert-banner', 'Alerts may be late');
  await pressElements('header-back', 'home-new-match', 'confirm-accept');
  expectText('alert-banner', 'Alerts may be late');
});
