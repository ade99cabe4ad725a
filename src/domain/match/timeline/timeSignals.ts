import { MINUTE_MS } from '@domain/duration';
import { listOpenSinBins } from '../rules/sinBins';
import type { MatchState } from '../types';
import { readClock } from './readClock';
import type { ClockReading } from './readClock';

export type TimeSignal =
  'periodExpired' | 'sinBinExpired' | 'breakExpired' | 'stoppageMinute';

function countStoppageMinutes({ runningStoppageMs }: ClockReading): number {
  return Math.floor((runningStoppageMs ?? 0) / MINUTE_MS);
}

/** Returns the most urgent signal that is due after `fromMs`, up to `toMs`. */
export function findTimeSignal(
  state: MatchState,
  fromMs: number,
  toMs: number,
): TimeSignal | null {
  const before = readClock(state, fromMs);
  const after = readClock(state, toMs);
  if (after.isPeriodExpired && !before.isPeriodExpired) {
    return 'periodExpired';
  }
  const hasSinBinExpired = listOpenSinBins(state).some(
    ({ endsAt }) => endsAt !== null && endsAt > fromMs && endsAt <= toMs,
  );
  if (hasSinBinExpired) {
    return 'sinBinExpired';
  }
  if (after.isBreakExpired && !before.isBreakExpired) {
    return 'breakExpired';
  }
  return countStoppageMinutes(after) > countStoppageMinutes(before)
    ? 'stoppageMinute'
    : null;
}
