import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { RulesInput } from '@domain/format/rulesInput';
import { RULE_RANGES } from '@domain/format/rulesSchema';
import type { NumericRuleName } from '@domain/format/rulesSchema';
import type { Choice } from '@ui/shared/forms/ChoiceGroup';
import { FieldLabel } from '@ui/shared/forms/FieldLabel';
import { FormRow } from '@ui/shared/forms/FormRow';
import { SegmentedControl } from '@ui/shared/forms/SegmentedControl';
import { useRuleStatus } from '../hooks/useRuleStatus';

function listRangeChoices(name: NumericRuleName): Choice<number>[] {
  const { min, max } = RULE_RANGES[name];
  return Array.from({ length: max - min + 1 }, (_, index) => ({
    value: min + index,
    label: String(min + index),
  }));
}

const CHOICES = {
  periodCount: listRangeChoices('periodCount'),
  extraTimePeriodCount: listRangeChoices('extraTimePeriodCount'),
  shootoutKickCount: listRangeChoices('shootoutKickCount'),
  clockDisplay: [
    { value: 'period', label: 'Period' },
    { value: 'match', label: 'Match' },
    { value: 'countdown', label: 'Countdown' },
  ],
} satisfies { [Name in keyof RulesInput]?: Choice<RulesInput[Name]>[] };

interface RuleChoiceProps {
  name: keyof typeof CHOICES;
  label: string;
  hint?: string;
  testIDPrefix: string;
}

export function RuleChoice({
  name,
  label,
  hint,
  testIDPrefix,
}: RuleChoiceProps): ReactNode {
  const { field } = useController({ name: `rules.${name}` });
  const { isApplicable, lockReason } = useRuleStatus(name);
  const isDisabled = lockReason !== undefined;
  return (
    isApplicable && (
      <FormRow lockReason={lockReason}>
        <FieldLabel label={label} hint={hint} />
        <SegmentedControl<string | number>
          accessibilityLabel={label}
          choices={CHOICES[name].map(choice => ({ ...choice, isDisabled }))}
          value={field.value}
          onChange={field.onChange}
          testIDPrefix={testIDPrefix}
        />
      </FormRow>
    )
  );
}
