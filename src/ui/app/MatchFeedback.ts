import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import {
  SAVE_VIBRATION_MS,
  SIN_BIN_VIBRATION_PATTERN,
} from '@data/notifications/vibrationPatterns';
import { listOpenSinBins } from '@domain/match/sinBins';
import { subscribeToTicks } from '@ui/shared/hooks/useClockTick';
import { describeEvent } from '@ui/shared/match/eventText';
import { useServices, useStoreState } from '@ui/shared/StoreContext';
import { useRecordChange } from './useRecordChange';

function useCommitFeedback(): void {
  const { haptics } = useServices();
  useRecordChange((previous, next) => {
    const savedEvent = next.events[previous.events.length];
    const event = savedEvent ?? previous.events[next.events.length];
    if (event) {
      haptics.vibrate(SAVE_VIBRATION_MS);
      AccessibilityInfo.announceForAccessibility(
        `${savedEvent ? 'Saved' : 'Undone'}: ${describeEvent(next, event)}`,
      );
    }
  });
}

function useSinBinVibration(): void {
  const { haptics, clock } = useServices();
  const match = useStoreState(state => state.match);
  const runningIds = useRef(new Set<string>());

  useEffect(() => {
    const sinBins = match ? listOpenSinBins(match) : [];

    function vibrateOnExpiry(): void {
      const nowMs = clock.getNowMs();
      const hasNewExpiry = sinBins.some(
        ({ eventId, endsAt }) =>
          nowMs >= endsAt && runningIds.current.has(eventId),
      );
      runningIds.current = new Set(
        sinBins.filter(({ endsAt }) => nowMs < endsAt).map(bin => bin.eventId),
      );
      if (hasNewExpiry) {
        haptics.vibrate(SIN_BIN_VIBRATION_PATTERN);
      }
    }

    vibrateOnExpiry();
    return sinBins.length > 0 ? subscribeToTicks(vibrateOnExpiry) : undefined;
  }, [clock, haptics, match]);
}

/** Vibrates and announces on every screen. It renders nothing. */
export function MatchFeedback(): null {
  useCommitFeedback();
  useSinBinVibration();
  return null;
}
