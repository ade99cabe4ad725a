import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CheckableButton } from '../components/CheckableButton';
import { layout } from '../theme';

interface ChoiceGroupProps<Value> {
  accessibilityLabel: string;
  choices: readonly { value: Value; label: string }[];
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
      {choices.map(({ value, label }) => (
        <CheckableButton
          key={value}
          role="radio"
          label={label}
          size="control"
          isChecked={value === selectedValue}
          onPress={() => onChange(value)}
          testID={`${testIDPrefix}-${value}`}
        />
      ))}
    </View>
  );
}
