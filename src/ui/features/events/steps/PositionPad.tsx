import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { EventPosition, TeamEvent } from '@domain/match/events/MatchEvent';
import { joinParts } from '@domain/match/report/eventText';
import {
  getLastMinute,
  listMinutePositions,
  listUntimedPositions,
} from '@domain/match/timeline/positionChoices';
import {
  getMinuteLabel,
  getPeriodLabel,
} from '@domain/match/timeline/positionLabels';
import type { MatchState } from '@domain/match/types';
import { Button } from '@ui/shared/components/Button';
import { useClockTick } from '@ui/shared/hooks/useClockTick';
import { SheetStep } from '@ui/shared/sheets/SheetStep';
import { useServices } from '@ui/shared/StoreContext';
import { layout } from '@ui/shared/theme';
import { usePadDigits } from '../hooks/usePadDigits';
import { PadStep } from './PadStep';

interface PositionPadProps {
  match: MatchState;
  type: TeamEvent['type'];
  initialPosition: EventPosition;
  /** Returns a message if `position` is refused. */
  onSelect: (position: EventPosition) => string | undefined;
  onCancel: () => void;
}

/** Returns `56' · 2H`, or `HT` for a position without a minute. */
export function describePosition(
  match: MatchState,
  position: EventPosition,
): string {
  const minuteLabel = getMinuteLabel(match, position);
  return joinParts(
    minuteLabel && `${minuteLabel}'`,
    getPeriodLabel(match, position),
  );
}

/** Asks for a minute or a break, and which period if a minute has two readings. */
export function PositionPad({
  match,
  type,
  initialPosition,
  onSelect,
  onCancel,
}: PositionPadProps): ReactNode {
  const { store } = useServices();
  const pad = usePadDigits(String(initialPosition.matchMinute), 3);
  const [readings, setReadings] = useState<EventPosition[]>([]);
  const [errorMessage, setErrorMessage] = useState<string>();
  const lastMinute = useClockTick(nowMs =>
    Math.max(...match.periodRuns.map(run => getLastMinute(match, run, nowMs))),
  );
  const minute = Number(pad.digits);

  function selectPosition(position: EventPosition): void {
    setReadings([]);
    setErrorMessage(onSelect(position));
  }

  function saveMinute(): void {
    const positions = pad.isEdited
      ? listMinutePositions(match, minute, store.getNowMs())
      : [initialPosition];
    if (!positions[0]) {
      setErrorMessage(`Enter a minute from 1 to ${lastMinute}.`);
    } else if (positions.length > 1) {
      setReadings(positions);
    } else {
      selectPosition(positions[0]);
    }
  }

  function renderPositions(positions: EventPosition[]): ReactNode {
    return (
      positions.length > 0 && (
        <View style={layout.grid}>
          {positions.map(position => {
            const label = describePosition(match, position);
            const key = `${position.period}${position.isInBreak ? '-break' : ''}`;
            return (
              <Button
                key={key}
                label={label === 'Break' ? `After ${position.period}` : label}
                isWrite
                onPress={() => selectPosition(position)}
                style={layout.gridCell}
                testID={`position-${key}`}
              />
            );
          })}
        </View>
      )
    );
  }

  return readings.length > 1 ? (
    <SheetStep
      title="Which period?"
      subtitle={`More than one has a minute ${minute}`}
    >
      {renderPositions(readings)}
    </SheetStep>
  ) : (
    <PadStep
      title="Which minute?"
      subtitle={`From 1 to ${lastMinute}`}
      pad={pad}
      valueText={`${pad.digits}'`}
      errorMessage={errorMessage}
      getStepperProps={minuteCount => ({
        onPress: () =>
          pad.replaceDigits(
            String(Math.min(lastMinute, Math.max(1, minute + minuteCount))),
          ),
      })}
      cancelProps={{ onPress: onCancel }}
      onSave={saveMinute}
    >
      {renderPositions(listUntimedPositions(match, type))}
    </PadStep>
  );
}
