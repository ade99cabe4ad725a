import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MatchTeams } from '@domain/match/types';
import { getTeamName, TEAMS } from '@domain/team/teams';
import type { PerTeam, Team } from '@domain/team/teams';
import { layout, SPACING, useIsNarrow } from '../theme';
import { TeamBadge } from './TeamBadge';
import { ThemedText } from './ThemedText';

interface ScoreHeaderProps {
  teams: MatchTeams;
  score: PerTeam<number>;
  /** Gives the figures the test IDs `<prefix>-home` and `<prefix>-away`. */
  testIDPrefix?: string;
}

/** The score between two badges. Each name has half of the line below it. */
export function ScoreHeader({
  teams,
  score,
  testIDPrefix,
}: ScoreHeaderProps): ReactNode {
  const variant =
    useIsNarrow() && Math.max(score.home, score.away) > 9 ? 'score' : 'display';

  function renderTeamScore(team: Team): ReactNode {
    return (
      <ThemedText
        variant={variant}
        testID={testIDPrefix && `${testIDPrefix}-${team}`}
      >
        {score[team]}
      </ThemedText>
    );
  }

  function renderBadge(team: Team): ReactNode {
    return (
      <View style={[layout.fill, layout.centered]}>
        <TeamBadge
          name={getTeamName(teams, team)}
          kitColor={teams.kitColors[team]}
          isLarge
        />
      </View>
    );
  }

  return (
    <View>
      <View style={styles.scoreRow}>
        {renderBadge('home')}
        {renderTeamScore('home')}
        <ThemedText variant={variant}>–</ThemedText>
        {renderTeamScore('away')}
        {renderBadge('away')}
      </View>
      <View style={styles.nameRow}>
        {TEAMS.map(team => (
          <ThemedText key={team} variant="strong" style={styles.name}>
            {getTeamName(teams, team)}
          </ThemedText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scoreRow: { flexDirection: 'row', alignItems: 'center' },
  nameRow: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  // A short name is centred under its badge, and a long one can spread inwards.
  name: { minWidth: '36%', maxWidth: '48%', textAlign: 'center' },
});
