import type { MatchStore } from '@data/store/createMatchStore';
import type { StoreState } from '@data/store/types';

/** Returns the part of the published state that a relaunch must reproduce. */
export function getPersistentState(
  store: MatchStore,
): Pick<StoreState, 'match' | 'savedFormats' | 'lastFinishedFormatId'> {
  const { match, savedFormats, lastFinishedFormatId } = store.getState();
  return {
    match: match?.status === 'finished' ? null : match,
    savedFormats,
    lastFinishedFormatId,
  };
}
