import type { ReactNode } from 'react';
import {
  formatClock,
  getElapsedMs,
  getMatchMinute,
  getPeriodOrBreak,
  MINUTE_MS,
} from '@domain/match/clock';
import type { MatchState } from '@domain/match/types';
import { ThemedText } from '../components/ThemedText';
import type { ThemedTextProps } from '../components/ThemedText';
import { useClockTick } from '../hooks/useClockTick';
import { formatEventTime } from './eventText';

interface MatchProps {
  match: MatchState;
}

/** The period's elapsed time. It changes colour at the period's length. */
export function MatchClock({
  match,
  ...props
}: MatchProps & ThemedTextProps): ReactNode {
  const elapsedMs = getElapsedMs(match, useClockTick());
  const isAddedTime = elapsedMs >= match.currentRun.lengthMin * MINUTE_MS;
  return (
    <ThemedText color={isAddedTime ? 'warning' : 'primary'} {...props}>
      {formatClock(elapsedMs)}
    </ThemedText>
  );
}

/** Renders `2H · 56'`, or `HT` in a break, inside a text element. */
export function PeriodAndMinute({ match }: MatchProps): ReactNode {
  const period = getPeriodOrBreak(match);
  const time = formatEventTime(match.record.formatSnapshot, {
    period,
    matchMinute: getMatchMinute(match, useClockTick()),
  });
  return match.status === 'live' ? `${period} · ${time}` : period;
}
