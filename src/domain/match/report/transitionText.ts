import { formatDuration } from '@domain/duration';
import type { PeriodDefinition } from '@domain/format/periods';
import type { Transition } from '../events/executeCommand';
import { getRunningStoppage } from '../timeline/buildTimeline';
import { getClockText, MAX_CLOCK_MS } from '../timeline/clockDisplay';
import { getTotalStoppageMs } from '../timeline/elapsedTime';
import { formatPosition, getPeriodLabel } from '../timeline/positionLabels';
import { getPositionAt } from '../timeline/positions';
import { readClock } from '../timeline/readClock';
import type { MatchState } from '../types';
import { describeResult, getMatchResult } from './result';

/**
 * Returns `2H · 56'` during a period, without the minute once the clock is past
 * `MAX_CLOCK_MS`, or else `HT`, `PENS` or `FT`.
 */
export function describeCurrentPosition(
  state: MatchState,
  nowMs: number,
): string {
  if (state.status === 'finished') {
    return 'FT';
  }
  const position = getPositionAt(state, {
    type: 'matchTermination',
    at: nowMs,
  });
  const label = getPeriodLabel(state, position);
  return state.status === 'live' &&
    readClock(state, nowMs).elapsedMs <= MAX_CLOCK_MS
    ? `${label} · ${formatPosition(state, position)}`
    : label;
}

/** Returns `Half time`, or `Break` where the periods are not halves. */
export function getBreakName({ noun, isDecisive }: PeriodDefinition): string {
  return noun === 'half' && !isDecisive ? 'Half time' : 'Break';
}

/** Says what follows the period that `ended` has just ended. */
export function describeNextStage(ended: MatchState): string {
  const result = getMatchResult(ended);
  if (result) {
    return `That is full time: ${describeResult(ended.record, result)}.`;
  }
  if (ended.status === 'halfTime') {
    return `${getBreakName(ended.currentRun)} comes next, then ${ended.nextPeriod?.label}.`;
  }
  return `The score is level, so ${ended.status === 'shootout' ? 'a penalty shootout' : 'extra time'} comes next.`;
}

function describeStatus(
  { previous, match }: Transition,
  nowMs: number,
): string {
  if (match.status === 'live') {
    return `${match.currentRun.label} continues with the clock at ${getClockText(match, nowMs)}.`;
  }
  if (match.status === 'shootout' && match.kicks.length > 0) {
    return 'The shootout continues.';
  }
  return previous.periodRuns.length > match.periodRuns.length &&
    match.status !== 'finished'
    ? `The match goes back to the break before ${match.nextPeriod?.label}.`
    : describeNextStage(match);
}

/** Says where a change that needs confirmation leaves the match. */
export function describeOutcome(transition: Transition, nowMs: number): string {
  const { previous, match, change } = transition;
  const resumesStoppage =
    getRunningStoppage(match) && !getRunningStoppage(previous);
  return [
    describeStatus(transition, nowMs),
    resumesStoppage && 'The stoppage runs again.',
    (resumesStoppage || change.event?.type.startsWith('stoppage')) &&
      `The stoppage total becomes ${formatDuration(getTotalStoppageMs(match, nowMs))}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export function getConfirmationTitle({ match, change }: Transition): string {
  if (change.kind === 'undone') {
    return `Undo “${change.description}”?`;
  }
  return `This ${match.status === 'finished' ? 'finishes' : 'reopens'} the match. Go ahead?`;
}
