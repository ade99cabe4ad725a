import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import type { Services } from '@data/Services';
import { createMatchStore } from '@data/store/createMatchStore';
import { selectIsWriteLocked } from '@data/store/selectors';
import { StoreContext, WriteLockContext } from '@ui/shared/StoreContext';

interface StoreProviderProps {
  services: Services;
  children: ReactNode;
}

/** Creates the store. It throws to the error boundary if storage is unusable. */
export function StoreProvider({
  services,
  children,
}: StoreProviderProps): ReactNode {
  const [context] = useState(() => ({
    ...services,
    store: createMatchStore(services),
  }));
  const { store } = context;
  const fatalError = useStore(store, state => state.fatalError);
  const isWriteLocked = useStore(store, selectIsWriteLocked);

  useEffect(() => {
    store.actions.refreshAlerts();
    const subscription = AppState.addEventListener('change', status => {
      store.actions.sampleClock();
      if (status === 'active') {
        store.actions.refreshAlerts();
      }
    });
    return () => subscription.remove();
  }, [store]);

  if (fatalError) {
    throw fatalError;
  }
  return (
    <StoreContext value={context}>
      <WriteLockContext value={isWriteLocked}>{children}</WriteLockContext>
    </StoreContext>
  );
}
