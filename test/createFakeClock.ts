import type { Clock } from '@data/Services';

export interface FakeClock extends Clock {
  /** Moves the time by `durationMs`, which can be negative. */
  advanceTime(durationMs: number): void;
  addListener(listener: () => void): void;
}

export const START_TIME_MS = Date.parse('2027-03-06T14:00:00Z');

export function createFakeClock(startMs = START_TIME_MS): FakeClock {
  const listeners: (() => void)[] = [];
  let nowMs = startMs;
  return {
    getNowMs: () => nowMs,
    advanceTime(durationMs) {
      nowMs += durationMs;
      listeners.forEach(listener => listener());
    },
    addListener(listener) {
      listeners.push(listener);
    },
  };
}
