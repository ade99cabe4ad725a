import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FieldError } from '../components/FieldError';
import { TextField } from '../components/TextField';
import { layout } from '../theme';
import { FieldLabel } from './FieldLabel';
import { MAX_LINE_LENGTH, useFormField } from './useFormField';

interface LabelledTextFieldProps {
  name: string;
  label: string;
  hint?: string;
  placeholder: string;
  testID: string;
}

export function LabelledTextField({
  name,
  label,
  hint,
  ...props
}: LabelledTextFieldProps): ReactNode {
  const { value, setValue, errorMessage, containerRef, inputRef } =
    useFormField(name);
  return (
    <View ref={containerRef} collapsable={false} style={layout.stack}>
      <FieldLabel label={label} hint={hint} />
      <TextField
        ref={inputRef}
        accessibilityLabel={label}
        autoCapitalize="words"
        returnKeyType="done"
        maxLength={MAX_LINE_LENGTH}
        value={value}
        onChangeText={setValue}
        hasError={errorMessage !== undefined}
        {...props}
      />
      <FieldError message={errorMessage} />
    </View>
  );
}
