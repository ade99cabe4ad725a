import { useState } from 'react';
import type { ReactNode } from 'react';
import type { CardEvent } from '@domain/match/events/MatchEvent';
import { describeEvent } from '@domain/match/report/eventText';
import { SheetStep } from '@ui/shared/sheets/SheetStep';
import { useStepCommand } from '../hooks/useStepCommand';
import type { EventStepProps, MatchStep } from '../steps/MatchStep';
import { TextEntry } from '../steps/TextEntry';
import { NoteChoices } from './NoteChoices';

// The offences of Law 12, in plain words.
const CAUTION_REASONS = [
  'Foul',
  'Dissent',
  'Unsporting behaviour',
  'Repeated fouls',
  'Delaying the restart',
  'Too close at a restart',
  'On or off without permission',
];
const DISMISSAL_REASONS = [
  'Serious foul play',
  'Violent conduct',
  'Denying a goal chance',
  'Handball stopping a goal',
  'Abusive language',
  'Spitting or biting',
];

export function ReasonStep({
  match,
  event,
}: EventStepProps<CardEvent>): ReactNode {
  const { showStep, submitCommand, errorMessage } = useStepCommand();
  const [text, setText] = useState(event.note ?? '');
  const editorStep: MatchStep = { kind: 'editor', eventId: event.id };

  function saveNote(note: string, nextStep: MatchStep | null): void {
    if (note === (event.note ?? '')) {
      showStep(nextStep);
    } else {
      submitCommand(
        { name: 'setCardReason', eventId: event.id, note },
        nextStep,
      );
    }
  }

  return (
    <SheetStep
      title="What was it for?"
      subtitle={describeEvent(match, event)}
      onClose={() => saveNote(text, null)}
      footer={
        <TextEntry
          placeholder="Type another reason"
          value={text}
          onChangeText={setText}
          errorMessage={errorMessage}
          submitLabel="Save"
          onSubmit={() => saveNote(text, editorStep)}
          testIDPrefix="reason"
        />
      }
    >
      <NoteChoices
        choices={event.type === 'red' ? DISMISSAL_REASONS : CAUTION_REASONS}
        note={text}
        onChange={note => saveNote(note, editorStep)}
        testIDPrefix="reason"
      />
    </SheetStep>
  );
}
