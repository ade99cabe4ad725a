import { memo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PermissionName } from '@data/notifications/Notifier';
import type { StoreState } from '@data/store/types';
import { describeCurrentPosition } from '@domain/match/report/transitionText';
import { listOpenSinBins } from '@domain/match/rules/sinBins';
import {
  AddEventButton,
  EventList,
  MatchHeader,
  RestoreRow,
  useMatchController,
} from '@ui/features/events';
import type { MatchProps } from '@ui/features/events';
import { AlertBanner } from '@ui/shared/components/AlertBanner';
import { Surface } from '@ui/shared/components/Surface';
import { ThemedText } from '@ui/shared/components/ThemedText';
import { useClockTick } from '@ui/shared/hooks/useClockTick';
import { useStoreState } from '@ui/shared/StoreContext';
import {
  BORDER_WIDTHS,
  FIXED_REGION_MAX_SCALE,
  MaxTextScaleContext,
  SIZES,
  SPACING,
  useIsShort,
} from '@ui/shared/theme';
import { ClockPanel } from './ClockPanel';
import { Scoreboard } from './Scoreboard';
import { SinBinRow } from './SinBinRow';

function selectMissingPermission({
  alertStatus: { permissions, hasFailed },
}: StoreState): PermissionName | null {
  if (hasFailed || permissions?.notifications === false) {
    return 'notifications';
  }
  return permissions?.exactAlarms === false ? 'exactAlarms' : null;
}

export const LiveMatchBody = memo(({ match }: MatchProps): ReactNode => {
  const { openEvent } = useMatchController();
  const title = useClockTick(nowMs => describeCurrentPosition(match, nowMs));
  const sinBins = listOpenSinBins(match);
  const hasSinBins = sinBins.length > 0;
  const isCrowded = useIsShort() && hasSinBins;
  const sectionStyle = isCrowded ? styles.crowdedSection : styles.section;
  // A crowded screen has room for the banner or the restore row, but not both.
  const missingPermission = useStoreState(state =>
    hasSinBins && !(isCrowded && state.restoreStack.length > 0)
      ? selectMissingPermission(state)
      : null,
  );
  return (
    <>
      <MatchHeader title={title} titleTestID="live-period" />
      <MaxTextScaleContext value={FIXED_REGION_MAX_SCALE}>
        <View style={sectionStyle} testID="scoreboard">
          <Scoreboard match={match} isCrowded={isCrowded} />
        </View>
        <ClockPanel match={match} style={sectionStyle} />
        {hasSinBins && (
          <View style={sectionStyle}>
            <SinBinRow teams={match.record} sinBins={sinBins} />
          </View>
        )}
        {missingPermission && (
          <AlertBanner permission={missingPermission} style={sectionStyle} />
        )}
        <RestoreRow />
      </MaxTextScaleContext>
      <Surface tone="card" style={styles.log}>
        <EventList
          match={match}
          followsNewestEvent
          onEventPress={openEvent}
          header={
            match.orderedEvents.length === 0 ? (
              <ThemedText color="secondary" style={styles.hint}>
                No events yet. You can lock the phone: the clock keeps time.
              </ThemedText>
            ) : undefined
          }
          footer={<AddEventButton style={styles.addButton} />}
        />
      </Surface>
    </>
  );
});

const styles = StyleSheet.create({
  section: { marginHorizontal: SPACING.md, marginBottom: SPACING.sm },
  crowdedSection: { marginHorizontal: SPACING.md, marginBottom: SPACING.xs },
  log: {
    flexGrow: 1,
    flexShrink: 1,
    height: SIZES.minEventList,
    borderTopWidth: BORDER_WIDTHS.thin,
  },
  hint: { padding: SPACING.xl, paddingBottom: 0, textAlign: 'center' },
  addButton: {
    alignSelf: 'center',
    margin: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
});
