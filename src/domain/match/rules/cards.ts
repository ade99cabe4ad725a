import type { FormatRules } from '@domain/format/rulesSchema';
import { getNameKey } from '@domain/text';
import type { CardEvent } from '../events/MatchEvent';
import type { MatchState } from '../types';

// Every save compares all cards, and events are immutable.
const playerKeys = new WeakMap<CardEvent, string>();

/** Returns a key that is equal for two cards only if they name one player. */
export function getCardPlayerKey(card: CardEvent): string {
  let key = playerKeys.get(card);
  if (key === undefined) {
    key =
      card.player === null
        ? card.id
        : `${card.team}:${getNameKey(card.player)}`;
    playerKeys.set(card, key);
  }
  return key;
}

export function isYellowCard({ type }: CardEvent): boolean {
  return type === 'yellow' || type === 'secondYellowRed';
}

export function isCaution(rules: FormatRules, card: CardEvent): boolean {
  return (
    isYellowCard(card) || (card.type === 'sinBin' && rules.sinBinCountsAsYellow)
  );
}

/** Returns each named player's second caution in match order. */
export function listSecondCautions(
  rules: FormatRules,
  cards: CardEvent[],
): CardEvent[] {
  // Law 10: cautions from the match are not carried into the shootout.
  const matchCounts = new Map<string, number>();
  const shootoutCounts = new Map<string, number>();
  return cards.filter(card => {
    if (!isCaution(rules, card)) {
      return false;
    }
    const counts = card.period === 'PENS' ? shootoutCounts : matchCounts;
    const key = getCardPlayerKey(card);
    const cautionCount = (counts.get(key) ?? 0) + 1;
    counts.set(key, cautionCount);
    return cautionCount === 2;
  });
}

/** Returns the yellows whose stored type is outdated, with the right type. */
export function listReclassifiedYellows(state: MatchState): CardEvent[] {
  const { secondCautions } = state;
  return state.cards
    .filter(
      card =>
        isYellowCard(card) &&
        secondCautions.includes(card) !== (card.type === 'secondYellowRed'),
    )
    .map(card => ({
      ...card,
      type: secondCautions.includes(card) ? 'secondYellowRed' : 'yellow',
    }));
}

/** Returns the first card that sent each player off, in match order. */
export function listDismissals(state: MatchState): CardEvent[] {
  const dismissals = new Map<string, CardEvent>();
  for (const card of state.cards) {
    const key = getCardPlayerKey(card);
    const isDismissal =
      card.type === 'sinBin'
        ? state.secondCautions.includes(card)
        : card.type !== 'yellow';
    if (isDismissal && !dismissals.has(key)) {
      dismissals.set(key, card);
    }
  }
  return [...dismissals.values()];
}

/** True if `secondCautions` holds `card` and still names the same player. */
export function includesCaution(
  secondCautions: CardEvent[],
  card: CardEvent,
): boolean {
  return secondCautions.some(
    other =>
      other.id === card.id &&
      getCardPlayerKey(other) === getCardPlayerKey(card),
  );
}
