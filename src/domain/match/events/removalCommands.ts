import { findStoppage } from '../timeline/buildTimeline';
import { recomputeRecord } from '../timeline/updateTimingEvent';
import type { MatchRecord, MatchState } from '../types';
import { ACTION_UNAVAILABLE } from './MatchChange';
import type { CommandResult } from './MatchChange';
import { isTeamEvent, isTimingEvent } from './MatchEvent';
import type { MatchEvent } from './MatchEvent';
import { findEvent, removeEvent } from './recordEdits';

function removeEvents(
  record: MatchRecord,
  events: MatchEvent[],
  nowMs: number,
): MatchRecord {
  const remaining = events.reduce(removeEvent, record);
  return events.some(isTimingEvent)
    ? recomputeRecord(remaining, nowMs)
    : remaining;
}

/** Removes the event with the highest `seq`. */
export function undoLastEvent(
  { record }: MatchState,
  _input: object,
  nowMs: number,
): CommandResult {
  const event = record.events.at(-1);
  return event
    ? { kind: 'undone', event, record: removeEvents(record, [event], nowMs) }
    : ACTION_UNAVAILABLE;
}

/** Removes a team event, a clock correction, or a stoppage with its end. */
export function deleteEvent(
  state: MatchState,
  { eventId }: { eventId: string },
  nowMs: number,
): CommandResult {
  const event = findEvent(state.record, eventId);
  if (
    !event ||
    !(
      isTeamEvent(event) ||
      ['clockCorrection', 'stoppageStart'].includes(event.type)
    )
  ) {
    return ACTION_UNAVAILABLE;
  }
  const endEvent = findStoppage(state, event)?.endEvent;
  const events = endEvent ? [event, endEvent] : [event];
  return {
    kind: 'deleted',
    event,
    record: removeEvents(state.record, events, nowMs),
  };
}
