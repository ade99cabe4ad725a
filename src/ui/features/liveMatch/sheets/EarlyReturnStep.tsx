import type { ReactNode } from 'react';
import { getTeamName } from '@domain/match/teams';
import type { SinBin } from '@domain/match/types';
import type { MatchStepProps } from '@ui/shared/match/MatchStepProps';
import { ConfirmStep } from '@ui/shared/sheets/ConfirmStep';
import { useStoreActions } from '@ui/shared/StoreContext';

interface EarlyReturnStepProps extends MatchStepProps {
  sinBin: SinBin;
}

export function EarlyReturnStep({
  match,
  sinBin,
  onClose,
}: EarlyReturnStepProps): ReactNode {
  const { returnPlayer } = useStoreActions();
  const teamName = getTeamName(match.record, sinBin.team);
  return (
    <ConfirmStep
      title="End this sin bin early?"
      message={`${sinBin.player ?? 'The player'} (${teamName}) returns now, and the alert is cancelled.`}
      acceptLabel="Return now"
      onAccept={() => returnPlayer(sinBin.eventId, onClose)}
      onCancel={onClose}
    />
  );
}
