import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BORDER_WIDTHS, RADII, SIZES } from '../theme';
import type { ToneName } from '../theme';
import { Surface } from './Surface';

interface BadgeProps {
  tone: ToneName;
  isLarge?: boolean;
  children?: ReactNode;
}

/** A decorative disc, hidden from screen readers. */
export function Badge({ isLarge = false, ...props }: BadgeProps): ReactNode {
  return (
    <Surface
      aria-hidden
      style={[styles.badge, isLarge && styles.large]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  badge: {
    width: SIZES.badge,
    height: SIZES.badge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: BORDER_WIDTHS.thin,
  },
  large: { width: SIZES.largeBadge, height: SIZES.largeBadge },
});
