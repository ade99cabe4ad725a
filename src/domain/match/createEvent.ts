import { canCorrectClock, getAvailableActions } from './availableActions';
import { getMatchMinute, getPeriodOrBreak } from './clock';
import { getKickingTeam } from './shootout';
import type {
  MatchEvent,
  MatchState,
  RuleViolation,
  Team,
  TeamEventType,
  TimingEventType,
} from './types';

/** A request for a new event. `at` is the time of the user's first tap. */
export type EventCommand = { at: number } & (
  | { type: TeamEventType; team: Team }
  | { type: TimingEventType }
  | { type: 'clockCorrection'; correctionMs: number }
  | { type: 'penalty'; scored: boolean }
);

function isCommandAvailable(state: MatchState, command: EventCommand): boolean {
  switch (command.type) {
    case 'clockCorrection':
      return canCorrectClock(state, command.correctionMs, command.at);
    case 'subOut':
      return getAvailableActions(state).subOut[command.team];
    default:
      return getAvailableActions(state)[command.type];
  }
}

/** Returns the period and minute of an event of `type` tapped at `at`. */
export function getEventTime(
  state: MatchState,
  { type, at }: Pick<EventCommand, 'type' | 'at'>,
): Pick<MatchEvent, 'period' | 'matchMinute'> {
  if (type === 'periodStart' && state.nextPeriod) {
    const { period, offsetMin } = state.nextPeriod;
    return { period, matchMinute: offsetMin + 1 };
  }
  // A goal or corner entered at half time happened in the period before it.
  const isPlayEvent = type === 'goal' || type === 'corner';
  return {
    period: isPlayEvent ? state.currentPeriod : getPeriodOrBreak(state),
    matchMinute: getMatchMinute(state, at),
  };
}

export function createEvent(
  state: MatchState,
  command: EventCommand,
): MatchEvent | RuleViolation {
  if (!isCommandAvailable(state, command)) {
    return 'actionUnavailable';
  }
  const matchId = state.record.id;
  const seq = state.record.events.length + 1;
  return {
    id: `${matchId}:${seq}`,
    matchId,
    seq,
    team: command.type === 'penalty' ? getKickingTeam(state) : null,
    player: null,
    playerIn: null,
    scored: null,
    note: null,
    correctionMs: null,
    ...getEventTime(state, command),
    ...command,
  };
}
