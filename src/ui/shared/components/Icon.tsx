import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { memo } from 'react';
import type { ComponentProps, ReactNode } from 'react';
import { ICON_SIZES, useContentColor } from '../theme';
import type { TextColorName } from '../theme';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface IconProps {
  name: IconName;
  size?: keyof typeof ICON_SIZES;
  color?: TextColorName;
}

/** A decorative icon, hidden from screen readers. */
export const Icon = memo(
  ({ name, size = 'md', color = 'primary' }: IconProps): ReactNode => {
    return (
      <MaterialDesignIcons
        aria-hidden
        name={name}
        size={ICON_SIZES[size]}
        color={useContentColor(color).color}
      />
    );
  },
);
