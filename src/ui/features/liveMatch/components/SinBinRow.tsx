import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { formatClock } from '@domain/match/clock';
import { getRemainingMs } from '@domain/match/sinBins';
import { getTeamName } from '@domain/match/teams';
import type { MatchRecord, SinBin } from '@domain/match/types';
import { ButtonFrame } from '@ui/shared/components/ButtonFrame';
import { ThemedText } from '@ui/shared/components/ThemedText';
import { useClockTick } from '@ui/shared/hooks/useClockTick';
import { layout, SIZES, SPACING } from '@ui/shared/theme';

interface CountdownProps {
  record: MatchRecord;
  sinBin: SinBin;
  onPress: (sinBin: SinBin) => void;
}

interface SinBinRowProps extends Omit<CountdownProps, 'sinBin'> {
  sinBins: SinBin[];
}

function Countdown({ record, sinBin, onPress }: CountdownProps): ReactNode {
  const remainingMs = getRemainingMs(
    sinBin,
    record.formatSnapshot.sinBinMin,
    useClockTick(),
  );
  const status = remainingMs > 0 ? formatClock(remainingMs) : 'May return';
  const name = [sinBin.player, getTeamName(record, sinBin.team)]
    .filter(Boolean)
    .join(' · ');
  return (
    <ButtonFrame
      accessibilityLabel={`Sin bin, ${name}, ${status}`}
      tone={remainingMs > 0 ? 'outlined' : 'primary'}
      size="control"
      isWrite
      onPress={() => onPress(sinBin)}
      style={styles.countdown}
      testID="sin-bin-countdown"
    >
      <ThemedText variant="label">{status}</ThemedText>
      <ThemedText variant="caption" numberOfLines={1}>
        {name}
      </ThemedText>
    </ButtonFrame>
  );
}

export function SinBinRow({ sinBins, ...props }: SinBinRowProps): ReactNode {
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={[layout.buttonRow, styles.row]}
    >
      {sinBins.map(sinBin => (
        <Countdown key={sinBin.eventId} sinBin={sinBin} {...props} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, justifyContent: 'center' },
  countdown: {
    maxWidth: SIZES.countdown,
    paddingHorizontal: SPACING.md,
    paddingVertical: 0,
  },
});
