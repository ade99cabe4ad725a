import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MatchSummary } from '@data/db/historyRepository';
import { formatScore } from '@domain/match/report/result';
import { getTeamName, TEAMS } from '@domain/team/teams';
import type { Team } from '@domain/team/teams';
import { Card } from '@ui/shared/components/Card';
import { TeamBadge } from '@ui/shared/components/TeamBadge';
import { ThemedText } from '@ui/shared/components/ThemedText';
import { isLongName, layout, SPACING, useIsNarrow } from '@ui/shared/theme';
import { getSummaryCaption } from '../summaryText';

/** Matches a word that is too wide between a badge and the score at 360 pt. */
const LONG_WORD = /\S{10}/;

function fitsOneRow(match: MatchSummary): boolean {
  return TEAMS.every(team => {
    const name = getTeamName(match, team);
    const goalCount = match.result?.score[team] ?? 0;
    return !isLongName(name) && !LONG_WORD.test(name) && goalCount < 10;
  });
}

/** A finished match: teams, score, the winner in bold, and how it ended. */
export function SummaryCard({
  match,
  showsDay,
}: {
  match: MatchSummary;
  showsDay?: boolean;
}): ReactNode {
  const { result } = match;
  const isStacked = useIsNarrow() || !fitsOneRow(match);

  function renderTeam(team: Team): ReactNode {
    const name = getTeamName(match, team);
    const isMirrored = team === 'away' && !isStacked;
    return (
      <View
        style={[
          layout.row,
          !isStacked && layout.fill,
          isMirrored && styles.mirrored,
        ]}
      >
        <TeamBadge name={name} kitColor={match.kitColors[team]} />
        <ThemedText
          variant={result?.winner === team ? 'strong' : 'body'}
          style={[styles.name, isMirrored && layout.endAlignedText]}
        >
          {name}
        </ThemedText>
        {isStacked && (
          <ThemedText variant="figure">{result?.score[team]}</ThemedText>
        )}
      </View>
    );
  }

  return (
    <Card>
      <View style={isStacked ? styles.stacked : styles.inline}>
        {renderTeam('home')}
        {!isStacked && (
          <ThemedText variant="figure">
            {result ? formatScore(result.score) : '?'}
          </ThemedText>
        )}
        {renderTeam('away')}
      </View>
      <ThemedText
        variant="caption"
        color="secondary"
        style={!isStacked && layout.centeredText}
      >
        {getSummaryCaption(match, showsDay)}
      </ThemedText>
    </Card>
  );
}

const styles = StyleSheet.create({
  inline: { ...layout.row, gap: SPACING.xs },
  stacked: { gap: SPACING.xs },
  mirrored: { flexDirection: 'row-reverse' },
  name: { flex: 1, minWidth: 0 },
});
