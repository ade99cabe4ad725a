import type { PeriodDefinition, TimedPeriod } from '../format/periods';
import type { Format } from '../format/types';

export type Team = 'home' | 'away';

export type PerTeam<Value> = Record<Team, Value>;

export type Period = TimedPeriod | 'PENS';

/** A period, or the break between two periods. */
export type PeriodLabel = Period | 'HT' | 'Break';

export type PlayStatus =
  'live' | 'halfTime' | 'breakBeforeET' | 'shootout' | 'finished';

export type Winner = Team | 'draw';

export type TeamEventType =
  'goal' | 'yellow' | 'red' | 'subOut' | 'corner' | 'sinBin';

export type TimingEventType =
  | 'stoppageStart'
  | 'stoppageEnd'
  | 'periodStart'
  | 'periodEnd'
  | 'matchTermination';

export type EventType =
  | TeamEventType
  | TimingEventType
  | 'secondYellowRed'
  | 'clockCorrection'
  | 'penalty';

export interface MatchEvent {
  id: string;
  matchId: string;
  /** One-based position in the log. It defines order; `at` does not. */
  seq: number;
  type: EventType;
  team: Team | null;
  player: string | null;
  playerIn: string | null;
  period: PeriodLabel;
  matchMinute: number;
  at: number;
  scored: boolean | null;
  note: string | null;
  correctionMs: number | null;
}

export type PlayerField = 'player' | 'playerIn';

export interface TeamNames {
  homeName: string;
  awayName: string;
}

export interface MatchSetup extends TeamNames {
  formatSnapshot: Format;
  rosters: PerTeam<readonly string[]>;
}

/** The stored facts of a match. Everything else is derived from them. */
export interface MatchRecord extends MatchSetup {
  id: string;
  /** Kick-off time as an ISO 8601 string. */
  createdAt: string;
  shootoutFirstTeam: Team;
  events: readonly MatchEvent[];
  /** Ids of the `sinBin` events whose player has returned, in `seq` order. */
  returnedEventIds: readonly string[];
}

export interface PeriodRun extends PeriodDefinition {
  matchId: string;
  startedAt: number;
  endedAt: number | null;
  /** Total duration of this period's ended stoppages. */
  stoppageMs: number;
  /** Sum of this period's clock corrections. */
  correctionMs: number;
}

export interface SinBin {
  eventId: string;
  team: Team;
  player: string | null;
  endsAt: number;
  notificationId: string;
  returned: boolean;
}

export interface MatchState {
  record: MatchRecord;
  status: PlayStatus;
  /** During a break, the period that has just ended. */
  currentPeriod: Period;
  /** True from the break before extra time onwards. */
  hasReachedExtraTime: boolean;
  winner: Winner | null;
  finishedAt: number | null;
  score: PerTeam<number>;
  substitutionCounts: PerTeam<number>;
  periodRuns: PeriodRun[];
  /** The last element of `periodRuns`. */
  currentRun: PeriodRun;
  /** The timed period that can follow `currentRun`. */
  nextPeriod: PeriodDefinition | null;
  /** The `stoppageStart` event of the stoppage in progress. */
  runningStoppage: MatchEvent | null;
  /** Total duration of the ended stoppages attributed to each team. */
  teamStoppageMs: PerTeam<number>;
  sinBins: SinBin[];
  /** Shootout kicks in order; true means scored. */
  kicks: PerTeam<boolean[]>;
}

export type PlayerViolation =
  'sentOff' | 'alreadyOff' | 'alreadyOn' | 'cannotReturn' | 'replacesSelf';

/** The reason why the rules refuse a change. */
export type RuleViolation =
  PlayerViolation | 'nameTooLong' | 'noteTooLong' | 'actionUnavailable';

export type ChangeResult = MatchRecord | RuleViolation;
