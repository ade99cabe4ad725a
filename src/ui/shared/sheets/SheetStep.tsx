import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '../components/IconButton';
import { ThemedText } from '../components/ThemedText';
import { layout, SIZES, SPACING } from '../theme';

interface SheetStepProps {
  title: string;
  subtitle?: string;
  /** Adds a close button, for a step that has no button of its own to leave. */
  onClose?: () => void;
  /** Stays visible while `children` scroll. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function SheetStep({
  title,
  subtitle,
  onClose,
  footer,
  children,
}: SheetStepProps): ReactNode {
  return (
    <View style={[layout.shrink, layout.stack]}>
      <View style={layout.row}>
        <View style={styles.heading}>
          <ThemedText role="heading" variant="heading">
            {title}
          </ThemedText>
          {subtitle !== undefined && (
            <ThemedText color="secondary">{subtitle}</ThemedText>
          )}
        </View>
        {onClose && (
          <IconButton
            icon="close"
            size="playControl"
            accessibilityLabel="Close"
            onPress={onClose}
            testID="sheet-close"
          />
        )}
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
  heading: {
    flex: 1,
    minHeight: SIZES.control,
    justifyContent: 'center',
    paddingTop: SPACING.sm,
  },
});
