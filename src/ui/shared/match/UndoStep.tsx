import type { ReactNode } from 'react';
import { previewUndo } from '@domain/match/previews';
import type { MatchState } from '@domain/match/types';
import { ConfirmStep } from '../sheets/ConfirmStep';
import { useStoreActions } from '../StoreContext';
import { describeEvent } from './eventText';
import { MatchClock } from './MatchClock';
import type { MatchStepProps } from './MatchStepProps';

function describeOutcome(undone: MatchState): ReactNode {
  switch (undone.status) {
    case 'halfTime':
      return 'The match goes back to half time.';
    case 'breakBeforeET':
      return 'The match goes back to the break before extra time.';
    case 'shootout':
      return 'The shootout continues.';
    default:
      return (
        <>
          {undone.currentPeriod} continues with the clock at{' '}
          <MatchClock match={undone} variant="strong" />.
        </>
      );
  }
}

export function UndoStep({ match, onClose }: MatchStepProps): ReactNode {
  const { undoLastEvent } = useStoreActions();
  const lastEvent = match.record.events.at(-1);
  return (
    lastEvent && (
      <ConfirmStep
        title={`Undo “${describeEvent(match.record, lastEvent)}”?`}
        message={describeOutcome(previewUndo(match))}
        acceptLabel="Undo"
        onAccept={() => undoLastEvent(onClose)}
        onCancel={onClose}
      />
    )
  );
}
