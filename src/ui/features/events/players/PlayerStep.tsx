import { useCallback, useMemo, useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { PlayerEvent, PlayerField } from '@domain/match/events/MatchEvent';
import {
  EVENT_TYPE_NAMES,
  formatTeamName,
  joinParts,
} from '@domain/match/report/eventText';
import {
  getPlayer,
  getPlayerFields,
  getPlayerTeam,
  resolveEventPlayer,
} from '@domain/match/rules/knownPlayers';
import { listPlayerOptions } from '@domain/match/rules/playerChecks';
import { formatPosition } from '@domain/match/timeline/positionLabels';
import { hasVisibleCharacter, sanitizeText } from '@domain/text';
import { Button } from '@ui/shared/components/Button';
import type { ButtonProps } from '@ui/shared/components/Button';
import { useIsKeyboardVisible } from '@ui/shared/hooks/useIsKeyboardVisible';
import { useStableCallback } from '@ui/shared/hooks/useStableCallback';
import { SheetStep } from '@ui/shared/sheets/SheetStep';
import { layout } from '@ui/shared/theme';
import { DeleteKey, DigitKeys } from '../components/DigitKeys';
import { useStepCommand } from '../hooks/useStepCommand';
import type { MatchStep, StepProps } from '../steps/MatchStep';
import { getStepAfterPlayers } from '../steps/stepSelectors';
import { TextEntry } from '../steps/TextEntry';
import { GoalTypeButtons } from './GoalTypeButtons';
import { getStepAfterName } from './nameQuestions';
import { PlayerPicker } from './PlayerPicker';

function getQuestion({ type }: PlayerEvent, field: PlayerField): string {
  if (type === 'subOut') {
    return field === 'player' ? 'Who goes off?' : 'Who comes on?';
  }
  return type === 'goal' ? 'Who scored?' : 'Which player?';
}

function FooterButton(props: ButtonProps): ReactNode {
  return <Button style={layout.fill} {...props} />;
}

/** Sets, changes or clears a player of an event that is already saved. */
export function PlayerStep({
  match,
  step,
  event,
}: StepProps<'player'> & { event: PlayerEvent }): ReactNode {
  const { record } = match;
  const { eventId, field, origin } = step;
  const { showStep, submitCommand, errorMessage } = useStepCommand();
  const [text, setText] = useState('');
  const options = useMemo(
    () => listPlayerOptions(match, event, field),
    [event, field, match],
  );
  const hasPad =
    !useIsKeyboardVisible() &&
    record.rosters[getPlayerTeam(event)].length === 0;
  const label = getPlayer(event, field);

  const fields = getPlayerFields(event);
  const nextField = origin !== 'editor' && fields[fields.indexOf(field) + 1];
  const editorStep: MatchStep = { kind: 'editor', eventId };
  const closeStep = getStepAfterPlayers(match, step);
  const exitStep = origin === 'editor' ? editorStep : closeStep;
  const forwardStep = nextField ? { ...step, field: nextField } : exitStep;

  function saveName(
    name: string,
    nextStep: MatchStep | null,
    candidateLabels?: string[],
  ): void {
    const pending = { playerStep: step, previousLabel: label, nextStep };
    submitCommand(
      { name: 'setEventPlayer', eventId, field, text: name },
      nextMatch => getStepAfterName(nextMatch, pending, candidateLabels),
    );
  }

  function saveTypedName(nextStep: MatchStep | null): void {
    if (hasVisibleCharacter(text)) {
      saveName(
        text,
        nextStep,
        resolveEventPlayer(record, event, field, sanitizeText(text))
          .candidateLabels,
      );
    } else {
      showStep(nextStep);
    }
  }

  const selectPlayer = useStableCallback((name: string) =>
    saveName(name, forwardStep),
  );
  const appendDigit = useCallback(
    (digit: string) => setText(current => current + digit),
    [],
  );
  const submitLabel = nextField ? 'Next' : 'Save';
  const submitText = (): void => saveTypedName(forwardStep);

  return (
    <SheetStep
      title={getQuestion(event, field)}
      subtitle={joinParts(
        `${EVENT_TYPE_NAMES[event.type]} saved`,
        formatPosition(match, event),
        formatTeamName(record, event.team),
        fields.length > 1 &&
          `step ${fields.indexOf(field) + 1} of ${fields.length}`,
      )}
      onClose={() => saveTypedName(closeStep)}
      footer={
        <>
          <TextEntry
            placeholder="Name or number"
            autoCapitalize="words"
            value={text}
            onChangeText={setText}
            errorMessage={errorMessage}
            submitLabel={submitLabel}
            onSubmit={submitText}
            testIDPrefix="player"
          >
            {hasPad && (
              <DeleteKey
                onPress={() => setText([...text].slice(0, -1).join(''))}
              />
            )}
          </TextEntry>
          {hasPad && <DigitKeys onDigit={appendDigit} />}
          <View style={layout.buttonRow}>
            {origin === 'list' && (
              <FooterButton
                label="Edit event"
                onPress={() => saveTypedName(editorStep)}
                testID="event-edit"
              />
            )}
            {label !== null && (
              <FooterButton
                label="Clear"
                isWrite
                onPress={() => saveName('', forwardStep)}
                testID="player-clear"
              />
            )}
            <FooterButton
              label={label === null ? 'Skip' : 'Cancel'}
              onPress={() => showStep(exitStep)}
              testID="player-skip"
            />
            {hasPad && (
              <FooterButton
                label={submitLabel}
                tone="primary"
                isWrite
                onPress={submitText}
                testID="player-save"
              />
            )}
          </View>
        </>
      }
    >
      {event.type === 'goal' && <GoalTypeButtons goal={event} />}
      {options.length > 0 && (
        <PlayerPicker
          options={options}
          selectedLabel={label}
          onSelect={selectPlayer}
        />
      )}
    </SheetStep>
  );
}
