import type {
  EventPosition,
  PlayerField,
  TeamEventType,
} from '@domain/match/events/MatchEvent';
import { findRun } from '@domain/match/timeline/buildTimeline';
import type { Session } from './createSession';
import type { ReplayEvent } from './replaySchema';
import type { ScheduledEvent } from './schedule';

export const PLAYER_FIELDS: PlayerField[] = ['player', 'playerIn'];

function getEventType({ type }: ReplayEvent): TeamEventType {
  return type === 'substitution' ? 'subOut' : type;
}

export function getEventName({
  type,
  period,
  elapsedSec,
}: ScheduledEvent): string {
  return `${type} at ${period.period} ${elapsedSec} s`;
}

export function getEventId(
  { eventIds }: Session,
  event: ScheduledEvent,
): string {
  return eventIds.get(event) ?? '';
}

/** Returns the position that a user who saw `event` would type. */
export function getEventPosition(
  { driver }: Session,
  { period: { period }, elapsedSec }: ScheduledEvent,
): EventPosition {
  const offsetMin = findRun(driver.getMatch(), period)?.offsetMin ?? 0;
  const matchMinute = offsetMin + Math.floor(elapsedSec / 60) + 1;
  return { period, matchMinute, isInBreak: false };
}

export function enterPlayer(
  session: Session,
  event: ScheduledEvent,
  field: PlayerField,
  text = event[field],
): void {
  session.dispatchCommand(`${field} of ${getEventName(event)}`, {
    name: 'setEventPlayer',
    eventId: getEventId(session, event),
    field,
    text: text ?? '',
  });
}

/** Taps `event` with `overrides` in place of its values, or adds it at `position`. */
export function enterEvent(
  session: Session,
  event: ScheduledEvent,
  overrides: Partial<ReplayEvent> & { position?: EventPosition } = {},
): void {
  const { driver, dispatchCommand } = session;
  const entry = { ...event, ...overrides };
  const { team, goalType, position } = entry;
  const type = getEventType(entry);
  const name = getEventName(event);
  const isCommitted = dispatchCommand(
    name,
    position
      ? { name: 'addEvent', type, team, position }
      : { name: 'saveEvent', type, team, at: driver.getNowMs() },
  );
  if (!isCommitted) {
    return;
  }
  const eventId = driver.getLastEvent().id;
  session.eventIds.set(event, eventId);
  if (goalType) {
    dispatchCommand(`goalType of ${name}`, {
      name: 'setGoalType',
      eventId,
      goalType,
    });
  }
  for (const field of PLAYER_FIELDS.filter(other => entry[other])) {
    enterPlayer(session, event, field, entry[field]);
  }
}
