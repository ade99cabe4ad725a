import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '../StoreContext';
import { useStableCallback } from './useStableCallback';

/**
 * Returns the handler of a form or confirm that owns its write. `submit` passes
 * `resubmit` to the store, so that Retry submits what the caller holds then.
 * A failed write is dropped when the caller unmounts or its screen is left.
 */
export function useSubmit(
  submit: (resubmit: () => void) => unknown,
): () => void {
  const { store } = useServices();
  const handleSubmit: () => void = useStableCallback(() => {
    submit(handleSubmit);
  });
  useFocusEffect(
    useCallback(
      () => () => {
        if (store.getState().failedWrite?.resubmit === handleSubmit) {
          store.actions.dismissFailedWrite();
        }
      },
      [handleSubmit, store],
    ),
  );
  return handleSubmit;
}
