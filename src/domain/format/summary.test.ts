import { DEFAULT_RULES } from './presets';
import { summarizeFormat } from './summary';

test.each([
  [
    '2 × 30 min · 5 rolling subs · if level: 2 × 10 min golden goal, then penalties',
    {
      halfLengthMin: 30,
      rollingSubs: true,
      tieBreak: 'extraTimeThenPens',
      etHalfMin: 10,
      goldenGoal: true,
    },
  ],
  [
    '2 × 45 min · 5 subs',
    { goldenGoal: true, extraTimeSubstitutionCount: 1, shootoutKickCount: 3 },
  ],
  ['2 × 45 min · 1 sub', { subLimit: 1 }],
  ['2 × 45 min · no subs', { subLimit: 0, rollingSubs: true }],
  [
    '2 × 45 min · unlimited rolling subs',
    { subLimit: null, rollingSubs: true },
  ],
  [
    '2 × 45 min · 5 subs (+1 in extra time) · if level: 2 × 15 min extra time',
    { tieBreak: 'extraTime', extraTimeSubstitutionCount: 1 },
  ],
  [
    '2 × 45 min · 5 subs · if level: 3 penalties each',
    { tieBreak: 'pens', shootoutKickCount: 3 },
  ],
  [
    '2 × 45 min · running clock · 5 subs · 10 min sin bin',
    { clockStopsForStoppage: false, sinBinEnabled: true },
  ],
])('a summary reads "%s"', (expectedSummary, rules) => {
  expect(summarizeFormat({ ...DEFAULT_RULES, ...rules })).toBe(expectedSummary);
});
