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
  [
    '4 × 12 min · 5 rolling subs · if level: 5 min golden goal, then 3 penalties each',
    {
      periodCount: 4,
      halfLengthMin: 12,
      rollingSubs: true,
      tieBreak: 'extraTimeThenPens',
      extraTimePeriodCount: 1,
      etHalfMin: 5,
      goldenGoal: true,
      shootoutKickCount: 3,
    },
  ],
  [
    '1 × 45 min · countdown · 5 subs in 1 window · if level: sudden-death penalties',
    {
      periodCount: 1,
      clockDisplay: 'countdown',
      substitutionWindowLimit: 1,
      tieBreak: 'pens',
      shootoutKickCount: 1,
    },
  ],
  [
    '2 × 45 min · match clock · unlimited subs in 3 windows · if level: 2 × 15 min extra time',
    {
      clockDisplay: 'match',
      subLimit: null,
      substitutionWindowLimit: 3,
      tieBreak: 'extraTime',
      extraTimeSubstitutionCount: 1,
    },
  ],
  [
    '2 × 45 min · 5 subs · 10 min sin bin in playing time, counts as a yellow',
    {
      sinBinEnabled: true,
      sinBinUsesPlayingTime: true,
      sinBinCountsAsYellow: true,
    },
  ],
])('a summary reads "%s"', (expectedSummary, rules) => {
  expect(summarizeFormat({ ...DEFAULT_RULES, ...rules })).toBe(expectedSummary);
});
