import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Services } from '@data/Services';
import type { MatchStore, StoreActions } from '@data/store/createMatchStore';
import type { StoreState } from '@data/store/types';

export interface StoreContextValue extends Services {
  store: MatchStore;
}

export const StoreContext = createContext<StoreContextValue | null>(null);

/** True while a failed write awaits Retry or dismissal. */
export const WriteLockContext = createContext(false);

export function useServices(): StoreContextValue {
  const value = useContext(StoreContext);
  if (!value) {
    throw new Error('useServices requires a StoreContext provider');
  }
  return value;
}

export function useStoreState<Value>(
  selector: (state: StoreState) => Value,
): Value {
  return useStore(useServices().store, selector);
}

export function useStoreActions(): StoreActions {
  return useServices().store.actions;
}
