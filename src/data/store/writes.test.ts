import { UNSAVED_FORMAT } from '@domain/format/presets';
import { isolateText } from '@domain/text';
import { startTestMatch, submitOwnedWrite } from '@test/createMatchDriver';
import { dumpTables } from '@test/dumpTables';
import { failAfterNextCommit } from '@test/failAfterNextCommit';
import { failNextCommit } from '@test/failNextCommit';
import {
  deleteMatch,
  discardAndStartMatch,
  saveFormat,
  setKeepsScreenOn,
} from '@test/ownedWrites';
import { selectIsWriteLocked } from './selectors';

const CUP = { ...UNSAVED_FORMAT, id: 'cup', name: 'Cup' };

const OWNED_WRITES = [
  ['kick-off', () => discardAndStartMatch(driver)],
  ['saving a format', () => saveFormat(driver, CUP)],
  [
    'deleting the match',
    () => deleteMatch(driver, driver.getMatch().record.id),
  ],
  ['Keep screen on', () => setKeepsScreenOn(driver, true)],
  [
    'a confirmed Undo',
    () =>
      submitOwnedWrite(options =>
        actions.dispatchCommand({ name: 'undoLastEvent' }, options),
      ),
  ],
];
const ALL_WRITES = [
  ['an event', () => driver.saveTeamEvent('red', 'away')],
  ['Undo', () => driver.undoLastEvent()],
  ...OWNED_WRITES,
];

let driver;
let actions;
let connection;
let onCommit;

beforeEach(() => {
  driver = startTestMatch();
  actions = driver.store.actions;
  connection = driver.services.sqlConnection;
  onCommit = jest.fn();
  driver.saveTeamEvent('corner', 'home');
  driver.advanceClock(11, 58);
});

function saveGoal() {
  return actions.dispatchCommand(
    { name: 'saveEvent', type: 'goal', team: 'away', at: driver.getNowMs() },
    { onCommit },
  );
}

function getFailedWrite() {
  return driver.store.getState().failedWrite;
}

test('a change is committed, then published, then confirmed', () => {
  const executeSql = jest.spyOn(connection, 'executeSql');
  const calls = [];
  driver.store.subscribe(() =>
    calls.push(executeSql.mock.lastCall?.[0], 'publish'),
  );
  onCommit = () => calls.push('onCommit');
  saveGoal();
  expect(calls).toEqual(['COMMIT', 'publish', 'onCommit']);
});

describe('a failed match event', () => {
  beforeEach(() => {
    failNextCommit(connection);
    saveGoal();
  });

  test('names what was not saved', () => {
    expect(getFailedWrite().description).toBe(
      `Goal 12' for ${isolateText('Rovers')}`,
    );
  });

  test.each(ALL_WRITES)('blocks %s and stays reported', (_, executeWrite) => {
    const expectedWrite = getFailedWrite();
    const expectedTables = dumpTables(connection);
    expect(executeWrite()).toBe('failed');
    expect(getFailedWrite()).toBe(expectedWrite);
    expect(dumpTables(connection)).toEqual(expectedTables);
  });

  test('can be retried until it succeeds, once, with the original minute', () => {
    driver.advanceClock(5);
    failNextCommit(connection);
    actions.retryFailedWrite();
    expect(selectIsWriteLocked(driver.store.getState())).toBe(true);
    expect(onCommit).not.toHaveBeenCalled();

    actions.retryFailedWrite();
    actions.retryFailedWrite();
    expect(getFailedWrite()).toBeNull();
    expect(onCommit).toHaveBeenCalledTimes(1);
    expect(driver.listMinuteLabels()).toEqual(['1', '12']);
  });

  test('is dropped by Dismiss, which unblocks the other writes', () => {
    actions.dismissFailedWrite();
    actions.retryFailedWrite();
    driver.saveTeamEvent('yellow', 'away');
    driver.relaunchStore();
    expect(driver.listEventTypes()).toEqual(['corner', 'yellow']);
    expect(onCommit).not.toHaveBeenCalled();
  });
});

describe('a failed write that a form or confirm owns', () => {
  describe.each([
    ['Dismiss', () => actions.dismissFailedWrite()],
    ['a later event', () => expect(saveGoal()).toBe('committed')],
  ])('has no Retry after %s', (_, dropWrite) => {
    test.each(OWNED_WRITES)('%s', (_name, executeWrite) => {
      failNextCommit(connection);
      expect(executeWrite()).toBe('failed');
      dropWrite();
      const expectedTables = dumpTables(connection);
      expect(getFailedWrite()).toBeNull();
      actions.retryFailedWrite();
      expect(dumpTables(connection)).toEqual(expectedTables);
    });
  });

  test('is retried with the values that the form holds now', () => {
    let format = CUP;
    failNextCommit(connection);
    submitOwnedWrite(options => actions.saveFormat(format, options));
    format = { ...CUP, halfLengthMin: 12 };
    actions.retryFailedWrite();
    expect(driver.store.getState().savedFormats).toEqual([format]);
  });
});

test.each(ALL_WRITES)(
  'if the COMMIT of %s succeeds but throws, the match on screen continues after Dismiss',
  (_, executeWrite) => {
    failAfterNextCommit(connection);
    expect(executeWrite()).toBe('failed');
    actions.dismissFailedWrite();

    expect(saveGoal()).toBe('committed');

    driver.relaunchStore();
    expect(driver.listEventTypes()).toEqual(['corner', 'goal']);
    expect(dumpTables(connection).matches).toHaveLength(1);
  },
);
