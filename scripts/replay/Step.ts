import type { Session } from './createSession';
import type { ScheduledPeriod } from './schedule';

export const EVENT_ERROR_KINDS = [
  'wrongTeam',
  'wrongPlayer',
  'lateEntry',
  'missedEvent',
  'accidentalUndo',
] as const;

export const INPUT_ERROR_KINDS = [
  ...EVENT_ERROR_KINDS,
  'falseEvent',
  'missedStoppageEnd',
  'missedPeriodStart',
  'missedPeriodEnd',
] as const;

export type EventErrorKind = (typeof EVENT_ERROR_KINDS)[number];
export type InputErrorKind = (typeof INPUT_ERROR_KINDS)[number];

/** What the user does at one instant. Steps of one instant keep their order. */
export interface Step {
  atMs: number;
  /** The injected error that this step corrects. Each has one such step. */
  correctedError?: InputErrorKind;
  executeAction(session: Session): void;
}

/** What happens in the periods of a match, and how the user records it. */
export interface Plan {
  schedule: ScheduledPeriod[];
  steps: Step[];
}
