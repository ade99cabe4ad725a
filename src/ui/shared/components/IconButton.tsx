import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SIZES } from '../theme';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Tappable } from './Tappable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  size?: 'control' | 'playControl';
  onPress: () => void;
  testID?: string;
}

export function IconButton({
  icon,
  size = 'control',
  ...props
}: IconButtonProps): ReactNode {
  return (
    <Tappable
      role="button"
      style={[styles.button, { width: SIZES[size], height: SIZES[size] }]}
      {...props}
    >
      <Icon name={icon} size="lg" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
