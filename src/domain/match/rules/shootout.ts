import { getOpponent, TEAMS } from '@domain/team/teams';
import type { PerTeam, Team } from '@domain/team/teams';
import type { KickEvent } from '../events/MatchEvent';
import type { MatchState } from '../types';

export interface Shootout {
  /** The number of kicks up to the deciding one. Later kicks do not count. */
  countedKickCount: number;
  score: PerTeam<number>;
  winner: Team | null;
}

/** Counts `kicks` in order until one team cannot be caught. */
export function getShootout(
  kicks: readonly Pick<KickEvent, 'team' | 'scored'>[],
  regularKickCount: number,
): Shootout {
  const score = { home: 0, away: 0 };
  const taken = { home: 0, away: 0 };

  function cannotBeCaught(team: Team): boolean {
    const opponent = getOpponent(team);
    // Sudden death extends the shootout to the end of the round in progress.
    const roundCount = Math.max(regularKickCount, taken.home, taken.away);
    return score[team] > score[opponent] + roundCount - taken[opponent];
  }

  let winner: Team | null = null;
  for (const { team, scored } of kicks) {
    taken[team] += 1;
    score[team] += Number(scored);
    winner = TEAMS.find(cannotBeCaught) ?? null;
    if (winner) {
      break;
    }
  }
  return { countedKickCount: taken.home + taken.away, score, winner };
}

export function isKickCounted(state: MatchState, kick: KickEvent): boolean {
  return state.kicks.indexOf(kick) < state.shootout.countedKickCount;
}

export function getKickingTeam({ record, kicks }: MatchState): Team {
  const firstTeam = record.shootoutFirstTeam;
  return kicks.length % 2 === 0 ? firstTeam : getOpponent(firstTeam);
}

/** Returns the one-based round of the next kick. */
export function getRoundNumber({ kicks }: MatchState): number {
  return Math.floor(kicks.length / 2) + 1;
}

/** True if the next kick, or else the deciding one, is in sudden death. */
export function isSuddenDeath({ record, shootout }: MatchState): boolean {
  const { shootoutKickCount } = record.formatSnapshot;
  const kickNumber = shootout.countedKickCount + (shootout.winner ? 0 : 1);
  return shootoutKickCount === 1 || kickNumber > 2 * shootoutKickCount;
}
