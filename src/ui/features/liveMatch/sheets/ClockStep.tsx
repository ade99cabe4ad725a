import type { ReactNode } from 'react';
import { View } from 'react-native';
import { canCorrectClock } from '@domain/match/availableActions';
import { MINUTE_MS } from '@domain/match/clock';
import { Button } from '@ui/shared/components/Button';
import { useClockTick } from '@ui/shared/hooks/useClockTick';
import { MatchClock } from '@ui/shared/match/MatchClock';
import type { MatchStepProps } from '@ui/shared/match/MatchStepProps';
import { SheetStep } from '@ui/shared/sheets/SheetStep';
import { useServices } from '@ui/shared/StoreContext';
import { layout } from '@ui/shared/theme';

const CORRECTIONS = [
  {
    correctionMs: -MINUTE_MS,
    label: '−1 min',
    testID: 'clock-subtract-minute',
  },
  { correctionMs: MINUTE_MS, label: '+1 min', testID: 'clock-add-minute' },
];

export function ClockStep({ match, onClose }: MatchStepProps): ReactNode {
  const { store, clock } = useServices();
  const nowMs = useClockTick();
  return (
    <SheetStep
      title="Correct the clock"
      subtitle="Earlier events and sin bins keep their times."
      footer={
        <Button
          label="Done"
          tone="primary"
          onPress={onClose}
          testID="clock-done"
        />
      }
    >
      <MatchClock match={match} variant="display" style={layout.centeredText} />
      <View style={layout.buttonRow}>
        {CORRECTIONS.map(({ correctionMs, ...props }) => (
          <Button
            key={correctionMs}
            {...props}
            isWrite
            isDisabled={!canCorrectClock(match, correctionMs, nowMs)}
            onPress={() =>
              store.actions.saveEvent({
                type: 'clockCorrection',
                correctionMs,
                at: clock.getNowMs(),
              })
            }
            style={layout.fill}
          />
        ))}
      </View>
    </SheetStep>
  );
}
