import type { ReactNode } from 'react';
import type {
  MatchCommand,
  Transition,
} from '@domain/match/events/executeCommand';
import {
  describeOutcome,
  getConfirmationTitle,
} from '@domain/match/report/transitionText';
import { useSubmit } from '@ui/shared/hooks/useSubmit';
import { ConfirmStep } from '@ui/shared/sheets/ConfirmStep';
import { useServices } from '@ui/shared/StoreContext';

interface EditConfirmStepProps {
  command: MatchCommand;
  preview: Transition;
  onCommit: () => void;
}

/** Asks before committing an edit that finishes the match. */
export function EditConfirmStep({
  command,
  preview,
  onCommit,
}: EditConfirmStepProps): ReactNode {
  const { store } = useServices();
  const submitCommand = useSubmit(resubmit =>
    store.actions.dispatchCommand(command, { resubmit, onCommit }),
  );
  return (
    <ConfirmStep
      title={getConfirmationTitle(preview)}
      message={describeOutcome(preview, store.getNowMs())}
      acceptLabel="Save changes"
      cancelLabel="Keep editing"
      onAccept={submitCommand}
    />
  );
}
