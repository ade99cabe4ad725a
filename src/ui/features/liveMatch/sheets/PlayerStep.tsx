import { useMemo, useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getPlayerFields, listPlayerOptions } from '@domain/match/players';
import { getTeamName } from '@domain/match/teams';
import type { MatchEvent, PlayerField } from '@domain/match/types';
import { Button } from '@ui/shared/components/Button';
import { EVENT_APPEARANCE, formatEventTime } from '@ui/shared/match/eventText';
import type { MatchStepProps } from '@ui/shared/match/MatchStepProps';
import { SheetStep } from '@ui/shared/sheets/SheetStep';
import { useStoreActions } from '@ui/shared/StoreContext';
import { layout } from '@ui/shared/theme';
import { PlayerPicker } from './PlayerPicker';
import { TextEntry } from './TextEntry';
import { describeRefusal } from './violationText';

interface PlayerStepProps extends MatchStepProps {
  event: MatchEvent;
  field: PlayerField;
  onNextField: (field: PlayerField) => void;
}

function getQuestion({ type }: MatchEvent, field: PlayerField): string {
  if (type === 'subOut') {
    return field === 'player' ? 'Who goes off?' : 'Who comes on?';
  }
  return type === 'goal' ? 'Who scored?' : 'Which player?';
}

/** Sets, changes or clears a player of an event that is already saved. */
export function PlayerStep({
  match: { record },
  event,
  field,
  onNextField,
  onClose,
}: PlayerStepProps): ReactNode {
  const { namePlayer } = useStoreActions();
  const [typedName, setTypedName] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const options = useMemo(
    () => listPlayerOptions(record, event, field),
    [event, field, record],
  );
  const fields = getPlayerFields(event.type);
  const nextField = fields[fields.indexOf(field) + 1];
  const advanceStep = nextField ? () => onNextField(nextField) : onClose;
  const hasName = event[field] !== null;
  const title = [
    `${EVENT_APPEARANCE[event.type].name} saved`,
    formatEventTime(record.formatSnapshot, event),
    event.team && getTeamName(record, event.team),
  ].join(' · ');

  function saveName(name: string): void {
    const result = namePlayer({ seq: event.seq, field, name }, advanceStep);
    setErrorMessage(describeRefusal(result, name));
  }

  return (
    <SheetStep
      title={title}
      subtitle={getQuestion(event, field)}
      footer={
        <>
          <TextEntry
            placeholder="Type a name or number"
            autoCapitalize="words"
            value={typedName}
            onChangeText={setTypedName}
            errorMessage={errorMessage}
            submitLabel="Save"
            onSubmit={
              typedName.trim() ? () => saveName(typedName) : advanceStep
            }
            testIDPrefix="player"
          />
          <View style={layout.buttonRow}>
            {hasName && (
              <Button
                label="Clear name"
                isWrite
                onPress={() => saveName('')}
                style={layout.fill}
                testID="player-clear"
              />
            )}
            {!hasName && nextField && (
              <Button
                label="Next"
                onPress={advanceStep}
                style={layout.fill}
                testID="player-next"
              />
            )}
            <Button
              label="Skip"
              onPress={onClose}
              style={layout.fill}
              testID="player-skip"
            />
          </View>
        </>
      }
    >
      {options.length > 0 && (
        <PlayerPicker
          options={options}
          selectedName={event[field]}
          onSelect={saveName}
        />
      )}
    </SheetStep>
  );
}
