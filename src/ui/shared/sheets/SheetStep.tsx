import { useEffect, useLayoutEffect, useRef } from 'react';
import type { ReactNode } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '../components/IconButton';
import { ThemedText } from '../components/ThemedText';
import { layout, SPACING } from '../theme';
import { useSheetContext } from './SheetContext';

export interface SheetStepProps {
  title: string;
  /** Sets `title` in the system font, which covers every script. */
  hasUserText?: boolean;
  subtitle?: ReactNode;
  /** Replaces closing, from the close button, the backdrop and Back. */
  onClose?: () => void;
  /** Stays visible while `children` scroll. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function SheetStep({
  title,
  hasUserText = false,
  subtitle,
  onClose,
  footer,
  children,
}: SheetStepProps): ReactNode {
  const { closeSheet, closeHandlerRef } = useSheetContext();
  const handleClose = onClose ?? closeSheet;
  const headingRef = useRef<View>(null);
  useLayoutEffect(() => {
    closeHandlerRef.current = handleClose;
  });
  useEffect(() => {
    if (headingRef.current) {
      // react-native-web does not implement this method.
      AccessibilityInfo.sendAccessibilityEvent?.(headingRef.current, 'focus');
    }
  }, [title]);

  return (
    <View style={[layout.shrink, layout.stack]}>
      <View style={styles.header}>
        <View ref={headingRef} accessible style={styles.heading}>
          <ThemedText
            role="heading"
            variant={hasUserText ? 'heading' : 'title'}
          >
            {title}
          </ThemedText>
          {subtitle !== undefined && (
            <ThemedText variant="caption" color="secondary">
              {subtitle}
            </ThemedText>
          )}
        </View>
        <IconButton
          icon="close"
          size="playControl"
          accessibilityLabel="Close"
          onPress={handleClose}
          testID="sheet-close"
        />
      </View>

      {children && (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={layout.stack}
        >
          {children}
        </ScrollView>
      )}

      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', marginRight: -SPACING.md },
  heading: { flex: 1, justifyContent: 'center', paddingTop: SPACING.sm },
});
