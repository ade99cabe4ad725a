import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { TeamEventType } from '@domain/match/events/MatchEvent';
import {
  EVENT_TYPE_NAMES,
  formatTeamName,
  joinParts,
} from '@domain/match/report/eventText';
import type { MatchTeams } from '@domain/match/types';
import { getTeamName, TEAMS } from '@domain/team/teams';
import type { Team } from '@domain/team/teams';
import { ButtonFrame } from '@ui/shared/components/ButtonFrame';
import { ThemedText } from '@ui/shared/components/ThemedText';
import { isLongName, layout } from '@ui/shared/theme';
import { EventIcon } from '../components/EventIcon';

interface TeamButtonsProps {
  teams: MatchTeams;
  type: TeamEventType;
  /** Draws the quieter, second pair of a step, which names `type`. */
  isSecondary?: boolean;
  getWarning?: (team: Team) => string | false;
  isTeamDisabled?: (team: Team) => boolean;
  onSelect: (team: Team) => void;
}

export function TeamButtons({
  teams,
  type,
  isSecondary = false,
  getWarning,
  isTeamDisabled,
  onSelect,
}: TeamButtonsProps): ReactNode {
  const typeName = EVENT_TYPE_NAMES[type];
  // Beside the icon, a long word would break.
  const hasIcon = !TEAMS.some(team => isLongName(getTeamName(teams, team)));
  return (
    <View style={layout.buttonRow}>
      {TEAMS.map(team => {
        const teamName = getTeamName(teams, team);
        const warning = getWarning?.(team);
        const nameVariant = isLongName(teamName) ? 'strong' : 'heading';
        return (
          <ButtonFrame
            key={team}
            accessibilityLabel={joinParts(
              `${typeName} for ${formatTeamName(teams, team)}`,
              warning,
            )}
            tone={isSecondary ? 'outlined' : teams.kitColors[team]}
            size={isSecondary ? 'playControl' : 'largeControl'}
            isWrite
            isDisabled={isTeamDisabled?.(team)}
            onPress={() => onSelect(team)}
            style={[layout.fill, layout.row]}
            testID={`${isSecondary ? 'sin-bin' : 'team'}-${team}`}
          >
            {hasIcon && <EventIcon type={type} />}
            <View style={layout.shrink}>
              {isSecondary && (
                <ThemedText variant="label">{typeName}</ThemedText>
              )}
              <ThemedText variant={isSecondary ? 'caption' : nameVariant}>
                {teamName}
              </ThemedText>
              {warning && <ThemedText variant="caption">{warning}</ThemedText>}
            </View>
          </ButtonFrame>
        );
      })}
    </View>
  );
}
