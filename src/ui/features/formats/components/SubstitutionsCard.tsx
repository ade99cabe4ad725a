import type { ReactNode } from 'react';
import { getMinimumSubLimitMessage } from '@domain/format/rulesInput';
import { Card } from '@ui/shared/components/Card';
import { IntegerField } from './IntegerField';
import { RuleSwitch } from './RuleSwitch';

export function SubstitutionsCard({
  minSubLimit,
}: {
  minSubLimit: number;
}): ReactNode {
  const lowerBound = {
    value: minSubLimit,
    reason: getMinimumSubLimitMessage(minSubLimit),
  };
  return (
    <Card title="Substitutions" icon="swap-horizontal">
      <RuleSwitch
        name="hasUnlimitedSubs"
        label="Unlimited"
        testID="format-unlimited-subs"
      />
      <IntegerField
        name="subLimit"
        label="Limit"
        unit="per team"
        lowerBound={minSubLimit > 0 ? lowerBound : undefined}
        testID="format-sub-limit"
      />
      <RuleSwitch
        name="rollingSubs"
        label="Rolling subs"
        hint="A replaced player can come back on."
        testID="format-rolling-subs"
      />
      <RuleSwitch
        name="hasWindowLimit"
        label="Substitution windows"
        hint="Limits how often a team stops play for subs. Breaks are free."
        testID="format-sub-windows"
      />
      <IntegerField
        name="substitutionWindowLimit"
        label="Windows"
        unit="per team"
        testID="format-sub-window-limit"
      />
    </Card>
  );
}
