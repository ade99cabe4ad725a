import { ACTION_UNAVAILABLE } from '@domain/match/events/MatchChange';
import { isolateText } from '@domain/text';
import { createMatchDriver, startTestMatch } from '@test/createMatchDriver';
import { dumpTables } from '@test/dumpTables';
import { flushPromises } from '@test/flushPromises';
import { discardAndStartMatch } from '@test/ownedWrites';
import { recordStatements } from '@test/recordStatements';
import { selectLiveMatch } from './selectors';

test('without a match, a match action is unavailable', () => {
  const driver = createMatchDriver();
  expect(driver.store.getState().match).toBeNull();
  expect(driver.saveTimingEvent('periodEnd')).toEqual(ACTION_UNAVAILABLE);
});

describe('a relaunch', () => {
  test.each([
    ['live', 0],
    ['halfTime', 1],
    ['breakBeforeET', 2],
    ['shootout', 4],
  ])(
    'resumes status %s, with a goal that was not yet named',
    (status, endedCount) => {
      const rosters = { home: ['Sam', 'Kim'], away: [] };
      const driver = startTestMatch(
        { tieBreak: 'extraTimeThenPens' },
        { rosters },
      );
      driver.saveTeamEvent('goal', 'home', 'Sam');
      driver.advanceClock(7);
      driver.saveTeamEvent('goal', 'away');
      driver.endPeriods(endedCount);
      driver.advanceClock(600);

      driver.relaunchStore();

      expect(driver.getMatch()).toMatchObject({
        status,
        score: { home: 1, away: 1 },
        record: { rosters },
      });
      expect(driver.getMatch().record.events.slice(0, 2)).toMatchObject([
        { team: 'home', player: 'Sam', matchMinute: 1 },
        { team: 'away', player: null, matchMinute: 8 },
      ]);
    },
  );

  test('keeps a finished match correctable, and does not resume it', () => {
    const driver = startTestMatch();
    driver.endPeriods(2);
    driver.relaunchStore();
    expect(selectLiveMatch(driver.store.getState())).toBeNull();
    driver.addTeamEvent('goal', 'away', 23);
    driver.relaunchStore();
    expect(driver.getMatch().winner).toBe('away');
  });
});

describe('restorePreviousRecord', () => {
  function undoThreeEvents() {
    const driver = startTestMatch({ sinBinEnabled: true });
    ['corner', 'goal', 'sinBin'].forEach(type =>
      driver.saveTeamEvent(type, 'home'),
    );
    const expectedTables = dumpTables(driver.services.sqlConnection);
    [1, 2, 3].forEach(driver.undoLastEvent);
    return { driver, expectedTables };
  }

  test('reverses several removals, and the alert is scheduled', async () => {
    const { driver, expectedTables } = undoThreeEvents();
    expect([1, 2, 3, 4].map(driver.restorePreviousRecord)).toEqual([
      ...Array(3).fill('committed'),
      ACTION_UNAVAILABLE,
    ]);
    await flushPromises();
    expect(dumpTables(driver.services.sqlConnection)).toEqual(expectedTables);
    expect(driver.services.notifier.pendingAlerts.size).toBe(1);
  });

  test.each([
    ['another change', driver => driver.saveTeamEvent('corner', 'away')],
    ['a launch', driver => driver.relaunchStore()],
    ['a kick-off', driver => discardAndStartMatch(driver)],
  ])('is unavailable after %s', (_, applyChange) => {
    const { driver } = undoThreeEvents();
    applyChange(driver);
    expect(driver.restorePreviousRecord()).toEqual(ACTION_UNAVAILABLE);
  });
});

test('previewCommand neither stores nor publishes', () => {
  const { store, services, getNowMs } = startTestMatch();
  const previousState = store.getState();
  const statements = recordStatements(services.sqlConnection, () => {
    const command = { name: 'saveEvent', type: 'periodEnd', at: getNowMs() };
    expect(store.actions.previewCommand(command).match.status).toBe('halfTime');
  });
  expect(statements).toEqual([]);
  expect(store.getState()).toBe(previousState);
});

test.each([0, 2])(
  'with %i periods ended, a relaunch adds no statement to the next save',
  endedCount => {
    const driver = startTestMatch();
    driver.advanceClock(30);
    driver.endPeriods(endedCount);
    const recordCornerStatements = () =>
      recordStatements(driver.services.sqlConnection, () =>
        expect(driver.addTeamEvent('corner', 'away', 20)).toBe('committed'),
      );
    const expectedStatements = recordCornerStatements();
    driver.relaunchStore();
    expect(recordCornerStatements()).toHaveLength(expectedStatements.length);
  },
);

test('a goal writes only its own row', () => {
  const driver = startTestMatch({ sinBinEnabled: true });
  driver.saveTeamEvent('sinBin', 'home', 'Sam');
  expect(
    recordStatements(driver.services.sqlConnection, () =>
      driver.saveTeamEvent('goal', 'home'),
    ),
  ).toEqual([
    'BEGIN IMMEDIATE',
    expect.stringMatching(/^INSERT INTO events/),
    'COMMIT',
  ]);
});

test('SQL, HTML and emoji are stored and announced as typed', async () => {
  const homeName = "Robert'); DROP TABLE events;--";
  const player = '<b>Ng</b> 🧤';
  const rosters = { home: [player, '"\\'], away: [] };
  const driver = startTestMatch({ sinBinEnabled: true }, { homeName, rosters });
  driver.saveTeamEvent('sinBin', 'home', player);
  await flushPromises();
  driver.relaunchStore();
  driver.advanceClock(10);
  expect(driver.getMatch().record).toMatchObject({
    homeName,
    rosters,
    events: [{ player }],
  });
  expect(driver.services.notifier.firedAlerts).toMatchObject([
    { body: `${isolateText(player)} (${isolateText(homeName)}) may return` },
  ]);
});
