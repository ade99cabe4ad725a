import { useContext } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TextInputProps } from 'react-native';
import { Button } from '@ui/shared/components/Button';
import { FieldError } from '@ui/shared/components/FieldError';
import { TextField } from '@ui/shared/components/TextField';
import { WriteLockContext } from '@ui/shared/StoreContext';
import { layout, SIZES } from '@ui/shared/theme';

interface TextEntryProps extends TextInputProps {
  placeholder: string;
  errorMessage?: string;
  submitLabel: string;
  onSubmit: () => void;
  /** Gives the test IDs `<prefix>-input` and `<prefix>-save`. */
  testIDPrefix: string;
  /** Replaces the submit button. */
  children?: ReactNode;
}

/** A text field with its submit button and error, for the footer of a step. */
export function TextEntry({
  errorMessage,
  submitLabel,
  onSubmit,
  testIDPrefix,
  children,
  ...props
}: TextEntryProps): ReactNode {
  // Retry writes the text that failed, so later typing would be lost.
  const isWriteLocked = useContext(WriteLockContext);
  return (
    <>
      <FieldError
        message={
          isWriteLocked ? 'Tap Retry or Dismiss to carry on.' : errorMessage
        }
      />
      <View style={layout.buttonRow}>
        <TextField
          {...props}
          accessibilityLabel={props.placeholder}
          hasError={errorMessage !== undefined}
          readOnly={isWriteLocked}
          returnKeyType="done"
          onSubmitEditing={onSubmit}
          style={layout.fill}
          testID={`${testIDPrefix}-input`}
        />
        {children || (
          <Button
            label={submitLabel}
            tone="primary"
            isWrite
            onPress={onSubmit}
            style={styles.submit}
            testID={`${testIDPrefix}-save`}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ submit: { minWidth: SIZES.largeControl } });
