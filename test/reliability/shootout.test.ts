import { startTestMatch } from '../createMatchDriver';

const MAX_KICK_COUNT = 14;

/** Returns the goals of the team that kicks first, minus its opponent's. */
function getLead(kicks) {
  return kicks.reduce(
    (lead, scored, kickIndex) => lead + (scored ? (-1) ** kickIndex : 0),
    0,
  );
}

/** Plays out the regular kicks, or the current round after them, in every way. */
function listOutcomes(kicks, kickCount) {
  if (kicks.length >= 2 * kickCount && kicks.length % 2 === 0) {
    return [Math.sign(getLead(kicks))];
  }
  return [true, false].flatMap(scored =>
    listOutcomes([...kicks, scored], kickCount),
  );
}

/** A team has won if it leads after every possible continuation. */
function findWinnerByBruteForce(kicks, kickCount, kickOrder) {
  const outcomes = listOutcomes(kicks, kickCount);
  const winnerIndex = [1, -1].findIndex(sign =>
    outcomes.every(outcome => outcome === sign),
  );
  return kickOrder[winnerIndex] ?? null;
}

test.each([
  [3, ['home', 'away']],
  [3, ['away', 'home']],
  [5, ['home', 'away']],
  [5, ['away', 'home']],
])(
  'every shootout of %i kicks each in order %j agrees with brute force',
  (shootoutKickCount, kickOrder) => {
    const driver = startTestMatch({ tieBreak: 'pens', shootoutKickCount });
    driver.endPeriods(2);
    driver.store.actions.setShootoutFirstTeam(kickOrder[0]);
    let levelCount = 0;

    function checkContinuations(previousKicks) {
      for (const scored of [true, false]) {
        const kicks = [...previousKicks, scored];
        const expectedWinner = findWinnerByBruteForce(
          kicks,
          shootoutKickCount,
          kickOrder,
        );
        driver.saveKick(scored);
        const { status, winner, record } = driver.getMatch();
        expect([kicks, record.events.at(-1).team, status, winner]).toEqual([
          kicks,
          kickOrder[previousKicks.length % 2],
          expectedWinner ? 'finished' : 'shootout',
          expectedWinner,
        ]);
        if (!expectedWinner && kicks.length < MAX_KICK_COUNT) {
          checkContinuations(kicks);
        } else if (!expectedWinner) {
          levelCount += 1;
        }
        driver.store.actions.undoLastEvent();
      }
    }

    checkContinuations([]);
    // C(2n, n) ways to be level after n kicks each, times 2 per further round.
    expect(levelCount).toBe(
      shootoutKickCount === 3 ? 20 * 2 ** 4 : 252 * 2 ** 2,
    );
  },
);
