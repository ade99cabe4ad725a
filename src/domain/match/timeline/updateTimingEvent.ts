import { deriveMatchState } from '../deriveMatchState';
import type { CommandResult } from '../events/MatchChange';
import { isTeamEvent } from '../events/MatchEvent';
import type { MatchEvent } from '../events/MatchEvent';
import { compareInMatchOrder } from '../events/matchOrder';
import { putEvent } from '../events/recordEdits';
import type { MatchRecord, MatchState } from '../types';
import { recomputeEventMinutes } from './positions';

/** Returns `record` with every position recomputed on its own timeline. */
export function recomputeRecord(
  record: MatchRecord,
  nowMs: number,
): MatchRecord {
  return {
    ...record,
    events: recomputeEventMinutes(deriveMatchState(record), () => true, nowMs),
  };
}

/** Returns the nearest timing event that `event` would pass on its way to `at`. */
function findObstacle(
  state: MatchState,
  event: MatchEvent,
  at: number,
): MatchEvent | undefined {
  const obstacles = state.orderedEvents.filter(
    other =>
      !isTeamEvent(other) &&
      other.id !== event.id &&
      (compareInMatchOrder(other, event) < 0 ? other.at > at : other.at < at),
  );
  return obstacles.at(at < event.at ? -1 : 0);
}

/** Moves `event`, which is stored or new, to `at`, and re-times the match. */
export function updateTimingEvent(
  state: MatchState,
  event: MatchEvent,
  at: number,
  nowMs: number,
): CommandResult {
  const obstacle = findObstacle(state, event, at);
  if (obstacle) {
    return { reason: 'timingConflict', obstacle };
  }
  if (at > nowMs) {
    return { reason: 'futureTime' };
  }
  const record = recomputeRecord(
    putEvent(state.record, { ...event, at }),
    nowMs,
  );
  return { kind: 'timingUpdated', event, record };
}
