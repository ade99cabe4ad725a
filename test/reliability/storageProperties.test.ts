import { createMatchStore } from '@data/store/createMatchStore';
import { TIMED_PERIODS } from '@domain/format/periods';
import { isRestorable } from '@domain/match/events/MatchChange';
import { isTeamEvent } from '@domain/match/events/MatchEvent';
import { getMatchResult } from '@domain/match/report/result';
import { ENDINGS } from '@domain/match/rules/outcome';
import { dumpTables } from '../dumpTables';
import { getPersistentState } from '../getPersistentState';
import { applyStep } from './applyStep';
import { assertProperty } from './assertProperty';
import { createCommand } from './createCommand';
import { COMMAND_NAMES } from './stepArbitraries';

test('the sequences reach every command, status, ending, period and event type', async () => {
  const unvisited = new Set([
    ...COMMAND_NAMES,
    ...['live', 'halfTime', 'breakBeforeET', 'shootout', 'finished'],
    ...ENDINGS.map(ending => `ending ${ending}`),
    ...[...TIMED_PERIODS, 'PENS'],
    ...['goal', 'yellow', 'secondYellowRed', 'red', 'subOut', 'corner'],
    ...['sinBin', 'penalty', 'stoppageStart', 'stoppageEnd'],
    ...['periodStart', 'periodEnd', 'matchTermination', 'clockCorrection'],
  ]);
  await assertProperty((driver, step) => {
    const result = applyStep(driver, step);
    const { match } = driver.store.getState();
    if (result === 'committed' && match) {
      const { status, currentPeriod, ending, record } = match;
      [step.name, status, currentPeriod, `ending ${ending}`]
        .concat(record.events.map(({ type }) => type))
        .forEach(value => unvisited.delete(value));
    }
  });
  expect([...unvisited]).toEqual([]);
});

test('a relaunch gives the published state and time', () =>
  assertProperty((driver, step) => {
    // A refused step runs no SQL.
    if (applyStep(driver, step)?.reason) {
      return;
    }
    const [loaded, published] = [
      createMatchStore(driver.services),
      driver.store,
    ].map(store => ({
      ...getPersistentState(store),
      history: store.getState().history,
      nowMs: store.getState().match && store.getNowMs(),
    }));
    expect(loaded).toEqual(published);
  }));

test('the derived columns and tables equal the published state', () =>
  assertProperty((driver, step) => {
    const result = applyStep(driver, step);
    const { match, history } = driver.store.getState();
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
    expect(
      history.matches.find(({ id }) => id === match.record.id)?.result ?? null,
    ).toEqual(getMatchResult(match));
    expect(match.periodRuns).toMatchObject(
      selectRows(
        "SELECT * FROM period_runs WHERE matchId = ? ORDER BY period LIKE 'ET_', period",
      ),
    );
    const sinBins = [...match.sinBins].sort(
      (first, second) => first.card.seq - second.card.seq,
    );
    expect(
      sinBins.map(sinBin => ({ ...sinBin, returned: Number(sinBin.returned) })),
    ).toMatchObject(
      selectRows(`SELECT sin_bins.* FROM sin_bins JOIN events ON id = eventId
        WHERE matchId = ? ORDER BY seq`),
    );
  }));

/** Returns undefined unless `step` is a command and there is a match. */
function previewStep({ store }, step) {
  const { match } = store.getState();
  return match &&
    [...COMMAND_NAMES, 'togglePeriod', 'toggleStoppage'].includes(step.name)
    ? store.actions.previewCommand(createCommand(match, step, store.getNowMs()))
    : undefined;
}

/** Reverses each change that passes `isReversible`, and then repeats it. */
function assertReversal(commandName, isReversible) {
  return assertProperty((driver, step) => {
    const { sqlConnection } = driver.services;
    const { match } = driver.store.getState();
    const transition = previewStep(driver, step);
    if (transition?.change && isReversible(transition.change, match)) {
      const expectedTables = dumpTables(sqlConnection);
      applyStep(driver, step);
      expect(driver.dispatchCommand({ name: commandName })).toBe('committed');
      expect(dumpTables(sqlConnection)).toEqual(expectedTables);
      expect(driver.getMatch().record).toEqual(match.record);
    }
    applyStep(driver, step);
  });
}

test('a restorable change followed by restorePreviousRecord restores every table', () =>
  assertReversal('restorePreviousRecord', isRestorable));

test('a new event followed by Undo restores every table', () =>
  assertReversal(
    'undoLastEvent',
    // Undo of a timing event re-times, which moves the `at` of a manual minute
    // that the clock had not reached when it was last re-timed.
    ({ kind, event }, { record }) =>
      ['saved', 'added'].includes(kind) &&
      (isTeamEvent(event) ||
        !record.events.some(other => other.isMinuteManual)),
  ));
