import { createMatchStore } from '@data/store/createMatchStore';
import type { StoreCommand } from '@data/store/matchActions';
import type { StartMatchCommand } from '@data/store/setupActions';
import type { OwnedWriteOptions, WriteResult } from '@data/store/types';
import { MINUTE_MS, SECOND_MS } from '@domain/duration';
import { UNSAVED_FORMAT } from '@domain/format/presets';
import type { FormatRules } from '@domain/format/rulesSchema';
import { isTeamEvent } from '@domain/match/events/MatchEvent';
import type {
  EventPosition,
  TeamEventType,
} from '@domain/match/events/MatchEvent';
import { getClockText } from '@domain/match/timeline/clockDisplay';
import {
  listMinutePositions,
  listUntimedPositions,
} from '@domain/match/timeline/positionChoices';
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
    listMinuteLabels: (): string[] =>
      driver.getMatch().record.events.map(driver.getPositionLabel),
    /** Returns each team event in match order, such as `goal 45+2`. */
    listTeamEvents: (): string[] =>
      driver
        .getMatch()
        .orderedEvents.filter(isTeamEvent)
        .map(event => `${event.type} ${driver.getPositionLabel(event)}`),
    getPositionLabel(position: EventPosition): string {
      const match = driver.getMatch();
      return getMinuteLabel(match, position) ?? getPeriodLabel(match, position);
    },
    /** Returns the position that a card can be given as `56`, `45+2` or `HT`. */
    getPosition(label: string): EventPosition {
      const match = driver.getMatch();
      const [minute = 0, addedMinute = 0] = label.split('+').map(Number);
      const position = [
        ...listMinutePositions(match, minute + addedMinute, driver.getNowMs()),
        ...listUntimedPositions(match, 'yellow'),
      ].find(other => driver.getPositionLabel(other) === label);
      if (!position) {
        throw new RangeError(`No available position has the label ${label}`);
      }
      return position;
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
        ? driver.addTeamEventAt(type, team, position, ...players)
        : { reason: 'positionUnavailable' };
    },
    addTeamEventAt: (
      type: TeamEventType,
      team: Team,
      position: EventPosition,
      ...players: Players
    ): WriteResult =>
      setPlayers(
        driver.dispatchCommand({ name: 'addEvent', type, team, position }),
        players,
      ),
    /** Submits Edit match with `rules` and `overrides` changed. */
    editMatch(
      rules: Partial<FormatRules>,
      overrides?: Partial<MatchSetup>,
    ): WriteResult {
      const { record } = driver.getMatch();
      const formatSnapshot = { ...record.formatSnapshot, ...rules };
      return driver.dispatchCommand({
        name: 'editMatch',
        setup: { ...record, formatSnapshot, ...overrides },
      });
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
