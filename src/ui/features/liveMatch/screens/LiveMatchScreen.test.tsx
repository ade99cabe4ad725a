import { screen, within } from '@testing-library/react-native';
import { startTestMatch } from '@test/createMatchDriver';
import {
  advanceClock,
  emitAppState,
  expectAbsent,
  expectEvents,
  expectText,
  pressElements,
  resumeMatch,
  typePlayerName,
} from '@test/ui/renderApp';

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
    await emitAppState('active');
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
      expectText('stoppage-banner', 'Stopped for 2:30');
      expectText('action-stoppage', 'Resume');
      await pressElements('action-stoppage');
      expectText('live-clock', expectedClock);
      expectText('live-stoppage', expectedTotal);
    },
  );

  test.each([
    [{}, '45:05'],
    [{ clockStopsForStoppage: false }, '47:05'],
    [{ clockDisplay: 'countdown' }, '+0:05'],
  ])(
    'with rules %j says that time is up, and counts on to %s',
    async (rules, expectedClock) => {
      const driver = startTestMatch(rules);
      driver.saveTimingEvent('stoppageStart');
      driver.advanceClock(2);
      driver.saveTimingEvent('stoppageEnd');
      driver.advanceClock(44, 59);
      await resumeMatch(driver);
      expectAbsent('live-time-up');
      await advanceClock(driver, 0, 6);
      expectText('live-time-up', 'Time is up');
      expectText('live-clock', expectedClock);
    },
  );

  test('times a break against its planned length', async () => {
    const driver = startTestMatch();
    driver.endPeriods(1);
    driver.advanceClock(4, 10);
    await resumeMatch(driver);
    expectText('live-break', /04:10.*of a 15 min break/);
    await advanceClock(driver, 11);
    expectText('live-break', 'Half time is over');
  });
});

test('only cards and substitutions are recorded before extra time', async () => {
  const driver = startTestMatch({ tieBreak: 'extraTime' });
  driver.endPeriods(2);
  await resumeMatch(driver);
  for (const action of ['goal', 'corner', 'stoppage']) {
    expect(screen.getByTestId(`action-${action}`)).toBeDisabled();
  }
  expectText('action-period', 'Start ET1');
  await pressElements('action-yellow', 'team-home', 'player-skip');
  expectEvents(/^Break.*Yellow/);
});

test("one team's substitutions continue at the other team's limit", async () => {
  const driver = startTestMatch({ subLimit: 1 });
  driver.saveTeamEvent('subOut', 'home');
  await resumeMatch(driver);
  expectText('action-sub', 'Limit reached');
  await pressElements('action-sub-remaining', 'player-save');
  await typePlayerName('Lee');
  expectEvents(/Sub.*Rovers · Lee on/, /Sub.*Riverside/);
  expectAbsent('action-sub-remaining');
});
