import type { ReactNode } from 'react';
import { selectLiveMatch } from '@data/store/selectors';
import { describeScore } from '@domain/match/report/result';
import { Button } from '@ui/shared/components/Button';
import { useSubmit } from '@ui/shared/hooks/useSubmit';
import {
  getRouteForStatus,
  useStackNavigation,
} from '@ui/shared/navigation/routes';
import { ConfirmStep } from '@ui/shared/sheets/ConfirmStep';
import { useServices, useStoreState } from '@ui/shared/StoreContext';

interface LiveMatchQuestionStepProps {
  /** Receives the match that the user agrees to delete at the next kick-off. */
  onDiscard: (matchId: string) => void;
  onFinished: () => void;
}

/** Asks what becomes of the unfinished match before another can start. */
export function LiveMatchQuestionStep({
  onDiscard,
  onFinished,
}: LiveMatchQuestionStepProps): ReactNode {
  const navigation = useStackNavigation();
  const { store } = useServices();
  const match = useStoreState(selectLiveMatch);
  const finishMatch = useSubmit(resubmit =>
    store.actions.dispatchCommand(
      {
        name: 'saveEvent',
        type: 'matchTermination',
        isAbandoned: false,
        at: store.getNowMs(),
      },
      { resubmit, onCommit: onFinished },
    ),
  );

  // A retried write can finish the match while this step is open.
  return match ? (
    <ConfirmStep
      title="A match is in progress"
      message={`${describeScore(match.record, match.score)} is not finished. If you discard it, it is deleted when the new match kicks off.`}
      acceptLabel="Discard"
      cancelLabel="Resume"
      isDestructive
      onAccept={() => onDiscard(match.record.id)}
      onCancel={() =>
        navigation.reset({
          routes: [{ name: 'Home' }, { name: getRouteForStatus(match.status) }],
        })
      }
    >
      <Button
        label="Finish and keep"
        icon="flag-checkered"
        tone="primary"
        isWrite
        onPress={finishMatch}
        testID="confirm-finish"
      />
    </ConfirmStep>
  ) : (
    <ConfirmStep
      title="That match is finished"
      message="It is kept in History."
      acceptLabel="New match"
      onAccept={onFinished}
    />
  );
}
