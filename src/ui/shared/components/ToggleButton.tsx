import type { ReactNode } from 'react';
import { layout } from '../theme';
import { Button } from './Button';
import type { ButtonProps } from './Button';

interface ToggleButtonProps extends ButtonProps {
  role: 'radio' | 'checkbox';
  isChecked: boolean;
}

/** A button that shows a tick and fills with `tone` while it is checked. */
export function ToggleButton({
  tone = 'primary',
  ...props
}: ToggleButtonProps): ReactNode {
  return (
    <Button
      hasUserText
      icon={props.isChecked ? 'check' : undefined}
      tone={props.isChecked ? tone : 'outlined'}
      style={layout.wideningCell}
      {...props}
    />
  );
}
