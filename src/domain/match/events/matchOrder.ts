import { TIMED_PERIODS } from '@domain/format/periods';
import type { EventPosition, MatchEvent, Period } from './MatchEvent';

// A match uses one set of regulation periods, so one order serves all formats.
const PERIOD_ORDER: Period[] = [...TIMED_PERIODS, 'PENS'];

export function comparePeriods(first: Period, second: Period): number {
  return first === second
    ? 0
    : PERIOD_ORDER.indexOf(first) - PERIOD_ORDER.indexOf(second);
}

function compareSegments(first: EventPosition, second: EventPosition): number {
  return (
    comparePeriods(first.period, second.period) ||
    Number(first.isInBreak) - Number(second.isInBreak)
  );
}

function getBoundaryRank({ type }: MatchEvent): number {
  if (type === 'periodStart') {
    return -1;
  }
  return type === 'periodEnd' || type === 'matchTermination' ? 1 : 0;
}

/**
 * Orders by period or break, and within it the start, then events by `at`,
 * minute and `seq`, then the end.
 */
export function compareInMatchOrder(
  first: MatchEvent,
  second: MatchEvent,
): number {
  return (
    compareSegments(first, second) ||
    getBoundaryRank(first) - getBoundaryRank(second) ||
    // A shootout has no clock: its kicks count in the order of entry.
    (first.period === 'PENS'
      ? 0
      : first.at - second.at || first.matchMinute - second.matchMinute) ||
    first.seq - second.seq
  );
}

export function sortInMatchOrder(events: readonly MatchEvent[]): MatchEvent[] {
  return [...events].sort(compareInMatchOrder);
}
