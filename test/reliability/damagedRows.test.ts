import { MIGRATIONS } from '@data/db/migrations';
import { prepareDatabase } from '@data/db/prepareDatabase';
import { getMatchResult } from '@domain/match/report/result';
import { createMatchDriver } from '../createMatchDriver';
import { createTestServices } from '../createTestServices';
import { dumpMatchRows, dumpTables } from '../dumpTables';
import { deleteMatch } from '../ownedWrites';

/** Records every event type but `matchTermination`, and stops in the shootout. */
function playToShootout(driver) {
  driver.startMatch(
    { tieBreak: 'pens', sinBinEnabled: true },
    { rosters: { home: ['Sam'], away: [] } },
  );
  for (const type of ['corner', 'subOut', 'red', 'sinBin', 'goal']) {
    driver.advanceClock(1);
    driver.saveTeamEvent(type, 'away');
  }
  ['goal', 'yellow', 'yellow'].forEach(type =>
    driver.saveTeamEvent(type, 'home', 'Sam'),
  );
  driver.saveTimingEvent('stoppageStart');
  driver.saveTimingEvent('stoppageEnd');
  driver.correctClock(1);
  driver.endPeriods(2);
  [true, true].forEach(driver.saveKick);
  return driver.getMatch().record.id;
}

const source = createMatchDriver();
const MATCH_IDS = Object.fromEntries(
  ['intact', 'finished', 'live'].map(role => {
    source.terminateMatch();
    return [role, playToShootout(source)];
  }),
);
const SOURCE_TABLES = dumpTables(source.services.sqlConnection);

/** Copies the source's matches into schema `version`, runs `sql` and launches. */
function launchDamagedCopy(version, sql, matchId) {
  const services = createTestServices();
  const { executeSql } = services.sqlConnection;
  prepareDatabase(services.sqlConnection, MIGRATIONS.slice(0, version));
  for (const table of [
    'matches',
    'rosters',
    'period_runs',
    'events',
    'sin_bins',
  ]) {
    const values = executeSql(`PRAGMA table_info(${table})`).map(
      ({ name }) => `value ->> '${name}'`,
    );
    executeSql(`INSERT INTO ${table} SELECT ${values} FROM json_each(?)`, [
      JSON.stringify(SOURCE_TABLES[table]),
    ]);
  }
  executeSql(sql, [matchId]);
  expect(executeSql('SELECT changes() AS count')[0].count).toBeGreaterThan(0);
  services.clock.advanceTime(
    source.getNowMs() - services.clock.getWallTimeMs(),
  );
  return createMatchDriver(services);
}

function expectOtherMatchesIntact({ store }, damagedId) {
  for (const id of Object.values(MATCH_IDS).filter(
    other => other !== damagedId,
  )) {
    expect(store.actions.loadMatch(id).record).toEqual(
      source.store.actions.loadMatch(id).record,
    );
  }
}

function listHistoryIds({ store }) {
  return store.getState().history.matches.map(({ id }) => id);
}

/** Expects that the match is reported, survives a kick-off, and can be deleted. */
function expectIsolatedDamage(driver, damagedId) {
  const { actions, getState } = driver.store;
  const { sqlConnection } = driver.services;
  const isLive = damagedId === MATCH_IDS.live;
  const { events, rosters } = dumpMatchRows(sqlConnection, damagedId);
  expect(actions.loadMatch(damagedId)).toBeNull();
  expect(getState()).toMatchObject(
    isLive
      ? { match: null, damagedMatch: { id: damagedId, homeName: 'Riverside' } }
      : { match: { status: 'shootout' }, damagedMatch: null },
  );
  expect(actions.loadSetupSuggestions().recentTeams).toHaveLength(2);
  expectOtherMatchesIntact(driver, damagedId);

  driver.terminateMatch();
  expect(driver.startMatch()).toBe('committed');
  const expectedIds = Object.values(MATCH_IDS).reverse();
  expect(listHistoryIds(driver)).toEqual(expectedIds);
  expect(dumpMatchRows(sqlConnection, damagedId)).toMatchObject({
    events,
    rosters,
  });

  deleteMatch(driver, damagedId);
  driver.relaunchStore();
  expect(listHistoryIds(driver)).toEqual(
    expectedIds.filter(id => id !== damagedId),
  );
}

/** Expects that `command` commits and that a relaunch gives the same record. */
function expectDurableChange(driver, command) {
  expect(driver.dispatchCommand(command)).toBe('committed');
  const expectedRecord = driver.getMatch().record;
  driver.relaunchStore();
  expect(driver.getMatch().record).toEqual(expectedRecord);
}

function getDeleteEventSql(type) {
  return `DELETE FROM events WHERE id = (
    SELECT id FROM events WHERE matchId = ? AND type = '${type}' ORDER BY seq)`;
}

describe.each([1, 2])('in schema version %i', version => {
  describe.each(['live', 'finished'])(
    'only the %s match is affected by',
    role => {
      test.each([
        ...['{', 'null', '{"id":1,"name":[],"halfLengthMin":"x"}'].map(
          json => `UPDATE matches SET formatSnapshot = '${json}' WHERE id = ?`,
        ),
        "UPDATE matches SET createdAt = createdAt || '?' WHERE id = ?",
        "UPDATE rosters SET players = '[' WHERE matchId = ?",
        "UPDATE rosters SET players = '[7]' WHERE matchId = ?",
        ...[
          "type = 'try'",
          'team = NULL',
          'scored = NULL',
          "period = 'ET2'",
          'matchMinute = -1',
        ].map(
          assignment => `UPDATE events SET ${assignment} WHERE matchId = ?`,
        ),
        "DELETE FROM events WHERE type = 'periodStart' AND matchId = ?",
      ])('%s', sql => {
        const id = MATCH_IDS[role];
        expectIsolatedDamage(launchDamagedCopy(version, sql, id), id);
      });
    },
  );

  test.each([
    ['goal', 'live'],
    ['matchTermination', 'finished'],
  ])(
    'a missing %s that changes the status of the %s match affects only it',
    (type, role) => {
      const id = MATCH_IDS[role];
      expectIsolatedDamage(
        launchDamagedCopy(version, getDeleteEventSql(type), id),
        id,
      );
    },
  );

  test.each([
    ...[
      'yellow',
      'secondYellowRed',
      'red',
      'sinBin',
      'subOut',
      'corner',
      'penalty',
    ],
    ...['stoppageStart', 'stoppageEnd', 'clockCorrection', 'periodEnd'],
  ])(
    'without one %s row, a match opens and its next save overwrites no event',
    type => {
      const sql = getDeleteEventSql(type);
      const { store } = launchDamagedCopy(version, sql, MATCH_IDS.finished);
      expect(store.actions.loadMatch(MATCH_IDS.finished).winner).toBe('draw');

      const driver = launchDamagedCopy(version, sql, MATCH_IDS.live);
      const listEvents = () =>
        driver
          .getMatch()
          .record.events.map(({ id, team, at }) => [id, team, at]);
      const expectedEvents = listEvents();
      expectDurableChange(driver, {
        name: 'saveEvent',
        type: 'penalty',
        scored: true,
        at: driver.getNowMs(),
      });
      expect(listEvents().slice(0, -1)).toEqual(expectedEvents);
      expectOtherMatchesIntact(driver, MATCH_IDS.live);
    },
  );

  test('a damaged live match can be deleted before the next kick-off', () => {
    const driver = launchDamagedCopy(
      version,
      "UPDATE matches SET formatSnapshot = '' WHERE id = ?",
      MATCH_IDS.live,
    );
    deleteMatch(driver, MATCH_IDS.live);
    expect(driver.store.getState().damagedMatch).toBeNull();
    expect(
      Object.values(
        dumpMatchRows(driver.services.sqlConnection, MATCH_IDS.live),
      ).flat(),
    ).toEqual([]);
    expectOtherMatchesIntact(driver, MATCH_IDS.live);
  });

  test.each([
    [
      'DELETE FROM rosters WHERE matchId = ?',
      ({ record }) => ({
        name: 'editMatch',
        setup: { ...record, rosters: { home: ['Kim'], away: [] } },
      }),
    ],
    [
      "DELETE FROM sin_bins WHERE eventId LIKE ? || '%'",
      ({ sinBins }) => ({
        name: 'markSinBinReturned',
        eventId: sinBins[0].eventId,
      }),
    ],
  ])('after %s, a change to that row is stored', (sql, createCommand) => {
    const driver = launchDamagedCopy(version, sql, MATCH_IDS.live);
    expectDurableChange(driver, createCommand(driver.getMatch()));
  });
});

describe('rows derived from a missing event', () => {
  function relaunchWithoutEvent(driver, type) {
    driver.services.sqlConnection.executeSql(getDeleteEventSql(type), [
      driver.getMatch().record.id,
    ]);
    driver.relaunchStore();
  }

  test('do not prevent starting its period again', () => {
    const driver = createMatchDriver();
    driver.startMatch();
    driver.endPeriods(1);
    driver.saveTimingEvent('periodStart');
    relaunchWithoutEvent(driver, 'periodStart');
    expectDurableChange(driver, {
      name: 'saveEvent',
      type: 'periodStart',
      at: driver.getNowMs(),
    });
  });

  test('are corrected in History by the next change, which keeps the other goal', () => {
    const driver = createMatchDriver();
    driver.startMatch();
    ['Sam', 'Kim'].forEach(player =>
      driver.saveTeamEvent('goal', 'home', player),
    );
    driver.endPeriods(2);
    relaunchWithoutEvent(driver, 'goal');
    driver.addTeamEvent('goal', 'away', 20, 'Lee');
    driver.relaunchStore();
    const { match, history } = driver.store.getState();
    expect(match.goals).toMatchObject([{ player: 'Kim' }, { player: 'Lee' }]);
    expect(history.matches[0].result).toEqual(getMatchResult(match));
  });
});

describe.each(["'{'", "'[]'", `'{"uptimeMs":"x"}'`, 'NULL'])(
  'a clockSample of %s',
  value => {
    const sql = `UPDATE matches SET clockSample = ${value} WHERE id = ?`;

    test("in the live match is replaced by the phone's time", () => {
      const driver = launchDamagedCopy(2, sql, MATCH_IDS.live);
      expect(driver.getNowMs()).toBe(source.getNowMs());
      expect(driver.getMatch().record).toEqual(source.getMatch().record);
      expectOtherMatchesIntact(driver, MATCH_IDS.live);
      expect([driver.terminateMatch(), driver.startMatch()]).toEqual([
        'committed',
        'committed',
      ]);
    });

    test('in a live match that is also damaged affects only that match', () => {
      const driver = launchDamagedCopy(
        2,
        sql.replace('SET', "SET formatSnapshot = '',"),
        MATCH_IDS.live,
      );
      expectIsolatedDamage(driver, MATCH_IDS.live);
    });

    test('in a finished match leaves it in History', () => {
      const driver = createMatchDriver();
      const id = playToShootout(driver);
      driver.terminateMatch();
      driver.services.sqlConnection.executeSql(sql, [id]);
      driver.relaunchStore();
      expect(driver.startMatch()).toBe('committed');
      expect(listHistoryIds(driver)).toEqual([id]);
      expect(driver.store.actions.loadMatch(id).winner).toBe('draw');
    });
  },
);
