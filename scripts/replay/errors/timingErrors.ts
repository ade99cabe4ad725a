import { MINUTE_MS, SECOND_MS } from '@domain/duration';
import { findRun } from '@domain/match/timeline/buildTimeline';
import { mayHaveNextPeriodStarted } from '@domain/match/timeline/timingCommands';
import { createTapStep } from '../onTimeSteps';
import type { ScheduledEvent, ScheduledPeriod } from '../schedule';
import type { Step } from '../Step';
import { REPAIR_DEADLINE_MS } from './InjectionContext';
import type { InjectionContext } from './InjectionContext';

/** Returns a time in `period`, before the first event that `isRefused` selects. */
function pickRepairAtMs(
  { random }: InjectionContext,
  period: ScheduledPeriod,
  isRefused: (event: ScheduledEvent) => boolean,
): number {
  const limitAtMs = period.events.find(isRefused)?.atMs ?? period.endAtMs;
  return random.getInteger(period.startAtMs, limitAtMs - 1);
}

/** Returns `repairStep`, in half of the cases after a late tap of `type`. */
function addLateTap(
  { random }: InjectionContext,
  type: Parameters<typeof createTapStep>[0],
  period: ScheduledPeriod,
  dueAtMs: number,
  repairStep: Step,
): Step[] {
  const { atMs } = repairStep;
  return random.getBoolean() && atMs - dueAtMs >= MINUTE_MS
    ? [
        createTapStep(
          type,
          period,
          random.getInteger(dueAtMs + MINUTE_MS, atMs),
        ),
        repairStep,
      ]
    : [repairStep];
}

/** Returns steps that start the stoppage of `period`, and later give its length. */
export function injectMissedStoppageEnd(
  context: InjectionContext,
  period: ScheduledPeriod,
): Step[] {
  if (!period.stoppage) {
    return [];
  }
  const { elapsedMs, lengthMs } = period.stoppage;
  const startAtMs = period.startAtMs + elapsedMs;
  const dueAtMs = startAtMs + lengthMs;
  const repairStep: Step = {
    atMs: context.random.getInteger(
      dueAtMs,
      period.endAtMs + REPAIR_DEADLINE_MS - SECOND_MS,
    ),
    correctedError: 'missedStoppageEnd',
    executeAction({ driver, dispatchCommand }) {
      const run = findRun(driver.getMatch(), period.period);
      dispatchCommand(`stoppage length in ${period.period}`, {
        name: 'setStoppageLength',
        eventId: run?.stoppages[0]?.startEvent.id ?? '',
        lengthMs,
      });
    },
  };
  return [
    createTapStep('stoppageStart', period, startAtMs),
    ...(repairStep.atMs < period.endAtMs
      ? addLateTap(context, 'stoppageEnd', period, dueAtMs, repairStep)
      : [repairStep]),
  ];
}

/** Returns steps that give the clock of `period` some time after its start. */
export function injectMissedPeriodStart(
  context: InjectionContext,
  period: ScheduledPeriod,
): Step[] {
  // Goal is disabled in the break before extra time.
  const atMs = pickRepairAtMs(
    context,
    period,
    ({ type }) => type === 'goal' && period.period === 'ET1',
  );
  return addLateTap(context, 'periodStart', period, period.startAtMs, {
    atMs,
    correctedError: 'missedPeriodStart',
    executeAction: ({ dispatchCommand }) =>
      dispatchCommand(`repaired start of ${period.period}`, {
        name: 'setPeriodStart',
        period: period.period,
        elapsedMs: atMs - period.startAtMs,
      }),
  });
}

/** Returns steps that give the final clock of the last period after its end. */
export function injectMissedFinalEnd(
  context: InjectionContext,
  period: ScheduledPeriod,
): Step[] {
  return addLateTap(context, 'periodEnd', period, period.endAtMs, {
    atMs: period.endAtMs + REPAIR_DEADLINE_MS,
    correctedError: 'missedPeriodEnd',
    executeAction: ({ dispatchCommand }) =>
      dispatchCommand(`repaired end of ${period.period}`, {
        name: 'setPeriodEnd',
        period: period.period,
        elapsedMs: period.finalClockMs,
      }),
  });
}

/** Returns a step in `next` that ends `period` and starts `next`, neither of which was tapped. */
export function injectMissedPeriodEnd(
  context: InjectionContext,
  period: ScheduledPeriod,
  next: ScheduledPeriod,
): Step[] {
  // An extra-time substitution can exceed the limit of regulation time.
  const atMs = pickRepairAtMs(
    context,
    next,
    ({ type }) =>
      type === 'substitution' &&
      next.period === 'ET1' &&
      context.rules.extraTimeSubstitutionCount > 0,
  );
  const end = { period: period.period, elapsedMs: period.finalClockMs };
  const nextElapsedMs = atMs - next.startAtMs;
  const name = `repaired end of ${period.period}`;
  return [
    {
      atMs,
      correctedError: 'missedPeriodEnd',
      executeAction({ driver, dispatchCommand }) {
        if (mayHaveNextPeriodStarted(driver.getMatch(), end)) {
          dispatchCommand(name, {
            name: 'setPeriodEnd',
            ...end,
            nextElapsedMs,
          });
        } else {
          dispatchCommand(name, { name: 'setPeriodEnd', ...end });
          dispatchCommand(`repaired start of ${next.period}`, {
            name: 'setPeriodStart',
            period: next.period,
            elapsedMs: nextElapsedMs,
          });
        }
      },
    },
  ];
}
