import { getNameKey } from '../text';
import type { MatchEvent, MatchState, Team } from './types';

/** Returns the current per-team limit, or `Infinity` if there is none. */
export function getSubstitutionLimit(state: MatchState): number {
  const { subLimit, extraTimeSubstitutionCount } = state.record.formatSnapshot;
  const hasRegulationEnded =
    state.status === 'breakBeforeET' ||
    state.currentRun.isExtraTime ||
    // A match that was finished in that break keeps the allowance.
    state.record.events.at(-1)?.period === 'Break';
  return (
    (subLimit ?? Infinity) +
    (hasRegulationEnded ? extraTimeSubstitutionCount : 0)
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
