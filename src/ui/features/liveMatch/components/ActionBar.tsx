import { memo } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  EVENT_TYPE_NAMES,
  formatTeamName,
} from '@domain/match/report/eventText';
import { getAvailableActions } from '@domain/match/rules/availableActions';
import { countRemainingSubstitutions } from '@domain/match/rules/substitutions';
import { getPeriodLabel } from '@domain/match/timeline/positionLabels';
import { readClock } from '@domain/match/timeline/readClock';
import type { MatchState } from '@domain/match/types';
import { TEAMS } from '@domain/team/teams';
import type { Team } from '@domain/team/teams';
import {
  getStepAfterEntry,
  useMatchController,
  useUndoButton,
} from '@ui/features/events';
import type { MatchFooterProps, MatchProps } from '@ui/features/events';
import { Button } from '@ui/shared/components/Button';
import { useClockTick } from '@ui/shared/hooks/useClockTick';
import { useServices } from '@ui/shared/StoreContext';
import { layout } from '@ui/shared/theme';
import type { ToneName } from '@ui/shared/theme';
import { ActionButton } from './ActionButton';

function describeUndoTarget(match: MatchState): string | undefined {
  const event = match.record.events.at(-1);
  const name = event && EVENT_TYPE_NAMES[event.type];
  return event?.type === 'periodStart' || event?.type === 'periodEnd'
    ? `${name} ${getPeriodLabel(match, event)}`
    : name;
}

function RemainingSubButton({
  match,
  team,
}: MatchProps & { team: Team }): ReactNode {
  const { store } = useServices();
  const { submitCommand } = useMatchController();
  return (
    <Button
      label={`Sub for ${formatTeamName(match.record, team)} · ${countRemainingSubstitutions(match, team)} left`}
      hasUserText
      icon="swap-horizontal"
      isWrite
      onPress={() =>
        submitCommand(
          { name: 'saveEvent', type: 'subOut', team, at: store.getNowMs() },
          getStepAfterEntry,
        )
      }
      testID="action-sub-remaining"
    />
  );
}

export const ActionBar = memo((props: MatchFooterProps): ReactNode => {
  const { match, hasRestingStep } = props;
  const available = getAvailableActions(match);
  const undoProps = useUndoButton(props);
  const isPeriodExpired = useClockTick(
    nowMs => readClock(match, nowMs).isPeriodExpired,
  );
  const isLimitReached = TEAMS.some(
    team => countRemainingSubstitutions(match, team) <= 0,
  );
  const teamBelowLimit =
    isLimitReached && TEAMS.find(team => available.subOut[team]);

  function renderTeamAction(
    type: 'goal' | 'yellow' | 'red' | 'corner',
    tone?: ToneName,
  ): ReactNode {
    return (
      <ActionButton
        action={type}
        label={EVENT_TYPE_NAMES[type]}
        tone={tone}
        isDisabled={!available[type]}
      />
    );
  }

  return (
    <View style={layout.stack} testID="action-bar">
      {teamBelowLimit && (
        <RemainingSubButton match={match} team={teamBelowLimit} />
      )}
      <View style={layout.buttonRow}>
        <ActionButton
          action="undo"
          label="Undo"
          detail={hasRestingStep ? 'Cancel' : describeUndoTarget(match)}
          {...undoProps}
        />
        <ActionButton
          label="Stoppage"
          {...(available.stoppageEnd
            ? { action: 'stoppageEnd', detail: 'Resume', tone: 'amber' }
            : {
                action: 'stoppageStart',
                isDisabled: !available.stoppageStart,
              })}
        />
        <ActionButton
          label="Period"
          tone={available.periodStart || isPeriodExpired ? 'amber' : undefined}
          {...(available.periodStart
            ? {
                action: 'periodStart',
                detail: `Start ${match.nextPeriod?.label}`,
              }
            : {
                action: 'periodEnd',
                detail: `End ${match.currentRun.label}`,
                isDisabled: !available.periodEnd,
              })}
        />
        {renderTeamAction('red', 'red')}
      </View>
      <View style={layout.buttonRow}>
        <ActionButton
          action="subOut"
          label="Sub"
          detail={isLimitReached ? 'Limit reached' : undefined}
          isDisabled={!available.subOut.home || !available.subOut.away}
        />
        {renderTeamAction('corner')}
        {renderTeamAction('goal', 'primary')}
        {renderTeamAction('yellow', 'yellow')}
      </View>
    </View>
  );
});
