import { formatDuration } from '@domain/duration';
import { START_TIME_MS } from '@test/createFakeClock';
import { createMatchDriver } from '@test/createMatchDriver';
import { continueScript, playScript } from '@test/matchScript';
import { readClock } from './readClock';

function getClockAndStoppage(driver) {
  const { stoppageMs } = readClock(driver.getMatch(), driver.getNowMs());
  return `${driver.getClockText()} +${formatDuration(stoppageMs)}`;
}

test.each([
  ['+0:00.999', '00:00'],
  ['+3:00', '03:00'],
  ['+105:07', '105:07'],
])('after %s and a relaunch, 1H still runs at %s', (script, expectedText) => {
  const driver = playScript(`${script}, relaunch`, { halfLengthMin: 20 });
  expect(driver.getClockText()).toBe(expectedText);
  expect(driver.getMatch()).toMatchObject({
    status: 'live',
    currentPeriod: '1H',
  });
});

// jest.config.js sets the time zone to Europe/London.
test.each([
  ['midnight', '2027-12-31T23:55:00Z', ['23:55 +0000', '00:05 +0000']],
  [
    'the start of daylight saving',
    '2027-03-28T00:55:00Z',
    ['00:55 +0000', '02:05 +0100'],
  ],
  [
    'the end of daylight saving',
    '2027-10-31T00:55:00Z',
    ['01:55 +0100', '01:05 +0000'],
  ],
])('%s alters no clock or minute', (_, kickOffTime, expectedLocalTimes) => {
  const driver = createMatchDriver();
  const { clock } = driver.services;
  const getLocalTime = () =>
    new Date(clock.getWallTimeMs())
      .toTimeString()
      .replace(/:\d\d GMT(\S+).*/, ' $1');
  clock.advanceTime(Date.parse(kickOffTime) - START_TIME_MS);
  const localKickOffTime = getLocalTime();
  driver.startMatch();
  continueScript(driver, '+10:05, relaunch, goal home');
  expect([localKickOffTime, getLocalTime()]).toEqual(expectedLocalTimes);
  expect(driver.getClockText()).toBe('10:05');
  expect(driver.listTeamEvents()).toEqual(['goal 11']);
});

test.each([-60, -5, 60])(
  "shifting the phone's time by %i min alters no clock or stoppage",
  minutes => {
    const driver = playScript('+30:00, stoppageStart, +1:00');
    driver.services.clock.shiftWallTime(minutes * 60_000);
    continueScript(driver, 'stoppageEnd, relaunch, +2:00');
    expect(getClockAndStoppage(driver)).toBe('32:00 +1:00');
  },
);

test('the clock holds during a break and restarts with the next period', () => {
  const driver = playScript('+47:26, periodEnd, +15:00');
  expect(driver.getClockText()).toBe('47:26');
  continueScript(driver, 'periodStart, goal home');
  expect(driver.getClockText()).toBe('00:00');
  expect(driver.listMinuteLabels()).toEqual(['45+3', '46', '46']);
});

test.each([
  [true, 'yellow 21', '20:10 +1:30', '21:10 +2:30'],
  [false, 'yellow 22', '21:40 +1:30', '23:40 +2:30'],
])(
  'with clockStopsForStoppage %s, 90 s into a stoppage from 20:10 gives %s',
  (clockStopsForStoppage, expectedEvent, expectedDuring, expectedAfter) => {
    const driver = playScript(
      '+20:10, stoppageStart, +1:30, relaunch, yellow home',
      { clockStopsForStoppage },
    );
    expect(driver.listTeamEvents()).toEqual([expectedEvent]);
    expect(getClockAndStoppage(driver)).toBe(expectedDuring);
    continueScript(driver, 'stoppageEnd, +1:00, stoppageStart, +1:00');
    expect(getClockAndStoppage(driver)).toBe(expectedAfter);
  },
);

test.each([
  ['periodEnd', 'periodEnd'],
  ['finish', 'matchTermination'],
  ['goal home', 'goal'],
])('"%s" ends play and its stoppage, with no extra row', (step, type) => {
  const driver = playScript(
    `endPeriods 2, periodStart, +5:00, stoppageStart, +2:00, ${step}, +10:00`,
    { tieBreak: 'extraTime', goldenGoal: true },
  );
  expect(driver.listEventTypes().slice(-2)).toEqual(['stoppageStart', type]);
  expect(getClockAndStoppage(driver)).toBe('05:00 +2:00');
});

test('corrections and stoppages do not carry into the next period', () => {
  const driver = playScript(
    'correctClock 1:00, stoppageStart, +2:00, periodEnd, periodStart, +5:00',
  );
  expect(getClockAndStoppage(driver)).toBe('05:00 +0:00');
});

test('elapsed time is never negative, and can be set from there', () => {
  const driver = playScript('setClock 5:00, correctClock -1:00, delete 1');
  expect(driver.getClockText()).toBe('00:00');
  continueScript(driver, 'setClock 2:00');
  expect(driver.getClockText()).toBe('02:00');
});

test('adding a minute to a clock that is held at zero gives 01:00', () => {
  const driver = playScript(
    'setClock 5:00, setClock 1:00, delete 1, correctClock 1:00',
  );
  expect(driver.getClockText()).toBe('01:00');
});
