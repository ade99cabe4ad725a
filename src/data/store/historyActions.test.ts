import { createMatchDriver, startTestMatch } from '@test/createMatchDriver';
import { dumpMatchRows, dumpTables } from '@test/dumpTables';
import { deleteMatch } from '@test/ownedWrites';
import { HISTORY_PAGE_SIZE } from './historyActions';

/** Returns the ids of the new matches, newest first. */
function finishMatches(driver, matchCount, intervalMin = 1) {
  return Array.from({ length: matchCount }, () => {
    driver.advanceClock(intervalMin);
    driver.startMatch();
    driver.terminateMatch(true);
    return driver.getMatch().record.id;
  }).reverse();
}

function loadFirstPage({ store }) {
  store.actions.loadFirstHistoryPage();
  return store.getState().history.matches;
}

/** Returns the ids of all loaded pages. */
function loadRemainingPages({ store }) {
  for (let pageIndex = 0; pageIndex < 4; pageIndex += 1) {
    store.actions.loadNextHistoryPage();
  }
  const { matches, hasNextPage } = store.getState().history;
  expect(hasNextPage).toBe(false);
  return matches.map(({ id }) => id);
}

describe('paging', () => {
  test.each([
    0,
    1,
    HISTORY_PAGE_SIZE,
    HISTORY_PAGE_SIZE + 1,
    2 * HISTORY_PAGE_SIZE + 5,
  ])(
    'lists %i finished matches newest first, without the live one',
    matchCount => {
      const driver = createMatchDriver();
      const expectedIds = finishMatches(driver, matchCount);
      driver.startMatch();
      expect(loadFirstPage(driver)).toHaveLength(
        Math.min(matchCount, HISTORY_PAGE_SIZE),
      );
      expect(loadRemainingPages(driver)).toEqual(expectedIds);
    },
  );

  test('lists matches with one kick-off time once each', () => {
    const driver = createMatchDriver();
    const expectedIds = finishMatches(driver, 2 * HISTORY_PAGE_SIZE + 5, 0);
    loadFirstPage(driver);
    expect(loadRemainingPages(driver).sort()).toEqual(expectedIds.sort());
  });

  test.each([1, HISTORY_PAGE_SIZE])(
    'skips nothing after the last %i of a page are deleted',
    deletedCount => {
      const driver = createMatchDriver();
      const ids = finishMatches(driver, HISTORY_PAGE_SIZE + 5);
      loadFirstPage(driver);
      for (const id of ids.splice(
        HISTORY_PAGE_SIZE - deletedCount,
        deletedCount,
      )) {
        deleteMatch(driver, id);
      }
      expect(loadRemainingPages(driver)).toEqual(ids);
    },
  );
});

test.each([
  [
    [],
    [],
    [0, 0],
    { winner: null, ending: 'abandoned', terminationLabel: 'PENS' },
  ],
  [
    ['away', 'home', 'away'],
    [],
    [1, 2],
    { winner: 'away', ending: 'regulation' },
  ],
  [
    ['home', 'away'],
    [false],
    [1, 1],
    {
      winner: null,
      ending: 'abandoned',
      terminationLabel: 'PENS',
      shootoutScore: { home: 0, away: 0 },
    },
  ],
  [
    ['home', 'away'],
    [true, true, false, true, false],
    [1, 1],
    { winner: 'away', ending: 'shootout', shootoutScore: { home: 1, away: 2 } },
  ],
])(
  'goals %j and kicks %j are summarized',
  (scoringTeams, kicks, [home, away], expectedResult) => {
    const driver = startTestMatch({ tieBreak: 'pens', shootoutKickCount: 3 });
    driver.saveTeamEvent('corner', 'home');
    scoringTeams.forEach(team => driver.saveTeamEvent('goal', team));
    driver.endPeriods(2);
    kicks.forEach(driver.saveKick);
    driver.terminateMatch(true);
    expect(loadFirstPage(driver)).toEqual([
      {
        id: driver.getMatch().record.id,
        createdAt: '2027-03-06T14:00:00.000Z',
        homeName: 'Riverside',
        awayName: 'Rovers',
        formatName: 'Custom',
        kitColors: { home: 'green', away: 'blue' },
        result: {
          score: { home, away },
          shootoutScore: null,
          terminationLabel: null,
          ...expectedResult,
        },
      },
    ]);
  },
);

test('reading a finished match leaves the live match published', () => {
  const driver = startTestMatch();
  driver.saveTeamEvent('goal', 'home', 'Sam');
  driver.endPeriods(2);
  const finishedMatch = driver.getMatch();
  driver.startMatch();
  expect(driver.store.actions.loadMatch(finishedMatch.record.id)).toEqual(
    finishedMatch,
  );
  expect(driver.getMatch().status).toBe('live');
});

test("deleting a match removes all of its rows and no other match's", () => {
  const driver = createMatchDriver();
  const [keptId, deletedId] = [1, 2].map(() => {
    driver.startMatch({ sinBinEnabled: true });
    driver.saveTeamEvent('sinBin', 'home', 'Sam');
    driver.endPeriods(2);
    return driver.getMatch().record.id;
  });
  const expectedTables = dumpMatchRows(driver.services.sqlConnection, keptId);

  deleteMatch(driver, deletedId);

  expect(dumpTables(driver.services.sqlConnection)).toEqual(expectedTables);
  expect(driver.undoLastEvent()).toEqual({ reason: 'actionUnavailable' });
  expect(driver.store.actions.loadMatch(deletedId)).toBeNull();
  // The match before it does not become correctable again.
  driver.relaunchStore();
  expect(driver.store.getState().match).toBeNull();
});

test('the list follows the latest match as it is finished, corrected and reopened', () => {
  const driver = startTestMatch();
  const listWinners = () =>
    driver.store.getState().history.matches.map(({ result }) => result.winner);
  driver.endPeriods(2);
  expect(listWinners()).toEqual(['draw']);
  driver.addTeamEvent('goal', 'away', 20);
  expect(listWinners()).toEqual(['away']);
  driver.undoLastEvent();
  driver.undoLastEvent();
  expect(listWinners()).toEqual([]);
});
