import type { FormatRules } from './rulesSchema';
import { hasExtraTime } from './tieBreak';

const PERIODS_BY_NOUN = {
  half: ['1H', '2H'],
  quarter: ['Q1', 'Q2', 'Q3', 'Q4'],
  period: ['P1', 'P2', 'P3'],
} as const;

const EXTRA_TIME_PERIODS = ['ET1', 'ET2'] as const;

export const TIMED_PERIODS = [
  ...Object.values(PERIODS_BY_NOUN).flat(),
  ...EXTRA_TIME_PERIODS,
];

export type TimedPeriod = (typeof TIMED_PERIODS)[number];

export type PeriodNoun = keyof typeof PERIODS_BY_NOUN;

export interface PeriodDefinition {
  period: TimedPeriod;
  /** The name on screen: `2H`, or `Match` and `ET` for a single period. */
  label: string;
  noun: PeriodNoun;
  lengthMin: number;
  /** Match minutes scheduled before this period starts. */
  offsetMin: number;
  isExtraTime: boolean;
  /** True if a team that leads when this period ends wins the match. */
  isDecisive: boolean;
  /** The name of the break after this period. */
  breakLabel: 'HT' | 'ET HT' | 'Break';
  /** The planned length of that break, or 0 if it has none. */
  breakMin: number;
}

export function getPeriodNoun(periodCount: number): PeriodNoun {
  if (periodCount === 2) {
    return 'half';
  }
  return periodCount === 4 ? 'quarter' : 'period';
}

function listRegulationPeriods(rules: FormatRules): PeriodDefinition[] {
  const { periodCount, halfLengthMin } = rules;
  const noun = getPeriodNoun(periodCount);
  return PERIODS_BY_NOUN[noun].slice(0, periodCount).map((period, index) => {
    const isDecisive = index + 1 === periodCount;
    const precedesHalfTime = index + 1 === periodCount / 2;
    const breakMin =
      noun === 'quarter' && !precedesHalfTime
        ? rules.quarterBreakMin
        : rules.breakMin;
    return {
      period,
      label: periodCount === 1 ? 'Match' : period,
      noun,
      lengthMin: halfLengthMin,
      offsetMin: index * halfLengthMin,
      isExtraTime: false,
      isDecisive,
      breakLabel: precedesHalfTime ? 'HT' : 'Break',
      breakMin: isDecisive ? 0 : breakMin,
    };
  });
}

function listExtraTimePeriods(rules: FormatRules): PeriodDefinition[] {
  const { extraTimePeriodCount: periodCount, etHalfMin } = rules;
  return EXTRA_TIME_PERIODS.slice(0, periodCount).map((period, index) => {
    const isDecisive = index + 1 === periodCount;
    return {
      period,
      label: periodCount === 1 ? 'ET' : period,
      noun: periodCount === 2 && rules.periodCount === 2 ? 'half' : 'period',
      lengthMin: etHalfMin,
      offsetMin: rules.periodCount * rules.halfLengthMin + index * etHalfMin,
      isExtraTime: true,
      isDecisive,
      breakLabel: isDecisive ? 'Break' : 'ET HT',
      breakMin: 0,
    };
  });
}

/** Returns every timed period that `rules` can lead to, in playing order. */
export function getPeriodSequence(rules: FormatRules): PeriodDefinition[] {
  const periods = listRegulationPeriods(rules);
  return hasExtraTime(rules.tieBreak)
    ? periods.concat(listExtraTimePeriods(rules))
    : periods;
}
