import * as z from 'zod';
import { PRESET_FORMATS } from '@domain/format/presets';
import { ACTION_UNAVAILABLE } from '@domain/match/events/MatchChange';
import {
  createMatchDriver,
  createMatchSetup,
  startTestMatch,
  submitOwnedWrite,
} from '@test/createMatchDriver';
import { dumpTables } from '@test/dumpTables';
import { failNextCommit } from '@test/failNextCommit';

describe('discardedMatchId', () => {
  test('deletes every row of that unfinished match', () => {
    const driver = startTestMatch({ sinBinEnabled: true });
    driver.saveTeamEvent('sinBin', 'home', 'Sam');
    driver.endPeriods(1);
    driver.startMatch({}, { discardedMatchId: driver.getMatch().record.id });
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

  test('must name the unfinished match, or kick-off is refused', () => {
    const driver = startTestMatch();
    const finishedId = driver.getMatch().record.id;
    driver.terminateMatch();
    driver.startMatch();
    const expectedTables = dumpTables(driver.services.sqlConnection);
    for (const discardedMatchId of [undefined, finishedId]) {
      expect(driver.startMatch({}, { discardedMatchId })).toEqual(
        ACTION_UNAVAILABLE,
      );
    }
    expect(dumpTables(driver.services.sqlConnection)).toEqual(expectedTables);
  });

  test('keeps a match that has been finished since', () => {
    const driver = startTestMatch();
    driver.terminateMatch();
    const finishedMatch = driver.getMatch();
    const discardedMatchId = finishedMatch.record.id;
    expect(driver.startMatch({}, { discardedMatchId })).toBe('committed');
    expect(driver.store.actions.loadMatch(discardedMatchId)).toEqual(
      finishedMatch,
    );
  });

  test('is required for a match that a Retry has reopened', () => {
    const driver = startTestMatch();
    driver.endPeriods(2);
    failNextCommit(driver.services.sqlConnection);
    driver.undoLastEvent();
    driver.store.actions.retryFailedWrite();
    expect(driver.startMatch()).toEqual(ACTION_UNAVAILABLE);
  });
});

test('Retry of a kick-off uses the current time and form values', () => {
  const driver = createMatchDriver();
  let setup = createMatchSetup();
  failNextCommit(driver.services.sqlConnection);
  submitOwnedWrite(options => driver.store.actions.startMatch(setup, options));
  driver.advanceClock(3);
  setup = createMatchSetup({ halfLengthMin: 12 }, { homeName: 'Albion' });
  driver.store.actions.retryFailedWrite();
  driver.relaunchStore();
  expect(driver.getMatch().record).toMatchObject(setup);
  expect(driver.getClockText()).toBe('00:00');
});

test('newFormatName saves the snapshot as a custom format', () => {
  const driver = createMatchDriver();
  driver.startMatch(
    {},
    { formatSnapshot: PRESET_FORMATS[1], newFormatName: 'Cup' },
  );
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

describe("Setup's draft", () => {
  const DRAFT = { homeName: 'Albion' };

  test.each([
    ['a relaunch', driver => driver.relaunchStore(), DRAFT],
    [
      'a failed kick-off',
      driver => {
        failNextCommit(driver.services.sqlConnection);
        driver.startMatch();
      },
      DRAFT,
    ],
    ['a kick-off', driver => driver.startMatch(), null],
    ['saving null', ({ store }) => store.actions.saveSetupDraft(null), null],
    [
      'saving another shape',
      ({ store }) => store.actions.saveSetupDraft([1]),
      null,
    ],
  ])('after %s', (_, applyChange, expectedDraft) => {
    const driver = createMatchDriver();
    driver.store.actions.saveSetupDraft(DRAFT);
    applyChange(driver);
    expect(
      driver.store.actions.loadSetupDraft(z.object({ homeName: z.string() })),
    ).toEqual(expectedDraft);
  });
});
