import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@ui/shared/components/Button';
import type { ButtonProps } from '@ui/shared/components/Button';
import { FieldError } from '@ui/shared/components/FieldError';
import { ThemedText } from '@ui/shared/components/ThemedText';
import { useSheetContext } from '@ui/shared/sheets/SheetContext';
import { SheetStep } from '@ui/shared/sheets/SheetStep';
import type { SheetStepProps } from '@ui/shared/sheets/SheetStep';
import { layout, SIZES } from '@ui/shared/theme';
import { DeleteKey, DigitKeys, PAD_KEY_GUARD } from '../components/DigitKeys';
import type { PadDigits } from '../hooks/usePadDigits';

export interface PadStepProps extends Pick<
  SheetStepProps,
  'title' | 'subtitle' | 'children'
> {
  pad: PadDigits;
  valueText: string;
  errorMessage?: string;
  /** Returns the props of the − key, for -1, and of the + key, for 1. */
  getStepperProps: (
    minuteCount: -1 | 1,
  ) => Partial<ButtonProps> & Pick<ButtonProps, 'onPress'>;
  /** Overrides of the Cancel button, which by default closes the sheet. */
  cancelProps?: Partial<ButtonProps>;
  onSave: () => void;
}

/** A number that is typed on large keys, and takes effect only with Save. */
export function PadStep({
  pad,
  valueText,
  errorMessage,
  getStepperProps,
  cancelProps,
  onSave,
  ...props
}: PadStepProps): ReactNode {
  const { closeSheet } = useSheetContext();

  function renderStepper(minuteCount: -1 | 1): ReactNode {
    return (
      <Button
        {...PAD_KEY_GUARD}
        label={minuteCount < 0 ? '−1' : '+1'}
        accessibilityLabel={`${minuteCount < 0 ? 'Subtract' : 'Add'} one minute`}
        isWrite
        style={styles.stepper}
        testID={`digit-${minuteCount < 0 ? 'minus' : 'plus'}`}
        {...getStepperProps(minuteCount)}
      />
    );
  }

  return (
    <SheetStep
      {...props}
      footer={
        <>
          <FieldError message={errorMessage} />
          <View style={layout.row}>
            {renderStepper(-1)}
            <ThemedText
              aria-live="polite"
              variant={valueText.length > 5 ? 'figure' : 'score'}
              style={[layout.fill, layout.centeredText]}
              testID="digit-value"
            >
              {valueText}
            </ThemedText>
            {renderStepper(1)}
            <DeleteKey onPress={pad.deleteDigit} />
          </View>
          <DigitKeys onDigit={pad.appendDigit} />
          <View style={layout.buttonRow}>
            <Button
              label="Cancel"
              onPress={closeSheet}
              style={layout.fill}
              testID="digit-cancel"
              {...cancelProps}
            />
            <Button
              label="Save"
              tone="primary"
              isWrite
              onPress={onSave}
              style={layout.fill}
              testID="digit-save"
            />
          </View>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ stepper: { width: SIZES.largeBadge } });
