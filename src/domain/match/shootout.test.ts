import { startTestMatch } from '@test/createMatchDriver';
import {
  getKickingTeam,
  getRoundNumber,
  getShootoutScore,
  isSuddenDeath,
} from './shootout';

/** `rounds` holds one digit per kick: 1 is scored and 0 is missed. */
function playShootout(rounds, shootoutKickCount = 5, firstTeam?) {
  const driver = startTestMatch({ tieBreak: 'pens', shootoutKickCount });
  driver.endPeriods(2);
  if (firstTeam) {
    driver.store.actions.setShootoutFirstTeam(firstTeam);
  }
  rounds.match(/\d/g)?.forEach(digit => driver.saveKick(digit === '1'));
  return driver;
}

test.each([
  ['10 10 1', 5, 'home', null, 3, 0],
  ['10 10 10', 5, 'home', 'home', 3, 0],
  ['01 01 00 0', 5, 'home', 'away', 0, 2],
  ['11 11 11 11 11 1', 5, 'home', null, 6, 5],
  ['11 11 11 11 11 10', 5, 'home', 'home', 6, 5],
  ['11 11 11 11 11 00 11 01', 5, 'home', 'away', 6, 7],
  ['11 11 01', 3, 'away', 'home', 3, 2],
])(
  'after kicks %s of %i each, %s first, the winner is %s',
  (rounds, kickCount, firstTeam, winner, home, away) => {
    const driver = playShootout(rounds, kickCount, firstTeam);
    expect(driver.getMatch()).toMatchObject({
      winner,
      score: { home: 0, away: 0 },
    });
    expect(getShootoutScore(driver.getMatch())).toEqual({ home, away });
    expect(driver.saveKick(true)).toBe(
      winner ? 'actionUnavailable' : 'committed',
    );
  },
);

test.each([
  ['11 11 1', false],
  ['11 11 10', false],
  ['11 11 11', true],
  ['11 11 11 1', true],
  ['11 11 11 10', true],
])(
  'whether kicks %s of 3 each reach sudden death is %s',
  (rounds, isExpected) => {
    expect(isSuddenDeath(playShootout(rounds, 3).getMatch())).toBe(isExpected);
  },
);

test('Home kicks first unless that is changed before the first kick', () => {
  const driver = playShootout('');
  expect(getKickingTeam(driver.getMatch())).toBe('home');
  driver.store.actions.setShootoutFirstTeam('away');
  driver.relaunchStore();
  expect(getKickingTeam(driver.getMatch())).toBe('away');
  driver.saveKick(true);
  expect(driver.store.actions.setShootoutFirstTeam('home')).toBe(
    'actionUnavailable',
  );
});

test('Undo of the deciding kick lets the same team kick again', () => {
  const driver = playShootout('10 10 10');
  driver.store.actions.undoLastEvent();
  const match = driver.getMatch();
  expect(match).toMatchObject({ status: 'shootout', winner: null });
  expect([getKickingTeam(match), getRoundNumber(match)]).toEqual(['away', 3]);
});

test("with no kicks, Undo reverts the period's end", () => {
  const driver = playShootout('', 5, 'away');
  driver.store.actions.undoLastEvent();
  expect(driver.getMatch()).toMatchObject({
    status: 'live',
    currentPeriod: '2H',
  });
});

test('finishing during the shootout is a draw, whoever leads it', () => {
  const driver = playShootout('10 10');
  driver.saveTimingEvent('matchTermination');
  expect(driver.getMatch().winner).toBe('draw');
});
