import { hasShootout } from '@domain/format/tieBreak';
import { getLeader } from '@domain/team/teams';
import type { PerTeam, Team } from '@domain/team/teams';
import type { Period } from '../events/MatchEvent';
import type { MatchState } from '../types';

export type PlayStatus =
  'live' | 'halfTime' | 'breakBeforeET' | 'shootout' | 'finished';

export const ENDINGS = [
  'regulation',
  'extraTime',
  'goldenGoal',
  'shootout',
  'endedEarly',
  'abandoned',
] as const;

export type Ending = (typeof ENDINGS)[number];

export type Winner = Team | 'draw';

export interface Outcome {
  status: PlayStatus;
  /** During a break, the period that has just ended. */
  currentPeriod: Period;
  /** Null until the match is finished. */
  ending: Ending | null;
  /** Null until the match is finished, and if it was abandoned. */
  winner: Winner | null;
}

type OutcomeInput = Omit<MatchState, keyof Outcome>;

export function countByTeam(
  events: readonly { team: Team }[],
): PerTeam<number> {
  const counts = { home: 0, away: 0 };
  for (const { team } of events) {
    counts[team] += 1;
  }
  return counts;
}

/** True once the last possible period has ended in a format with a shootout. */
export function canHoldShootout({
  record,
  currentRun,
  nextPeriod,
}: OutcomeInput): boolean {
  return (
    currentRun.endEvent !== null &&
    nextPeriod === null &&
    hasShootout(record.formatSnapshot.tieBreak)
  );
}

function getEnding(state: OutcomeInput): Ending | null {
  const { termination, currentRun } = state;
  if (termination) {
    return termination.isAbandoned ? 'abandoned' : 'endedEarly';
  }
  if (state.isDecidedByGoldenGoal) {
    return 'goldenGoal';
  }
  if (!currentRun.endEvent || !currentRun.isDecisive) {
    return null;
  }
  const isLevel = getLeader(state.score) === null;
  if (isLevel && (state.nextPeriod || canHoldShootout(state))) {
    return state.shootout.winner && 'shootout';
  }
  return currentRun.isExtraTime ? 'extraTime' : 'regulation';
}

function getUnfinishedStatus({
  currentRun,
  nextPeriod,
}: OutcomeInput): PlayStatus {
  if (!currentRun.endEvent) {
    return 'live';
  }
  if (!currentRun.isDecisive) {
    return 'halfTime';
  }
  return nextPeriod ? 'breakBeforeET' : 'shootout';
}

/**
 * Judges only the latest period end against the score, so a period that has
 * started stays played whatever a correction does to that score.
 */
export function getOutcome(state: OutcomeInput): Outcome {
  const ending = getEnding(state);
  const status = ending ? 'finished' : getUnfinishedStatus(state);
  const hasReachedShootout =
    status === 'shootout' ||
    (canHoldShootout(state) && state.orderedEvents.at(-1)?.period === 'PENS');
  const leader =
    ending === 'shootout' ? state.shootout.winner : getLeader(state.score);
  return {
    status,
    currentPeriod: hasReachedShootout ? 'PENS' : state.currentRun.period,
    ending,
    winner: ending && ending !== 'abandoned' ? (leader ?? 'draw') : null,
  };
}

export function isBreakStatus(status: PlayStatus): boolean {
  return status === 'halfTime' || status === 'breakBeforeET';
}
