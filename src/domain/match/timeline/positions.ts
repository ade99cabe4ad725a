import { MINUTE_MS } from '@domain/duration';
import { isPlayType, isTeamEvent } from '../events/MatchEvent';
import type { EventPosition, MatchEvent } from '../events/MatchEvent';
import { canHoldShootout } from '../rules/outcome';
import type { MatchState } from '../types';
import { findRun } from './buildTimeline';
import type { PeriodRun } from './buildTimeline';
import { getElapsedMs, getInstantAt } from './elapsedTime';

/** An instant. `seq` orders it among events of the same millisecond. */
type Instant = Pick<MatchEvent, 'at' | 'seq'>;

function isBefore(first: Instant, second: Instant): boolean {
  return (first.at - second.at || first.seq - second.seq) < 0;
}

export function getMatchMinute(
  { record }: MatchState,
  run: PeriodRun,
  atMs: number,
  seq?: number,
): number {
  const elapsedMs = getElapsedMs(record.formatSnapshot, run, atMs, seq);
  return run.offsetMin + Math.floor(elapsedMs / MINUTE_MS) + 1;
}

/** Returns the position that an event of `type` gets when tapped at `at`. */
export function getPositionAt(
  state: MatchState,
  {
    type,
    at,
    seq = Infinity,
  }: Pick<MatchEvent, 'type' | 'at'> & Partial<Instant>,
): EventPosition {
  const run = state.periodRuns.reduce((found, next) =>
    next.startEvent && isBefore(next.startEvent, { at, seq }) ? next : found,
  );
  const hasEnded = run.endEvent !== null && isBefore(run.endEvent, { at, seq });
  // A goal or corner entered in a break happened in the period before it.
  const isInBreak = hasEnded && !isPlayType(type);
  const matchMinute = getMatchMinute(state, run, at, seq);
  return isInBreak && run === state.currentRun && state.currentPeriod === 'PENS'
    ? { period: 'PENS', matchMinute, isInBreak: false }
    : { period: run.period, matchMinute, isInBreak };
}

function isUntimed({ period, isInBreak }: EventPosition): boolean {
  return isInBreak || period === 'PENS';
}

function getMinuteStartMs(run: PeriodRun, matchMinute: number): number {
  return (matchMinute - run.offsetMin - 1) * MINUTE_MS;
}

/** Returns the start of `position`, or the nearest instant of its period. */
export function getPositionStartAt(
  state: MatchState,
  position: EventPosition,
  nowMs: number,
): number {
  const run = findRun(state, position.period) ?? state.currentRun;
  const endAtMs = run.endedAt ?? nowMs;
  if (isUntimed(position)) {
    return endAtMs;
  }
  const elapsedMs = getMinuteStartMs(run, position.matchMinute);
  return Math.min(
    endAtMs,
    getInstantAt(state.record.formatSnapshot, run, elapsedMs),
  );
}

/** True if the period or break of `position` has started. */
export function isOnTimeline(
  state: MatchState,
  { period, isInBreak }: EventPosition,
): boolean {
  if (period === 'PENS') {
    return canHoldShootout(state);
  }
  const run = findRun(state, period);
  return run !== undefined && (!isInBreak || run.endedAt !== null);
}

/** Returns the fields that the timeline gives an event with a manual position. */
function getManualFields(
  state: MatchState,
  event: MatchEvent,
  nowMs: number,
): Pick<MatchEvent, 'at' | 'matchMinute'> {
  const run = findRun(state, event.period) ?? state.currentRun;
  const startAtMs = getPositionStartAt(state, event, Infinity);
  if (isUntimed(event)) {
    return {
      at: startAtMs,
      matchMinute: getMatchMinute(state, run, startAtMs),
    };
  }
  const { at, seq, matchMinute } = event;
  // A clock that was set back starts a minute twice, and either start is valid.
  const isAtMinuteStart =
    getElapsedMs(state.record.formatSnapshot, run, at, seq) ===
    getMinuteStartMs(run, matchMinute);
  const isInRun = at >= run.startedAt && at <= startAtMs;
  const keepsAt = isInRun && (isAtMinuteStart || startAtMs > nowMs);
  return { at: keepsAt ? at : Math.min(startAtMs, nowMs), matchMinute };
}

function getRecomputedFields(
  state: MatchState,
  event: MatchEvent,
  nowMs: number,
): Partial<Pick<MatchEvent, keyof EventPosition | 'at' | 'isMinuteManual'>> {
  if (!isTeamEvent(event)) {
    const run = findRun(state, event.period) ?? state.currentRun;
    return { matchMinute: getMatchMinute(state, run, event.at, event.seq) };
  }
  return event.isMinuteManual && isOnTimeline(state, event)
    ? getManualFields(state, event, nowMs)
    : { ...getPositionAt(state, event), isMinuteManual: false };
}

/**
 * Returns the events of `state` after a change to its timeline. Of those that
 * pass `predicate`, an automatic position follows `at`, and a manual one moves
 * `at`.
 */
export function recomputeEventMinutes(
  state: MatchState,
  predicate: (event: MatchEvent) => boolean,
  nowMs: number,
): MatchEvent[] {
  return state.record.events.map(event =>
    predicate(event)
      ? { ...event, ...getRecomputedFields(state, event, nowMs) }
      : event,
  );
}
