import type { EventPosition } from '../events/MatchEvent';
import type { MatchState } from '../types';
import { findRun, isAwaitingPeriodStart } from './buildTimeline';

export function isAfterFullTime(
  state: MatchState,
  { period, isInBreak }: EventPosition,
): boolean {
  const hasFinishedInBreak =
    state.termination?.isInBreak ?? isAwaitingPeriodStart(state);
  return (
    isInBreak &&
    state.status === 'finished' &&
    period === state.currentPeriod &&
    !hasFinishedInBreak
  );
}

/** Returns the period or break of `position`: `2H`, `HT`, `PENS` or `FT`. */
export function getPeriodLabel(
  state: MatchState,
  position: EventPosition,
): string {
  if (isAfterFullTime(state, position)) {
    return 'FT';
  }
  const run = findRun(state, position.period);
  return run?.[position.isInBreak ? 'breakLabel' : 'label'] ?? position.period;
}

/** Returns `56` or `45+2`, or null for a break or the shootout. */
export function getMinuteLabel(
  state: MatchState,
  { period, matchMinute, isInBreak }: EventPosition,
): string | null {
  const run = findRun(state, period);
  if (!run || isInBreak) {
    return null;
  }
  const lastMinute = run.offsetMin + run.lengthMin;
  return matchMinute > lastMinute
    ? `${lastMinute}+${matchMinute - lastMinute}`
    : String(matchMinute);
}

/** Returns `56'` or `45+2'`, or the label of a position without a minute. */
export function formatPosition(
  state: MatchState,
  position: EventPosition,
): string {
  const minuteLabel = getMinuteLabel(state, position);
  return minuteLabel === null
    ? getPeriodLabel(state, position)
    : `${minuteLabel}'`;
}
