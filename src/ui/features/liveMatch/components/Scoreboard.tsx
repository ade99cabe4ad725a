import type { ReactNode } from 'react';
import { describeScore } from '@domain/match/report/result';
import { getAvailableActions } from '@domain/match/rules/availableActions';
import {
  countSubstitutions,
  countWindows,
  getSubstitutionLimit,
  getWindowLimit,
} from '@domain/match/rules/substitutions';
import type { MatchState } from '@domain/match/types';
import { getTeamName, mapTeams, TEAMS } from '@domain/team/teams';
import type { Team } from '@domain/team/teams';
import { useMatchController } from '@ui/features/events';
import type { MatchProps } from '@ui/features/events';
import { Tappable } from '@ui/shared/components/Tappable';
import { isLongName, layout, useIsNarrow } from '@ui/shared/theme';
import { ScoreTile } from './ScoreTile';

function describeSubstitutions(match: MatchState, team: Team): string {
  const limit = getSubstitutionLimit(match);
  const windowLimit = getWindowLimit(match);
  const count = `Subs ${countSubstitutions(match, team)}${limit === Infinity ? '' : `/${limit}`}`;
  return windowLimit === Infinity
    ? count
    : `${count}\nWindows ${countWindows(match, team)}/${windowLimit}`;
}

export function Scoreboard({
  match,
  isCrowded,
}: MatchProps & { isCrowded: boolean }): ReactNode {
  const { showStep } = useMatchController();
  const { record, score } = match;
  const captions = mapTeams(team => describeSubstitutions(match, team));
  const isStacked =
    useIsNarrow() || isLongName(record.homeName) || isLongName(record.awayName);
  return (
    <Tappable
      role="button"
      accessibilityLabel={`${describeScore(record, score)}. Home ${captions.home}, away ${captions.away}. Hold to correct the clock`}
      onLongPress={() =>
        getAvailableActions(match).clockCorrection &&
        showStep({ kind: 'clock' })
      }
      style={layout.buttonRow}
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
          isStacked={isStacked}
          isCrowded={isCrowded}
        />
      ))}
    </Tappable>
  );
}
