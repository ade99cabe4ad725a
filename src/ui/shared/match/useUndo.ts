import { useCallback } from 'react';
import { needsUndoConfirmation } from '@domain/match/previews';
import { useServices } from '../StoreContext';

/** Returns the handler of an Undo button, which undoes at once or asks first. */
export function useUndo(
  showStep: (step: { kind: 'undo' }) => void,
): () => void {
  const { store, clock } = useServices();
  return useCallback(() => {
    const { match } = store.getState();
    if (match && needsUndoConfirmation(match, clock.getNowMs())) {
      showStep({ kind: 'undo' });
    } else {
      store.actions.undoLastEvent();
    }
  }, [clock, showStep, store]);
}
