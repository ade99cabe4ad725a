import { useState } from 'react';
import type { ReactNode } from 'react';
import { formatClock, MINUTE_MS, SECOND_MS } from '@domain/duration';
import { MAX_CLOCK_MS } from '@domain/match/timeline/clockDisplay';
import { CheckableButton } from '@ui/shared/components/CheckableButton';
import { usePadDigits } from '../hooks/usePadDigits';
import { PadStep } from '../steps/PadStep';
import type { PadStepProps } from '../steps/PadStep';

export interface DurationPadProps extends Pick<
  PadStepProps,
  'title' | 'subtitle'
> {
  /** Shown until the user changes it. */
  initialMs: number;
  /** Offers a negative value, which a countdown shows as `+0:30`. */
  isSigned?: boolean;
  /** Overrides that apply until the user changes the value. */
  initialProps?: Partial<
    Pick<PadStepProps, 'getStepperProps' | 'cancelProps' | 'onSave'>
  >;
  /** Returns a message if `valueMs` is refused. */
  onSave: (valueMs: number) => string | undefined;
}

function convertToDigits(valueMs: number): string {
  // A match clock adds the earlier periods to the longest elapsed time.
  return formatClock(Math.min(Math.abs(valueMs), 3 * MAX_CLOCK_MS)).replace(
    ':',
    '',
  );
}

/** A pad for `mm:ss`, which fills from the right: 7, 0, 0 is 07:00. */
export function DurationPad({
  initialMs,
  isSigned = false,
  initialProps,
  onSave,
  ...props
}: DurationPadProps): ReactNode {
  const pad = usePadDigits(convertToDigits(initialMs), 5);
  const isInitiallyNegative = initialMs < 0;
  const [isNegative, setIsNegative] = useState(isInitiallyNegative);
  // Like the digits, the sign follows a running clock only until the first edit.
  if (!pad.isEdited && isNegative !== isInitiallyNegative) {
    setIsNegative(isInitiallyNegative);
  }
  const [errorMessage, setErrorMessage] = useState<string>();
  const digits = pad.digits.padStart(4, '0');
  const [minutes, seconds] = [digits.slice(0, -2), digits.slice(-2)];
  const magnitudeMs = Number(minutes) * MINUTE_MS + Number(seconds) * SECOND_MS;

  function saveValue(): void {
    setErrorMessage(
      Number(seconds) < 60
        ? onSave(isNegative ? -magnitudeMs : magnitudeMs)
        : 'Seconds go up to 59. Type the minutes, then two digits of seconds.',
    );
  }

  function toggleSign(): void {
    setIsNegative(!isNegative);
    pad.replaceDigits(pad.digits);
  }

  return (
    <PadStep
      {...props}
      pad={pad}
      valueText={`${isNegative ? '+' : ''}${minutes}:${seconds}`}
      errorMessage={errorMessage}
      getStepperProps={minuteCount => ({
        onPress: () =>
          pad.replaceDigits(
            convertToDigits(Math.max(0, magnitudeMs + minuteCount * MINUTE_MS)),
          ),
      })}
      onSave={saveValue}
      {...(!pad.isEdited && initialProps)}
    >
      {isSigned && (
        <CheckableButton
          role="checkbox"
          label="Past zero"
          isChecked={isNegative}
          onPress={toggleSign}
          style={null}
          testID="digit-sign"
        />
      )}
    </PadStep>
  );
}
