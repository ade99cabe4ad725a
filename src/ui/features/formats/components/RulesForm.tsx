import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { rulesSchema } from '@domain/format/schema';
import type { RulesInput } from '@domain/format/schema';
import { summarizeFormat } from '@domain/format/summary';
import { Card } from '@ui/shared/components/Card';
import { ThemedText } from '@ui/shared/components/ThemedText';
import { AlertBanner } from '@ui/shared/match/AlertBanner';
import { useStoreState } from '@ui/shared/StoreContext';
import { layout } from '@ui/shared/theme';
import { IntegerField } from './IntegerField';
import { RuleSwitch } from './RuleSwitch';
import { TieBreakCard } from './TieBreakCard';

interface RulesFormProps {
  /** False hides the half length and substitution rules. */
  isCustom: boolean;
}

/** Edits the `rules` field of the enclosing form. */
export function RulesForm({ isCustom }: RulesFormProps): ReactNode {
  const rules = useWatch<{ rules: RulesInput }, 'rules'>({ name: 'rules' });
  const validRules = rulesSchema.safeParse(rules).data;
  const lacksExactAlarms = useStoreState(
    state => state.alertStatus.permissions?.exactAlarms === false,
  );

  return (
    <>
      <Card title="Time" icon="timer-outline">
        {isCustom && (
          <IntegerField
            name="halfLengthMin"
            label="Half length"
            unit="minutes"
            testID="format-half-length"
          />
        )}
        <RuleSwitch
          name="clockStopsForStoppage"
          label="Stop clock for stoppages"
          hint={
            rules.clockStopsForStoppage
              ? 'The clock holds, so there is no time to add.'
              : 'The clock runs on and shows the time to add.'
          }
          testID="format-clock-stops"
        />
      </Card>
      {isCustom && (
        <Card title="Substitutions" icon="swap-horizontal">
          <RuleSwitch
            name="hasUnlimitedSubs"
            label="Unlimited"
            testID="format-unlimited-subs"
          />
          {!rules.hasUnlimitedSubs && (
            <IntegerField
              name="subLimit"
              label="Limit"
              unit="per team"
              testID="format-sub-limit"
            />
          )}
          <RuleSwitch
            name="rollingSubs"
            label="Rolling subs"
            hint="A replaced player can come back on."
            testID="format-rolling-subs"
          />
        </Card>
      )}
      <TieBreakCard rules={rules} isCustom={isCustom} />
      <Card title="Sin bin" icon="timer-sand">
        <RuleSwitch
          name="sinBinEnabled"
          label="Use sin bins"
          hint="The countdown runs through stoppages and half time."
          testID="format-sin-bin"
        />
        {rules.sinBinEnabled && (
          <>
            <IntegerField
              name="sinBinMin"
              label="Time off"
              unit="minutes"
              testID="format-sin-bin-length"
            />
            {lacksExactAlarms && <AlertBanner permission="exactAlarms" />}
          </>
        )}
      </Card>
      {validRules && (
        <ThemedText
          variant="strong"
          color="accent"
          style={layout.centeredText}
          testID="format-summary"
        >
          {summarizeFormat(validRules)}
        </ThemedText>
      )}
    </>
  );
}
