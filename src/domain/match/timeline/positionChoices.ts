import { isPlayType } from '../events/MatchEvent';
import type { EventPosition, TeamEvent } from '../events/MatchEvent';
import type { MatchState } from '../types';
import type { PeriodRun } from './buildTimeline';
import { isAfterFullTime } from './positionLabels';
import { getMatchMinute } from './positions';

/** Returns the highest minute that an event in `run` can be given. */
export function getLastMinute(
  state: MatchState,
  run: PeriodRun,
  nowMs: number,
): number {
  const playedMinute = getMatchMinute(state, run, nowMs);
  return run.endedAt === null
    ? playedMinute
    : Math.max(playedMinute, run.offsetMin + run.lengthMin);
}

/** Returns each reading of a typed minute: 47 can be `45+2` or `47`. */
export function listMinutePositions(
  state: MatchState,
  matchMinute: number,
  nowMs: number,
): EventPosition[] {
  return state.periodRuns
    .filter(
      run =>
        matchMinute > run.offsetMin &&
        matchMinute <= getLastMinute(state, run, nowMs),
    )
    .map(({ period }) => ({ period, matchMinute, isInBreak: false }));
}

/**
 * Returns the positions without a minute that an event of `type` can have:
 * the breaks so far and, for a card, the shootout and full time.
 */
export function listUntimedPositions(
  state: MatchState,
  type: TeamEvent['type'],
): EventPosition[] {
  if (isPlayType(type)) {
    return [];
  }
  const positions = state.periodRuns.flatMap((run): EventPosition[] => {
    if (run.endedAt === null) {
      return [];
    }
    const matchMinute = getMatchMinute(state, run, run.endedAt);
    if (run !== state.currentRun || state.currentPeriod !== 'PENS') {
      return [{ period: run.period, matchMinute, isInBreak: true }];
    }
    return (state.status === 'finished' ? [false, true] : [false]).map(
      isInBreak => ({ period: 'PENS', matchMinute, isInBreak }),
    );
  });
  return type === 'subOut' || type === 'sinBin'
    ? positions.filter(
        position =>
          position.period !== 'PENS' && !isAfterFullTime(state, position),
      )
    : positions;
}

export function isPositionAvailable(
  state: MatchState,
  type: TeamEvent['type'],
  position: EventPosition,
  nowMs: number,
): boolean {
  return [
    ...listMinutePositions(state, position.matchMinute, nowMs),
    ...listUntimedPositions(state, type),
  ].some(
    ({ period, matchMinute, isInBreak }) =>
      period === position.period &&
      matchMinute === position.matchMinute &&
      isInBreak === position.isInBreak,
  );
}
