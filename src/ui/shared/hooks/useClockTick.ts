import { useEffect, useReducer } from 'react';
import { AppState } from 'react-native';
import { shallow } from 'zustand/vanilla/shallow';
import { useServices } from '../StoreContext';
import { useStableCallback } from './useStableCallback';

export const TICK_INTERVAL_MS = 250;

type TickListener = (isAppStateChange: boolean) => void;

const listeners = new Set<TickListener>();
let stopTicker: (() => void) | null = null;

function notifyListeners(isAppStateChange: boolean): void {
  listeners.forEach(listener => listener(isAppStateChange));
}

function startTicker(): () => void {
  const interval = setInterval(() => notifyListeners(false), TICK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', () =>
    notifyListeners(true),
  );
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}

/**
 * Calls `listener` on every tick and on return to the foreground. All
 * listeners share one interval, so the clock and the minute change together.
 */
export function subscribeToTicks(listener: TickListener): () => void {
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

/**
 * Returns `select` of the monotonic time. It is recomputed on every tick, and
 * the caller re-renders when the result, compared shallowly, has changed.
 */
export function useClockTick<Value>(select: (nowMs: number) => Value): Value {
  const { getNowMs } = useServices().store;
  const value = select(getNowMs());
  const [, requestRender] = useReducer((count: number) => count + 1, 0);
  const handleTick = useStableCallback(() => {
    if (!shallow(select(getNowMs()), value)) {
      requestRender();
    }
  });
  useEffect(() => subscribeToTicks(handleTick), [handleTick]);
  return value;
}
