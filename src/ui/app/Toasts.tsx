import { useCallback, useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import type { StoreState } from '@data/store/types';
import type { CardEvent } from '@domain/match/events/MatchEvent';
import { includesCaution } from '@domain/match/rules/cards';
import { isolateText } from '@domain/text';
import { useServices, useStoreState } from '@ui/shared/StoreContext';
import { FIXED_REGION_MAX_SCALE, MaxTextScaleContext } from '@ui/shared/theme';
import { SaveErrorBar } from './SaveErrorBar';
import { Toast } from './Toast';
import type { ToastMessage } from './Toast';

interface Warning extends ToastMessage {
  /** The toast is removed as soon as this returns false. */
  isValid(state: StoreState): boolean;
}

function createSecondYellowWarning(card: CardEvent): Warning {
  return {
    title: 'Second yellow: red card',
    description: `${isolateText(card.player ?? '')} is sent off. No red needs adding.`,
    tone: 'red',
    isValid: ({ match }) => includesCaution(match?.secondCautions ?? [], card),
  };
}

function createDismissalWarning({
  failedWrite,
  match,
  savedFormats,
  history,
}: StoreState): Warning {
  return {
    title: 'Change dropped',
    description: `${failedWrite?.description} was not saved.`,
    tone: 'amber',
    isValid: state =>
      state.match === match &&
      state.savedFormats === savedFormats &&
      state.history === history,
  };
}

/** Shows the save error, or else the latest warning. */
export function Toasts(): ReactNode {
  const { store } = useServices();
  const failedWrite = useStoreState(state => state.failedWrite);
  const [warning, setWarning] = useState<Warning | null>(null);
  const isWarningValid = useStoreState(state => warning?.isValid(state));
  if (warning && (failedWrite || !isWarningValid)) {
    setWarning(null);
  }
  const clearWarning = useCallback(
    (hidden: ToastMessage) =>
      setWarning(current => (current === hidden ? null : current)),
    [],
  );
  useEffect(
    () =>
      store.subscribe(({ lastChange }, previous) => {
        if (lastChange?.secondCaution && lastChange !== previous.lastChange) {
          setWarning(createSecondYellowWarning(lastChange.secondCaution));
        }
      }),
    [store],
  );

  function handleDismiss(): void {
    setWarning(createDismissalWarning(store.getState()));
    store.actions.dismissFailedWrite();
  }

  return (
    <MaxTextScaleContext value={FIXED_REGION_MAX_SCALE}>
      {failedWrite && (
        <SaveErrorBar failedWrite={failedWrite} onDismiss={handleDismiss} />
      )}
      {warning && <Toast message={warning} onHidden={clearWarning} />}
    </MaxTextScaleContext>
  );
}
