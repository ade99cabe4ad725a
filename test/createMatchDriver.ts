import { createMatchStore } from '@data/store/createMatchStore';
import type { WriteResult } from '@data/store/types';
import { UNSAVED_FORMAT } from '@domain/format/presets';
import type { FormatRules } from '@domain/format/types';
import {
  formatClock,
  getElapsedMs,
  getMinuteLabel,
  MINUTE_MS,
  SECOND_MS,
} from '@domain/match/clock';
import type {
  MatchSetup,
  Team,
  TeamEventType,
  TimingEventType,
} from '@domain/match/types';
import { createTestServices } from './createTestServices';

export function createMatchSetup(
  rules: Partial<FormatRules> = {},
  overrides: Partial<MatchSetup> = {},
): MatchSetup {
  return {
    homeName: 'Riverside',
    awayName: 'Rovers',
    formatSnapshot: { ...UNSAVED_FORMAT, ...rules },
    rosters: { home: [], away: [] },
    ...overrides,
  };
}

export type MatchDriver = ReturnType<typeof createMatchDriver>;

/** Wraps the store's actions so that a caller omits timestamps and `seq`. */
export function createMatchDriver(services = createTestServices()) {
  const { clock } = services;
  const driver = {
    services,
    store: createMatchStore(services),

    /** Discards the store and loads a new one from the database. */
    relaunchStore() {
      driver.store = createMatchStore(services);
    },
    getMatch() {
      const { match } = driver.store.getState();
      if (!match) {
        throw new Error('store.match must not be null');
      }
      return match;
    },
    getClockText: () =>
      formatClock(getElapsedMs(driver.getMatch(), clock.getNowMs())),
    listEventTypes: () =>
      driver.getMatch().record.events.map(({ type }) => type),
    listMinuteLabels() {
      const { events, formatSnapshot } = driver.getMatch().record;
      return events.map(
        event => getMinuteLabel(formatSnapshot, event) ?? event.period,
      );
    },
    advanceClock(minutes: number, seconds = 0) {
      clock.advanceTime(minutes * MINUTE_MS + seconds * SECOND_MS);
    },
    startMatch: (
      rules?: Partial<FormatRules>,
      overrides?: Partial<MatchSetup>,
    ): WriteResult =>
      driver.store.actions.startMatch(createMatchSetup(rules, overrides)),

    /** Saves an event and then names its players, as the sheet does. */
    saveTeamEvent(
      type: TeamEventType,
      team: Team,
      player?: string | null,
      playerIn?: string | null,
    ): WriteResult {
      const { saveEvent, namePlayer } = driver.store.actions;
      let result = saveEvent({ type, team, at: clock.getNowMs() });
      const seq = driver.getMatch().record.events.length;
      if (result === 'committed' && player) {
        result = namePlayer({ seq, field: 'player', name: player });
      }
      if (result === 'committed' && playerIn) {
        result = namePlayer({ seq, field: 'playerIn', name: playerIn });
      }
      return result;
    },
    saveTimingEvent: (type: TimingEventType): WriteResult =>
      driver.store.actions.saveEvent({ type, at: clock.getNowMs() }),
    correctClock: (minutes: number): WriteResult =>
      driver.store.actions.saveEvent({
        type: 'clockCorrection',
        correctionMs: minutes * MINUTE_MS,
        at: clock.getNowMs(),
      }),
    saveKick: (scored: boolean): WriteResult =>
      driver.store.actions.saveEvent({
        type: 'penalty',
        scored,
        at: clock.getNowMs(),
      }),

    /** Ends `periodCount` periods, starting each one that is not yet running. */
    endPeriods(periodCount: number) {
      for (let index = 0; index < periodCount; index += 1) {
        if (driver.getMatch().status !== 'live') {
          driver.saveTimingEvent('periodStart');
        }
        driver.saveTimingEvent('periodEnd');
      }
    },
  };
  return driver;
}

/** Returns a driver on a new in-memory database, just after kick-off. */
export function startTestMatch(
  rules?: Partial<FormatRules>,
  overrides?: Partial<MatchSetup>,
): MatchDriver {
  const driver = createMatchDriver();
  driver.startMatch(rules, overrides);
  return driver;
}
