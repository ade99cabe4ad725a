import type { ReactNode } from 'react';
import { isViolation } from '@domain/match/events/MatchChange';
import type { CardEvent } from '@domain/match/events/MatchEvent';
import { formatTeamName } from '@domain/match/report/eventText';
import { describeScore } from '@domain/match/report/result';
import {
  describeNextStage,
  describeOutcome,
  getConfirmationTitle,
} from '@domain/match/report/transitionText';
import { getClockText } from '@domain/match/timeline/clockDisplay';
import { readClock } from '@domain/match/timeline/readClock';
import { isolateText } from '@domain/text';
import { Button } from '@ui/shared/components/Button';
import { useClockTick } from '@ui/shared/hooks/useClockTick';
import { ConfirmStep } from '@ui/shared/sheets/ConfirmStep';
import { useServices, useStoreActions } from '@ui/shared/StoreContext';
import { useMatchController } from '../hooks/useMatchController';
import type { EventStepProps, StepProps } from '../steps/MatchStep';

/** Says what a command would do, before it is committed. */
export function CommandConfirmStep({
  step: { command, getNextStep, cancelStep },
}: StepProps<'confirm'>): ReactNode {
  const { showStep, submitCommand } = useMatchController();
  const preview = useStoreActions().previewCommand(command);
  const message = useClockTick(
    nowMs => !isViolation(preview) && describeOutcome(preview, nowMs),
  );
  return (
    !isViolation(preview) && (
      <ConfirmStep
        title={getConfirmationTitle(preview)}
        hasUserText
        message={message}
        acceptLabel={command.name === 'undoLastEvent' ? 'Undo' : 'Yes'}
        onAccept={() => submitCommand(command, getNextStep)}
        onCancel={() => showStep(cancelStep)}
      />
    )
  );
}

export function PeriodEndStep({
  match,
  step: { at },
}: StepProps<'periodEnd'>): ReactNode {
  const { showStep, submitCommand } = useMatchController();
  const command = { name: 'saveEvent', type: 'periodEnd', at } as const;
  const preview = useStoreActions().previewCommand(command);
  const { label, period } = match.currentRun;
  return (
    <ConfirmStep
      title={`End ${label} at ${getClockText(match, at)}?`}
      message={!isViolation(preview) && describeNextStage(preview.match)}
      acceptLabel={`End ${label}`}
      cancelLabel="Play on"
      onAccept={() => submitCommand(command, null)}
    >
      {readClock(match, at).isPeriodExpired && (
        <Button
          label="It ended earlier"
          icon="history"
          onPress={() => showStep({ kind: 'periodEndTime', period })}
          testID="period-end-earlier"
        />
      )}
    </ConfirmStep>
  );
}

export function FinishStep({ match }: StepProps): ReactNode {
  const { store } = useServices();
  const { submitCommand } = useMatchController();
  const score = describeScore(match.record, match.score);

  function finishMatch(isAbandoned: boolean): void {
    submitCommand(
      {
        name: 'saveEvent',
        type: 'matchTermination',
        isAbandoned,
        at: store.getNowMs(),
      },
      null,
    );
  }

  return (
    <ConfirmStep
      title="Finish match now?"
      message={`If the result stands, it is ${match.status === 'shootout' ? 'a draw: ' : ''}${score}. An abandoned match has no winner.`}
      acceptLabel="Result stands"
      onAccept={() => finishMatch(false)}
    >
      <Button
        label="Abandoned"
        icon="cancel"
        isWrite
        onPress={() => finishMatch(true)}
        testID="finish-abandon"
      />
    </ConfirmStep>
  );
}

export function EarlyReturnStep({
  match,
  event,
}: EventStepProps<CardEvent>): ReactNode {
  const { submitCommand } = useMatchController();
  return (
    <ConfirmStep
      title="End this sin bin early?"
      message={`${isolateText(event.player ?? 'The player')} (${formatTeamName(match.record, event.team)}) returns now, and the alert is cancelled.`}
      acceptLabel="Return now"
      onAccept={() =>
        submitCommand({ name: 'markSinBinReturned', eventId: event.id }, null)
      }
    />
  );
}
