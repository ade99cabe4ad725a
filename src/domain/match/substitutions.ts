import { getNameKey } from '../text';
import type { MatchEvent, MatchState, Team } from './types';

/** Returns the current per-team limit, or `Infinity` if there is none. */
export function getSubstitutionLimit(state: MatchState): number {
  const { subLimit, extraTimeSubstitutionCount } = state.record.formatSnapshot;
  return (
    (subLimit ?? Infinity) +
    (state.hasReachedExtraTime ? extraTimeSubstitutionCount : 0)
  );
}

export function countRemainingSubstitutions(
  state: MatchState,
  team: Team,
): number {
  return getSubstitutionLimit(state) - state.substitutionCounts[team];
}

/** Maps name keys to whether `team`'s substitutions left that player on. */
export function getPitchPositions(
  events: readonly MatchEvent[],
  team: Team,
  rollingSubs: boolean,
): Map<string, 'on' | 'off'> {
  const positions = new Map<string, 'on' | 'off'>();
  for (const event of events) {
    if (event.type !== 'subOut' || event.team !== team) {
      continue;
    }
    const { player, playerIn } = event;
    if (rollingSubs && (player === null || playerIn === null)) {
      // The unnamed player can be anyone, so no earlier position is certain.
      positions.clear();
      continue;
    }
    if (player !== null) {
      positions.set(getNameKey(player), 'off');
    }
    if (playerIn !== null) {
      positions.set(getNameKey(playerIn), 'on');
    }
  }
  return positions;
}
