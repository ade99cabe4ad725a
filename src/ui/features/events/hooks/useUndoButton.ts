import { useCallback } from 'react';
import { getAvailableActions } from '@domain/match/rules/availableActions';
import type { TappableProps } from '@ui/shared/components/Tappable';
import {
  DOUBLE_TAP_INTERVAL_MS,
  REPEAT_INTERVAL_MS,
} from '@ui/shared/tapGuard';
import type { MatchFooterProps } from '../components/MatchScreen';
import { useMatchController } from './useMatchController';

type UndoButtonProps = Required<
  Pick<TappableProps, 'onPress' | 'isDisabled' | 'isWrite' | 'repeatIntervalMs'>
>;

/** Returns the props of a footer's Undo, which only closes a resting step. */
export function useUndoButton({
  match,
  hasRestingStep,
}: MatchFooterProps): UndoButtonProps {
  const { showStep, submitCommand } = useMatchController();
  const onPress = useCallback(
    () =>
      hasRestingStep
        ? showStep(null)
        : submitCommand({ name: 'undoLastEvent' }, null),
    [hasRestingStep, showStep, submitCommand],
  );
  return {
    onPress,
    isDisabled: !hasRestingStep && !getAvailableActions(match).undo,
    isWrite: !hasRestingStep,
    // A cancel and an undo are different actions, so neither repeats the other.
    repeatIntervalMs: hasRestingStep
      ? DOUBLE_TAP_INTERVAL_MS
      : REPEAT_INTERVAL_MS,
  };
}
