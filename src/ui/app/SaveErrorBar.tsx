import { useMemo } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { isDiskFullError } from '@data/db/errors';
import type { FailedWrite } from '@data/store/types';
import { Button } from '@ui/shared/components/Button';
import { Surface } from '@ui/shared/components/Surface';
import { useStoreActions } from '@ui/shared/StoreContext';
import { defineThemedStyles, layout, SIZES, SPACING } from '@ui/shared/theme';
import { Toast } from './Toast';
import type { ToastMessage } from './Toast';

interface SaveErrorBarProps {
  failedWrite: FailedWrite;
  onDismiss: () => void;
}

/**
 * The buttons are siblings of the toast, because react-native-notifier wraps a
 * toast in one touchable, which would hide them from screen readers.
 */
export function SaveErrorBar({
  failedWrite,
  onDismiss,
}: SaveErrorBarProps): ReactNode {
  const styles = useStyles();
  const { retryFailedWrite } = useStoreActions();
  const message = useMemo<ToastMessage>(
    () => ({
      title: 'Not saved',
      description: isDiskFullError(failedWrite.error)
        ? `${failedWrite.description}. Storage is full. Free some space.`
        : failedWrite.description,
      tone: 'red',
    }),
    [failedWrite],
  );

  return (
    <Surface tone="red" style={styles.bar}>
      <View style={layout.fill}>
        <Toast message={message} />
      </View>
      <SafeAreaView edges={['top']} style={[layout.buttonRow, styles.buttons]}>
        <Button
          label="Dismiss"
          tone="red"
          onPress={onDismiss}
          style={styles.dismiss}
          testID="save-dismiss"
        />
        <Button
          label="Retry"
          onPress={retryFailedWrite}
          style={styles.retry}
          testID="save-retry"
        />
      </SafeAreaView>
    </Surface>
  );
}

const useStyles = defineThemedStyles(({ tones }) => ({
  bar: { flexDirection: 'row', alignItems: 'center' },
  buttons: { paddingVertical: SPACING.xs, paddingRight: SPACING.sm },
  retry: { minWidth: SIZES.tallControl },
  dismiss: { borderColor: tones.red.content?.color },
}));
