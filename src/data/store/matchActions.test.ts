import { PRESET_FORMATS } from '@domain/format/presets';
import {
  createMatchDriver,
  createMatchSetup,
  startTestMatch,
} from '@test/createMatchDriver';
import { dumpTables } from '@test/dumpTables';
import { flushPromises } from '@test/flushPromises';
import { recordStatements } from '@test/recordStatements';

test('without a match, a match action is unavailable', () => {
  const driver = createMatchDriver();
  expect(driver.store.getState().match).toBeNull();
  expect(driver.saveTimingEvent('periodEnd')).toBe('actionUnavailable');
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

  test('does not resume a finished match', () => {
    const driver = startTestMatch();
    driver.endPeriods(2);
    driver.relaunchStore();
    expect(driver.store.getState().match).toBeNull();
  });
});

describe('kick-off', () => {
  test('deletes every row of an unfinished match', () => {
    const driver = startTestMatch({ sinBinEnabled: true });
    driver.saveTeamEvent('sinBin', 'home', 'Sam');
    driver.endPeriods(1);
    driver.startMatch();
    const matchId = driver.getMatch().record.id;
    expect(dumpTables(driver.services.sqlConnection)).toMatchObject({
      formats: [],
      matches: [{ id: matchId, status: 'live' }],
      period_runs: [{ matchId, period: '1H', endedAt: null }],
      rosters: [{ matchId }, { matchId }],
      events: [],
      sin_bins: [],
    });
  });

  test('with newFormatName saves the snapshot as a custom format', () => {
    const driver = createMatchDriver();
    driver.store.actions.startMatch({
      ...createMatchSetup({}, { formatSnapshot: PRESET_FORMATS[1] }),
      newFormatName: 'Cup',
    });
    driver.relaunchStore();
    const { formatSnapshot } = driver.getMatch().record;
    expect(formatSnapshot).toMatchObject({
      name: 'Cup',
      isPreset: false,
      halfLengthMin: 25,
    });
    expect(formatSnapshot.id).not.toBe(PRESET_FORMATS[1].id);
    expect(driver.store.getState().savedFormats).toEqual([formatSnapshot]);
  });
});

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
    { body: `${player} (${homeName}) may return` },
  ]);
});
