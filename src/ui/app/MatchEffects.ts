import { useEffect } from 'react';
import { AccessibilityInfo, AppState } from 'react-native';
import {
  SAVE_VIBRATION_MS,
  SIGNAL_VIBRATION_PATTERNS,
} from '@data/notifications/vibrationPatterns';
import { selectLiveMatch } from '@data/store/selectors';
import { SECOND_MS } from '@domain/duration';
import { describeChange } from '@domain/match/report/changeText';
import { findTimeSignal } from '@domain/match/timeline/timeSignals';
import { subscribeToTicks } from '@ui/shared/hooks/useClockTick';
import { useServices, useStoreState } from '@ui/shared/StoreContext';

/** A tick that fires later than this gives no vibration for what it missed. */
const MAX_SIGNAL_DELAY_MS = 2 * SECOND_MS;

function useCommitFeedback(): void {
  const { haptics, store } = useServices();
  useEffect(
    () =>
      store.subscribe(({ lastChange }, previous) => {
        if (lastChange && lastChange !== previous.lastChange) {
          haptics.vibrate(SAVE_VIBRATION_MS);
          AccessibilityInfo.announceForAccessibility(
            describeChange(lastChange),
          );
        }
      }),
    [haptics, store],
  );
}

function useTimeSignals(hasLiveMatch: boolean): void {
  const { haptics, store } = useServices();
  useEffect(() => {
    if (!hasLiveMatch) {
      return undefined;
    }
    let checkedAtMs = store.getNowMs();
    return subscribeToTicks(isAppStateChange => {
      const { match } = store.getState();
      const nowMs = store.getNowMs();
      const fromMs = Math.max(checkedAtMs, nowMs - MAX_SIGNAL_DELAY_MS);
      const signal = match && findTimeSignal(match, fromMs, nowMs);
      checkedAtMs = nowMs;
      if (
        signal &&
        !isAppStateChange &&
        AppState.currentState !== 'background'
      ) {
        haptics.vibrate(SIGNAL_VIBRATION_PATTERNS[signal]);
      }
      store.actions.checkWallTime();
    });
  }, [haptics, hasLiveMatch, store]);
}

function useWakeLock(hasLiveMatch: boolean): void {
  const { wakeLock } = useServices();
  const isEnabled = useStoreState(state => state.keepsScreenOn) && hasLiveMatch;
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    wakeLock.setEnabled(true);
    return () => wakeLock.setEnabled(false);
  }, [isEnabled, wakeLock]);
}

/** Drives the phone's hardware on every screen. It renders nothing. */
export function MatchEffects(): null {
  const hasLiveMatch = useStoreState(state => selectLiveMatch(state) !== null);
  useCommitFeedback();
  useTimeSignals(hasLiveMatch);
  useWakeLock(hasLiveMatch);
  return null;
}
