import { useLayoutEffect, useRef } from 'react';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { NotifierRoot } from 'react-native-notifier';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Surface } from '@ui/shared/components/Surface';
import { ThemedText } from '@ui/shared/components/ThemedText';
import { SIZES, SPACING } from '@ui/shared/theme';
import type { ToneName } from '@ui/shared/theme';

const TOAST_DURATION_MS = 6000;

export interface ToastMessage {
  title: string;
  description: string;
  tone: ToneName;
}

interface ToastProps {
  /** Each new object is shown, even if its text is unchanged. */
  message: ToastMessage;
  /**
   * With it, the toast overlays the header and times out. Without it, the
   * toast takes layout space and stays until it is unmounted.
   */
  onHidden?: (message: ToastMessage) => void;
}

function ToastContent({ title, description, tone }: ToastMessage): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Surface
      role="alert"
      tone={tone}
      style={[styles.content, { paddingTop: insets.top + SPACING.xs }]}
      testID="toast"
    >
      <ThemedText variant="strong">{title}</ThemedText>
      <ThemedText variant="caption">{description}</ThemedText>
    </Surface>
  );
}

export function Toast({ message, onHidden }: ToastProps): ReactNode {
  const notifierRef = useRef<NotifierRoot>(null);

  useLayoutEffect(() => {
    notifierRef.current?.showNotification({
      Component: ToastContent,
      componentProps: message,
      animationDuration: 150,
      swipeEnabled: false,
      ...(onHidden
        ? { duration: TOAST_DURATION_MS, onHidden: () => onHidden(message) }
        : { duration: 0, hideOnPress: false, containerStyle: styles.inline }),
    });
    AccessibilityInfo.announceForAccessibility(
      `${message.title}. ${message.description}`,
    );
  }, [message, onHidden]);

  return <NotifierRoot ref={notifierRef} omitGlobalMethodsHookup />;
}

const styles = StyleSheet.create({
  inline: { position: 'relative' },
  content: {
    minHeight: SIZES.control,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.xs,
  },
});
