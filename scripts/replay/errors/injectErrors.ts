import { SECOND_MS } from '@domain/duration';
import { createEntryStep, createTapStep } from '../onTimeSteps';
import type { Replay, ReplayPeriod } from '../replaySchema';
import { createSchedule, getLengthSec } from '../schedule';
import type { PlannedStoppage, ScheduledPeriod } from '../schedule';
import type { Plan, Step } from '../Step';
import { createRandom } from './createRandom';
import type { Random } from './createRandom';
import { injectEventError, injectFalseEvent } from './eventErrors';
import {
  injectMissedFinalEnd,
  injectMissedPeriodEnd,
  injectMissedPeriodStart,
  injectMissedStoppageEnd,
} from './timingErrors';

// A period has at most one, because a timing event cannot move past another.
const TIMING_ERRORS = ['none', 'stoppageEnd', 'start', 'previousEnd'] as const;

function planStoppage(random: Random, period: ReplayPeriod): PlannedStoppage {
  return {
    elapsedMs: random.getInteger(0, getLengthSec(period) - 60) * SECOND_MS,
    lengthMs: random.getInteger(30, 300) * SECOND_MS,
  };
}

/**
 * Plans `replay` with an error in half of its events, rounded up, and with
 * false events and missed timing taps. The plan depends only on `seed` and `replay`.
 */
export function injectErrors(replay: Replay, seed: number): Plan {
  const random = createRandom(`${seed}:${replay.id}`);
  const rules = replay.format;
  const timingErrors = replay.periods.map(
    () => random.shuffleItems(TIMING_ERRORS)[0],
  );
  const schedule = createSchedule(
    replay,
    replay.periods.map((period, index) =>
      timingErrors[index] === 'stoppageEnd' && rules.clockStopsForStoppage
        ? planStoppage(random, period)
        : undefined,
    ),
  );
  const context = { rules, schedule, random };
  const events = schedule.flatMap(period => period.events);
  const affectedEvents = random
    .shuffleItems(events)
    .slice(0, Math.ceil(events.length / 2));

  function listStartSteps(period: ScheduledPeriod, index: number): Step[] {
    const previous = schedule[index - 1];
    if (!previous) {
      return [];
    }
    switch (timingErrors[index]) {
      case 'start':
        return injectMissedPeriodStart(context, period);
      case 'previousEnd':
        return injectMissedPeriodEnd(context, previous, period);
      default:
        return [createTapStep('periodStart', period, period.startAtMs)];
    }
  }

  function listEndSteps(period: ScheduledPeriod, index: number): Step[] {
    if (
      period.durationSec === null ||
      timingErrors[index + 1] === 'previousEnd'
    ) {
      return [];
    }
    return period === schedule.at(-1) && random.getInteger(1, 4) === 1
      ? injectMissedFinalEnd(context, period)
      : [createTapStep('periodEnd', period, period.endAtMs)];
  }

  const steps = schedule.flatMap((period, index) => [
    ...listStartSteps(period, index),
    ...injectMissedStoppageEnd(context, period),
    ...period.events.flatMap(event => [
      ...(random.getInteger(1, 10) === 1
        ? injectFalseEvent(context, event)
        : []),
      ...(affectedEvents.includes(event)
        ? injectEventError(context, event)
        : [createEntryStep(event)]),
    ]),
    ...listEndSteps(period, index),
  ]);
  return { schedule, steps };
}
