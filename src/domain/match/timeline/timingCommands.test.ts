import {
  attemptStep,
  continueScript,
  executeStep,
  parseDuration,
  playScript,
} from '@test/matchScript';
import { mayHaveNextPeriodStarted } from './timingCommands';

const RULES = { tieBreak: 'extraTimeThenPens', sinBinEnabled: true };
const HALF_TIME = '+45:00, periodEnd';
const SECOND_HALF = `${HALF_TIME}, +15:00, periodStart`;

test.each([
  ['+0:59', 'correctClock 1:00', 'committed', '01:59'],
  ['+0:59', 'correctClock -1:00', 'clockOutOfRange', '00:59'],
  ['+1:00', 'correctClock -1:00', 'committed', '00:00'],
  ['+0:10', 'setClock 23:40', 'committed', '23:40'],
  ['+9:00, stoppageStart, +1:00', 'setClock 0:00', 'committed', '00:00'],
  ['', 'setClock 180:00', 'committed', '180:00'],
  ['', 'setClock 180:01', 'clockOutOfRange', '00:00'],
  [HALF_TIME, 'setClock 1:00', 'actionUnavailable', '45:00'],
])(
  'after "%s", "%s" is %s and the clock reads %s',
  (script, step, expectedResult, expectedText) => {
    const driver = playScript(script);
    expect(attemptStep(driver, step)).toBe(expectedResult);
    expect(driver.getClockText()).toBe(expectedText);
  },
);

test('a clock correction is one event, and changes no earlier minute or sin bin', () => {
  const driver = playScript('+10:00, sinBin home', RULES);
  const { sinBins } = driver.getMatch();
  continueScript(driver, 'correctClock 1:00, goal home, stoppageStart, undo');
  expect(driver.listMinuteLabels()).toEqual(['11', '11', '12']);
  expect(driver.getMatch().sinBins).toEqual(sinBins);
});

test.each([
  [
    '+10:00, stoppageStart, +12:00, goal home, stoppageEnd, +1:00',
    'setLength 1 2:00',
    '21:00',
    ['goal 21'],
  ],
  [
    '+10:00, stoppageStart, +1:00, stoppageEnd, +9:00, goal home',
    'setLength 2 5:00',
    '15:00',
    ['goal 16'],
  ],
  [
    '+10:00, stoppageStart, +12:00, goal home, +26:00, periodEnd, +5:00, red home',
    'setLength 1 2:00',
    '46:00',
    ['goal 21', 'red HT'],
  ],
  [
    '+10:00, stoppageStart, +12:00, goal home, periodEnd, periodStart, +1:00, stoppageStart, +1:00',
    'setLength 1 2:00',
    '01:00',
    ['goal 21'],
  ],
  [
    'stoppageStart, +1:00, stoppageEnd, stoppageStart, +9:00, goal home',
    'setLength 3 0:00',
    '09:00',
    ['goal 10'],
  ],
  [
    '+10:00, stoppageStart, +12:00, goal home, add 11 red home, corner home, setPosition 4 5',
    'setLength 1 2:00',
    '20:00',
    ['corner 5', 'red 11', 'goal 21'],
  ],
  [
    `${HALF_TIME}, +5:00, subOut home, +12:00, red home, +5:00`,
    'setStart 2H 7:00',
    '07:00',
    ['subOut HT', 'red 48'],
  ],
  [
    `${HALF_TIME}, +20:00, goal home, periodStart, +1:00, red home`,
    'setStart 2H 6:00',
    '06:00',
    ['goal 51', 'red 52'],
  ],
  [
    `${SECOND_HALF}, +1:00, red home, goal home, +9:00`,
    'setStart 2H 5:00',
    '05:00',
    ['goal 45+1', 'red HT'],
  ],
  [
    `${SECOND_HALF}, +1:00, goal home, +39:00, periodEnd, +9:00`,
    'setStart 2H 45:00',
    '45:00',
    ['goal 52'],
  ],
  [
    '+50:00, subOut home, goal home',
    'setEnd 1H 46:00',
    '46:00',
    ['goal 45+2', 'subOut HT'],
  ],
  [
    '+50:00, subOut home, +20:00, red home, periodEnd',
    'setEnd 1H 46:00 9:00',
    '09:00',
    ['subOut HT', 'red 55'],
  ],
  [
    '+40:00, periodEnd, +2:00, red home, +18:00, periodStart',
    'setEnd 1H 45:00',
    '00:00',
    ['red 43'],
  ],
  [
    '+10:00, correctClock 1:00, +40:00, red home',
    'setEnd 1H 45:00',
    '45:00',
    ['red HT'],
  ],
  [
    '+10:00, setClock 45:00, +5:00, red home',
    'setEnd 1H 45:00',
    '45:00',
    ['red HT'],
  ],
  ['+50:00, add 45+4 red home', 'setEnd 1H 46:00', '46:00', ['red 45+4']],
  ['+10080:00', 'setEnd 1H 45:00', '45:00', []],
  [
    `${SECOND_HALF}, goal home, +50:00, red home`,
    'setEnd 2H 46:00',
    '46:00',
    ['goal 46', 'red FT'],
  ],
  [
    'endPeriods 3, periodStart, +20:00, red home',
    'setEnd ET2 15:00',
    '15:00',
    ['red PENS'],
  ],
  [
    'periodEnd, red home, endPeriods 2, periodStart, corner home, +20:00, periodEnd, add PENS red away',
    'setEnd ET2 15:00',
    '15:00',
    ['red HT', 'corner 106', 'red PENS'],
  ],
  [
    '+10:00, stoppageStart, +5:00, stoppageEnd, goal home',
    'delete 1',
    '15:00',
    ['goal 16'],
  ],
  ['+10:00, stoppageStart, +5:00, goal home', 'delete 1', '15:00', ['goal 16']],
  ['+10:00, setClock 30:00, goal home', 'delete 1', '10:00', ['goal 11']],
])(
  'after "%s", "%s" gives %s and %j',
  (script, step, expectedClock, expectedEvents) => {
    const driver = playScript(`${script}, ${step}, relaunch`, RULES);
    expect(driver.getClockText()).toBe(expectedClock);
    expect(driver.listTeamEvents()).toEqual(expectedEvents);
  },
);

test.each([
  [
    false,
    `${SECOND_HALF}, +55:00, goal home, setEnd 2H 46:00 4:00`,
    null,
    'goal 95',
  ],
  [
    false,
    `${SECOND_HALF}, +55:00, goal home, periodEnd, setEnd 2H 46:00 4:00`,
    null,
    'goal 95',
  ],
  [
    true,
    `${SECOND_HALF}, +55:00, goal home, setEnd 2H 46:00 4:00`,
    'goldenGoal',
    'goal 95',
  ],
  [
    true,
    'endPeriods 2, periodStart, +24:00, goal home, +1:00, setEnd ET1 15:00 8:00',
    'goldenGoal',
    'goal 113',
  ],
  [
    true,
    'endPeriods 3, +9:00, goal home, +1:00, setStart ET2 8:00',
    'goldenGoal',
    'goal 113',
  ],
  [
    true,
    'endPeriods 2, periodStart, stoppageStart, +9:00, goal home, +1:00, setLength 5 2:00',
    'goldenGoal',
    'goal 98',
  ],
])(
  'with goldenGoal %s, "%s" has the ending %s and %s',
  (goldenGoal, script, ending, expectedEvent) => {
    const driver = playScript(script, { ...RULES, goldenGoal });
    expect(driver.getMatch().ending).toBe(ending);
    expect(driver.listTeamEvents()).toEqual([expectedEvent]);
  },
);

test.each([
  [
    'stoppageStart, +1:00, stoppageEnd, +1:00, stoppageStart, +1:00, stoppageEnd, +9:00',
    'setLength 1 5:00',
    3,
  ],
  ['stoppageStart, +1:00, periodEnd, +9:00', 'setLength 1 1:01', 2],
  ['stoppageStart, +1:00, finish, +9:00', 'setLength 1 1:01', 2],
  ['stoppageStart, +5:00, correctClock 1:00, +1:00', 'setLength 1 2:00', 2],
  ['+44:00, stoppageStart, +1:00, periodEnd, +5:00', 'setStart 2H 9:00', 2],
  [
    `${SECOND_HALF}, +1:00, stoppageStart, stoppageEnd, +9:00`,
    'setStart 2H 5:00',
    3,
  ],
  [`${SECOND_HALF}, +9:00`, 'setEnd 1H 60:01', 2],
  ['+50:00, stoppageStart, +1:00, stoppageEnd', 'setEnd 1H 46:00', 2],
  [
    'stoppageStart, stoppageEnd, +10:00, stoppageStart, +50:00',
    'setEnd 1H 46:00',
    3,
  ],
  ['correctClock 1:00, +10:00, setClock 50:00, +1:00', 'setEnd 1H 46:00', 2],
  ['+10:00, stoppageStart, +50:00', 'setEnd 1H 46:00', 1],
  ['+50:00, goal home', 'setEnd 1H 46:00 4:01', 2],
  ['endPeriods 4, +1:00, kicks 1, +20:00', 'setEnd ET2 15:00', 8],
])('after "%s", "%s" conflicts with seq %i', (script, step, seq) => {
  expect(executeStep(playScript(script, RULES), step)).toMatchObject({
    reason: 'timingConflict',
    obstacle: { seq },
  });
});

test.each([
  ['stoppageStart, +1:00', 'setLength 1 1:00', 'committed'],
  ['stoppageStart, +1:00, periodEnd', 'setLength 1 1:00', 'committed'],
  ['stoppageStart, +1:00', 'setLength 1 1:01', 'futureTime'],
  ['stoppageStart, +1:00', 'setLength 1 -1:00', 'clockOutOfRange'],
  ['stoppageStart, +200:00', 'setLength 1 180:01', 'clockOutOfRange'],
  ['stoppageStart, goal home', 'setLength 2 0:00', 'actionUnavailable'],
  ['stoppageStart', 'setLength 2 0:00', 'actionUnavailable'],
  ['+9:00', 'setStart 1H 5:00', 'actionUnavailable'],
  ['+9:00', 'setStart 2H 5:00', 'actionUnavailable'],
  ['periodEnd, +9:00', 'setStart ET1 5:00', 'actionUnavailable'],
  ['periodEnd, finish, +9:00', 'setStart 2H 5:00', 'actionUnavailable'],
  ['endPeriods 2, +9:00', 'setStart ET1 5:00', 'committed'],
  ['endPeriods 3, +9:00, periodStart', 'setStart ET2 5:00', 'committed'],
  ['goal home, endPeriods 2, +9:00', 'setStart ET1 5:00', 'actionUnavailable'],
  ['periodEnd, +200:00', 'setStart 2H 180:01', 'clockOutOfRange'],
  ['periodEnd, +200:00, periodStart', 'setStart 2H 180:01', 'clockOutOfRange'],
  ['+45:00', 'setEnd 1H 45:01', 'futureTime'],
  ['stoppageStart, stoppageEnd, +45:00', 'setEnd 1H 45:01', 'futureTime'],
  ['+200:00', 'setEnd 1H 180:01', 'clockOutOfRange'],
  ['+50:00', 'setEnd 2H 45:00', 'actionUnavailable'],
  [
    `${SECOND_HALF}, +50:00, goal home`,
    'setEnd 1H 45:00 1:00',
    'actionUnavailable',
  ],
  ['+50:00, finish', 'setEnd 1H 45:00', 'actionUnavailable'],
])('after "%s", "%s" is %s', (script, step, expectedResult) => {
  expect(attemptStep(playScript(script, RULES), step)).toBe(expectedResult);
});

test.each([
  ['+50:00, periodEnd', '1H', false],
  ['+46:00, corner home, +4:00', '1H', false],
  ['goal home, +50:00, corner home', '1H', true],
  ['+50:00, add 45+4 corner home', '1H', false],
  ['+50:00, corner home, periodEnd, finish', '1H', false],
  [`${SECOND_HALF}, +50:00, corner home`, '1H', false],
  [`${SECOND_HALF}, +50:00, goal home`, '2H', true],
  [`${SECOND_HALF}, goal away, +50:00, goal home`, '2H', false],
  ['endPeriods 3, periodStart, +50:00, corner home', 'ET2', false],
])(
  'after "%s", whether ending %s at 46:00 asks about the next period is %s',
  (script, period, isExpected) => {
    expect(
      mayHaveNextPeriodStarted(playScript(script, RULES).getMatch(), {
        period,
        elapsedMs: parseDuration('46:00'),
      }),
    ).toBe(isExpected);
  },
);

describe('a position that the user set', () => {
  test.each([
    [
      '+5:00, stoppageStart, +5:00, stoppageEnd, +9:00, add 10 sinBin home',
      'setLength 1 2:00',
      -3,
    ],
    [`${SECOND_HALF}, +5:00, add 46 sinBin home`, 'setStart 2H 3:00', 2],
    [
      '+5:00, stoppageStart, +1:00, stoppageEnd, +9:00, add 10 sinBin home',
      'setLength 1 2:00',
      1,
    ],
    [
      '+20:00, add 15 sinBin home, setClock 10:00, +9:00',
      'stoppageStart, undo',
      0,
    ],
    [
      '+60:00, periodEnd, +15:00, periodStart, add 46 sinBin home',
      'setStart 2H 3:00',
      -3,
    ],
    ['+50:00, periodEnd, add HT sinBin home', 'setEnd 1H 46:00', -4],
    [
      '+20:00, add 15 sinBin home, setClock 10:00, +1:00, stoppageStart, +1:00',
      'setLength 3 0:30',
      0,
    ],
    [
      'sinBin home, periodEnd, setPosition 1 45, undo, +5:00',
      'stoppageStart, undo',
      0,
    ],
  ])(
    'after "%s" and "%s" moves its countdown by %i min',
    (script, step, shiftMin) => {
      const driver = playScript(script, RULES);
      const [{ endsAt }] = driver.getMatch().sinBins;
      continueScript(driver, step);
      expect(driver.getMatch().sinBins[0].endsAt - endsAt).toBe(
        shiftMin * 60_000,
      );
    },
  );

  test('keeps its order in a break whose start is moved', () => {
    const driver = playScript(
      '+50:00, periodEnd, add HT yellow home, setEnd 1H 46:00, add HT red home',
    );
    expect(driver.listTeamEvents()).toEqual(['yellow HT', 'red HT']);
  });
});

test('timing events of an earlier period are re-timed too', () => {
  const driver = playScript(
    '+10:00, stoppageStart, +12:00, stoppageEnd, +26:00, periodEnd, periodStart, setLength 1 2:00',
  );
  expect(driver.listMinuteLabels()).toEqual(['11', '11', '45+2', '46']);
});
