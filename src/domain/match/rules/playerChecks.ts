import { getNameKey } from '@domain/text';
import type { CardEvent, PlayerEvent, PlayerField } from '../events/MatchEvent';
import { compareInMatchOrder } from '../events/matchOrder';
import type { MatchState } from '../types';
import { isCaution, listDismissals } from './cards';
import {
  getCounterpart,
  getPlayerTeam,
  listKnownPlayers,
} from './knownPlayers';
import { getSubstitutionStatuses } from './substitutions';

/** What is true of a player at an event, most significant first. */
const PLAYER_STATUSES = [
  'sentOff',
  'inSameSubstitution',
  'replaced',
  'inSinBin',
  'cautioned',
  'cameOn',
  // With rolling substitutions, these stand in for `replaced` and `cameOn`.
  'off',
  'on',
] as const;

export type PlayerStatus = (typeof PLAYER_STATUSES)[number];

type PlayerRole = 'scorer' | 'card' | 'sinBin' | 'goesOff' | 'comesOn';

interface RoleRules {
  refused: PlayerStatus[];
  questioned: PlayerStatus[];
  /** Statuses that only move a player down the picker. */
  unlikely: PlayerStatus[];
}

const ON_PITCH_RULES: RoleRules = {
  refused: [],
  questioned: ['sentOff', 'inSinBin', 'replaced'],
  unlikely: ['off'],
};

const ROLE_RULES: Record<PlayerRole, RoleRules> = {
  scorer: ON_PITCH_RULES,
  sinBin: ON_PITCH_RULES,
  card: { refused: [], questioned: ['sentOff'], unlikely: ['replaced', 'off'] },
  goesOff: {
    refused: ['sentOff', 'inSameSubstitution', 'replaced'],
    questioned: ['inSinBin'],
    unlikely: ['off'],
  },
  comesOn: {
    refused: ['sentOff', 'inSameSubstitution', 'replaced', 'cameOn'],
    questioned: ['inSinBin'],
    unlikely: ['on'],
  },
};

export interface PlayerCheck {
  label: string;
  statuses: PlayerStatus[];
  /** The status for which the rules refuse this player, if any. */
  refusal: PlayerStatus | undefined;
  /** The status for which the user should confirm this player, if any. */
  question: PlayerStatus | undefined;
  /** Sort key of the picker: the likeliest players have the lowest. */
  rank: number;
}

function getPlayerRole({ type }: PlayerEvent, field: PlayerField): PlayerRole {
  switch (type) {
    case 'goal':
      return 'scorer';
    case 'sinBin':
      return 'sinBin';
    case 'subOut':
      return field === 'player' ? 'goesOff' : 'comesOn';
    default:
      return 'card';
  }
}

function collectNameKeys(cards: CardEvent[]): Set<string | null> {
  return new Set(cards.map(({ player }) => player && getNameKey(player)));
}

/**
 * Returns a function that judges a player for `event[field]`. Only events
 * before `event` in match order count.
 */
export function createPlayerChecker(
  state: MatchState,
  event: PlayerEvent,
  field: PlayerField,
): (label: string) => PlayerCheck {
  const team = getPlayerTeam(event);
  const role = getPlayerRole(event, field);
  const { rollingSubs } = state.record.formatSnapshot;
  const isEarlier = (other: PlayerEvent): boolean =>
    other.team === team && compareInMatchOrder(other, event) < 0;

  const sentOffKeys = collectNameKeys(listDismissals(state).filter(isEarlier));
  const sinBinKeys = collectNameKeys(
    state.sinBins
      .filter(
        ({ returned, endsAt }) => !returned && event.at < (endsAt ?? Infinity),
      )
      .map(sinBin => sinBin.card)
      .filter(isEarlier),
  );
  const cautionedKeys = collectNameKeys(
    state.cards.filter(
      card =>
        isEarlier(card) &&
        isCaution(state.record.formatSnapshot, card) &&
        (card.period === 'PENS') === (event.period === 'PENS'),
    ),
  );
  const substitutionStatuses = getSubstitutionStatuses(
    state.substitutions.filter(isEarlier),
  );
  const counterpart = getCounterpart(event, field);

  return label => {
    const key = getNameKey(label);
    const substitutionStatus = substitutionStatuses.get(key);
    const flags: Record<PlayerStatus, boolean> = {
      sentOff: sentOffKeys.has(key),
      inSameSubstitution:
        counterpart !== null && getNameKey(counterpart) === key,
      replaced: !rollingSubs && substitutionStatus === 'off',
      cameOn: !rollingSubs && substitutionStatus === 'on',
      inSinBin: sinBinKeys.has(key),
      cautioned: cautionedKeys.has(key),
      off: rollingSubs && substitutionStatus === 'off',
      on: rollingSubs && substitutionStatus === 'on',
    };
    const statuses = PLAYER_STATUSES.filter(status => flags[status]);
    const findStatus = (kind: keyof RoleRules): PlayerStatus | undefined =>
      statuses.find(status => ROLE_RULES[role][kind].includes(status));
    const refusal = findStatus('refused');
    const question = findStatus('questioned');
    const isLikeliest = role === 'comesOn' && flags.off;
    const rank = [
      !isLikeliest,
      findStatus('unlikely') !== undefined,
      question !== undefined,
      refusal !== undefined,
    ].lastIndexOf(true);
    return { label, statuses, refusal, question, rank };
  };
}

/** Returns the status for which the rules refuse `label`, if any. */
export function findRefusal(
  state: MatchState,
  event: PlayerEvent,
  field: PlayerField,
  label: string,
): PlayerStatus | undefined {
  return ROLE_RULES[getPlayerRole(event, field)].refused.length > 0
    ? createPlayerChecker(state, event, field)(label).refusal
    : undefined;
}

/** Lists the known players for `event[field]`, likely ones first. */
export function listPlayerOptions(
  state: MatchState,
  event: PlayerEvent,
  field: PlayerField,
): PlayerCheck[] {
  return listKnownPlayers(state.record, getPlayerTeam(event))
    .map(createPlayerChecker(state, event, field))
    .sort((first, second) => first.rank - second.rank);
}
