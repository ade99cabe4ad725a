import { collectPlayerKeys, isRedCard, isYellowCard } from './cards';
import type { MatchEvent, MatchState, Team } from './types';

export interface TeamStatistics {
  goals: MatchEvent[];
  yellowCount: number;
  redCount: number;
  substitutionCount: number;
  cornerCount: number;
  sinBinCount: number;
  stoppageMs: number;
}

export function getTeamStatistics(
  state: MatchState,
  team: Team,
): TeamStatistics {
  const events = state.record.events.filter(event => event.team === team);
  return {
    goals: events.filter(event => event.type === 'goal'),
    yellowCount: events.filter(isYellowCard).length,
    // Naming an earlier card can give a player two reds; they count once.
    redCount:
      collectPlayerKeys(events, team, isRedCard).size +
      events.filter(event => isRedCard(event) && event.player === null).length,
    substitutionCount: state.substitutionCounts[team],
    cornerCount: events.filter(event => event.type === 'corner').length,
    sinBinCount: events.filter(event => event.type === 'sinBin').length,
    stoppageMs: state.teamStoppageMs[team],
  };
}

/** Returns the duration of all ended stoppages, with or without a team. */
export function getTotalStoppageMs(state: MatchState): number {
  return state.periodRuns.reduce((total, run) => total + run.stoppageMs, 0);
}
