import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { TeamEventType } from '@domain/match/events/MatchEvent';
import { EVENT_TYPE_NAMES } from '@domain/match/report/eventText';
import { countRemainingSubstitutions } from '@domain/match/rules/substitutions';
import { getPositionAt } from '@domain/match/timeline/positions';
import type { Team } from '@domain/team/teams';
import { ButtonFrame } from '@ui/shared/components/ButtonFrame';
import { ThemedText } from '@ui/shared/components/ThemedText';
import { SheetStep } from '@ui/shared/sheets/SheetStep';
import { useServices } from '@ui/shared/StoreContext';
import { layout } from '@ui/shared/theme';
import { EventIcon } from '../components/EventIcon';
import { useMatchController } from '../hooks/useMatchController';
import type { StepProps } from '../steps/MatchStep';
import { PositionPad } from '../steps/PositionPad';
import { getStepAfterEntry } from '../steps/stepSelectors';
import { TeamButtons } from './TeamButtons';

const EVENT_TYPES: TeamEventType[] = [
  'goal',
  'corner',
  'yellow',
  'red',
  'subOut',
  'sinBin',
];

export function AddTypeStep({ match }: StepProps): ReactNode {
  const { showStep } = useMatchController();
  const { sinBinEnabled } = match.record.formatSnapshot;
  return (
    <SheetStep title="Add event" subtitle="What was missed?">
      <View style={layout.grid}>
        {EVENT_TYPES.filter(type => type !== 'sinBin' || sinBinEnabled).map(
          type => {
            const name = EVENT_TYPE_NAMES[type];
            return (
              <ButtonFrame
                key={type}
                accessibilityLabel={name}
                onPress={() => showStep({ kind: 'addTeam', type })}
                style={[layout.gridCell, layout.row]}
                testID={`event-type-${name.toLowerCase().replace(' ', '-')}`}
              >
                <EventIcon type={type} />
                <ThemedText variant="label">{name}</ThemedText>
              </ButtonFrame>
            );
          },
        )}
      </View>
    </SheetStep>
  );
}

export function AddTeamStep({
  match,
  step: { type },
}: StepProps<'addTeam'>): ReactNode {
  const { showStep } = useMatchController();
  const isAtLimit = (team: Team): boolean =>
    type === 'subOut' && countRemainingSubstitutions(match, team) <= 0;
  return (
    <SheetStep
      title={`${EVENT_TYPE_NAMES[type]} for which team?`}
      subtitle="The minute comes next"
    >
      <TeamButtons
        teams={match.record}
        type={type}
        getWarning={team => isAtLimit(team) && 'Limit reached'}
        isTeamDisabled={isAtLimit}
        onSelect={team => showStep({ kind: 'addPosition', type, team })}
      />
    </SheetStep>
  );
}

export function AddPositionStep({
  match,
  step: { type, team },
}: StepProps<'addPosition'>): ReactNode {
  const { store } = useServices();
  const { showStep, submitCommand } = useMatchController();
  // A goal's position is always a minute: the current one, or the last played.
  const [initialPosition] = useState(() =>
    getPositionAt(match, { type: 'goal', at: store.getNowMs() }),
  );
  return (
    <PositionPad
      match={match}
      type={type}
      initialPosition={initialPosition}
      onSelect={position =>
        submitCommand(
          { name: 'addEvent', type, team, position },
          getStepAfterEntry,
        )
      }
      onCancel={() => showStep(null)}
    />
  );
}
