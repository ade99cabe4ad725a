import { MINUTE_MS } from '@domain/duration';
import { getTotalStoppageMs } from '../timeline/elapsedTime';
import { readClock } from '../timeline/readClock';
import type { Transition } from './executeCommand';

/**
 * True for a correction that finishes or reopens the match, and for an Undo
 * that reverses a period change or moves a time by more than a minute.
 */
export function needsConfirmation(
  { previous, match: next, change: { kind, event } }: Transition,
  nowMs: number,
): boolean {
  // The user has already confirmed the end of a running period.
  const endsRunningPeriod =
    previous.status === 'live' &&
    event?.type === 'periodEnd' &&
    kind === 'timingUpdated';
  if (kind === 'saved' || endsRunningPeriod) {
    return false;
  }
  if (kind !== 'undone') {
    return (previous.status === 'finished') !== (next.status === 'finished');
  }
  const shiftsMs = [
    readClock(next, nowMs).elapsedMs - readClock(previous, nowMs).elapsedMs,
    getTotalStoppageMs(next, nowMs) - getTotalStoppageMs(previous, nowMs),
  ];
  return (
    previous.status !== next.status ||
    event?.type === 'periodStart' ||
    event?.type === 'periodEnd' ||
    shiftsMs.some(shiftMs => Math.abs(shiftMs) > MINUTE_MS)
  );
}
