import type { ReactNode } from 'react';
import { View } from 'react-native';
import { summarizeFormat } from '@domain/format/summary';
import { countKicks, getShootoutScore } from '@domain/match/shootout';
import type { MatchState } from '@domain/match/types';
import { Card } from '@ui/shared/components/Card';
import { ThemedText } from '@ui/shared/components/ThemedText';
import { formatDate, formatTimeOfDay } from '@ui/shared/match/dateText';
import { describeResult } from '@ui/shared/match/resultText';
import { ScoreLine } from '@ui/shared/match/ScoreLine';
import { layout } from '@ui/shared/theme';

export function ResultCard({ match }: { match: MatchState }): ReactNode {
  const { record, score, finishedAt } = match;
  const { createdAt, formatSnapshot } = record;
  const details = [
    formatDate(createdAt),
    `Kick-off ${formatTimeOfDay(createdAt)} · Finish ${formatTimeOfDay(finishedAt ?? createdAt)}`,
    `${formatSnapshot.name}: ${summarizeFormat(formatSnapshot)}`,
  ];
  return (
    <Card>
      <ThemedText
        role="heading"
        variant="heading"
        color="accent"
        style={layout.centeredText}
        testID="full-time-result"
      >
        {describeResult(match)}
      </ThemedText>
      <ScoreLine
        names={record}
        score={score}
        shootoutScore={countKicks(match) > 0 ? getShootoutScore(match) : null}
        testIDPrefix="full-time-score"
      />
      <View>
        {details.map(detail => (
          <ThemedText
            key={detail}
            variant="caption"
            color="secondary"
            style={layout.centeredText}
          >
            {detail}
          </ThemedText>
        ))}
      </View>
    </Card>
  );
}
