import { MINUTE_MS } from '@domain/duration';
import { startTestMatch } from '@test/createMatchDriver';
import {
  advanceClock,
  expectEvents,
  expectScore,
  expectText,
  pressElements,
  relaunchApp,
  renderApp,
  resumeMatch,
  saveDigits,
} from '@test/ui/renderApp';

test('a stoppage that was never ended is repaired after a goal', async () => {
  const driver = startTestMatch();
  driver.advanceClock(10);
  driver.saveTimingEvent('stoppageStart');
  driver.advanceClock(12);
  await resumeMatch(driver);
  await pressElements(
    'action-goal',
    'team-home',
    'player-skip',
    'stoppage-length-2',
  );
  expectText('live-clock', '20:00');
  expectText('live-stoppage', '+2:00');
  expectEvents(/^21'/);
});

test.each([
  ['the question', ['confirm-accept']],
  ['"2H has already started"', ['confirm-cancel', 'live-late-start']],
])(
  'a half that was never started is repaired from %s',
  async (_name, targets) => {
    const driver = startTestMatch();
    driver.advanceClock(45);
    driver.endPeriods(1);
    driver.advanceClock(22);
    await resumeMatch(driver);
    await pressElements('action-goal', 'team-home', 'player-skip', ...targets);
    await saveDigits('700');
    expectText('live-clock', '07:00');
    expectEvents(/^53'/);
  },
);

test('a half that was never ended is repaired, and Undo keeps its goal', async () => {
  const driver = startTestMatch();
  driver.advanceClock(70);
  driver.saveTeamEvent('goal', 'home');
  await resumeMatch(driver);
  await pressElements('action-period', 'period-end-earlier');
  await saveDigits('4600');
  await pressElements('confirm-accept');
  await saveDigits('900');
  expectText('live-period', "2H · 55'");
  expectEvents(/^55'/);
  await pressElements('action-undo', 'confirm-accept');
  expectText('live-period', 'HT');
  expectScore(1, 0);
});

test.each([-60, 60])(
  "a change of %i min to the phone's time moves only the alert",
  async offsetMin => {
    const driver = startTestMatch({ sinBinEnabled: true });
    const { clock, notifier } = driver.services;
    driver.advanceClock(10);
    driver.saveTeamEvent('sinBin', 'home');
    await resumeMatch(driver);
    clock.shiftWallTime(offsetMin * MINUTE_MS);
    await advanceClock(driver, 5);
    const expectedAlerts = [
      { firesAtMs: clock.getWallTimeMs() + 5 * MINUTE_MS },
    ];
    expectText('live-clock', '15:00');
    expect([...notifier.pendingAlerts.values()]).toMatchObject(expectedAlerts);

    await relaunchApp(driver);
    await pressElements('home-resume');
    expectText('live-clock', '15:00');
    expectText('sin-bin-countdown', '05:00');
    expect([...notifier.pendingAlerts.values()]).toMatchObject(expectedAlerts);
  },
);

test('the clock counts the time of a reboot', async () => {
  const driver = startTestMatch();
  await renderApp(driver);
  await advanceClock(driver, 10);
  driver.services.clock.rebootPhone(3 * MINUTE_MS);
  await relaunchApp(driver);
  await pressElements('home-resume');
  expectText('live-clock', '13:00');
});
