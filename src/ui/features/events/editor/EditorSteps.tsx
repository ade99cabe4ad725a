import type { ReactNode } from 'react';
import { View } from 'react-native';
import { isCardEvent, isPlayerEvent } from '@domain/match/events/MatchEvent';
import type {
  KickEvent,
  MatchEvent,
  PlayerEvent,
  PlayerField,
  TeamEvent,
} from '@domain/match/events/MatchEvent';
import {
  describeEvent,
  getEventName,
  joinParts,
} from '@domain/match/report/eventText';
import { getPlayer, getPlayerFields } from '@domain/match/rules/knownPlayers';
import { isolateText } from '@domain/text';
import { Button } from '@ui/shared/components/Button';
import { FieldError } from '@ui/shared/components/FieldError';
import { MenuButton } from '@ui/shared/components/MenuButton';
import { ConfirmStep } from '@ui/shared/sheets/ConfirmStep';
import { useSheetContext } from '@ui/shared/sheets/SheetContext';
import { SheetStep } from '@ui/shared/sheets/SheetStep';
import { layout } from '@ui/shared/theme';
import { useMatchController } from '../hooks/useMatchController';
import { useStepCommand } from '../hooks/useStepCommand';
import type { EventStepProps, MatchStep } from '../steps/MatchStep';
import { describePosition, PositionPad } from '../steps/PositionPad';
import { DeleteButton } from './DeleteButton';
import { TeamChoice } from './TeamChoice';

const GOAL_TYPE_NAMES = { penalty: 'penalty', ownGoal: 'own goal' };

function describePlayerField(event: PlayerEvent, field: PlayerField): string {
  const label = getPlayer(event, field);
  return joinParts(
    label
      ? isolateText(label)
      : `Add ${event.type === 'goal' ? 'scorer' : 'player'}`,
    event.type === 'goal' && event.goalType && GOAL_TYPE_NAMES[event.goalType],
    event.type === 'subOut' && (field === 'player' ? 'off' : 'on'),
  );
}

function EditorFooter({ eventId }: { eventId: string }): ReactNode {
  const { closeSheet } = useSheetContext();
  return (
    <View style={layout.buttonRow}>
      <DeleteButton eventId={eventId} />
      <Button
        label="Done"
        tone="primary"
        onPress={closeSheet}
        style={layout.fill}
        testID="event-done"
      />
    </View>
  );
}

export function EventEditorStep({
  match,
  event,
}: EventStepProps<TeamEvent>): ReactNode {
  const { showStep, submitCommand, errorMessage } = useStepCommand();
  const eventId = event.id;
  return (
    <SheetStep
      title={getEventName(match, event)}
      subtitle="Each change is saved at once"
      footer={<EditorFooter eventId={eventId} />}
    >
      <FieldError message={errorMessage} />
      <TeamChoice
        teams={match.record}
        role="radio"
        selectedTeam={event.team}
        onPress={team =>
          team !== event.team &&
          submitCommand(
            { name: 'setEventTeam', eventId, team },
            { kind: 'editor', eventId },
          )
        }
        testIDPrefix="team"
      />
      {isPlayerEvent(event) &&
        getPlayerFields(event).map(field => (
          <MenuButton
            key={field}
            icon="account-outline"
            label={describePlayerField(event, field)}
            onPress={() =>
              showStep({ kind: 'player', eventId, field, origin: 'editor' })
            }
            testID={field === 'player' ? 'event-player' : 'event-player-in'}
          />
        ))}
      {isCardEvent(event) && (
        <MenuButton
          icon="text"
          label={event.note ?? 'Add reason'}
          onPress={() => showStep({ kind: 'reason', eventId })}
          testID="event-reason"
        />
      )}
      <MenuButton
        icon="clock-outline"
        label={describePosition(match, event)}
        onPress={() => showStep({ kind: 'position', eventId })}
        testID="event-minute"
      />
    </SheetStep>
  );
}

export function PositionStep({
  match,
  event,
}: EventStepProps<TeamEvent>): ReactNode {
  const { showStep, submitCommand } = useMatchController();
  const editorStep: MatchStep = { kind: 'editor', eventId: event.id };

  function returnToEditor(): undefined {
    showStep(editorStep);
  }

  return (
    <PositionPad
      match={match}
      type={event.type}
      initialPosition={event}
      onSelect={position =>
        position === event
          ? returnToEditor()
          : submitCommand(
              { name: 'setEventPosition', eventId: event.id, position },
              editorStep,
            )
      }
      onCancel={returnToEditor}
    />
  );
}

export function KickStep({
  match,
  event,
}: EventStepProps<KickEvent>): ReactNode {
  const { submitCommand } = useMatchController();
  const outcome = event.scored ? 'missed' : 'scored';
  return (
    <ConfirmStep
      title={`Was this kick ${outcome}?`}
      message={`It is saved as “${describeEvent(match, event)}”.`}
      acceptLabel={`Mark ${outcome}`}
      onAccept={() =>
        submitCommand({ name: 'toggleKick', eventId: event.id }, null)
      }
    />
  );
}

export function CorrectionStep({
  match,
  event,
}: EventStepProps<MatchEvent>): ReactNode {
  return (
    <SheetStep
      title={getEventName(match, event)}
      subtitle="Deleting it takes it off the clock and off later minutes"
      footer={<EditorFooter eventId={event.id} />}
    />
  );
}
