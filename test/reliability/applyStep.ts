import { selectLiveMatch } from '@data/store/selectLiveMatch';
import type { WriteResult } from '@data/store/types';
import type { FormatRules } from '@domain/format/types';
import { getPlayerFields } from '@domain/match/players';
import type {
  MatchState,
  PlayerField,
  Team,
  TeamEventType,
} from '@domain/match/types';
import { createMatchSetup } from '../createMatchDriver';
import type { MatchDriver } from '../createMatchDriver';

/** `offset` selects a target among the existing ones, newest first. */
type MatchStep =
  | { kind: 'teamEvent'; type: TeamEventType; team: Team; tapAgeMs: number }
  | { kind: 'togglePeriod' | 'toggleStoppage' | 'terminateMatch' | 'undo' }
  | { kind: 'correctClock'; minutes: number }
  | { kind: 'kick'; scored: boolean }
  | { kind: 'setShootoutFirstTeam'; team: Team }
  | { kind: 'namePlayer'; offset: number; field: PlayerField; name: string }
  | {
      kind: 'describeStoppage';
      offset: number;
      team: Team | null;
      note: string;
    }
  | { kind: 'returnPlayer'; offset: number };

/** One user action or environment change, as JSON. It makes at most one write. */
export type Step =
  | MatchStep
  | { kind: 'advanceClock'; durationMs: number }
  | { kind: 'relaunch' }
  | {
      kind: 'startMatch';
      rules: FormatRules;
      savesFormat: boolean;
      discardsMatch: boolean;
    }
  | { kind: 'saveFormat'; rules: FormatRules; offset: number | null }
  | { kind: 'deleteFormat'; offset: number }
  | { kind: 'deleteMatch'; offset: number };

function selectFromEnd<Item>(
  items: readonly Item[],
  offset: number,
): Item | undefined {
  return items[items.length - 1 - (offset % items.length)];
}

function createUnusedFormatName({ store }: MatchDriver): string {
  const numbers = store.getState().savedFormats.map(({ name }) => Number(name));
  return String(Math.max(0, ...numbers) + 1);
}

function applyMatchStep(
  driver: MatchDriver,
  match: MatchState,
  step: MatchStep,
): WriteResult | undefined {
  const { actions } = driver.store;
  const { events } = match.record;
  switch (step.kind) {
    case 'teamEvent': {
      const at = driver.services.clock.getNowMs() - step.tapAgeMs;
      return actions.saveEvent({ type: step.type, team: step.team, at });
    }
    case 'togglePeriod':
      return driver.saveTimingEvent(
        match.status === 'live' ? 'periodEnd' : 'periodStart',
      );
    case 'toggleStoppage':
      return driver.saveTimingEvent(
        match.runningStoppage ? 'stoppageEnd' : 'stoppageStart',
      );
    case 'terminateMatch':
      return driver.saveTimingEvent('matchTermination');
    case 'undo':
      return actions.undoLastEvent();
    case 'correctClock':
      return driver.correctClock(step.minutes);
    case 'kick':
      return driver.saveKick(step.scored);
    case 'setShootoutFirstTeam':
      return actions.setShootoutFirstTeam(step.team);
    case 'namePlayer': {
      const { field, name, offset } = step;
      const event = selectFromEnd(
        events.filter(({ type }) => getPlayerFields(type).includes(field)),
        offset,
      );
      return event && actions.namePlayer({ seq: event.seq, field, name });
    }
    case 'describeStoppage': {
      const { team, note, offset } = step;
      const event = selectFromEnd(
        events.filter(({ type }) => type === 'stoppageStart'),
        offset,
      );
      return event && actions.describeStoppage({ seq: event.seq, team, note });
    }
    case 'returnPlayer': {
      const sinBin = selectFromEnd(match.sinBins, step.offset);
      return sinBin && actions.returnPlayer(sinBin.eventId);
    }
  }
}

/** Returns the result of the step's write, or undefined if it attempts none. */
export function applyStep(
  driver: MatchDriver,
  step: Step,
): WriteResult | undefined {
  const { actions } = driver.store;
  const { match, savedFormats } = driver.store.getState();
  switch (step.kind) {
    case 'advanceClock':
      driver.services.clock.advanceTime(step.durationMs);
      return undefined;
    case 'relaunch':
      driver.relaunchStore();
      return undefined;
    case 'startMatch':
      if (selectLiveMatch(driver.store.getState()) && !step.discardsMatch) {
        return undefined;
      }
      return actions.startMatch({
        ...createMatchSetup(step.rules, {
          rosters: { home: ['Sam', 'José'], away: ['Alex'] },
        }),
        newFormatName: step.savesFormat ? createUnusedFormatName(driver) : '',
      });
    case 'saveFormat':
      return actions.saveFormat({
        id:
          step.offset === null
            ? undefined
            : selectFromEnd(savedFormats, step.offset)?.id,
        name: createUnusedFormatName(driver),
        rules: step.rules,
      });
    case 'deleteFormat': {
      const format = selectFromEnd(savedFormats, step.offset);
      return format && actions.deleteFormat(format.id);
    }
    case 'deleteMatch': {
      // Unlike History's order, rowid order does not depend on random ids.
      const row = selectFromEnd(
        driver.services.sqlConnection.executeSql<{ id: string }>(
          "SELECT id FROM matches WHERE status = 'finished' ORDER BY rowid",
        ),
        step.offset,
      );
      return row && actions.deleteMatch(row.id);
    }
    default:
      return match ? applyMatchStep(driver, match, step) : undefined;
  }
}
