import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatTeamName, joinParts } from '@domain/match/report/eventText';
import { formatScore } from '@domain/match/report/result';
import {
  getKickingTeam,
  getRoundNumber,
  isSuddenDeath,
} from '@domain/match/rules/shootout';
import type { MatchProps } from '@ui/features/events';
import { Icon } from '@ui/shared/components/Icon';
import { Surface } from '@ui/shared/components/Surface';
import { ThemedText } from '@ui/shared/components/ThemedText';
import {
  BORDER_WIDTHS,
  isLongName,
  layout,
  RADII,
  SPACING,
  useIsCompact,
  useIsNarrow,
} from '@ui/shared/theme';

/** Says which team kicks next, in its colour. It never scrolls out of view. */
export function KickTurn({ match }: MatchProps): ReactNode {
  const { record } = match;
  const isCompact = useIsCompact();
  const team = getKickingTeam(match);
  const teamName = formatTeamName(record, team);
  const compactVariant =
    useIsNarrow() && isLongName(teamName) ? 'strong' : 'heading';
  return (
    <Surface
      accessible
      tone={record.kitColors[team]}
      style={styles.turn}
      testID="shootout-turn"
    >
      {!isCompact && <Icon name="soccer" size="xl" />}
      <ThemedText
        variant={isCompact ? compactVariant : 'largeHeading'}
        style={layout.centeredText}
      >
        {teamName} to kick
      </ThemedText>
      <ThemedText
        variant={isCompact ? 'actionLabel' : 'label'}
        style={layout.centeredText}
      >
        {joinParts(
          isSuddenDeath(match)
            ? 'Sudden death'
            : `Round ${getRoundNumber(match)} of ${record.formatSnapshot.shootoutKickCount}`,
          `Match score ${formatScore(match.score)}`,
        )}
      </ThemedText>
    </Surface>
  );
}

const styles = StyleSheet.create({
  turn: {
    ...layout.centered,
    flexGrow: 1,
    marginHorizontal: SPACING.md,
    marginVertical: SPACING.sm,
    padding: SPACING.xs,
    borderRadius: RADII.card,
    borderWidth: BORDER_WIDTHS.thin,
  },
});
