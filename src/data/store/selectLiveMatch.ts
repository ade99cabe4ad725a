import type { MatchState } from '@domain/match/types';
import type { StoreState } from './types';

/** Returns the unfinished match, or null. */
export function selectLiveMatch({ match }: StoreState): MatchState | null {
  return match?.status === 'finished' ? null : match;
}
