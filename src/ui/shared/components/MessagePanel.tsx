import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { layout, SPACING } from '../theme';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { ThemedText } from './ThemedText';

interface MessagePanelProps {
  icon: IconName;
  title: string;
  message: string;
}

/** Fills a screen that has nothing else to show. */
export function MessagePanel({
  icon,
  title,
  message,
}: MessagePanelProps): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.panel}>
      <Icon name={icon} size="xl" color="accent" />
      <ThemedText role="heading" variant="title" style={layout.centeredText}>
        {title}
      </ThemedText>
      <ThemedText color="secondary" style={layout.centeredText}>
        {message}
      </ThemedText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
});
