import { playScript } from '@test/matchScript';
import { findMissedRestart } from './missedRestart';

test.each([
  ['+5:00, goal home', undefined],
  ['stoppageStart, +2:00, goal home', undefined],
  ['stoppageStart, +2:01, goal home', 'stoppageStart'],
  [
    'stoppageStart, +1:00, goal home, +2:00, red home, corner home',
    'stoppageStart',
  ],
  ['stoppageStart, +3:00, yellow home', undefined],
  ['stoppageStart, +3:00, goal home, corner home', undefined],
  ['stoppageStart, +3:00, stoppageEnd, goal home', undefined],
  ['stoppageStart, +9:00, add 8 goal home', undefined],
  [
    'stoppageStart, +3:00, goal home, stoppageEnd, stoppageStart, +3:00, goal home',
    'stoppageStart',
  ],
  ['periodEnd, +2:00, corner home', undefined],
  ['stoppageStart, +5:00, periodEnd, +2:01, corner home', 'periodEnd'],
  ['endPeriods 3, +5:00, goal home', 'periodEnd'],
  ['periodEnd, periodStart, +50:00, goal home, setEnd 2H 45:00', undefined],
])('the last team event of "%s" asks about %s', (script, expectedType) => {
  const match = playScript(script, {
    clockStopsForStoppage: false,
    tieBreak: 'extraTime',
    goldenGoal: true,
  }).getMatch();
  const { id } = match.record.events.findLast(event => event.team);
  expect(findMissedRestart(match, id)?.type).toBe(expectedType);
});
