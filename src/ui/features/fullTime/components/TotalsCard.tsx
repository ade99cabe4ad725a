import type { ReactNode } from 'react';
import { formatDuration } from '@domain/duration';
import { getFinishedAt } from '@domain/match/report/result';
import { getTeamStatistics } from '@domain/match/report/statistics';
import { getTotalStoppageMs } from '@domain/match/timeline/elapsedTime';
import { mapTeams } from '@domain/team/teams';
import type { MatchProps } from '@ui/features/events';
import { Card } from '@ui/shared/components/Card';
import { ThemedText } from '@ui/shared/components/ThemedText';
import { layout } from '@ui/shared/theme';
import { ComparisonBar } from './ComparisonBar';

const TOTALS = [
  { label: 'Corners', field: 'cornerCount' },
  { label: 'Substitutions', field: 'substitutionCount' },
  { label: 'Yellow cards', field: 'yellowCount' },
  { label: 'Red cards', field: 'redCount' },
  { label: 'Sin bins', field: 'sinBinCount' },
  { label: 'Stoppages', field: 'stoppageMs', formatValue: formatDuration },
] as const;

export function TotalsCard({ match }: MatchProps): ReactNode {
  const finishedAtMs = getFinishedAt(match);
  const statistics = mapTeams(team =>
    getTeamStatistics(match, team, finishedAtMs),
  );
  return (
    <Card title="Totals">
      {TOTALS.map(({ field, ...props }) => (
        <ComparisonBar
          key={field}
          {...props}
          values={mapTeams(team => statistics[team][field])}
          kitColors={match.record.kitColors}
        />
      ))}
      <ThemedText
        variant="caption"
        color="secondary"
        style={layout.centeredText}
      >
        Stoppage total {formatDuration(getTotalStoppageMs(match, finishedAtMs))}
      </ThemedText>
    </Card>
  );
}
