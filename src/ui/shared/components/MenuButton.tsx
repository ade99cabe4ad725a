import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { layout, SPACING } from '../theme';
import type { ButtonProps } from './Button';
import { ButtonFrame } from './ButtonFrame';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { ThemedText } from './ThemedText';

interface MenuButtonProps extends Omit<ButtonProps, 'hasUserText' | 'style'> {
  icon: IconName;
  trailingIcon?: IconName;
}

/** A full-width row that leads somewhere: an icon, a label and a chevron. */
export function MenuButton({
  label,
  icon,
  trailingIcon = 'chevron-right',
  ...props
}: MenuButtonProps): ReactNode {
  return (
    <ButtonFrame accessibilityLabel={label} style={styles.row} {...props}>
      <Icon name={icon} />
      <ThemedText variant="strong" style={[layout.fill, layout.shrink]}>
        {label}
      </ThemedText>
      <Icon name={trailingIcon} />
    </ButtonFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingLeft: SPACING.md },
});
