import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TextRuleName } from '@domain/format/rulesInput';
import { RULE_RANGES } from '@domain/format/rulesSchema';
import { parseInteger } from '@domain/text';
import { ButtonFrame } from '@ui/shared/components/ButtonFrame';
import { FieldError } from '@ui/shared/components/FieldError';
import { Icon } from '@ui/shared/components/Icon';
import { TextField } from '@ui/shared/components/TextField';
import { FieldLabel } from '@ui/shared/forms/FieldLabel';
import { FormRow } from '@ui/shared/forms/FormRow';
import { useFormField } from '@ui/shared/forms/useFormField';
import { layout, SIZES, SPACING } from '@ui/shared/theme';
import { useRuleStatus } from '../hooks/useRuleStatus';

/** Longer than any mistyped number, and bounds the cost of a stray paste. */
const MAX_TEXT_LENGTH = 12;

interface IntegerFieldProps {
  name: TextRuleName;
  label: string;
  unit: string;
  /** Raises the minimum of the rule's range. */
  lowerBound?: { value: number; reason: string };
  testID: string;
}

/** A number that can be typed, or stepped within its range. */
export function IntegerField({
  name,
  label,
  unit,
  lowerBound,
  testID,
}: IntegerFieldProps): ReactNode {
  const {
    value: text,
    setValue,
    errorMessage,
    containerRef,
    inputRef,
  } = useFormField(`rules.${name}`);
  const { isApplicable, lockReason } = useRuleStatus(name);
  if (!isApplicable) {
    return null;
  }
  const isLocked = lockReason !== undefined;
  const min = lowerBound?.value ?? RULE_RANGES[name].min;
  const { max } = RULE_RANGES[name];
  const value = parseInteger(text);

  function renderStepButton(icon: 'minus' | 'plus', step: number): ReactNode {
    const nextValue = Math.min(
      max,
      value === null ? min : Math.max(min, value + step),
    );
    return (
      <ButtonFrame
        accessibilityLabel={`${step < 0 ? 'Decrease' : 'Increase'} ${label.toLowerCase()}`}
        size="control"
        isDisabled={isLocked || nextValue === value}
        repeatIntervalMs={0}
        onPress={() => setValue(String(nextValue))}
        testID={`${testID}-${icon}`}
      >
        <Icon name={icon} />
      </ButtonFrame>
    );
  }

  return (
    <FormRow
      ref={containerRef}
      lockReason={value === lowerBound?.value ? lowerBound.reason : lockReason}
    >
      <View style={[layout.row, styles.wrap]}>
        <FieldLabel label={label} hint={unit} style={styles.label} />
        <View style={styles.stepper}>
          {renderStepButton('minus', -1)}
          <TextField
            ref={inputRef}
            accessibilityLabel={`${label}, ${unit}`}
            aria-disabled={isLocked}
            readOnly={isLocked}
            inputMode="numeric"
            returnKeyType="done"
            maxLength={MAX_TEXT_LENGTH}
            selectTextOnFocus
            value={text}
            onChangeText={setValue}
            hasError={errorMessage !== undefined}
            style={[styles.input, isLocked && styles.lockedInput]}
            testID={testID}
          />
          {renderStepButton('plus', 1)}
        </View>
      </View>
      <FieldError message={errorMessage} />
    </FormRow>
  );
}

const styles = StyleSheet.create({
  wrap: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  label: { flexGrow: 1, flexShrink: 1 },
  stepper: { flexDirection: 'row', gap: SPACING.xs },
  input: {
    width: SIZES.stepperInput,
    paddingHorizontal: SPACING.xs,
    textAlign: 'center',
    fontWeight: '700',
  },
  lockedInput: { borderStyle: 'dashed' },
});
