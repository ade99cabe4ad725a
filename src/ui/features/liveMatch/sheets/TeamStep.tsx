import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getAvailableActions } from '@domain/match/availableActions';
import { getEventTime } from '@domain/match/createEvent';
import { getTeamName, TEAMS } from '@domain/match/teams';
import type { Team, TeamEventType } from '@domain/match/types';
import { ButtonFrame } from '@ui/shared/components/ButtonFrame';
import { ThemedText } from '@ui/shared/components/ThemedText';
import { EVENT_APPEARANCE, formatEventTime } from '@ui/shared/match/eventText';
import type { MatchStepProps } from '@ui/shared/match/MatchStepProps';
import { SIDE_LABELS } from '@ui/shared/match/resultText';
import { SheetStep } from '@ui/shared/sheets/SheetStep';
import { layout } from '@ui/shared/theme';

interface TeamStepProps extends MatchStepProps {
  type: TeamEventType;
  at: number;
  onSelect: (type: TeamEventType, team: Team) => void;
}

export function TeamStep({
  match,
  type,
  at,
  onSelect,
  onClose,
}: TeamStepProps): ReactNode {
  const time = formatEventTime(
    match.record.formatSnapshot,
    getEventTime(match, { type, at }),
  );
  const offersSinBin =
    (type === 'yellow' || type === 'red') && getAvailableActions(match).sinBin;

  function renderTeamButtons(buttonType: TeamEventType): ReactNode {
    const isSinBin = buttonType === 'sinBin';
    return (
      <View style={layout.buttonRow}>
        {TEAMS.map(team => {
          const caption = isSinBin ? 'Sin bin' : SIDE_LABELS[team];
          const teamName = getTeamName(match.record, team);
          return (
            <ButtonFrame
              key={team}
              accessibilityLabel={`${caption}, ${teamName}`}
              tone={isSinBin ? 'outlined' : team}
              size={isSinBin ? 'tallControl' : 'largeControl'}
              isWrite
              onPress={() => onSelect(buttonType, team)}
              style={layout.fill}
              testID={`${isSinBin ? 'sin-bin' : 'team'}-${team}`}
            >
              <ThemedText variant="label">{caption}</ThemedText>
              <ThemedText variant="strong" style={layout.centeredText}>
                {teamName}
              </ThemedText>
            </ButtonFrame>
          );
        })}
      </View>
    );
  }

  return (
    <SheetStep
      title={`${EVENT_APPEARANCE[type].name} · ${time}`}
      subtitle="Which team?"
      onClose={onClose}
    >
      {/* Sin bins go above, so the team buttons keep one position. */}
      {offersSinBin && renderTeamButtons('sinBin')}
      {renderTeamButtons(type)}
    </SheetStep>
  );
}
