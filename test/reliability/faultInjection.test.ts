import { isDiskFullError } from '@data/db/errors';
import { selectIsWriteLocked } from '@data/store/selectors';
import { DEFAULT_RULES } from '@domain/format/presets';
import { dumpTables } from '../dumpTables';
import { failAfterNextCommit } from '../failAfterNextCommit';
import { failNextCommit } from '../failNextCommit';
import { failNextStatement } from '../failNextStatement';
import { flushPromises } from '../flushPromises';
import { recordStatements } from '../recordStatements';
import { applyStep } from './applyStep';
import { createSnapshot } from './createSnapshot';
import { COMMAND_NAMES } from './stepArbitraries';
import { createPopulatedDriver, WRITE_CASES } from './writeCases';

const BACKGROUND_WRITE_NAMES = ['saveSetupDraft', 'sampleClock'];

/** Returns everything that a failed write must leave unchanged. */
async function captureState({ services, store }) {
  await flushPromises();
  return {
    tables: dumpTables(services.sqlConnection),
    published: { ...store.getState(), failedWrite: null },
    alerts: [...services.notifier.pendingAlerts.values()],
  };
}

/** Retries and expects the result of an immediate success. */
function expectRetryToWriteOnce(driver, expectedSnapshot) {
  // A match write keeps its original time, and a form is submitted anew.
  driver.advanceClock(selectIsWriteLocked(driver.store.getState()) ? 3 : 0);
  driver.store.actions.retryFailedWrite();
  expect(driver.store.getState().failedWrite).toBeNull();
  driver.store.actions.retryFailedWrite();
  expect(createSnapshot(driver)).toEqual(expectedSnapshot);
}

test('every command and every store action that writes has a case', () => {
  const testedNames = Object.values(WRITE_CASES).map(
    steps => steps.at(-1).name,
  );
  const delegatingNames = [
    'dispatchCommand',
    'retryFailedWrite',
    'checkWallTime',
  ];
  const actionNames = Object.keys(createPopulatedDriver().store.actions).filter(
    name =>
      !/^(load|preview|refresh|dismiss)/.test(name) &&
      !delegatingNames.includes(name),
  );
  expect(
    [...COMMAND_NAMES, ...actionNames].filter(
      name => !testedNames.includes(name),
    ),
  ).toEqual(BACKGROUND_WRITE_NAMES);
});

test.each(BACKGROUND_WRITE_NAMES)(
  'a failure of %s is not reported and blocks nothing',
  name => {
    const driver = createPopulatedDriver();
    const { sqlConnection } = driver.services;
    const previousTables = dumpTables(sqlConnection);
    failNextStatement(sqlConnection, () => true);

    driver.store.actions[name]('Albion');

    expect(dumpTables(sqlConnection)).toEqual(previousTables);
    expect(driver.store.getState().failedWrite).toBeNull();
    expect(driver.saveTeamEvent('goal', 'home')).toBe('committed');
  },
);

describe.each(Object.entries(WRITE_CASES))('%s', (_name, steps) => {
  const createPreparedDriver = () => createPopulatedDriver(steps.slice(0, -1));
  const executeWrite = driver => applyStep(driver, steps.at(-1));
  let statements;
  let expectedSnapshot;

  beforeAll(() => {
    const reference = createPreparedDriver();
    statements = recordStatements(reference.services.sqlConnection, () =>
      executeWrite(reference),
    );
    expectedSnapshot = createSnapshot(reference);
  });

  test('a failure of any statement changes nothing until Retry', async () => {
    expect(statements).toContainEqual(
      expect.stringMatching(/^(INSERT|UPDATE|DELETE|REPLACE)/),
    );
    const beginIndex = statements.indexOf('BEGIN IMMEDIATE');
    for (const [failingIndex, sql] of [...statements.entries()].slice(
      beginIndex,
    )) {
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
    failAfterNextCommit(driver.services.sqlConnection);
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
    expect(applyStep(driver, { name: 'deleteFormat', offset: 0 })).toBe(
      'committed',
    );
    driver.relaunchStore();
    expect(driver.listEventTypes()).toEqual(['sinBin']);
  });
});

describe('under max_page_count', () => {
  const createEventStep = type => ({
    name: 'saveEvent',
    type,
    team: 'home',
  });
  const createSteps = createStep =>
    Array.from({ length: 200 }, (_, index) => createStep(index)).flat();

  test.each([
    ['goals', [], () => createEventStep('goal')],
    ['sin bins', [], () => createEventStep('sinBin')],
    ['stoppages', [], () => ({ name: 'toggleStoppage' })],
    [
      'clock corrections',
      [],
      () => ({ name: 'correctClock', correctionMs: 1 }),
    ],
    [
      'kicks',
      Array(7).fill({ name: 'togglePeriod' }),
      () => ({ name: 'saveEvent', type: 'penalty', scored: true }),
    ],
    [
      'player names',
      createSteps(() => createEventStep('goal')),
      offset => ({
        name: 'setEventPlayer',
        offset,
        field: 'player',
        text: '🧤'.repeat(40),
      }),
    ],
    [
      'stoppage reasons',
      createSteps(() => ({ name: 'toggleStoppage' })),
      offset => ({
        name: 'setStoppageDetails',
        offset,
        team: 'home',
        note: '🧤'.repeat(80),
      }),
    ],
    [
      'formats',
      [],
      () => ({ name: 'saveFormat', rules: DEFAULT_RULES, offset: null }),
    ],
    [
      'matches',
      [],
      () => [
        { name: 'saveEvent', type: 'matchTermination', isAbandoned: false },
        { name: 'advanceClock', durationMs: 1000 },
        { name: 'startMatch', rules: DEFAULT_RULES },
      ],
    ],
  ])(
    'saving %s until SQLITE_FULL loses nothing',
    async (_, initialSteps, createStep) => {
      const driver = createPopulatedDriver(initialSteps);
      const reference = createPopulatedDriver(initialSteps);
      const { sqlConnection } = driver.services;
      // SQLite raises a lower value to the current page count.
      sqlConnection.executeSql('PRAGMA max_page_count = 1');
      const steps = createSteps(createStep);

      const failedIndex = steps.findIndex(
        step => applyStep(driver, step) === 'failed',
      );

      expect(isDiskFullError(driver.store.getState().failedWrite.error)).toBe(
        true,
      );
      driver.store.actions.retryFailedWrite();
      expect(driver.store.getState().failedWrite).not.toBeNull();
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

  test.each(['undoLastEvent', 'deleteMatch', 'deleteFormat'])(
    '%s works on a full database',
    name => {
      const driver = createPopulatedDriver();
      driver.services.sqlConnection.executeSql('PRAGMA max_page_count = 1');
      const results = createSteps(() => createEventStep('goal')).map(step =>
        applyStep(driver, step),
      );
      expect(results).toContain('failed');
      driver.store.actions.dismissFailedWrite();
      expect(applyStep(driver, { name, offset: 0 })).toBe('committed');
    },
  );
});
