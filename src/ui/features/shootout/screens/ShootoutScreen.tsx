import { memo } from 'react';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { MatchHeader, MatchScreen, RestoreRow } from '@ui/features/events';
import type { MatchProps } from '@ui/features/events';
import {
  FIXED_REGION_MAX_SCALE,
  MaxTextScaleContext,
  SPACING,
} from '@ui/shared/theme';
import { EditableKickBoard } from '../components/KickBoard';
import { KickControls } from '../components/KickControls';
import { KickTurn } from '../components/KickTurn';

const ShootoutBody = memo(({ match }: MatchProps): ReactNode => (
  <MaxTextScaleContext value={FIXED_REGION_MAX_SCALE}>
    <MatchHeader title="PENS" titleTestID="live-period" />
    <ScrollView alwaysBounceVertical={false} style={styles.board}>
      <EditableKickBoard match={match} />
    </ScrollView>
    <KickTurn match={match} />
    <RestoreRow />
  </MaxTextScaleContext>
));

export function ShootoutScreen(): ReactNode {
  return <MatchScreen Body={ShootoutBody} Footer={KickControls} />;
}

const styles = StyleSheet.create({
  board: { flexGrow: 0, paddingHorizontal: SPACING.md },
});
