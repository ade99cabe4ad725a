import { describeCurrentPosition } from '@domain/match/report/transitionText';
import { MAX_CLOCK_MS } from '@domain/match/timeline/clockDisplay';
import { readClock } from '@domain/match/timeline/readClock';
import type { MatchState } from '@domain/match/types';

/** Returns `2H · 56'`, or only `2H` once the clock has run past `MAX_CLOCK_MS`. */
export function getPositionTitle(match: MatchState, nowMs: number): string {
  return match.status === 'live' &&
    readClock(match, nowMs).elapsedMs > MAX_CLOCK_MS
    ? match.currentRun.label
    : describeCurrentPosition(match, nowMs);
}
