import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../theme';
import { ButtonFrame } from './ButtonFrame';
import type { ButtonFrameProps } from './ButtonFrame';
import { Icon } from './Icon';
import type { IconName } from './Icon';

interface BannerProps extends ButtonFrameProps {
  icon: IconName;
}

/** An amber notice that leads somewhere when tapped. */
export function Banner({
  icon,
  children,
  style,
  ...props
}: BannerProps): ReactNode {
  return (
    <ButtonFrame
      tone="amber"
      size="control"
      style={[layout.row, style]}
      {...props}
    >
      <Icon name={icon} />
      <View style={layout.fill}>{children}</View>
      <Icon name="chevron-right" />
    </ButtonFrame>
  );
}
