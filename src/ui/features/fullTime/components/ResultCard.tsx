import type { ReactNode } from 'react';
import { View } from 'react-native';
import { summarizeFormat } from '@domain/format/summary';
import {
  describePeriodScores,
  listScorerLines,
} from '@domain/match/report/reportText';
import {
  describeResult,
  getFinishedAt,
  getMatchResult,
} from '@domain/match/report/result';
import type { MatchState } from '@domain/match/types';
import type { Team } from '@domain/team/teams';
import { isolateText } from '@domain/text';
import type { MatchProps } from '@ui/features/events';
import { Card } from '@ui/shared/components/Card';
import { Icon } from '@ui/shared/components/Icon';
import { ScoreHeader } from '@ui/shared/components/ScoreHeader';
import { Surface } from '@ui/shared/components/Surface';
import { ThemedText } from '@ui/shared/components/ThemedText';
import { formatTimeRange } from '@ui/shared/dateText';
import {
  BORDER_WIDTHS,
  defineThemedStyles,
  layout,
  RADII,
  SPACING,
} from '@ui/shared/theme';

export function describeMatchTimes(match: MatchState): string {
  return formatTimeRange(
    Date.parse(match.record.createdAt),
    getFinishedAt(match),
  );
}

function Caption({ text }: { text: string }): ReactNode {
  return (
    text !== '' && (
      <ThemedText
        variant="caption"
        color="secondary"
        style={layout.centeredText}
      >
        {text}
      </ThemedText>
    )
  );
}

export function ResultCard({ match }: MatchProps): ReactNode {
  const styles = useStyles();
  const { record } = match;
  const format = record.formatSnapshot;
  const result = getMatchResult(match);

  function renderScorers(team: Team): ReactNode {
    return (
      <View style={styles.scorerColumn}>
        {listScorerLines(match, team).map(line => (
          <ThemedText
            key={line}
            variant="caption"
            style={team === 'away' && layout.endAlignedText}
          >
            {line}
          </ThemedText>
        ))}
      </View>
    );
  }

  return (
    <Card>
      <Surface
        tone={result?.winner ? 'primary' : 'amber'}
        style={styles.result}
      >
        <ThemedText
          role="heading"
          variant="strong"
          style={layout.centeredText}
          testID="full-time-result"
        >
          {result ? describeResult(record, result) : 'Not finished'}
        </ThemedText>
      </Surface>
      <ScoreHeader
        teams={record}
        score={match.score}
        testIDPrefix="full-time-score"
      />
      <Caption text={describePeriodScores(match)} />
      {match.goals.length > 0 && (
        <View style={styles.scorers} testID="full-time-goals">
          {renderScorers('home')}
          <Icon name="soccer" size="sm" />
          {renderScorers('away')}
        </View>
      )}
      <Caption
        text={`${describeMatchTimes(match)}\n${isolateText(format.name)}: ${summarizeFormat(format)}`}
      />
    </Card>
  );
}

const useStyles = defineThemedStyles(palette => ({
  result: {
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
  },
  scorerColumn: { flex: 1, gap: SPACING.xs },
  scorers: {
    flexDirection: 'row',
    gap: SPACING.xs,
    paddingTop: SPACING.sm,
    borderTopWidth: BORDER_WIDTHS.thin,
    borderColor: palette.divider,
  },
}));
