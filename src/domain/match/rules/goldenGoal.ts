import { comparePeriods } from '../events/matchOrder';
import type { MatchRecord } from '../types';
import { countByTeam } from './outcome';

/** True if golden goal is on, extra time has a goal and a team leads. */
export function hasGoldenGoal({
  formatSnapshot,
  events,
}: MatchRecord): boolean {
  if (!formatSnapshot.goldenGoal) {
    return false;
  }
  const goals = events.filter(event => event.type === 'goal');
  const score = countByTeam(goals);
  return (
    score.home !== score.away &&
    goals.some(goal => comparePeriods(goal.period, 'ET1') >= 0)
  );
}
