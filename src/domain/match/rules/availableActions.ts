import { mapTeams } from '@domain/team/teams';
import type { PerTeam } from '@domain/team/teams';
import type { EventType } from '../events/MatchEvent';
import { getRunningStoppage } from '../timeline/buildTimeline';
import type { MatchState } from '../types';
import { isBreakStatus } from './outcome';
import { countRemainingSubstitutions } from './substitutions';

type ActionName =
  | Exclude<EventType, 'subOut' | 'secondYellowRed'>
  | 'undo'
  | 'shootoutOrderChange';

export interface AvailableActions extends Record<ActionName, boolean> {
  subOut: PerTeam<boolean>;
}

/** Tells both the buttons and the commands what `state` allows now. */
export function getAvailableActions(state: MatchState): AvailableActions {
  const { status, record } = state;
  const isLive = status === 'live';
  const isLiveOrBreak = isLive || isBreakStatus(status);
  const isStopped = getRunningStoppage(state) !== null;
  // A goal in the break before extra time would decide regulation time.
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
    stoppageStart: isLive && !isStopped,
    stoppageEnd: isStopped,
    periodStart: isBreakStatus(status),
    periodEnd: isLive,
    clockCorrection: isLive,
    matchTermination: status !== 'finished',
    penalty: status === 'shootout',
    shootoutOrderChange: state.currentPeriod === 'PENS',
    undo: record.events.length > 0,
  };
}
