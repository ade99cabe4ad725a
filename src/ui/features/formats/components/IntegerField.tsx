import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { INTEGER_FIELDS, parseInteger } from '@domain/format/schema';
import type { IntegerFieldName } from '@domain/format/schema';
import { ButtonFrame } from '@ui/shared/components/ButtonFrame';
import { FieldError } from '@ui/shared/components/FieldError';
import { Icon } from '@ui/shared/components/Icon';
import { TextField } from '@ui/shared/components/TextField';
import { ThemedText } from '@ui/shared/components/ThemedText';
import { useTextField } from '@ui/shared/forms/useTextField';
import { layout, SIZES, SPACING } from '@ui/shared/theme';

interface IntegerFieldProps {
  name: IntegerFieldName;
  label: string;
  unit: string;
  testID: string;
}

/** A number that can be typed, or stepped within its range. */
export function IntegerField({
  name,
  label,
  unit,
  testID,
}: IntegerFieldProps): ReactNode {
  const { containerRef, inputProps, errorMessage } = useTextField(
    `rules.${name}`,
  );
  const { min, max } = INTEGER_FIELDS[name];
  const value = parseInteger(inputProps.value);

  function renderStepButton(icon: 'minus' | 'plus', step: number): ReactNode {
    const nextValue =
      value === null ? min : Math.min(max, Math.max(min, value + step));
    return (
      <ButtonFrame
        accessibilityLabel={`${step < 0 ? 'Decrease' : 'Increase'} ${label.toLowerCase()}`}
        size="control"
        isDisabled={nextValue === value}
        onPress={() => inputProps.onChangeText(String(nextValue))}
        testID={`${testID}-${icon}`}
      >
        <Icon name={icon} />
      </ButtonFrame>
    );
  }

  return (
    <View ref={containerRef} collapsable={false} style={layout.stack}>
      <View style={[layout.row, styles.wrap]}>
        <View style={styles.label}>
          <ThemedText variant="strong">{label}</ThemedText>
          <ThemedText variant="caption" color="secondary">
            {unit}
          </ThemedText>
        </View>
        <View style={layout.buttonRow}>
          {renderStepButton('minus', -1)}
          <TextField
            {...inputProps}
            accessibilityLabel={`${label}, ${unit}`}
            inputMode="numeric"
            returnKeyType="done"
            selectTextOnFocus
            style={styles.input}
            testID={testID}
          />
          {renderStepButton('plus', 1)}
        </View>
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  wrap: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  label: { flexGrow: 1, flexShrink: 1 },
  input: {
    width: SIZES.control,
    paddingHorizontal: SPACING.xs,
    textAlign: 'center',
    fontWeight: '700',
  },
});
