import * as z from 'zod';
import { TIMED_PERIODS } from '@domain/format/periods';
import { TEAMS } from '@domain/team/teams';

const team = z.enum(TEAMS);
const optionalText = z.string().nullable();

const positionSchema = z.object({
  period: z.enum([...TIMED_PERIODS, 'PENS']),
  matchMinute: z.int().positive(),
  /** True after the end of `period`: in its break, or at full time. */
  isInBreak: z.boolean(),
});

const baseSchema = positionSchema.extend({
  id: z.string(),
  matchId: z.string(),
  /** Entry order. It can have gaps, so it is never an array index. */
  seq: z.int().positive(),
  /** Monotonic epoch milliseconds. */
  at: z.int(),
  /** True if the user gave the position, so that re-timing keeps it. */
  isMinuteManual: z.boolean(),
});

export const matchEventSchema = z.discriminatedUnion('type', [
  baseSchema.extend({
    type: z.literal('goal'),
    /** The team that the goal counts for, also for an own goal. */
    team,
    player: optionalText,
    goalType: z.enum(['penalty', 'ownGoal']).nullable(),
  }),
  baseSchema.extend({
    type: z.enum(['yellow', 'secondYellowRed', 'red', 'sinBin']),
    team,
    player: optionalText,
    note: optionalText,
  }),
  baseSchema.extend({
    type: z.literal('subOut'),
    team,
    player: optionalText,
    playerIn: optionalText,
  }),
  baseSchema.extend({ type: z.literal('corner'), team }),
  baseSchema.extend({ type: z.literal('penalty'), team, scored: z.boolean() }),
  baseSchema.extend({
    type: z.literal('stoppageStart'),
    team: team.nullable(),
    note: optionalText,
  }),
  baseSchema.extend({
    type: z.enum(['stoppageEnd', 'periodStart', 'periodEnd']),
  }),
  baseSchema.extend({
    type: z.literal('clockCorrection'),
    correctionMs: z.int(),
  }),
  baseSchema.extend({
    type: z.literal('matchTermination'),
    isAbandoned: z.boolean(),
  }),
]);

export type EventPosition = z.output<typeof positionSchema>;
export type Period = EventPosition['period'];
export type MatchEvent = z.output<typeof matchEventSchema>;
export type EventType = MatchEvent['type'];

type EventOf<Type extends EventType> = Extract<MatchEvent, { type: Type }>;

export type GoalEvent = EventOf<'goal'>;
export type GoalType = GoalEvent['goalType'];
export type CardEvent = EventOf<
  'yellow' | 'secondYellowRed' | 'red' | 'sinBin'
>;
export type SubstitutionEvent = EventOf<'subOut'>;
export type KickEvent = EventOf<'penalty'>;
export type StoppageStartEvent = EventOf<'stoppageStart'>;
export type CorrectionEvent = EventOf<'clockCorrection'>;
export type TerminationEvent = EventOf<'matchTermination'>;

export type PlayerEvent = GoalEvent | CardEvent | SubstitutionEvent;
export type PlayerField = 'player' | 'playerIn';

/** An event that has a position on the timeline and does not define it. */
export type TeamEvent = PlayerEvent | EventOf<'corner'>;

/** The type of a new team event. `secondYellowRed` is always derived. */
export type TeamEventType = Exclude<TeamEvent['type'], 'secondYellowRed'>;

export function isCardType(type: EventType): boolean {
  return (
    type === 'yellow' ||
    type === 'secondYellowRed' ||
    type === 'red' ||
    type === 'sinBin'
  );
}

/** True for the types that can only happen while the ball is in play. */
export function isPlayType(type: EventType): boolean {
  return type === 'goal' || type === 'corner';
}

export function isCardEvent(event: MatchEvent): event is CardEvent {
  return isCardType(event.type);
}

export function isPlayerEvent(event: MatchEvent): event is PlayerEvent {
  const { type } = event;
  return type === 'goal' || type === 'subOut' || isCardType(type);
}

export function isTeamEvent(event: MatchEvent): event is TeamEvent {
  return event.type === 'corner' || isPlayerEvent(event);
}

/** True for an event that defines the timeline. */
export function isTimingEvent(event: MatchEvent): boolean {
  return !isTeamEvent(event) && event.type !== 'penalty';
}
