import { memo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ButtonFrame } from '@ui/shared/components/ButtonFrame';
import { Icon } from '@ui/shared/components/Icon';
import { ThemedText } from '@ui/shared/components/ThemedText';
import { layout, SIZES } from '@ui/shared/theme';

const DIGIT_ROWS = ['12345', '67890'];

/** Makes the keys one control, which can be pressed again at once. */
export const PAD_KEY_GUARD = { groupId: 'digitPad', repeatIntervalMs: 0 };

export const DigitKeys = memo(
  ({ onDigit }: { onDigit: (digit: string) => void }): ReactNode =>
    DIGIT_ROWS.map(digits => (
      <View key={digits} style={layout.buttonRow}>
        {[...digits].map(digit => (
          <ButtonFrame
            key={digit}
            {...PAD_KEY_GUARD}
            accessibilityLabel={digit}
            isWrite
            onPress={() => onDigit(digit)}
            style={layout.fill}
            testID={`digit-${digit}`}
          >
            <ThemedText variant="figure">{digit}</ThemedText>
          </ButtonFrame>
        ))}
      </View>
    )),
);

export function DeleteKey({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <ButtonFrame
      {...PAD_KEY_GUARD}
      accessibilityLabel="Delete last digit"
      isWrite
      onPress={onPress}
      style={styles.deleteKey}
      testID="digit-delete"
    >
      <Icon name="backspace-outline" />
    </ButtonFrame>
  );
}

const styles = StyleSheet.create({ deleteKey: { width: SIZES.largeBadge } });
