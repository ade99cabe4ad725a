import { playScript } from '@test/matchScript';
import {
  describeEnding,
  describeResult,
  describeScore,
  getFinishedAt,
  getMatchResult,
} from './result';

const EXTRA_TIME = 'endPeriods 2, periodStart';

test.each([
  ['goal away, endPeriods 2', {}, 'Rovers win 1–0', null],
  ['endPeriods 2', { tieBreak: 'none' }, 'Draw, 0–0', null],
  [
    'endPeriods 4',
    { tieBreak: 'extraTime' },
    'Draw, 0–0 after extra time',
    'After extra time',
  ],
  [
    `${EXTRA_TIME}, goal home, endPeriods 2`,
    {},
    'Riverside win 1–0 after extra time',
    'After extra time',
  ],
  [
    `${EXTRA_TIME}, goal home`,
    { goldenGoal: true },
    'Riverside win 1–0 with a golden goal',
    'Won with a golden goal',
  ],
  [
    'endPeriods 4, kicks 01 01 01',
    {},
    'Rovers win 3–0 on penalties',
    'Rovers win 3–0 on penalties',
  ],
  [
    'goal home, +31:00, finish',
    {},
    "Riverside win 1–0 · Ended early at 32'",
    "Ended early at 32'",
  ],
  ['goal home, +31:00, abandon', {}, "Abandoned at 32'", "Abandoned at 32'"],
  [
    `${EXTRA_TIME}, goal home, +1:30, finish`,
    {},
    "Riverside win 1–0 · Ended early at 92'",
    "Ended early at 92'",
  ],
  ['periodEnd, abandon', {}, 'Abandoned at HT', 'Abandoned at HT'],
  ['endPeriods 2, abandon', {}, 'Abandoned in a break', 'Abandoned in a break'],
  [
    'endPeriods 4, kicks 10, finish',
    {},
    'Draw, 0–0 · Ended early in the shootout',
    'Ended early in the shootout',
  ],
])(
  '"%s" with %j reads "%s"',
  (script, rules, expectedResult, expectedEnding) => {
    const match = playScript(script, {
      tieBreak: 'extraTimeThenPens',
      ...rules,
    }).getMatch();
    const result = getMatchResult(match);
    expect(describeResult(match.record, result)).toBe(expectedResult);
    expect(describeEnding(match.record, result)).toBe(expectedEnding);
  },
);

test('an unfinished match has no result', () => {
  expect(getMatchResult(playScript('goal home').getMatch())).toBeNull();
});

test.each([
  'goal home, periodEnd, periodStart, +45:00, periodEnd',
  'periodEnd, +5:00, finish',
  'endPeriods 2, kicks 10 10 1, +1:00, kicks 0',
])('the last step of "%s" gives the finishing time', script => {
  const driver = playScript(script, { tieBreak: 'pens' });
  expect(getFinishedAt(driver.getMatch())).toBe(driver.getNowMs());
});

test('a right-to-left name cannot reverse the score', () => {
  expect(
    describeScore(
      { homeName: 'الهلال', awayName: 'Rovers' },
      { home: 2, away: 1 },
    ),
  ).toBe('\u2068الهلال\u2069 2–1 Rovers');
});

test('kicks count only while the score is level', () => {
  const driver = playScript('endPeriods 2, kicks 10 10 10, add 1 goal away', {
    tieBreak: 'pens',
  });
  expect(getMatchResult(driver.getMatch())).toMatchObject({
    winner: 'away',
    shootoutScore: null,
  });
});
