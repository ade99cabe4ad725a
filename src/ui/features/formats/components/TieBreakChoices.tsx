import { useContext } from 'react';
import type { ReactNode } from 'react';
import type { TieBreak } from '@domain/format/rulesSchema';
import { hasExtraTime, hasShootout } from '@domain/format/tieBreak';
import { ChoiceGroup } from '@ui/shared/forms/ChoiceGroup';
import type { Choice } from '@ui/shared/forms/ChoiceGroup';
import { FieldLabel } from '@ui/shared/forms/FieldLabel';
import { FormRow } from '@ui/shared/forms/FormRow';
import { SettingLocksContext } from '../hooks/useRuleStatus';

const CHOICES: Choice<TieBreak>[] = [
  { value: 'none', label: 'None (draw)' },
  { value: 'extraTime', label: 'Extra time' },
  { value: 'pens', label: 'Shootout' },
  { value: 'extraTimeThenPens', label: 'Extra time + shootout' },
];

interface TieBreakChoicesProps {
  tieBreak: TieBreak;
  onChange: (tieBreak: TieBreak) => void;
}

export function TieBreakChoices({
  tieBreak,
  onChange,
}: TieBreakChoicesProps): ReactNode {
  const locks = useContext(SettingLocksContext);

  function changesLockedStage(value: TieBreak): boolean {
    return (
      (locks.extraTime !== undefined &&
        hasExtraTime(value) !== hasExtraTime(tieBreak)) ||
      (locks.shootout !== undefined &&
        hasShootout(value) !== hasShootout(tieBreak))
    );
  }

  return (
    <FormRow lockReason={locks.shootout ?? locks.extraTime}>
      <FieldLabel label="If the score is level" />
      <ChoiceGroup
        accessibilityLabel="Tie-break"
        choices={CHOICES.map(choice => ({
          ...choice,
          isDisabled: changesLockedStage(choice.value),
        }))}
        value={tieBreak}
        onChange={onChange}
        testIDPrefix="format-tie-break"
      />
    </FormRow>
  );
}
