import { countCharacters, getNameKey, sanitizeText } from '../text';
import { getAvailableActions } from './availableActions';
import { classifyYellowCards, isYellowCard } from './cards';
import { createEvent } from './createEvent';
import type { EventCommand } from './createEvent';
import {
  createEligibilityCheck,
  getPlayerFields,
  MAX_PLAYER_NAME_LENGTH,
} from './players';
import type {
  ChangeResult,
  MatchEvent,
  MatchRecord,
  MatchSetup,
  MatchState,
  PlayerField,
  Team,
} from './types';

export const MAX_NOTE_LENGTH = 80;

export interface NamePlayerCommand {
  seq: number;
  field: PlayerField;
  /** A blank name clears the field. */
  name: string;
}

export interface DescribeStoppageCommand {
  seq: number;
  team: Team | null;
  /** A blank note clears the reason. */
  note: string;
}

function replaceEvent(record: MatchRecord, event: MatchEvent): MatchRecord {
  const events = [...record.events];
  events[event.seq - 1] = event;
  return {
    ...record,
    events: isYellowCard(event) ? classifyYellowCards(events) : events,
  };
}

export function createMatchRecord(
  id: string,
  setup: MatchSetup,
  kickOffAtMs: number,
): MatchRecord {
  return {
    id,
    createdAt: new Date(kickOffAtMs).toISOString(),
    shootoutFirstTeam: 'home',
    events: [],
    returnedEventIds: [],
    ...setup,
  };
}

export function appendEvent(
  state: MatchState,
  command: EventCommand,
): ChangeResult {
  const result = createEvent(state, command);
  return typeof result === 'string'
    ? result
    : { ...state.record, events: [...state.record.events, result] };
}

export function removeLastEvent({ record }: MatchState): ChangeResult {
  const lastEvent = record.events.at(-1);
  if (!lastEvent) {
    return 'actionUnavailable';
  }
  return {
    ...record,
    events: record.events.slice(0, -1),
    returnedEventIds: record.returnedEventIds.filter(id => id !== lastEvent.id),
  };
}

export function namePlayer(
  { record }: MatchState,
  { seq, field, name: typedName }: NamePlayerCommand,
): ChangeResult {
  const event = record.events[seq - 1];
  if (!event || !getPlayerFields(event.type).includes(field)) {
    return 'actionUnavailable';
  }
  const name = sanitizeText(typedName);
  if (name === '') {
    return replaceEvent(record, { ...event, [field]: null });
  }
  if (countCharacters(name) > MAX_PLAYER_NAME_LENGTH) {
    return 'nameTooLong';
  }
  return (
    createEligibilityCheck(record, event, field)(getNameKey(name)) ??
    replaceEvent(record, { ...event, [field]: name })
  );
}

export function describeStoppage(
  { record }: MatchState,
  { seq, team, note: typedNote }: DescribeStoppageCommand,
): ChangeResult {
  const event = record.events[seq - 1];
  if (event?.type !== 'stoppageStart') {
    return 'actionUnavailable';
  }
  const note = sanitizeText(typedNote);
  return countCharacters(note) > MAX_NOTE_LENGTH
    ? 'noteTooLong'
    : replaceEvent(record, { ...event, team, note: note || null });
}

export function returnPlayer(
  { record, sinBins }: MatchState,
  eventId: string,
): ChangeResult {
  return {
    ...record,
    returnedEventIds: sinBins
      .filter(sinBin => sinBin.returned || sinBin.eventId === eventId)
      .map(sinBin => sinBin.eventId),
  };
}

export function setShootoutFirstTeam(
  state: MatchState,
  team: Team,
): ChangeResult {
  return getAvailableActions(state).shootoutOrderChange
    ? { ...state.record, shootoutFirstTeam: team }
    : 'actionUnavailable';
}
