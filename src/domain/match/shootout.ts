import { getOpponent, mapTeams, TEAMS } from './teams';
import type { MatchState, PerTeam, Team } from './types';

export function countKicks({ kicks }: MatchState): number {
  return kicks.home.length + kicks.away.length;
}

export function getShootoutScore({ kicks }: MatchState): PerTeam<number> {
  return mapTeams(team => kicks[team].filter(Boolean).length);
}

export function getKickingTeam(state: MatchState): Team {
  const firstTeam = state.record.shootoutFirstTeam;
  return countKicks(state) % 2 === 0 ? firstTeam : getOpponent(firstTeam);
}

/** Returns the one-based round of the next kick. */
export function getRoundNumber(state: MatchState): number {
  return Math.floor(countKicks(state) / 2) + 1;
}

/** True once the regular kicks have all been taken without giving a winner. */
export function isSuddenDeath(state: MatchState): boolean {
  const extraKickCount =
    countKicks(state) - 2 * state.record.formatSnapshot.shootoutKickCount;
  return (
    extraKickCount > 0 ||
    (extraKickCount === 0 && getShootoutWinner(state) === null)
  );
}

/** Returns the team that its opponent cannot catch, or null. */
export function getShootoutWinner(state: MatchState): Team | null {
  const { kicks, record } = state;
  const score = getShootoutScore(state);
  // Sudden death extends the shootout to the end of the round in progress.
  const roundCount = Math.max(
    record.formatSnapshot.shootoutKickCount,
    kicks.home.length,
    kicks.away.length,
  );
  const maxScore = mapTeams(
    team => score[team] + roundCount - kicks[team].length,
  );
  return TEAMS.find(team => score[team] > maxScore[getOpponent(team)]) ?? null;
}
