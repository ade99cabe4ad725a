import { memo } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatDuration } from '@domain/match/clock';
import {
  getTeamStatistics,
  getTotalStoppageMs,
} from '@domain/match/statistics';
import { mapTeams } from '@domain/match/teams';
import type { MatchState } from '@domain/match/types';
import { Card } from '@ui/shared/components/Card';
import { ThemedText } from '@ui/shared/components/ThemedText';
import { EventList } from '@ui/shared/match/EventList';
import { layout } from '@ui/shared/theme';
import { ComparisonBar } from './ComparisonBar';
import { GoalsCard } from './GoalsCard';
import { ResultCard } from './ResultCard';

const COUNTS = [
  { label: 'Yellow cards', field: 'yellowCount' },
  { label: 'Red cards', field: 'redCount' },
  { label: 'Substitutions', field: 'substitutionCount' },
  { label: 'Corners', field: 'cornerCount' },
  { label: 'Sin bins', field: 'sinBinCount' },
] as const;

/** The result, goals, totals and events of a finished match. */
export const MatchReport = memo(
  ({ match }: { match: MatchState }): ReactNode => {
    const { record, score } = match;
    const statistics = mapTeams(team => getTeamStatistics(match, team));
    return (
      <EventList
        record={record}
        header={
          <View style={layout.page}>
            <ResultCard match={match} />
            {score.home + score.away > 0 && (
              <GoalsCard
                rules={record.formatSnapshot}
                goals={mapTeams(team => statistics[team].goals)}
              />
            )}
            <Card title="Totals" icon="chart-bar">
              {COUNTS.map(({ label, field }) => (
                <ComparisonBar
                  key={field}
                  label={label}
                  values={mapTeams(team => statistics[team][field])}
                />
              ))}
              <ComparisonBar
                label={`Stoppage, ${formatDuration(getTotalStoppageMs(match))} in all`}
                values={mapTeams(team => statistics[team].stoppageMs)}
                formatValue={formatDuration}
              />
            </Card>
            <ThemedText role="heading" variant="label">
              Events
            </ThemedText>
          </View>
        }
      />
    );
  },
  // After Undo, the last report stays until the screen is replaced.
  (previous, next) =>
    previous.match === next.match || next.match.status !== 'finished',
);
