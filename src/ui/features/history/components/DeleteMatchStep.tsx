import type { ReactNode } from 'react';
import type { MatchIdentity } from '@data/db/matchRepository';
import type { PerTeam } from '@domain/team/teams';
import { useSubmit } from '@ui/shared/hooks/useSubmit';
import { ConfirmStep } from '@ui/shared/sheets/ConfirmStep';
import { useStoreActions } from '@ui/shared/StoreContext';
import { describeMatch } from '../summaryText';

interface DeleteMatchStepProps {
  match: MatchIdentity;
  /** Absent for a damaged match. */
  score?: PerTeam<number>;
  onDeleted: () => void;
}

export function DeleteMatchStep({
  match,
  score,
  onDeleted,
}: DeleteMatchStepProps): ReactNode {
  const { deleteMatch } = useStoreActions();
  const submitDeletion = useSubmit(resubmit =>
    deleteMatch(match.id, { resubmit, onCommit: onDeleted }),
  );
  return (
    <ConfirmStep
      title="Delete this match?"
      message={`${describeMatch(match, score)} and all its events will be removed. This cannot be undone.`}
      acceptLabel="Delete"
      isDestructive
      onAccept={submitDeletion}
    />
  );
}
