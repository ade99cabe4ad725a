import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BORDER_WIDTHS, RADII, SIZES, SPACING } from '../theme';
import { Tappable } from './Tappable';
import type { TappableProps } from './Tappable';

export interface ButtonFrameProps extends Omit<TappableProps, 'role'> {
  role?: TappableProps['role'];
  size?: Extract<keyof typeof SIZES, 'control' | `${string}Control`>;
}

/** The outline of a button, with its content centred. */
export function ButtonFrame({
  role = 'button',
  tone = 'outlined',
  size = 'playControl',
  style,
  ...props
}: ButtonFrameProps): ReactNode {
  return (
    <Tappable
      role={role}
      tone={tone}
      style={[styles.frame, { minHeight: SIZES[size] }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
    borderWidth: BORDER_WIDTHS.thin,
  },
});
