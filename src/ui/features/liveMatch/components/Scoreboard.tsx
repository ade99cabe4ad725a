import { memo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeScore } from '@domain/match/report/result';
import { getAvailableActions } from '@domain/match/rules/availableActions';
import {
  countSubstitutions,
  countWindows,
  getSubstitutionLimit,
  getWindowLimit,
} from '@domain/match/rules/substitutions';
import type { MatchState } from '@domain/match/types';
import type { KitColor } from '@domain/team/kitColors';
import { getTeamName, mapTeams, TEAMS } from '@domain/team/teams';
import type { Team } from '@domain/team/teams';
import { useMatchController } from '@ui/features/events';
import type { MatchProps } from '@ui/features/events';
import { Surface } from '@ui/shared/components/Surface';
import { Tappable } from '@ui/shared/components/Tappable';
import { ThemedText } from '@ui/shared/components/ThemedText';
import {
  BORDER_WIDTHS,
  isLongName,
  layout,
  RADII,
  SIZES,
  SPACING,
  useIsCompact,
} from '@ui/shared/theme';

interface ScoreTileProps {
  team: Team;
  name: string;
  kitColor: KitColor;
  score: number;
  caption: string;
}

const ScoreTile = memo(
  ({ team, name, kitColor, score, caption }: ScoreTileProps): ReactNode => {
    const isCompact = useIsCompact();
    const alignment = team === 'away' && layout.endAlignedText;
    return (
      <Surface tone={kitColor} style={[styles.tile, styles[team]]}>
        <View style={[layout.fill, layout.shrink]}>
          <ThemedText
            variant={isLongName(name) ? 'captionStrong' : 'strong'}
            numberOfLines={isCompact ? 2 : 3}
            style={alignment}
          >
            {name}
          </ThemedText>
          <ThemedText variant="caption" style={alignment}>
            {caption}
          </ThemedText>
        </View>
        <ThemedText
          variant={isCompact ? 'score' : 'display'}
          testID={`live-score-${team}`}
        >
          {score}
        </ThemedText>
      </Surface>
    );
  },
);

function describeSubstitutions(match: MatchState, team: Team): string {
  const limit = getSubstitutionLimit(match);
  const windowLimit = getWindowLimit(match);
  const count = `Subs ${countSubstitutions(match, team)}${limit === Infinity ? '' : `/${limit}`}`;
  return windowLimit === Infinity
    ? count
    : `${count}\nWindows ${countWindows(match, team)}/${windowLimit}`;
}

export function Scoreboard({ match }: MatchProps): ReactNode {
  const { showStep } = useMatchController();
  const { record, score } = match;
  const captions = mapTeams(team => describeSubstitutions(match, team));
  return (
    <Tappable
      role="button"
      accessibilityLabel={`${describeScore(record, score)}. Home ${captions.home}, away ${captions.away}. Hold to correct the clock`}
      onLongPress={() =>
        getAvailableActions(match).clockCorrection &&
        showStep({ kind: 'clock' })
      }
      style={styles.board}
      testID="live-score"
    >
      {TEAMS.map(team => (
        <ScoreTile
          key={team}
          team={team}
          name={getTeamName(record, team)}
          kitColor={record.kitColors[team]}
          score={score[team]}
          caption={captions[team]}
        />
      ))}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  board: { flexDirection: 'row', gap: SPACING.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: SIZES.largeBadge,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xxs,
    borderRadius: RADII.control,
    borderWidth: BORDER_WIDTHS.thin,
  },
  home: { flexDirection: 'row' },
  away: { flexDirection: 'row-reverse' },
});
