import { getPeriodSequence } from '../format/periods';
import type { FormatRules } from '../format/types';
import type { MatchEvent, MatchState, PeriodLabel } from './types';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;

export function getRunningStoppageMs(state: MatchState, nowMs: number): number {
  const start = state.runningStoppage;
  return start ? Math.max(0, nowMs - start.at) : 0;
}

/** Returns the current period's stoppage total, a running stoppage included. */
export function getStoppageMs(state: MatchState, nowMs: number): number {
  return state.currentRun.stoppageMs + getRunningStoppageMs(state, nowMs);
}

/** Returns the current period's elapsed time, from stored timestamps alone. */
export function getElapsedMs(state: MatchState, nowMs: number): number {
  const { startedAt, endedAt, correctionMs } = state.currentRun;
  const pausedMs = state.record.formatSnapshot.clockStopsForStoppage
    ? getStoppageMs(state, nowMs)
    : 0;
  const playedMs = Math.max(0, (endedAt ?? nowMs) - startedAt - pausedMs);
  return Math.max(0, playedMs + correctionMs);
}

export function getMatchMinute(state: MatchState, nowMs: number): number {
  const elapsedMin = Math.floor(getElapsedMs(state, nowMs) / MINUTE_MS);
  return state.currentRun.offsetMin + elapsedMin + 1;
}

export function getPeriodOrBreak(state: MatchState): PeriodLabel {
  switch (state.status) {
    case 'halfTime':
      return 'HT';
    case 'breakBeforeET':
      return 'Break';
    default:
      return state.currentPeriod;
  }
}

/** Returns `56` or `45+2`, or null for a break or the shootout. */
export function getMinuteLabel(
  rules: FormatRules,
  { period, matchMinute }: Pick<MatchEvent, 'period' | 'matchMinute'>,
): string | null {
  const definition = getPeriodSequence(rules).find(
    candidate => candidate.period === period,
  );
  if (!definition) {
    return null;
  }
  const lastMinute = definition.offsetMin + definition.lengthMin;
  return matchMinute > lastMinute
    ? `${lastMinute}+${matchMinute - lastMinute}`
    : String(matchMinute);
}

/** Formats `durationMs` as `2:30`, rounding down. */
export function formatDuration(durationMs: number): string {
  const minutes = Math.floor(durationMs / MINUTE_MS);
  const seconds = Math.floor((durationMs % MINUTE_MS) / SECOND_MS);
  return `${minutes}:${String(seconds).padStart(2, '0')}`;
}

/** Formats `durationMs` as `02:30`, rounding down. */
export function formatClock(durationMs: number): string {
  return formatDuration(durationMs).padStart(5, '0');
}
