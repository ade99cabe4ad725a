import { startTestMatch } from '@test/createMatchDriver';
import { getPeriodOrBreak } from './clock';

test.each([
  [1, 'none', null, 'halfTime', 'HT', null],
  [1, 'none', 'home', 'halfTime', 'HT', null],
  [2, 'none', null, 'finished', '2H', 'draw'],
  [2, 'none', 'home', 'finished', '2H', 'home'],
  [2, 'extraTime', 'away', 'finished', '2H', 'away'],
  [2, 'extraTimeThenPens', 'home', 'finished', '2H', 'home'],
  [2, 'pens', 'away', 'finished', '2H', 'away'],
  [2, 'extraTime', null, 'breakBeforeET', 'Break', null],
  [2, 'extraTimeThenPens', null, 'breakBeforeET', 'Break', null],
  [2, 'pens', null, 'shootout', 'PENS', null],
  [3, 'extraTime', null, 'halfTime', 'HT', null],
  [3, 'extraTime', 'home', 'halfTime', 'HT', null],
  [4, 'extraTime', null, 'finished', 'ET2', 'draw'],
  [4, 'extraTime', 'home', 'finished', 'ET2', 'home'],
  [4, 'extraTimeThenPens', 'away', 'finished', 'ET2', 'away'],
  [4, 'extraTimeThenPens', null, 'shootout', 'PENS', null],
])(
  'ending period %i with tieBreak %s and leader %s gives %s',
  (periodNumber, tieBreak, leader, status, expectedLabel, winner) => {
    const driver = startTestMatch({ tieBreak });
    driver.saveTeamEvent('goal', 'home');
    driver.saveTeamEvent('goal', 'away');
    driver.endPeriods(periodNumber - 1);
    driver.saveTimingEvent('periodStart');
    if (leader) {
      driver.saveTeamEvent('goal', leader);
    }
    driver.endPeriods(1);
    expect(driver.getMatch()).toMatchObject({ status, winner });
    expect(getPeriodOrBreak(driver.getMatch())).toBe(expectedLabel);
  },
);

test.each([
  ['in 2H', true, 1, true, 'live', null],
  ['in ET1', true, 2, true, 'finished', 'away'],
  ['between ET1 and ET2', true, 3, false, 'finished', 'away'],
  ['in ET2', true, 3, true, 'finished', 'away'],
  ['in ET1', false, 2, true, 'live', null],
])(
  'a goal %s with goldenGoal %s',
  (_, goldenGoal, endedCount, startsPeriod, status, winner) => {
    const driver = startTestMatch({ tieBreak: 'extraTime', goldenGoal });
    driver.endPeriods(endedCount);
    if (startsPeriod) {
      driver.saveTimingEvent('periodStart');
    }
    expect(driver.saveTeamEvent('goal', 'away', 'Sam')).toBe('committed');
    expect(driver.getMatch()).toMatchObject({ status, winner });
    expect(driver.getMatch().record.events.at(-1).player).toBe('Sam');
  },
);

test.each([
  [0, [], 'draw'],
  [0, ['away'], 'away'],
  [1, ['home', 'away', 'home'], 'home'],
  [2, ['home', 'away'], 'draw'],
])(
  'finishing after %i periods with goals %j gives the result %s',
  (endedCount, scoringTeams, winner) => {
    const driver = startTestMatch({ tieBreak: 'extraTimeThenPens' });
    scoringTeams.forEach(team => driver.saveTeamEvent('goal', team));
    driver.endPeriods(endedCount);
    driver.advanceClock(5);
    driver.saveTimingEvent('matchTermination');
    expect(driver.getMatch()).toMatchObject({
      status: 'finished',
      winner,
      finishedAt: driver.services.clock.getNowMs(),
    });
  },
);
