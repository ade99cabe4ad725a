import type { ReactNode } from 'react';
import { MINUTE_MS } from '@domain/duration';
import { isViolation } from '@domain/match/events/MatchChange';
import { readClock } from '@domain/match/timeline/readClock';
import { useClockTick } from '@ui/shared/hooks/useClockTick';
import { useStoreActions } from '@ui/shared/StoreContext';
import { useMatchController } from '../hooks/useMatchController';
import type { StepProps } from '../steps/MatchStep';
import { ClockPad } from './ClockPad';

/** Shows the running clock. −1 and +1 correct it at once, and digits set it. */
export function ClockStep({ match }: StepProps): ReactNode {
  const { previewCommand } = useStoreActions();
  const { showStep, submitCommand } = useMatchController();
  const currentElapsedMs = useClockTick(
    nowMs => readClock(match, nowMs).elapsedMs,
  );
  // The keys move the displayed value, which a countdown reverses.
  const direction =
    match.record.formatSnapshot.clockDisplay === 'countdown' ? -1 : 1;
  return (
    <ClockPad
      title="Set the clock"
      subtitle="Earlier events and sin bins keep their times"
      match={match}
      period={match.currentRun}
      initialMs={currentElapsedMs}
      initialProps={{
        getStepperProps(minuteCount) {
          const command = {
            name: 'correctClock',
            correctionMs: direction * minuteCount * MINUTE_MS,
          } as const;
          return {
            isDisabled: isViolation(previewCommand(command)),
            onPress: () => submitCommand(command, 'unchanged'),
            testID: `clock-${minuteCount < 0 ? 'subtract' : 'add'}-minute`,
          };
        },
        cancelProps: { label: 'Close', testID: 'clock-done' },
        onSave: () => showStep(null),
      }}
      onSave={elapsedMs => submitCommand({ name: 'setClock', elapsedMs }, null)}
    />
  );
}
