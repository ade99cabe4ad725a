import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTeamName } from '@domain/match/teams';
import type { PerTeam, Team, TeamNames } from '@domain/match/types';
import { Surface } from '../components/Surface';
import { ThemedText } from '../components/ThemedText';
import { FIXED_REGION_MAX_SCALE, layout, RADII, SPACING } from '../theme';

/** A longer name does not fit beside the score on a 320 pt screen. */
const MAX_INLINE_NAME_LENGTH = 9;

interface ScoreLineProps {
  names: TeamNames;
  score: PerTeam<number>;
  shootoutScore?: PerTeam<number> | null;
  captions?: PerTeam<string>;
  variant?: 'score' | 'display';
  /** Gives the figures the test IDs `<prefix>-home` and `<prefix>-away`. */
  testIDPrefix?: string;
}

export function ScoreLine({
  names,
  score,
  shootoutScore,
  captions,
  variant = 'score',
  testIDPrefix,
}: ScoreLineProps): ReactNode {
  const areNamesInline =
    Math.max(names.homeName.length, names.awayName.length) <=
    MAX_INLINE_NAME_LENGTH;

  function renderName(team: Team): ReactNode {
    return (
      <ThemedText
        variant="strong"
        maxFontSizeMultiplier={FIXED_REGION_MAX_SCALE}
        style={styles[team]}
      >
        {getTeamName(names, team)}
      </ThemedText>
    );
  }

  function renderSide(team: Team): ReactNode {
    return (
      <View style={layout.fill}>
        {areNamesInline && renderName(team)}
        {captions && (
          <ThemedText variant="caption" color="secondary" style={styles[team]}>
            {captions[team]}
          </ThemedText>
        )}
      </View>
    );
  }

  function renderFigure(team: Team): ReactNode {
    return (
      <ThemedText
        variant={variant}
        testID={testIDPrefix && `${testIDPrefix}-${team}`}
      >
        {score[team]}
      </ThemedText>
    );
  }

  return (
    <View>
      {!areNamesInline && (
        <View style={styles.names}>
          <View style={layout.fill}>{renderName('home')}</View>
          <View style={layout.fill}>{renderName('away')}</View>
        </View>
      )}
      <View style={layout.row}>
        {renderSide('home')}
        <Surface tone="home" style={styles.teamColor} />
        {renderFigure('home')}
        <ThemedText variant="score" color="secondary">
          –
        </ThemedText>
        {renderFigure('away')}
        <Surface tone="away" style={styles.teamColor} />
        {renderSide('away')}
      </View>
      {shootoutScore && (
        <ThemedText variant="label" style={layout.centeredText}>
          Penalties {shootoutScore.home}–{shootoutScore.away}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  names: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xl },
  home: { textAlign: 'right' },
  away: { textAlign: 'left' },
  teamColor: {
    width: SPACING.xs,
    alignSelf: 'stretch',
    marginTop: SPACING.md,
    marginBottom: SPACING.sm,
    borderRadius: RADII.pill,
  },
});
