import { Activity, memo } from 'react';
import type { ComponentType, ReactNode } from 'react';
import { isPlayerEvent } from '@domain/match/events/MatchEvent';
import type { MatchEvent } from '@domain/match/events/MatchEvent';
import { findEvent } from '@domain/match/events/recordEdits';
import {
  CorrectionStep,
  EventEditorStep,
  KickStep,
  PositionStep,
} from '../editor/EditorSteps';
import { ReasonStep } from '../editor/ReasonStep';
import {
  AddPositionStep,
  AddTeamStep,
  AddTypeStep,
} from '../entry/AddEventSteps';
import { TeamStep } from '../entry/TeamStep';
import {
  CommandConfirmStep,
  EarlyReturnStep,
  FinishStep,
  PeriodEndStep,
} from '../confirms/ConfirmSteps';
import { EventListStep, OptionsStep } from '../options/OptionsSteps';
import { useUpcomingSteps } from '../hooks/useUpcomingSteps';
import type { StepKind, StepProps } from './MatchStep';
import { PlayerIdentityStep } from '../players/PlayerIdentityStep';
import { PlayerQuestionStep } from '../players/PlayerQuestionStep';
import { PlayerStep } from '../players/PlayerStep';
import { ClockStep } from '../timing/ClockStep';
import {
  NextPeriodStep,
  NextPeriodTimeStep,
  PeriodEndTimeStep,
  PeriodStartTimeStep,
} from '../timing/PeriodTimeSteps';
import { RestartStep } from '../timing/RestartStep';
import { StoppageLengthStep, StoppageStep } from '../timing/StoppageSteps';

// Whoever opens a step for an event has checked that event's type.
const STEP_COMPONENTS: {
  [Kind in StepKind]: ComponentType<StepProps<Kind> & { event: never }>;
} = {
  team: TeamStep,
  addType: AddTypeStep,
  addTeam: AddTeamStep,
  addPosition: AddPositionStep,
  player: PlayerStep,
  playerIdentity: PlayerIdentityStep,
  playerQuestion: PlayerQuestionStep,
  editor: EventEditorStep,
  position: PositionStep,
  reason: ReasonStep,
  kick: KickStep,
  correction: CorrectionStep,
  clock: ClockStep,
  stoppage: StoppageStep,
  stoppageLength: StoppageLengthStep,
  restart: RestartStep,
  periodStartTime: PeriodStartTimeStep,
  periodEndTime: PeriodEndTimeStep,
  nextPeriod: NextPeriodStep,
  nextPeriodTime: NextPeriodTimeStep,
  periodEnd: PeriodEndStep,
  earlyReturn: EarlyReturnStep,
  confirm: CommandConfirmStep,
  finish: FinishStep,
  options: OptionsStep,
  eventList: EventListStep,
};

const StepView = memo(({ match, step }: StepProps): ReactNode => {
  const Step = STEP_COMPONENTS[step.kind] as ComponentType<
    StepProps & { event: MatchEvent | null }
  >;
  const event =
    'eventId' in step ? findEvent(match.record, step.eventId) : null;
  return (
    event !== undefined && <Step match={match} step={step} event={event} />
  );
});

/** Gives each team and field its own player step, with its own typed text. */
function getStepKey({ match, step }: StepProps): string {
  const event = step.kind === 'player' && findEvent(match.record, step.eventId);
  return event && isPlayerEvent(event)
    ? `${event.team}:${step.field}`
    : step.kind;
}

/** Shows `step`, and renders the steps that can follow it in the background. */
export function StepContent(current: StepProps): ReactNode {
  return [current, ...useUpcomingSteps(current)].map(props => (
    <Activity
      key={getStepKey(props)}
      mode={props === current ? 'visible' : 'hidden'}
    >
      <StepView {...props} />
    </Activity>
  ));
}
