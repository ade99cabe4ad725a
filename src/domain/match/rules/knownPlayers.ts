import {
  findKnownLabel,
  resolvePlayerLabel,
} from '@domain/team/resolvePlayerLabel';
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
 * than `excludedEvent`.
 */
export function listKnownPlayers(
  record: MatchRecord,
  team: Team,
  excludedEvent?: PlayerEvent,
): string[] {
  // Version 1 stored a name as typed, so one player can have several labels.
  const labelsByKey = new Map<string, string>();
  const seenLabels = new Set<string>();

  function addLabel(label: string | null): void {
    if (label !== null && !seenLabels.has(label)) {
      const key = getNameKey(label);
      seenLabels.add(label);
      labelsByKey.set(key, labelsByKey.get(key) ?? label);
    }
  }

  record.rosters[team].forEach(addLabel);
  for (const event of record.events) {
    if (
      isPlayerEvent(event) &&
      getPlayerTeam(event) === team &&
      event.seq !== excludedEvent?.seq
    ) {
      addLabel(event.player);
      addLabel(getCounterpart(event, 'player'));
    }
  }
  return [...labelsByKey.values()];
}

/** Returns the player of `event`'s side, in any other event, whom `text` identifies. */
export function findKnownPlayer(
  record: MatchRecord,
  event: PlayerEvent,
  text: string,
): string | undefined {
  const team = getPlayerTeam(event);
  return record.rosters[team].includes(text)
    ? text
    : findKnownLabel(text, listKnownPlayers(record, team, event));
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
  const labels = listKnownPlayers(record, getPlayerTeam(event), event);
  const counterpart = getCounterpart(event, field);
  if (counterpart !== null && !labels.includes(counterpart)) {
    labels.push(counterpart);
  }
  return resolvePlayerLabel(text, labels);
}
