import { getPeriodSequence } from './periods';
import { DEFAULT_RULES } from './presets';

function listPeriods(periodCount, extraTimePeriodCount) {
  return getPeriodSequence({
    ...DEFAULT_RULES,
    periodCount,
    halfLengthMin: 10,
    breakMin: 5,
    tieBreak: extraTimePeriodCount ? 'extraTime' : 'pens',
    extraTimePeriodCount: extraTimePeriodCount || 2,
    etHalfMin: 3,
  });
}

test.each([
  [1, 0, 'period', ['P1']],
  [2, 2, 'period', ['1H', '2H', 'ET1', 'ET2']],
  [3, 0, 'period', ['P1', 'P2', 'P3']],
  [4, 1, 'period', ['Q1', 'Q2', 'Q3', 'Q4', 'ET1']],
  [1, 1, 'label', ['Match', 'ET']],
  [2, 2, 'label', ['1H', '2H', 'ET1', 'ET2']],
  [1, 2, 'noun', ['period', 'period', 'period']],
  [2, 1, 'noun', ['half', 'half', 'period']],
  [2, 2, 'noun', ['half', 'half', 'half', 'half']],
  [4, 1, 'noun', ['quarter', 'quarter', 'quarter', 'quarter', 'period']],
  [3, 2, 'offsetMin', [0, 10, 20, 30, 33]],
  [2, 1, 'lengthMin', [10, 10, 3]],
  [2, 1, 'isExtraTime', [false, false, true]],
  [3, 2, 'isDecisive', [false, false, true, false, true]],
  [2, 2, 'breakLabel', ['HT', 'Break', 'ET HT', 'Break']],
  [3, 0, 'breakLabel', ['Break', 'Break', 'Break']],
  [4, 0, 'breakLabel', ['Break', 'HT', 'Break', 'Break']],
  [2, 2, 'breakMin', [5, 0, 0, 0]],
  [3, 0, 'breakMin', [5, 5, 0]],
  [4, 0, 'breakMin', [2, 5, 2, 0]],
])(
  '%i periods and %i of extra time have %s %j',
  (periodCount, extraCount, field, expectedValues) => {
    expect(
      listPeriods(periodCount, extraCount).map(period => period[field]),
    ).toEqual(expectedValues);
  },
);
