import type { ReactNode } from 'react';
import { SECOND_MS } from '@domain/duration';
import type { PeriodDefinition } from '@domain/format/periods';
import {
  convertToDisplayMs,
  convertToElapsedMs,
} from '@domain/match/timeline/clockDisplay';
import type { MatchState } from '@domain/match/types';
import { DurationPad } from './DurationPad';
import type { DurationPadProps } from './DurationPad';

interface ClockPadProps extends Omit<DurationPadProps, 'isSigned'> {
  match: MatchState;
  period: PeriodDefinition;
}

/** Takes and returns elapsed time, which is typed as the format displays it. */
export function ClockPad({
  match,
  period,
  initialMs,
  onSave,
  ...props
}: ClockPadProps): ReactNode {
  const rules = match.record.formatSnapshot;
  return (
    <DurationPad
      {...props}
      initialMs={convertToDisplayMs(
        rules,
        period,
        initialMs - (initialMs % SECOND_MS),
      )}
      isSigned={rules.clockDisplay === 'countdown'}
      onSave={displayMs => onSave(convertToElapsedMs(rules, period, displayMs))}
    />
  );
}
