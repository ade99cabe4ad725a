import { MINUTE_MS } from '@domain/duration';
import { isBreakStatus } from '../rules/outcome';
import type { MatchState } from '../types';
import { getRunningStoppage } from './buildTimeline';
import { getElapsedMs, getStoppageMs } from './elapsedTime';

/** The times of the current period, or of the break after it. */
export interface ClockReading {
  elapsedMs: number;
  /** The period's stoppage total, a running stoppage included. */
  stoppageMs: number;
  /** The elapsed time at which the period expires. */
  plannedEndMs: number;
  isPeriodExpired: boolean;
  /** The length of the stoppage in progress, or null. */
  runningStoppageMs: number | null;
  /** The length of the break in progress, or null. */
  breakMs: number | null;
  /** True once a break has reached its planned length, if it has one. */
  isBreakExpired: boolean;
}

export function readClock(state: MatchState, nowMs: number): ClockReading {
  const { currentRun: run, status } = state;
  const rules = state.record.formatSnapshot;
  const elapsedMs = getElapsedMs(rules, run, nowMs);
  const stoppageMs = getStoppageMs(run, nowMs);
  const plannedEndMs =
    run.lengthMin * MINUTE_MS + (rules.clockStopsForStoppage ? 0 : stoppageMs);
  const stoppage = getRunningStoppage(state);
  const breakMs =
    isBreakStatus(status) && run.endedAt !== null
      ? Math.max(0, nowMs - run.endedAt)
      : null;
  return {
    elapsedMs,
    stoppageMs,
    plannedEndMs,
    isPeriodExpired: status === 'live' && elapsedMs >= plannedEndMs,
    runningStoppageMs: stoppage && Math.max(0, nowMs - stoppage.at),
    breakMs,
    isBreakExpired:
      breakMs !== null &&
      run.breakMin > 0 &&
      breakMs >= run.breakMin * MINUTE_MS,
  };
}
