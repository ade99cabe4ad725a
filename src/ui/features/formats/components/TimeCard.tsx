import type { ReactNode } from 'react';
import { getPeriodNoun } from '@domain/format/periods';
import { getLengthNoun } from '@domain/format/rulesInput';
import { Card } from '@ui/shared/components/Card';
import { useRulesSelector } from '../hooks/useRulesSelector';
import { IntegerField } from './IntegerField';
import { RuleChoice } from './RuleChoice';
import { RuleSwitch } from './RuleSwitch';

const LABELS = {
  match: {
    length: 'Match length',
    periods: 'One period, with no break.',
    break: 'Break',
    breakUnit: 'minutes',
  },
  half: {
    length: 'Half length',
    periods: 'Two halves.',
    break: 'Half time',
    breakUnit: 'minutes',
  },
  period: {
    length: 'Period length',
    periods: 'Three periods.',
    break: 'Each break',
    breakUnit: 'minutes',
  },
  quarter: {
    length: 'Each quarter',
    periods: 'Four quarters.',
    break: 'Main break',
    breakUnit: 'min after Q2',
  },
};

export function TimeCard({
  showsAllRules,
}: {
  showsAllRules: boolean;
}): ReactNode {
  const periodCount = useRulesSelector(rules => rules.periodCount);
  const clockDisplay = useRulesSelector(rules => rules.clockDisplay);
  const labels = LABELS[getLengthNoun(periodCount)];
  const clockHints = {
    period: `Counts up from 00:00 in each ${getPeriodNoun(periodCount)}.`,
    match: 'Counts up through the whole match.',
    countdown: `Counts down to 00:00 in each ${getPeriodNoun(periodCount)}.`,
  };

  return (
    <Card title="Time" icon="timer-outline">
      {showsAllRules && (
        <>
          <IntegerField
            name="halfLengthMin"
            label={labels.length}
            unit="minutes"
            testID="format-half-length"
          />
          <RuleChoice
            name="periodCount"
            label="Periods"
            hint={labels.periods}
            testIDPrefix="format-period-count"
          />
          <IntegerField
            name="breakMin"
            label={labels.break}
            unit={labels.breakUnit}
            testID="format-break-length"
          />
          <IntegerField
            name="quarterBreakMin"
            label="Other breaks"
            unit="minutes"
            testID="format-quarter-break-length"
          />
        </>
      )}
      <RuleSwitch
        name="clockStopsForStoppage"
        label="Stop clock for stoppages"
        hint="The clock holds, so there is no time to add."
        offHint="The clock runs on and shows the time to add."
        testID="format-clock-stops"
      />
      <RuleChoice
        name="clockDisplay"
        label="Clock"
        hint={clockHints[clockDisplay]}
        testIDPrefix="format-clock-display"
      />
    </Card>
  );
}
