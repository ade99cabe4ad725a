import { deriveMatchState } from '../deriveMatchState';
import { createEventAt } from '../events/entryCommands';
import { ACTION_UNAVAILABLE, isViolation } from '../events/MatchChange';
import type { CommandResult, RuleViolation } from '../events/MatchChange';
import { isTeamEvent } from '../events/MatchEvent';
import type { MatchEvent, Period } from '../events/MatchEvent';
import { createEventBase, findEvent, putEvent } from '../events/recordEdits';
import { getAvailableActions } from '../rules/availableActions';
import { countByTeam } from '../rules/outcome';
import type { MatchState } from '../types';
import { findRun, findStoppage } from './buildTimeline';
import { MAX_CLOCK_MS } from './clockDisplay';
import { getInstantAt, getSignedElapsedMs } from './elapsedTime';
import { updateTimingEvent } from './updateTimingEvent';

const CLOCK_OUT_OF_RANGE: RuleViolation = { reason: 'clockOutOfRange' };

interface PeriodTime {
  period: Period;
  elapsedMs: number;
}

function isInClockRange(durationMs: number): boolean {
  return durationMs >= 0 && durationMs <= MAX_CLOCK_MS;
}

function getCurrentElapsedMs(state: MatchState, nowMs: number): number {
  return getSignedElapsedMs(
    state.record.formatSnapshot,
    state.currentRun,
    nowMs,
  );
}

/** Moves the running clock. Earlier events keep their minutes. */
export function correctClock(
  state: MatchState,
  { correctionMs }: { correctionMs: number },
  nowMs: number,
): CommandResult {
  if (!getAvailableActions(state).clockCorrection) {
    return ACTION_UNAVAILABLE;
  }
  if (
    correctionMs < 0 &&
    getCurrentElapsedMs(state, nowMs) + correctionMs < 0
  ) {
    return CLOCK_OUT_OF_RANGE;
  }
  const event = createEventAt(
    state,
    { type: 'clockCorrection', correctionMs },
    nowMs,
  );
  return {
    kind: 'timingUpdated',
    event,
    record: putEvent(state.record, event),
  };
}

export function setClock(
  state: MatchState,
  { elapsedMs }: { elapsedMs: number },
  nowMs: number,
): CommandResult {
  const correctionMs = elapsedMs - getCurrentElapsedMs(state, nowMs);
  return isInClockRange(elapsedMs)
    ? correctClock(state, { correctionMs }, nowMs)
    : CLOCK_OUT_OF_RANGE;
}

/** Ends the stoppage `eventId` after `lengthMs`, whether or not it has ended. */
export function setStoppageLength(
  state: MatchState,
  { eventId, lengthMs }: { eventId: string; lengthMs: number },
  nowMs: number,
): CommandResult {
  const event = findEvent(state.record, eventId);
  const stoppage = event && findStoppage(state, event);
  if (!stoppage) {
    return ACTION_UNAVAILABLE;
  }
  const { startEvent, run } = stoppage;
  const endEvent: MatchEvent = stoppage.endEvent ?? {
    ...createEventBase(state.record, run.endedAt ?? nowMs, startEvent),
    type: 'stoppageEnd',
  };
  return isInClockRange(lengthMs)
    ? updateTimingEvent(state, endEvent, startEvent.at + lengthMs, nowMs)
    : CLOCK_OUT_OF_RANGE;
}

function startNextPeriod(
  state: MatchState,
  elapsedMs: number,
  nowMs: number,
): CommandResult {
  const event = createEventAt(state, { type: 'periodStart' }, nowMs);
  return isInClockRange(elapsedMs)
    ? updateTimingEvent(state, event, nowMs - elapsedMs, nowMs)
    : CLOCK_OUT_OF_RANGE;
}

/**
 * Starts `period`, or moves its start, so that its clock reads `elapsedMs`
 * now, or at its end if it has ended.
 */
export function setPeriodStart(
  state: MatchState,
  { period, elapsedMs }: PeriodTime,
  nowMs: number,
): CommandResult {
  if (
    period === state.nextPeriod?.period &&
    getAvailableActions(state).periodStart
  ) {
    return startNextPeriod(state, elapsedMs, nowMs);
  }
  const run = findRun(state, period);
  if (!run?.startEvent) {
    return ACTION_UNAVAILABLE;
  }
  const shiftMs =
    getSignedElapsedMs(state.record.formatSnapshot, run, nowMs) - elapsedMs;
  return isInClockRange(elapsedMs)
    ? updateTimingEvent(state, run.startEvent, run.startedAt + shiftMs, nowMs)
    : CLOCK_OUT_OF_RANGE;
}

/**
 * True if events would follow an end of `period` at `elapsedMs`, and could
 * belong to a next period that has not been started.
 */
export function mayHaveNextPeriodStarted(
  state: MatchState,
  { period, elapsedMs }: PeriodTime,
): boolean {
  const { currentRun: run, record } = state;
  if (period !== run.period || !state.nextPeriod || state.termination) {
    return false;
  }
  const endAtMs = getInstantAt(record.formatSnapshot, run, elapsedMs);
  const followsEnd = (event: MatchEvent): boolean =>
    isTeamEvent(event) && !event.isMinuteManual && event.at > endAtMs;
  const score = countByTeam(state.goals.filter(goal => !followsEnd(goal)));
  return (
    record.events.some(followsEnd) &&
    (!run.isDecisive || score.home === score.away)
  );
}

/**
 * Ends `period`, or moves its end, at `elapsedMs`. With `nextElapsedMs`, the
 * next period is started too, with that time on its clock.
 */
export function setPeriodEnd(
  state: MatchState,
  { nextElapsedMs, ...end }: PeriodTime & { nextElapsedMs?: number },
  nowMs: number,
): CommandResult {
  const run = findRun(state, end.period);
  const event =
    run?.endedAt === null
      ? createEventAt(state, { type: 'periodEnd' }, nowMs)
      : run?.endEvent;
  if (
    !run ||
    !event ||
    (nextElapsedMs !== undefined && !mayHaveNextPeriodStarted(state, end))
  ) {
    return ACTION_UNAVAILABLE;
  }
  if (!isInClockRange(end.elapsedMs)) {
    return CLOCK_OUT_OF_RANGE;
  }
  const at = getInstantAt(state.record.formatSnapshot, run, end.elapsedMs);
  const lastStoppage = run.stoppages.at(-1);
  if (at === Infinity && lastStoppage) {
    return { reason: 'timingConflict', obstacle: lastStoppage.startEvent };
  }
  const ended = updateTimingEvent(state, event, at, nowMs);
  if (isViolation(ended) || nextElapsedMs === undefined) {
    return ended;
  }
  const started = startNextPeriod(
    deriveMatchState(ended.record),
    nextElapsedMs,
    nowMs,
  );
  return isViolation(started) ? started : { ...ended, record: started.record };
}
