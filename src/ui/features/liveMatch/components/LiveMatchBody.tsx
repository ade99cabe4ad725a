import { memo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { PermissionName } from '@data/notifications/Notifier';
import type { StoreState } from '@data/store/types';
import { listOpenSinBins } from '@domain/match/sinBins';
import { Surface } from '@ui/shared/components/Surface';
import { ThemedText } from '@ui/shared/components/ThemedText';
import { AlertBanner } from '@ui/shared/match/AlertBanner';
import { EventList } from '@ui/shared/match/EventList';
import { MatchHeader } from '@ui/shared/match/MatchHeader';
import { useStoreState } from '@ui/shared/StoreContext';
import {
  BORDER_WIDTHS,
  FIXED_REGION_MAX_SCALE,
  MaxTextScaleContext,
  SPACING,
} from '@ui/shared/theme';
import { ActionBar } from './ActionBar';
import type { LiveProps } from './LiveProps';
import { Scoreboard } from './Scoreboard';

function selectMissingPermission({
  alertStatus: { permissions, hasFailed },
}: StoreState): PermissionName | null {
  if (hasFailed || permissions?.notifications === false) {
    return 'notifications';
  }
  return permissions?.exactAlarms === false ? 'exactAlarms' : null;
}

/** Memoised, so that opening or stepping the sheet does not render it. */
export const LiveMatchBody = memo(
  ({ match, actions }: LiveProps): ReactNode => {
    const sinBins = listOpenSinBins(match);
    const missingPermission = useStoreState(state =>
      sinBins.length > 0 ? selectMissingPermission(state) : null,
    );
    return (
      <>
        <MatchHeader
          match={match}
          onOptionsPress={() => actions.showStep({ kind: 'options' })}
        />
        <MaxTextScaleContext value={FIXED_REGION_MAX_SCALE}>
          <Scoreboard match={match} sinBins={sinBins} actions={actions} />
        </MaxTextScaleContext>
        <Surface tone="card" style={styles.log}>
          <EventList
            record={match.record}
            onEdit={actions.editEvent}
            header={
              missingPermission ? (
                <AlertBanner
                  permission={missingPermission}
                  style={styles.banner}
                />
              ) : undefined
            }
            emptyContent={
              <ThemedText color="secondary" style={styles.hint}>
                No events yet. You can lock the phone: the clock keeps time.
              </ThemedText>
            }
          />
        </Surface>
        <MaxTextScaleContext value={FIXED_REGION_MAX_SCALE}>
          <ActionBar match={match} actions={actions} />
        </MaxTextScaleContext>
      </>
    );
  },
);

const styles = StyleSheet.create({
  log: {
    flex: 1,
    borderTopWidth: BORDER_WIDTHS.thin,
    borderBottomWidth: BORDER_WIDTHS.thin,
  },
  banner: { marginHorizontal: SPACING.sm, marginTop: SPACING.sm },
  hint: { padding: SPACING.xl, textAlign: 'center' },
});
