import type { ReactNode } from 'react';
import { ConfirmStep } from '../sheets/ConfirmStep';
import { useStoreActions } from '../StoreContext';

interface DeleteMatchStepProps {
  matchId: string;
  scoreText: string;
  onDeleted: () => void;
  onCancel: () => void;
}

export function DeleteMatchStep({
  matchId,
  scoreText,
  onDeleted,
  onCancel,
}: DeleteMatchStepProps): ReactNode {
  const { deleteMatch } = useStoreActions();
  return (
    <ConfirmStep
      title="Delete this match?"
      message={`${scoreText} and all its events will be removed. This cannot be undone.`}
      acceptLabel="Delete"
      isDestructive
      onAccept={() => deleteMatch(matchId, onDeleted)}
      onCancel={onCancel}
    />
  );
}
