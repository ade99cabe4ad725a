import type { MatchStore } from '@data/store/createMatchStore';
import { selectLiveMatch } from '@data/store/selectLiveMatch';
import type { StoreState } from '@data/store/types';

/** Returns the part of the published state that a relaunch must reproduce. */
export function getPersistentState(
  store: MatchStore,
): Pick<StoreState, 'match' | 'savedFormats' | 'lastFinishedFormatId'> {
  const { savedFormats, lastFinishedFormatId } = store.getState();
  return {
    match: selectLiveMatch(store.getState()),
    savedFormats,
    lastFinishedFormatId,
  };
}
