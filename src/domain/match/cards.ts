import { getNameKey } from '../text';
import type { MatchEvent, Team } from './types';

export function isYellowCard({ type }: MatchEvent): boolean {
  return type === 'yellow' || type === 'secondYellowRed';
}

export function isRedCard({ type }: MatchEvent): boolean {
  return type === 'red' || type === 'secondYellowRed';
}

/** Returns the name keys of `team`'s players in events that pass `predicate`. */
export function collectPlayerKeys(
  events: readonly MatchEvent[],
  team: Team,
  predicate: (event: MatchEvent) => boolean,
): Set<string> {
  const keys = new Set<string>();
  for (const event of events) {
    if (event.team === team && event.player !== null && predicate(event)) {
      keys.add(getNameKey(event.player));
    }
  }
  return keys;
}

/**
 * Gives each named player's second yellow the type `secondYellowRed` and every
 * other yellow the type `yellow`. Unchanged events keep their identity.
 */
export function classifyYellowCards(
  events: readonly MatchEvent[],
): MatchEvent[] {
  const yellowCounts = new Map<string, number>();
  return events.map(event => {
    if (!isYellowCard(event)) {
      return event;
    }
    let yellowCount = 0;
    if (event.player !== null) {
      const key = `${event.team}:${getNameKey(event.player)}`;
      yellowCount = (yellowCounts.get(key) ?? 0) + 1;
      yellowCounts.set(key, yellowCount);
    }
    const type = yellowCount === 2 ? 'secondYellowRed' : 'yellow';
    return type === event.type ? event : { ...event, type };
  });
}

/** Returns a second yellow in `nextEvents` that `previousEvents` lacks. */
export function findNewSecondYellow(
  previousEvents: readonly MatchEvent[],
  nextEvents: readonly MatchEvent[],
): MatchEvent | undefined {
  return nextEvents.find((event, index) => {
    const previous = previousEvents[index];
    return (
      event !== previous &&
      event.type === 'secondYellowRed' &&
      (previous?.type !== 'secondYellowRed' ||
        getNameKey(previous.player ?? '') !== getNameKey(event.player ?? ''))
    );
  });
}
