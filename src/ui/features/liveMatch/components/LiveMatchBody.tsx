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
  const missingPermission = useStoreState(state =>
    sinBins.length > 0 ? selectMissingPermission(state) : null,
  );
  return (
    <>
      <MatchHeader title={title} titleTestID="live-period" />
      <MaxTextScaleContext value={FIXED_REGION_MAX_SCALE}>
        <View style={styles.scoreboard} testID="scoreboard">
          <Scoreboard match={match} />
          <ClockPanel match={match} />
          {sinBins.length > 0 && (
            <SinBinRow teams={match.record} sinBins={sinBins} />
          )}
          {missingPermission && <AlertBanner permission={missingPermission} />}
        </View>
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
  scoreboard: {
    flexShrink: 1,
    gap: SPACING.sm - SPACING.xxs,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.sm - SPACING.xxs,
  },
  // It keeps the height of one row, so the clock shrinks instead.
  log: {
    flexGrow: 1,
    height: SIZES.largeBadge,
    borderTopWidth: BORDER_WIDTHS.thin,
  },
  hint: { padding: SPACING.xl, paddingBottom: 0, textAlign: 'center' },
  addButton: {
    alignSelf: 'center',
    margin: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
});
