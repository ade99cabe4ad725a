import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { StoppageStartEvent } from '@domain/match/events/MatchEvent';
import { findStoppage } from '@domain/match/timeline/buildTimeline';
import { getStoppageLengthMs } from '@domain/match/timeline/elapsedTime';
import { formatPosition } from '@domain/match/timeline/positionLabels';
import type { Team } from '@domain/team/teams';
import { Button } from '@ui/shared/components/Button';
import { ThemedText } from '@ui/shared/components/ThemedText';
import { SheetStep } from '@ui/shared/sheets/SheetStep';
import { useServices } from '@ui/shared/StoreContext';
import { layout } from '@ui/shared/theme';
import { useMatchController } from '../hooks/useMatchController';
import { DeleteButton } from '../editor/DeleteButton';
import { NoteChoices } from '../editor/NoteChoices';
import { TeamChoice } from '../editor/TeamChoice';
import type { EventStepProps, MatchStep } from '../steps/MatchStep';
import { TextEntry } from '../steps/TextEntry';
import { DurationPad } from './DurationPad';
import { StoppageLengthButtons } from './StoppageLengthButtons';

const COMMON_REASONS = ['Injury', 'Drinks'];

/** Sets a stoppage's length, reason and team. Each tap is saved. */
export function StoppageStep({
  match,
  event,
}: EventStepProps<StoppageStartEvent>): ReactNode {
  const { showStep, submitCommand } = useMatchController();
  const [typedNote, setTypedNote] = useState<string>();
  const [errorMessage, setErrorMessage] = useState<string>();
  const eventId = event.id;
  const storedNote = event.note ?? '';
  const note = typedNote ?? storedNote;

  /** Saves `changes` with the typed reason. Returns false if that is refused. */
  function saveDetails(
    changes: { team?: Team | null; note?: string },
    nextStep: MatchStep | null | 'unchanged',
  ): boolean {
    const details = { team: event.team, note, ...changes };
    let message: string | undefined;
    if (details.team !== event.team || details.note !== storedNote) {
      message = submitCommand(
        { name: 'setStoppageDetails', eventId, ...details },
        nextStep,
      );
    } else if (nextStep !== 'unchanged') {
      showStep(nextStep);
    }
    setErrorMessage(message);
    return message === undefined;
  }

  function saveLength(lengthMs: number): void {
    if (saveDetails({}, 'unchanged')) {
      setErrorMessage(
        submitCommand({ name: 'setStoppageLength', eventId, lengthMs }, null),
      );
    }
  }

  function selectReason(reason: string): void {
    setTypedNote(undefined);
    saveDetails({ note: reason }, 'unchanged');
  }

  return (
    <SheetStep
      title={`Stoppage at ${formatPosition(match, event)}`}
      subtitle="If play has restarted, how long was it?"
      onClose={() => saveDetails({}, null)}
      footer={
        <TextEntry
          placeholder="Type another reason"
          value={note}
          onChangeText={setTypedNote}
          errorMessage={errorMessage}
          submitLabel="Done"
          onSubmit={() => saveDetails({}, null)}
          testIDPrefix="stoppage"
        />
      }
    >
      <StoppageLengthButtons stoppage={event} onSelect={saveLength} />
      <View style={layout.buttonRow}>
        <DeleteButton eventId={eventId} />
        <Button
          label="Other length"
          onPress={() => saveDetails({}, { kind: 'stoppageLength', eventId })}
          style={layout.fill}
          testID="stoppage-length-other"
        />
      </View>
      <ThemedText variant="caption" color="secondary">
        Why, and for which team?
      </ThemedText>
      <NoteChoices
        choices={COMMON_REASONS}
        note={note}
        onChange={selectReason}
        testIDPrefix="stoppage"
      />
      <TeamChoice
        teams={match.record}
        role="checkbox"
        selectedTeam={event.team}
        onPress={team =>
          saveDetails({ team: team === event.team ? null : team }, 'unchanged')
        }
        testIDPrefix="stoppage"
      />
    </SheetStep>
  );
}

export function StoppageLengthStep({
  match,
  event,
}: EventStepProps<StoppageStartEvent>): ReactNode {
  const { submitCommand } = useMatchController();
  const [openedAtMs] = useState(useServices().store.getNowMs);
  const stoppage = findStoppage(match, event);
  return (
    stoppage && (
      <DurationPad
        title="How long was it?"
        subtitle={`Stoppage at ${formatPosition(match, event)}, in minutes and seconds`}
        initialMs={getStoppageLengthMs(stoppage.run, stoppage, openedAtMs)}
        onSave={lengthMs =>
          submitCommand(
            { name: 'setStoppageLength', eventId: event.id, lengthMs },
            null,
          )
        }
      />
    )
  );
}
