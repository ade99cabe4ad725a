import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getAvailableActions } from '@domain/match/availableActions';
import { countRemainingSubstitutions } from '@domain/match/substitutions';
import { getTeamName, TEAMS } from '@domain/match/teams';
import { Button } from '@ui/shared/components/Button';
import { EVENT_APPEARANCE } from '@ui/shared/match/eventText';
import { layout, SPACING } from '@ui/shared/theme';
import type { ToneName } from '@ui/shared/theme';
import { ActionButton } from './ActionButton';
import type { LiveProps } from './LiveProps';

export function ActionBar({ match, actions }: LiveProps): ReactNode {
  const available = getAvailableActions(match);
  const lastEvent = match.record.events.at(-1);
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
        label={EVENT_APPEARANCE[type].name}
        icon={EVENT_APPEARANCE[type].icon}
        tone={tone}
        isEnabled={available[type]}
        action={type}
        onPress={actions.startAction}
      />
    );
  }

  return (
    <View style={styles.bar} testID="action-bar">
      {teamBelowLimit && (
        <Button
          label={`Sub for ${getTeamName(match.record, teamBelowLimit)} · ${countRemainingSubstitutions(match, teamBelowLimit)} left`}
          hasUserText
          icon={EVENT_APPEARANCE.subOut.icon}
          isWrite
          onPress={() => actions.saveTeamEvent('subOut', teamBelowLimit)}
          testID="action-sub-remaining"
        />
      )}
      <View style={layout.buttonRow}>
        <ActionButton
          label="Undo"
          detail={lastEvent && EVENT_APPEARANCE[lastEvent.type].name}
          icon="undo"
          isEnabled={available.undo}
          action="undo"
          onPress={actions.startAction}
        />
        <ActionButton
          label="Stoppage"
          isEnabled={available.stoppageStart || available.stoppageEnd}
          onPress={actions.startAction}
          {...(available.stoppageEnd
            ? {
                action: 'stoppageEnd',
                icon: 'play',
                detail: 'Resume',
                tone: 'amber',
              }
            : { action: 'stoppageStart', icon: 'pause' })}
        />
        <ActionButton
          label="Period"
          icon="whistle"
          isEnabled={available.periodStart || available.periodEnd}
          onPress={actions.startAction}
          {...(available.periodStart
            ? {
                detail: `Start ${match.nextPeriod?.period}`,
                tone: 'amber',
                action: 'periodStart',
              }
            : {
                detail: `End ${match.currentRun.period}`,
                action: 'periodEnd',
              })}
        />
        {renderTeamAction('red', 'red')}
      </View>
      <View style={layout.buttonRow}>
        <ActionButton
          label="Sub"
          detail={isLimitReached ? 'Limit reached' : undefined}
          icon={EVENT_APPEARANCE.subOut.icon}
          isEnabled={available.subOut.home && available.subOut.away}
          action="subOut"
          onPress={actions.startAction}
        />
        {renderTeamAction('corner')}
        {renderTeamAction('goal', 'primary')}
        {renderTeamAction('yellow', 'yellow')}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACING.sm, padding: SPACING.sm },
});
