import { attemptStep, continueScript, playScript } from '@test/matchScript';
import {
  getKickingTeam,
  getRoundNumber,
  isKickCounted,
  isSuddenDeath,
} from './shootout';

/** The first kick has seq 4. */
function playShootout(steps, shootoutKickCount = 5) {
  return playScript(`endPeriods 2, ${steps}`, {
    tieBreak: 'pens',
    shootoutKickCount,
  });
}

test.each([
  ['kicks 10 10 1', 5, null, 3, 0],
  ['kicks 10 10 10', 5, 'home', 3, 0],
  ['kicks 01 01 00 0', 5, 'away', 0, 2],
  ['kicks 11 11 11 11 11 1', 5, null, 6, 5],
  ['kicks 11 11 11 11 11 10', 5, 'home', 6, 5],
  ['kicks 11 11 11 11 11 00 11 01', 5, 'away', 6, 7],
  ['setFirstTeam away, kicks 11 11 01', 3, 'home', 3, 2],
  ['kicks 00 01', 1, 'away', 0, 1],
])(
  'after "%s" of %i each, the winner is %s',
  (steps, kickCount, winner, home, away) => {
    const driver = playShootout(steps, kickCount);
    expect(driver.getMatch()).toMatchObject({
      winner,
      score: { home: 0, away: 0 },
      shootout: { score: { home, away } },
    });
    expect(attemptStep(driver, 'kicks 1')).toBe(
      winner ? 'actionUnavailable' : 'committed',
    );
  },
);

test.each([
  ['kicks 11 11 1', 3, false],
  ['kicks 11 11 10', 3, false],
  ['kicks 11 11 11', 3, true],
  ['kicks 11 11 11 1', 3, true],
  ['kicks 11 11 11 10', 3, true],
  ['kicks 11 11 11 10, toggleKick 4', 3, false],
  ['', 1, true],
])(
  'whether "%s" of %i each reaches sudden death is %s',
  (steps, kickCount, isExpected) => {
    expect(isSuddenDeath(playShootout(steps, kickCount).getMatch())).toBe(
      isExpected,
    );
  },
);

test('Undo of the deciding kick lets the same team kick again', () => {
  const match = playShootout('kicks 10 10 10, undo').getMatch();
  expect(match).toMatchObject({ status: 'shootout', winner: null });
  expect([getKickingTeam(match), getRoundNumber(match)]).toEqual(['away', 3]);
});

test("with no kicks, Undo reverts the period's end", () => {
  expect(playShootout('setFirstTeam away, undo').getMatch()).toMatchObject({
    status: 'live',
    currentPeriod: '2H',
  });
});

test('a switch that decides the shootout earlier keeps later kicks uncounted', () => {
  const driver = playShootout('kicks 10 11 01, toggleKick 7, relaunch', 3);
  const match = driver.getMatch();
  expect(match).toMatchObject({
    winner: 'home',
    shootout: { score: { home: 2, away: 0 } },
  });
  expect(
    match.kicks.map(kick => Number(isKickCounted(match, kick))).join(''),
  ).toBe('111100');
  continueScript(driver, 'toggleKick 7');
  expect(driver.getMatch()).toMatchObject({
    status: 'shootout',
    shootout: { score: { home: 2, away: 2 } },
  });
});
