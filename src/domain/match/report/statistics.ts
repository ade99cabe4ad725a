import type { PerTeam, Team } from '@domain/team/teams';
import type { MatchEvent } from '../events/MatchEvent';
import { compareInMatchOrder } from '../events/matchOrder';
import { isYellowCard, listDismissals } from '../rules/cards';
import { countByTeam } from '../rules/outcome';
import { getStoppageLengthMs } from '../timeline/elapsedTime';
import type { MatchState } from '../types';

export interface TeamStatistics {
  yellowCount: number;
  redCount: number;
  substitutionCount: number;
  cornerCount: number;
  sinBinCount: number;
  stoppageMs: number;
}

/** Returns the totals of `team`. `nowMs` ends a stoppage that is running. */
export function getTeamStatistics(
  state: MatchState,
  team: Team,
  nowMs = Infinity,
): TeamStatistics {
  const corners = state.record.events.filter(event => event.type === 'corner');
  const stoppageLengthsMs = state.periodRuns.flatMap(run =>
    run.stoppages
      .filter(stoppage => stoppage.startEvent.team === team)
      .map(stoppage => getStoppageLengthMs(run, stoppage, nowMs)),
  );
  return {
    yellowCount: countByTeam(state.cards.filter(isYellowCard))[team],
    redCount: countByTeam(listDismissals(state))[team],
    substitutionCount: countByTeam(state.substitutions)[team],
    cornerCount: countByTeam(corners)[team],
    sinBinCount: countByTeam(state.sinBins)[team],
    stoppageMs: stoppageLengthsMs.reduce(
      (sumMs, lengthMs) => sumMs + lengthMs,
      0,
    ),
  };
}

/** Returns the score up to and including `event`, in match order. */
export function getScoreAt(
  state: MatchState,
  event: MatchEvent,
): PerTeam<number> {
  return countByTeam(
    state.goals.filter(goal => compareInMatchOrder(goal, event) <= 0),
  );
}
