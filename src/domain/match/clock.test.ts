import { createMatchDriver, startTestMatch } from '@test/createMatchDriver';
import { START_TIME_MS } from '@test/createFakeClock';
import { formatDuration, getStoppageMs } from './clock';

function getStoppageText(driver) {
  const nowMs = driver.services.clock.getNowMs();
  return formatDuration(getStoppageMs(driver.getMatch(), nowMs));
}

describe('elapsed time', () => {
  test.each([
    [0, 0.999, '00:00'],
    [3, 0, '03:00'],
    [105, 7, '105:07'],
    [-5, 0, '00:00'],
  ])(
    'after %i min %d s and a relaunch is %s',
    (minutes, seconds, expectedText) => {
      const driver = startTestMatch({ halfLengthMin: 20 });
      driver.advanceClock(minutes, seconds);
      driver.relaunchStore();
      expect(driver.getClockText()).toBe(expectedText);
      expect(driver.getMatch()).toMatchObject({
        status: 'live',
        currentPeriod: '1H',
      });
    },
  );

  test.each([
    ['midnight', '2027-12-31T23:55:00Z'],
    ['a daylight saving change', '2027-03-28T00:55:00Z'],
  ])('is unaffected by %s', (_, kickOffTime) => {
    const driver = createMatchDriver();
    driver.services.clock.advanceTime(Date.parse(kickOffTime) - START_TIME_MS);
    driver.startMatch();
    driver.advanceClock(10, 5);
    expect(driver.getClockText()).toBe('10:05');
  });

  test('holds during a break and restarts with the next period', () => {
    const driver = startTestMatch();
    driver.advanceClock(47, 26);
    driver.endPeriods(1);
    driver.advanceClock(15);
    expect(driver.getClockText()).toBe('47:26');
    driver.saveTimingEvent('periodStart');
    driver.saveTeamEvent('goal', 'home');
    expect(driver.getClockText()).toBe('00:00');
    expect(driver.listMinuteLabels()).toEqual(['45+3', '46', '46']);
  });
});

test.each([
  [45, '1H', 0, 0, '1'],
  [45, '1H', 0, 59, '1'],
  [45, '1H', 1, 0, '2'],
  [45, '1H', 44, 59, '45'],
  [45, '1H', 45, 0, '45+1'],
  [45, '1H', 46, 30, '45+2'],
  [45, '2H', 10, 5, '56'],
  [45, '2H', 45, 0, '90+1'],
  [45, 'ET1', 0, 0, '91'],
  [45, 'ET1', 15, 0, '105+1'],
  [45, 'ET2', 0, 0, '106'],
  [45, 'ET2', 16, 0, '120+2'],
  [1, '1H', 1, 0, '1+1'],
  [20, '2H', 0, 0, '21'],
  [60, 'ET2', 14, 59, '150'],
])(
  'with %i min halves, a goal in %s at %i min %i s is in minute %s',
  (halfLengthMin, period, minutes, seconds, expectedLabel) => {
    const driver = startTestMatch({ halfLengthMin, tieBreak: 'extraTime' });
    driver.endPeriods(['1H', '2H', 'ET1', 'ET2'].indexOf(period));
    driver.saveTimingEvent('periodStart');
    driver.advanceClock(minutes, seconds);
    driver.saveTeamEvent('goal', 'home');
    expect(driver.listMinuteLabels().at(-1)).toBe(expectedLabel);
  },
);

describe('a stoppage', () => {
  test.each([
    [true, '21', '20:10', '21:10'],
    [false, '22', '21:40', '23:40'],
  ])(
    'from 20:10 with clockStopsForStoppage %s gives minute %s after 90 s',
    (clockStopsForStoppage, expectedLabel, expectedDuring, expectedAfter) => {
      const driver = startTestMatch({ clockStopsForStoppage });
      driver.advanceClock(20, 10);
      driver.saveTimingEvent('stoppageStart');
      driver.advanceClock(0, 90);
      driver.relaunchStore();
      driver.saveTeamEvent('yellow', 'home');
      expect(driver.listMinuteLabels().at(-1)).toBe(expectedLabel);
      expect(driver.getClockText()).toBe(expectedDuring);
      expect(getStoppageText(driver)).toBe('1:30');

      driver.saveTimingEvent('stoppageEnd');
      driver.advanceClock(1);
      driver.saveTimingEvent('stoppageStart');
      driver.advanceClock(1);
      expect(driver.getClockText()).toBe(expectedAfter);
      expect(getStoppageText(driver)).toBe('2:30');
    },
  );

  test.each([
    ['periodEnd', driver => driver.saveTimingEvent('periodEnd')],
    ['matchTermination', driver => driver.saveTimingEvent('matchTermination')],
    ['goal', driver => driver.saveTeamEvent('goal', 'home')],
  ])('ends with the %s that ends play, with no extra row', (type, endPlay) => {
    const driver = startTestMatch({ tieBreak: 'extraTime', goldenGoal: true });
    driver.endPeriods(2);
    driver.saveTimingEvent('periodStart');
    driver.advanceClock(5);
    driver.saveTimingEvent('stoppageStart');
    driver.advanceClock(2);
    endPlay(driver);
    driver.advanceClock(10);
    expect(driver.listEventTypes().slice(-2)).toEqual(['stoppageStart', type]);
    expect(getStoppageText(driver)).toBe('2:00');
    expect(driver.getClockText()).toBe('05:00');
  });

  test('lasts 0:00 if the device clock is set back, and order follows seq', () => {
    const driver = startTestMatch();
    driver.advanceClock(30);
    driver.saveTimingEvent('stoppageStart');
    driver.advanceClock(-20);
    driver.saveTimingEvent('stoppageEnd');
    driver.relaunchStore();
    expect(driver.listEventTypes()).toEqual(['stoppageStart', 'stoppageEnd']);
    expect(getStoppageText(driver)).toBe('0:00');
    expect(driver.getClockText()).toBe('10:00');
  });
});

describe('a clock correction', () => {
  test.each([
    [59, 1, 'committed', '01:59'],
    [59, -1, 'actionUnavailable', '00:59'],
    [60, -1, 'committed', '00:00'],
    [-600, 1, 'committed', '01:00'],
  ])(
    'at %i s by %i min is %s',
    (seconds, minutes, expectedResult, expectedText) => {
      const driver = startTestMatch();
      driver.advanceClock(0, seconds);
      expect(driver.correctClock(minutes)).toBe(expectedResult);
      expect(driver.getClockText()).toBe(expectedText);
    },
  );

  test('changes later minutes, but no earlier minute and no sin bin', () => {
    const driver = startTestMatch({ sinBinEnabled: true });
    driver.advanceClock(10);
    driver.saveTeamEvent('sinBin', 'home');
    const { sinBins } = driver.getMatch();
    driver.correctClock(1);
    driver.saveTeamEvent('goal', 'home');
    expect(driver.listMinuteLabels()).toEqual(['11', '11', '12']);
    expect(driver.getMatch().sinBins).toEqual(sinBins);
  });
});

test('corrections and stoppages do not carry into the next period', () => {
  const driver = startTestMatch();
  driver.correctClock(1);
  driver.saveTimingEvent('stoppageStart');
  driver.advanceClock(2);
  driver.endPeriods(1);
  driver.saveTimingEvent('periodStart');
  driver.advanceClock(5);
  expect(driver.getClockText()).toBe('05:00');
  expect(getStoppageText(driver)).toBe('0:00');
});
