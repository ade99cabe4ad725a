import type { ReactNode } from 'react';
import { isolateText } from '@domain/text';
import { Button } from '@ui/shared/components/Button';
import { FieldError } from '@ui/shared/components/FieldError';
import { ConfirmStep } from '@ui/shared/sheets/ConfirmStep';
import { useStepCommand } from '../hooks/useStepCommand';
import type { StepProps } from '../steps/MatchStep';
import { getStepAfterPlayers } from '../steps/stepSelectors';
import { checkSavedPlayer, getStepAfterName } from './nameQuestions';

/** Asks whether a name, already saved as typed, means a known player. */
export function PlayerIdentityStep({
  match,
  step,
}: StepProps<'playerIdentity'>): ReactNode {
  const { showStep, submitCommand, errorMessage } = useStepCommand();
  const { eventId, field } = step.playerStep;
  const [likeliestLabel = '', ...otherLabels] = step.candidateLabels;
  const typedLabel = checkSavedPlayer(match, step.playerStep)?.label ?? '';

  function selectPlayer(text: string): void {
    submitCommand({ name: 'setEventPlayer', eventId, field, text }, nextMatch =>
      getStepAfterName(nextMatch, step),
    );
  }

  return (
    <ConfirmStep
      title={`Is this ${isolateText(likeliestLabel)}?`}
      hasUserText
      message={`“${isolateText(typedLabel)}” is saved as typed. If they are one player, their cards must count together.`}
      acceptLabel="Yes"
      cancelLabel="No"
      onAccept={() => selectPlayer(likeliestLabel)}
      onCancel={() => showStep(getStepAfterName(match, step))}
      onClose={() => showStep(getStepAfterPlayers(match, step.playerStep))}
    >
      {otherLabels.map(label => (
        <Button
          key={label}
          label={`It is ${isolateText(label)}`}
          hasUserText
          isWrite
          onPress={() => selectPlayer(label)}
          testID="player-candidate"
        />
      ))}
      <FieldError message={errorMessage} />
    </ConfirmStep>
  );
}
