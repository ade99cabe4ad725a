import { useDeferredValue, useMemo, useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_ROSTER_TEXT_LENGTH } from '@domain/team/roster';
import type { Team } from '@domain/team/teams';
import { Button } from '@ui/shared/components/Button';
import { FieldError } from '@ui/shared/components/FieldError';
import { MenuButton } from '@ui/shared/components/MenuButton';
import { TextField } from '@ui/shared/components/TextField';
import { useFormField } from '@ui/shared/forms/useFormField';
import { useStableCallback } from '@ui/shared/hooks/useStableCallback';
import { layout, SIZES } from '@ui/shared/theme';
import { resolveRoster } from '../form/resolveRoster';
import { moveRosterEntry, setRosterText } from '../form/rosterInput';
import type { RosterInput } from '../form/rosterInput';
import { RosterPreview } from './RosterPreview';

/**
 * Bounds the text that the native input lays out before a paste is refused. The
 * margin keeps text that is cut at a grapheme boundary over the limit.
 */
const MAX_INPUT_LENGTH = MAX_ROSTER_TEXT_LENGTH + 100;

const INPUT_LABELS = { home: 'Home roster', away: 'Away roster' };

function getButtonLabel(playerCount: number): string {
  return playerCount === 0
    ? 'Add players (optional)'
    : `${playerCount} ${playerCount === 1 ? 'player' : 'players'}`;
}

/** A button with the player count, which shows the roster text and preview. */
export function RosterField({ team }: { team: Team }): ReactNode {
  const {
    value: input,
    setValue,
    errorMessage,
    containerRef,
    inputRef,
  } = useFormField<RosterInput>(`teams.rosters.${team}`);
  const [isExpanded, setIsExpanded] = useState(false);
  const previewInput = useDeferredValue(input);
  const roster = useMemo(() => resolveRoster(previewInput), [previewInput]);
  const moveEntry = useStableCallback((key: string) =>
    setValue(moveRosterEntry(input, key)),
  );
  const toggleAlternative = useStableCallback(() =>
    setValue({ ...input, usesAlternative: !input.usesAlternative }),
  );

  return (
    <View ref={containerRef} collapsable={false} style={layout.stack}>
      <MenuButton
        label={getButtonLabel(roster.players.length)}
        icon="account-group"
        trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        size="control"
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        testID={`setup-${team}-players`}
      />
      {isExpanded && (
        <TextField
          ref={inputRef}
          accessibilityLabel={INPUT_LABELS[team]}
          placeholder={'Paste a squad, or type one player a line:\n7 Sam Lee'}
          autoCapitalize="words"
          multiline
          maxLength={MAX_INPUT_LENGTH}
          value={input.refusedPaste?.excerpt ?? input.text}
          onChangeText={text => setValue(setRosterText(input, text))}
          hasError={errorMessage !== undefined}
          style={styles.input}
          testID={`setup-${team}-roster`}
        />
      )}
      {errorMessage !== undefined && (
        <View testID="roster-error">
          <FieldError message={errorMessage} />
        </View>
      )}
      {input.refusedPaste && (
        <Button
          label="Undo paste"
          icon="undo"
          size="control"
          onPress={() => setValue({ ...input, refusedPaste: null })}
          testID="roster-undo-paste"
        />
      )}
      {isExpanded && !input.refusedPaste && (
        <RosterPreview
          roster={roster}
          usesAlternative={previewInput.usesAlternative}
          onMoveEntry={moveEntry}
          onToggleAlternative={toggleAlternative}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { height: SIZES.largeControl, textAlignVertical: 'top' },
});
