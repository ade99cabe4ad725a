import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { MatchTeams } from '@domain/match/types';
import { getTeamName, TEAMS } from '@domain/team/teams';
import type { Team } from '@domain/team/teams';
import { CheckableButton } from '@ui/shared/components/CheckableButton';
import { layout } from '@ui/shared/theme';

interface TeamChoiceProps {
  teams: MatchTeams;
  role: 'radio' | 'checkbox';
  selectedTeam: Team | null;
  onPress: (team: Team) => void;
  /** Gives the test IDs `<prefix>-home` and `<prefix>-away`. */
  testIDPrefix: string;
}

export function TeamChoice({
  teams,
  role,
  selectedTeam,
  onPress,
  testIDPrefix,
}: TeamChoiceProps): ReactNode {
  return (
    <View style={layout.buttonRow}>
      {TEAMS.map(team => (
        <CheckableButton
          key={team}
          role={role}
          label={getTeamName(teams, team)}
          tone={teams.kitColors[team]}
          isChecked={team === selectedTeam}
          isWrite
          onPress={() => onPress(team)}
          style={layout.fill}
          testID={`${testIDPrefix}-${team}`}
        />
      ))}
    </View>
  );
}
