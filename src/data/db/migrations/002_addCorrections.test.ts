import {
  getCountedShootoutScore,
  getMatchResult,
} from '@domain/match/report/result';
import { getTeamStatistics } from '@domain/match/report/statistics';
import { getTotalStoppageMs } from '@domain/match/timeline/elapsedTime';
import { formatPosition } from '@domain/match/timeline/positionLabels';
import { mapTeams } from '@domain/team/teams';
import { createMatchDriver } from '@test/createMatchDriver';
import { createTestServices } from '@test/createTestServices';
import release from '@test/fixtures/schemaVersion1Matches.json';
import { loadFixture } from '@test/loadFixture';

function openFixture() {
  const services = createTestServices();
  loadFixture(services.sqlConnection, 'schemaVersion1Matches');
  services.clock.advanceTime(release.nowMs - services.clock.getWallTimeMs());
  return createMatchDriver(services);
}

test.each(release.matches)(
  'match $# has the minutes, totals and winner that release 1.0.0 gave it',
  expected => {
    const match = openFixture().store.actions.loadMatch(expected.id);
    // Release 1.0.0 totalled only the stoppages that had ended.
    const lastEventAt = match.record.events.at(-1).at;
    expect({
      id: match.record.id,
      status: match.status,
      winner: match.winner,
      score: match.score,
      shootoutScore: getCountedShootoutScore(match),
      stoppageMs: getTotalStoppageMs(match, lastEventAt),
      totals: mapTeams(team => getTeamStatistics(match, team, lastEventAt)),
      // It also called the break after ET1 `HT`.
      events: match.record.events.map(
        event =>
          `${formatPosition(match, event).replace(/'|^ET /, '')} ${event.type}`,
      ),
    }).toEqual(expected);
  },
);

test('the migrated result columns equal the results that the rules derive', () => {
  const { store } = openFixture();
  const { matches } = store.getState().history;
  expect(
    matches.map(({ result }) => result.terminationLabel ?? result.ending),
  ).toEqual([
    'regulation',
    'extraTime',
    'PENS',
    'ET HT',
    'HT',
    "92'",
    "45+2'",
    'goldenGoal',
    'shootout',
  ]);
  for (const { id, result } of matches) {
    expect(result).toEqual(getMatchResult(store.actions.loadMatch(id)));
  }
});

test('the live match resumes in its stoppage, and a stored 7 is shirt number 7', () => {
  const driver = openFixture();
  expect(driver.getClockText()).toBe(release.clockText);
  driver.saveTimingEvent('stoppageEnd');
  driver.advanceClock(1);
  driver.saveTeamEvent('yellow', 'home', '#7');
  expect(driver.getClockText()).toBe('11:00');
  expect(driver.getLastEvent()).toMatchObject({
    type: 'secondYellowRed',
    matchMinute: 42,
  });
});
