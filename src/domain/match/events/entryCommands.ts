import type { Team } from '@domain/team/teams';
import { getAvailableActions } from '../rules/availableActions';
import { getKickingTeam } from '../rules/shootout';
import { isPositionAvailable } from '../timeline/positionChoices';
import { getPositionAt, getPositionStartAt } from '../timeline/positions';
import type { MatchState } from '../types';
import { ACTION_UNAVAILABLE } from './MatchChange';
import type { CommandResult } from './MatchChange';
import { isTimingEvent } from './MatchEvent';
import type { EventPosition, MatchEvent, TeamEventType } from './MatchEvent';
import { createEventBase, putEvent } from './recordEdits';
import type { EventBase } from './recordEdits';

interface TeamEventInput {
  type: TeamEventType;
  team: Team;
}

type EventInput =
  | TeamEventInput
  | { type: 'stoppageStart' }
  | { type: 'stoppageEnd' | 'periodStart' | 'periodEnd' }
  | { type: 'clockCorrection'; correctionMs: number }
  | { type: 'matchTermination'; isAbandoned: boolean }
  | { type: 'penalty'; scored: boolean };

function createEvent(
  state: MatchState,
  base: EventBase,
  input: EventInput,
): MatchEvent {
  const { type } = input;
  switch (type) {
    case 'goal':
      return { type, team: input.team, player: null, goalType: null, ...base };
    case 'yellow':
    case 'red':
    case 'sinBin':
      return { type, team: input.team, player: null, note: null, ...base };
    case 'subOut':
      return { type, team: input.team, player: null, playerIn: null, ...base };
    case 'corner':
      return { type, team: input.team, ...base };
    case 'penalty':
      return {
        type,
        team: getKickingTeam(state),
        scored: input.scored,
        ...base,
      };
    case 'stoppageStart':
      return { type, team: null, note: null, ...base };
    case 'clockCorrection':
      return { type, correctionMs: input.correctionMs, ...base };
    case 'matchTermination':
      return { type, isAbandoned: input.isAbandoned, ...base };
    default:
      return { type, ...base };
  }
}

/** Returns the event that a tap at `at` creates. */
export function createEventAt(
  state: MatchState,
  input: EventInput,
  at: number,
): MatchEvent {
  const { nextPeriod } = state;
  const position =
    input.type === 'periodStart' && nextPeriod
      ? {
          ...nextPeriod,
          matchMinute: nextPeriod.offsetMin + 1,
          isInBreak: false,
        }
      : getPositionAt(state, { type: input.type, at });
  return createEvent(state, createEventBase(state.record, at, position), input);
}

function getLastTimingEventAt({ timingEvents }: MatchState): number {
  return Math.max(...timingEvents.map(({ at }) => at));
}

/** Records an event as it happens. `at` is the time of the user's tap. */
export function saveEvent(
  state: MatchState,
  input: Exclude<EventInput, { type: 'clockCorrection' }> & { at: number },
): CommandResult {
  const available = getAvailableActions(state);
  if (
    !(input.type === 'subOut'
      ? available.subOut[input.team]
      : available[input.type])
  ) {
    return ACTION_UNAVAILABLE;
  }
  const tappedEvent = createEventAt(state, input, input.at);
  // Stoppage works while a confirm is open, and timing events keep their order.
  const event = isTimingEvent(tappedEvent)
    ? createEventAt(
        state,
        input,
        Math.max(input.at, getLastTimingEventAt(state)),
      )
    : tappedEvent;
  return { kind: 'saved', event, record: putEvent(state.record, event) };
}

/** Records a missed event at a position that the user gives. */
export function addEvent(
  state: MatchState,
  input: TeamEventInput & { position: EventPosition },
  nowMs: number,
): CommandResult {
  const { record } = state;
  const { type, position } = input;
  if (type === 'sinBin' && !record.formatSnapshot.sinBinEnabled) {
    return ACTION_UNAVAILABLE;
  }
  if (!isPositionAvailable(state, type, position, nowMs)) {
    return { reason: 'positionUnavailable' };
  }
  const at = getPositionStartAt(state, position, nowMs);
  const event = createEvent(
    state,
    createEventBase(record, at, position, true),
    input,
  );
  return { kind: 'added', event, record: putEvent(record, event) };
}
