import { act, fireEvent, screen } from '@testing-library/react-native';
import { startTestMatch } from '@test/createMatchDriver';
import {
  advanceClock,
  expectAbsent,
  expectEvents,
  expectText,
  flushUpdates,
  loadStoredMatch,
  pressElements,
  relaunchApp,
  resumeMatch,
} from '@test/ui/renderApp';

const createTouch = (timestamp: number, pageX = 20) => ({
  nativeEvent: { pageX, pageY: 700, timestamp },
});

async function tapElement(testID: string, timestampMs: number, pageX?: number) {
  fireEvent.press(screen.getByTestId(testID), createTouch(timestampMs, pageX));
  await flushUpdates();
}

describe('with a team step open', () => {
  let driver;
  beforeEach(async () => {
    driver = startTestMatch();
    driver.saveTeamEvent('corner', 'away');
    driver.advanceClock(11, 58);
    await resumeMatch(driver);
    await pressElements('action-goal');
  });

  test('the team commits the event at the minute of the bar tap', async () => {
    await advanceClock(driver, 0, 6);
    await pressElements('team-home');
    expectText('sheet', "Goal saved · 12' · Riverside");
    await relaunchApp(driver);
    await pressElements('home-resume');
    expectEvents(/^12'.*Goal.*Tap to add scorer/, /Corner/);
  });

  test('its age shows, and the same button renews the minute', async () => {
    await advanceClock(driver, 20);
    expectText('sheet', 'Minute 12 · tapped 20 min ago');
    await pressElements('action-goal', 'team-home');
    expectEvents(/^32'.*Goal/, /Corner/);
  });

  test('Stoppage leaves it open, and another event button replaces it', async () => {
    await pressElements('action-stoppage');
    expectText('action-stoppage', 'Resume');
    expectText('sheet', 'Goal for which team?');
    await pressElements('action-red');
    expectText('sheet', 'Red for which team?');
  });

  test('a double tap across Undo only closes it', async () => {
    expectText('action-undo', 'Cancel');
    await tapElement('action-undo', 1000, 20);
    await tapElement('action-undo', 1400, 70);
    expectAbsent('sheet');
    expectEvents(/Corner/);
    expectText('double-tap-notice', 'Double tap ignored');
    await act(() => jest.advanceTimersByTimeAsync(2000));
    expectAbsent('double-tap-notice');
  });

  test("VoiceOver's activation counts straight after a touch", async () => {
    await tapElement('action-stoppage', 1000);
    fireEvent(screen.getByTestId('action-stoppage'), 'accessibilityTap', {
      nativeEvent: {},
    });
    await flushUpdates();
    expect(loadStoredMatch(driver).record.events.at(-1).type).toBe(
      'stoppageEnd',
    );
  });

  test('a double tap on a team opens no keyboard in a field beneath it', async () => {
    const blur = jest.fn();
    await tapElement('team-home', 1000);
    const field = screen.getByTestId('player-input');
    for (const timestampMs of [1200, 1600]) {
      field.props.onStartShouldSetResponderCapture(createTouch(timestampMs));
      fireEvent(field, 'focus', { currentTarget: { blur } });
      expect(blur).toHaveBeenCalledTimes(1);
    }
  });
});
