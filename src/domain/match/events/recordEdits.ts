import type { MatchRecord } from '../types';
import { alignEventFields } from './alignEventFields';
import type { EventPosition, MatchEvent } from './MatchEvent';

export type EventBase = EventPosition &
  Pick<MatchEvent, 'id' | 'matchId' | 'seq' | 'at' | 'isMinuteManual'>;

/** Returns the common fields of the next event of `record`. */
export function createEventBase(
  record: MatchRecord,
  at: number,
  { period, matchMinute, isInBreak }: EventPosition,
  isMinuteManual = false,
): EventBase {
  const seq = (record.events.at(-1)?.seq ?? 0) + 1;
  return {
    period,
    matchMinute,
    isInBreak,
    id: `${record.id}:${seq}`,
    matchId: record.id,
    seq,
    at,
    isMinuteManual,
  };
}

/** Searches from the end, since most commands address a recent event. */
function findEventIndex({ events }: MatchRecord, eventId: string): number {
  let index = events.length - 1;
  while (index >= 0 && events[index]?.id !== eventId) {
    index -= 1;
  }
  return index;
}

export function findEvent(
  record: MatchRecord,
  eventId: string,
): MatchEvent | undefined {
  return record.events[findEventIndex(record, eventId)];
}

/** Returns `record` with `event` appended, or in place of its earlier version. */
export function putEvent(record: MatchRecord, event: MatchEvent): MatchRecord {
  const events = record.events.slice();
  const isNew = event.seq > (events.at(-1)?.seq ?? 0);
  events[isNew ? events.length : findEventIndex(record, event.id)] =
    alignEventFields(event);
  return { ...record, events };
}

export function removeEvent(
  record: MatchRecord,
  { id, seq }: MatchEvent,
): MatchRecord {
  return {
    ...record,
    events: record.events.filter(event => event.seq !== seq),
    returnedEventIds: record.returnedEventIds.filter(eventId => eventId !== id),
  };
}
