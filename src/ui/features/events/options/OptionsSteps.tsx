import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { summarizeFormat } from '@domain/format/summary';
import { formatTeamName } from '@domain/match/report/eventText';
import { getAvailableActions } from '@domain/match/rules/availableActions';
import { getOpponent } from '@domain/team/teams';
import { MenuButton } from '@ui/shared/components/MenuButton';
import { useSubmit } from '@ui/shared/hooks/useSubmit';
import { useStackNavigation } from '@ui/shared/navigation/routes';
import { SheetStep } from '@ui/shared/sheets/SheetStep';
import { useStoreActions, useStoreState } from '@ui/shared/StoreContext';
import { SIZES, SPACING } from '@ui/shared/theme';
import { AddEventButton } from '../components/AddEventButton';
import { EventList } from '../components/EventList';
import { useMatchController } from '../hooks/useMatchController';
import type { StepProps } from '../steps/MatchStep';

function KeepScreenOnSwitch(): ReactNode {
  const { setKeepsScreenOn } = useStoreActions();
  const keepsScreenOn = useStoreState(state => state.keepsScreenOn);
  const toggleSetting = useSubmit(resubmit =>
    setKeepsScreenOn(!keepsScreenOn, { resubmit }),
  );
  return (
    <MenuButton
      role="switch"
      label="Keep screen on"
      icon="brightness-6"
      trailingIcon={
        keepsScreenOn ? 'checkbox-marked' : 'checkbox-blank-outline'
      }
      isChecked={keepsScreenOn}
      isWrite
      onPress={toggleSetting}
      testID="option-keep-screen-on"
    />
  );
}

export function OptionsStep({ match }: StepProps): ReactNode {
  const navigation = useStackNavigation();
  const { showStep, submitCommand } = useMatchController();
  const { record } = match;
  const available = getAvailableActions(match);
  const secondTeam = getOpponent(record.shootoutFirstTeam);
  return (
    <SheetStep
      title="Match options"
      subtitle={summarizeFormat(record.formatSnapshot)}
    >
      <MenuButton
        label="Add event"
        icon="plus"
        onPress={() => showStep({ kind: 'addType' })}
        testID="option-add-event"
      />
      {match.status === 'shootout' && (
        <MenuButton
          label="Match events"
          icon="format-list-bulleted"
          onPress={() => showStep({ kind: 'eventList' })}
          testID="option-events"
        />
      )}
      {available.clockCorrection && (
        <MenuButton
          label="Set clock"
          icon="clock-edit-outline"
          onPress={() => showStep({ kind: 'clock' })}
          testID="option-correct-clock"
        />
      )}
      {available.shootoutOrderChange && (
        <MenuButton
          label={`${formatTeamName(record, secondTeam)} kicked first`}
          icon="swap-vertical"
          isWrite
          onPress={() =>
            submitCommand(
              { name: 'setShootoutFirstTeam', team: secondTeam },
              null,
            )
          }
          testID="option-first-team"
        />
      )}
      <MenuButton
        label="Edit match"
        icon="pencil-outline"
        onPress={() => navigation.navigate('EditMatch')}
        testID="option-edit-match"
      />
      {available.matchTermination && (
        <>
          <KeepScreenOnSwitch />
          <MenuButton
            label="Finish match now"
            icon="flag-checkered"
            onPress={() => showStep({ kind: 'finish' })}
            testID="option-finish-match"
          />
        </>
      )}
    </SheetStep>
  );
}

/** The event list, for Shootout, which has no room for it. */
export function EventListStep({ match }: StepProps): ReactNode {
  const { openEvent } = useMatchController();
  const { height } = useWindowDimensions();
  return (
    <SheetStep
      title="Match events"
      subtitle="Tap one to correct it"
      footer={
        <View style={[styles.list, { height }]}>
          <EventList
            match={match}
            onEventPress={openEvent}
            footer={<AddEventButton style={styles.addButton} />}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1, marginHorizontal: -SPACING.md },
  addButton: { minHeight: SIZES.playControl, margin: SPACING.md },
});
