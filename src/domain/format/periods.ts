import { hasExtraTime } from './tieBreak';
import type { FormatRules } from './types';

export type TimedPeriod = '1H' | '2H' | 'ET1' | 'ET2';

export interface PeriodDefinition {
  period: TimedPeriod;
  lengthMin: number;
  /** Match minutes scheduled before this period starts. */
  offsetMin: number;
  isExtraTime: boolean;
  /** True if a team that leads when this period ends wins the match. */
  isDecisive: boolean;
}

/** Returns every timed period that `rules` can lead to, in playing order. */
export function getPeriodSequence(rules: FormatRules): PeriodDefinition[] {
  const sequence: PeriodDefinition[] = [];
  let offsetMin = 0;

  function appendPeriods(
    periods: TimedPeriod[],
    lengthMin: number,
    isExtraTime: boolean,
  ): void {
    periods.forEach((period, index) => {
      const isDecisive = index === periods.length - 1;
      sequence.push({ period, lengthMin, offsetMin, isExtraTime, isDecisive });
      offsetMin += lengthMin;
    });
  }

  appendPeriods(['1H', '2H'], rules.halfLengthMin, false);
  if (hasExtraTime(rules.tieBreak)) {
    appendPeriods(['ET1', 'ET2'], rules.etHalfMin, true);
  }
  return sequence;
}
