import type { ReactNode } from 'react';
import {
  formatClock,
  formatDuration,
  getRunningStoppageMs,
  getStoppageMs,
  MINUTE_MS,
} from '@domain/match/clock';
import type { MatchState } from '@domain/match/types';
import { Banner } from '@ui/shared/components/Banner';
import { ThemedText } from '@ui/shared/components/ThemedText';
import { useClockTick } from '@ui/shared/hooks/useClockTick';
import { layout } from '@ui/shared/theme';
import type { LiveProps } from './LiveProps';

function StoppageTotal({ match }: { match: MatchState }): ReactNode {
  const stoppageMs = getStoppageMs(match, useClockTick());
  const total = `+${formatDuration(stoppageMs)}`;
  const endsAtMs = match.currentRun.lengthMin * MINUTE_MS + stoppageMs;
  return match.record.formatSnapshot.clockStopsForStoppage
    ? `${total} stoppage, already allowed for`
    : `${total} to add, ends at ${formatClock(endsAtMs)}`;
}

function StoppageDuration({ match }: { match: MatchState }): ReactNode {
  return formatDuration(getRunningStoppageMs(match, useClockTick()));
}

function describeStatus(match: MatchState): ReactNode {
  switch (match.status) {
    case 'halfTime':
      return 'Half time';
    case 'breakBeforeET':
      return 'Level at full time. Extra time is next';
    default:
      return match.currentRun.stoppageMs > 0 ? (
        <StoppageTotal match={match} />
      ) : (
        `${match.currentRun.lengthMin} min half, no stoppage`
      );
  }
}

/** The line under the clock: the stoppage total, a running stoppage or a break. */
export function ClockStatus({ match, actions }: LiveProps): ReactNode {
  const { runningStoppage } = match;
  return runningStoppage ? (
    <Banner
      icon="pause"
      accessibilityLabel="Stoppage running. Add a reason or team"
      onPress={() => actions.editEvent(runningStoppage)}
      testID="stoppage-banner"
    >
      <ThemedText variant="actionLabel">
        Stoppage running · <StoppageDuration match={match} />
      </ThemedText>
      <ThemedText variant="caption" testID="live-stoppage">
        <StoppageTotal match={match} />
      </ThemedText>
    </Banner>
  ) : (
    <ThemedText
      color="secondary"
      style={layout.centeredText}
      testID="live-stoppage"
    >
      {describeStatus(match)}
    </ThemedText>
  );
}
