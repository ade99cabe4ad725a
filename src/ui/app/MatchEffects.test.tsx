import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  SAVE_VIBRATION_MS,
  SIGNAL_VIBRATION_PATTERNS,
} from '@data/notifications/vibrationPatterns';
import { startTestMatch } from '@test/createMatchDriver';
import {
  advanceClock,
  emitAppState,
  flushUpdates,
  pressElements,
  relaunchApp,
  renderApp,
  resumeMatch,
} from '@test/ui/renderApp';

const listSignals = ({ services }) =>
  services.haptics.patterns.filter(Array.isArray);

test('a committed event vibrates and is announced', async () => {
  const driver = startTestMatch();
  await resumeMatch(driver);
  await pressElements('action-goal', 'team-home');
  expect(driver.services.haptics.patterns).toEqual([SAVE_VIBRATION_MS]);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    "Saved: Goal 1' for Riverside",
  );
});

test('each signal has its own number of pulses', () => {
  const lengths = Object.values(SIGNAL_VIBRATION_PATTERNS).map(
    pattern => pattern.length,
  );
  expect(new Set(lengths).size).toBe(4);
});

describe.each([
  ['periodExpired', 45, 1, () => {}],
  ['breakExpired', 15, 1, driver => driver.endPeriods(1)],
  ['stoppageMinute', 1, 2, driver => driver.saveTimingEvent('stoppageStart')],
  ['sinBinExpired', 10, 1, driver => driver.saveTeamEvent('sinBin', 'home')],
])(
  '%s, due after %i min,',
  (signal, dueMin, expectedCountAfterMinute, prepareMatch) => {
    let driver;
    beforeEach(async () => {
      driver = startTestMatch({ sinBinEnabled: true });
      prepareMatch(driver);
      await renderApp(driver);
      await advanceClock(driver, dueMin, -1);
    });

    test('vibrates with its pattern while the app is open, also on Home', async () => {
      expect(listSignals(driver)).toEqual([]);
      await advanceClock(driver, 0, 1);
      await advanceClock(driver, 0, 1);
      expect(listSignals(driver)).toEqual([SIGNAL_VIBRATION_PATTERNS[signal]]);
      await advanceClock(driver, 0, 59);
      expect(listSignals(driver)).toHaveLength(expectedCountAfterMinute);
    });

    test.each(['before', 'after'])(
      'does not vibrate on unlock if the overdue tick runs %s the AppState event',
      async tickOrder => {
        await emitAppState('background');
        driver.advanceClock(0, 2);
        if (tickOrder === 'before') {
          await flushUpdates();
        }
        await emitAppState('active');
        await flushUpdates();
        expect(listSignals(driver)).toEqual([]);
      },
    );
  },
);

test('Keep screen on is off by default, is remembered, and ends with the match', async () => {
  const driver = startTestMatch();
  const { states } = driver.services.wakeLock;
  await resumeMatch(driver);
  expect(states).toEqual([]);
  await pressElements('live-options', 'option-keep-screen-on');
  await relaunchApp(driver);
  expect(states).toEqual([true, false, true]);
  await pressElements('home-resume', 'live-options');
  expect(screen.getByTestId('option-keep-screen-on')).toBeChecked();
  await pressElements('option-finish-match', 'confirm-accept');
  expect(states.at(-1)).toBe(false);
});
