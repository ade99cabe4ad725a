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
  /** A control at the end of the title row. */
  action?: ReactNode;
}

export function Card({
  title,
  icon,
  action,
  children,
  ...props
}: CardProps): ReactNode {
  return (
    <Surface tone="card" style={styles.card} {...props}>
      {title !== undefined && (
        <View style={layout.row}>
          {icon && <Icon name={icon} color="accent" />}
          <ThemedText role="heading" variant="label" style={layout.fill}>
            {title}
          </ThemedText>
          {action}
        </View>
      )}
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: BORDER_WIDTHS.thin,
  },
});
