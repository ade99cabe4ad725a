import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewProps } from 'react-native';
import { BORDER_WIDTHS, layout, RADII, SPACING } from '../theme';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Surface } from './Surface';
import { ThemedText } from './ThemedText';

interface CardProps extends Omit<ViewProps, 'style'> {
  title?: string;
  icon?: IconName;
}

export function Card({
  title,
  icon,
  children,
  ...props
}: CardProps): ReactNode {
  return (
    <Surface tone="card" style={styles.card} {...props}>
      {title !== undefined && (
        <View style={layout.row}>
          {icon && <Icon name={icon} color="accent" />}
          <ThemedText role="heading" variant="label">
            {title}
          </ThemedText>
        </View>
      )}
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: BORDER_WIDTHS.thin,
  },
});
