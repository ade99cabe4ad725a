import { startTestMatch } from '@test/createMatchDriver';
import { formatClock } from './clock';
import { getRemainingMs, listOpenSinBins } from './sinBins';

function startSinBin() {
  const driver = startTestMatch({ sinBinEnabled: true, sinBinMin: 8 });
  driver.saveTeamEvent('sinBin', 'home', 'Sam');
  return driver;
}

function listCountdowns(driver) {
  const nowMs = driver.services.clock.getNowMs();
  return listOpenSinBins(driver.getMatch()).map(sinBin =>
    formatClock(getRemainingMs(sinBin, 8, nowMs)),
  );
}

test.each([
  [0, 0, '08:00'],
  [0, 48, '07:12'],
  [7, 59.5, '00:01'],
  [8, 0, '00:00'],
  [60, 0, '00:00'],
  [-60, 0, '08:00'],
])(
  'after %i min %d s the countdown is %s',
  (minutes, seconds, expectedText) => {
    const driver = startSinBin();
    driver.advanceClock(minutes, seconds);
    driver.relaunchStore();
    expect(listCountdowns(driver)).toEqual([expectedText]);
  },
);

test('the countdown runs through a stoppage and half time', () => {
  const driver = startSinBin();
  driver.saveTimingEvent('stoppageStart');
  driver.advanceClock(2);
  driver.endPeriods(1);
  driver.advanceClock(3);
  expect(listCountdowns(driver)).toEqual(['03:00']);
});

test('a return is stored and closes only its own sin bin', () => {
  const driver = startSinBin();
  driver.advanceClock(1);
  driver.saveTeamEvent('sinBin', 'home', 'Kim');
  driver.store.actions.returnPlayer(driver.getMatch().sinBins[1].eventId);
  driver.relaunchStore();
  expect(listCountdowns(driver)).toEqual(['07:00']);
});

test('a sin bin does not inherit the return of an undone one', () => {
  const driver = startSinBin();
  driver.store.actions.returnPlayer(driver.getMatch().sinBins[0].eventId);
  driver.store.actions.undoLastEvent();
  driver.saveTeamEvent('sinBin', 'away');
  expect(listCountdowns(driver)).toEqual(['08:00']);
});

test.each([
  ['home', 'SAM', []],
  ['home', 'Kim', ['08:00']],
  ['home', null, ['08:00']],
  ['away', 'Sam', ['08:00']],
])(
  'a red card for %s player %j leaves %j',
  (team, player, expectedCountdowns) => {
    const driver = startSinBin();
    driver.saveTeamEvent('red', team, player);
    expect(listCountdowns(driver)).toEqual(expectedCountdowns);
  },
);
