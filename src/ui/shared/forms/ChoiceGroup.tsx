import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CheckableButton } from '../components/CheckableButton';
import { layout } from '../theme';

export interface Choice<Value> {
  value: Value;
  label: string;
  isDisabled?: boolean;
}

export interface ChoiceGroupProps<Value> {
  accessibilityLabel: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Gives each choice the test ID `<prefix>-<value>`. */
  testIDPrefix: string;
}

/** Chips of which exactly one is selected. */
export function ChoiceGroup<Value extends string | number>({
  accessibilityLabel,
  choices,
  value: selectedValue,
  onChange,
  testIDPrefix,
}: ChoiceGroupProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={layout.grid}>
      {choices.map(({ value, label, isDisabled }) => (
        <CheckableButton
          key={value}
          role="radio"
          label={label}
          size="control"
          isChecked={value === selectedValue}
          isDisabled={isDisabled}
          onPress={() => onChange(value)}
          testID={`${testIDPrefix}-${value}`}
        />
      ))}
    </View>
  );
}
