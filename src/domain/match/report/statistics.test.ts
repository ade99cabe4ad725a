import { playScript } from '@test/matchScript';
import { getTotalStoppageMs } from '../timeline/elapsedTime';
import { formatScore } from './result';
import { getScoreAt, getTeamStatistics } from './statistics';

test("the totals count only the team's own events", () => {
  const script = ['red', 'sinBin', 'subOut', 'yellow', 'corner']
    .map((type, index) => `${type} away${`, ${type} home`.repeat(index + 1)}`)
    .join(', ');
  expect(
    getTeamStatistics(
      playScript(script, { sinBinEnabled: true }).getMatch(),
      'home',
    ),
  ).toEqual({
    redCount: 1,
    sinBinCount: 2,
    substitutionCount: 3,
    yellowCount: 4,
    cornerCount: 5,
    stoppageMs: 0,
  });
});

test.each([
  [['yellow', 'yellow'], 'Sam', 2, 1],
  [['yellow', 'red'], 'Sam', 1, 1],
  [['red', 'red'], 'Sam', 0, 1],
  [['yellow', 'yellow', 'red'], 'Sam', 2, 1],
  [['yellow', 'yellow', 'red', 'red'], '', 2, 2],
])(
  '%j for the player %j count as %i yellow and %i red',
  (types, player, yellowCount, redCount) => {
    const driver = playScript(
      types.map(type => `${type} home ${player}`).join(', '),
    );
    expect(getTeamStatistics(driver.getMatch(), 'home')).toMatchObject({
      yellowCount,
      redCount,
    });
  },
);

test("the stoppage total spans the periods and includes each team's share", () => {
  const match = playScript(
    'stoppageStart, +1:00, stoppageEnd, stoppageStart, +2:00, periodEnd, periodStart, stoppageStart, +4:00, stoppageEnd, setDetails 1 home, setDetails 3 away',
  ).getMatch();
  expect(getTotalStoppageMs(match, Infinity)).toBe(420_000);
  expect(getTeamStatistics(match, 'home').stoppageMs).toBe(60_000);
  expect(getTeamStatistics(match, 'away').stoppageMs).toBe(120_000);
});

test('the running score follows match order', () => {
  const match = playScript(
    '+9:00, goal home, goal home, add 5 goal away',
  ).getMatch();
  expect(match.goals.map(goal => formatScore(getScoreAt(match, goal)))).toEqual(
    ['0–1', '1–1', '2–1'],
  );
});
