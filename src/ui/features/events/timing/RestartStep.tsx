import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatDuration } from '@domain/duration';
import type { MatchEvent } from '@domain/match/events/MatchEvent';
import { Button } from '@ui/shared/components/Button';
import { FieldError } from '@ui/shared/components/FieldError';
import { ThemedText } from '@ui/shared/components/ThemedText';
import { useClockTick } from '@ui/shared/hooks/useClockTick';
import { ConfirmStep } from '@ui/shared/sheets/ConfirmStep';
import { SheetStep } from '@ui/shared/sheets/SheetStep';
import { layout } from '@ui/shared/theme';
import { useStepCommand } from '../hooks/useStepCommand';
import type { EventStepProps } from '../steps/MatchStep';
import { StoppageLengthButtons } from './StoppageLengthButtons';

const TITLE = 'Has play restarted?';

/** Follows a goal or corner that came long after `event` halted play. */
export function RestartStep({
  match: { nextPeriod },
  event,
}: EventStepProps<MatchEvent>): ReactNode {
  const { showStep, submitCommand, errorMessage } = useStepCommand();
  const age = useClockTick(nowMs => formatDuration(nowMs - event.at));
  const eventId = event.id;

  if (event.type === 'periodEnd' && nextPeriod) {
    return (
      <ConfirmStep
        title={TITLE}
        message={`The break has run for ${age}.`}
        acceptLabel={`${nextPeriod.label} has started`}
        cancelLabel="Still the break"
        onAccept={() =>
          showStep({ kind: 'periodStartTime', period: nextPeriod.period })
        }
      />
    );
  }
  return (
    <SheetStep title={TITLE} subtitle={`The stoppage has run for ${age}`}>
      <FieldError message={errorMessage} />
      <ThemedText>How long was the stoppage?</ThemedText>
      <StoppageLengthButtons
        stoppage={event}
        onSelect={lengthMs =>
          submitCommand({ name: 'setStoppageLength', eventId, lengthMs }, null)
        }
      />
      <View style={layout.buttonRow}>
        <Button
          label="Still stopped"
          onPress={() => showStep(null)}
          style={layout.fill}
          testID="confirm-cancel"
        />
        <Button
          label="Other length"
          onPress={() => showStep({ kind: 'stoppageLength', eventId })}
          style={layout.fill}
          testID="stoppage-length-other"
        />
      </View>
    </SheetStep>
  );
}
