import { resolvePlayerLabel } from '@domain/team/resolvePlayerLabel';
import { getOpponent } from '@domain/team/teams';
import type { Team } from '@domain/team/teams';
import { getNameKey } from '@domain/text';
import { isPlayerEvent } from '../events/MatchEvent';
import type { PlayerEvent, PlayerField } from '../events/MatchEvent';
import type { MatchRecord } from '../types';

/** Returns the fields of `event` that hold a player, in entry order. */
export function getPlayerFields({ type }: PlayerEvent): PlayerField[] {
  return type === 'subOut' ? ['player', 'playerIn'] : ['player'];
}

export function getPlayer(
  event: PlayerEvent,
  field: PlayerField,
): string | null {
  return event.type === 'subOut' ? event[field] : event.player;
}

/** Returns the side of `event`'s players, which an own goal reverses. */
export function getPlayerTeam(event: PlayerEvent): Team {
  return event.type === 'goal' && event.goalType === 'ownGoal'
    ? getOpponent(event.team)
    : event.team;
}

/** Returns `event` with each of its named players replaced. */
export function mapPlayers(
  event: PlayerEvent,
  getLabel: (label: string) => string | null,
): PlayerEvent {
  return getPlayerFields(event).reduce((result, field) => {
    const label = getPlayer(event, field);
    return { ...result, [field]: label && getLabel(label) };
  }, event);
}

/**
 * Lists the roster of `team`, then everyone named for it in an event other
 * than `excludedEventId`.
 */
export function listKnownPlayers(
  record: MatchRecord,
  team: Team,
  excludedEventId?: string,
): string[] {
  const labels = new Set<string | null>(record.rosters[team]);
  for (const event of record.events) {
    if (
      isPlayerEvent(event) &&
      event.id !== excludedEventId &&
      getPlayerTeam(event) === team
    ) {
      labels.add(event.player).add(getPlayer(event, 'playerIn'));
    }
  }
  // Version 1 stored a name as typed, so one player can have several labels.
  const labelsByKey = new Map<string, string>();
  for (const label of labels) {
    if (label !== null && !labelsByKey.has(getNameKey(label))) {
      labelsByKey.set(getNameKey(label), label);
    }
  }
  return [...labelsByKey.values()];
}

/** Returns the other player of a substitution, or null. */
export function getCounterpart(
  event: PlayerEvent,
  field: PlayerField,
): string | null {
  return event.type === 'subOut'
    ? event[field === 'player' ? 'playerIn' : 'player']
    : null;
}

/** Resolves `text`, typed for `event[field]`, among that side's other names. */
export function resolveEventPlayer(
  record: MatchRecord,
  event: PlayerEvent,
  field: PlayerField,
  text: string,
): ReturnType<typeof resolvePlayerLabel> {
  const labels = listKnownPlayers(record, getPlayerTeam(event), event.id);
  const counterpart = getCounterpart(event, field);
  if (counterpart !== null && !labels.includes(counterpart)) {
    labels.push(counterpart);
  }
  return resolvePlayerLabel(text, labels);
}
