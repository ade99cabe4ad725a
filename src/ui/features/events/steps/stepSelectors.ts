import { isPlayerEvent } from '@domain/match/events/MatchEvent';
import type { MatchEvent } from '@domain/match/events/MatchEvent';
import { getPlayer, getPlayerFields } from '@domain/match/rules/knownPlayers';
import { findMissedRestart } from '@domain/match/timeline/missedRestart';
import type { MatchState } from '@domain/match/types';
import type { MatchStep, PlayerStepState } from './MatchStep';

/** Returns the question that the new event `eventId` raises, if any. */
function getRestartStep(match: MatchState, eventId: string): MatchStep | null {
  const haltEvent = findMissedRestart(match, eventId);
  return haltEvent && { kind: 'restart', eventId: haltEvent.id };
}

/** Returns the step that follows the commit of a new team event. */
export function getStepAfterEntry(match: MatchState): MatchStep | null {
  const event = match.record.events.at(-1);
  if (!event) {
    return null;
  }
  return isPlayerEvent(event)
    ? { kind: 'player', eventId: event.id, field: 'player', origin: 'entry' }
    : getRestartStep(match, event.id);
}

/** Returns the step that follows closing a player step or one of its questions. */
export function getStepAfterPlayers(
  match: MatchState,
  { eventId, origin }: PlayerStepState,
): MatchStep | null {
  return origin === 'entry' ? getRestartStep(match, eventId) : null;
}

/** Returns the step that a tap on the row of `event` opens. */
export function getStepForEvent(event: MatchEvent): MatchStep | null {
  const { id: eventId, period } = event;
  const field =
    isPlayerEvent(event) &&
    getPlayerFields(event).find(name => getPlayer(event, name) === null);
  if (field) {
    return { kind: 'player', eventId, field, origin: 'list' };
  }
  switch (event.type) {
    case 'penalty':
      return { kind: 'kick', eventId };
    case 'stoppageStart':
      return { kind: 'stoppage', eventId };
    case 'clockCorrection':
      return { kind: 'correction', eventId };
    case 'periodStart':
      return { kind: 'periodStartTime', period };
    case 'periodEnd':
      return { kind: 'periodEndTime', period };
    case 'stoppageEnd':
    case 'matchTermination':
      return null;
    default:
      return { kind: 'editor', eventId };
  }
}
