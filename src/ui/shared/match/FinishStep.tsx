import type { ReactNode } from 'react';
import { ConfirmStep } from '../sheets/ConfirmStep';
import { useServices } from '../StoreContext';
import type { MatchStepProps } from './MatchStepProps';
import { describeScore } from './resultText';

export function FinishStep({ match, onClose }: MatchStepProps): ReactNode {
  const { store, clock } = useServices();
  const score = describeScore(match.record, match.score);
  return (
    <ConfirmStep
      title="Finish match now?"
      message={
        match.status === 'shootout'
          ? `The shootout stops and the match ends as a draw: ${score}.`
          : `The match ends at the current score: ${score}.`
      }
      acceptLabel="Finish match"
      onAccept={() =>
        store.actions.saveEvent(
          { type: 'matchTermination', at: clock.getNowMs() },
          onClose,
        )
      }
      onCancel={onClose}
    />
  );
}
