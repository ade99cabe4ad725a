import { parseCommand, playScript } from '@test/matchScript';
import {
  describeCurrentPosition,
  describeNextStage,
  describeOutcome,
  getConfirmationTitle,
} from './transitionText';

const RULES = { tieBreak: 'extraTimeThenPens' };

test.each([
  ['periodEnd, periodStart, +10:05', "2H · 56'"],
  ['+180:00', "1H · 45+136'"],
  ['+180:01', '1H'],
  ['periodEnd', 'HT'],
  ['endPeriods 2', 'Break'],
  ['endPeriods 3', 'ET HT'],
  ['endPeriods 4', 'PENS'],
  ['periodEnd, finish', 'FT'],
])('after "%s" the position reads %s', (script, expectedText) => {
  const driver = playScript(script, RULES);
  expect(describeCurrentPosition(driver.getMatch(), driver.getNowMs())).toBe(
    expectedText,
  );
});

test.each([
  [2, 'periodEnd', 'Half time comes next, then 2H.'],
  [4, 'periodEnd', 'Break comes next, then Q2.'],
  [2, 'endPeriods 2', 'The score is level, so extra time comes next.'],
  [2, 'endPeriods 4', 'The score is level, so a penalty shootout comes next.'],
  [1, 'goal away, periodEnd', 'That is full time: Rovers win 1–0.'],
])(
  'with %i periods, "%s" announces "%s"',
  (periodCount, script, expectedText) => {
    expect(
      describeNextStage(
        playScript(script, { ...RULES, periodCount }).getMatch(),
      ),
    ).toBe(expectedText);
  },
);

test.each([
  [
    '+45:00, periodEnd, +2:00',
    'undo',
    'Undo “End of 1H”?',
    '1H continues with the clock at 47:00.',
  ],
  [
    'periodEnd, periodStart',
    'undo',
    'Undo “Start of 2H”?',
    'The match goes back to the break before 2H.',
  ],
  [
    'stoppageStart, +5:00',
    'undo',
    "Undo “Stoppage at 1'”?",
    '1H continues with the clock at 05:00. The stoppage total becomes 0:00.',
  ],
  [
    'stoppageStart, setClock 5:00',
    'undo',
    "Undo “Clock +5 min at 1'”?",
    '1H continues with the clock at 00:00.',
  ],
  [
    'stoppageStart, periodEnd, +5:00',
    'undo',
    'Undo “End of 1H”?',
    '1H continues with the clock at 00:00. The stoppage runs again. The stoppage total becomes 5:00.',
  ],
  [
    'periodEnd, periodStart, +55:00, goal away, setEnd 2H 46:00 4:00',
    'undo',
    'Undo “Start of ET1”?',
    'That is full time: Rovers win 1–0.',
  ],
  [
    'goal home, endPeriods 2',
    'delete 1',
    'This reopens the match. Go ahead?',
    'The score is level, so extra time comes next.',
  ],
  [
    'endPeriods 4, add 1 goal home',
    'delete 8',
    'This reopens the match. Go ahead?',
    'The score is level, so a penalty shootout comes next.',
  ],
  [
    'endPeriods 4, kicks 10 10 10',
    'toggleKick 8',
    'This reopens the match. Go ahead?',
    'The shootout continues.',
  ],
  [
    'endPeriods 4, kicks 00 10 10',
    'toggleKick 8',
    'This finishes the match. Go ahead?',
    'That is full time: Riverside win 3–0 on penalties.',
  ],
])(
  'after "%s", "%s" asks "%s"',
  (script, step, expectedTitle, expectedText) => {
    const driver = playScript(script, RULES);
    const transition = driver.store.actions.previewCommand(
      parseCommand(driver, step),
    );
    expect(getConfirmationTitle(transition)).toBe(expectedTitle);
    expect(describeOutcome(transition, driver.getNowMs())).toBe(expectedText);
  },
);
