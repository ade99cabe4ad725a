import type { MatchEvent } from './MatchEvent';

type FieldOf<Event> = Event extends unknown ? keyof Event : never;

const EMPTY_FIELDS: Record<FieldOf<MatchEvent>, undefined> = {
  id: undefined,
  matchId: undefined,
  seq: undefined,
  type: undefined,
  team: undefined,
  player: undefined,
  playerIn: undefined,
  period: undefined,
  matchMinute: undefined,
  isInBreak: undefined,
  isMinuteManual: undefined,
  at: undefined,
  goalType: undefined,
  scored: undefined,
  note: undefined,
  correctionMs: undefined,
  isAbandoned: undefined,
};

/**
 * Returns `event` with every field of the union, in one order. All events then
 * share a hidden class, which makes every pass over them faster.
 */
export function alignEventFields(event: MatchEvent): MatchEvent {
  return Object.assign({}, EMPTY_FIELDS, event);
}
