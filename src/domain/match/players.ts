import { getNameKey } from '../text';
import { collectPlayerKeys, isRedCard, isYellowCard } from './cards';
import { getPitchPositions } from './substitutions';
import type {
  EventType,
  MatchEvent,
  MatchRecord,
  PlayerField,
  PlayerViolation,
} from './types';

export const MAX_PLAYER_NAME_LENGTH = 40;

export interface PlayerOption {
  name: string;
  hasYellowCard: boolean;
  violation: PlayerViolation | null;
}

/** Returns the fields of an event type that hold a player, in entry order. */
export function getPlayerFields(type: EventType): PlayerField[] {
  switch (type) {
    case 'subOut':
      return ['player', 'playerIn'];
    case 'goal':
    case 'yellow':
    case 'secondYellowRed':
    case 'red':
    case 'sinBin':
      return ['player'];
    default:
      return [];
  }
}

/**
 * Returns a function that tells why a name key cannot fill `event[field]`.
 * Only events before `event` count.
 */
export function createEligibilityCheck(
  record: MatchRecord,
  event: MatchEvent,
  field: PlayerField,
): (nameKey: string) => PlayerViolation | null {
  const { team, type } = event;
  if (team === null || type === 'goal') {
    return () => null;
  }
  const earlierEvents = record.events.slice(0, event.seq - 1);
  const sentOffKeys = collectPlayerKeys(earlierEvents, team, isRedCard);
  if (type !== 'subOut') {
    return nameKey => (sentOffKeys.has(nameKey) ? 'sentOff' : null);
  }

  const { rollingSubs } = record.formatSnapshot;
  const positions = getPitchPositions(earlierEvents, team, rollingSubs);
  const otherName = field === 'player' ? event.playerIn : event.player;
  return nameKey => {
    const position = positions.get(nameKey);
    if (sentOffKeys.has(nameKey)) {
      return 'sentOff';
    }
    if (otherName !== null && getNameKey(otherName) === nameKey) {
      return 'replacesSelf';
    }
    if (field === 'player') {
      return position === 'off' ? 'alreadyOff' : null;
    }
    if (position === 'on') {
      return 'alreadyOn';
    }
    return position === 'off' && !rollingSubs ? 'cannotReturn' : null;
  };
}

/** Lists the roster of `event.team`, then the other names used for that team. */
export function listPlayerOptions(
  record: MatchRecord,
  event: MatchEvent,
  field: PlayerField,
): PlayerOption[] {
  const { team } = event;
  if (team === null) {
    return [];
  }
  const names = new Set<string | null>(record.rosters[team]);
  for (const other of record.events) {
    if (other.team === team) {
      names.add(other.player).add(other.playerIn);
    }
  }
  const checkEligibility = createEligibilityCheck(record, event, field);
  const yellowCardKeys = collectPlayerKeys(
    record.events,
    team,
    other => other.id !== event.id && isYellowCard(other),
  );
  const options = new Map<string, PlayerOption>();
  for (const name of names) {
    const key = getNameKey(name ?? '');
    if (name !== null && !options.has(key)) {
      options.set(key, {
        name,
        hasYellowCard: yellowCardKeys.has(key),
        violation: checkEligibility(key),
      });
    }
  }
  return [...options.values()];
}
