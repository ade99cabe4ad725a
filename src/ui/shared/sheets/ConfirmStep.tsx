import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../components/Button';
import { ThemedText } from '../components/ThemedText';
import { layout } from '../theme';
import { useSheetContext } from './SheetContext';
import { SheetStep } from './SheetStep';
import type { SheetStepProps } from './SheetStep';

interface ConfirmStepProps extends Pick<
  SheetStepProps,
  'title' | 'hasUserText' | 'onClose'
> {
  message: ReactNode;
  acceptLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** False if accepting writes nothing, so a failed write need not block it. */
  isWrite?: boolean;
  onAccept: () => void;
  /** By default, it closes the sheet. */
  onCancel?: () => void;
  /** Further answers, shown above the two buttons. */
  children?: ReactNode;
}

export function ConfirmStep({
  message,
  acceptLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isWrite = true,
  onAccept,
  onCancel,
  children,
  ...props
}: ConfirmStepProps): ReactNode {
  const { closeSheet } = useSheetContext();
  return (
    <SheetStep
      {...props}
      footer={
        <View style={layout.buttonRow}>
          <Button
            label={cancelLabel}
            onPress={onCancel ?? closeSheet}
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
      <ThemedText>{message}</ThemedText>
      {children}
    </SheetStep>
  );
}
