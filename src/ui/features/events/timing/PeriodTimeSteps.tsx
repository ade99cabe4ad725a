import { useState } from 'react';
import type { ReactNode } from 'react';
import { findRun } from '@domain/match/timeline/buildTimeline';
import { getElapsedMs } from '@domain/match/timeline/elapsedTime';
import { readClock } from '@domain/match/timeline/readClock';
import { mayHaveNextPeriodStarted } from '@domain/match/timeline/timingCommands';
import { isViolation } from '@domain/match/events/MatchChange';
import { ConfirmStep } from '@ui/shared/sheets/ConfirmStep';
import { useServices } from '@ui/shared/StoreContext';
import { useMatchController } from '../hooks/useMatchController';
import type { StepProps } from '../steps/MatchStep';
import { ClockPad } from './ClockPad';

const SUBTITLE = 'Events since then get their right minutes';

/** Starts a period late, or moves the start of one that has started. */
export function PeriodStartTimeStep({
  match,
  step: { period },
}: StepProps<'periodStartTime'>): ReactNode {
  const { showStep, submitCommand } = useMatchController();
  const [openedAtMs] = useState(useServices().store.getNowMs);
  const run = findRun(match, period);
  const definition = run ?? match.nextPeriod;
  return (
    definition && (
      <ClockPad
        title={
          run?.endedAt
            ? `${definition.label} clock at its end?`
            : `${definition.label} clock now?`
        }
        subtitle={`This sets when it started. ${SUBTITLE}`}
        match={match}
        period={definition}
        initialMs={
          run ? getElapsedMs(match.record.formatSnapshot, run, openedAtMs) : 0
        }
        initialProps={run && { onSave: () => showStep(null) }}
        onSave={elapsedMs =>
          submitCommand({ name: 'setPeriodStart', period, elapsedMs }, null)
        }
      />
    )
  );
}

/** Ends a period late, or moves the end of one that has ended. */
export function PeriodEndTimeStep({
  match,
  step: { period },
}: StepProps<'periodEndTime'>): ReactNode {
  const { store } = useServices();
  const { showStep, submitCommand } = useMatchController();
  const [{ plannedEndMs }] = useState(() => readClock(match, store.getNowMs()));
  const run = findRun(match, period);

  function saveEnd(elapsedMs: number): string | undefined {
    const command = { name: 'setPeriodEnd', period, elapsedMs } as const;
    if (
      !mayHaveNextPeriodStarted(match, command) ||
      isViolation(store.actions.previewCommand(command))
    ) {
      return submitCommand(command, null);
    }
    showStep({ kind: 'nextPeriod', period, elapsedMs });
    return undefined;
  }

  return (
    run && (
      <ClockPad
        title={`${run.label} clock at the whistle?`}
        subtitle={`This sets when it ended. ${SUBTITLE}`}
        match={match}
        period={run}
        initialMs={
          run.endedAt
            ? getElapsedMs(match.record.formatSnapshot, run, run.endedAt)
            : plannedEndMs
        }
        initialProps={
          run.endedAt ? { onSave: () => showStep(null) } : undefined
        }
        onSave={saveEnd}
      />
    )
  );
}

export function NextPeriodStep({
  match,
  step: { period, elapsedMs },
}: StepProps<'nextPeriod'>): ReactNode {
  const { showStep, submitCommand } = useMatchController();
  return (
    <ConfirmStep
      title={`Has ${match.nextPeriod?.label} started?`}
      message="Some events came after that whistle."
      acceptLabel="Yes"
      cancelLabel="Not yet"
      onAccept={() => showStep({ kind: 'nextPeriodTime', period, elapsedMs })}
      onCancel={() =>
        submitCommand({ name: 'setPeriodEnd', period, elapsedMs }, null)
      }
    />
  );
}

export function NextPeriodTimeStep({
  match,
  step: { period, elapsedMs },
}: StepProps<'nextPeriodTime'>): ReactNode {
  const { submitCommand } = useMatchController();
  const { nextPeriod } = match;
  return (
    nextPeriod && (
      <ClockPad
        title={`${nextPeriod.label} clock now?`}
        subtitle={`This sets when it started. ${SUBTITLE}`}
        match={match}
        period={nextPeriod}
        initialMs={0}
        onSave={nextElapsedMs =>
          submitCommand(
            { name: 'setPeriodEnd', period, elapsedMs, nextElapsedMs },
            null,
          )
        }
      />
    )
  );
}
