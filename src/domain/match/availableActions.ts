import { getElapsedMs } from './clock';
import { countKicks } from './shootout';
import { countRemainingSubstitutions } from './substitutions';
import { mapTeams } from './teams';
import type { EventType, MatchState, PerTeam } from './types';

type ActionName =
  | Exclude<EventType, 'subOut' | 'secondYellowRed'>
  | 'undo'
  | 'shootoutOrderChange';

export interface AvailableActions extends Record<ActionName, boolean> {
  subOut: PerTeam<boolean>;
}

/** Tells both the buttons and the commands what `state` allows. */
export function getAvailableActions(state: MatchState): AvailableActions {
  const { status, record, runningStoppage } = state;
  const isLive = status === 'live';
  const isBreak = status === 'halfTime' || status === 'breakBeforeET';
  const isLiveOrBreak = isLive || isBreak;
  // A goal in the break before extra time would invalidate that break.
  const acceptsPlayEvents = isLive || status === 'halfTime';
  return {
    goal: acceptsPlayEvents,
    corner: acceptsPlayEvents,
    yellow: isLiveOrBreak,
    red: isLiveOrBreak,
    sinBin: isLiveOrBreak && record.formatSnapshot.sinBinEnabled,
    subOut: mapTeams(
      team => isLiveOrBreak && countRemainingSubstitutions(state, team) > 0,
    ),
    stoppageStart: isLive && runningStoppage === null,
    stoppageEnd: runningStoppage !== null,
    periodStart: isBreak,
    periodEnd: isLive,
    clockCorrection: isLive,
    matchTermination: status !== 'finished',
    penalty: status === 'shootout',
    shootoutOrderChange: status === 'shootout' && countKicks(state) === 0,
    undo: record.events.length > 0,
  };
}

/** Returns false for a correction that would take the clock below 00:00. */
export function canCorrectClock(
  state: MatchState,
  correctionMs: number,
  nowMs: number,
): boolean {
  return (
    getAvailableActions(state).clockCorrection &&
    getElapsedMs(state, nowMs) + correctionMs >= 0
  );
}
