import { startTestMatch } from '@test/createMatchDriver';
import { getTeamStatistics, getTotalStoppageMs } from './statistics';

test("the totals count only the team's own events", () => {
  const driver = startTestMatch({ sinBinEnabled: true });
  ['red', 'sinBin', 'subOut', 'yellow', 'corner'].forEach((type, typeIndex) => {
    driver.saveTeamEvent(type, 'away');
    for (let index = 0; index <= typeIndex; index += 1) {
      driver.saveTeamEvent(type, 'home');
    }
  });
  driver.advanceClock(9);
  driver.saveTeamEvent('goal', 'away', 'Kim');
  driver.saveTeamEvent('goal', 'home', 'Sam');
  expect(getTeamStatistics(driver.getMatch(), 'home')).toMatchObject({
    goals: [{ player: 'Sam', matchMinute: 10 }],
    redCount: 1,
    sinBinCount: 2,
    substitutionCount: 3,
    yellowCount: 4,
    cornerCount: 5,
  });
});

test.each([
  [['yellow', 'yellow'], 2, 1],
  [['yellow', 'red'], 1, 1],
  [['red', 'red'], 0, 1],
  [['yellow', 'yellow', 'red'], 2, 1],
])(
  '%j for one player count as %i yellow and %i red',
  (types, yellowCount, redCount) => {
    const driver = startTestMatch();
    types.forEach(type => driver.saveTeamEvent(type, 'home'));
    // In reverse order, no card is refused because of an earlier sending-off.
    for (let seq = types.length; seq > 0; seq -= 1) {
      driver.store.actions.namePlayer({ seq, field: 'player', name: 'Sam' });
    }
    expect(getTeamStatistics(driver.getMatch(), 'home')).toMatchObject({
      yellowCount,
      redCount,
    });
  },
);

test("the stoppage total spans the periods and includes each team's share", () => {
  const driver = startTestMatch();
  for (const [minutes, endTypes] of [
    [1, ['stoppageEnd']],
    [2, ['periodEnd', 'periodStart']],
    [4, ['stoppageEnd']],
  ]) {
    driver.saveTimingEvent('stoppageStart');
    driver.advanceClock(minutes);
    endTypes.forEach(driver.saveTimingEvent);
  }
  driver.store.actions.describeStoppage({ seq: 1, team: 'home', note: '' });
  driver.store.actions.describeStoppage({ seq: 3, team: 'away', note: '' });
  const match = driver.getMatch();
  expect(getTotalStoppageMs(match)).toBe(420_000);
  expect(getTeamStatistics(match, 'home').stoppageMs).toBe(60_000);
  expect(getTeamStatistics(match, 'away').stoppageMs).toBe(120_000);
});
