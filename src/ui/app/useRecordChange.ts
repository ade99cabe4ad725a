import { useEffect, useEffectEvent } from 'react';
import type { MatchRecord } from '@domain/match/types';
import { useServices } from '@ui/shared/StoreContext';

/** Calls `listener` after each committed change to the match in play. */
export function useRecordChange(
  listener: (previous: MatchRecord, next: MatchRecord) => void,
): void {
  const { store } = useServices();
  const handleChange = useEffectEvent(listener);
  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        const previous = previousState.match?.record;
        const next = state.match?.record;
        if (previous && next !== previous && next?.id === previous.id) {
          handleChange(previous, next);
        }
      }),
    [store],
  );
}
