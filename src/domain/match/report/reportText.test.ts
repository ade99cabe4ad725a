import { playScript } from '@test/matchScript';
import {
  createReportText,
  describePeriodScores,
  listScorerLines,
} from './reportText';

test('the report has the result, period scores, goals, cards, sin bins and substitutions', () => {
  const script = [
    '+11:00, goal home #7 Sam Lee, setGoalType 1 penalty',
    'yellow away Jo, setReason 2 Dissent, corner home',
    '+35:00, sinBin home Kim, setReason 4 Dissent, periodEnd',
    'subOut home Kim>Pat, periodStart',
    '+10:00, goal away, setGoalType 8 ownGoal, setPlayer 8 player Pat',
    'yellow away Jo, red home, subOut away >Lee, subOut away',
    'periodEnd, kicks 10 10 10',
  ].join(', ');
  const match = playScript(script, {
    sinBinEnabled: true,
    tieBreak: 'pens',
  }).getMatch();
  expect(createReportText(match, '6 March 2027')).toBe(`Riverside 1–1 Rovers
Riverside win 3–0 on penalties
HT 1–0
6 March 2027

Goals
12' Penalty goal · Riverside · #7 Sam Lee
56' Own goal · For Rovers · by Pat

Cards
12' Yellow · Rovers · Jo · Dissent
56' Second yellow, red · Rovers · Jo
56' Red · Riverside

Sin bins
45+2' Sin bin · Riverside · Kim · Dissent

Substitutions
HT Sub · Riverside · Kim off, Pat on
56' Sub · Rovers · Lee on
56' Sub · Rovers`);
});

test('the report omits empty sections', () => {
  expect(createReportText(playScript('abandon').getMatch(), 'Today')).toBe(
    "Riverside 0–0 Rovers\nAbandoned at 1'\nToday",
  );
});

test('the report names a sending-off that a sin bin caused', () => {
  const match = playScript('sinBin home Sam, +20:00, sinBin home Sam, finish', {
    sinBinEnabled: true,
    sinBinCountsAsYellow: true,
  }).getMatch();
  expect(createReportText(match, 'Today')).toContain(
    "1' Sin bin · Riverside · Sam\n21' Sin bin · Riverside · Sam · Sent off",
  );
});

test.each([
  [{ periodCount: 1 }, 'periodEnd', ''],
  [{}, 'periodEnd, finish', 'HT 1–0'],
  [{ periodCount: 3 }, 'endPeriods 3', 'P1 1–0 · P2 1–0'],
  [{ periodCount: 4 }, 'endPeriods 4', 'Q1 1–0 · HT 1–0 · Q3 1–0'],
  [
    { tieBreak: 'extraTime' },
    'periodEnd, periodStart, goal away, endPeriods 3',
    'HT 1–0 · 90 min 1–1 · ET HT 1–1',
  ],
])(
  'with %j, a home goal and "%s" give the period scores %j',
  (rules, script, expectedText) => {
    expect(
      describePeriodScores(
        playScript(`goal home, ${script}`, rules).getMatch(),
      ),
    ).toBe(expectedText);
  },
);

test("each of a team's scorers has one line, apart from an opponent of the same name", () => {
  const match = playScript(
    'goal home Sam, goal home, goal away Jo, +9:00, goal home Sam, setGoalType 4 penalty, goal home, setGoalType 5 ownGoal, setPlayer 5 player Sam',
  ).getMatch();
  expect(listScorerLines(match, 'home')).toEqual([
    "Sam 1', 10' (pen)",
    "No name 1'",
    "Sam 10' (og)",
  ]);
});

test('right-to-left players and reasons cannot reorder their line', () => {
  const match = playScript(
    'subOut home علي>عمر, red home عمر, setReason 2 عنف',
  ).getMatch();
  const lines = createReportText(match, 'Today').split('\n');
  expect(lines).toContain(
    "1' Red · Riverside · \u2068عمر\u2069 · \u2068عنف\u2069",
  );
  expect(lines).toContain(
    "1' Sub · Riverside · \u2068علي\u2069 off, \u2068عمر\u2069 on",
  );
});
