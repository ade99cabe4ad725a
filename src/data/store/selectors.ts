import type { MatchState } from '@domain/match/types';
import type { StoreState } from './types';

/** Returns the unfinished match, or null. */
export function selectLiveMatch({ match }: StoreState): MatchState | null {
  return match?.status === 'finished' ? null : match;
}

/**
 * True while a failed match write awaits Retry or Dismiss. It was computed
 * from the current state, so no other write may come before it.
 */
export function selectIsWriteLocked({ failedWrite }: StoreState): boolean {
  return failedWrite !== null && !failedWrite.resubmit;
}
