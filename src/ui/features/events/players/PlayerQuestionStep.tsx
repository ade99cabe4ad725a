import type { ReactNode } from 'react';
import { isCardEvent } from '@domain/match/events/MatchEvent';
import { ConfirmStep } from '@ui/shared/sheets/ConfirmStep';
import { describePlayerStatus } from '../getViolationMessage';
import { useMatchController } from '../hooks/useMatchController';
import type { StepProps } from '../steps/MatchStep';
import { getStepAfterPlayers } from '../steps/stepSelectors';
import { checkSavedPlayer } from './nameQuestions';

/** Asks about a saved player whom the rules allow but make unlikely. */
export function PlayerQuestionStep({
  match,
  step: { playerStep, previousLabel, nextStep },
}: StepProps<'playerQuestion'>): ReactNode {
  const { showStep, submitCommand } = useMatchController();
  const { eventId, field } = playerStep;
  const check = checkSavedPlayer(match, playerStep);
  if (!check?.question) {
    return null;
  }
  const message = describePlayerStatus(check.label, check.question);
  const closeStep = (): void =>
    showStep(getStepAfterPlayers(match, playerStep));

  return isCardEvent(check.event) && check.event.type !== 'sinBin' ? (
    <ConfirmStep
      title="Remove this card?"
      message={`${message} They need no other card.`}
      acceptLabel="Remove card"
      cancelLabel="Keep it"
      onAccept={() => submitCommand({ name: 'deleteEvent', eventId }, null)}
      onCancel={() => showStep(nextStep)}
      onClose={closeStep}
    />
  ) : (
    <ConfirmStep
      title="Keep this player?"
      message={message}
      acceptLabel="Keep"
      cancelLabel="Pick another"
      isWrite={false}
      onAccept={() => showStep(nextStep)}
      onCancel={() =>
        submitCommand(
          { name: 'setEventPlayer', eventId, field, text: previousLabel ?? '' },
          playerStep,
        )
      }
      onClose={closeStep}
    />
  );
}
