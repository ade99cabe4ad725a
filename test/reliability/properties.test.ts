import fc from 'fast-check';
import { createMatchStore } from '@data/store/createMatchStore';
import {
  getElapsedMs,
  getRunningStoppageMs,
  MINUTE_MS,
} from '@domain/match/clock';
import { getRemainingMs } from '@domain/match/sinBins';
import { getSubstitutionLimit } from '@domain/match/substitutions';
import { TEAMS } from '@domain/match/teams';
import { getNameKey } from '@domain/text';
import { createMatchDriver } from '../createMatchDriver';
import { dumpTables } from '../dumpTables';
import { flushPromises } from '../flushPromises';
import { getPersistentState } from '../getPersistentState';
import { applyStep } from './applyStep';
import { stepSequenceArbitrary } from './stepArbitraries';

const PARAMETERS = { seed: 1863, numRuns: 60, unbiased: true };

/** Calls `runStep(driver, step)` for each step of every generated sequence. */
function assertProperty(runStep) {
  const property = fc.asyncProperty(stepSequenceArbitrary, async steps => {
    const driver = createMatchDriver();
    driver.services.notifier.permissions.notifications = true;
    try {
      for (const step of steps) {
        await runStep(driver, step);
        const { failedWrite, fatalError } = driver.store.getState();
        if (failedWrite || fatalError) {
          throw failedWrite?.error ?? fatalError;
        }
      }
    } finally {
      driver.services.sqlConnection.close();
    }
  });
  return fc.assert(property, PARAMETERS);
}

/** Calls `checkMatch(match, nowMs)` after each step that leaves a match. */
function assertMatchInvariant(checkMatch) {
  return assertProperty((driver, step) => {
    applyStep(driver, step);
    const { match } = driver.store.getState();
    if (match) {
      checkMatch(match, driver.services.clock.getNowMs());
    }
  });
}

function isSamePlayer(event, other) {
  return (
    event.team === other.team &&
    event.player !== null &&
    other.player !== null &&
    getNameKey(event.player) === getNameKey(other.player)
  );
}

/** Derives the active sin bins' alerts from the event log alone. */
function listExpectedAlerts(match, nowMs) {
  if (!match || ['shootout', 'finished'].includes(match.status)) {
    return [];
  }
  const { events, returnedEventIds, formatSnapshot } = match.record;
  const dismissals = events.filter(({ type }) =>
    ['red', 'secondYellowRed'].includes(type),
  );
  return events
    .filter(
      event =>
        event.type === 'sinBin' &&
        !returnedEventIds.includes(event.id) &&
        !dismissals.some(dismissal => isSamePlayer(dismissal, event)),
    )
    .map(({ id, at, player, team }) => {
      const teamName = match.record[`${team}Name`];
      return {
        id,
        firesAtMs: at + formatSnapshot.sinBinMin * MINUTE_MS,
        title: 'Sin bin over',
        body: player
          ? `${player} (${teamName}) may return`
          : `The ${teamName} player may return`,
      };
    })
    .filter(({ firesAtMs }) => firesAtMs > nowMs);
}

test('the sequences reach every status, period and event type', async () => {
  const visited = new Set();
  await assertMatchInvariant(({ status, currentPeriod, record }) => {
    visited.add(status).add(currentPeriod);
    record.events.forEach(({ type }) => visited.add(type));
  });
  expect(visited).toEqual(
    new Set([
      ...['live', 'halfTime', 'breakBeforeET', 'shootout', 'finished'],
      ...['1H', '2H', 'ET1', 'ET2', 'PENS'],
      ...['goal', 'yellow', 'secondYellowRed', 'red', 'subOut', 'corner'],
      ...['sinBin', 'penalty', 'stoppageStart', 'stoppageEnd'],
      ...['periodStart', 'periodEnd', 'matchTermination', 'clockCorrection'],
    ]),
  );
});

test('the state loaded from SQLite equals the published state', () =>
  assertProperty((driver, step) => {
    applyStep(driver, step);
    const loadedStore = createMatchStore(driver.services);
    expect(getPersistentState(loadedStore)).toEqual(
      getPersistentState(driver.store),
    );
    const { match } = driver.store.getState();
    if (match?.status === 'finished') {
      expect(loadedStore.actions.loadMatch(match.record.id)).toEqual(match);
    }
  }));

test('the derived columns and tables equal the published state', () =>
  assertProperty((driver, step) => {
    const result = applyStep(driver, step);
    const { match } = driver.store.getState();
    if (result !== 'committed' || !match) {
      return;
    }
    const selectRows = sql =>
      driver.services.sqlConnection.executeSql(sql, [match.record.id]);
    const { status, currentPeriod, winner } = match;
    expect(
      selectRows(
        'SELECT status, currentPeriod, winner FROM matches WHERE id = ?',
      ),
    ).toEqual([{ status, currentPeriod, winner }]);
    expect(match.periodRuns).toMatchObject(
      selectRows('SELECT * FROM period_runs WHERE matchId = ? ORDER BY period'),
    );
    expect(
      selectRows(`SELECT sin_bins.* FROM sin_bins JOIN events ON id = eventId
        WHERE matchId = ? ORDER BY seq`),
    ).toEqual(
      match.sinBins.map(sinBin => ({
        ...sinBin,
        returned: Number(sinBin.returned),
      })),
    );
  }));

test('a new event followed by Undo restores every table', () =>
  assertProperty((driver, step) => {
    const { sqlConnection } = driver.services;
    const previousTables = dumpTables(sqlConnection);
    const previousMatch = driver.store.getState().match;
    applyStep(driver, step);
    const eventCount = driver.store.getState().match?.record.events.length ?? 0;
    if (previousMatch && eventCount > previousMatch.record.events.length) {
      driver.store.actions.undoLastEvent();
      expect(dumpTables(sqlConnection)).toEqual(previousTables);
      expect(driver.getMatch()).toEqual(previousMatch);
      expect(applyStep(driver, step)).toBe('committed');
    }
  }));

test('no team is over its substitution limit', () =>
  assertMatchInvariant(match => {
    const { events, formatSnapshot } = match.record;
    const subLimit = formatSnapshot.subLimit ?? Infinity;
    const teamsOverLimit = TEAMS.filter(team => {
      const substitutions = events.filter(
        event => event.type === 'subOut' && event.team === team,
      );
      const regulationEnd = events.find(
        ({ type, period }) => type === 'periodEnd' && period === '2H',
      );
      const regulationCount = substitutions.filter(
        ({ seq }) => seq < (regulationEnd?.seq ?? Infinity),
      ).length;
      return (
        regulationCount > subLimit ||
        substitutions.length >
          subLimit + formatSnapshot.extraTimeSubstitutionCount ||
        substitutions.length > getSubstitutionLimit(match)
      );
    });
    expect(teamsOverLimit).toEqual([]);
  }));

test('no duration is negative, and no countdown exceeds sinBinMin', () =>
  assertMatchInvariant((match, nowMs) => {
    const { sinBinMin } = match.record.formatSnapshot;
    const countdownsMs = match.sinBins.map(sinBin =>
      getRemainingMs(sinBin, sinBinMin, nowMs),
    );
    const durationsMs = [
      getElapsedMs(match, nowMs),
      getRunningStoppageMs(match, nowMs),
      ...match.periodRuns.map(run => run.stoppageMs),
      ...Object.values(match.teamStoppageMs),
      ...countdownsMs,
      ...countdownsMs.map(countdownMs => sinBinMin * MINUTE_MS - countdownMs),
    ];
    expect(Math.min(...durationsMs)).toBeGreaterThanOrEqual(0);
  }));

test("exactly the second of a player's yellows is a secondYellowRed", () =>
  assertMatchInvariant(({ record }) => {
    const cards = record.events.filter(({ type }) =>
      ['yellow', 'secondYellowRed'].includes(type),
    );
    expect(cards.filter(({ type }) => type === 'secondYellowRed')).toEqual(
      cards.filter(
        (card, index) =>
          cards.slice(0, index).filter(other => isSamePlayer(card, other))
            .length === 1,
      ),
    );
  }));

test('the scheduled alerts equal the active sin bins', () =>
  assertProperty(async (driver, step) => {
    const { clock, notifier } = driver.services;
    const previousMs = clock.getNowMs();
    applyStep(driver, step);
    // The app refreshes at launch, and on return from the system's clock setting.
    if (step.kind === 'relaunch' || clock.getNowMs() < previousMs) {
      driver.store.actions.refreshAlerts();
    }
    await flushPromises();
    const { match } = driver.store.getState();
    expect(Object.fromEntries(notifier.pendingAlerts)).toEqual(
      Object.fromEntries(
        listExpectedAlerts(match, clock.getNowMs()).map(alert => [
          alert.id,
          alert,
        ]),
      ),
    );
  }));
