import { MINUTE_MS } from '@domain/duration';
import type { Team } from '@domain/team/teams';
import type { CardEvent } from '../events/MatchEvent';
import type { Timeline } from '../timeline/buildTimeline';
import { getStoppageEndAt } from '../timeline/elapsedTime';
import type { MatchRecord, MatchState } from '../types';
import { getCardPlayerKey, listDismissals } from './cards';

interface Countdown {
  /** Null while a countdown in playing time is paused. */
  endsAt: number | null;
  /** The time left when the countdown last started or paused. */
  remainingMs: number;
}

export interface SinBin extends Countdown {
  card: CardEvent;
  eventId: string;
  team: Team;
  player: string | null;
  notificationId: string;
  returned: boolean;
}

type Interval = [fromMs: number, toMs: number];

const WALL_CLOCK_INTERVALS: Interval[] = [[-Infinity, Infinity]];

/** Returns the parts of every period that lie outside its stoppages. */
function listPlayIntervals({ periodRuns }: Timeline): Interval[] {
  return periodRuns.flatMap(run =>
    [
      run.startedAt,
      ...run.stoppages.map(stoppage => getStoppageEndAt(run, stoppage)),
    ].map((fromMs, index): Interval => [
      fromMs,
      run.stoppages[index]?.startEvent.at ?? run.endedAt ?? Infinity,
    ]),
  );
}

/** Runs a countdown of `lengthMs` from `startAtMs`, only within `intervals`. */
function runCountdown(
  intervals: Interval[],
  startAtMs: number,
  lengthMs: number,
): Countdown {
  let remainingMs = lengthMs;
  for (const [intervalStartMs, toMs] of intervals) {
    const fromMs = Math.max(intervalStartMs, startAtMs);
    if (fromMs >= toMs) {
      continue;
    }
    if (fromMs + remainingMs <= toMs) {
      return { endsAt: fromMs + remainingMs, remainingMs };
    }
    remainingMs -= toMs - fromMs;
  }
  return { endsAt: null, remainingMs };
}

export function listSinBins(
  { formatSnapshot: rules, returnedEventIds }: MatchRecord,
  timeline: Timeline,
  cards: CardEvent[],
): SinBin[] {
  const intervals = rules.sinBinUsesPlayingTime
    ? listPlayIntervals(timeline)
    : WALL_CLOCK_INTERVALS;
  return cards
    .filter(card => card.type === 'sinBin')
    .map(card => ({
      card,
      eventId: card.id,
      team: card.team,
      player: card.player,
      notificationId: card.id,
      returned: returnedEventIds.includes(card.id),
      ...runCountdown(intervals, card.at, rules.sinBinMin * MINUTE_MS),
    }));
}

/**
 * Returns the sin bins that are counting down or waiting to be cleared. A
 * return, the player's sending-off, the shootout and full time each close one.
 */
export function listOpenSinBins(state: MatchState): SinBin[] {
  const { status } = state;
  const sinBins = state.sinBins.filter(sinBin => !sinBin.returned);
  if (status === 'shootout' || status === 'finished' || sinBins.length === 0) {
    return [];
  }
  const sentOffKeys = new Set(listDismissals(state).map(getCardPlayerKey));
  return sinBins.filter(({ card }) => !sentOffKeys.has(getCardPlayerKey(card)));
}

export function getRemainingMs(
  { endsAt, remainingMs }: SinBin,
  nowMs: number,
): number {
  return Math.max(0, Math.min(remainingMs, (endsAt ?? Infinity) - nowMs));
}
