import { getPeriodSequence } from '@domain/format/periods';
import type { PeriodDefinition } from '@domain/format/periods';
import type {
  CorrectionEvent,
  MatchEvent,
  Period,
  StoppageStartEvent,
  TerminationEvent,
} from '../events/MatchEvent';
import { hasGoldenGoal } from '../rules/goldenGoal';
import type { MatchRecord } from '../types';

export interface Stoppage {
  startEvent: StoppageStartEvent;
  /** Null while it runs, and if the end of its period ended it. */
  endEvent: MatchEvent | null;
}

export interface PeriodRun extends PeriodDefinition {
  matchId: string;
  startedAt: number;
  endedAt: number | null;
  /** Null for the first period, because kick-off is not an event. */
  startEvent: MatchEvent | null;
  /** Null while it runs, and if a golden goal or a termination ended it. */
  endEvent: MatchEvent | null;
  stoppages: Stoppage[];
  corrections: CorrectionEvent[];
}

export interface Timeline {
  periodRuns: PeriodRun[];
  /** The last element of `periodRuns`. */
  currentRun: PeriodRun;
  /** The timed period that can follow `currentRun`. */
  nextPeriod: PeriodDefinition | null;
  termination: TerminationEvent | null;
  isDecidedByGoldenGoal: boolean;
}

function createRun(
  record: MatchRecord,
  definition: PeriodDefinition | undefined,
  startEvent: MatchEvent | null,
): PeriodRun {
  if (!definition) {
    throw new RangeError(
      `Match ${record.id} starts more periods than its format has`,
    );
  }
  return {
    matchId: record.id,
    startedAt: startEvent?.at ?? Date.parse(record.createdAt),
    endedAt: null,
    startEvent,
    endEvent: null,
    stoppages: [],
    corrections: [],
    ...definition,
  };
}

/**
 * Returns the latest `at` in `run`, the current one. It reads no automatic
 * position, since re-timing derives those from the result.
 */
function getLastEventAt(record: MatchRecord, run: PeriodRun): number {
  return record.events.reduce(
    (lastAt, { isMinuteManual, isInBreak, at }) =>
      isMinuteManual && isInBreak ? lastAt : Math.max(lastAt, at),
    run.startedAt,
  );
}

/**
 * Builds the period runs from the timing events. A repair can append an event
 * to an earlier period, so each is applied to the run of its own `period`.
 */
export function buildTimeline(
  record: MatchRecord,
  timingEvents: MatchEvent[],
): Timeline {
  const sequence = getPeriodSequence(record.formatSnapshot);
  let currentRun = createRun(record, sequence[0], null);
  let termination: TerminationEvent | null = null;
  const periodRuns = [currentRun];

  for (const event of [...timingEvents].sort(
    (first, second) => first.seq - second.seq,
  )) {
    const run = findRun({ periodRuns }, event.period) ?? currentRun;
    const lastStoppage = run.stoppages.at(-1);
    if (event.type === 'periodStart') {
      currentRun.endedAt ??= event.at;
      currentRun = createRun(record, sequence[periodRuns.length], event);
      periodRuns.push(currentRun);
    } else if (event.type === 'periodEnd') {
      run.endedAt = event.at;
      run.endEvent = event;
    } else if (event.type === 'stoppageStart') {
      run.stoppages.push({ startEvent: event, endEvent: null });
    } else if (event.type === 'stoppageEnd' && lastStoppage) {
      lastStoppage.endEvent ??= event;
    } else if (event.type === 'clockCorrection') {
      run.corrections.push(event);
    } else if (event.type === 'matchTermination') {
      run.endedAt ??= event.at;
      termination = event;
    }
  }

  const isDecidedByGoldenGoal = currentRun.isExtraTime && hasGoldenGoal(record);
  if (isDecidedByGoldenGoal) {
    // A goal added late must not leave other events after the end.
    currentRun.endedAt ??= getLastEventAt(record, currentRun);
  }
  return {
    periodRuns,
    currentRun,
    nextPeriod: sequence[periodRuns.length] ?? null,
    termination,
    isDecidedByGoldenGoal,
  };
}

export function findRun(
  { periodRuns }: Pick<Timeline, 'periodRuns'>,
  period: Period,
): PeriodRun | undefined {
  return periodRuns.find(run => run.period === period);
}

/** Returns the stoppage that `event` starts or ends, and its period's run. */
export function findStoppage(
  timeline: Timeline,
  event: MatchEvent,
): (Stoppage & { run: PeriodRun }) | undefined {
  const run = findRun(timeline, event.period);
  const stoppage = run?.stoppages.find(
    ({ startEvent, endEvent }) =>
      startEvent.id === event.id || endEvent?.id === event.id,
  );
  return run && stoppage && { ...stoppage, run };
}

/**
 * True after a period that another follows whatever the score. A golden goal
 * entered in that break leaves it true: it can belong to the next period.
 */
export function isAwaitingPeriodStart({
  currentRun,
  termination,
}: Timeline): boolean {
  return currentRun.endEvent !== null && !currentRun.isDecisive && !termination;
}

/** Returns the start of the stoppage in progress, or null. */
export function getRunningStoppage({
  currentRun,
}: Timeline): StoppageStartEvent | null {
  const stoppage = currentRun.stoppages.at(-1);
  return stoppage && !stoppage.endEvent && currentRun.endedAt === null
    ? stoppage.startEvent
    : null;
}
