import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MINUTE_MS } from '@domain/duration';
import type { MatchEvent } from '@domain/match/events/MatchEvent';
import { Button } from '@ui/shared/components/Button';
import { useClockTick } from '@ui/shared/hooks/useClockTick';
import { layout } from '@ui/shared/theme';

const COMMON_LENGTHS_MIN = [1, 2, 3, 5];

interface StoppageLengthButtonsProps {
  stoppage: MatchEvent;
  onSelect: (lengthMs: number) => void;
}

export function StoppageLengthButtons({
  stoppage,
  onSelect,
}: StoppageLengthButtonsProps): ReactNode {
  const ageMin = useClockTick(nowMs =>
    Math.floor((nowMs - stoppage.at) / MINUTE_MS),
  );
  return (
    <View style={layout.buttonRow}>
      {COMMON_LENGTHS_MIN.map(lengthMin => (
        <Button
          key={lengthMin}
          label={`${lengthMin} min`}
          tone="primary"
          isWrite
          isDisabled={lengthMin > ageMin}
          onPress={() => onSelect(lengthMin * MINUTE_MS)}
          style={styles.button}
          testID={`stoppage-length-${lengthMin}`}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ button: { flex: 1, paddingHorizontal: 0 } });
