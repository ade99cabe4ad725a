import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { DescribeStoppageCommand } from '@domain/match/commands';
import { getTeamName, TEAMS } from '@domain/match/teams';
import type { MatchEvent } from '@domain/match/types';
import { CheckableButton } from '@ui/shared/components/CheckableButton';
import { formatEventTime } from '@ui/shared/match/eventText';
import type { MatchStepProps } from '@ui/shared/match/MatchStepProps';
import { SheetStep } from '@ui/shared/sheets/SheetStep';
import { useStoreActions } from '@ui/shared/StoreContext';
import { layout } from '@ui/shared/theme';
import { TextEntry } from './TextEntry';
import { describeRefusal } from './violationText';

const COMMON_REASONS = ['Injury', 'Drinks'];

interface StoppageStepProps extends MatchStepProps {
  event: MatchEvent;
}

/** Sets a stoppage's reason and team. Each tap is saved, and toggles. */
export function StoppageStep({
  match: { record },
  event,
  onClose,
}: StoppageStepProps): ReactNode {
  const { describeStoppage } = useStoreActions();
  const [typedNote, setTypedNote] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useState<string>();
  const note = typedNote ?? event.note ?? '';

  function saveDetails(
    changes: Partial<DescribeStoppageCommand>,
    onCommit = (): void => setTypedNote(null),
  ): void {
    const result = describeStoppage(
      { seq: event.seq, team: event.team, note, ...changes },
      onCommit,
    );
    setErrorMessage(describeRefusal(result, note));
  }

  return (
    <SheetStep
      title={`Stoppage · ${formatEventTime(record.formatSnapshot, event)}`}
      subtitle="Why, and for which team?"
      footer={
        <TextEntry
          placeholder="Type another reason"
          value={note}
          onChangeText={setTypedNote}
          errorMessage={errorMessage}
          submitLabel="Done"
          onSubmit={() => saveDetails({}, onClose)}
          testIDPrefix="stoppage"
        />
      }
    >
      <View style={layout.grid}>
        {COMMON_REASONS.map(reason => (
          <CheckableButton
            key={reason}
            role="checkbox"
            label={reason}
            isChecked={note === reason}
            isWrite
            onPress={() => saveDetails({ note: note === reason ? '' : reason })}
            testID={`stoppage-${reason.toLowerCase()}`}
          />
        ))}
      </View>
      <View style={layout.grid}>
        {TEAMS.map(team => (
          <CheckableButton
            key={team}
            role="checkbox"
            label={getTeamName(record, team)}
            tone={team}
            isChecked={event.team === team}
            isWrite
            onPress={() =>
              saveDetails({ team: event.team === team ? null : team })
            }
            testID={`stoppage-${team}`}
          />
        ))}
      </View>
    </SheetStep>
  );
}
