import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../components/Button';
import { ThemedText } from '../components/ThemedText';
import { layout, SPACING } from '../theme';
import { SheetStep } from './SheetStep';

interface ConfirmStepProps {
  title: string;
  message: ReactNode;
  acceptLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** False if accepting writes nothing, so a failed write need not block it. */
  isWrite?: boolean;
  onAccept: () => void;
  onCancel: () => void;
  onClose?: () => void;
}

export function ConfirmStep({
  title,
  message,
  acceptLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isWrite = true,
  onAccept,
  onCancel,
  onClose,
}: ConfirmStepProps): ReactNode {
  return (
    <SheetStep
      title={title}
      onClose={onClose}
      footer={
        <View style={layout.buttonRow}>
          <Button
            label={cancelLabel}
            onPress={onCancel}
            style={layout.fill}
            testID="confirm-cancel"
          />
          <Button
            label={acceptLabel}
            tone={isDestructive ? 'red' : 'primary'}
            isWrite={isWrite}
            onPress={onAccept}
            style={layout.fill}
            testID="confirm-accept"
          />
        </View>
      }
    >
      <ThemedText color="secondary" style={styles.message}>
        {message}
      </ThemedText>
    </SheetStep>
  );
}

const styles = StyleSheet.create({ message: { marginBottom: SPACING.md } });
