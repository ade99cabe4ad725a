import type { ReactNode } from 'react';
import { AlertBanner } from '@ui/shared/components/AlertBanner';
import { Card } from '@ui/shared/components/Card';
import { useStoreState } from '@ui/shared/StoreContext';
import { useRulesSelector } from '../hooks/useRulesSelector';
import { IntegerField } from './IntegerField';
import { RuleSwitch } from './RuleSwitch';

export function SinBinCard(): ReactNode {
  const isEnabled = useRulesSelector(rules => rules.sinBinEnabled);
  const lacksExactAlarms = useStoreState(
    state => state.alertStatus.permissions?.exactAlarms === false,
  );
  return (
    <Card title="Sin bin" icon="timer-sand">
      <RuleSwitch
        name="sinBinEnabled"
        label="Use sin bins"
        hint="A player leaves for a set time."
        testID="format-sin-bin"
      />
      <IntegerField
        name="sinBinMin"
        label="Time off"
        unit="minutes"
        testID="format-sin-bin-length"
      />
      <RuleSwitch
        name="sinBinUsesPlayingTime"
        label="Playing time only"
        hint="Pauses the countdown in stoppages and breaks."
        testID="format-sin-bin-playing-time"
      />
      <RuleSwitch
        name="sinBinCountsAsYellow"
        label="Counts as a yellow"
        hint="A second caution of either kind sends the player off."
        testID="format-sin-bin-counts-as-yellow"
      />
      {isEnabled && lacksExactAlarms && (
        <AlertBanner permission="exactAlarms" />
      )}
    </Card>
  );
}
