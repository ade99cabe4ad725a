import { executeCommand } from '@domain/match/events/executeCommand';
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

// C(2n, n) is the number of ways to be level after n kicks each.
const LEVEL_COUNTS = { 1: 2, 2: 6, 3: 20, 4: 70, 5: 252 };

test.each(
  [1, 2, 3, 4, 5].flatMap(kickCount => [
    [kickCount, ['home', 'away']],
    [kickCount, ['away', 'home']],
  ]),
)(
  'every shootout of %i kicks each in order %j agrees with brute force',
  (shootoutKickCount, kickOrder) => {
    const driver = startTestMatch({ tieBreak: 'pens', shootoutKickCount });
    driver.endPeriods(2);
    driver.dispatchCommand({
      name: 'setShootoutFirstTeam',
      team: kickOrder[0],
    });
    const at = driver.getNowMs();
    let levelCount = 0;

    function checkContinuations(previousMatch, previousKicks) {
      for (const scored of [true, false]) {
        const kicks = [...previousKicks, scored];
        const expectedWinner = findWinnerByBruteForce(
          kicks,
          shootoutKickCount,
          kickOrder,
        );
        const { match } = executeCommand(
          previousMatch,
          { name: 'saveEvent', type: 'penalty', scored, at },
          at,
        );
        const { status, winner, record } = match;
        expect([kicks, record.events.at(-1).team, status, winner]).toEqual([
          kicks,
          kickOrder[previousKicks.length % 2],
          expectedWinner ? 'finished' : 'shootout',
          expectedWinner,
        ]);
        if (!expectedWinner && kicks.length < MAX_KICK_COUNT) {
          checkContinuations(match, kicks);
        } else if (!expectedWinner) {
          levelCount += 1;
        }
      }
    }

    checkContinuations(driver.getMatch(), []);
    // Each further round can stay level in two ways.
    expect(levelCount).toBe(
      LEVEL_COUNTS[shootoutKickCount] *
        2 ** (MAX_KICK_COUNT / 2 - shootoutKickCount),
    );
  },
);
