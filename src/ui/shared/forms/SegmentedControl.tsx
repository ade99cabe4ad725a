import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ButtonFrame } from '../components/ButtonFrame';
import { Icon } from '../components/Icon';
import { ThemedText } from '../components/ThemedText';
import { SPACING } from '../theme';
import type { ChoiceGroupProps } from './ChoiceGroup';

/** The width of the tick, in characters of a label. */
const TICK_CHARACTER_COUNT = 1;

/** One row of short choices, of which exactly one is selected. */
export function SegmentedControl<Value extends string | number>({
  accessibilityLabel,
  choices,
  value: selectedValue,
  onChange,
  testIDPrefix,
}: ChoiceGroupProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.row}>
      {choices.map(({ value, label, isDisabled }) => (
        <ButtonFrame
          key={value}
          role="radio"
          accessibilityLabel={`${accessibilityLabel}: ${label}`}
          tone={value === selectedValue ? 'primary' : 'outlined'}
          size="control"
          isChecked={value === selectedValue}
          isDisabled={isDisabled}
          onPress={() => onChange(value)}
          style={[
            styles.segment,
            { flex: label.length + TICK_CHARACTER_COUNT },
          ]}
          testID={`${testIDPrefix}-${value}`}
        >
          {value === selectedValue && <Icon name="check" size="sm" />}
          <ThemedText variant="largeActionLabel">{label}</ThemedText>
        </ButtonFrame>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  segment: { flexDirection: 'row', paddingHorizontal: 0 },
});
