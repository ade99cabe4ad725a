import { getShootoutScore } from '@domain/match/shootout';
import { getLeader, getOpponent, getTeamName } from '@domain/match/teams';
import type { MatchState, PerTeam, TeamNames } from '@domain/match/types';

export const SIDE_LABELS: PerTeam<string> = { home: 'Home', away: 'Away' };

/** Returns `Riverside 2–1 Rovers`. */
export function describeScore(
  names: TeamNames,
  score: PerTeam<number>,
): string {
  return `${names.homeName} ${score.home}–${score.away} ${names.awayName}`;
}

/** Returns a finished match's result, such as `Rovers win 4–2 on penalties`. */
export function describeResult(match: MatchState): string {
  const { winner, record, currentRun } = match;
  let suffix = currentRun.isExtraTime ? ' after extra time' : '';
  let { score } = match;
  if (winner === null || winner === 'draw') {
    return `Draw, ${score.home}–${score.away}${suffix}`;
  }
  if (getLeader(score) === null) {
    score = getShootoutScore(match);
    suffix = ' on penalties';
  } else if (currentRun.isExtraTime && record.formatSnapshot.goldenGoal) {
    suffix = ' with a golden goal';
  }
  return `${getTeamName(record, winner)} win ${score[winner]}–${score[getOpponent(winner)]}${suffix}`;
}
