import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  getKickingTeam,
  getRoundNumber,
  isSuddenDeath,
} from '@domain/match/shootout';
import { getTeamName } from '@domain/match/teams';
import type { MatchState } from '@domain/match/types';
import { Icon } from '@ui/shared/components/Icon';
import { Surface } from '@ui/shared/components/Surface';
import { ThemedText } from '@ui/shared/components/ThemedText';
import { layout, RADII, SPACING, useIsCompact } from '@ui/shared/theme';

/** Says which round it is and which team kicks next. */
export function KickTurn({ match }: { match: MatchState }): ReactNode {
  const isCompact = useIsCompact();
  const team = getKickingTeam(match);
  const round = `Round ${getRoundNumber(match)}`;
  return (
    <View accessible style={styles.turn} testID="shootout-turn">
      {!isCompact && (
        <Surface tone={team} style={styles.ball}>
          <Icon name="soccer" size="xl" />
        </Surface>
      )}
      {isSuddenDeath(match) ? (
        <ThemedText variant="label" color="warning">
          Sudden death · {round}
        </ThemedText>
      ) : (
        <ThemedText variant="label" color="accent">
          {round} of {match.record.formatSnapshot.shootoutKickCount}
        </ThemedText>
      )}
      <ThemedText
        variant={isCompact ? 'heading' : 'largeHeading'}
        style={layout.centeredText}
      >
        {getTeamName(match.record, team)} to kick
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  turn: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  ball: { margin: SPACING.sm, padding: SPACING.xs, borderRadius: RADII.pill },
});
