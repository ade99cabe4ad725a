import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { startTestMatch } from '@test/createMatchDriver';
import {
  advanceClock,
  emitForegroundEvent,
  expectEvents,
  expectText,
  fillFields,
  pressElements,
  resumeMatch,
  typePlayerName,
} from '@test/ui/renderApp';

const getEventItem = (index: number) =>
  screen.getAllByTestId('event-item')[index];

test.each(['scoreboard', 'action-bar'])(
  'large system text scales the %s by at most 15%%',
  async testID => {
    const driver = startTestMatch({ sinBinEnabled: true, subLimit: 1 });
    driver.saveTeamEvent('sinBin', 'home');
    driver.saveTeamEvent('subOut', 'home');
    driver.saveTimingEvent('stoppageStart');
    await resumeMatch(driver);
    const scales = within(screen.getByTestId(testID))
      .getAllByText(/./)
      .map(text => text.props.maxFontSizeMultiplier);
    expect(Math.max(...scales)).toBe(1.15);
  },
);

describe('clock', () => {
  test('is right on return to the foreground, before any tick', async () => {
    const driver = startTestMatch();
    await resumeMatch(driver);
    driver.advanceClock(45, 7);
    await emitForegroundEvent();
    expectText('live-clock', '45:07');
    expectText('live-period', "1H · 45+1'");
  });

  test.each([
    [true, '20:00', '+2:30 stoppage, already allowed for'],
    [false, '22:30', '+2:30 to add, ends at 47:30'],
  ])(
    'with clockStopsForStoppage %s reads %s',
    async (clockStopsForStoppage, expectedClock, expectedTotal) => {
      const driver = startTestMatch({ clockStopsForStoppage });
      driver.advanceClock(20);
      await resumeMatch(driver);
      await pressElements('action-stoppage');
      await advanceClock(driver, 2, 30);
      expectText('stoppage-banner', 'Stoppage running · 2:30');
      expectText('action-stoppage', 'Resume');
      await pressElements('action-stoppage');
      expectText('live-clock', expectedClock);
      expectText('live-stoppage', expectedTotal);
    },
  );

  test('asks before an Undo that moves it by over a minute', async () => {
    const driver = startTestMatch();
    driver.saveTimingEvent('stoppageStart');
    driver.advanceClock(1, 30);
    await resumeMatch(driver);
    await pressElements('action-undo');
    expectText('sheet', '1H continues with the clock at 01:30.');
    await pressElements('confirm-cancel');
    expectText('live-clock', '00:00');
    await pressElements('action-undo', 'confirm-accept');
    expectText('live-clock', '01:30');
    expect(screen.getByTestId('action-undo')).toBeDisabled();
  });
});

describe('events', () => {
  test('take the minute of the first tap, vibrate and are announced', async () => {
    const driver = startTestMatch();
    driver.advanceClock(11, 58);
    await resumeMatch(driver);
    await pressElements('action-goal');
    await advanceClock(driver, 0, 6);
    await pressElements('team-home');
    expectText('sheet', "Goal saved · 12' · Riverside");
    expect(driver.services.haptics.patterns).toHaveLength(1);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      "Saved: 12' · Goal · Riverside",
    );
  });

  test('survive a force-quit at the player step without a name', async () => {
    const driver = startTestMatch();
    await resumeMatch(driver);
    await pressElements('action-goal', 'team-away');
    screen.unmount();
    await resumeMatch(driver);
    expectEvents(/Goal · RoversTap to add scorer/);
  });

  test('have their player set, changed and cleared from the list', async () => {
    const driver = startTestMatch(
      {},
      { homeName: "Robert'); DROP TABLE events;--" },
    );
    driver.saveTeamEvent('goal', 'home');
    driver.advanceClock(9);
    await resumeMatch(driver);
    for (const name of ['Sam', '<b>Ng</b> 🧤']) {
      await pressElements(getEventItem(0));
      await typePlayerName(name);
    }
    expectEvents(/^1'.*Robert'\); DROP TABLE events;--<b>Ng<\/b> 🧤$/);
    await pressElements(getEventItem(0), 'player-clear');
    expectEvents(/Tap to add scorer/);
  });

  test('naming an earlier yellow makes the later one red, with a warning', async () => {
    const driver = startTestMatch();
    driver.saveTeamEvent('yellow', 'home');
    driver.saveTeamEvent('yellow', 'home', 'José');
    await resumeMatch(driver);
    await pressElements(getEventItem(1));
    await typePlayerName(' JOSÉ ');
    expectEvents(/Second yellow, red.*José/, /Yellow.*JOSÉ/);
    expectText('toast', 'José is sent off.');
  });

  test.each([
    ['sam', 'sam has already been sent off.'],
    ['x'.repeat(41), 'Use at most 40 characters for a name.'],
  ])(
    'stay saved when the name %s is refused',
    async (name, expectedMessage) => {
      const driver = startTestMatch();
      driver.saveTeamEvent('red', 'home', 'Sam');
      await resumeMatch(driver);
      await pressElements('action-yellow', 'team-home');
      expect(screen.getByLabelText('Sam, Sent off')).toBeDisabled();
      await typePlayerName(name);
      expectText('sheet', expectedMessage);
      expect(screen.getByTestId('player-input')).toHaveDisplayValue(name);
      expectEvents(/Yellow.*Tap to add player/, /Red/);
    },
  );

  test('take a typed stoppage reason of at most 80 characters', async () => {
    await resumeMatch(startTestMatch());
    await pressElements('action-stoppage', 'event-item', 'stoppage-away');
    await fillFields({ 'stoppage-input': 'x'.repeat(81) });
    await pressElements('stoppage-save');
    expectText('sheet', 'Use at most 80 characters for a reason.');
    await fillFields({ 'stoppage-input': 'Dog on the pitch' });
    await pressElements('stoppage-save');
    expectEvents(/Stoppage · RoversDog on the pitch/);
  });

  test('are limited to cards and substitutions before extra time', async () => {
    const driver = startTestMatch({ tieBreak: 'extraTime' });
    driver.endPeriods(2);
    await resumeMatch(driver);
    for (const action of ['goal', 'corner', 'stoppage']) {
      expect(screen.getByTestId(`action-${action}`)).toBeDisabled();
    }
    expectText('action-period', 'Start ET1');
    await pressElements('action-yellow', 'team-home', 'player-skip');
    expect(getEventItem(0)).toHaveTextContent(/^Break.*Yellow/);
  });
});

describe('substitutions', () => {
  test("of one team continue at the other team's limit", async () => {
    const driver = startTestMatch({ subLimit: 1 });
    driver.saveTeamEvent('subOut', 'home');
    await resumeMatch(driver);
    await pressElements('action-sub-remaining', 'player-next');
    await typePlayerName('Lee');
    expectEvents(/Sub · RoversLee on/, /Sub · Riverside/);
    expect(screen.queryByTestId('action-sub-remaining')).toBeNull();
  });

  test('refuse a replaced player unless they are rolling', async () => {
    const driver = startTestMatch();
    driver.saveTeamEvent('subOut', 'home', 'Sam', 'Lee');
    await resumeMatch(driver);
    await pressElements('action-sub', 'team-home');
    await typePlayerName('Kim');
    for (const label of [
      'Sam, Replaced',
      'Lee, Already on',
      'Kim, In this sub',
    ]) {
      expect(screen.getByLabelText(label)).toBeDisabled();
    }
    await typePlayerName('Sam');
    expectText('sheet', 'Sam was replaced and cannot come back on');
  });
});
