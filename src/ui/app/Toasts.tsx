import { useCallback, useState } from 'react';
import type { ReactNode } from 'react';
import { findNewSecondYellow } from '@domain/match/cards';
import { useGuardOnChange } from '@ui/shared/hooks/useTapGuard';
import { useStoreActions, useStoreState } from '@ui/shared/StoreContext';
import { FIXED_REGION_MAX_SCALE, MaxTextScaleContext } from '@ui/shared/theme';
import { SaveErrorBar } from './SaveErrorBar';
import { Toast } from './Toast';
import type { ToastMessage } from './Toast';
import { useRecordChange } from './useRecordChange';

/** Shows the save error, or else the latest warning. */
export function Toasts(): ReactNode {
  const { dismissFailedWrite } = useStoreActions();
  const failedWrite = useStoreState(state => state.failedWrite);
  const [warning, setWarning] = useState<ToastMessage | null>(null);
  const clearWarning = useCallback(
    (hidden: ToastMessage) =>
      setWarning(current => (current === hidden ? null : current)),
    [],
  );
  if (failedWrite && warning) {
    setWarning(null);
  }

  // The save error moves the header under the finger as it comes and goes.
  useGuardOnChange(failedWrite);
  useRecordChange((previous, next) => {
    const card = findNewSecondYellow(previous.events, next.events);
    if (card) {
      setWarning({
        title: 'Second yellow: red card',
        description: `${card.player} is sent off.`,
        tone: 'red',
      });
    }
  });

  function handleDismiss(): void {
    dismissFailedWrite();
    setWarning({
      title: 'Change dropped',
      description: 'It was not saved. Enter it again if you need it.',
      tone: 'amber',
    });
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
