import { useRef } from 'react';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { getRoundNumber, getShootoutScore } from '@domain/match/shootout';
import { getTeamName } from '@domain/match/teams';
import type { MatchState, Team } from '@domain/match/types';
import { Card } from '@ui/shared/components/Card';
import { IconBadge } from '@ui/shared/components/IconBadge';
import { ThemedText } from '@ui/shared/components/ThemedText';
import { layout, SPACING } from '@ui/shared/theme';

const MARKERS = {
  scored: { icon: 'check-bold', tone: 'primary' },
  missed: { icon: 'close-thick', tone: 'red' },
  pending: { tone: 'outlined' },
} as const;

function getOutcome(kick: boolean | undefined): keyof typeof MARKERS {
  if (kick === undefined) {
    return 'pending';
  }
  return kick ? 'scored' : 'missed';
}

/** Two rows of kick markers, scrolled to the current round. */
export function KickBoard({ match }: { match: MatchState }): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const score = getShootoutScore(match);
  const roundCount = Math.max(
    match.record.formatSnapshot.shootoutKickCount,
    getRoundNumber(match),
  );

  function renderTeam(team: Team): ReactNode {
    return (
      <View style={layout.row}>
        <ThemedText variant="strong" style={layout.fill}>
          {getTeamName(match.record, team)}
        </ThemedText>
        <ThemedText variant="score" testID={`shootout-score-${team}`}>
          {score[team]}
        </ThemedText>
      </View>
    );
  }

  function renderMarker(team: Team, roundIndex: number): ReactNode {
    const outcome = getOutcome(match.kicks[team][roundIndex]);
    return (
      <View
        accessible
        role="img"
        aria-label={`${getTeamName(match.record, team)}, kick ${roundIndex + 1}, ${outcome}`}
      >
        <IconBadge {...MARKERS[outcome]} />
      </View>
    );
  }

  return (
    <Card>
      <View>
        {renderTeam('home')}
        <ScrollView
          ref={scrollRef}
          horizontal
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          onContentSizeChange={() =>
            scrollRef.current?.scrollToEnd({ animated: false })
          }
          contentContainerStyle={styles.rounds}
        >
          {Array.from({ length: roundCount }, (_, roundIndex) => (
            <View key={roundIndex} style={styles.round}>
              {renderMarker('home', roundIndex)}
              <ThemedText variant="actionLabel" color="secondary">
                {roundIndex + 1}
              </ThemedText>
              {renderMarker('away', roundIndex)}
            </View>
          ))}
        </ScrollView>
        {renderTeam('away')}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  rounds: { flexGrow: 1, justifyContent: 'space-between', gap: SPACING.md },
  round: { alignItems: 'center' },
});
