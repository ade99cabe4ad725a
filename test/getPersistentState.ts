import type { MatchStore } from '@data/store/createMatchStore';
import type { StoreState } from '@data/store/types';

/** Returns the part of the published state that a relaunch must reproduce. */
export function getPersistentState(
  store: MatchStore,
): Pick<
  StoreState,
  'match' | 'damagedMatch' | 'savedFormats' | 'keepsScreenOn'
> {
  const { match, damagedMatch, savedFormats, keepsScreenOn } = store.getState();
  return { match, damagedMatch, savedFormats, keepsScreenOn };
}
