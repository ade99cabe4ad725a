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
import { findRun, findStoppage, isAwaitingPeriodStart } from './buildTimeline';
import { MAX_CLOCK_MS } from './clockDisplay';
import {
  findClockObstacle,
  getElapsedMs,
  getInstantAt,
  getSignedElapsedMs,
} from './elapsedTime';
import { updateTimingEvent } from './updateTimingEvent';

const CLOCK_OUT_OF_RANGE: RuleViolation = { reason: 'clockOutOfRange' };

interface PeriodTime {
  period: Period;
  elapsedMs: number;
}

function isInClockRange(durationMs: number): boolean {
  return durationMs >= 0 && durationMs <= MAX_CLOCK_MS;
}

/** Moves the running clock to `elapsedMs`. Earlier events keep their minutes. */
function moveClock(
  state: MatchState,
  elapsedMs: number,
  nowMs: number,
): CommandResult {
  const { record, currentRun } = state;
  if (!getAvailableActions(state).clockCorrection) {
    return ACTION_UNAVAILABLE;
  }
  const correctionMs =
    elapsedMs - getSignedElapsedMs(record.formatSnapshot, currentRun, nowMs);
  const event = createEventAt(
    state,
    { type: 'clockCorrection', correctionMs },
    nowMs,
  );
  return { kind: 'timingUpdated', event, record: putEvent(record, event) };
}

export function correctClock(
  state: MatchState,
  { correctionMs }: { correctionMs: number },
  nowMs: number,
): CommandResult {
  const { record, currentRun } = state;
  const elapsedMs =
    getElapsedMs(record.formatSnapshot, currentRun, nowMs) + correctionMs;
  return elapsedMs >= 0
    ? moveClock(state, elapsedMs, nowMs)
    : CLOCK_OUT_OF_RANGE;
}

export function setClock(
  state: MatchState,
  { elapsedMs }: { elapsedMs: number },
  nowMs: number,
): CommandResult {
  return isInClockRange(elapsedMs)
    ? moveClock(state, elapsedMs, nowMs)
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
    (getAvailableActions(state).periodStart || isAwaitingPeriodStart(state))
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
  if (
    !run ||
    (!run.endEvent && state.termination) ||
    (nextElapsedMs !== undefined && !mayHaveNextPeriodStarted(state, end))
  ) {
    return ACTION_UNAVAILABLE;
  }
  if (!isInClockRange(end.elapsedMs)) {
    return CLOCK_OUT_OF_RANGE;
  }
  const rules = state.record.formatSnapshot;
  const obstacle = findClockObstacle(rules, run, end.elapsedMs);
  if (obstacle) {
    return { reason: 'timingConflict', obstacle };
  }
  const at = getInstantAt(rules, run, end.elapsedMs);
  const event =
    run.endEvent ??
    createEventAt(state, { type: 'periodEnd' }, run.endedAt ?? nowMs);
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
