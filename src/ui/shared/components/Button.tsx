import type { ReactNode } from 'react';
import { layout } from '../theme';
import { ButtonFrame } from './ButtonFrame';
import type { ButtonFrameProps } from './ButtonFrame';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { ThemedText } from './ThemedText';

export interface ButtonProps extends Partial<
  Omit<ButtonFrameProps, 'children'>
> {
  label: string;
  icon?: IconName;
  /** Sets `label` in the system font, which covers every script. */
  hasUserText?: boolean;
  onPress: () => void;
}

export function Button({
  label,
  accessibilityLabel = label,
  icon,
  hasUserText = false,
  style,
  ...props
}: ButtonProps): ReactNode {
  return (
    <ButtonFrame
      accessibilityLabel={accessibilityLabel}
      style={[layout.row, style]}
      {...props}
    >
      {icon && <Icon name={icon} />}
      <ThemedText
        variant={hasUserText ? 'strong' : 'label'}
        style={[layout.centeredText, layout.shrink]}
      >
        {label}
      </ThemedText>
    </ButtonFrame>
  );
}
