import { memo } from 'react';
import type { ReactNode } from 'react';
import type { RecentTeam } from '@data/db/setupRepository';
import type { Team } from '@domain/team/teams';
import { Card } from '@ui/shared/components/Card';
import { RosterField } from './RosterField';
import { TEAM_TITLES } from './teamLabels';
import { TeamNameField } from './TeamNameField';

interface TeamCardProps {
  team: Team;
  recentTeams?: RecentTeam[];
}

/** Edits one team in the `teams` field of the enclosing form. */
export const TeamCard = memo(
  ({ team, recentTeams = [] }: TeamCardProps): ReactNode => (
    <Card title={TEAM_TITLES[team]} testID={`setup-${team}-card`}>
      <TeamNameField team={team} recentTeams={recentTeams} />
      <RosterField team={team} />
    </Card>
  ),
);
