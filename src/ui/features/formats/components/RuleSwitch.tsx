import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { FieldPathByValue } from 'react-hook-form';
import type { RulesInput } from '@domain/format/rulesInput';
import { SwitchRow } from '@ui/shared/forms/SwitchRow';
import type { SwitchRowProps } from '@ui/shared/forms/SwitchRow';
import { useRuleStatus } from '../hooks/useRuleStatus';

interface RuleSwitchProps extends Pick<
  SwitchRowProps,
  'label' | 'hint' | 'testID'
> {
  name: FieldPathByValue<RulesInput, boolean>;
  /** Replaces `hint` while the switch is off. */
  offHint?: string;
}

export function RuleSwitch({
  name,
  hint,
  offHint = hint,
  ...props
}: RuleSwitchProps): ReactNode {
  const { field } = useController({ name: `rules.${name}` });
  const { isApplicable, lockReason } = useRuleStatus(name);
  return (
    isApplicable && (
      <SwitchRow
        hint={field.value ? hint : offHint}
        lockReason={lockReason}
        value={field.value}
        onChange={field.onChange}
        {...props}
      />
    )
  );
}
