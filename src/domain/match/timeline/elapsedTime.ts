import type { FormatRules } from '@domain/format/rulesSchema';
import type { MatchEvent } from '../events/MatchEvent';
import type { PeriodRun, Stoppage, Timeline } from './buildTimeline';

type ClockRules = Pick<FormatRules, 'clockStopsForStoppage'>;

/** Returns when `stoppage` ended, or `Infinity` while it runs. */
export function getStoppageEndAt(run: PeriodRun, stoppage: Stoppage): number {
  return stoppage.endEvent?.at ?? run.endedAt ?? Infinity;
}

/** Returns how long `stoppage` has lasted by `atMs`. */
export function getStoppageLengthMs(
  run: PeriodRun,
  stoppage: Stoppage,
  atMs: number,
): number {
  const endAtMs = Math.min(atMs, getStoppageEndAt(run, stoppage));
  return Math.max(0, endAtMs - stoppage.startEvent.at);
}

/** Returns the stoppage total of `run` at `atMs`. */
export function getStoppageMs(run: PeriodRun, atMs: number): number {
  return run.stoppages.reduce(
    (totalMs, stoppage) => totalMs + getStoppageLengthMs(run, stoppage, atMs),
    0,
  );
}

/** Returns the stoppage total of all periods at `atMs`. */
export function getTotalStoppageMs(timeline: Timeline, atMs: number): number {
  return timeline.periodRuns.reduce(
    (totalMs, run) => totalMs + getStoppageMs(run, atMs),
    0,
  );
}

/**
 * Returns the elapsed time before it is limited to 0. A correction made at
 * exactly `atMs` counts if it was entered before the event `seq`.
 */
export function getSignedElapsedMs(
  rules: ClockRules,
  run: PeriodRun,
  atMs: number,
  seq = Infinity,
): number {
  const endAtMs = Math.min(atMs, run.endedAt ?? Infinity);
  const heldMs = rules.clockStopsForStoppage ? getStoppageMs(run, endAtMs) : 0;
  return run.corrections.reduce(
    (elapsedMs, correction) =>
      (correction.at - atMs || correction.seq - seq) < 0
        ? elapsedMs + correction.correctionMs
        : elapsedMs,
    Math.max(0, endAtMs - run.startedAt - heldMs),
  );
}

/** Returns the elapsed time of `run` at `atMs`, from stored timestamps alone. */
export function getElapsedMs(
  rules: ClockRules,
  run: PeriodRun,
  atMs: number,
  seq?: number,
): number {
  return Math.max(0, getSignedElapsedMs(rules, run, atMs, seq));
}

/**
 * Returns the last instant at which the clock of `run` reached `elapsedMs`, as
 * if the period had not ended. If a correction skipped that time, it is the
 * instant of the correction. If an open stoppage prevents it, it is `Infinity`.
 */
export function getInstantAt(
  rules: ClockRules,
  run: PeriodRun,
  elapsedMs: number,
): number {
  const openRun = { ...run, endedAt: null };
  // Between two boundaries the clock either runs or holds.
  const boundaries = [
    ...run.corrections.map(correction => correction.at),
    ...run.stoppages.flatMap(({ startEvent, endEvent }) =>
      endEvent ? [startEvent.at, endEvent.at] : [startEvent.at],
    ),
  ].sort((first, second) => second - first);

  let toMs = Infinity;
  for (const fromMs of [...boundaries, run.startedAt]) {
    const startElapsedMs = getSignedElapsedMs(rules, openRun, fromMs);
    const remainingMs = elapsedMs - startElapsedMs;
    if (remainingMs >= 0) {
      const isHeld =
        getSignedElapsedMs(rules, openRun, fromMs + 1) === startElapsedMs;
      return isHeld && remainingMs > 0
        ? toMs
        : Math.min(toMs, fromMs + remainingMs);
    }
    toMs = fromMs;
  }
  return run.startedAt;
}

/**
 * Returns the event because of which the clock of `run` never reads
 * `elapsedMs`: an open stoppage before that time, or a correction across it.
 */
export function findClockObstacle(
  rules: ClockRules,
  run: PeriodRun,
  elapsedMs: number,
): MatchEvent | undefined {
  const atMs = getInstantAt(rules, run, elapsedMs);
  if (atMs === Infinity) {
    return run.stoppages.at(-1)?.startEvent;
  }
  return getElapsedMs(rules, run, atMs) > elapsedMs
    ? run.corrections.find(correction => correction.at === atMs)
    : undefined;
}
