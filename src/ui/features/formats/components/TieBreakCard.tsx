import { useContext } from 'react';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { getExtraTimeNoun } from '@domain/format/rulesInput';
import type { RulesInput } from '@domain/format/rulesInput';
import {
  composeTieBreak,
  hasExtraTime,
  hasShootout,
} from '@domain/format/tieBreak';
import { Card } from '@ui/shared/components/Card';
import { SwitchRow } from '@ui/shared/forms/SwitchRow';
import { useRulesSelector } from '../hooks/useRulesSelector';
import { SettingLocksContext } from '../hooks/useRuleStatus';
import { IntegerField } from './IntegerField';
import { RuleChoice } from './RuleChoice';
import { RuleSwitch } from './RuleSwitch';
import { TieBreakChoices } from './TieBreakChoices';

function getExtraTimeUnit(rules: RulesInput): string {
  return rules.extraTimePeriodCount === 1
    ? 'minutes'
    : `min per ${getExtraTimeNoun(rules)}`;
}

function getKickCountHint({ shootoutKickCount }: RulesInput): string {
  return shootoutKickCount === 1
    ? 'Sudden death from the first round.'
    : `${shootoutKickCount} each, then sudden death.`;
}

export function TieBreakCard({ isCustom }: { isCustom: boolean }): ReactNode {
  const locks = useContext(SettingLocksContext);
  const { value: tieBreak, onChange } = useController({
    name: 'rules.tieBreak',
  }).field;
  const extraTimeUnit = useRulesSelector(getExtraTimeUnit);
  const kickCountHint = useRulesSelector(getKickCountHint);
  const withExtraTime = hasExtraTime(tieBreak);
  const withShootout = hasShootout(tieBreak);

  return (
    <Card title="Tie-break" icon="scale-balance">
      {isCustom ? (
        <TieBreakChoices tieBreak={tieBreak} onChange={onChange} />
      ) : (
        <SwitchRow
          label="Extra time"
          lockReason={locks.extraTime}
          value={withExtraTime}
          onChange={isOn => onChange(composeTieBreak(isOn, withShootout))}
          testID="format-extra-time"
        />
      )}
      <IntegerField
        name="etHalfMin"
        label="Extra time"
        unit={extraTimeUnit}
        testID="format-extra-time-length"
      />
      <RuleSwitch
        name="goldenGoal"
        label="Golden goal"
        hint="The first goal in extra time wins."
        testID="format-golden-goal"
      />
      <RuleChoice
        name="extraTimePeriodCount"
        label="Periods of extra time"
        testIDPrefix="format-extra-time-period-count"
      />
      <IntegerField
        name="extraTimeSubstitutionCount"
        label="Extra subs"
        unit="in extra time"
        testID="format-extra-time-subs"
      />
      {!isCustom && (
        <SwitchRow
          label="Penalty shootout"
          lockReason={locks.shootout}
          value={withShootout}
          onChange={isOn => onChange(composeTieBreak(withExtraTime, isOn))}
          testID="format-shootout"
        />
      )}
      <RuleChoice
        name="shootoutKickCount"
        label="Kicks per team"
        hint={kickCountHint}
        testIDPrefix="format-kick-count"
      />
    </Card>
  );
}
