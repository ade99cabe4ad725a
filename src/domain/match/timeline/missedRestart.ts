import { MINUTE_MS } from '@domain/duration';
import { isPlayType } from '../events/MatchEvent';
import type { MatchEvent } from '../events/MatchEvent';
import type { MatchState } from '../types';
import { isAwaitingPeriodStart } from './buildTimeline';

/** A goal or corner up to this long after play halted is just a late tap. */
const LATE_ENTRY_MS = 2 * MINUTE_MS;

function findHaltEvent(state: MatchState): MatchEvent | null {
  const { currentRun } = state;
  if (currentRun.endEvent) {
    return isAwaitingPeriodStart(state) ? currentRun.endEvent : null;
  }
  const stoppage = currentRun.stoppages.at(-1);
  return stoppage && !stoppage.endEvent ? stoppage.startEvent : null;
}

/**
 * Returns the `stoppageStart` or `periodEnd` that halted play, if the event
 * `eventId` is the first sign that play has restarted since.
 */
export function findMissedRestart(
  state: MatchState,
  eventId: string,
): MatchEvent | null {
  const haltEvent = findHaltEvent(state);
  const firstLateEvent =
    haltEvent &&
    state.record.events.find(
      ({ type, at, isMinuteManual }) =>
        isPlayType(type) &&
        !isMinuteManual &&
        at - haltEvent.at > LATE_ENTRY_MS,
    );
  return firstLateEvent?.id === eventId ? haltEvent : null;
}
