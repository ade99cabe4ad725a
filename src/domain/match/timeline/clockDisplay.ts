import {
  formatClock,
  formatCountdown,
  formatDuration,
  MINUTE_MS,
  SECOND_MS,
} from '@domain/duration';
import type { PeriodDefinition } from '@domain/format/periods';
import type { FormatRules } from '@domain/format/rulesSchema';
import type { MatchState } from '../types';
import type { PeriodRun } from './buildTimeline';
import { getElapsedMs } from './elapsedTime';

/** The highest clock value that the user can enter. */
export const MAX_CLOCK_MS = 180 * MINUTE_MS;

/** Converts elapsed time to the displayed value, negative past a countdown's 0. */
export function convertToDisplayMs(
  { clockDisplay }: FormatRules,
  period: PeriodDefinition,
  elapsedMs: number,
): number {
  switch (clockDisplay) {
    case 'period':
      return elapsedMs;
    case 'match':
      return period.offsetMin * MINUTE_MS + elapsedMs;
    case 'countdown':
      return period.lengthMin * MINUTE_MS - elapsedMs;
  }
}

/** The inverse of `convertToDisplayMs`. */
export function convertToElapsedMs(
  rules: FormatRules,
  period: PeriodDefinition,
  displayMs: number,
): number {
  const startDisplayMs = convertToDisplayMs(rules, period, 0);
  return rules.clockDisplay === 'countdown'
    ? startDisplayMs - displayMs
    : displayMs - startDisplayMs;
}

/** Returns `10:05`, `55:05` or `34:55`, and `+0:01` past a countdown's 0. */
export function formatElapsedTime(
  rules: FormatRules,
  period: PeriodDefinition,
  elapsedMs: number,
): string {
  const displayMs = convertToDisplayMs(rules, period, elapsedMs);
  if (rules.clockDisplay !== 'countdown') {
    return formatClock(displayMs);
  }
  return displayMs > -SECOND_MS
    ? formatCountdown(Math.max(0, displayMs))
    : `+${formatDuration(-displayMs)}`;
}

/** Returns the clock of `run` at `atMs`, as the format displays it. */
export function getClockText(
  state: MatchState,
  atMs: number,
  run: PeriodRun = state.currentRun,
): string {
  const rules = state.record.formatSnapshot;
  return formatElapsedTime(rules, run, getElapsedMs(rules, run, atMs));
}
