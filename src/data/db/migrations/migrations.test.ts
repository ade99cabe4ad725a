import * as z from 'zod';
import { MINUTE_MS } from '@domain/duration';
import { getMatchResult } from '@domain/match/report/result';
import { readClock } from '@domain/match/timeline/readClock';
import { createMatchDriver } from '@test/createMatchDriver';
import { createTestServices } from '@test/createTestServices';
import { loadFixture } from '@test/loadFixture';

test('a database of schema version 1 opens whole', () => {
  const services = createTestServices();
  loadFixture(services.sqlConnection, 'schemaVersion1');

  services.clock.advanceTime(135 * MINUTE_MS);
  const driver = createMatchDriver(services);

  expect(driver.getClockText()).toBe('14:00');
  expect(driver.store.getState()).toMatchObject({
    savedFormats: [{ name: 'County Cup', halfLengthMin: 30, tieBreak: 'pens' }],
    history: {
      matches: [
        {
          formatName: 'County Cup',
          result: { shootoutScore: { home: 0, away: 2 } },
        },
      ],
    },
    match: {
      sinBins: [{ player: 'Kim', returned: false }],
      record: {
        rosters: { home: ['José', 'Sam'], away: [] },
        events: [
          { type: 'goal', player: 'José', matchMinute: 11 },
          { type: 'stoppageStart', team: 'away', note: 'Injury' },
          { type: 'stoppageEnd' },
          { type: 'clockCorrection', correctionMs: 60_000 },
          { type: 'subOut', player: 'José', playerIn: 'Sam' },
          { type: 'sinBin', team: 'away' },
        ],
      },
    },
  });
});

describe('a database of schema version 2', () => {
  let driver;

  beforeEach(() => {
    const services = createTestServices();
    loadFixture(services.sqlConnection, 'schemaVersion2');
    // The last sample was stored at minute 136, with the phone's time 1 h behind.
    services.clock.advanceTime(140 * MINUTE_MS);
    services.clock.shiftWallTime(-60 * MINUTE_MS);
    driver = createMatchDriver(services);
  });

  test('opens with the schema of a new database', () => {
    const [migrated, expected] = [driver, createMatchDriver()].map(
      ({ services }) =>
        services.sqlConnection
          .executeSql('SELECT sql FROM sqlite_schema ORDER BY name')
          .map(({ sql }) => sql?.replace(/\s+/g, ' ')),
    );
    expect(migrated).toEqual(expected);
  });

  test('keeps its format and preferences', () => {
    expect(driver.store.getState()).toMatchObject({
      keepsScreenOn: true,
      savedFormats: [driver.getMatch().record.formatSnapshot],
    });
    expect(driver.store.actions.loadSetupDraft(z.unknown())).toEqual({
      homeName: 'Borough',
    });
  });

  test('keeps its finished matches', () => {
    const { matches } = driver.store.getState().history;
    const states = matches.map(({ id }) => driver.store.actions.loadMatch(id));
    const results = states.map(getMatchResult);
    expect(matches.map(({ result }) => result)).toEqual(results);
    expect(results).toMatchObject([
      {
        ending: 'abandoned',
        terminationLabel: "32'",
        winner: null,
        score: { home: 1, away: 0 },
      },
      {
        ending: 'shootout',
        winner: 'home',
        shootoutScore: { home: 1, away: 0 },
      },
    ]);
    expect(states[0]).toMatchObject({
      goals: [{ goalType: 'penalty' }],
      cards: [
        { type: 'sinBin' },
        { note: 'Dissent' },
        { type: 'secondYellowRed' },
      ],
      sinBins: [{ returned: true }],
    });
  });

  test('resumes its live match in a stoppage', () => {
    const match = driver.getMatch();
    expect(driver.getClockText()).toBe('14:00');
    expect(readClock(match, driver.getNowMs()).runningStoppageMs).toBe(
      4 * MINUTE_MS,
    );
    expect(match).toMatchObject({
      score: { home: 1, away: 1 },
      sinBins: [{ player: '#4 Kim', endsAt: null, remainingMs: 5 * MINUTE_MS }],
      record: {
        formatSnapshot: {
          name: 'Under 9s',
          periodCount: 4,
          quarterBreakMin: 3,
          substitutionWindowLimit: 3,
          sinBinCountsAsYellow: true,
        },
        kitColors: { home: 'red', away: 'sky' },
        rosters: { home: ['#7 Sam Lee', 'José'], away: ['#4 Kim'] },
        events: [
          { seq: 1, team: 'home', goalType: 'ownGoal', player: '#4 Kim' },
          { seq: 3, correctionMs: MINUTE_MS },
          { seq: 4, type: 'periodEnd', period: 'Q1' },
          { seq: 5, playerIn: '#7 Sam Lee', period: 'Q1', isInBreak: true },
          { seq: 6, type: 'periodStart', period: 'Q2' },
          { seq: 7, type: 'goal', matchMinute: 7, isMinuteManual: true },
          { seq: 8, type: 'sinBin', matchMinute: 12 },
          { seq: 9, type: 'stoppageStart', team: 'home', note: 'Injury' },
        ],
      },
    });
  });
});
