import type { ReactNode } from 'react';
import type { Format } from '@domain/format/rulesSchema';
import { isolateText } from '@domain/text';
import { useSubmit } from '@ui/shared/hooks/useSubmit';
import { ConfirmStep } from '@ui/shared/sheets/ConfirmStep';
import { useSheetContext } from '@ui/shared/sheets/SheetContext';
import { useStoreActions } from '@ui/shared/StoreContext';

export function DeleteFormatStep({ format }: { format: Format }): ReactNode {
  const { deleteFormat } = useStoreActions();
  const { closeSheet } = useSheetContext();
  const submitDeletion = useSubmit(resubmit =>
    deleteFormat(format, { resubmit, onCommit: closeSheet }),
  );
  return (
    <ConfirmStep
      title={`Delete “${isolateText(format.name)}”?`}
      hasUserText
      message="Matches played with this format keep their rules."
      acceptLabel="Delete"
      isDestructive
      onAccept={submitDeletion}
    />
  );
}
