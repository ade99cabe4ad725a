import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { FieldPathByValue } from 'react-hook-form';
import type { RulesInput } from '@domain/format/schema';
import { SwitchRow } from '@ui/shared/forms/SwitchRow';
import type { SwitchRowProps } from '@ui/shared/forms/SwitchRow';

interface RuleSwitchProps extends Omit<SwitchRowProps, 'value' | 'onChange'> {
  name: FieldPathByValue<RulesInput, boolean>;
}

export function RuleSwitch({ name, ...props }: RuleSwitchProps): ReactNode {
  const { field } = useController({ name: `rules.${name}` });
  return <SwitchRow value={field.value} onChange={field.onChange} {...props} />;
}
