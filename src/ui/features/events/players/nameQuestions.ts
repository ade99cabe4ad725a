import { isPlayerEvent } from '@domain/match/events/MatchEvent';
import type { PlayerEvent } from '@domain/match/events/MatchEvent';
import { findEvent } from '@domain/match/events/recordEdits';
import { getPlayer } from '@domain/match/rules/knownPlayers';
import { createPlayerChecker } from '@domain/match/rules/playerChecks';
import type { PlayerCheck } from '@domain/match/rules/playerChecks';
import type { MatchState } from '@domain/match/types';
import type {
  MatchStep,
  PendingName,
  PlayerStepState,
} from '../steps/MatchStep';

/** Judges the player that `playerStep` has saved, if it has saved one. */
export function checkSavedPlayer(
  match: MatchState,
  { eventId, field }: PlayerStepState,
): (PlayerCheck & { event: PlayerEvent }) | null {
  const event = findEvent(match.record, eventId);
  if (!event || !isPlayerEvent(event)) {
    return null;
  }
  const label = getPlayer(event, field);
  return label === null
    ? null
    : { ...createPlayerChecker(match, event, field)(label), event };
}

/** Returns the next question about a saved name, or else the step after it. */
export function getStepAfterName(
  match: MatchState,
  pending: PendingName,
  candidateLabels: string[] = [],
): MatchStep | null {
  if (candidateLabels.length > 0) {
    return { ...pending, kind: 'playerIdentity', candidateLabels };
  }
  return checkSavedPlayer(match, pending.playerStep)?.question
    ? { ...pending, kind: 'playerQuestion' }
    : pending.nextStep;
}
