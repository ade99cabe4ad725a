import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { FormatRules } from '@domain/format/types';
import { TEAMS } from '@domain/match/teams';
import type { MatchEvent, PerTeam } from '@domain/match/types';
import { getNameKey } from '@domain/text';
import { Card } from '@ui/shared/components/Card';
import { ThemedText } from '@ui/shared/components/ThemedText';
import { formatEventTime } from '@ui/shared/match/eventText';
import { SIDE_LABELS } from '@ui/shared/match/resultText';
import { layout } from '@ui/shared/theme';

interface GoalsCardProps {
  rules: FormatRules;
  goals: PerTeam<MatchEvent[]>;
}

interface Scorer {
  key: string;
  name: string;
  times: string[];
}

function groupGoalsByScorer(rules: FormatRules, goals: MatchEvent[]): Scorer[] {
  const scorers = new Map<string, Scorer>();
  for (const goal of goals) {
    const key = getNameKey(goal.player ?? '');
    const name = goal.player ?? 'No name';
    const scorer = scorers.get(key) ?? { key, name, times: [] };
    scorer.times.push(formatEventTime(rules, goal));
    scorers.set(key, scorer);
  }
  return [...scorers.values()];
}

export function GoalsCard({ rules, goals }: GoalsCardProps): ReactNode {
  return (
    <Card title="Goals" icon="soccer" testID="full-time-goals">
      <View style={layout.buttonRow}>
        {TEAMS.map(team => {
          const alignment = team === 'away' && layout.endAlignedText;
          return (
            <View key={team} style={[layout.fill, layout.stack]}>
              <ThemedText variant="caption" color="secondary" style={alignment}>
                {SIDE_LABELS[team]}
              </ThemedText>
              {groupGoalsByScorer(rules, goals[team]).map(scorer => (
                <View accessible key={scorer.key}>
                  <ThemedText variant="strong" style={alignment}>
                    {scorer.name}
                  </ThemedText>
                  <ThemedText color="secondary" style={alignment}>
                    {scorer.times.join(', ')}
                  </ThemedText>
                </View>
              ))}
            </View>
          );
        })}
      </View>
    </Card>
  );
}
