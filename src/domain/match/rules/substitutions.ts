import { hasExtraTime } from '@domain/format/tieBreak';
import type { Team } from '@domain/team/teams';
import { getNameKey } from '@domain/text';
import type { EventPosition, SubstitutionEvent } from '../events/MatchEvent';
import { findRun } from '../timeline/buildTimeline';
import type { MatchState } from '../types';

function listSubstitutions(state: MatchState, team: Team): SubstitutionEvent[] {
  return state.substitutions.filter(event => event.team === team);
}

function hasReachedExtraTime({ status, currentRun }: MatchState): boolean {
  return status === 'breakBeforeET' || currentRun.isExtraTime;
}

/** True in extra time and in the break before it. */
function isAfterRegulation(
  state: MatchState,
  position: EventPosition,
): boolean {
  const run = findRun(state, position.period) ?? state.currentRun;
  return (
    hasExtraTime(state.record.formatSnapshot.tieBreak) &&
    (run.isExtraTime || (run.isDecisive && position.isInBreak))
  );
}

/** Returns the per-team limit, or `Infinity` if there is none. */
export function getSubstitutionLimit(state: MatchState): number {
  const { subLimit, extraTimeSubstitutionCount } = state.record.formatSnapshot;
  return (
    (subLimit ?? Infinity) +
    (hasReachedExtraTime(state) ? extraTimeSubstitutionCount : 0)
  );
}

export function countSubstitutions(state: MatchState, team: Team): number {
  return listSubstitutions(state, team).length;
}

export function countRemainingSubstitutions(
  state: MatchState,
  team: Team,
): number {
  return Math.max(
    0,
    getSubstitutionLimit(state) - countSubstitutions(state, team),
  );
}

/** Returns, for each substitution, the lowest `subLimit` that allows it. */
function listRequiredSubLimits(state: MatchState): number[] {
  const { extraTimeSubstitutionCount: extraCount } =
    state.record.formatSnapshot;
  const counts = { home: 0, away: 0 };
  return state.substitutions.map(event => {
    counts[event.team] += 1;
    const allowance = isAfterRegulation(state, event) ? extraCount : 0;
    return counts[event.team] - allowance;
  });
}

/** Returns the lowest `subLimit` that allows every recorded substitution. */
export function getMinimumSubLimit(state: MatchState): number {
  return Math.max(0, ...listRequiredSubLimits(state));
}

export function countExcessSubstitutions(state: MatchState): number {
  const { subLimit } = state.record.formatSnapshot;
  return subLimit === null
    ? 0
    : listRequiredSubLimits(state).filter(limit => limit > subLimit).length;
}

/** Returns the per-team window limit, or `Infinity` if there is none. */
export function getWindowLimit(
  state: MatchState,
  isExtraTime = hasReachedExtraTime(state),
): number {
  const { substitutionWindowLimit } = state.record.formatSnapshot;
  return (substitutionWindowLimit ?? Infinity) + Number(isExtraTime);
}

/**
 * Returns the one-based window of each of one team's `positions`, or 0 in a
 * break. A window covers the minute that opens it and the next.
 */
function listWindowNumbers(positions: EventPosition[]): number[] {
  let opener: EventPosition | undefined;
  let windowCount = 0;
  return positions.map(position => {
    if (position.isInBreak) {
      return 0;
    }
    if (
      position.period !== opener?.period ||
      position.matchMinute > opener.matchMinute + 1
    ) {
      opener = position;
      windowCount += 1;
    }
    return windowCount;
  });
}

export function countWindows(state: MatchState, team: Team): number {
  return Math.max(0, ...listWindowNumbers(listSubstitutions(state, team)));
}

/**
 * True if `substitution` needs one window too many. It is either a stored
 * event, or the team and position of the next one.
 */
export function exceedsWindowLimit(
  state: MatchState,
  substitution: EventPosition & { team: Team },
): boolean {
  const positions = [
    ...listSubstitutions(state, substitution.team),
    substitution,
  ];
  const windowNumber =
    listWindowNumbers(positions)[positions.indexOf(substitution)] ?? 0;
  return (
    windowNumber > getWindowLimit(state, isAfterRegulation(state, substitution))
  );
}

/** Maps name keys to whether one team's `substitutions` left that player on. */
export function getSubstitutionStatuses(
  substitutions: SubstitutionEvent[],
): Map<string, 'on' | 'off'> {
  const statuses = new Map<string, 'on' | 'off'>();
  for (const { player, playerIn } of substitutions) {
    if (player !== null) {
      statuses.set(getNameKey(player), 'off');
    }
    if (playerIn !== null) {
      statuses.set(getNameKey(playerIn), 'on');
    }
  }
  return statuses;
}
