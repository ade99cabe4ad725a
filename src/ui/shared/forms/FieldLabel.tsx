import { memo } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { ThemedText } from '../components/ThemedText';

interface FieldLabelProps {
  label: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

export const FieldLabel = memo(
  ({ label, hint, style }: FieldLabelProps): ReactNode => (
    <View style={style}>
      <ThemedText variant="strong">{label}</ThemedText>
      {hint !== undefined && (
        <ThemedText variant="caption" color="secondary">
          {hint}
        </ThemedText>
      )}
    </View>
  ),
);
