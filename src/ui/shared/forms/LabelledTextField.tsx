import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { TextInputProps } from 'react-native';
import { FieldError } from '../components/FieldError';
import { TextField } from '../components/TextField';
import { ThemedText } from '../components/ThemedText';
import { layout } from '../theme';
import { useTextField } from './useTextField';

interface LabelledTextFieldProps extends TextInputProps {
  name: string;
  label: string;
  hint?: string;
}

export function LabelledTextField({
  name,
  label,
  hint,
  ...props
}: LabelledTextFieldProps): ReactNode {
  const { containerRef, inputProps, errorMessage } = useTextField(name);
  return (
    <View ref={containerRef} collapsable={false} style={layout.stack}>
      <ThemedText variant="strong">{label}</ThemedText>
      <TextField
        autoCapitalize="words"
        {...props}
        {...inputProps}
        accessibilityLabel={label}
      />
      <FieldError message={errorMessage} />
      {hint !== undefined && (
        <ThemedText variant="caption" color="secondary">
          {hint}
        </ThemedText>
      )}
    </View>
  );
}
