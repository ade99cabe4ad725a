import { deriveMatchState } from '../deriveMatchState';
import { describeEvent } from '../report/eventText';
import { includesCaution, listReclassifiedYellows } from '../rules/cards';
import { countExcessSubstitutions } from '../rules/substitutions';
import { isOnTimeline, recomputeEventMinutes } from '../timeline/positions';
import {
  correctClock,
  setClock,
  setPeriodEnd,
  setPeriodStart,
  setStoppageLength,
} from '../timeline/timingCommands';
import type { MatchRecord, MatchState } from '../types';
import {
  markSinBinReturned,
  setCardReason,
  setEventPlayer,
  setEventPosition,
  setEventTeam,
  setGoalType,
  setStoppageDetails,
  toggleKick,
} from './editCommands';
import { addEvent, saveEvent } from './entryCommands';
import { isViolation } from './MatchChange';
import type { CommandResult, MatchChange, RuleViolation } from './MatchChange';
import type { CardEvent, MatchEvent } from './MatchEvent';
import { findEvent, putEvent } from './recordEdits';
import { deleteEvent, undoLastEvent } from './removalCommands';
import { editMatch, setShootoutFirstTeam } from './setupCommands';

const COMMAND_HANDLERS = {
  saveEvent,
  addEvent,
  undoLastEvent,
  deleteEvent,
  setEventTeam,
  setEventPlayer,
  setEventPosition,
  setGoalType,
  setCardReason,
  setStoppageDetails,
  toggleKick,
  markSinBinReturned,
  correctClock,
  setClock,
  setStoppageLength,
  setPeriodStart,
  setPeriodEnd,
  editMatch,
  setShootoutFirstTeam,
};

type CommandHandlers = typeof COMMAND_HANDLERS;

/** A handler's name with its input, such as `{ name: 'deleteEvent', eventId }`. */
export type MatchCommand = {
  [Name in keyof CommandHandlers]: { name: Name } & Parameters<
    CommandHandlers[Name]
  >[1];
}[keyof CommandHandlers];

type CommandHandler = (
  state: MatchState,
  command: MatchCommand,
  nowMs: number,
) => CommandResult;

export interface Transition {
  previous: MatchState;
  match: MatchState;
  change: MatchChange;
}

/**
 * Derives the state of `record` after restoring what any change can break:
 * every event lies on the timeline, and only second yellows are stored as such.
 */
function deriveConsistentState(record: MatchRecord, nowMs: number): MatchState {
  let state = deriveMatchState(record);
  const lastEvent = state.orderedEvents.at(-1);
  const isOffTimeline = (event: MatchEvent): boolean =>
    !isOnTimeline(state, event);
  if (lastEvent && isOffTimeline(lastEvent)) {
    const events = recomputeEventMinutes(state, isOffTimeline, nowMs);
    state = deriveMatchState({ ...record, events });
  }
  const yellows = listReclassifiedYellows(state);
  return yellows.length > 0
    ? deriveMatchState(yellows.reduce(putEvent, state.record))
    : state;
}

function findNewSecondCaution(
  previous: MatchState,
  next: MatchState,
): CardEvent | null {
  return (
    next.secondCautions.find(
      card => !includesCaution(previous.secondCautions, card),
    ) ?? null
  );
}

/** Returns what `command` would make of `previous`. It stores nothing. */
export function executeCommand(
  previous: MatchState,
  command: MatchCommand,
  nowMs: number,
): Transition | RuleViolation {
  const handleCommand = COMMAND_HANDLERS[command.name] as CommandHandler;
  const result = handleCommand(previous, command, nowMs);
  if (isViolation(result)) {
    return result;
  }
  const { kind } = result;
  const isRemoval = kind === 'undone' || kind === 'deleted';
  const match = deriveConsistentState(result.record, nowMs);
  if (
    !isRemoval &&
    kind !== 'timingUpdated' &&
    countExcessSubstitutions(match) > countExcessSubstitutions(previous)
  ) {
    return { reason: 'substitutionLimit' };
  }
  // The stored event can differ from the handler's in its type or position.
  const event =
    result.event && (findEvent(match.record, result.event.id) ?? result.event);
  return {
    previous,
    match,
    change: {
      kind,
      event,
      description: event
        ? describeEvent(isRemoval ? previous : match, event)
        : 'Match settings',
      secondCaution: findNewSecondCaution(previous, match),
    },
  };
}

export function reverseTransition({
  previous,
  match,
  change,
}: Transition): Transition {
  return {
    previous: match,
    match: previous,
    change: {
      ...change,
      kind: 'restored',
      secondCaution: findNewSecondCaution(match, previous),
    },
  };
}
