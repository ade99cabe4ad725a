import { MAX_PLAYER_LABEL_LENGTH } from '@domain/team/playerLabel';
import type { Team } from '@domain/team/teams';
import {
  countCharacters,
  hasVisibleCharacter,
  sanitizeText,
} from '@domain/text';
import {
  findKnownPlayer,
  getPlayerFields,
  getPlayerTeam,
  mapPlayers,
  resolveEventPlayer,
} from '../rules/knownPlayers';
import { findRefusal } from '../rules/playerChecks';
import { getRemainingMs } from '../rules/sinBins';
import { isPositionAvailable } from '../timeline/positionChoices';
import { getPositionStartAt } from '../timeline/positions';
import type { MatchRecord, MatchState } from '../types';
import { ACTION_UNAVAILABLE } from './MatchChange';
import type { ChangeKind, CommandResult } from './MatchChange';
import { isCardEvent, isPlayerEvent, isTeamEvent } from './MatchEvent';
import type {
  CardEvent,
  EventPosition,
  GoalType,
  MatchEvent,
  PlayerEvent,
  PlayerField,
  StoppageStartEvent,
} from './MatchEvent';
import { findEvent, putEvent } from './recordEdits';

export const MAX_NOTE_LENGTH = 80;

interface EventReference {
  eventId: string;
}

function updateEvent(
  record: MatchRecord,
  event: MatchEvent,
  kind: ChangeKind = 'edited',
): CommandResult {
  return { kind, event, record: putEvent(record, event) };
}

/** Returns `text` as it is stored, or null if it is blank. */
function readText(text: string): string | null {
  return hasVisibleCharacter(text) ? sanitizeText(text) : null;
}

/**
 * Returns `next` with its players resolved on their new side. A player who is
 * known only on the side that they had in `previous` is removed.
 */
function transferPlayers(
  record: MatchRecord,
  previous: PlayerEvent,
  next: PlayerEvent,
): PlayerEvent {
  if (getPlayerTeam(previous) === getPlayerTeam(next)) {
    return next;
  }
  return mapPlayers(
    next,
    label =>
      findKnownPlayer(record, next, label) ??
      (findKnownPlayer(record, previous, label) ? null : label),
  );
}

export function setEventTeam(
  { record }: MatchState,
  { eventId, team }: EventReference & { team: Team },
): CommandResult {
  const event = findEvent(record, eventId);
  if (!event || !isTeamEvent(event) || event.team === team) {
    return ACTION_UNAVAILABLE;
  }
  return updateEvent(
    record,
    isPlayerEvent(event)
      ? transferPlayers(record, event, { ...event, team })
      : { ...event, team },
    'teamChanged',
  );
}

export function setGoalType(
  { record }: MatchState,
  { eventId, goalType }: EventReference & { goalType: GoalType },
): CommandResult {
  const event = findEvent(record, eventId);
  return event?.type === 'goal'
    ? updateEvent(
        record,
        transferPlayers(record, event, { ...event, goalType }),
      )
    : ACTION_UNAVAILABLE;
}

/** Stores the player that `text` identifies. Blank `text` clears the field. */
export function setEventPlayer(
  state: MatchState,
  {
    eventId,
    field,
    text,
  }: EventReference & { field: PlayerField; text: string },
): CommandResult {
  const { record } = state;
  const event = findEvent(record, eventId);
  if (
    !event ||
    !isPlayerEvent(event) ||
    !getPlayerFields(event).includes(field)
  ) {
    return ACTION_UNAVAILABLE;
  }
  const typedLabel = readText(text);
  if (typedLabel === null) {
    return updateEvent(record, { ...event, [field]: null });
  }
  const { label } = resolveEventPlayer(record, event, field, typedLabel);
  if (countCharacters(label) > MAX_PLAYER_LABEL_LENGTH) {
    return { reason: 'nameTooLong' };
  }
  const refusal = findRefusal(state, event, field, label);
  return refusal
    ? { reason: 'playerRefused', label, status: refusal }
    : updateEvent(record, { ...event, [field]: label });
}

function updateNote(
  record: MatchRecord,
  event: CardEvent | StoppageStartEvent,
  text: string,
): CommandResult {
  const note = readText(text);
  return countCharacters(note ?? '') > MAX_NOTE_LENGTH
    ? { reason: 'noteTooLong' }
    : updateEvent(record, { ...event, note });
}

export function setCardReason(
  { record }: MatchState,
  { eventId, note }: EventReference & { note: string },
): CommandResult {
  const event = findEvent(record, eventId);
  return event && isCardEvent(event)
    ? updateNote(record, event, note)
    : ACTION_UNAVAILABLE;
}

export function setStoppageDetails(
  { record }: MatchState,
  { eventId, team, note }: EventReference & { team: Team | null; note: string },
): CommandResult {
  const event = findEvent(record, eventId);
  return event?.type === 'stoppageStart'
    ? updateNote(record, { ...event, team }, note)
    : ACTION_UNAVAILABLE;
}

export function setEventPosition(
  state: MatchState,
  { eventId, position }: EventReference & { position: EventPosition },
  nowMs: number,
): CommandResult {
  const event = findEvent(state.record, eventId);
  if (!event || !isTeamEvent(event)) {
    return ACTION_UNAVAILABLE;
  }
  if (!isPositionAvailable(state, event.type, position, nowMs)) {
    return { reason: 'positionUnavailable' };
  }
  const { period, matchMinute, isInBreak } = position;
  const at = getPositionStartAt(state, position, nowMs);
  return updateEvent(state.record, {
    ...event,
    period,
    matchMinute,
    isInBreak,
    at,
    isMinuteManual: true,
  });
}

export function toggleKick(
  { record }: MatchState,
  { eventId }: EventReference,
): CommandResult {
  const event = findEvent(record, eventId);
  return event?.type === 'penalty'
    ? updateEvent(record, { ...event, scored: !event.scored })
    : ACTION_UNAVAILABLE;
}

export function markSinBinReturned(
  { record, sinBins }: MatchState,
  { eventId }: EventReference,
  nowMs: number,
): CommandResult {
  const sinBin = sinBins.find(other => other.eventId === eventId);
  if (!sinBin || sinBin.returned) {
    return ACTION_UNAVAILABLE;
  }
  const returnedEventIds = record.events
    .map(event => event.id)
    .filter(id => id === eventId || record.returnedEventIds.includes(id));
  return {
    kind: getRemainingMs(sinBin, nowMs) > 0 ? 'returnedEarly' : 'edited',
    event: sinBin.card,
    record: { ...record, returnedEventIds },
  };
}
