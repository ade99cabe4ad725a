import { createMatchStore } from '@data/store/createMatchStore';
import type { StoreCommand } from '@data/store/matchActions';
import type { StartMatchCommand } from '@data/store/setupActions';
import type { OwnedWriteOptions, WriteResult } from '@data/store/types';
import { MINUTE_MS, SECOND_MS } from '@domain/duration';
import { UNSAVED_FORMAT } from '@domain/format/presets';
import type { FormatRules } from '@domain/format/rulesSchema';
import type { TeamEventType } from '@domain/match/events/MatchEvent';
import { getClockText } from '@domain/match/timeline/clockDisplay';
import { listMinutePositions } from '@domain/match/timeline/positionChoices';
import {
  getMinuteLabel,
  getPeriodLabel,
} from '@domain/match/timeline/positionLabels';
import type { MatchSetup } from '@domain/match/types';
import type { Team } from '@domain/team/teams';
import { createTestServices } from './createTestServices';

type Players = [player?: string | null, playerIn?: string | null];

export function createMatchSetup(
  rules: Partial<FormatRules> = {},
  overrides: Partial<MatchSetup> = {},
): MatchSetup {
  return {
    homeName: 'Riverside',
    awayName: 'Rovers',
    kitColors: { home: 'green', away: 'blue' },
    formatSnapshot: { ...UNSAVED_FORMAT, ...rules },
    rosters: { home: [], away: [] },
    ...overrides,
  };
}

/** Runs a write as a form that stays open does, so that Retry repeats it. */
export function submitOwnedWrite(
  executeWrite: (options: OwnedWriteOptions) => WriteResult,
): WriteResult {
  const resubmit = (): WriteResult => executeWrite({ resubmit });
  return resubmit();
}

export type MatchDriver = ReturnType<typeof createMatchDriver>;

/** Wraps the store's actions so that a caller omits timestamps and ids. */
export function createMatchDriver(services = createTestServices()) {
  /** Names the players of the event just written, as the sheet does. */
  function setPlayers(eventResult: WriteResult, players: Players): WriteResult {
    return (['player', 'playerIn'] as const).reduce((result, field, index) => {
      const text = players[index];
      return result === 'committed' && text
        ? driver.dispatchCommand({
            name: 'setEventPlayer',
            eventId: driver.getLastEvent().id,
            field,
            text,
          })
        : result;
    }, eventResult);
  }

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
    /** Returns the event with the highest `seq`. */
    getLastEvent: () => driver.getMatch().record.events.at(-1)!,
    getNowMs: () => driver.store.getNowMs(),
    getClockText: () => getClockText(driver.getMatch(), driver.getNowMs()),
    /** In `seq` order, as is `listMinuteLabels`. */
    listEventTypes: () =>
      driver.getMatch().record.events.map(({ type }) => type),
    listMinuteLabels() {
      const match = driver.getMatch();
      return match.record.events.map(
        event => getMinuteLabel(match, event) ?? getPeriodLabel(match, event),
      );
    },
    advanceClock(minutes: number, seconds = 0) {
      services.clock.advanceTime(minutes * MINUTE_MS + seconds * SECOND_MS);
    },
    startMatch: (
      rules?: Partial<FormatRules>,
      overrides?: Partial<StartMatchCommand>,
    ): WriteResult =>
      submitOwnedWrite(options =>
        driver.store.actions.startMatch(
          createMatchSetup(rules, overrides),
          options,
        ),
      ),
    dispatchCommand: (command: StoreCommand): WriteResult =>
      driver.store.actions.dispatchCommand(command),

    saveTeamEvent: (
      type: TeamEventType,
      team: Team,
      ...players: Players
    ): WriteResult =>
      setPlayers(
        driver.dispatchCommand({
          name: 'saveEvent',
          type,
          team,
          at: driver.getNowMs(),
        }),
        players,
      ),
    /** Adds a missed event. Of two readings of `matchMinute`, it takes the later. */
    addTeamEvent(
      type: TeamEventType,
      team: Team,
      matchMinute: number,
      ...players: Players
    ): WriteResult {
      const position = listMinutePositions(
        driver.getMatch(),
        matchMinute,
        driver.getNowMs(),
      ).at(-1);
      return position
        ? setPlayers(
            driver.dispatchCommand({ name: 'addEvent', type, team, position }),
            players,
          )
        : { reason: 'positionUnavailable' };
    },
    saveTimingEvent: (
      type: 'stoppageStart' | 'stoppageEnd' | 'periodStart' | 'periodEnd',
    ): WriteResult =>
      driver.dispatchCommand({
        name: 'saveEvent',
        type,
        at: driver.getNowMs(),
      }),
    terminateMatch: (isAbandoned = false): WriteResult =>
      driver.dispatchCommand({
        name: 'saveEvent',
        type: 'matchTermination',
        isAbandoned,
        at: driver.getNowMs(),
      }),
    correctClock: (minutes: number): WriteResult =>
      driver.dispatchCommand({
        name: 'correctClock',
        correctionMs: minutes * MINUTE_MS,
      }),
    saveKick: (scored: boolean): WriteResult =>
      driver.dispatchCommand({
        name: 'saveEvent',
        type: 'penalty',
        scored,
        at: driver.getNowMs(),
      }),
    undoLastEvent: (): WriteResult =>
      driver.dispatchCommand({ name: 'undoLastEvent' }),
    restorePreviousRecord: (): WriteResult =>
      driver.dispatchCommand({ name: 'restorePreviousRecord' }),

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
