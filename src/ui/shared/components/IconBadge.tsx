import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BORDER_WIDTHS, RADII, SIZES } from '../theme';
import type { ToneName } from '../theme';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Surface } from './Surface';

interface IconBadgeProps {
  icon?: IconName;
  tone: ToneName;
}

export function IconBadge({ icon, tone }: IconBadgeProps): ReactNode {
  return (
    <Surface tone={tone} style={styles.badge}>
      {icon && <Icon name={icon} />}
    </Surface>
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
});
