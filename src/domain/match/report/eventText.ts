import { formatDuration, MINUTE_MS } from '@domain/duration';
import { getTeamName } from '@domain/team/teams';
import type { Team, TeamNames } from '@domain/team/teams';
import { isolateText } from '@domain/text';
import { isTimingEvent } from '../events/MatchEvent';
import type { EventType, MatchEvent, PlayerEvent } from '../events/MatchEvent';
import { formatPosition, getPeriodLabel } from '../timeline/positionLabels';
import type { MatchState } from '../types';

export const EVENT_TYPE_NAMES: Record<EventType, string> = {
  goal: 'Goal',
  yellow: 'Yellow',
  secondYellowRed: '2nd yellow',
  red: 'Red',
  subOut: 'Sub',
  corner: 'Corner',
  sinBin: 'Sin bin',
  penalty: 'Penalty',
  stoppageStart: 'Stoppage',
  stoppageEnd: 'Resume',
  periodStart: 'Start',
  periodEnd: 'End',
  matchTermination: 'Finish',
  clockCorrection: 'Clock',
};

const GOAL_NAMES = { penalty: 'Penalty goal', ownGoal: 'Own goal' };

/** Joins the parts that are present with a middle dot. */
export function joinParts(
  ...parts: (string | null | undefined | false)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

/** Returns a team's name, ready to be joined with other text. */
export function formatTeamName(names: TeamNames, team: Team): string {
  return isolateText(getTeamName(names, team));
}

function formatCorrection(correctionMs: number): string {
  const lengthMs = Math.abs(correctionMs);
  const length =
    lengthMs % MINUTE_MS === 0
      ? `${lengthMs / MINUTE_MS} min`
      : formatDuration(lengthMs);
  return `${correctionMs < 0 ? '−' : '+'}${length}`;
}

/** Returns what `event` is: `Own goal`, `End of 1H`, `Clock +1 min`. */
export function getEventName(state: MatchState, event: MatchEvent): string {
  const typeName = EVENT_TYPE_NAMES[event.type];
  switch (event.type) {
    case 'goal':
      return event.goalType ? GOAL_NAMES[event.goalType] : typeName;
    case 'secondYellowRed':
      return 'Second yellow, red';
    case 'penalty':
      return `${typeName} ${event.scored ? 'scored' : 'missed'}`;
    case 'stoppageEnd':
      return 'End of stoppage';
    case 'periodStart':
    case 'periodEnd':
      return `${typeName} of ${getPeriodLabel(state, event)}`;
    case 'matchTermination':
      return event.isAbandoned ? 'Abandoned' : 'Ended early';
    case 'clockCorrection':
      return `${typeName} ${formatCorrection(event.correctionMs)}`;
    default:
      return typeName;
  }
}

/** Returns `Sam` or `Sam off, Lee on`, or null if nobody is named. */
export function describePlayers(event: PlayerEvent): string | null {
  const player = event.player && isolateText(event.player);
  if (event.type !== 'subOut') {
    return player;
  }
  const playerIn = event.playerIn && isolateText(event.playerIn);
  const changes = [player && `${player} off`, playerIn && `${playerIn} on`];
  return changes.filter(Boolean).join(', ') || null;
}

/** Returns the reason of a card or stoppage, ready to be joined, or null. */
export function formatNote(event: MatchEvent): string | null {
  return 'note' in event && event.note ? isolateText(event.note) : null;
}

/** Returns `Goal 56' for Rovers`. */
export function describeEvent(state: MatchState, event: MatchEvent): string {
  const name = getEventName(state, event);
  if (event.type === 'periodStart' || event.type === 'periodEnd') {
    return name;
  }
  const preposition = event.isInBreak || isTimingEvent(event) ? ' at' : '';
  const subject =
    event.type === 'penalty'
      ? name
      : `${name}${preposition} ${formatPosition(state, event)}`;
  return 'team' in event && event.team
    ? `${subject} for ${formatTeamName(state.record, event.team)}`
    : subject;
}
