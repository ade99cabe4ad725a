import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { RulesInput } from '@domain/format/schema';
import {
  composeTieBreak,
  hasExtraTime,
  hasShootout,
} from '@domain/format/tieBreak';
import { SHOOTOUT_KICK_COUNTS } from '@domain/format/types';
import type { TieBreak } from '@domain/format/types';
import { Card } from '@ui/shared/components/Card';
import { ThemedText } from '@ui/shared/components/ThemedText';
import { ChoiceGroup } from '@ui/shared/forms/ChoiceGroup';
import { SwitchRow } from '@ui/shared/forms/SwitchRow';
import { IntegerField } from './IntegerField';
import { RuleSwitch } from './RuleSwitch';

const TIE_BREAK_CHOICES: { value: TieBreak; label: string }[] = [
  { value: 'none', label: 'None (draw)' },
  { value: 'extraTime', label: 'Extra time' },
  { value: 'pens', label: 'Shootout' },
  { value: 'extraTimeThenPens', label: 'Extra time + shootout' },
];

const KICK_COUNT_CHOICES = SHOOTOUT_KICK_COUNTS.map(value => ({
  value,
  label: `${value} each`,
}));

interface TieBreakCardProps {
  rules: RulesInput;
  isCustom: boolean;
}

export function TieBreakCard({
  rules,
  isCustom,
}: TieBreakCardProps): ReactNode {
  const setTieBreak = useController({ name: 'rules.tieBreak' }).field.onChange;
  const setKickCount = useController({ name: 'rules.shootoutKickCount' }).field
    .onChange;
  const withExtraTime = hasExtraTime(rules.tieBreak);
  const withShootout = hasShootout(rules.tieBreak);

  return (
    <Card title="Tie-break" icon="scale-balance">
      {isCustom ? (
        <ChoiceGroup
          accessibilityLabel="Tie-break"
          choices={TIE_BREAK_CHOICES}
          value={rules.tieBreak}
          onChange={setTieBreak}
          testIDPrefix="format-tie-break"
        />
      ) : (
        <SwitchRow
          label="Extra time"
          value={withExtraTime}
          onChange={isOn => setTieBreak(composeTieBreak(isOn, withShootout))}
          testID="format-extra-time"
        />
      )}
      {withExtraTime && (
        <>
          <IntegerField
            name="etHalfMin"
            label="Extra time"
            unit="minutes a half"
            testID="format-extra-time-length"
          />
          {!rules.hasUnlimitedSubs && (
            <IntegerField
              name="extraTimeSubstitutionCount"
              label="Extra subs"
              unit="in extra time"
              testID="format-extra-time-subs"
            />
          )}
          <RuleSwitch
            name="goldenGoal"
            label="Golden goal"
            hint="The first goal in extra time wins."
            testID="format-golden-goal"
          />
        </>
      )}
      {!isCustom && (
        <SwitchRow
          label="Penalty shootout"
          value={withShootout}
          onChange={isOn => setTieBreak(composeTieBreak(withExtraTime, isOn))}
          testID="format-shootout"
        />
      )}
      {withShootout && (
        <>
          <ThemedText variant="strong">Kicks before sudden death</ThemedText>
          <ChoiceGroup
            accessibilityLabel="Kicks before sudden death"
            choices={KICK_COUNT_CHOICES}
            value={rules.shootoutKickCount}
            onChange={setKickCount}
            testIDPrefix="format-kick-count"
          />
        </>
      )}
    </Card>
  );
}
