import { playScript } from '@test/matchScript';
import { readClock } from './readClock';

const RUNNING_CLOCK = { clockStopsForStoppage: false };
const STOPPAGE = 'stoppageStart, +2:30, stoppageEnd';

function readClockAfter(script, rules?) {
  const driver = playScript(script, rules);
  return readClock(driver.getMatch(), driver.getNowMs());
}

test.each([
  ['+44:59.999', {}, 45, false],
  ['+45:00', {}, 45, true],
  ['+45:00, stoppageStart, +5:00', RUNNING_CLOCK, 50, true],
  [`${STOPPAGE}, +44:59`, {}, 45, false],
  [`${STOPPAGE}, +45:00`, {}, 45, true],
  [`${STOPPAGE}, +44:59`, RUNNING_CLOCK, 47.5, false],
  [`${STOPPAGE}, +45:00`, RUNNING_CLOCK, 47.5, true],
  ['+46:00, periodEnd', {}, 45, false],
  ['+46:00, finish', {}, 45, false],
  ['endPeriods 2, periodStart, +15:00', { tieBreak: 'extraTime' }, 15, true],
])(
  'after "%s" with %j the planned end is %d min and isPeriodExpired is %s',
  (script, rules, plannedEndMin, isPeriodExpired) => {
    expect(readClockAfter(script, rules)).toMatchObject({
      plannedEndMs: plannedEndMin * 60_000,
      isPeriodExpired,
    });
  },
);

test.each([
  ['+20:00', {}, null, false],
  ['+45:00, periodEnd, +14:59', {}, 899_000, false],
  ['+45:00, periodEnd, +15:00', {}, 900_000, true],
  ['periodEnd, +15:00', { breakMin: 0 }, 900_000, false],
  ['periodEnd, +2:00', { periodCount: 4 }, 120_000, true],
  ['endPeriods 2, +20:00', { tieBreak: 'extraTime' }, 1_200_000, false],
  ['endPeriods 2, +20:00', { tieBreak: 'pens' }, null, false],
  ['periodEnd, finish, +20:00', {}, null, false],
])(
  'after "%s" with %j breakMs is %s and isBreakExpired is %s',
  (script, rules, breakMs, isBreakExpired) => {
    expect(readClockAfter(script, rules)).toMatchObject({
      breakMs,
      isBreakExpired,
    });
  },
);

test.each([
  [STOPPAGE, null],
  [`${STOPPAGE}, stoppageStart, +0:20`, 20_000],
  ['stoppageStart, +0:20, periodEnd', null],
])('after "%s" runningStoppageMs is %s', (script, expectedMs) => {
  expect(readClockAfter(script).runningStoppageMs).toBe(expectedMs);
});
