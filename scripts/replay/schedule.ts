import { MINUTE_MS, SECOND_MS } from '@domain/duration';
import type { Replay, ReplayEvent, ReplayPeriod } from './replaySchema';

/** The length of every break, and the pause before a shootout. */
export const BREAK_MS = 15 * MINUTE_MS;

// Events of one millisecond are ordered by seq, so an event at elapsed time 0
// would precede a period start that is entered later.
const TAP_DELAY_MS = 1;

export interface PlannedStoppage {
  elapsedMs: number;
  lengthMs: number;
}

export interface ScheduledEvent extends ReplayEvent {
  /** Milliseconds since kick-off, as is every `…AtMs` of a replay. */
  atMs: number;
  period: ScheduledPeriod;
}

export interface ScheduledPeriod extends ReplayPeriod {
  startAtMs: number;
  /** The time of its last event, if a golden goal ends it. */
  endAtMs: number;
  finalClockMs: number;
  stoppage: PlannedStoppage | undefined;
  events: ScheduledEvent[];
  /** Returns the time of a tap at `elapsedSec`. */
  getAtMs(elapsedSec: number): number;
}

function getTapElapsedMs(elapsedSec: number): number {
  return elapsedSec * SECOND_MS + TAP_DELAY_MS;
}

export function getLengthSec({ durationSec, events }: ReplayPeriod): number {
  return durationSec ?? events.at(-1)?.elapsedSec ?? 0;
}

/** Returns when everything happens. `stoppages[index]` holds that period's clock. */
export function createSchedule(
  replay: Replay,
  stoppages: (PlannedStoppage | undefined)[] = [],
): ScheduledPeriod[] {
  let nextStartAtMs = 0;
  return replay.periods.map((source, index) => {
    const startAtMs = nextStartAtMs;
    const stoppage = stoppages[index];

    function getAtMs(elapsedSec: number): number {
      const elapsedMs = getTapElapsedMs(elapsedSec);
      const heldMs =
        stoppage && elapsedMs > stoppage.elapsedMs ? stoppage.lengthMs : 0;
      return startAtMs + elapsedMs + heldMs;
    }

    const period: ScheduledPeriod = {
      ...source,
      startAtMs,
      endAtMs: getAtMs(getLengthSec(source)),
      finalClockMs: getTapElapsedMs(getLengthSec(source)),
      getAtMs,
      stoppage,
      events: [],
    };
    period.events = source.events.map(event => ({
      ...event,
      period,
      atMs: getAtMs(event.elapsedSec),
    }));
    nextStartAtMs = period.endAtMs + BREAK_MS;
    return period;
  });
}

/** Returns when the shootout is taken, whether or not there is one. */
export function getShootoutAtMs(schedule: ScheduledPeriod[]): number {
  return (schedule.at(-1)?.endAtMs ?? 0) + BREAK_MS;
}
