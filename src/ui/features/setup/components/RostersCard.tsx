import { useState } from 'react';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { MAX_ROSTER_SIZE, parseRoster } from '@domain/match/roster';
import { TEAMS } from '@domain/match/teams';
import { Card } from '@ui/shared/components/Card';
import { Icon } from '@ui/shared/components/Icon';
import { Tappable } from '@ui/shared/components/Tappable';
import { ThemedText } from '@ui/shared/components/ThemedText';
import { LabelledTextField } from '@ui/shared/forms/LabelledTextField';
import { SIDE_LABELS } from '@ui/shared/match/resultText';
import { layout, SIZES } from '@ui/shared/theme';
import type { SetupInput } from '../hooks/useSetupForm';

export function RostersCard(): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const rosters = useWatch<SetupInput, 'rosters'>({ name: 'rosters' });
  const { errors } = useFormState<SetupInput>({ name: 'rosters' });
  if (errors.rosters && !isExpanded) {
    setIsExpanded(true);
  }

  return (
    <Card>
      <Tappable
        role="button"
        accessibilityLabel="Rosters, optional"
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={layout.row}
        testID="setup-rosters"
      >
        <Icon name="account-group-outline" color="accent" />
        <View style={layout.fill}>
          <ThemedText variant="label">Rosters</ThemedText>
          <ThemedText variant="caption" color="secondary">
            Optional. Saves typing during play.
          </ThemedText>
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size="lg" />
      </Tappable>
      {isExpanded &&
        TEAMS.map(team => (
          <LabelledTextField
            key={team}
            name={`rosters.${team}`}
            label={`${SIDE_LABELS[team]} roster`}
            hint={`${parseRoster(rosters[team]).length} of ${MAX_ROSTER_SIZE} names`}
            placeholder="Type or paste one name a line, or separate names with commas"
            multiline
            style={styles.roster}
            testID={`setup-${team}-roster`}
          />
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  roster: { height: SIZES.largeControl, textAlignVertical: 'top' },
});
