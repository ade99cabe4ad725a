import { useEffect, useReducer } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../StoreContext';

export const TICK_INTERVAL_MS = 250;

const listeners = new Set<() => void>();
let stopTicker: (() => void) | null = null;

function startTicker(): () => void {
  const notifyListeners = (): void => listeners.forEach(listener => listener());
  const interval = setInterval(notifyListeners, TICK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', notifyListeners);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}

/**
 * Calls `listener` on every tick and on return to the foreground. All
 * listeners share one interval, so the clock and the minute change together.
 */
export function subscribeToTicks(listener: () => void): () => void {
  listeners.add(listener);
  stopTicker ??= startTicker();
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      stopTicker?.();
      stopTicker = null;
    }
  };
}

/** Returns the current time and re-renders the caller on every tick. */
export function useClockTick(): number {
  const [, requestRender] = useReducer((count: number) => count + 1, 0);
  useEffect(() => subscribeToTicks(requestRender), []);
  return useServices().clock.getNowMs();
}
