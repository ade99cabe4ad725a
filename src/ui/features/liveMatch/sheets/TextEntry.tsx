import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TextInputProps } from 'react-native';
import { Button } from '@ui/shared/components/Button';
import { FieldError } from '@ui/shared/components/FieldError';
import { TextField } from '@ui/shared/components/TextField';
import { layout, SIZES } from '@ui/shared/theme';

interface TextEntryProps extends TextInputProps {
  placeholder: string;
  errorMessage?: string;
  submitLabel: string;
  onSubmit: () => void;
  /** Gives the test IDs `<prefix>-input` and `<prefix>-save`. */
  testIDPrefix: string;
}

/** A text field with its submit button and error, for the footer of a step. */
export function TextEntry({
  errorMessage,
  submitLabel,
  onSubmit,
  testIDPrefix,
  ...props
}: TextEntryProps): ReactNode {
  return (
    <>
      <FieldError message={errorMessage} />
      <View style={layout.buttonRow}>
        <TextField
          {...props}
          accessibilityLabel={props.placeholder}
          hasError={errorMessage !== undefined}
          returnKeyType="done"
          onSubmitEditing={onSubmit}
          style={layout.fill}
          testID={`${testIDPrefix}-input`}
        />
        <Button
          label={submitLabel}
          tone="primary"
          isWrite
          onPress={onSubmit}
          style={styles.submit}
          testID={`${testIDPrefix}-save`}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ submit: { minWidth: SIZES.tallControl } });
