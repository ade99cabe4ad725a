import { isDiskFullError } from '@data/db/errors';
import { DEFAULT_RULES } from '@domain/format/presets';
import { dumpTables } from '../dumpTables';
import { failNextCommit } from '../failNextCommit';
import { failNextStatement } from '../failNextStatement';
import { flushPromises } from '../flushPromises';
import { recordStatements } from '../recordStatements';
import { applyStep } from './applyStep';
import { createSnapshot } from './createSnapshot';
import { createPopulatedDriver, WRITE_CASES } from './writeCases';

/** Returns everything that a failed write must leave unchanged. */
async function captureState({ services, store }) {
  await flushPromises();
  return {
    tables: dumpTables(services.sqlConnection),
    published: { ...store.getState(), failedWrite: null },
    alerts: [...services.notifier.pendingAlerts.values()],
  };
}

/** Retries minutes later and expects the result of an immediate success. */
function expectRetryToWriteOnce(driver, expectedSnapshot) {
  driver.advanceClock(3);
  expect(driver.store.actions.retryFailedWrite()).toBe('committed');
  expect(driver.store.actions.retryFailedWrite()).toBe('actionUnavailable');
  expect(createSnapshot(driver)).toEqual(expectedSnapshot);
}

describe.each(WRITE_CASES)('$name', ({ prepareState, executeWrite }) => {
  let statements;
  let expectedSnapshot;

  function createPreparedDriver() {
    const driver = createPopulatedDriver();
    prepareState?.(driver);
    return driver;
  }

  beforeAll(() => {
    const reference = createPreparedDriver();
    statements = recordStatements(reference.services.sqlConnection, () =>
      executeWrite(reference),
    );
    expectedSnapshot = createSnapshot(reference);
  });

  test('a failure of any statement changes nothing until Retry', async () => {
    expect(statements).toContainEqual(
      expect.stringMatching(/^(INSERT|UPDATE|DELETE)/),
    );
    for (const [failingIndex, sql] of statements.entries()) {
      const driver = createPreparedDriver();
      const previousState = await captureState(driver);
      const message = `disk I/O error in ${sql}`;
      failNextStatement(
        driver.services.sqlConnection,
        (_, statementIndex) => statementIndex === failingIndex,
        message,
      );

      expect(executeWrite(driver)).toBe('failed');

      expect(driver.store.getState().failedWrite.error.message).toBe(message);
      expect(await captureState(driver)).toEqual(previousState);
      expectRetryToWriteOnce(driver, expectedSnapshot);
    }
  });

  test('Retry writes once after a COMMIT that succeeds but throws', () => {
    const driver = createPreparedDriver();
    const { sqlConnection } = driver.services;
    const { executeSql } = sqlConnection;
    failNextStatement(
      sqlConnection,
      sql => sql === 'COMMIT' && Boolean(executeSql(sql)),
    );
    expect(executeWrite(driver)).toBe('failed');
    expectRetryToWriteOnce(driver, expectedSnapshot);
  });
});

describe('when COMMIT and then ROLLBACK fail', () => {
  function failGoalAndRollback() {
    const driver = createPopulatedDriver();
    failNextStatement(driver.services.sqlConnection, sql => sql === 'ROLLBACK');
    failNextCommit(driver.services.sqlConnection, 'COMMIT failed');
    driver.saveTeamEvent('goal', 'home');
    return driver;
  }

  test('the error of COMMIT is reported and the first Retry succeeds', () => {
    const reference = createPopulatedDriver();
    reference.saveTeamEvent('goal', 'home');
    const driver = failGoalAndRollback();
    expect(driver.store.getState().failedWrite.error.message).toBe(
      'COMMIT failed',
    );
    expectRetryToWriteOnce(driver, createSnapshot(reference));
  });

  test('a later write does not commit the dismissed one', () => {
    const driver = failGoalAndRollback();
    driver.store.actions.dismissFailedWrite();
    expect(applyStep(driver, { kind: 'deleteFormat', offset: 0 })).toBe(
      'committed',
    );
    driver.relaunchStore();
    expect(driver.listEventTypes()).toEqual(['sinBin']);
  });
});

describe('under max_page_count', () => {
  const createEventStep = type => ({
    kind: 'teamEvent',
    type,
    team: 'home',
    tapAgeMs: 0,
  });
  const createSteps = createStep =>
    Array.from({ length: 200 }, (_, index) => createStep(index)).flat();

  test.each([
    ['goals', [], () => createEventStep('goal')],
    ['sin bins', [], () => createEventStep('sinBin')],
    ['stoppages', [], () => ({ kind: 'toggleStoppage' })],
    ['clock corrections', [], () => ({ kind: 'correctClock', minutes: 1 })],
    [
      'kicks',
      Array(7).fill({ kind: 'togglePeriod' }),
      () => ({ kind: 'kick', scored: true }),
    ],
    [
      'player names',
      createSteps(() => createEventStep('goal')),
      offset => ({
        kind: 'namePlayer',
        offset,
        field: 'player',
        name: '🧤'.repeat(40),
      }),
    ],
    [
      'stoppage reasons',
      createSteps(() => ({ kind: 'toggleStoppage' })),
      offset => ({
        kind: 'describeStoppage',
        offset,
        team: 'home',
        note: '🧤'.repeat(80),
      }),
    ],
    [
      'formats',
      [],
      () => ({ kind: 'saveFormat', rules: DEFAULT_RULES, offset: null }),
    ],
    [
      'matches',
      [],
      () => [
        { kind: 'terminateMatch' },
        { kind: 'advanceClock', durationMs: 1000 },
        { kind: 'startMatch', rules: DEFAULT_RULES },
      ],
    ],
  ])(
    'saving %s until SQLITE_FULL loses nothing',
    async (_, initialSteps, createStep) => {
      const driver = createPopulatedDriver();
      const reference = createPopulatedDriver();
      const { sqlConnection } = driver.services;
      for (const step of initialSteps) {
        applyStep(driver, step);
        applyStep(reference, step);
      }
      // SQLite raises a lower value to the current page count.
      sqlConnection.executeSql('PRAGMA max_page_count = 1');
      const steps = createSteps(createStep);

      const failedIndex = steps.findIndex(
        step => applyStep(driver, step) === 'failed',
      );

      expect(isDiskFullError(driver.store.getState().failedWrite.error)).toBe(
        true,
      );
      expect(driver.store.actions.retryFailedWrite()).toBe('failed');
      steps.slice(0, failedIndex).forEach(step => applyStep(reference, step));
      expect(createSnapshot(driver)).toEqual(createSnapshot(reference));

      sqlConnection.executeSql('PRAGMA max_page_count = 100000');
      applyStep(reference, steps[failedIndex]);
      expectRetryToWriteOnce(driver, createSnapshot(reference));
      expect(sqlConnection.executeSql('PRAGMA integrity_check')).toEqual([
        { integrity_check: 'ok' },
      ]);
    },
  );

  test.each(['undo', 'deleteMatch', 'deleteFormat'])(
    '%s works on a full database',
    kind => {
      const driver = createPopulatedDriver();
      driver.services.sqlConnection.executeSql('PRAGMA max_page_count = 1');
      const results = createSteps(() => createEventStep('goal')).map(step =>
        applyStep(driver, step),
      );
      expect(results).toContain('failed');
      driver.store.actions.dismissFailedWrite();
      expect(applyStep(driver, { kind, offset: 0 })).toBe('committed');
    },
  );
});
