import { getKickingTeam } from '@domain/match/rules/shootout';
import { enterEvent } from './eventActions';
import type { Replay } from './replaySchema';
import { createSchedule } from './schedule';
import type { ScheduledEvent, ScheduledPeriod } from './schedule';
import type { Plan, Step } from './Step';

export function createTapStep(
  type: 'periodStart' | 'periodEnd' | 'stoppageStart' | 'stoppageEnd',
  { period }: ScheduledPeriod,
  atMs: number,
): Step {
  return {
    atMs,
    executeAction: ({ driver, dispatchCommand }) =>
      dispatchCommand(`${type} of ${period}`, {
        name: 'saveEvent',
        type,
        at: driver.getNowMs(),
      }),
  };
}

export function createEntryStep(
  event: ScheduledEvent,
  atMs = event.atMs,
): Step {
  return { atMs, executeAction: session => enterEvent(session, event) };
}

/** Plans `replay` without an error. */
export function createOnTimePlan(replay: Replay): Plan {
  const schedule = createSchedule(replay);
  const steps = schedule.flatMap((period, index) => [
    ...(index === 0
      ? []
      : [createTapStep('periodStart', period, period.startAtMs)]),
    ...period.events.map(event => createEntryStep(event)),
    ...(period.durationSec === null
      ? []
      : [createTapStep('periodEnd', period, period.endAtMs)]),
  ]);
  return { schedule, steps };
}

export function listKickSteps({ shootoutKicks }: Replay, atMs: number): Step[] {
  return shootoutKicks.map(({ team, scored }, index) => ({
    atMs,
    executeAction({ driver, compareValue, dispatchCommand }) {
      const name = `shootoutKicks[${index}]`;
      if (index === 0 && team === 'away') {
        dispatchCommand(`${name}.team`, { name: 'setShootoutFirstTeam', team });
      }
      compareValue(`${name}.team`, getKickingTeam(driver.getMatch()), team);
      dispatchCommand(name, {
        name: 'saveEvent',
        type: 'penalty',
        scored,
        at: driver.getNowMs(),
      });
    },
  }));
}
