import { PRESET_FORMATS } from '@domain/format/presets';
import { createMatchDriver, startTestMatch } from '@test/createMatchDriver';
import { dumpTables } from '@test/dumpTables';
import { HISTORY_PAGE_SIZE } from './historyActions';

/** Returns the ids of the new matches, newest first. */
function finishMatches(driver, matchCount, intervalMin = 1) {
  return Array.from({ length: matchCount }, () => {
    driver.advanceClock(intervalMin);
    driver.startMatch();
    driver.saveTimingEvent('matchTermination');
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
        driver.store.actions.deleteMatch(id);
      }
      expect(loadRemainingPages(driver)).toEqual(ids);
    },
  );
});

test.each([
  [[], [], { home: 0, away: 0 }, null],
  [['away', 'home', 'away'], [], { home: 1, away: 2 }, null],
  [['home', 'away'], [false], { home: 1, away: 1 }, { home: 0, away: 0 }],
  [
    ['home', 'away'],
    [true, true, false, true, false],
    { home: 1, away: 1 },
    { home: 1, away: 2 },
  ],
])(
  'goals %j and kicks %j are summarized',
  (scoringTeams, kicks, score, shootoutScore) => {
    const driver = startTestMatch({ tieBreak: 'pens', shootoutKickCount: 3 });
    driver.saveTeamEvent('corner', 'home');
    scoringTeams.forEach(team => driver.saveTeamEvent('goal', team));
    driver.endPeriods(2);
    kicks.forEach(driver.saveKick);
    driver.saveTimingEvent('matchTermination');
    expect(loadFirstPage(driver)).toEqual([
      {
        id: driver.getMatch().record.id,
        createdAt: '2027-03-06T14:00:00.000Z',
        homeName: 'Riverside',
        awayName: 'Rovers',
        formatName: 'Custom',
        score,
        shootoutScore,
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
  const [tablesWithOneMatch] = [1, 2].map(() => {
    driver.startMatch({ sinBinEnabled: true });
    driver.saveTeamEvent('sinBin', 'home', 'Sam');
    driver.endPeriods(2);
    return dumpTables(driver.services.sqlConnection);
  });
  const { id } = driver.getMatch().record;

  driver.store.actions.deleteMatch(id);

  expect(dumpTables(driver.services.sqlConnection)).toEqual(tablesWithOneMatch);
  expect(driver.store.actions.undoLastEvent()).toBe('actionUnavailable');
  expect(() => driver.store.actions.loadMatch(id)).toThrow(id);
});

test('lastFinishedFormatId follows finishing, Undo, a relaunch and deletion', () => {
  const [, sevenASide, fiveASide] = PRESET_FORMATS;
  const driver = createMatchDriver();
  const getFormatId = () => driver.store.getState().lastFinishedFormatId;
  for (const formatSnapshot of [sevenASide, fiveASide]) {
    driver.startMatch({}, { formatSnapshot });
    driver.advanceClock(60);
    driver.endPeriods(2);
    expect(getFormatId()).toBe(formatSnapshot.id);
  }
  driver.store.actions.undoLastEvent();
  expect(getFormatId()).toBe(sevenASide.id);
  driver.relaunchStore();
  expect(getFormatId()).toBe(sevenASide.id);
  driver.store.actions.deleteMatch(loadFirstPage(driver)[0].id);
  expect(getFormatId()).toBeNull();
});
