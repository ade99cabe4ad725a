import type { StoreCommand } from '@data/store/matchActions';
import type {
  Period,
  PlayerField,
  TeamEventType,
} from '@domain/match/events/MatchEvent';
import type { MatchState } from '@domain/match/types';
import type { Team } from '@domain/team/teams';

/** Returns the step that follows a committed command. Null closes the sheet. */
export type NextStepSelector = (match: MatchState) => MatchStep | null;

export interface PlayerStepState {
  kind: 'player';
  eventId: string;
  field: PlayerField;
  /** What opened the step, which decides where it leads. */
  origin: 'entry' | 'list' | 'editor';
}

/** A name that is saved and may still need a question before `nextStep`. */
export interface PendingName {
  playerStep: PlayerStepState;
  previousLabel: string | null;
  nextStep: MatchStep | null;
}

type EventStepKind =
  | 'editor'
  | 'position'
  | 'reason'
  | 'kick'
  | 'stoppage'
  | 'stoppageLength'
  | 'correction'
  | 'restart'
  | 'earlyReturn';

/** A step of a match screen's sheet. `at` is the time of the tap that opened it. */
export type MatchStep =
  | { kind: 'team'; type: TeamEventType; at: number }
  | { kind: 'addTeam'; type: TeamEventType }
  | { kind: 'addPosition'; type: TeamEventType; team: Team }
  | PlayerStepState
  | ({ kind: 'playerIdentity'; candidateLabels: string[] } & PendingName)
  | ({ kind: 'playerQuestion' } & PendingName)
  | { kind: EventStepKind; eventId: string }
  | { kind: 'periodEnd'; at: number }
  | { kind: 'periodStartTime' | 'periodEndTime'; period: Period }
  | { kind: 'nextPeriod' | 'nextPeriodTime'; period: Period; elapsedMs: number }
  | {
      kind: 'confirm';
      command: StoreCommand;
      getNextStep: NextStepSelector;
      cancelStep: MatchStep | null;
    }
  | { kind: 'addType' | 'clock' | 'options' | 'finish' | 'eventList' };

export type StepKind = MatchStep['kind'];

export interface StepProps<Kind extends StepKind = StepKind> {
  match: MatchState;
  step: MatchStep & { kind: Kind };
}

/** The props of a step about one stored event. */
export interface EventStepProps<Event> {
  match: MatchState;
  event: Event;
}

const RESTING_KINDS: StepKind[] = [
  'team',
  'periodEnd',
  'earlyReturn',
  'confirm',
  'finish',
];

/** True for a step that rests above the action bar and leaves it usable. */
export function isRestingStep(step: MatchStep | null): boolean {
  return step !== null && RESTING_KINDS.includes(step.kind);
}
