import type { ReactNode } from 'react';
import { layout } from '../theme';
import { Button } from './Button';
import type { ButtonProps } from './Button';

/** Matches a label, or a word of it, that half of a 320 pt row cannot hold. */
const LONG_LABEL = /.{22}|\S{11}/;

interface CheckableButtonProps extends ButtonProps {
  role: 'radio' | 'checkbox';
  isChecked: boolean;
}

/** A grid cell that shows a tick and fills with `tone` while it is checked. */
export function CheckableButton({
  tone = 'primary',
  ...props
}: CheckableButtonProps): ReactNode {
  return (
    <Button
      hasUserText
      icon={props.isChecked ? 'check' : undefined}
      tone={props.isChecked ? tone : 'outlined'}
      style={LONG_LABEL.test(props.label) ? layout.gridRow : layout.gridCell}
      {...props}
    />
  );
}
