import { useState } from 'react';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { RecentTeam } from '@data/db/setupRepository';
import type { Team } from '@domain/team/teams';
import { FieldError } from '@ui/shared/components/FieldError';
import { IconButton } from '@ui/shared/components/IconButton';
import { TextField } from '@ui/shared/components/TextField';
import { MAX_LINE_LENGTH, useFormField } from '@ui/shared/forms/useFormField';
import { layout, SIZES } from '@ui/shared/theme';
import type { TeamsForm } from '../form/teamsInput';
import { useKitColor } from '../hooks/useKitColor';
import { useTeamActions } from '../hooks/useTeamActions';
import { KitButton } from './KitButton';
import { KitColorPicker } from './KitColorPicker';
import { RecentTeamList } from './RecentTeamList';
import { TEAM_TITLES } from './teamLabels';

interface TeamNameFieldProps {
  team: Team;
  recentTeams: RecentTeam[];
}

/** A team's kit colour and name. While the name is empty, it offers teams. */
export function TeamNameField({
  team,
  recentTeams,
}: TeamNameFieldProps): ReactNode {
  const form = useFormContext<TeamsForm>();
  const path = `teams.names.${team}Name` as const;
  const {
    value: name,
    setValue,
    errorMessage,
    containerRef,
    inputRef,
  } = useFormField(path);
  const { selectKitColor, restoreTeam, clearRestoredValues } =
    useTeamActions(team);
  const kitColor = useKitColor(team);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isRecentTeam = recentTeams.some(recentTeam => recentTeam.name === name);

  function changeName(text: string): void {
    setValue(text);
    if (text === '') {
      clearRestoredValues();
    }
  }

  function clearTeam(): void {
    // Without validation, since the user is about to choose another team.
    form.setValue(path, '', { shouldDirty: true });
    form.clearErrors(path);
    clearRestoredValues();
  }

  return (
    <View ref={containerRef} collapsable={false} style={layout.stack}>
      <View style={layout.buttonRow}>
        <KitButton
          team={team}
          name={name}
          kitColor={kitColor}
          isExpanded={isPickerOpen}
          onPress={() => setIsPickerOpen(!isPickerOpen)}
        />
        <TextField
          ref={inputRef}
          accessibilityLabel={TEAM_TITLES[team]}
          placeholder="Team name"
          autoCapitalize="words"
          returnKeyType="done"
          maxLength={MAX_LINE_LENGTH}
          value={name}
          onChangeText={changeName}
          hasError={errorMessage !== undefined}
          style={[layout.fill, isRecentTeam && styles.clearableInput]}
          testID={`setup-${team}-name`}
        />
        {isRecentTeam && (
          <View style={styles.clearButton}>
            <IconButton
              icon="close"
              accessibilityLabel={`Clear ${team} team`}
              onPress={clearTeam}
              testID={`setup-${team}-clear`}
            />
          </View>
        )}
      </View>
      <FieldError message={errorMessage} />
      {isPickerOpen && (
        <KitColorPicker
          team={team}
          kitColor={kitColor}
          onSelect={selectedColor => {
            selectKitColor(selectedColor);
            setIsPickerOpen(false);
          }}
        />
      )}
      {name.trim() === '' && (
        <RecentTeamList
          team={team}
          recentTeams={recentTeams}
          onSelect={recentTeam => {
            Keyboard.dismiss();
            restoreTeam(recentTeam);
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  clearableInput: { paddingRight: SIZES.control },
  clearButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    justifyContent: 'center',
  },
});
